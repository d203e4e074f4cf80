import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { TabRow } from "@/components/ui/tabs";
import { Text } from "@/components/ui/text";
import type { OpenList } from "@/components/lists/with-list";
import { useWords } from "@/i18n/use-words";
import { SlimButton } from "@/screens/lists/slim-button";
import type { ShownList } from "@/screens/lists/use-list-view";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";

/** Roughly what a letter takes, and what the count and the gaps need beside the words. */
const LETTER_WIDTH = 7.5;
const OTHER_WIDTH = 190;

/** The filters, the count of what they leave, and the order. */
export function ListToolbar({ list, contents, view }: OpenList & { view: ShownList }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { width, fontScale } = useWindowDimensions();
  const total = contents.entries.size;
  const waiting = contents.waiting.filter((job) => !job.problem).length;
  const fileId = list.serverReviewFileId;
  const facts = [
    view.narrowed
      ? t("common.progress", { done: view.shown.length, total })
      : t("common.items", { count: total }),
    waiting > 0 && t("common.waiting", { count: waiting }),
    fileId && t("send.fileId", { id: fileId }),
    list.sentPart && t("send.holds", { count: list.sentPart }),
    fileId && list.changedSinceSent && t("list.changedSince"),
  ];
  const options = view.filters.map((value) => ({ value, label: t(`list.${value}`) }));
  const letters =
    options.map(({ label }) => label).join("").length +
    Math.max(t("list.shelfOrder").length, t("list.scanOrder").length);
  // The order gives up its words before the bar takes a second row of controls.
  const namesOrder = letters * LETTER_WIDTH * fontScale + OTHER_WIDTH <= width;
  const isCrowded = options.length > 2 || fileId !== null;
  const count = (
    <Text testID="list-count" size="small" muted style={isCrowded ? styles.below : styles.between}>
      {facts.filter(Boolean).join(" · ")}
    </Text>
  );
  const byShelf = view.order === "shelf";
  const order = {
    testID: "list-order",
    icon: ArrowDownUp,
    label: t(byShelf ? "list.shelfOrder" : "list.scanOrder"),
    onPress: () => view.change({ order: byShelf ? "scan" : "shelf" }),
  };
  return (
    <View style={styles.bar}>
      <View style={isCrowded ? layout.fill : styles.tabs}>
        <TabRow
          options={options}
          value={view.filter}
          onChange={(filter) => view.change({ filter })}
        />
      </View>
      {!isCrowded && count}
      {namesOrder ? <SlimButton {...order} /> : <IconButton {...order} />}
      {isCrowded && count}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tabs: { maxWidth: "100%" },
  between: { flexGrow: 1, flexBasis: 72, textAlign: "center", paddingHorizontal: space.xs },
  below: { width: "100%", paddingHorizontal: space.sm, marginTop: -2, marginBottom: 2 },
}));
