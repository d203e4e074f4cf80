import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hasUsualStatus, type Item, type ItemStatus } from "@/catalog/item";
import { recordNumber } from "@/catalog/record-number";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import { layout } from "@/styles/layout";
import type { Tone } from "@/styles/theme";

const STATUS_TONES: Record<ItemStatus["kind"], Tone> = {
  available: "neutral",
  onLoan: "warning",
  inTransit: "warning",
  onHoldShelf: "warning",
  missing: "bad",
  billed: "bad",
  claimedReturned: "bad",
  lostAndPaid: "bad",
  libraryUseOnly: "neutral",
  other: "warning",
};

export function titleOf(item: Item, { t }: Words): string {
  return item.title || t("common.noTitle");
}

export function recordOf(itemId: string, { t }: Words): string {
  return t("list.record", { id: recordNumber(itemId) });
}

export function statusOf({ status }: Item, { t }: Words): string {
  return (status.kind === "other" && status.words) || t(`status.${status.kind}`);
}

/** Only an exception gets a pill. */
export function StatusMark({ item }: { item: Item }): ReactNode {
  const label = statusOf(item, useWords());
  if (!hasUsualStatus(item)) return <Pill tone={STATUS_TONES[item.status.kind]} label={label} />;
  return (
    <Text size="small" muted>
      {label}
    </Text>
  );
}

interface Props {
  /** Without an item, the barcode stands alone. */
  item: Item | null;
  barcode?: string;
  /** Pills that follow the item's status. */
  children?: ReactNode;
  withStatus?: boolean;
  /** False under a heading that names the location. */
  withLocation?: boolean;
  /** Along a shelf, staff look for the call number first. */
  lead?: "title" | "callNumber";
  titleLines?: number;
  /** Stands beside the call number, where it takes no line of its own. */
  badge?: ReactNode;
}

/** An item as every list shows it. */
export function ItemFacts(props: Props): ReactNode {
  const { item, barcode, withStatus = true, withLocation = true, children } = props;
  const { lead = "title", titleLines = 2, badge } = props;
  const words = useWords();
  if (!item) {
    return (
      <View style={layout.facts}>
        {barcode ? <Text face="mono">{barcode}</Text> : null}
        {children}
      </View>
    );
  }
  const titleLeads = lead === "title" || !item.callNumber;
  const title = (
    <Text size={titleLeads ? "large" : "body"} numberOfLines={titleLines}>
      {titleOf(item, words)}
    </Text>
  );
  const callNumber = item.callNumber ? (
    <Text size={titleLeads ? "small" : "body"} face="mono">
      {item.callNumber}
    </Text>
  ) : null;
  const shelfLine = badge ? (
    <View style={layout.facts}>
      {callNumber}
      <View style={styles.badge}>{badge}</View>
    </View>
  ) : (
    callNumber
  );
  const saysStatus = withStatus && hasUsualStatus(item);
  const notes = [withLocation && item.location, saysStatus && statusOf(item, words)];
  return (
    <View style={layout.lines}>
      {titleLeads ? title : shelfLine}
      {titleLeads ? shelfLine : title}
      <View style={layout.facts}>
        <Text size="small" muted>
          <Text size="small" face="mono" muted>
            {item.barcode || words.t("common.noBarcode")}
          </Text>
          {notes.map((note) => (note ? ` · ${note}` : "")).join("")}
        </Text>
        {withStatus && !saysStatus && <StatusMark item={item} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A pill is taller than the line, and must not make its row so.
  badge: { marginVertical: -2 },
});
