import type { LucideIcon } from "lucide-react-native";
import BookMarked from "lucide-react-native/icons/book-marked";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Database from "lucide-react-native/icons/database";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { ListSummary } from "@/lists/sort";
import { layout } from "@/styles/layout";
import { iconSize, space, useColors } from "@/styles/theme";

const SOURCE_ICONS: Record<ListSummary["source"], LucideIcon> = {
  scanned: ScanBarcode,
  reviewFile: Database,
  paging: BookMarked,
  inventory: ClipboardCheck,
  file: FileSpreadsheet,
  missing: SearchX,
};

interface Props {
  list: ListSummary;
  /** Leaves out its source's name and its date. */
  brief?: boolean;
}

/** A list as a row shows it. */
export function SummaryFacts({ list, brief = false }: Props): ReactNode {
  const { t, date } = useWords();
  const colors = useColors();
  const Icon = SOURCE_ICONS[list.source];
  const { itemCount, starredCount, foundCount, waitingCount, attentionCount } = list;
  const size = t("common.items", { count: itemCount });
  const marks = [
    starredCount > 0 && t("lists.starred", { count: starredCount }),
    foundCount > 0 && t("lists.found", { count: foundCount }),
    list.serverReviewFileId && t(list.changedSinceSent ? "lists.sentAndChanged" : "lists.sent"),
  ].filter(Boolean);
  const notes = (brief ? [size, ...marks] : marks).join(" · ");
  return (
    <View style={styles.summary}>
      <View>
        <Icon size={iconSize.normal} strokeWidth={1.5} color={colors.muted} />
      </View>
      <View style={[layout.fill, layout.lines]}>
        <Text size="large" numberOfLines={brief ? 1 : undefined}>
          {list.name}
        </Text>
        {!brief && (
          <Text size="small" muted>
            {[size, t(`lists.${list.source}`), date(list.updatedAt)].join(" · ")}
          </Text>
        )}
        {(notes !== "" || waitingCount + attentionCount > 0) && (
          <View style={layout.facts}>
            {notes !== "" && (
              <Text size="small" muted>
                {notes}
              </Text>
            )}
            {waitingCount > 0 && (
              <Pill tone="info" label={t("common.waiting", { count: waitingCount })} />
            )}
            {attentionCount > 0 && (
              <Pill tone="warning" label={t("scanner.needAttention", { count: attentionCount })} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: space.md },
});
