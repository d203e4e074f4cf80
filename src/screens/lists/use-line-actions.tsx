import { useMemo, useState, type ReactNode } from "react";
import { ChooseItemSheet } from "@/components/choose-item-sheet";
import { Failure } from "@/components/ui/notice";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { removeScans, setStar } from "@/lists/entry-edits";
import { chooseItem } from "@/lists/scan";
import type { Mark, Stray } from "@/lists/work-list";
import { useCarrel } from "@/carrel/use-carrel";

export interface LineActions {
  star: (scan: Mark) => void;
  remove: (scan: Mark) => void;
  choose: (stray: Stray) => void;
  retry: () => void;
}

/** What a list's rows can do, with the sheet and the failure that go with it. */
export function useLineActions(listId: string): {
  actions: LineActions;
  sheet: ReactNode;
  failure: ReactNode;
} {
  const { t } = useWords();
  const { lists } = useCarrel();
  const { save, problem, dismiss } = useSaves();
  const [choosing, setChoosing] = useState<Stray | null>(null);

  const actions = useMemo(
    (): LineActions => ({
      star: ({ id, starred }) => save(setStar(lists, listId, id, !starred)),
      remove: ({ id }) => save(removeScans(lists, listId, new Set([id]))),
      choose: setChoosing,
      retry: () => save(lists.waiting.retry(({ work }) => work.listId === listId)),
    }),
    [lists, listId, save],
  );
  const sheet = choosing && (
    <ChooseItemSheet
      title={t("list.sharedBarcode")}
      items={choosing.candidates}
      onChoose={(item) => chooseItem(lists, listId, choosing.id, item)}
      onClose={() => setChoosing(null)}
    />
  );
  return { actions, sheet, failure: <Failure problem={problem} onDismiss={dismiss} /> };
}
