import pLimit, { type LimitFunction } from "p-limit";
import { itemKeys } from "@/catalog/same-barcode";
import { entrySchema, straySchema, workListSchema } from "@/lists/work-list";
import type { Entry, Stray, WorkList } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import { rowIndex } from "@/storage/rows";

/** The tallies of a list's entries, which are known without reading them. */
export const STARRED = "starred";
export const FOUND = "found";

export interface ListTables {
  database: Database;
  lists: Table<WorkList>;
  /** In scan order. An entry's key is its item's id. */
  entries: (listId: string) => Table<Entry>;
  strays: (listId: string) => Table<Stray>;
  /** What is learnt of items is saved in the order that it was learnt. */
  learning: LimitFunction;
}

/** Tables whose names start with this go when the list is deleted. */
export function listPrefix(listId: string): string {
  return `list/${listId}/`;
}

export function openListTables(database: Database): ListTables {
  return {
    database,
    lists: database.table("lists", workListSchema),
    entries: database.tablesOf((id) => `${listPrefix(id)}entries`, entrySchema, {
      keyOf: (entry) => entry.item.id,
      talliesOf: ({ starred, foundAt }) => [
        ...(starred ? [STARRED] : []),
        ...(foundAt ? [FOUND] : []),
      ],
    }),
    strays: database.tablesOf((id) => `${listPrefix(id)}strays`, straySchema),
    learning: pLimit(1),
  };
}

export async function readList(
  transaction: Transaction,
  { lists }: ListTables,
  listId: string,
): Promise<WorkList> {
  const list = (await transaction.read(lists)).find(({ id }) => id === listId);
  if (!list) throw new ProblemError("listGone");
  return list;
}

/** Changes a setting of the list, and leaves its date alone. */
export function amendList(
  transaction: Transaction,
  { lists }: ListTables,
  listId: string,
  change: Partial<WorkList>,
): Promise<void> {
  return transaction.edit(lists, (list) => (list.id === listId ? { ...list, ...change } : list));
}

/** Notes that the list's contents changed. */
export function updateList(
  transaction: Transaction,
  tables: ListTables,
  listId: string,
  change: Partial<WorkList> = {},
): Promise<void> {
  const updatedAt = new Date().toISOString();
  return amendList(transaction, tables, listId, { updatedAt, changedSinceSent: true, ...change });
}

export function markSent(
  transaction: Transaction,
  tables: ListTables,
  listId: string,
  fileId: string,
  count: number,
): Promise<void> {
  const sentPart = count === tables.database.count(tables.entries(listId)) ? undefined : count;
  const change = { serverReviewFileId: fileId, sentPart, changedSinceSent: false };
  return updateList(transaction, tables, listId, change);
}

/** Stars and finds choose the part that is sent, so they date a file that holds only a part. */
export function noteMarksChanged(
  transaction: Transaction,
  { lists }: ListTables,
  listId: string,
): Promise<void> {
  return transaction.edit(lists, (list) =>
    list.id === listId && list.sentPart && !list.changedSinceSent
      ? { ...list, changedSinceSent: true }
      : list,
  );
}

export const entriesOfItem = rowIndex<Entry>((entry) => [entry.item.id]);
export const entriesWithBarcode = rowIndex<Entry>((entry) => itemKeys(entry.item));

/** Puts an entry where its position says, however late its answer came. */
export function insertEntry(
  transaction: Transaction,
  table: Table<Entry>,
  added: Entry,
): Promise<void> {
  return transaction.insert(table, added, (entry) => entry.position < added.position);
}
