import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSignedIn } from "@/carrel/use-carrel";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { SlimButton } from "@/screens/lists/slim-button";
import type { Selection } from "@/screens/lists/use-selection";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

type SelectionAction = "move" | "checkIn" | "delete";

interface Props {
  selection: Selection;
  canMove: boolean;
  onAction: (action: SelectionAction) => void;
}

export function SelectionBar({ selection, canMove, onAction }: Props): ReactNode {
  const { t } = useWords();
  const { barriers } = useSignedIn().profile;
  const { entries, hasAllShown } = selection;
  const count = entries.length;
  return (
    <View style={layout.fill}>
      <View style={[layout.wrap, styles.count]}>
        <Text role="status" style={layout.grow}>
          {t("list.selected", { count })}
        </Text>
        <SlimButton
          guard={String(hasAllShown)}
          testID="select-all"
          label={t(hasAllShown ? "list.selectNone" : "list.selectAll")}
          onPress={hasAllShown ? selection.clear : selection.addShown}
        />
      </View>
      <View style={layout.wrap}>
        {canMove && (
          <Button
            grow
            testID="move"
            label={t("move.title")}
            disabled={count === 0}
            onPress={() => onAction("move")}
          />
        )}
        <Button
          grow
          guard
          testID="check-in"
          label={t("list.checkIn")}
          disabled={count === 0 || Boolean(barriers.checkIn)}
          onPress={() => onAction("checkIn")}
        />
        <Button
          grow
          guard
          testID="delete"
          label={t("common.delete")}
          disabled={count === 0}
          onPress={() => onAction("delete")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's own height is room enough.
  count: { marginTop: -space.md, marginRight: -space.sm },
});
