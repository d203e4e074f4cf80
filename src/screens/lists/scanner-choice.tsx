import type { ReactNode } from "react";
import { View } from "react-native";
import { hasUsualStatus, type Item } from "@/catalog/item";
import { recordOf, statusOf, titleOf } from "@/components/item-facts";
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
  /** Whether the book was scanned to be found, rather than to be listed. */
  seeks: boolean;
  onPress: () => void;
}

/** One of the items that a shared barcode may mean, asked in the card so that scanning goes on. */
export function ScannerChoice({ scanId, item, entry, seeks, onPress }: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const status = !hasUsualStatus(item) && statusOf(item, words);
  const facts = [status, item.callNumber, item.location, recordOf(item.id, words)];
  const isTaken = Boolean(seeks ? entry?.foundAt : entry);
  return (
    <Touchable guard={scanId} testID="item-choice" onPress={onPress} style={styles.choice}>
      <View style={layout.row}>
        <Text numberOfLines={1} style={layout.fill}>
          {titleOf(item, words)}
        </Text>
        {isTaken && (
          <Text size="small" face="medium">
            {words.t(seeks ? "inventory.found" : "problem.alreadyInList")}
          </Text>
        )}
      </View>
      <Text size="small" muted>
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
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
