import { mainSpelling, whyUnknown } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScans } from "@/catalog/match-scans";
import type { LibraryApi } from "@/library/library-api";
import { entriesOfItem, insertEntry, type ListTables } from "@/lists/list-tables";
import { byPosition, markOf, newEntry, type Entry, type WaitingScan } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";
import type { Rows } from "@/storage/rows";
import type { Job, Settle } from "@/sync/lane";

export type ScanOutcome =
  | { kind: "added"; item: Item }
  | { kind: "duplicate"; item: Item | null }
  | { kind: "shared" }
  | { kind: "unknown"; why: ReturnType<typeof whyUnknown> };

export interface ScanResult {
  scan: WaitingScan;
  outcome: ScanOutcome;
}

function titleBefore(entries: Rows<Entry>, position: number): string | null {
  function isEarlier(entry: Entry): boolean {
    return entry.position < position;
  }
  const item = entries.findLast(isEarlier)?.item;
  return item ? item.title || item.barcode : null;
}

async function settleScan(
  transaction: Transaction,
  tables: ListTables,
  scan: WaitingScan,
  candidates: Item[],
): Promise<ScanOutcome> {
  const entryTable = tables.entries(scan.listId);
  const strayTable = tables.strays(scan.listId);
  const entries = await transaction.read(entryTable);
  const barcode = mainSpelling(scan.spellings);
  const [item] = candidates;

  if (item && candidates.every(({ id }) => entriesOfItem(entries, id).length > 0)) {
    if (scan.starred && candidates.length === 1) {
      await transaction.edit(entryTable, (entry) =>
        entry.item.id === item.id ? { ...entry, starred: true } : entry,
      );
    }
    return { kind: "duplicate", item: candidates.length === 1 ? item : null };
  }

  // An earlier "not found" for this barcode gives way to the newer answer, and hands on its star.
  const mark = markOf(scan);
  await transaction.edit(strayTable, (old) => {
    if (old.barcode !== barcode || old.candidates.length > 0) return old;
    mark.starred ||= old.starred;
    return null;
  });
  if (item && candidates.length === 1) {
    await insertEntry(transaction, entryTable, newEntry(mark, item, false));
    return { kind: "added", item };
  }

  const why = whyUnknown(barcode);
  if (item || why !== "patronCard") {
    const after = titleBefore(entries, scan.position);
    await transaction.append(strayTable, [{ ...mark, barcode, candidates, after }]);
  }
  return item ? { kind: "shared" } : { kind: "unknown", why };
}

/** Asks the library about a batch of waiting scans, and turns each into an entry or a stray. */
export async function lookUpScans(
  tables: ListTables,
  library: LibraryApi,
  batch: Job<WaitingScan>[],
  onResults: (results: ScanResult[]) => void,
): Promise<Settle<WaitingScan>> {
  const matches = await matchScans(
    batch.map((job) => job.work.spellings),
    (barcodes) => library.findItems(barcodes),
  );
  const found = new Map(batch.map((job, index) => [job.work.id, matches[index]?.items]));
  return async (transaction, jobs) => {
    const results: ScanResult[] = [];
    for (const scan of jobs.map((job) => job.work).sort(byPosition)) {
      const outcome = await settleScan(transaction, tables, scan, found.get(scan.id) ?? []);
      results.push({ scan, outcome });
    }
    transaction.whenSaved.push(() => onResults(results));
  };
}
