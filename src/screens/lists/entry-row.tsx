import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ItemFacts, titleOf } from "@/components/item-facts";
import { IconButton } from "@/components/ui/button";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { ShelfMark } from "@/lists/shelf-check";
import type { Entry, ListView } from "@/lists/work-list";
import { EntryPills, FoundPill, WhereItGoes } from "@/screens/lists/entry-marks";
import { layout } from "@/styles/layout";
import { iconSize, space, useColors } from "@/styles/theme";

interface FactsProps {
  entry: Entry;
  order: ListView["order"];
  mark: ShelfMark | undefined;
}

function EntryFacts({ entry, order, mark }: FactsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <ItemFacts
        item={entry.item}
        withStatus={!entry.gone}
        lead={order === "shelf" ? "callNumber" : "title"}
        badge={entry.foundAt && <FoundPill />}
        titleLines={fontScale > 1 ? 2 : 1}
      >
        <EntryPills entry={entry} />
      </ItemFacts>
      {mark && <WhereItGoes item={entry.item} mark={mark} />}
    </>
  );
}

interface Props extends FactsProps {
  onOpen: (entry: Entry) => void;
  onStar: (entry: Entry) => void;
}

export function EntryRow({ entry, order, mark, onOpen, onStar }: Props): ReactNode {
  const words = useWords();
  const name = titleOf(entry.item, words);
  return (
    <View testID="entry-row" style={styles.row}>
      <Touchable style={[styles.facts, layout.lines]} onPress={() => onOpen(entry)}>
        <EntryFacts entry={entry} order={order} mark={mark} />
      </Touchable>
      <IconButton
        icon={Star}
        filled={entry.starred}
        label={words.t(entry.starred ? "list.unstar" : "list.star", { name })}
        onPress={() => onStar(entry)}
      />
    </View>
  );
}

interface SelectableProps extends FactsProps {
  selected: boolean;
  onToggle: (entry: Entry) => void;
}

export function SelectableRow(props: SelectableProps): ReactNode {
  const { entry, order, mark, selected, onToggle } = props;
  const colors = useColors();
  const Box = selected ? SquareCheck : Square;
  return (
    <Touchable
      testID="entry-row"
      role="checkbox"
      aria-checked={selected}
      onPress={() => onToggle(entry)}
      style={[styles.row, selected && { backgroundColor: colors.raised }]}
    >
      <View style={[styles.facts, layout.lines]}>
        <EntryFacts entry={entry} order={order} mark={mark} />
      </View>
      <View style={styles.box}>
        <Box size={iconSize.normal} color={selected ? colors.text : colors.muted} />
        {entry.starred && <Star size={iconSize.small} color={colors.text} fill={colors.accent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  // Less than usual lets six rows and a heading fit on a small phone.
  facts: { flex: 1, paddingLeft: space.lg, paddingVertical: space.sm - 2 },
  box: { alignItems: "center", gap: space.xs, paddingHorizontal: space.md },
});
