import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { ItemFacts } from "@/components/item-facts";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { LongList } from "@/components/ui/long-list";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { useWords } from "@/i18n/use-words";
import { inventoryResult, type InventoryResult } from "@/inventory/result";
import { ScansHeldUp } from "@/components/lists/waiting-notices";
import { ScanMoreButton } from "@/components/lists/scan-more-button";
import { WithList, type OpenList } from "@/components/lists/with-list";
import { layout } from "@/styles/layout";
import { useAllRows, useSaved, useCarrel } from "@/carrel/use-carrel";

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
  const expected = useAllRows(inventories.expected(list.id));
  const result = useMemo(() => inventoryResult(expected, contents), [expected, contents]);
  const [group, setGroup] = useState<keyof InventoryResult>("missing");
  const [confirming, setConfirming] = useState(false);

  const sheet = confirming && (
    <ConfirmSheet
      look="accent"
      title={t("send.title")}
      body={t("inventory.sendBody")}
      confirmLabel={t("common.send")}
      onConfirm={() => inventories.send(list.id, result)}
      onClose={() => setConfirming(false)}
    >
      {contents.waiting.length > 0 && (
        <Notice tone="warning" text={t("list.scansWaiting", { count: contents.waiting.length })} />
      )}
    </ConfirmSheet>
  );
  const footer = (
    <>
      <Button
        grow
        testID="inventory-send"
        label={t("send.title")}
        disabled={result.found.length === 0}
        onPress={() => setConfirming(true)}
      />
      <ScanMoreButton listId={list.id} />
    </>
  );

  return (
    <Screen title={list.name} footer={footer} sheet={sheet}>
      <View style={layout.toolbar}>
        <GroupLabel>{t("inventory.result")}</GroupLabel>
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
        <ScansHeldUp count={contents.waiting.length} />
        <SendingState listId={list.id} />
      </View>
      <LongList
        topKey={group}
        data={result[group]}
        empty={t("inventory.none")}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { item, barcode, note } }) => (
          <View testID={`${group}-row`} style={layout.listRow}>
            <ItemFacts item={item} barcode={barcode}>
              {!item && <Pill tone={NOTES[note].tone} label={t(NOTES[note].key)} />}
            </ItemFacts>
          </View>
        )}
      />
    </Screen>
  );
}

function SendingState({ listId }: { listId: string }): ReactNode {
  const { t } = useWords();
  const { database, inventories } = useCarrel();
  const done = useSaved(() => database.count(inventories.stamped(listId)));
  const jobs = useAllRows(inventories.lane.table).filter(({ work }) => work.listId === listId);
  const failures = jobs.filter(({ problem }) => problem).length;
  const total = done + jobs.length;
  if (total === 0) return null;
  return (
    <>
      <ProgressLine progress={{ done, total }} label={t("inventory.sent", { done, total })} />
      {jobs.length > failures && <HoldUpNotice lane={inventories.lane} />}
      {failures > 0 && (
        <Notice
          tone="bad"
          text={t("sync.summary", { count: failures })}
          action={{ label: t("sync.title"), onPress: () => router.push("/waiting") }}
        />
      )}
    </>
  );
}
