import Check from "lucide-react-native/icons/check";
import Star from "lucide-react-native/icons/star";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { titleOf } from "@/components/item-facts";
import { goBack } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { ScanSession } from "@/lists/scan-session";
import { iconSize, radius, space, themed, TOUCH, useColors } from "@/styles/theme";

interface Props {
  session: ScanSession;
  save: (saving: Promise<unknown>) => void;
}

/** Three thumb-sized thirds that never move. Star and Undo act on the book in the card, and on no other. */
export function ScannerButtons({ session, save }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { t } = words;
  const card = useStore(session.state, (view) => view.hand);
  const held = card?.lineId ? card : null;
  const name = held?.item ? titleOf(held.item, words) : held?.barcode;
  const starred = held?.starred ?? false;
  return (
    <View style={styles.row}>
      <Touchable
        testID="scan-star"
        aria-label={name ? t(starred ? "list.unstar" : "list.star", { name }) : undefined}
        // An open question may stand for two books, and its star would go to whichever is chosen first.
        disabled={!held || held.choices.length > 0}
        onPress={() => held && save(session.setStar(held.id, !starred))}
        style={styles.button}
      >
        <Star size={iconSize.normal} color={colors.text} fill={starred ? colors.accent : "none"} />
        <Text size="small" style={styles.label}>
          {t("scanner.star")}
        </Text>
      </Touchable>
      <Touchable
        testID="scan-undo"
        aria-label={name ? t("list.undo", { name }) : undefined}
        guard={held?.id ?? true}
        disabled={!held}
        onPress={() => held && save(session.undo(held.id))}
        style={styles.button}
      >
        <Undo2 size={iconSize.normal} color={colors.text} />
        <Text size="small" style={styles.label}>
          {t("scanner.undo")}
        </Text>
      </Touchable>
      <Touchable testID="scan-done" guard onPress={goBack} style={[styles.button, styles.done]}>
        <Check size={iconSize.normal} color={colors.onAccent} />
        <Text size="small" style={[styles.label, { color: colors.onAccent }]}>
          {t("common.done")}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flex: 1, flexDirection: "row", gap: space.sm },
  button: {
    flex: 1,
    minHeight: TOUCH + space.sm,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  done: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { textAlign: "center" },
}));
