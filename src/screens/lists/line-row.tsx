import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Star from "lucide-react-native/icons/star";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { Line } from "@/lists/lines";
import { LineFacts, nameOf } from "@/screens/lists/line-facts";
import type { LineActions } from "@/screens/lists/use-line-actions";
import { layout } from "@/styles/layout";
import { iconSize, space, useColors } from "@/styles/theme";

interface Props {
  line: Line;
  actions: LineActions;
  /** In the scanner, entries can be undone too. */
  justScanned?: boolean;
}

const TEST_IDS = { entry: "entry-row", waiting: "waiting-row", stray: "unknown-row" };

function sameRow(before: Props, after: Props): boolean {
  const [was, is] = [before.line, after.line];
  const sameProblem = was.kind !== "waiting" || is.kind !== "waiting" || was.problem === is.problem;
  return was.scan === is.scan && sameProblem && before.actions === after.actions;
}

export const LineRow = memo(function LineRow({ line, actions, justScanned }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const name = nameOf(line, words);
  const { starred } = line.scan;
  const isStray = line.kind === "stray";
  return (
    <View testID={justScanned ? "scan-row" : TEST_IDS[line.kind]} style={styles.row}>
      <View style={styles.facts}>
        <LineFacts line={line} />
        {isStray && line.scan.candidates.length > 0 && (
          <Button label={t("list.choose")} onPress={() => actions.choose(line.scan)} />
        )}
        {line.kind === "waiting" && line.problem && (
          <Button label={t("common.retry")} onPress={actions.retry} />
        )}
      </View>
      <IconButton
        icon={Star}
        filled={starred}
        label={t(starred ? "list.unstar" : "list.star", { name })}
        onPress={() => actions.star(line.scan)}
      />
      {(justScanned || line.kind !== "entry") && (
        <IconButton
          icon={isStray ? X : Undo2}
          label={t(isStray ? "list.dismiss" : "list.undo", { name })}
          onPress={() => actions.remove(line.scan)}
        />
      )}
    </View>
  );
}, sameRow);

interface SelectableProps {
  line: Line;
  selected: boolean;
  onToggle: () => void;
}

export function SelectableRow({ line, selected, onToggle }: SelectableProps): ReactNode {
  const colors = useColors();
  const Box = selected ? SquareCheck : Square;
  return (
    <Touchable
      testID="entry-row"
      role="checkbox"
      aria-checked={selected}
      onPress={onToggle}
      style={[styles.row, selected && { backgroundColor: colors.raised }]}
    >
      <View style={layout.fill}>
        <LineFacts line={line} />
      </View>
      {line.scan.starred && <Star size={iconSize.small} color={colors.text} fill={colors.accent} />}
      <View style={styles.box}>
        <Box size={iconSize.normal} color={selected ? colors.text : colors.muted} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  facts: { flex: 1, gap: space.xs },
  box: { padding: space.md },
});
