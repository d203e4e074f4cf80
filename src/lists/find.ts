import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { bestMatch } from "@/catalog/same-barcode";
import { editScans } from "@/lists/entry-edits";
import { barcodeOf, entryLine, strayLine, waitingLine, type Line } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesWithBarcode, readList } from "@/lists/list-tables";
import { afterScan } from "@/lists/scan";
import { straysWithBarcode, waitingWithBarcode, type ScanTables } from "@/lists/scan-index";
import { nextSpot, withSpot } from "@/lists/shelf-check";
import type { Entry, Mark } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";

/** The lines that a scan may mean: none for a miss, and several entries for a shared barcode. */
export function linesScanned(tables: ScanTables, spellings: Spellings): readonly Line[] {
  const entries = bestMatch(spellings, (key) => entriesWithBarcode(tables.entries, key));
  if (entries.length > 0) return entries.map(entryLine);
  return bestMatch(spellings, (key) => {
    const job = waitingWithBarcode(tables.jobs, tables.listId, key);
    return job
      ? [waitingLine(job)]
      : straysWithBarcode(tables.strays, key).slice(0, 1).map(strayLine);
  });
}

/**
 * Marks the line that `choose` gives, if it is the only one. A scan that is no entry yet keeps
 * its find until it is. The lines come back as they were before.
 */
export function markFound(
  store: ListStore,
  listId: string,
  choose: (tables: ScanTables) => readonly Line[],
): Promise<{ lines: readonly Line[]; turn: number }> {
  return store.database.transact(async (transaction) => {
    const list = await readList(transaction, store, listId);
    const lines = choose({
      listId,
      entries: await transaction.read(store.entries(listId)),
      strays: await transaction.read(store.strays(listId)),
      jobs: await transaction.read(store.waiting.table),
    });
    const [line, another] = lines;
    if (line && !another) {
      const foundAt = new Date().toISOString();
      const { id } = line.scan;
      function find<Scan extends Mark>(scan: Scan): Scan {
        if (scan.id !== id) return scan;
        return withSpot(scan.foundAt ? scan : { ...scan, foundAt }, nextSpot(list));
      }
      await (line.kind === "entry"
        ? transaction.editByKey(store.entries(listId), new Set([line.scan.item.id]), find)
        : editScans(transaction, store, listId, find));
      const scanned = { ...afterScan(list, [barcodeOf(line)]), isFinding: true };
      await amendList(transaction, store, listId, scanned);
    }
    return { lines, turn: list.nextPosition };
  });
}

/** Takes a find back, or with the scan as it was, restores it. */
export function setFind(
  store: ListStore,
  listId: string,
  { id, foundAt, shelfSpot }: Pick<Mark, "id" | "foundAt" | "shelfSpot">,
): Promise<void> {
  return store.database.transact((transaction) =>
    editScans(transaction, store, listId, (scan) =>
      scan.id === id ? { ...scan, foundAt, shelfSpot } : scan,
    ),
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
