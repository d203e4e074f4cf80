import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCarrel, useRows } from "@/carrel/use-carrel";
import { ItemFacts } from "@/components/item-facts";
import { ListMenu, type ListAction } from "@/components/lists/list-menu";
import { ScanMoreButton } from "@/components/lists/scan-more-button";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { LongList } from "@/components/ui/long-list";
import { EmptyLine, Failure, Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { datesOf } from "@/inventory/dates";
import { expectedSpan } from "@/inventory/progress";
import { inventoryResult, type InventoryResult } from "@/inventory/result";
import { ResultNotices } from "@/screens/inventory/result-notices";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

const GROUPS = ["found", "missing", "unexpected"] as const;

const NOTES = {
  waiting: { tone: "info", key: "scanner.waiting" },
  unknown: { tone: "bad", key: "problem.itemNotFound" },
  shared: { tone: "warning", key: "list.sharedBarcode" },
} as const;

export function InventoryResultScreen(): ReactNode {
  return <WithList screen={Result} />;
}

function Result({ list, contents }: OpenList): ReactNode {
  const { t, number } = useWords();
  const { inventories } = useCarrel();
  const expected = useRows(inventories.expected(list.id));
  const stamped = useRows(inventories.stamped(list.id));
  const queued = useRows(inventories.lane.table);
  const [group, setGroup] = useState<keyof InventoryResult>("missing");
  const [open, setOpen] = useState<ListAction | "dates" | null>(null);
  const result = expected && inventoryResult(expected, contents);

  if (!expected || !result || !stamped || !queued) {
    return (
      <Screen title={list.name}>
        <EmptyLine>{t("common.loading")}</EmptyLine>
      </Screen>
    );
  }

  const dates = datesOf(list, result.found, stamped, queued);
  const span = expectedSpan(expected);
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
      open && <ListMenu list={list} action={open} onAction={setOpen} onDeleted={leave} />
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
  const about = [
    t("inventory.expected", { count: span.count }),
    span.first && t("scanner.expectedSpan", { first: span.first, last: span.last }),
  ];

  return (
    <Screen
      title={list.name}
      actions={[menu]}
      notices={<ResultNotices list={list} contents={contents} dates={dates} />}
      footer={footer}
      sheet={sheet}
    >
      <View style={layout.toolbar}>
        <View style={layout.row}>
          <Tabs
            options={GROUPS.map((value) => ({
              value,
              label: t(`inventory.${value}`),
              figure: number(result[value].length),
            }))}
            value={group}
            onChange={setGroup}
          />
        </View>
      </View>
      <LongList
        topKey={group}
        data={result[group]}
        empty={t("inventory.none")}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={layout.toolbar}>
            <Text testID="inventory-span" size="small" muted>
              {about.filter(Boolean).join(" · ")}
            </Text>
            {group === "missing" && <SaveMissing name={list.name} result={result} />}
          </View>
        }
        renderItem={({ item: { item, barcode, note } }) => (
          <View testID={`${group}-row`} style={layout.listRow}>
            <ItemFacts item={item} barcode={barcode} lead="callNumber">
              {note && <Pill tone={NOTES[note].tone} label={t(NOTES[note].key)} />}
            </ItemFacts>
          </View>
        )}
      />
    </Screen>
  );
}

function leave(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/inventory");
}

function SaveMissing({ name, result }: { name: string; result: InventoryResult }): ReactNode {
  const { t } = useWords();
  const { inventories } = useCarrel();
  const saving = useTask(
    () => inventories.listMissing(`${t("inventory.missing")}: ${name}`, result),
    (listId) => router.push(`/lists/${listId}`),
  );
  const unknown = result.missing.filter(({ item }) => !item).length;
  if (unknown === result.missing.length) return null;
  return (
    <>
      <View style={layout.row}>
        <Button
          guard
          testID="save-missing"
          icon={ListPlus}
          label={t("inventory.saveMissing")}
          busy={saving.running}
          onPress={() => saving.run()}
        />
      </View>
      {unknown > 0 && (
        <Text size="small" muted>
          {t("inventory.unknownLeftOut", { count: unknown })}
        </Text>
      )}
      <Failure problem={saving.problem} />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { width: "100%", paddingBottom: space.xs },
});
