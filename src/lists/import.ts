import type { Item } from "@/catalog/item";
import { barcodeKey } from "@/catalog/same-barcode";
import type { MatchedFile } from "@/files/match-file";
import type { LibraryApi, ReviewFile, Watch } from "@/library/library-api";
import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { updateList } from "@/lists/list-tables";
import { freeName } from "@/lists/names";
import { MAX_ENTRIES, newEntry, type Entry, type Stray, type WorkList } from "@/lists/work-list";
import { mapInSlices } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";
import { newId } from "@/storage/id";

const ROWS_AT_ONCE = 2500;

type Naming = Pick<WorkList, "name" | "source" | "readAt">;

/** Something that the source named and that gave no item. */
export type Skipped =
  | { why: "gone"; recordId: string }
  | { why: "unreadable"; place: number }
  | { why: "noCopy"; title: string };

export interface Imported {
  /** Null when every record was skipped. */
  listId: string | null;
  count: number;
  skipped: Skipped[];
}

function requireFit(count: number): void {
  if (count > MAX_ENTRIES) throw new ProblemError("listFull", { limit: MAX_ENTRIES });
}

/** Saves the list and all that it holds at once, so that there is never half a list. */
function saveList(
  store: ListStore,
  { name, source, readAt }: Naming,
  entries: Entry[],
  strays: Stray[],
): Promise<string> {
  const nextPosition = entries.length + strays.length;
  return store.database.transact(async (transaction) => {
    requireFit(nextPosition);
    if (entries.length === 0) throw new ProblemError("importEmpty");
    const listId = await addList(transaction, store, source, (taken) => freeName(name, taken));
    await transaction.append(store.entries(listId), entries);
    await transaction.append(store.strays(listId), strays);
    await updateList(transaction, store, listId, { nextPosition, readAt });
    return listId;
  });
}

export async function importItems(
  store: ListStore,
  naming: Naming,
  items: readonly Item[],
): Promise<string> {
  const holders = new Map<string, number>();
  const keys = await mapInSlices(items, ROWS_AT_ONCE, ({ barcode }) => {
    const key = barcodeKey(barcode);
    holders.set(key, (holders.get(key) ?? 0) + 1);
    return key;
  });
  const addedAt = new Date().toISOString();
  const entries = await mapInSlices(items, ROWS_AT_ONCE, (item, position) => {
    const mark = { id: newId(), position, addedAt, starred: false };
    return newEntry(mark, item, holders.get(keys[position] ?? "") !== 1);
  });
  return saveList(store, naming, entries, []);
}

/** Makes a list of what could be read, if anything could. */
export async function importWhatIsLeft(
  store: ListStore,
  naming: Naming,
  items: Item[],
  skipped: Skipped[],
): Promise<Imported> {
  const allSkipped = items.length === 0 && skipped.length > 0;
  const listId = allSkipped ? null : await importItems(store, naming, items);
  return { listId, count: items.length, skipped };
}

export async function importReviewFile(
  store: ListStore,
  library: LibraryApi,
  file: ReviewFile,
  watch: Watch,
): Promise<Imported> {
  requireFit(file.size ?? 0);
  const wanted = new Set<string>();
  const skipped: Skipped[] = [];
  const records = await library.readReviewFile(file.id, watch);
  await mapInSlices(records, ROWS_AT_ONCE, (id, index) =>
    id === "" ? skipped.push({ why: "unreadable", place: index + 1 }) : wanted.add(id),
  );
  requireFit(wanted.size);
  const items = await library.readItems([...wanted], watch);
  await mapInSlices(items, ROWS_AT_ONCE, ({ id }) => wanted.delete(id));
  for (const recordId of wanted) skipped.push({ why: "gone", recordId });
  if (watch.signal?.aborted) throw new ProblemError("cancelled");
  return importWhatIsLeft(store, { name: file.name, source: "reviewFile" }, items, skipped);
}

/** A barcode that leads to no item, or to several, is kept for staff as a scan of it would be. */
export async function importFile(store: ListStore, { name, rows }: MatchedFile): Promise<string> {
  const addedAt = new Date().toISOString();
  const entries: Entry[] = [];
  const strays: Stray[] = [];
  await mapInSlices(rows, ROWS_AT_ONCE, (row, position) => {
    const foundAt = row.found ? addedAt : undefined;
    const mark = { id: newId(), position, addedAt, starred: row.starred, foundAt };
    const [item, another] = row.items;
    if (item && !another) {
      entries.push(newEntry(mark, item, row.isShared));
    } else {
      const { barcode, items: candidates, number: fileRow } = row;
      strays.push({ ...mark, barcode, candidates, after: null, fileRow });
    }
  });
  return saveList(store, { name, source: "file" }, entries, strays);
}
