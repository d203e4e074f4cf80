import { z } from "zod";
import { itemSchema, type Item, type ItemStatus } from "@/catalog/item";
import type { Match } from "@/catalog/match-scans";
import { barcodeKey } from "@/catalog/same-barcode";
import { byShelfInSlices, shelfRange } from "@/catalog/shelf-order";
import type { LibraryApi, Watch } from "@/library/library-api";
import { mapInSlices } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const ROWS_PER_SLICE = 2000;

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

/** A missing item is expected: an inventory is how it turns up again. */
const ON_THE_SHELF: Record<ItemStatus["kind"], boolean> = {
  available: true,
  libraryUseOnly: true,
  missing: true,
  other: true,
  onLoan: false,
  inTransit: false,
  onHoldShelf: false,
  billed: false,
  claimedReturned: false,
  lostAndPaid: false,
};

export function belongsOnShelf({ status }: Item): boolean {
  return ON_THE_SHELF[status.kind];
}

/** The one rule for a range and for a shelf list. */
function expectedOf(item: Item): Expected | null {
  return belongsOnShelf(item) ? { barcode: item.barcode, item } : null;
}

function alongTheShelf(rows: Expected[], language: string): Promise<Expected[]> {
  return byShelfInSlices(rows, ({ item }) => item?.callNumber ?? "", language);
}

export async function expectedInSpan(
  library: LibraryApi,
  { locationCode, rangeStart, rangeEnd }: ShelfSpan,
  language: string,
  watch: Watch,
): Promise<Expected[]> {
  const inRange = shelfRange(rangeStart, rangeEnd, language);
  const items = await library.listItemsAt(locationCode.trim(), watch);
  const rows = await mapInSlices(items, ROWS_PER_SLICE, (item) =>
    inRange(item.callNumber) ? expectedOf(item) : null,
  );
  const expected = await alongTheShelf(
    rows.filter((row) => row !== null),
    language,
  );
  if (watch.signal?.aborted) throw new ProblemError("cancelled");
  return expected;
}

/** Barcodes that the catalogue does not know are expected too, and stand last. */
export async function expectedOnShelfList(
  rows: readonly Match[],
  language: string,
): Promise<Expected[]> {
  const known = new Map<string, Expected | null>();
  const unknown = new Map<string, Expected>();
  await mapInSlices(rows, ROWS_PER_SLICE, ({ barcode, items }) => {
    if (items.length === 0) unknown.set(unpaddedKey(barcode), { barcode, item: null });
    for (const item of items) known.set(item.id, expectedOf(item));
  });
  // A list that has both 451 and 0000451 names one book.
  await mapInSlices(unknown.size > 0 ? rows : [], ROWS_PER_SLICE, ({ barcode, items }) => {
    if (items.length > 0) unknown.delete(unpaddedKey(barcode));
  });
  const expected = [...known.values(), ...unknown.values()].filter((row) => row !== null);
  if (expected.length === 0) throw new ProblemError("nothingOnShelfList");
  return alongTheShelf(expected, language);
}

/** A spreadsheet drops a number's leading zeros, so a shelf list may say 451 for 0000451. */
export function unpaddedKey(barcode: string): string {
  return barcodeKey(barcode).replace(/^0+(?=\d+$)/, "");
}

/** The name of the location that all of the books share. Empty if they share none. */
export function sharedLocation(expected: readonly Expected[]): string {
  const location = expected[0]?.item?.location ?? "";
  return expected.every(({ item }) => item?.location === location) ? location : "";
}

/** What an inventory of a span is called at first. */
export function spanName(place: string, { rangeStart, rangeEnd }: ShelfSpan): string {
  const range = `${rangeStart.trim()}–${rangeEnd.trim()}`;
  return range === "–" ? place : `${place} ${range}`;
}
