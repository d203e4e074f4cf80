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

/** Reads a list's items again. An entry whose record is gone stays, and is marked. */
export async function refreshList(
  tables: ListTables,
  library: LibraryApi,
  listId: string,
  { signal, onProgress }: Watch,
): Promise<{ gone: number }> {
  const { database } = tables;
  const table = tables.entries(listId);
  const itemIds = (await database.load(table)).all.map(({ item }) => item.id);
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
    // The library passes them on as well, but tells nobody when they cannot be saved.
    await learnItems(tables, items);
    const missed = new Set(asked);
    for (const { id } of items) missed.delete(id);
    gone += missed.size;
    await database.editByKey(table, missed, (entry) =>
      entry.gone ? entry : { ...entry, gone: true },
    );
  }
  const readAt = new Date().toISOString();
  await database.transact((transaction) => amendList(transaction, tables, listId, { readAt }));
  return { gone };
}
