import { router } from "expo-router";
import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import ArrowUpNarrowWide from "lucide-react-native/icons/arrow-up-narrow-wide";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { ListMenu, type ListAction } from "@/components/lists/list-menu";
import { NewListSheet } from "@/components/lists/new-list-sheet";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { Button } from "@/components/ui/button";
import { ChoiceCard } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { useWords } from "@/i18n/use-words";
import { sortLists } from "@/lists/sort";
import type { WorkList } from "@/lists/work-list";
import { setPreferences, usePreferences } from "@/preferences/preferences";
import { ListRow } from "@/screens/lists/list-row";
import { SlimButton } from "@/screens/lists/slim-button";

type Open = "new" | "sort" | { list: WorkList; action: ListAction };

const SORT_LABELS = {
  name: "lists.sortName",
  date: "lists.sortDate",
  count: "lists.sortCount",
} as const;

export function ListsScreen(): ReactNode {
  const { t, language } = useWords();
  const preferences = usePreferences();
  const lists = sortLists(useListSummaries(), preferences, language);
  const [open, setOpen] = useState<Open | null>(null);

  function sheetFor(wanted: Open): ReactNode {
    if (wanted === "new") return <NewListSheet onClose={() => setOpen(null)} />;
    if (wanted === "sort") return <SortSheet onClose={() => setOpen(null)} />;
    const { list } = wanted;
    return <ListMenu {...wanted} onAction={(action) => setOpen(action && { list, action })} />;
  }

  const sortName = t(SORT_LABELS[preferences.listSort]);
  const direction = t(preferences.listSortDescending ? "lists.descending" : "lists.ascending");
  const sort = lists.length > 0 && (
    <SlimButton
      testID="sort-lists"
      icon={preferences.listSortDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
      label={sortName}
      aria-label={t("common.labelled", {
        label: t("lists.sortBy"),
        value: `${sortName} · ${direction}`,
      })}
      onPress={() => setOpen("sort")}
    />
  );
  const footer = (
    <>
      <Button
        grow
        testID="import-open"
        icon={Import}
        label={t("importing.title")}
        onPress={() => router.push("/import")}
      />
      <Button
        grow
        testID="new-list"
        look="accent"
        icon={Plus}
        label={t("lists.new")}
        onPress={() => setOpen("new")}
      />
    </>
  );

  return (
    <Screen title={t("home.lists")} aside={sort} footer={footer} sheet={open && sheetFor(open)}>
      <LongList
        data={lists}
        empty={t("lists.empty")}
        keyExtractor={({ id }) => id}
        // Keyed, so that a recycled row does not inherit another list's swipe.
        renderItem={({ item: list }) => (
          <ListRow key={list.id} list={list} onAction={(action) => setOpen({ list, action })} />
        )}
      />
    </Screen>
  );
}

function SortSheet({ onClose }: { onClose: () => void }): ReactNode {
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
