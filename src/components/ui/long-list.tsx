import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { EmptyLine } from "@/components/ui/notice";

// Left on, it would keep the old first row in view, and a new scan would arrive above the screen.
const FROM_THE_TOP = { disabled: true };

/** Draws only the rows in view, so its cost does not grow with its length. */
export function LongList<Row>({
  empty,
  ...props
}: FlashListProps<Row> & { empty?: string }): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListEmptyComponent={empty ? <EmptyLine>{empty}</EmptyLine> : null}
      tabIndex={0}
      {...props}
    />
  );
}
