import { placesByShelf, rowsAt } from "@/catalog/shelf-order";
import { entryLine, unsettledLines, type Line, type ListContents } from "@/lists/lines";
import { shelfMarksInSlices, type ShelfMarks } from "@/lists/shelf-check";
import type { Entry, ListView } from "@/lists/work-list";
import { breathe } from "@/pacing/slices";

const GROUPED_AT_ONCE = 20_000;

function standsAlike(one: Entry, other: Entry | undefined): boolean {
  return (
    one === other ||
    (one.id === other?.id &&
      one.item.callNumber === other.item.callNumber &&
      one.item.location === other.item.location &&
      one.shelfSpot === other.shelfSpot)
  );
}

type Placing<Result> = (entries: readonly Entry[], language: string, shelfPass?: number) => Result;

/** Does its work again only when a book has come, gone or changed its place: never for a star. */
function whileInPlace<Result>(work: Placing<Result>): Placing<Result> {
  let last: { entries: readonly Entry[]; setting: string; result: Result } | undefined;
  return (entries, language, shelfPass) => {
    const setting = `${language}/${shelfPass}`;
    const known =
      last?.setting === setting &&
      last.entries.length === entries.length &&
      last.entries.every((entry, at) => standsAlike(entry, entries[at]))
        ? last
        : undefined;
    last = { entries, setting, result: known ? known.result : work(entries, language, shelfPass) };
    return last.result;
  };
}

/** The entries' indexes, location by location and along the shelves. */
async function shelfIndexes(entries: readonly Entry[], language: string): Promise<number[]> {
  const alongShelves = await placesByShelf(entries, (entry) => entry.item.callNumber, language);
  if (entries.length > GROUPED_AT_ONCE) await breathe();
  const locations = new Map<string, number[]>();
  // Entries are much quicker to go through in the order that they lie in memory.
  const groups = entries.map(({ item: { location } }) => {
    if (!locations.has(location)) locations.set(location, []);
    return locations.get(location);
  });
  alongShelves.forEach((at) => groups[at]?.push(at));
  const { compare } = new Intl.Collator(language, { numeric: true });
  const inOrder = [...locations.keys()].sort(compare).map((name) => locations.get(name) ?? []);
  return Array<number>().concat(...inOrder);
}

/** Makes the sorting of one open list's entries into shelf order. */
export function shelfSorting(): Placing<Promise<Entry[]>> {
  const indexesOf = whileInPlace(shelfIndexes);
  return async (entries, language) => rowsAt(entries, await indexesOf(entries, language));
}

/** What needs attention, then what waits, then these entries. */
export function linesOf(contents: ListContents, entries: readonly Entry[]): Line[] {
  return unsettledLines(contents).concat(entries.map(entryLine));
}

/** Makes the ordering of one list's lines. */
export function lineOrder(): (
  contents: ListContents,
  order: ListView["order"],
  language: string,
) => Promise<Line[]> {
  const sorted = shelfSorting();
  return async (contents, order, language) => {
    const entries = contents.entries.all;
    return linesOf(contents, order === "scan" ? entries : await sorted(entries, language));
  };
}

/** Makes the marking of one open list's books that must move. */
export function shelfMarking(locations?: string[]): Placing<Promise<ShelfMarks>> {
  return whileInPlace((entries, language, shelfPass) =>
    shelfMarksInSlices({ shelfPass, locations }, entries, language),
  );
}
