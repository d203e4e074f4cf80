import type { ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { NameSheet } from "@/components/lists/name-sheet";
import { SummaryFacts } from "@/components/lists/summary-facts";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { deleteList, renameList, restartFinding } from "@/lists/list-edits";
import type { ListSummary } from "@/lists/sort";

interface Props {
  list: ListSummary;
  onClose: () => void;
}

export function RenameSheet({ list, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  const task = useTask((name: string) => renameList(lists, list.id, name), onClose);
  return (
    <NameSheet
      title={t("lists.rename")}
      label={t("lists.name")}
      submitLabel={t("common.save")}
      initial={list.name}
      task={task}
      onClose={onClose}
    />
  );
}

export function RestartSheet({ list, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  return (
    <ConfirmSheet
      title={t("list.restartTitle")}
      body={t("list.restartBody", { done: list.foundCount, total: list.itemCount })}
      confirmLabel={t("list.restartConfirm")}
      onConfirm={() => restartFinding(lists, list.id)}
      onClose={onClose}
    />
  );
}

export function DeleteListSheet(props: Props & { onDeleted?: () => void }): ReactNode {
  const { list, onClose, onDeleted } = props;
  const { t } = useWords();
  const { lists } = useCarrel();

  // The sheet goes with its list, and so cannot wait to hear that its task is done.
  async function confirm(): Promise<void> {
    await deleteList(lists, list.id);
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t("lists.deleteTitle", { name: list.name })}
      body={t(list.source === "inventory" ? "lists.deleteInventoryBody" : "lists.deleteBody")}
      confirmLabel={t("common.delete")}
      onConfirm={confirm}
      onClose={onClose}
    >
      <SummaryFacts list={list} />
    </ConfirmSheet>
  );
}
