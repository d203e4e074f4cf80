import type { LibraryApi, Watch } from "@/library/library-api";
import { learnItems } from "@/lists/learn";
import { amendList, type ListTables } from "@/lists/list-tables";
import { isImported } from "@/lists/recent";
import type { WorkList } from "@/lists/work-list";

/** What is read is saved after this many, so a refresh that is cut short keeps what it learnt. */
const ITEMS_PER_STEP = 1000;

/** Null for a scanned list that was never refreshed: each of its items was read at its own time. */
export function lastRead(list: WorkList): string | null {
  return list.readAt ?? (isImported(list) ? list.createdAt : null);
}

/** Reads a list's items again. */
export async function refreshList(
  tables: ListTables,
  library: LibraryApi,
  listId: string,
  { signal, onProgress }: Watch,
): Promise<{ gone: number }> {
  const { database } = tables;
  const itemIds = (await database.load(tables.entries(listId))).all.map(({ item }) => item.id);
  const total = itemIds.length;
  let gone = 0;
  for (let start = 0; start < total; start += ITEMS_PER_STEP) {
    onProgress?.({ done: start, total });
    const asked = itemIds.slice(start, start + ITEMS_PER_STEP);
    const items = await library.readItems(asked, {
      signal,
      background: true,
      onProgress: ({ done }) => onProgress?.({ done: start + done, total }),
    });
    const missed = new Set(asked);
    for (const { id } of items) missed.delete(id);
    gone += missed.size;
    // The library passes them on as well, but tells nobody when they cannot be saved.
    await learnItems(tables, items, [...missed]);
  }
  const readAt = new Date().toISOString();
  await database.transact((transaction) => amendList(transaction, tables, listId, { readAt }));
  return { gone };
}
