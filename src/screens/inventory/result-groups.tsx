import { router } from "expo-router";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { ItemFacts } from "@/components/item-facts";
import { Button } from "@/components/ui/button";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Tabs } from "@/components/ui/tabs";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { ExpectedSpan } from "@/inventory/progress";
import type { InventoryResult } from "@/inventory/result";
import type { WorkList } from "@/lists/work-list";
import { layout } from "@/styles/layout";

const GROUPS = ["found", "missing", "unexpected"] as const;

const NOTES = {
  waiting: { tone: "info", key: "scanner.waiting" },
  unknown: { tone: "bad", key: "problem.itemNotFound" },
  shared: { tone: "warning", key: "list.sharedBarcode" },
} as const;

/** Tabs that take more of the window than this, as large text makes them, scroll away with the rows. */
const PINNED_SHARE = 0.2;

interface Props {
  list: WorkList;
  result: InventoryResult;
}

interface GroupsProps extends Props {
  span: ExpectedSpan;
  group: keyof InventoryResult;
  onGroup: (group: keyof InventoryResult) => void;
}

export function ResultGroups({ list, span, result, group, onGroup }: GroupsProps): ReactNode {
  const { t, number } = useWords();
  const [tabsHeight, setTabsHeight] = useState(0);
  const isPinned = tabsHeight <= useWindowDimensions().height * PINNED_SHARE;
  const about = [
    t("inventory.expected", { count: span.count }),
    span.first && t("scanner.expectedSpan", { first: span.first, last: span.last }),
  ];

  const tabs = (
    <View
      style={[layout.toolbar, layout.row]}
      onLayout={({ nativeEvent }) => setTabsHeight(nativeEvent.layout.height)}
    >
      <Tabs
        options={GROUPS.map((value) => ({
          value,
          label: t(`inventory.${value}`),
          figure: number(result[value].length),
        }))}
        value={group}
        onChange={onGroup}
      />
    </View>
  );
  const header = (
    <>
      {!isPinned && tabs}
      <View style={layout.toolbar}>
        <Text testID="inventory-span" size="small" muted>
          {about.filter(Boolean).join(" · ")}
        </Text>
        {group === "missing" && <SaveMissing list={list} result={result} />}
      </View>
    </>
  );

  return (
    <>
      {isPinned && tabs}
      <LongList
        topKey={group}
        data={result[group]}
        empty={t("inventory.none")}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item: { item, barcode, note } }) => (
          <View testID={`${group}-row`} style={layout.listRow}>
            <ItemFacts item={item} barcode={barcode} lead="callNumber">
              {note && <Pill tone={NOTES[note].tone} label={t(NOTES[note].key)} />}
            </ItemFacts>
          </View>
        )}
      />
    </>
  );
}

function SaveMissing({ list, result }: Props): ReactNode {
  const { t } = useWords();
  const { inventories } = useCarrel();
  const saving = useTask(
    () =>
      inventories.listMissing(
        t("common.labelled", { label: t("inventory.missing"), value: list.name }),
        result,
        list,
      ),
    // Its items are as the inventory began with them.
    (id) => router.push({ pathname: "/lists/[id]", params: { id, errand: "refresh" } }),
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
