import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCarrel, useSaved } from "@/carrel/use-carrel";
import { ListMenu, type ListAction } from "@/components/lists/list-menu";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { Button, IconButton } from "@/components/ui/button";
import { LongList } from "@/components/ui/long-list";
import { Pill } from "@/components/ui/pill";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { ListSummary } from "@/lists/sort";
import { layout } from "@/styles/layout";
import { iconSize, space, useColors } from "@/styles/theme";

export function InventoriesScreen(): ReactNode {
  const { t } = useWords();
  const [menu, setMenu] = useState<{ list: ListSummary; action: ListAction } | null>(null);
  const inventories = useListSummaries()
    .filter(({ source }) => source === "inventory")
    .reverse();

  const sheet = menu && (
    <ListMenu {...menu} onAction={(action) => setMenu(action && { ...menu, action })} />
  );
  const footer = (
    <Button
      grow
      testID="new-inventory"
      look="accent"
      icon={Plus}
      label={t("inventory.new")}
      onPress={() => router.push("/inventory/new")}
    />
  );
  return (
    <Screen title={t("home.inventory")} footer={footer} sheet={sheet}>
      <LongList
        data={inventories}
        empty={t("inventory.empty")}
        keyExtractor={({ id }) => id}
        renderItem={({ item: list }) => (
          <InventoryRow list={list} onMenu={() => setMenu({ list, action: "menu" })} />
        )}
      />
    </Screen>
  );
}

function InventoryRow({ list, onMenu }: { list: ListSummary; onMenu: () => void }): ReactNode {
  const { t, date } = useWords();
  const colors = useColors();
  const { database, inventories } = useCarrel();
  const { id, name, itemCount, waitingCount, attentionCount, createdAt } = list;
  const expected = useSaved(() => database.count(inventories.expected(id)));
  const counts = t("inventory.counts", { scanned: itemCount + waitingCount, expected });
  return (
    <View style={styles.row}>
      <Touchable
        testID="inventory-row"
        style={styles.opener}
        onPress={() => router.push(`/inventory/${id}`)}
      >
        <View style={styles.facts}>
          <View>
            <ClipboardCheck size={iconSize.normal} strokeWidth={1.5} color={colors.muted} />
          </View>
          <View style={[layout.fill, layout.lines]}>
            <Text size="large">{name}</Text>
            <View style={layout.facts}>
              <Text size="small" muted>{`${counts} · ${date(createdAt)}`}</Text>
              {attentionCount > 0 && (
                <Pill
                  tone="warning"
                  label={t("scanner.needAttention", { count: attentionCount })}
                />
              )}
            </View>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t("lists.actionsFor", { name })}
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  opener: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  facts: { flexDirection: "row", gap: space.md },
});
