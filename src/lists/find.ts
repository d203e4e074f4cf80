import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { bestMatch } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesOfItem, entriesWithBarcode, readList } from "@/lists/list-tables";
import { afterScan } from "@/lists/scan";
import { nextSpot, withSpot } from "@/lists/shelf-check";
import type { Entry } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";

/** The entries that a scan may mean: none for a miss, several for a shared barcode. */
export function entriesScanned(entries: Rows<Entry>, spellings: Spellings): readonly Entry[] {
  return bestMatch(spellings, (key) => entriesWithBarcode(entries, key));
}

/** Gives the entry as it was before, which is absent when it has left the list. */
export function markFound(
  store: ListStore,
  listId: string,
  item: Item,
): Promise<{ entry?: Entry; turn: number }> {
  return store.database.transact(async (transaction) => {
    const list = await readList(transaction, store, listId);
    const table = store.entries(listId);
    const [entry] = entriesOfItem(await transaction.read(table), item.id);
    const foundAt = new Date().toISOString();
    await transaction.editByKey(table, new Set([item.id]), (row) =>
      withSpot(row.foundAt ? row : { ...row, foundAt }, nextSpot(list)),
    );
    await amendList(transaction, store, listId, {
      ...afterScan(list, [item.barcode]),
      isFinding: true,
    });
    return { entry, turn: list.nextPosition };
  });
}

/** Takes a find back, or with the entry as it was, restores it. */
export function setFind(
  store: ListStore,
  listId: string,
  { item, foundAt, shelfSpot }: Pick<Entry, "item" | "foundAt" | "shelfSpot">,
): Promise<void> {
  return store.database.transact((transaction) =>
    transaction.editByKey(store.entries(listId), new Set([item.id]), (entry) => ({
      ...entry,
      foundAt,
      shelfSpot,
    })),
  );
}

const entriesByFind = rowIndex<Entry>(({ foundAt }) => (foundAt ? ["found"] : []));

export function foundEntries(entries: Rows<Entry>): Entry[] {
  return entriesByFind(entries, "found");
}

/** A list's books in the order in which staff walk past them. */
export class Route {
  private readonly stops: Map<string, number>;

  constructor(private readonly books: readonly Entry[]) {
    this.stops = new Map(books.map(({ id }, stop) => [id, stop]));
  }

  /** The first book still to find beyond the latest find. Past the end it starts over. */
  next(found: readonly Entry[]): Item | null {
    const isFound = new Uint8Array(this.books.length);
    let latest = { stop: -1, at: "" };
    for (const { id, foundAt = "" } of found) {
      const stop = this.stops.get(id);
      if (stop === undefined) continue;
      isFound[stop] = 1;
      if (foundAt >= latest.at) latest = { stop, at: foundAt };
    }
    const ahead = isFound.indexOf(0, latest.stop + 1);
    return this.books[ahead < 0 ? isFound.indexOf(0) : ahead]?.item ?? null;
  }
}
