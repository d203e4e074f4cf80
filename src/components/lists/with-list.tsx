import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { useListContents } from "@/components/lists/use-list-contents";
import { EmptyLine } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import type { ListContents } from "@/lists/lines";
import type { WorkList } from "@/lists/work-list";

export interface OpenList {
  list: WorkList;
  contents: ListContents;
}

/** Reads the list that the route names, and shows `screen` once it is there. */
export function WithList({ screen: ListView }: { screen: ComponentType<OpenList> }): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lists } = useCarrel();
  const list = useAllRows(lists.lists).find((row) => row.id === id);
  const contents = useListContents(id);

  if (list && contents) return <ListView list={list} contents={contents} />;
  return (
    <Screen title={list?.name ?? t("home.lists")}>
      <EmptyLine>{t(list ? "common.loading" : "problem.listGone")}</EmptyLine>
    </Screen>
  );
}
