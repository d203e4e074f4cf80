import { editScans } from "@/lists/entry-edits";
import type { ListStore } from "@/lists/list-store";
import { amendList, listPrefix, noteMarksChanged, readList } from "@/lists/list-tables";
import { checkName } from "@/lists/names";
import type { ListView, WorkList } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";
import { newId } from "@/storage/id";

async function namesBesides(
  transaction: Transaction,
  store: ListStore,
  listId: string,
): Promise<string[]> {
  const lists = (await transaction.read(store.lists)).all;
  return lists.filter((list) => list.id !== listId).map((list) => list.name);
}

/** `nameFor` gets the names that are taken. Returns the new list's id. */
export async function addList(
  transaction: Transaction,
  store: ListStore,
  source: WorkList["source"],
  nameFor: (taken: string[]) => string,
): Promise<string> {
  const id = newId();
  const name = nameFor(await namesBesides(transaction, store, id));
  const now = new Date().toISOString();
  await transaction.append(store.lists, [
    { id, name, source, createdAt: now, updatedAt: now, serverReviewFileId: null, nextPosition: 0 },
  ]);
  return id;
}

export function createList(store: ListStore, typedName: string): Promise<string> {
  return store.database.transact((transaction) =>
    addList(transaction, store, "scanned", (taken) => checkName(typedName, taken)),
  );
}

export function renameList(store: ListStore, listId: string, typedName: string): Promise<void> {
  return store.database.transact(async (transaction) => {
    const name = checkName(typedName, await namesBesides(transaction, store, listId));
    await amendList(transaction, store, listId, { name, updatedAt: new Date().toISOString() });
  });
}

export function saveView(
  store: ListStore,
  listId: string,
  change: Partial<ListView>,
): Promise<void> {
  return store.database.transact(async (transaction) => {
    const { view } = await readList(transaction, store, listId);
    await amendList(transaction, store, listId, { view: { ...view, ...change } });
  });
}

/** Makes every entry one that is still to be found. */
export function restartFinding(store: ListStore, listId: string): Promise<void> {
  return store.database.transact(async (transaction) => {
    await transaction.edit(store.strays(listId), (stray) => (stray.isFind ? null : stray));
    await editScans(transaction, store, listId, (scan) =>
      scan.foundAt ? { ...scan, foundAt: undefined } : scan,
    );
    await noteMarksChanged(transaction, store, listId);
  });
}

export function deleteList(store: ListStore, listId: string): Promise<void> {
  return store.database.transact(async (transaction) => {
    await transaction.edit(store.lists, (list) => (list.id === listId ? null : list));
    await store.waiting.take(transaction, (job) => job.work.listId === listId);
    for (const listener of store.removalListeners) await listener(transaction, listId, null);
    transaction.purge(listPrefix(listId));
  });
}

/** With storage full, a deletion takes several writes, and a kill can come between them. */
export async function finishDeletions(store: ListStore): Promise<void> {
  for (const { id } of (await store.database.load(store.lists)).all) {
    if (store.database.wasHalfPurged(listPrefix(id))) await deleteList(store, id);
  }
}
