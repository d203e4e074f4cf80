import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCarrel, useRows, useSaved } from "@/carrel/use-carrel";
import { titleOf } from "@/components/item-facts";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { barcodeOf, lastScanned, waitingOfList } from "@/lists/lines";
import type { WorkList } from "@/lists/work-list";
import { layout } from "@/styles/layout";
import { space } from "@/styles/theme";

/** Large text makes a row taller. The card's label takes no more than one. */
const ROW_HEIGHT = 37;
const MOST_SHOWN = 6;

/** Where on the shelf staff left off. It takes only the room that Home has to spare, and so moves nothing. */
export function LatestScans({ list }: { list: WorkList | undefined }): ReactNode {
  const [height, setHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(ROW_HEIGHT);
  const isFocused = useIsFocused();
  const room = Math.min(Math.floor(height / (rowHeight + 1)) - 1, MOST_SHOWN);
  return (
    <View style={styles.spare} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isFocused && list && !list.isFinding && room > 0 && (
        <Scans
          list={list}
          limit={room}
          onRowHeight={(measured) => setRowHeight((most) => Math.max(most, measured))}
        />
      )}
    </View>
  );
}

interface ScansProps {
  list: WorkList;
  limit: number;
  onRowHeight: (height: number) => void;
}

function Scans({ list, limit, onRowHeight }: ScansProps): ReactNode {
  const words = useWords();
  const { database, lists } = useCarrel();
  const table = lists.entries(list.id);
  useEffect(() => {
    // A list that cannot be read says so when it is opened, and must not take Home with it.
    database.load(table).catch(() => {});
    return database.follow(table);
  }, [database, table]);
  const entries = useSaved(() => table.saved);
  const jobs = useRows(lists.waiting.table);
  const lines =
    entries && jobs
      ? lastScanned(list, { entries, waiting: waitingOfList(jobs, list.id) }, limit)
      : [];
  if (lines.length === 0) return null;
  return (
    <View testID="latest-scans" style={StyleSheet.absoluteFill}>
      <Card label={words.t("scanner.latest")}>
        {lines.map((line) => (
          <View
            key={line.scan.id}
            style={[layout.row, styles.row]}
            onLayout={({ nativeEvent }) => onRowHeight(nativeEvent.layout.height)}
          >
            <Text size="small" face="mono" numberOfLines={1} style={styles.name}>
              {(line.kind === "entry" && line.scan.item.callNumber) || barcodeOf(line)}
            </Text>
            <Text muted numberOfLines={1} style={layout.fill}>
              {line.kind === "entry" ? titleOf(line.scan.item, words) : words.t("scanner.waiting")}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  spare: { flexGrow: 1 },
  row: { minHeight: ROW_HEIGHT, paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { maxWidth: "50%" },
});
