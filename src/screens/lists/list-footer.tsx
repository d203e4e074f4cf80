import { router } from "expo-router";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { useSignedIn } from "@/carrel/use-carrel";
import { ScanMoreButton } from "@/components/lists/scan-more-button";
import type { OpenList } from "@/components/lists/with-list";
import { Button } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";
import { barrierOf, isImported } from "@/lists/recent";

export function ListFooter({
  list,
  contents,
  onSelect,
}: OpenList & { onSelect: () => void }): ReactNode {
  const { t } = useWords();
  const isBarred = Boolean(barrierOf(list, useSignedIn().profile.barriers));
  const isEmpty = contents.entries.size === 0;
  const findLeads = isImported(list) && !isEmpty;
  const find = list.source !== "inventory" && (
    <Button
      grow
      testID="find-items"
      look={findLeads ? "accent" : "outline"}
      icon={findLeads ? ScanSearch : undefined}
      label={t("list.find")}
      disabled={isEmpty}
      onPress={() => router.push(`/lists/${list.id}/find`)}
    />
  );
  return (
    <>
      <Button grow testID="select" label={t("list.select")} onPress={onSelect} />
      {find}
      <ScanMoreButton listId={list.id} leads={!findLeads} disabled={isBarred} />
    </>
  );
}
