import { mainSpelling } from "@/catalog/barcode";
import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import {
  amendList,
  insertEntry,
  noteMarksChanged,
  readList,
  updateList,
} from "@/lists/list-tables";
import { requireRoom } from "@/lists/scan";
import { straysWithBarcode, straysWithId, waitingWithBarcode } from "@/lists/scan-index";
import { byPosition, type Mark, type Removed, type WaitingScan } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";

/** Beyond this many entries, writing the list anew is quicker than putting each in its place. */
const FEW = 100;

/** A scan may stop waiting between a tap and its save, so an edit looks for it everywhere. */
export async function editScans(
  transaction: Transaction,
  store: ListStore,
  listId: string,
  edit: <Scan extends Mark>(scan: Scan) => Scan | null,
): Promise<void> {
  await transaction.edit(store.entries(listId), edit);
  await transaction.edit(store.strays(listId), edit);
  await transaction.edit(store.waiting.table, (job) => {
    const work = edit(job.work);
    return work === job.work ? job : work && { ...job, work };
  });
}

export function setStar(
  store: ListStore,
  listId: string,
  scanId: string,
  starred: boolean,
): Promise<void> {
  return store.database.transact(async (transaction) => {
    await editScans(transaction, store, listId, (scan) =>
      scan.id === scanId ? { ...scan, starred } : scan,
    );
    await noteMarksChanged(transaction, store, listId);
  });
}

/** Sends again the list's scans whose look-up failed. */
export function retryScans(store: ListStore, listId: string): Promise<void> {
  return store.waiting.retry(({ work }) => work.listId === listId);
}

/** A scan that was undone before its book was known cannot tell where the next one stands. */
async function stepOver(
  transaction: Transaction,
  store: ListStore,
  undone: WaitingScan,
): Promise<void> {
  const { listId, follows } = undone;
  const barcode = mainSpelling(undone.spellings);
  await transaction.edit(store.waiting.table, (job) =>
    job.work.listId === listId && job.work.follows === barcode
      ? { ...job, work: { ...job.work, follows } }
      : job,
  );
  const { lastBarcode } = await readList(transaction, store, listId);
  if (lastBarcode === barcode)
    await amendList(transaction, store, listId, { lastBarcode: follows });
}

/** Undoes, deletes or dismisses: entries, waiting scans and strays alike. */
export function removeScans(
  store: ListStore,
  listId: string,
  scanIds: ReadonlySet<string>,
): Promise<Removed> {
  return store.database.transact(async (transaction) => {
    function isGone({ id }: Mark): boolean {
      return scanIds.has(id);
    }
    const jobs = await transaction.read(store.waiting.table);
    const removed = {
      entries: (await transaction.read(store.entries(listId))).all.filter(isGone),
      strays: (await transaction.read(store.strays(listId))).all.filter(isGone),
      waiting: jobs.all.map((job) => job.work).filter(isGone),
      readAt: (await transaction.read(store.lists)).find(({ id }) => id === listId)?.readAt,
    };
    await editScans(transaction, store, listId, (scan) => (isGone(scan) ? null : scan));
    const [undone, ...more] = removed.waiting;
    if (undone && more.length === 0) await stepOver(transaction, store, undone);
    await updateList(transaction, store, listId);
    for (const listener of store.removalListeners) await listener(transaction, listId, removed);
    return removed;
  });
}

/** Puts removed scans back in their places. One that was scanned again meanwhile stays as it is. */
export function restoreScans(store: ListStore, listId: string, removed: Removed): Promise<void> {
  return store.database.transact(async (transaction) => {
    await readList(transaction, store, listId);
    const table = store.entries(listId);
    const present = await transaction.read(table);
    const listed = new Set(present.all.map(({ item }) => item.id));
    const entries = removed.entries.filter(({ item }) => !listed.has(item.id));
    await requireRoom(transaction, store, listId, entries.length + removed.waiting.length);
    if (entries.length > FEW) {
      await transaction.replace(table, [...present.all, ...entries].sort(byPosition));
    } else {
      for (const entry of entries) await insertEntry(transaction, table, entry);
    }
    const strays = await transaction.read(store.strays(listId));
    const jobs = await transaction.read(store.waiting.table);
    await transaction.append(
      store.strays(listId),
      removed.strays.filter(
        ({ id, barcode }) =>
          (barcode ? straysWithBarcode(strays, barcodeKey(barcode)) : straysWithId(strays, id))
            .length === 0,
      ),
    );
    await store.waiting.add(
      transaction,
      removed.waiting.filter(
        ({ spellings }) => !waitingWithBarcode(jobs, listId, scanKey(spellings)),
      ),
    );
    // A list is only as fresh as its oldest entry.
    await updateList(
      transaction,
      store,
      listId,
      entries.length > 0 ? { readAt: removed.readAt } : {},
    );
  });
}
