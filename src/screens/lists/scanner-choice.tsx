import type { ReactNode } from "react";
import { View } from "react-native";
import type { Item } from "@/catalog/item";
import { titleOf } from "@/components/item-facts";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { Entry } from "@/lists/work-list";
import { layout } from "@/styles/layout";
import { radius, space, themed } from "@/styles/theme";

interface Props {
  scanId: string;
  item: Item;
  entry: Entry | undefined;
  /** Whether choosing lists the item. Otherwise it marks it as found. */
  adds: boolean;
  onPress: () => void;
}

/** One of the items that a shared barcode may mean, asked in the card so that scanning goes on. */
export function ScannerChoice({ scanId, item, entry, adds, onPress }: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const facts = [item.callNumber, item.location, words.t("list.record", { id: item.id })];
  const isTaken = Boolean(adds ? entry : entry?.foundAt);
  return (
    <Touchable
      guard={scanId}
      testID="item-choice"
      disabled={adds && isTaken}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={layout.row}>
        <Text numberOfLines={1} style={layout.fill}>
          {titleOf(item, words)}
        </Text>
        {isTaken && (
          <Text size="small" face="medium">
            {words.t(adds ? "problem.alreadyInList" : "inventory.found")}
          </Text>
        )}
      </View>
      <Text size="small" muted numberOfLines={1}>
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  choice: {
    justifyContent: "center",
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
