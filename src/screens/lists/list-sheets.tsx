import { router } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceCard } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { createList, deleteList, renameList } from "@/lists/list-edits";
import type { ListSummary } from "@/lists/sort";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { NameSheet } from "@/components/lists/name-sheet";
import { SummaryFacts } from "@/screens/lists/summary-facts";
import { useCarrel } from "@/carrel/use-carrel";

interface Closable {
  onClose: () => void;
}

export const SORT_LABELS = {
  name: "lists.sortName",
  date: "lists.sortDate",
  count: "lists.sortCount",
} as const;

export function NewListSheet({ onClose }: Closable): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  const task = useTask(
    (name: string) => createList(lists, name),
    (id) => {
      onClose();
      // The list goes under its scanner, so that back leads to it.
      router.push(`/lists/${id}`);
      router.push(`/lists/${id}/scan`);
    },
  );
  return (
    <NameSheet
      title={t("lists.new")}
      label={t("lists.name")}
      submitLabel={t("lists.create")}
      task={task}
      onClose={onClose}
    />
  );
}

export function RenameSheet({ list, onClose }: Closable & { list: ListSummary }): ReactNode {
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

export function DeleteListSheet({ list, onClose }: Closable & { list: ListSummary }): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  return (
    <ConfirmSheet
      title={t("lists.deleteTitle", { name: list.name })}
      body={t("lists.deleteBody")}
      confirmLabel={t("common.delete")}
      onConfirm={() => deleteList(lists, list.id)}
      onClose={onClose}
    >
      <SummaryFacts list={list} />
    </ConfirmSheet>
  );
}

export function SortSheet({ onClose }: Closable): ReactNode {
  const { t } = useWords();
  const { listSort, listSortDescending } = usePreferences();
  return (
    <Sheet title={t("lists.sortBy")} onClose={onClose}>
      <ChoiceCard
        options={(["name", "date", "count"] as const).map((value) => ({
          value,
          label: t(SORT_LABELS[value]),
        }))}
        value={listSort}
        onChange={(value) => setPreferences({ listSort: value })}
      />
      <ChoiceCard
        options={[
          { value: false, label: t("lists.ascending") },
          { value: true, label: t("lists.descending") },
        ]}
        value={listSortDescending}
        onChange={(value) => setPreferences({ listSortDescending: value })}
      />
    </Sheet>
  );
}
