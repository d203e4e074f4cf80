import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { View } from "react-native";
import { titleOf } from "@/components/item-facts";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { ScanSession } from "@/lists/scan-session";
import type { Card, Verdict } from "@/lists/verdict";
import { findingsOf, lookOf, verdictText } from "@/screens/lists/scanner-look";
import { iconSize, space, themed, useColors } from "@/styles/theme";

/** What is true of nearly every row gets no pill. */
const USUAL: ReadonlySet<Verdict> = new Set([
  "added",
  "listed",
  "duplicate",
  "found",
  "foundAgain",
]);

interface Props {
  card: Card;
  inHand: boolean;
  session: ScanSession;
}

/** An earlier scan, on one line. A tap brings it into the card. */
export function ScannerRow({ card, inHand, session }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const { id, item, verdict } = card;
  const { tone } = lookOf(card, null, words);
  const isUsual = USUAL.has(verdict);
  const finding = (isUsual || verdict === "notExpected") && findingsOf(card, words)[0];
  const remark = finding || (!isUsual && verdictText(card, null, words));
  const asks = verdict === "shared" && !inHand;
  return (
    <View
      testID={card.lineId ? "scan-row" : "scan-note"}
      style={[styles.row, inHand && styles.inHand]}
    >
      <Touchable onPress={() => session.recall(id)} style={styles.line}>
        <Text size="small" face="mono" numberOfLines={1} style={styles.name}>
          {item ? item.callNumber : card.barcode}
        </Text>
        <Text muted numberOfLines={1} style={styles.title}>
          {item && titleOf(item, words)}
        </Text>
        {remark && !asks && (
          <Text
            size="small"
            face="medium"
            tone={isUsual ? "warning" : tone}
            numberOfLines={1}
            style={styles.remark}
          >
            {remark}
          </Text>
        )}
        {card.starred && (
          <View role="img" aria-label={words.t("list.starred")}>
            <Star size={iconSize.small} color={colors.text} fill={colors.accent} />
          </View>
        )}
      </Touchable>
      {asks && (
        <View style={styles.remark}>
          <Button label={words.t("list.choose")} onPress={() => session.recall(id)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.lg },
  inHand: { backgroundColor: colors.card },
  line: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
  },
  name: { maxWidth: "50%" },
  title: { flex: 1 },
  remark: { maxWidth: "50%" },
}));
