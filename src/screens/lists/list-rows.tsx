import MapPin from "lucide-react-native/icons/map-pin";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GroupLabel } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { useHasLayout } from "@/components/ui/use-has-layout";
import { useWords } from "@/i18n/use-words";
import { rowKey, withHeadings, type ListRow } from "@/lists/list-view";
import type { Entry, Stray } from "@/lists/work-list";
import { EntryRow, SelectableRow } from "@/screens/lists/entry-row";
import { SlimButton } from "@/screens/lists/slim-button";
import { UnsettledRow } from "@/screens/lists/unsettled-row";
import type { ListEdits } from "@/screens/lists/use-list-edits";
import type { ShownList } from "@/screens/lists/use-list-view";
import type { Selection } from "@/screens/lists/use-selection";
import { layout } from "@/styles/layout";
import { iconSize, space, TOUCH, useColors } from "@/styles/theme";

/** The place is kept once the list has stood still for this long. */
const STILL_MS = 400;
const HALF_SEEN = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/** A toolbar that is taller than this, as large text makes it, scrolls away with the rows. */
const TALLEST_PINNED = 1.5 * TOUCH;

interface Props {
  view: ShownList;
  place: string | null;
  isTicked: Selection["isTicked"];
  edits: ListEdits;
  onToggle: (entry: Entry) => void;
  onOpen: (entry: Entry) => void;
  onChoose: (stray: Stray) => void;
  onRefresh: () => void;
}

/** A covered list may lose its rows, and then starts again from its place. */
export function ListRows({ toolbar, ...props }: Props & { toolbar: ReactNode }): ReactNode {
  const [isPinned, setPinned] = useState(true);
  if (!useHasLayout()) return null;
  const bar = (
    <View onLayout={({ nativeEvent }) => setPinned(nativeEvent.layout.height <= TALLEST_PINNED)}>
      {toolbar}
    </View>
  );
  return (
    <>
      {isPinned && bar}
      {/* A search has no place of its own, and ends where it began. */}
      <RowsFromPlace
        key={String(props.view.search === null)}
        {...props}
        header={isPinned ? null : bar}
      />
    </>
  );
}

function RowsFromPlace({ header, ...props }: Props & { header: ReactElement | null }): ReactNode {
  const { view, place, isTicked, edits, onToggle, onOpen, onChoose, onRefresh } = props;
  const { order, filter, search, marks, lines, keepPlace } = view;
  const { t } = useWords();
  const rows = withHeadings(lines, order);
  const [start] = useState(() => (place ? rows.findIndex((row) => rowKey(row) === place) : 0));
  const top = useRef(place);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function noteTop(key: string | null): void {
    if (key === top.current || search !== null) return;
    top.current = key;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => keepPlace(key), STILL_MS);
  }

  function draw(row: ListRow): ReactNode {
    if (row.kind === "location") return <LocationHeading name={row.name} />;
    if (row.kind === "attention") return <AttentionHeading scanIds={row.scanIds} edits={edits} />;
    if (row.kind !== "entry") return <UnsettledRow line={row} edits={edits} onChoose={onChoose} />;
    const facts = { entry: row.scan, order, mark: marks.get(row.scan.id) };
    return isTicked ? (
      <SelectableRow {...facts} selected={isTicked(row.scan)} onToggle={onToggle} />
    ) : (
      <EntryRow {...facts} onOpen={onOpen} onStar={edits.star} />
    );
  }

  return (
    <LongList
      topKey={`${order} ${filter} ${search ?? ""}`}
      data={rows}
      ListHeaderComponent={header}
      empty={t(view.narrowed ? "list.noMatch" : "list.empty")}
      initialScrollIndex={start > 0 ? start : undefined}
      keyExtractor={rowKey}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <>{draw(item)}</>}
      // Its progress shows in a notice, where a spinner would hold the rows down.
      refreshing={false}
      onRefresh={onRefresh}
      viewabilityConfig={HALF_SEEN}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        if (first) noteTop(first.index ? first.key : null);
      }}
    />
  );
}

function LocationHeading({ name }: { name: string }): ReactNode {
  const colors = useColors();
  return (
    <View testID="location-heading" style={[layout.row, styles.location]}>
      <View>
        <MapPin size={iconSize.small} strokeWidth={1.5} color={colors.muted} />
      </View>
      <GroupLabel>{name}</GroupLabel>
    </View>
  );
}

function AttentionHeading({ scanIds, edits }: { scanIds: string[]; edits: ListEdits }): ReactNode {
  const { t } = useWords();
  const count = scanIds.length;
  return (
    <View style={[layout.wrap, styles.attention]}>
      <GroupLabel>{t("scanner.needAttention", { count })}</GroupLabel>
      <SlimButton
        guard={String(count)}
        testID="dismiss-all"
        label={t("list.dismissAll")}
        onPress={() => edits.remove(scanIds, t("list.dismissed", { count }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  location: { paddingHorizontal: space.lg, paddingTop: space.sm },
  attention: { justifyContent: "space-between", paddingLeft: space.lg, paddingRight: space.sm },
});
