import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesOfItem, entriesWithBarcode, insertEntry } from "@/lists/list-tables";
import { readList, updateList } from "@/lists/list-tables";
import { straysWithBarcode, straysWithId, waitingWithBarcode } from "@/lists/scan-index";
import { landmarkOf } from "@/lists/scanned-after";
import { nextSpot, withSpot } from "@/lists/shelf-check";
import { MAX_ENTRIES, newEntry, type WorkList } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Transaction } from "@/storage/database";
import { newId } from "@/storage/id";

export interface Saved {
  /** `open` is a scan that joined the question or the wait of an earlier one with a shared barcode. */
  kind: "waiting" | "duplicate" | "open";
  /** The entry, stray or waiting scan that now stands for it. */
  lineId: string;
  /** Its number among all of the list's scans. */
  turn: number;
}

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

/** What any scan changes in its list, whether or not it adds to it. */
export function afterScan({ nextPosition }: WorkList, spellings: Spellings): Partial<WorkList> {
  const scannedAt = new Date().toISOString();
  return {
    nextPosition: nextPosition + 1,
    scannedAt,
    lastBarcode: mainSpelling(spellings),
    isFinding: false,
  };
}

/** The entry, question or waiting scan that the list has for this barcode already. */
async function joinEarlier(
  transaction: Transaction,
  store: ListStore,
  list: WorkList,
  key: string,
): Promise<Omit<Saved, "turn"> | null> {
  const [entryTable, strayTable] = [store.entries(list.id), store.strays(list.id)];
  const holders = entriesWithBarcode(await transaction.read(entryTable), key);
  const entry = holders.find(({ sharesBarcode }) => !sharesBarcode);
  if (entry) {
    const keys = new Set([entry.item.id]);
    await transaction.editByKey(entryTable, keys, (row) => withSpot(row, nextSpot(list)));
    return { kind: "duplicate", lineId: entry.id };
  }

  // Offline, a second scan of a barcode may be a second book that shares it. It is counted, so that
  // the question stays open for that book too.
  const isOffline = store.waiting.status.getState().holdUp !== null;
  const strays = straysWithBarcode(await transaction.read(strayTable), key);
  const question = strays.find(({ candidates }) => candidates.length > 0);
  if (question) {
    const repeated = { ...question, repeats: (question.repeats ?? 0) + 1 };
    if (isOffline) await transaction.edit(strayTable, (row) => (row === question ? repeated : row));
    return { kind: "open", lineId: question.id };
  }
  const job = waitingWithBarcode(await transaction.read(store.waiting.table), list.id, key);
  if (!job) return null;
  const repeats = (job.work.repeats ?? 0) + 1;
  if (isOffline) await store.waiting.amend(transaction, job.id, { repeats });
  return { kind: holders.length > 0 ? "open" : "duplicate", lineId: job.work.id };
}

/** A patron's card throws. The list's own items show first which labels this library uses. */
async function refuseCard(store: ListStore, listId: string, spellings: Spellings): Promise<void> {
  const entries = await store.database.load(store.entries(listId));
  await store.cards.learn(entries.all.map(({ item }) => item));
  await store.cards.refuseCard(spellings);
}

/** Saves a scan as waiting, under the given id. The queue looks it up afterwards. */
export async function saveScan(
  store: ListStore,
  listId: string,
  spellings: Spellings,
  id = newId(),
): Promise<Saved> {
  if (await store.cards.mayBeCard(spellings)) await refuseCard(store, listId, spellings);
  return store.database.transact(async (transaction): Promise<Saved> => {
    const list = await readList(transaction, store, listId);
    const earlier = await joinEarlier(transaction, store, list, scanKey(spellings));
    if (earlier) {
      await amendList(transaction, store, listId, afterScan(list, spellings));
      return { ...earlier, turn: list.nextPosition };
    }

    await requireRoom(transaction, store, listId, 1);
    const addedAt = new Date().toISOString();
    const mark = { id, position: list.nextPosition, addedAt, starred: false, ...nextSpot(list) };
    const follows = list.lastBarcode;
    await store.waiting.add(transaction, [{ ...mark, listId, spellings, follows }]);
    await updateList(transaction, store, listId, afterScan(list, spellings));
    return { kind: "waiting", lineId: id, turn: list.nextPosition };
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
    const [stray] = straysWithId(await transaction.read(store.strays(listId)), strayId);
    if (!stray) return;
    const entries = await transaction.read(store.entries(listId));
    const unlisted = stray.candidates.filter(({ id }) => entriesOfItem(entries, id).length === 0);
    if (!unlisted.some(({ id }) => id === item.id)) throw new ProblemError("alreadyInList");
    await requireRoom(transaction, store, listId, 1);

    const { nextPosition: position } = await readList(transaction, store, listId);
    const { repeats = 0 } = stray;
    const another = { ...stray, id: newId(), position, starred: false, repeats: repeats - 1 };
    const left =
      repeats > 0 && unlisted.length > 1
        ? { ...another, shelfSpot: undefined, foundAt: undefined }
        : null;
    await transaction.edit(store.strays(listId), (row) => (row === stray ? left : row));
    await insertEntry(transaction, store.entries(listId), newEntry(stray, item, true));
    const key = barcodeKey(stray.barcode);
    store.lookUps.scannedAfter.learn(listId, key, landmarkOf(item));
    await store.lookUps.scannedAfter.nameFollowers(transaction, listId, key);
    await updateList(transaction, store, listId, { nextPosition: position + 1 });
  });
}

/** Each time that the check is switched on, a new shelf begins. */
export function setShelfCheck(store: ListStore, listId: string, on: boolean): Promise<void> {
  return store.database.transact(async (transaction) => {
    const { nextPosition } = await readList(transaction, store, listId);
    await amendList(transaction, store, listId, { shelfPass: on ? nextPosition : undefined });
  });
}
