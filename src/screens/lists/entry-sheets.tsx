import type { ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { NameSheet } from "@/components/lists/name-sheet";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { Card, Row } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { removeScans } from "@/lists/entry-edits";
import { allowsMoves, moveEntries, type MoveTarget } from "@/lists/move";
import { sortLists } from "@/lists/sort";
import type { Entry, WorkList } from "@/lists/work-list";
import { usePreferences } from "@/preferences/preferences";
import type { Report } from "@/screens/lists/use-list-edits";

interface Props {
  list: WorkList;
  entries: readonly Entry[];
  onClose: () => void;
  onDone: (report: Report) => void;
}

function idsOf(entries: readonly Entry[]): Set<string> {
  return new Set(entries.map(({ id }) => id));
}

export function DeleteEntriesSheet({ list, entries, onClose, onDone }: Props): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  const count = entries.length;

  async function confirm(): Promise<void> {
    const removed = await removeScans(lists, list.id, idsOf(entries));
    onDone({ text: t("list.deleted", { count }), removed });
  }

  return (
    <ConfirmSheet
      title={t("list.deleteTitle", { count })}
      body={t(list.source === "inventory" ? "list.undoScansBody" : "list.deleteBody")}
      confirmLabel={t("common.delete")}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

export function MoveSheet({ list, entries, onClose, onDone }: Props): ReactNode {
  const { t, language } = useWords();
  const { lists } = useCarrel();
  const others = sortLists(useListSummaries(), usePreferences(), language).filter(
    (other) => other.id !== list.id && allowsMoves(other),
  );
  const moving = useTask(
    (target: MoveTarget) => moveEntries(lists, list.id, idsOf(entries), target),
    ({ listName, moved, skipped }) => {
      const text = t("move.moved", { count: moved, name: listName });
      onDone({ text: skipped > 0 ? `${text} ${t("move.skipped", { count: skipped })}` : text });
    },
  );
  return (
    <NameSheet
      title={t("move.title")}
      label={t("move.newName")}
      submitLabel={t("move.submit")}
      autoFocus={others.length === 0}
      task={{ ...moving, run: (name) => moving.run({ kind: "new", name }) }}
      onClose={onClose}
    >
      {others.length > 0 && (
        <Card label={t("move.existing")}>
          {others.map(({ id, name, itemCount }) => (
            <Row
              key={id}
              guard
              testID="move-target"
              label={name}
              detail={t("common.items", { count: itemCount })}
              onPress={() => moving.run({ kind: "existing", listId: id })}
            />
          ))}
        </Card>
      )}
    </NameSheet>
  );
}
