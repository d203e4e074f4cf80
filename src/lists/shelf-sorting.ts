import { placesByShelf, placesInSlices, rowsAt } from "@/catalog/shelf-order";
import type { Entry } from "@/lists/work-list";
import { breathe } from "@/pacing/slices";

const SORTED_AT_ONCE = 2000;
const GROUPED_AT_ONCE = 20_000;

/** Whether it is the same book in the same place. A star changes neither. */
export function standsAlike(one: Entry, other: Entry | undefined): boolean {
  return (
    one === other ||
    (one.id === other?.id &&
      one.item.callNumber === other.item.callNumber &&
      one.item.location === other.item.location &&
      one.shelfSpot === other.shelfSpot)
  );
}

function callNumberOf({ item }: Entry): string {
  return item.callNumber;
}

/** The same indexes, location by location. */
function byLocation(entries: readonly Entry[], places: number[], language: string): number[] {
  const locations = new Map<string, number[]>();
  // Entries are much quicker to go through in the order that they lie in memory.
  const groups = entries.map(({ item: { location } }) => {
    if (!locations.has(location)) locations.set(location, []);
    return locations.get(location);
  });
  places.forEach((at) => groups[at]?.push(at));
  const { compare } = new Intl.Collator(language, { numeric: true });
  const inOrder = [...locations.keys()].sort(compare).map((name) => locations.get(name) ?? []);
  return Array<number>().concat(...inOrder);
}

interface Sorted {
  entries: readonly Entry[];
  language: string;
  /** Indexes into `entries`. */
  order: number[];
  inOrder: readonly Entry[];
}

/** The order that `entries` take over from an earlier sort. Null if a book has come or moved since. */
function orderKept(earlier: Sorted, entries: readonly Entry[]): number[] | null {
  let next = 0;
  const places = earlier.entries.map((entry) => (standsAlike(entry, entries[next]) ? next++ : -1));
  if (next < entries.length) return null;
  if (next === places.length) return earlier.order;
  return rowsAt(places, earlier.order).filter((place) => place >= 0);
}

/** Puts one open list's entries into shelf order, each time that they change. */
export class ShelfSorting {
  private last: Sorted | undefined;

  /** Null where a long list has to be sorted anew, which would hold up a scan. */
  atOnce(entries: readonly Entry[], language: string): readonly Entry[] | null {
    const earlier = this.last?.language === language ? this.last : undefined;
    if (earlier?.entries === entries) return earlier.inOrder;
    const kept = earlier && orderKept(earlier, entries);
    if (kept) return this.keep(entries, language, kept);
    if (entries.length > SORTED_AT_ONCE) return null;
    const places = placesByShelf(entries, callNumberOf, language);
    return this.keep(entries, language, byLocation(entries, places, language));
  }

  async inSlices(entries: readonly Entry[], language: string): Promise<readonly Entry[]> {
    const inOrder = this.atOnce(entries, language);
    if (inOrder) return inOrder;
    const places = await placesInSlices(entries, callNumberOf, language);
    if (entries.length > GROUPED_AT_ONCE) await breathe();
    return this.keep(entries, language, byLocation(entries, places, language));
  }

  private keep(entries: readonly Entry[], language: string, order: number[]): readonly Entry[] {
    this.last = { entries, language, order, inOrder: rowsAt(entries, order) };
    return this.last.inOrder;
  }
}
