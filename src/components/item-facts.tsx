import type { ReactNode } from "react";
import { View } from "react-native";
import type { Item, ItemStatus } from "@/catalog/item";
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

export function statusOf({ status }: Item, { t }: Words): string {
  return (status.kind === "other" && status.words) || t(`status.${status.kind}`);
}

function StatusPill({ item }: { item: Item }): ReactNode {
  return <Pill tone={STATUS_TONES[item.status.kind]} label={statusOf(item, useWords())} />;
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
}

/** An item as every list shows it. */
export function ItemFacts(props: Props): ReactNode {
  const { item, barcode, withStatus = true, withLocation = true, children } = props;
  const words = useWords();
  if (!item) {
    return (
      <View style={layout.facts}>
        {barcode ? <Text face="mono">{barcode}</Text> : null}
        {children}
      </View>
    );
  }
  return (
    <View style={layout.lines}>
      <Text size="large" numberOfLines={2}>
        {titleOf(item, words)}
      </Text>
      <View style={layout.facts}>
        {item.callNumber ? (
          <Text size="small" face="mono">
            {item.callNumber}
          </Text>
        ) : null}
        <Text size="small" face="mono" muted>
          {item.barcode || words.t("common.noBarcode")}
        </Text>
      </View>
      <View style={layout.facts}>
        {withLocation && (
          <Text size="small" muted>
            {item.location}
          </Text>
        )}
        {withStatus && <StatusPill item={item} />}
        {children}
      </View>
    </View>
  );
}
