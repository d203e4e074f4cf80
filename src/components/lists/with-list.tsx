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

/** The list that the route names. Its name is known from the start; its contents have to be read. */
export function useRouteList(): { list: WorkList | undefined; contents: ListContents | null } {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = useAllRows(useCarrel().lists.lists).find((row) => row.id === id);
  return { list, contents: useListContents(id) };
}

/** Shows `screen` once the route's list has been read. */
export function WithList({ screen: ListView }: { screen: ComponentType<OpenList> }): ReactNode {
  const { list, contents } = useRouteList();
  return list && contents ? <ListView list={list} contents={contents} /> : <Opening list={list} />;
}

/** Stands in for a list that is not ready, or not there. */
export function Opening({ list }: { list: WorkList | undefined }): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={list?.name ?? t("home.lists")}>
      <EmptyLine>{t(list ? "common.loading" : "problem.listGone")}</EmptyLine>
    </Screen>
  );
}
