import type { Item } from "@/catalog/item";
import type { LibraryApi, ReviewFile, Watch } from "@/library/library-api";
import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { updateList } from "@/lists/list-tables";
import { freeName } from "@/lists/names";
import { MAX_ENTRIES, newEntry, type WorkList } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import { newId } from "@/storage/id";

export interface Imported {
  listId: string;
  /** Records that the source named and that gave no item. */
  skipped: number;
}

function requireFit(count: number): void {
  if (count > MAX_ENTRIES) throw new ProblemError("listFull", { limit: MAX_ENTRIES });
}

/** Saves the list and all its entries at once, so that there is never half a list. */
export function importItems(
  store: ListStore,
  { name, source }: Pick<WorkList, "name" | "source">,
  items: Item[],
): Promise<string> {
  return store.database.transact(async (transaction) => {
    requireFit(items.length);
    const listId = await addList(transaction, store, source, (taken) => freeName(name, taken));
    const holders = new Map<string, number>();
    for (const { barcode } of items) holders.set(barcode, (holders.get(barcode) ?? 0) + 1);
    const addedAt = new Date().toISOString();
    const entries = items.map((item, position) => {
      const mark = { id: newId(), position, addedAt, starred: false };
      return newEntry(mark, item, holders.get(item.barcode) !== 1);
    });
    await transaction.append(store.entries(listId), entries);
    await updateList(transaction, store, listId, { nextPosition: entries.length });
    return listId;
  });
}

export async function importReviewFile(
  store: ListStore,
  library: LibraryApi,
  file: ReviewFile,
  watch: Watch,
): Promise<Imported> {
  requireFit(file.size ?? 0);
  const records = await library.readReviewFile(file.id, watch);
  // A record that could not be read has no id, and each of them counts as skipped.
  const unreadable = records.filter((id) => id === "").length;
  const itemIds = [...new Set(records)].filter(Boolean);
  requireFit(itemIds.length);
  const items = await library.readItems(itemIds, watch);
  if (watch.signal?.aborted) throw new ProblemError("cancelled");
  const listId = await importItems(store, { name: file.name, source: "reviewFile" }, items);
  return { listId, skipped: unreadable + itemIds.length - items.length };
}
