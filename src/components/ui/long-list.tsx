import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { use, useEffect, useRef, useState, type ReactNode } from "react";
import { NoticeHeight } from "@/components/ui/floating-notices";
import { EmptyLine } from "@/components/ui/notice";
import { GuardPlace } from "@/components/ui/press-guard";
import { useHasLayout } from "@/components/ui/use-has-layout";

// Left on, it would keep the old first row in view, and a new scan would arrive above the screen.
const FROM_THE_TOP = { disabled: true };

/** As on phones. A browser would draw twice as far ahead, and every change would take longer. */
const DRAW_AHEAD = 250;

/** It would fill its first screen two rows at a time, and lay all rows out again after each two. */
const A_SCREEN_AT_ONCE = { initialDrawBatchSize: 12 };

/**
 * The first frame gets only this many rows from its place on, and draws none ahead. FlashList lays
 * out all that it is given, and again when it has measured the first, before it shows any.
 */
const FIRST_ROWS = 40;

interface Props<Row> extends FlashListProps<Row> {
  empty?: string;
  /** When this changes, the list goes back to its top: for a new scan, or another view of the rows. */
  topKey?: string;
}

/** Draws only the rows in view, so its cost does not grow with its length. */
export function LongList<Row>(allProps: Props<Row>): ReactNode {
  const { data, empty, topKey, renderItem, ...props } = allProps;
  const [isShown, setShown] = useState(false);
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  const paddingBottom = use(NoticeHeight);
  if (!useHasLayout()) return null;
  return (
    <FlashList
      ref={list}
      data={isShown ? data : data?.slice(0, (props.initialScrollIndex ?? 0) + FIRST_ROWS)}
      drawDistance={isShown ? DRAW_AHEAD : 0}
      onLoad={() => setShown(true)}
      overrideProps={A_SCREEN_AT_ONCE}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListEmptyComponent={empty ? <EmptyLine>{empty}</EmptyLine> : null}
      tabIndex={0}
      contentContainerStyle={{ paddingBottom }}
      renderItem={(row) => (
        <GuardPlace value={`${row.index}/${props.keyExtractor?.(row.item, row.index)}`}>
          {renderItem?.(row)}
        </GuardPlace>
      )}
      {...props}
    />
  );
}
