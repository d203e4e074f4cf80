import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { bestMatch } from "@/catalog/same-barcode";
import { editScans } from "@/lists/entry-edits";
import { barcodeOf, entryLine, strayLine, waitingLine, type Line } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesWithBarcode, noteMarksChanged, readList } from "@/lists/list-tables";
import type { Outcome } from "@/lists/purpose";
import { recalled } from "@/lists/repeats";
import { afterScan } from "@/lists/scan";
import { straysWithBarcode, waitingWithBarcode } from "@/lists/scan-index";
import { nextSpot, withSpot } from "@/lists/shelf-check";
import type { Entry, Mark, WorkList } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";
import { rowIndex, type Rows } from "@/storage/rows";

/** The list's waiting, unknown or unchosen scan of this barcode. */
async function unsettledWith(
  transaction: Transaction,
  store: ListStore,
  listId: string,
  spellings: Spellings,
): Promise<Line | undefined> {
  const strays = await transaction.read(store.strays(listId));
  const jobs = await transaction.read(store.waiting.table);
  return bestMatch(spellings, (key) => {
    const job = waitingWithBarcode(jobs, listId, key);
    return job ? [waitingLine(job)] : straysWithBarcode(strays, key).map(strayLine);
  })[0];
}

/** A scan that is no entry yet keeps its find until it is. */
function markLine(
  transaction: Transaction,
  store: ListStore,
  list: WorkList,
  line: Line,
): Promise<void> {
  const foundAt = new Date().toISOString();
  const asked = line.kind === "stray" && line.scan.foundAt ? recalled(line.scan, list) : null;
  function find<Scan extends Mark>(scan: Scan): Scan {
    if (scan.id !== line.scan.id) return scan;
    return withSpot({ ...scan, ...asked, foundAt: scan.foundAt ?? foundAt }, nextSpot(list));
  }
  return line.kind === "entry"
    ? transaction.editByKey(store.entries(list.id), new Set([line.scan.item.id]), find)
    : editScans(transaction, store, list.id, find);
}

/** Marks what the list has for this barcode as found. A shared one becomes a question, under `id`. */
export function markFound(
  store: ListStore,
  listId: string,
  spellings: Spellings,
  id: string,
): Promise<Outcome> {
  return store.database.transact(async (transaction): Promise<Outcome> => {
    const list = await readList(transaction, store, listId);
    const turn = list.nextPosition;
    const listed = await transaction.read(store.entries(listId));
    const entries = bestMatch(spellings, (key) => entriesWithBarcode(listed, key));
    const [entry, another] = entries;
    const line =
      entry && !another && !entry.sharesBarcode
        ? entryLine(entry)
        : await unsettledWith(transaction, store, listId, spellings);
    const choices = entries.map(({ item }) => item);
    if (!line && !entry) {
      // Its barcode may be a patron's, and is not kept. An open question is no longer in hand.
      const isAsking = list.lastBarcode && store.database.count(store.strays(listId)) > 0;
      if (isAsking) await amendList(transaction, store, listId, { lastBarcode: undefined });
      return { kind: "told", verdict: "notListed" };
    }
    if (!line && entries.every(({ foundAt }) => foundAt)) {
      return { kind: "told", verdict: "foundAgain", choices };
    }

    const barcode = line ? barcodeOf(line) : (entry?.item.barcode ?? mainSpelling(spellings));
    if (line) {
      await markLine(transaction, store, list, line);
    } else {
      const now = new Date().toISOString();
      const mark = {
        id,
        position: turn,
        addedAt: now,
        foundAt: now,
        starred: false,
        ...nextSpot(list),
      };
      const place = await store.lookUps.scannedAfter.before(transaction, {
        listId,
        position: turn,
        follows: list.lastBarcode,
      });
      await transaction.append(store.strays(listId), [
        { ...mark, ...place, barcode, candidates: choices, isFind: true },
      ]);
    }
    await noteMarksChanged(transaction, store, listId);
    await amendList(transaction, store, listId, { ...afterScan(list, [barcode]), isFinding: true });
    return {
      kind: "line",
      lineId: line?.scan.id ?? id,
      turn,
      met: line?.scan.foundAt ? "again" : "new",
    };
  });
}

/** Takes a find back, or with the scan as it was, restores it. */
export function setFind(
  store: ListStore,
  listId: string,
  { id, foundAt, shelfSpot }: Pick<Mark, "id" | "foundAt" | "shelfSpot">,
): Promise<void> {
  return store.database.transact(async (transaction) => {
    await editScans(transaction, store, listId, (scan) =>
      scan.id === id ? { ...scan, foundAt, shelfSpot } : scan,
    );
    await noteMarksChanged(transaction, store, listId);
  });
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
