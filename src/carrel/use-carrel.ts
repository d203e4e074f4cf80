import { useIsFocused } from "expo-router";
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";
import type { Table } from "@/storage/database";
import type { Rows } from "@/storage/rows";
import type { SignedIn } from "@/carrel/session";
import type { Carrel } from "@/carrel/carrel";

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  const session = useContext(SignedInContext);
  if (!session) throw new Error("This screen belongs under the staff layout.");
  return session;
}

export function useCarrel(): Carrel {
  return useSignedIn().carrel;
}

function neverChanges(): () => void {
  return () => {};
}

/** Follows something saved. A covered screen stops following, so that it costs a scan nothing. */
export function useSaved<Value>(read: () => Value): Value {
  const { database } = useCarrel();
  return useSyncExternalStore(useIsFocused() ? database.subscribe : neverChanges, read);
}

/**
 * Null until the table has been read; it then stays loaded while the screen is mounted.
 * A failed read goes to the error screen, which can retry.
 */
export function useRows<Row>(table: Table<Row>): Rows<Row> | null {
  const { database } = useCarrel();
  const [failure, setFailure] = useState<unknown>(null);
  useEffect(() => {
    database.load(table).catch(setFailure);
    return database.follow(table);
  }, [database, table]);
  const rows = useSaved(() => table.saved);
  if (failure) throw failure;
  return rows;
}

export function useAllRows<Row>(table: Table<Row>): readonly Row[] {
  return useRows(table)?.all ?? [];
}
