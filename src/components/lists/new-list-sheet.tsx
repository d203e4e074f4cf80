import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { NameSheet } from "@/components/lists/name-sheet";
import { pushOver } from "@/components/lists/push-over";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { createList } from "@/lists/list-edits";
import { freeName } from "@/lists/names";

export function NewListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, date } = useWords();
  const { lists } = useCarrel();
  const taken = useAllRows(lists.lists).map(({ name }) => name);
  const [proposed] = useState(() =>
    freeName(t("lists.proposedName", { date: date(new Date().toISOString()) }), taken),
  );
  const task = useTask(
    (name: string) => createList(lists, name),
    (id) => {
      onClose();
      pushOver(() => router.push(`/lists/${id}`), `/lists/${id}/scan`);
    },
  );
  return (
    <NameSheet
      title={t("lists.new")}
      label={t("lists.name")}
      submitLabel={t("lists.create")}
      initial={proposed}
      task={task}
      onClose={onClose}
    />
  );
}
