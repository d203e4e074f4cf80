import { z } from "zod";
import { mainSpelling, matchesFor, typedSpellings } from "@/catalog/barcode";
import { isAway, itemSchema } from "@/catalog/item";
import { inShelfOrder, shelfRange } from "@/catalog/shelf-order";
import type { LibraryApi, Watch } from "@/library/library-api";

export const expectedSchema = z.object({
  barcode: z.string(),
  /** Null for a shelf list's barcode that the catalogue does not know. */
  item: itemSchema.nullable(),
});

export type Expected = z.infer<typeof expectedSchema>;

export interface ShelfSpan {
  locationCode: string;
  rangeStart: string;
  rangeEnd: string;
}

export async function expectedInSpan(
  library: LibraryApi,
  { locationCode, rangeStart, rangeEnd }: ShelfSpan,
  watch: Watch,
): Promise<Expected[]> {
  const inRange = shelfRange(rangeStart, rangeEnd);
  const items = await library.listItemsAt(locationCode, watch);
  const onShelf = items.filter((item) => !isAway(item) && inRange(item.callNumber));
  return inShelfOrder(onShelf).map((item) => ({ barcode: item.barcode, item }));
}

export async function expectedOnShelfList(
  library: LibraryApi,
  barcodes: string[],
  watch: Watch,
): Promise<Expected[]> {
  const rows = barcodes.map(typedSpellings);
  const found = await library.findItems([...new Set(rows.flat())], watch);
  const expected = new Map<string, Expected>();
  for (const spellings of rows) {
    const items = matchesFor(spellings, found);
    const barcode = mainSpelling(spellings);
    if (items.length === 0) expected.set(`barcode ${barcode}`, { barcode, item: null });
    for (const item of items) expected.set(item.id, { barcode: item.barcode, item });
  }
  return [...expected.values()];
}
