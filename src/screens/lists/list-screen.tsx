import { router, useLocalSearchParams } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import type { Errand } from "@/components/lists/list-menu";
import { Opening, WithList, type OpenList } from "@/components/lists/with-list";
import { onBackKey } from "@/components/ui/back-key";
import { Screen } from "@/components/ui/screen";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { allowsMoves } from "@/lists/move";
import { refreshList } from "@/lists/refresh";
import { CoveringSheet, type Cover } from "@/screens/lists/covering-sheet";
import { ListCheckIn } from "@/screens/lists/list-check-in";
import { ListFooter } from "@/screens/lists/list-footer";
import { ListNotices } from "@/screens/lists/list-notices";
import { ListRows } from "@/screens/lists/list-rows";
import { ListTitle, SearchField } from "@/screens/lists/list-title";
import { ListToolbar } from "@/screens/lists/list-toolbar";
import { SelectionBar } from "@/screens/lists/selection-bar";
import { useListEdits, type Report } from "@/screens/lists/use-list-edits";
import { useListView, type ShownList } from "@/screens/lists/use-list-view";
import { useSelection } from "@/screens/lists/use-selection";

export function ListScreen(): ReactNode {
  return <WithList screen={ListInOrder} />;
}

function ListInOrder({ list, contents }: OpenList): ReactNode {
  const view = useListView({ list, contents });
  return view ? (
    <ListDetail list={list} contents={contents} view={view} />
  ) : (
    <Opening list={list} />
  );
}

function ListDetail({ list, contents, view }: OpenList & { view: ShownList }): ReactNode {
  const { t } = useWords();
  const { lists, library } = useCarrel();
  const { errand } = useLocalSearchParams<{ errand?: Errand }>();
  const { search, setSearch } = view;
  const [cover, setCover] = useState<Cover | null>(null);
  const selection = useSelection(view);
  const [edits, outcome] = useListEdits(list.id);
  const refreshing = useTask((_: void, watch) => refreshList(lists, library, list.id, watch));
  const selecting = selection.isTicked !== null;

  function runErrand(wanted: Errand): void {
    if (wanted === "refresh") refreshing.run();
    else if (!selecting) selection.clear();
  }

  const arriveWith = useEffectEvent((wanted: Errand) => {
    router.setParams({ errand: undefined });
    runErrand(wanted);
  });
  useEffect(() => errand && arriveWith(errand), [errand]);

  function leaveMode(): void {
    if (search === null) selection.end();
    else setSearch(null);
  }

  const isInMode = selecting || search !== null;
  useEffect(() => (isInMode && !cover ? onBackKey(leaveMode) : undefined));

  function finish(report: Report | null): void {
    setCover(null);
    selection.end();
    if (report) edits.tell(report);
  }

  if (cover?.kind === "checkIn") {
    return (
      <ListCheckIn
        listId={list.id}
        entries={cover.entries}
        onCancel={() => setCover(null)}
        onDone={() => finish(null)}
      />
    );
  }

  const actions = [
    search === null
      ? {
          testID: "search-open",
          icon: Search,
          label: t("list.search"),
          onPress: () => setSearch(""),
        }
      : {
          testID: "search-close",
          guard: true,
          icon: X,
          label: t("list.endSearch"),
          onPress: () => setSearch(null),
        },
    {
      testID: "list-menu",
      icon: EllipsisVertical,
      label: t("list.actions"),
      onPress: () => setCover({ kind: "menu", action: "menu" }),
    },
  ];
  const footer = selecting ? (
    <SelectionBar
      selection={selection}
      canMove={allowsMoves(list)}
      onAction={(kind) => setCover({ kind, entries: selection.entries })}
    />
  ) : (
    <ListFooter list={list} contents={contents} onSelect={selection.clear} />
  );
  const sheet = cover && (
    <CoveringSheet
      list={list}
      contents={contents}
      cover={cover}
      view={view}
      selected={selecting ? selection.entries : null}
      edits={edits}
      problem={outcome.problem}
      onCover={setCover}
      onErrand={runErrand}
      onDone={finish}
    />
  );

  return (
    <Screen
      title={list.name}
      inTitle={
        search === null ? (
          <ListTitle list={list} />
        ) : (
          <SearchField search={search} onSearch={setSearch} />
        )
      }
      onBack={isInMode ? leaveMode : undefined}
      actions={actions}
      notices={
        <ListNotices
          list={list}
          contents={contents}
          edits={edits}
          outcome={outcome}
          refreshing={refreshing}
        />
      }
      footer={footer}
      sheet={sheet}
    >
      <ListRows
        toolbar={<ListToolbar list={list} contents={contents} view={view} />}
        view={view}
        place={list.view?.place ?? null}
        isTicked={selection.isTicked}
        edits={edits}
        onToggle={selection.toggle}
        onOpen={(entry) => setCover({ kind: "item", entry })}
        onChoose={(stray) => setCover({ kind: "choose", stray })}
        onRefresh={() => refreshing.run()}
      />
    </Screen>
  );
}
