import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { useWords } from "@/i18n/use-words";
import { otherListsWith } from "@/lists/other-lists";
import type { ScanSession } from "@/lists/scan-session";
import type { ScanMode } from "@/lists/scanning";
import type { Card } from "@/lists/verdict";
import type { WorkList } from "@/lists/work-list";
import { useFeedback } from "@/scanning/feedback/use-feedback";

export function useScanSession(
  id: string,
  source: WorkList["source"],
  mode: ScanMode,
): ScanSession {
  const { scanning } = useCarrel();
  const { language } = useWords();
  const onSignal = useFeedback();
  const focused = useIsFocused();
  const session = scanning.sessionFor({ id, source }, mode);
  useEffect(
    () => (focused ? session.open({ language, onSignal }) : undefined),
    [session, focused, language, onSignal],
  );
  return session;
}

const NONE: readonly string[] = [];

/** The names of the other lists that hold the book. Each scan asks anew, and its verdict does not wait. */
export function useOtherLists(listId: string, card: Card | null): readonly string[] {
  const { lists } = useCarrel();
  const [known, setKnown] = useState<{ scanId: string; names: readonly string[] }>();
  const [scanId, itemId] = [card?.id, card?.item?.id];
  useEffect(() => {
    if (scanId === undefined || itemId === undefined) return undefined;
    let isInHand = true;
    otherListsWith(lists, listId, itemId).then(
      (names) => isInHand && setKnown(names.length > 0 ? { scanId, names } : undefined),
      // A list that cannot be read says so when it is opened.
      () => {},
    );
    return () => {
      isInHand = false;
    };
  }, [lists, listId, scanId, itemId]);
  return known && known.scanId === scanId ? known.names : NONE;
}
