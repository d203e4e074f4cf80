import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { scanKey } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import {
  entriesOfItem,
  entriesWithBarcode,
  insertEntry,
  readList,
  updateList,
} from "@/lists/list-tables";
import { MAX_ENTRIES, newEntry, type WaitingScan } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Transaction } from "@/storage/database";
import { newId } from "@/storage/id";
import { rowIndex } from "@/storage/rows";
import type { Job } from "@/sync/lane";

export type Saved = { kind: "waiting"; scanId: string } | { kind: "duplicate"; item: Item | null };

function waitingKey(listId: string, spellings: Spellings): string {
  return `${listId}/${scanKey(spellings)}`;
}

const waitingScansFor = rowIndex<Job<WaitingScan>>(({ work }) => [
  waitingKey(work.listId, work.spellings),
]);

/** Waiting scans count, since each may become an entry. */
export async function requireRoom(
  transaction: Transaction,
  store: ListStore,
  listId: string,
  wanted: number,
): Promise<void> {
  const room = MAX_ENTRIES - (await transaction.read(store.entries(listId))).size - wanted;
  const jobs = await transaction.read(store.waiting.table);
  if (jobs.size <= room) return;
  if (jobs.all.filter((job) => job.work.listId === listId).length > room) {
    throw new ProblemError("listFull", { limit: MAX_ENTRIES });
  }
}

/** Saves a scan as waiting. The queue looks it up afterwards. */
export function saveScan(store: ListStore, listId: string, spellings: Spellings): Promise<Saved> {
  return store.database.transact(async (transaction): Promise<Saved> => {
    const { nextPosition: position } = await readList(transaction, store, listId);
    const entries = await transaction.read(store.entries(listId));
    const entry = entriesWithBarcode(entries, scanKey(spellings)).find((one) => !one.sharesBarcode);
    const jobs = await transaction.read(store.waiting.table);
    if (entry || waitingScansFor(jobs, waitingKey(listId, spellings)).length > 0) {
      return { kind: "duplicate", item: entry?.item ?? null };
    }

    await requireRoom(transaction, store, listId, 1);
    const mark = { id: newId(), position, addedAt: new Date().toISOString(), starred: false };
    await store.waiting.add(transaction, [{ ...mark, listId, spellings }]);
    await updateList(transaction, store, listId, {
      nextPosition: position + 1,
      scannedAt: mark.addedAt,
    });
    return { kind: "waiting", scanId: mark.id };
  });
}

/** Settles a scan whose barcode several items share. */
export function chooseItem(
  store: ListStore,
  listId: string,
  strayId: string,
  item: Item,
): Promise<void> {
  return store.database.transact(async (transaction) => {
    const stray = (await transaction.read(store.strays(listId))).find(({ id }) => id === strayId);
    if (!stray) return;
    if (entriesOfItem(await transaction.read(store.entries(listId)), item.id).length > 0) {
      throw new ProblemError("alreadyInList");
    }
    await requireRoom(transaction, store, listId, 1);
    await transaction.edit(store.strays(listId), (row) => (row === stray ? null : row));
    await insertEntry(transaction, store.entries(listId), newEntry(stray, item, true));
    await updateList(transaction, store, listId);
  });
}
