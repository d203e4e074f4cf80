import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useCarrel } from "@/carrel/use-carrel";
import { useWords } from "@/i18n/use-words";
import { otherListsWith } from "@/lists/other-lists";
import type { ScanSession, ScanView } from "@/lists/scan-session";
import type { ScanMode } from "@/lists/scanning";
import type { WorkList } from "@/lists/work-list";
import { useFeedback } from "@/scanning/feedback/use-feedback";

export function useScanSession(
  { id, source }: WorkList,
  mode: ScanMode,
): ScanView & { session: ScanSession } {
  const { scanning } = useCarrel();
  const { language } = useWords();
  const onSignal = useFeedback();
  const focused = useIsFocused();
  const session = scanning.sessionFor({ id, source }, mode);
  useEffect(
    () => (focused ? session.open({ language, onSignal }) : undefined),
    [session, focused, language, onSignal],
  );
  return { ...useStore(session.state), session };
}

const NONE: readonly string[] = [];

/** The names of the other lists that hold the item. The verdict does not wait for them. */
export function useOtherLists(listId: string, itemId: string | undefined): readonly string[] {
  const { lists } = useCarrel();
  const [known, setKnown] = useState<{ itemId?: string; names: readonly string[] }>({
    names: NONE,
  });
  useEffect(() => {
    if (itemId === undefined) return;
    otherListsWith(lists, listId, itemId).then(
      (names) => names.length > 0 && setKnown({ itemId, names }),
      // A list that cannot be read says so when it is opened.
      () => {},
    );
  }, [lists, listId, itemId]);
  return known.itemId === itemId ? known.names : NONE;
}
