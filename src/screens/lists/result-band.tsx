import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Item } from "@/catalog/item";
import { statusOf, titleOf } from "@/components/item-facts";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { LatestScan, ScanState } from "@/screens/lists/use-list-scanning";
import { layout } from "@/styles/layout";
import { iconSize, radius, space, themed, useColors, type Tone } from "@/styles/theme";

interface Look {
  tone: Tone;
  icon: LucideIcon;
  verdict: string;
  item?: Item | null;
  /** A step on the way, which a screen reader skips. */
  passing?: boolean;
}

function lookOf(state: ScanState, words: Words): Look {
  const { t } = words;
  switch (state.kind) {
    case "saving":
    case "lookingUp":
      return {
        tone: "neutral",
        icon: ScanBarcode,
        verdict: t(`scanner.${state.kind}`),
        passing: true,
      };
    case "waiting":
      return { tone: "info", icon: Clock, verdict: t("scanner.waiting") };
    case "added": {
      const { item } = state;
      if (item.status.kind === "available")
        return { tone: "good", icon: CircleCheck, verdict: t("scanner.added"), item };
      return {
        tone: "warning",
        icon: TriangleAlert,
        verdict: `${t("scanner.added")} · ${statusOf(item, words)}`,
        item,
      };
    }
    case "duplicate":
      return { tone: "neutral", icon: Copy, verdict: t("problem.alreadyInList"), item: state.item };
    case "shared":
      return { tone: "warning", icon: TriangleAlert, verdict: t("list.sharedBarcode") };
    case "unknown":
      return { tone: "bad", icon: CircleX, verdict: t(`problem.${state.why}`) };
    default:
      return { tone: "bad", icon: CircleX, verdict: words.problem(state.problem) };
  }
}

/** The last scan, large enough to take in from the corner of an eye. */
export function ResultBand({ latest }: { latest: LatestScan | null }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const words = useWords();
  const look = latest && lookOf(latest.state, words);
  const subject = look?.item ? titleOf(look.item, words) : latest?.barcode;
  useAnnouncement(look && !look.passing ? `${look.verdict}. ${subject}` : null, latest?.key);

  return (
    <View
      testID="scan-result"
      role="status"
      aria-busy={look?.passing}
      style={[styles.band, { backgroundColor: look ? colors.tint[look.tone] : colors.card }]}
    >
      {look ? (
        <>
          <View style={layout.row}>
            <look.icon size={iconSize.small} color={colors.ink[look.tone]} />
            <Text face="medium" tone={look.tone}>
              {look.verdict}
            </Text>
          </View>
          {look.item ? (
            <Text size="result" numberOfLines={1}>
              {subject}
            </Text>
          ) : (
            <Text size="large" face="mono">
              {subject}
            </Text>
          )}
        </>
      ) : (
        <Text muted>{words.t("scanner.ready")}</Text>
      )}
    </View>
  );
}

const useStyles = themed(() => ({
  band: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "60%",
    justifyContent: "center",
    gap: 2,
    minHeight: 72,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
}));
