import { entrySchema, straySchema, workListSchema } from "@/lists/work-list";
import type { Entry, Stray, WorkList } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import { findRow, insertRow, rowFinder, type Rows } from "@/storage/rows";

export interface ListTables {
  database: Database;
  lists: Table<WorkList>;
  /** In scan order. */
  entries: (listId: string) => Table<Entry>;
  strays: (listId: string) => Table<Stray>;
}

/** Tables whose names start with this go when the list is deleted. */
export function listPrefix(listId: string): string {
  return `list/${listId}/`;
}

export function openListTables(database: Database): ListTables {
  return {
    database,
    lists: database.table("lists", workListSchema),
    entries: database.tablesOf((id) => `${listPrefix(id)}entries`, entrySchema),
    strays: database.tablesOf((id) => `${listPrefix(id)}strays`, straySchema),
  };
}

export async function readList(
  transaction: Transaction,
  { lists }: ListTables,
  listId: string,
): Promise<WorkList> {
  const list = findRow(await transaction.read(lists), ({ id }) => id === listId);
  if (!list) throw new ProblemError("listGone");
  return list;
}

export function updateList(
  transaction: Transaction,
  { lists }: ListTables,
  listId: string,
  change: Partial<WorkList> = {},
): Promise<void> {
  const updatedAt = new Date().toISOString();
  return transaction.edit(lists, (list) =>
    list.id === listId ? { ...list, updatedAt, ...change } : list,
  );
}

export const entryForItem = rowFinder<Entry>((entry) => entry.item.id);

/** Puts an entry where its position says, however late its answer came. */
export function insertEntry(rows: Rows<Entry>, added: Entry): Rows<Entry> {
  return insertRow(rows, added, (entry) => entry.position < added.position);
}
