import { mainSpelling, type Spellings } from "@/catalog/barcode";
import { scanKey } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesWithBarcode, readList, updateList } from "@/lists/list-tables";
import { mayBeAnotherBook, recalled } from "@/lists/repeats";
import { straysWithBarcode, waitingWithBarcode } from "@/lists/scan-index";
import { positionBefore, type PendingScan } from "@/lists/scan-order";
import { nextSpot, withSpot } from "@/lists/shelf-check";
import { MAX_ENTRIES, type WaitingScan, type WorkList } from "@/lists/work-list";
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

  const isHeldUp = store.waiting.status.getState().holdUp !== null;
  const strays = straysWithBarcode(await transaction.read(strayTable), key);
  const question = strays.find(({ candidates, isFind }) => candidates.length > 0 && !isFind);
  if (question) {
    const repeated = isHeldUp
      ? { ...question, repeats: (question.repeats ?? 0) + 1, wasRecalled: false }
      : recalled(question, list);
    await transaction.edit(strayTable, (row) => (row === question ? repeated : row));
    return { kind: "open", lineId: question.id };
  }
  const job = waitingWithBarcode(await transaction.read(store.waiting.table), list.id, key);
  if (!job) return null;
  if (isHeldUp || mayBeAnotherBook(list, key)) {
    await store.waiting.amend(transaction, job.id, { repeats: (job.work.repeats ?? 0) + 1 });
  }
  return { kind: holders.length > 0 ? "open" : "duplicate", lineId: job.work.id };
}

/** A patron's card throws. The list's own items show first which labels this library uses. */
async function refuseCard(store: ListStore, listId: string, spellings: Spellings): Promise<void> {
  const entries = await store.database.load(store.entries(listId));
  await store.cards.learn(entries.all.map(({ item }) => item));
  await store.cards.refuseCard(spellings);
}

/** The scan that overtook one which was being checked stands after that one's book. */
async function precede(
  transaction: Transaction,
  store: ListStore,
  { id: listId, nextPosition }: WorkList,
  barcode: string,
): Promise<void> {
  await transaction.edit(store.waiting.table, (job) =>
    job.work.listId === listId && job.work.position === nextPosition
      ? { ...job, work: { ...job.work, follows: barcode } }
      : job,
  );
  await transaction.edit(store.strays(listId), (stray) =>
    stray.position === nextPosition
      ? { ...stray, after: barcode, afterCallNumber: undefined }
      : stray,
  );
}

async function addScan(
  transaction: Transaction,
  store: ListStore,
  read: PendingScan,
  { id, spellings }: Pick<WaitingScan, "id" | "spellings">,
): Promise<Saved> {
  const { listId, overtakenAt } = read;
  const list = await readList(transaction, store, listId);
  const turn = list.nextPosition;
  store.order.pass(read, list);
  const addedAt = new Date().toISOString();
  const scanned = overtakenAt ? {} : afterScan(list, spellings);
  const earlier = await joinEarlier(transaction, store, list, scanKey(spellings));
  if (earlier) {
    await amendList(transaction, store, listId, scanned);
    return { ...earlier, turn };
  }

  await requireRoom(transaction, store, listId, 1);
  if (overtakenAt) await precede(transaction, store, overtakenAt, mainSpelling(spellings));
  const place = overtakenAt
    ? { position: positionBefore(overtakenAt, read), follows: overtakenAt.lastBarcode }
    : { position: turn, follows: list.lastBarcode, ...nextSpot(list) };
  const mark = { id, addedAt, starred: false };
  await store.waiting.add(transaction, [{ ...mark, ...place, listId, spellings }]);
  await updateList(transaction, store, listId, scanned);
  return { kind: "waiting", lineId: id, turn };
}

/** Saves a scan as waiting, under the given id. The queue looks it up afterwards. */
export function saveScan(
  store: ListStore,
  listId: string,
  spellings: Spellings,
  id = newId(),
): Promise<Saved> {
  return store.order.during(listId, async (read) => {
    if (await store.cards.mayBeCard(spellings)) await refuseCard(store, listId, spellings);
    return store.database.transact((transaction) =>
      addScan(transaction, store, read, { id, spellings }),
    );
  });
}

/** Each time that the check is switched on, a new shelf begins. */
export function setShelfCheck(store: ListStore, listId: string, on: boolean): Promise<void> {
  return store.database.transact(async (transaction) => {
    const { nextPosition } = await readList(transaction, store, listId);
    await amendList(transaction, store, listId, { shelfPass: on ? nextPosition : undefined });
  });
}
