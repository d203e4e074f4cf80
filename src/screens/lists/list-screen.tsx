import { useLocalSearchParams } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import Upload from "lucide-react-native/icons/upload";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { onBackKey } from "@/components/ui/back-key";
import { Button } from "@/components/ui/button";
import { LongList } from "@/components/ui/long-list";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import { filterLines, orderedLines } from "@/lists/lines";
import type { Entry } from "@/lists/work-list";
import { usePreferences } from "@/preferences/preferences";
import { EmailSheet } from "@/screens/lists/email-sheet";
import { LineRow, SelectableRow } from "@/screens/lists/line-row";
import { ListCheckIn } from "@/screens/lists/list-check-in";
import { ListStatus } from "@/screens/lists/list-status";
import { ListToolbar, type Filter } from "@/screens/lists/list-toolbar";
import { SelectionBar, SelectionSheet, type SelectionAction } from "@/screens/lists/selection";
import { SendSheet } from "@/screens/lists/send-sheet";
import { useLineActions } from "@/screens/lists/use-line-actions";
import { ScanMoreButton } from "@/components/lists/scan-more-button";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { layout } from "@/styles/layout";

export function ListScreen(): ReactNode {
  return <WithList screen={ListDetail} />;
}

function ListDetail({ list, contents }: OpenList): ReactNode {
  const { t } = useWords();
  const skipped = Number(useLocalSearchParams<{ skipped?: string }>().skipped);
  const order = usePreferences((chosen) => chosen.entryOrder);
  const [filter, setFilter] = useState<Filter>({ starredOnly: false, search: "" });
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  const [open, setOpen] = useState<"menu" | "send" | "email" | SelectionAction | null>(null);
  const [report, setReport] = useState(
    skipped > 0 ? t("importing.skipped", { count: skipped }) : null,
  );
  const rows = useLineActions(list.id);

  const selecting = ticked !== null;
  const ordered = useMemo(() => orderedLines(contents, order), [contents, order]);
  const lines = useMemo(() => {
    const matching = filterLines(ordered, filter);
    return selecting ? matching.filter((line) => line.kind === "entry") : matching;
  }, [ordered, filter, selecting]);
  // Only what staff can see is acted on, even if more was ticked before the filter changed.
  const selected = useMemo(
    (): Entry[] =>
      ticked
        ? lines.flatMap(({ kind, scan }) => (kind === "entry" && ticked.has(scan.id) ? [scan] : []))
        : [],
    [lines, ticked],
  );
  useEffect(
    () => (selecting && !open ? onBackKey(() => setTicked(null)) : undefined),
    [selecting, open],
  );

  function close(): void {
    setOpen(null);
  }

  function finishSelection(message: string | null): void {
    close();
    setTicked(null);
    setReport(message);
  }

  function toggle(id: string): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  if (open === "checkIn") {
    return (
      <ListCheckIn
        listId={list.id}
        entries={selected}
        onCancel={close}
        onDone={() => finishSelection(null)}
      />
    );
  }

  const select = { label: t("list.select"), icon: ListChecks, onPress: () => setTicked(new Set()) };
  const menu = [
    select,
    { label: t("send.title"), icon: Upload, onPress: () => setOpen("send") },
    { label: t("email.title"), icon: Mail, onPress: () => setOpen("email") },
  ];
  const selection = { listId: list.id, entries: selected, onClose: close, onDone: finishSelection };
  const sheets = {
    menu: <MenuSheet title={list.name} actions={menu} onClose={close} />,
    send: <SendSheet list={list} contents={contents} onClose={close} />,
    email: <EmailSheet list={list} contents={contents} onClose={close} />,
    move: <SelectionSheet action="move" {...selection} />,
    delete: <SelectionSheet action="delete" {...selection} />,
  };

  const footer = selecting ? (
    <SelectionBar
      count={selected.length}
      total={lines.length}
      onSelectAll={(all) => setTicked(new Set(all ? lines.map((line) => line.scan.id) : []))}
      onAction={setOpen}
    />
  ) : (
    <>
      <Button grow testID="select" {...select} />
      <ScanMoreButton listId={list.id} />
    </>
  );

  return (
    <Screen
      title={list.name}
      onBack={selecting ? () => setTicked(null) : undefined}
      actions={
        selecting
          ? []
          : [
              {
                testID: "list-menu",
                icon: EllipsisVertical,
                label: t("list.actions"),
                onPress: () => setOpen("menu"),
              },
            ]
      }
      footer={footer}
      sheet={open ? sheets[open] : rows.sheet}
    >
      <View style={layout.toolbar}>
        <ListToolbar filter={filter} onFilter={setFilter} />
        {report && <Notice tone="neutral" text={report} onDismiss={() => setReport(null)} />}
        {rows.failure}
      </View>
      <LongList
        topKey={`${order} ${filter.starredOnly} ${filter.search}`}
        data={lines}
        extraData={ticked}
        empty={t(ordered.length === 0 ? "list.empty" : "list.noMatch")}
        ListHeaderComponent={<ListStatus list={list} contents={contents} />}
        keyExtractor={(line) => line.scan.id}
        getItemType={(line) => line.kind}
        renderItem={({ item: line }) =>
          ticked ? (
            <SelectableRow
              line={line}
              selected={ticked.has(line.scan.id)}
              onToggle={() => toggle(line.scan.id)}
            />
          ) : (
            <LineRow line={line} actions={rows.actions} />
          )
        }
      />
    </Screen>
  );
}
