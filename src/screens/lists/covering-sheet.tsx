import { router } from "expo-router";
import type { ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { ChooseItemSheet } from "@/components/choose-item-sheet";
import { titleOf } from "@/components/item-facts";
import { ListMenu, type Errand, type ListAction } from "@/components/lists/list-menu";
import type { OpenList } from "@/components/lists/with-list";
import { useWords } from "@/i18n/use-words";
import { entriesOfItem } from "@/lists/list-tables";
import { allowsMoves } from "@/lists/move";
import { chooseItem } from "@/lists/choose";
import { scopeOf } from "@/lists/send-scope";
import type { Entry, Stray } from "@/lists/work-list";
import type { Problem } from "@/problems/problem";
import { DeleteEntriesSheet, MoveSheet } from "@/screens/lists/entry-sheets";
import { ItemSheet } from "@/screens/lists/item-sheet";
import type { ListEdits, Report } from "@/screens/lists/use-list-edits";
import type { ShownList } from "@/screens/lists/use-list-view";

/** What covers the list screen. */
export type Cover =
  | { kind: "menu"; action: ListAction }
  | { kind: "item"; entry: Entry }
  | { kind: "choose"; stray: Stray }
  | { kind: "move"; entries: readonly Entry[] }
  | { kind: "delete"; entries: readonly Entry[] }
  | { kind: "checkIn"; entries: readonly Entry[] };

interface Props extends OpenList {
  cover: Exclude<Cover, { kind: "checkIn" }>;
  view: ShownList;
  /** Null outside select mode. */
  selected: readonly Entry[] | null;
  edits: ListEdits;
  problem: Problem | null;
  onCover: (cover: Cover | null) => void;
  onErrand: (errand: Errand) => void;
  onDone: (report: Report) => void;
}

export function CoveringSheet(props: Props): ReactNode {
  const { list, contents, cover, view, selected, edits, problem } = props;
  const { onCover, onErrand, onDone } = props;
  const words = useWords();
  const { t } = words;
  const { lists } = useCarrel();
  function close(): void {
    onCover(null);
  }

  if (cover.kind === "menu") {
    const scope = selected
      ? scopeOf(contents, selected, [])
      : scopeOf(contents, view.shown, view.lines);
    return (
      <ListMenu
        list={list}
        action={cover.action}
        onAction={(action) => onCover(action && { kind: "menu", action })}
        // An inventory's result lies under its scans, and has gone with them.
        onDeleted={() => router.dismissTo(list.source === "inventory" ? "/" : "/lists")}
        part={{ scope }}
        onScreen={{ whole: view.whole, onErrand }}
      />
    );
  }

  if (cover.kind === "choose") {
    const { id, candidates } = cover.stray;
    const listed = candidates.flatMap((item) => entriesOfItem(contents.entries, item.id));
    return (
      <ChooseItemSheet
        title={t("list.sharedBarcode")}
        items={candidates}
        listed={new Set(listed.map(({ item }) => item.id))}
        onChoose={(item) => chooseItem(lists, list.id, id, item)}
        onClose={close}
      />
    );
  }

  if (cover.kind === "item") {
    const entry = contents.entries.find(({ id }) => id === cover.entry.id) ?? cover.entry;
    return (
      <ItemSheet
        entry={entry}
        mark={view.marks.get(entry.id)}
        problem={problem}
        onStar={() => edits.star(entry)}
        onMove={allowsMoves(list) ? () => onCover({ kind: "move", entries: [entry] }) : null}
        onCheckIn={() => onCover({ kind: "checkIn", entries: [entry] })}
        onRemove={() => {
          close();
          edits.remove([entry.id], t("list.removed", { name: titleOf(entry.item, words) }));
        }}
        onClose={close}
      />
    );
  }

  const EntriesSheet = cover.kind === "move" ? MoveSheet : DeleteEntriesSheet;
  return <EntriesSheet list={list} entries={cover.entries} onClose={close} onDone={onDone} />;
}
