import { router } from "expo-router";
import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import ArrowUpNarrowWide from "lucide-react-native/icons/arrow-up-narrow-wide";
import Download from "lucide-react-native/icons/download";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { LongList } from "@/components/ui/long-list";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Screen } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import { sortLists, type ListSummary } from "@/lists/sort";
import { usePreferences } from "@/preferences/preferences";
import { ListRow, type ListAction } from "@/screens/lists/list-row";
import {
  DeleteListSheet,
  NewListSheet,
  RenameSheet,
  SORT_LABELS,
  SortSheet,
} from "@/screens/lists/list-sheets";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { layout } from "@/styles/layout";

type Open = { kind: "new" } | { kind: "sort" } | { kind: ListAction; list: ListSummary };

export function ListsScreen(): ReactNode {
  const { t, language } = useWords();
  const preferences = usePreferences();
  const lists = sortLists(useListSummaries(), preferences, language);
  const [open, setOpen] = useState<Open | null>(null);

  const footer = (
    <>
      <Button
        grow
        testID="import-open"
        icon={Download}
        label={t("importing.title")}
        onPress={() => router.push("/import")}
      />
      <Button
        grow
        testID="new-list"
        look="accent"
        icon={Plus}
        label={t("lists.new")}
        onPress={() => setOpen({ kind: "new" })}
      />
    </>
  );
  const direction = t(preferences.listSortDescending ? "lists.descending" : "lists.ascending");

  return (
    <Screen
      title={t("home.lists")}
      footer={footer}
      sheet={open && <OpenSheet open={open} onOpen={setOpen} />}
    >
      {lists.length > 0 && (
        <View style={[layout.toolbar, layout.wrap]}>
          <Button
            testID="sort-lists"
            icon={preferences.listSortDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
            label={`${t("lists.sortBy")}: ${t(SORT_LABELS[preferences.listSort])} · ${direction}`}
            onPress={() => setOpen({ kind: "sort" })}
          />
        </View>
      )}
      <LongList
        data={lists}
        empty={t("lists.empty")}
        keyExtractor={({ id }) => id}
        // Keyed, so that a recycled row does not inherit another list's swipe.
        renderItem={({ item }) => (
          <ListRow key={item.id} list={item} onAction={(kind) => setOpen({ kind, list: item })} />
        )}
      />
    </Screen>
  );
}

function OpenSheet({
  open,
  onOpen,
}: {
  open: Open;
  onOpen: (open: Open | null) => void;
}): ReactNode {
  const { t } = useWords();
  function close(): void {
    onOpen(null);
  }
  if (open.kind === "new") return <NewListSheet onClose={close} />;
  if (open.kind === "sort") return <SortSheet onClose={close} />;
  const { list } = open;
  if (open.kind === "rename") return <RenameSheet list={list} onClose={close} />;
  if (open.kind === "delete") return <DeleteListSheet list={list} onClose={close} />;
  const actions = [
    { label: t("lists.rename"), icon: Pencil, onPress: () => onOpen({ kind: "rename", list }) },
    { label: t("common.delete"), icon: Trash2, onPress: () => onOpen({ kind: "delete", list }) },
  ];
  return <MenuSheet title={list.name} actions={actions} onClose={close} />;
}
