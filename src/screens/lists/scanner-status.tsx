import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, useColors } from "@/styles/theme";

interface Props {
  attention: number;
  waiting: number;
  /** Why scans wait, while they are held up. */
  holdUp: string | null;
  shelfCheck: boolean;
  onOpen: () => void;
  onShelfCheck: (on: boolean) => void;
}

/** The line between the card and the earlier scans. It is always there, so that it pushes no row. */
export function ScannerStatus(props: Props): ReactNode {
  const { attention, waiting, holdUp, shelfCheck, onOpen, onShelfCheck } = props;
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const Mark = shelfCheck ? Check : ArrowDownAZ;
  return (
    <View style={styles.line}>
      {attention + waiting > 0 ? (
        <Touchable testID="open-scans" onPress={onOpen} style={styles.counts}>
          <View style={styles.words}>
            <View style={layout.facts}>
              {attention > 0 && (
                <Text testID="attention-count" size="small" face="medium" tone="warning">
                  {t("scanner.needAttention", { count: attention })}
                </Text>
              )}
              {waiting > 0 && (
                <Text testID="waiting-count" size="small" face="medium" tone="info">
                  {t("common.waiting", { count: waiting })}
                </Text>
              )}
            </View>
            {holdUp && (
              <Text size="small" muted numberOfLines={1}>
                {holdUp}
              </Text>
            )}
          </View>
          <View>
            <ChevronRight size={iconSize.small} color={colors.muted} />
          </View>
        </Touchable>
      ) : (
        <Text size="small" face="medium" muted style={layout.fill}>
          {t("scanner.latest")}
        </Text>
      )}
      <Touchable
        testID="shelf-check"
        role="switch"
        aria-checked={shelfCheck}
        onPress={() => onShelfCheck(!shelfCheck)}
        style={styles.switch}
      >
        <View style={[styles.chip, shelfCheck && styles.on]}>
          <View>
            <Mark size={iconSize.small} color={shelfCheck ? colors.page : colors.muted} />
          </View>
          <Text size="small" muted style={shelfCheck && { color: colors.page }}>
            {t("scanner.shelfCheck")}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
  counts: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flexShrink: 1 },
  switch: { maxWidth: "55%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  on: { backgroundColor: colors.text, borderColor: colors.text },
}));
