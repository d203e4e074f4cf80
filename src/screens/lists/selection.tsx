import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { removeScans } from "@/lists/entry-edits";
import { moveEntries, type MoveTarget } from "@/lists/move";
import { sortLists } from "@/lists/sort";
import type { Entry } from "@/lists/work-list";
import { usePreferences } from "@/preferences/preferences";
import { NameSheet } from "@/components/lists/name-sheet";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { layout } from "@/styles/layout";
import { useSignedIn, useCarrel } from "@/carrel/use-carrel";

export type SelectionAction = "move" | "checkIn" | "delete";

interface BarProps {
  count: number;
  total: number;
  onSelectAll: (all: boolean) => void;
  onAction: (action: SelectionAction) => void;
}

export function SelectionBar({ count, total, onSelectAll, onAction }: BarProps): ReactNode {
  const { t } = useWords();
  const { barriers } = useSignedIn().profile;
  const all = count === total && total > 0;
  return (
    <View style={[layout.fill, layout.stack]}>
      <View style={layout.wrap}>
        <Text role="status" style={layout.grow}>
          {t("list.selected", { count })}
        </Text>
        <Button
          testID="select-all"
          label={t(all ? "list.selectNone" : "list.selectAll")}
          onPress={() => onSelectAll(!all)}
        />
      </View>
      <View style={layout.wrap}>
        <Button
          grow
          testID="move"
          label={t("move.title")}
          disabled={count === 0}
          onPress={() => onAction("move")}
        />
        <Button
          grow
          testID="check-in"
          label={t("list.checkIn")}
          disabled={count === 0 || Boolean(barriers.checkIn)}
          onPress={() => onAction("checkIn")}
        />
        <Button
          grow
          testID="delete"
          label={t("common.delete")}
          disabled={count === 0}
          onPress={() => onAction("delete")}
        />
      </View>
    </View>
  );
}

interface SheetProps {
  action: "move" | "delete";
  listId: string;
  entries: Entry[];
  onClose: () => void;
  onDone: (report: string | null) => void;
}

export function SelectionSheet({
  action,
  listId,
  entries,
  onClose,
  onDone,
}: SheetProps): ReactNode {
  const { t, language } = useWords();
  const { lists } = useCarrel();
  const others = sortLists(useListSummaries(), usePreferences(), language).filter(
    ({ id }) => id !== listId,
  );

  function ids(): Set<string> {
    return new Set(entries.map(({ id }) => id));
  }
  const moving = useTask(
    (target: MoveTarget) => moveEntries(lists, listId, ids(), target),
    ({ listName, moved, skipped }) => {
      const report = t("move.moved", { count: moved, name: listName });
      onDone(skipped > 0 ? `${report} ${t("move.skipped", { count: skipped })}` : report);
    },
  );

  if (action === "delete") {
    return (
      <ConfirmSheet
        title={t("list.deleteTitle", { count: entries.length })}
        body={t("list.deleteBody")}
        confirmLabel={t("common.delete")}
        onConfirm={() => removeScans(lists, listId, ids()).then(() => onDone(null))}
        onClose={onClose}
      />
    );
  }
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
