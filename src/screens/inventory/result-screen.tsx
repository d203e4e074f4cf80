import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCarrel, useRows } from "@/carrel/use-carrel";
import { ListMenu, type ListAction } from "@/components/lists/list-menu";
import { ScanMoreButton } from "@/components/lists/scan-more-button";
import { Opening, WithList, type OpenList } from "@/components/lists/with-list";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { useWords } from "@/i18n/use-words";
import { datesOf } from "@/inventory/dates";
import { expectedSpan } from "@/inventory/progress";
import { groupScope, inventoryResult, type InventoryResult } from "@/inventory/result";
import { ResultGroups } from "@/screens/inventory/result-groups";
import { ResultNotices } from "@/screens/inventory/result-notices";
import { space } from "@/styles/theme";

export function InventoryResultScreen(): ReactNode {
  return <WithList screen={Result} />;
}

function Result({ list, contents }: OpenList): ReactNode {
  const { t } = useWords();
  const { inventories } = useCarrel();
  const expected = useRows(inventories.expected(list.id));
  const stamped = useRows(inventories.stamped(list.id));
  const queued = useRows(inventories.lane.table);
  const [open, setOpen] = useState<ListAction | "dates" | null>(null);
  const [group, setGroup] = useState<keyof InventoryResult>("missing");
  const result = expected && inventoryResult(expected, contents);

  if (!expected || !result || !stamped || !queued) return <Opening list={list} />;
  const dates = datesOf(list, result.found, stamped, queued);
  const sheet =
    open === "dates" ? (
      <ConfirmSheet
        look="accent"
        title={t("inventory.sendDates")}
        body={t("inventory.sendBody")}
        confirmLabel={t("common.send")}
        onConfirm={() => inventories.send(list.id)}
        onClose={() => setOpen(null)}
      >
        {contents.waiting.length > 0 && (
          <Notice
            tone="warning"
            text={t("list.scansWaiting", { count: contents.waiting.length })}
          />
        )}
      </ConfirmSheet>
    ) : (
      open && (
        <ListMenu
          list={list}
          action={open}
          onAction={setOpen}
          onDeleted={leave}
          part={{ name: t(`inventory.${group}`), scope: groupScope(result, group, contents) }}
        />
      )
    );
  const progress = { done: dates.sent, total: dates.total };
  const footer = (
    <>
      {dates.total > dates.unsent.length && (
        <View style={styles.dates}>
          <ProgressLine progress={progress} label={t("inventory.sent", progress)} />
        </View>
      )}
      <Button
        grow
        testID="inventory-send"
        label={t("inventory.sendDates")}
        disabled={dates.unsent.length === 0}
        onPress={() => setOpen("dates")}
      />
      <ScanMoreButton listId={list.id} />
    </>
  );
  const menu = {
    testID: "list-menu",
    icon: EllipsisVertical,
    label: t("list.actions"),
    onPress: () => setOpen("menu"),
  };

  return (
    <Screen
      title={list.name}
      actions={[menu]}
      notices={<ResultNotices list={list} contents={contents} dates={dates} />}
      footer={footer}
      sheet={sheet}
    >
      <ResultGroups
        list={list}
        span={expectedSpan(expected)}
        result={result}
        group={group}
        onGroup={setGroup}
      />
    </Screen>
  );
}

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/inventory");
}

const styles = StyleSheet.create({
  dates: { width: "100%", paddingBottom: space.xs },
});
