import Star from "lucide-react-native/icons/star";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { useWords } from "@/i18n/use-words";
import type { Line } from "@/lists/lines";
import type { Stray } from "@/lists/work-list";
import { LineFacts, nameOf } from "@/screens/lists/line-facts";
import type { ListEdits } from "@/screens/lists/use-list-edits";
import { space } from "@/styles/theme";

interface Props {
  line: Exclude<Line, { kind: "entry" }>;
  edits: ListEdits;
  onChoose: (stray: Stray) => void;
}

/** A scan that is no entry: it waits, or its look-up failed, or it matched no item or several. */
export function UnsettledRow({ line, edits, onChoose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const name = nameOf(line, words);
  const { id, starred } = line.scan;
  const isStray = line.kind === "stray";
  return (
    <View testID={isStray ? "unknown-row" : "waiting-row"} style={styles.row}>
      <View style={styles.facts}>
        <LineFacts line={line} />
        {isStray && line.scan.candidates.length > 0 && (
          <Button label={t("list.choose")} onPress={() => onChoose(line.scan)} />
        )}
        {!isStray && line.problem && <Button label={t("common.retry")} onPress={edits.retry} />}
      </View>
      <IconButton
        guard={line.kind}
        icon={isStray ? X : Undo2}
        label={t(isStray ? "list.dismiss" : "list.undo", { name })}
        onPress={() => edits.remove([id], t("list.removed", { name }))}
      />
      <IconButton
        icon={Star}
        filled={starred}
        label={t(starred ? "list.unstar" : "list.star", { name })}
        onPress={() => edits.star(line.scan)}
      />
    </View>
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
});
