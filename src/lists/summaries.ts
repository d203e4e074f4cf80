import type { ListStore } from "@/lists/list-store";
import type { ListSummary } from "@/lists/sort";

const latest = new WeakMap<ListStore, { revision: number; summaries: ListSummary[] }>();

/** Every list with its counts: the same array until something is saved. No entries are read for it. */
export function summariesOf(store: ListStore): ListSummary[] {
  const { database } = store;
  const known = latest.get(store);
  if (known?.revision === database.revision) return known.summaries;
  const waiting = new Map<string, number>();
  for (const { work } of store.waiting.table.saved?.all ?? []) {
    waiting.set(work.listId, (waiting.get(work.listId) ?? 0) + 1);
  }
  const summaries = (store.lists.saved?.all ?? []).map((list) => ({
    ...list,
    itemCount: database.count(store.entries(list.id)),
    waitingCount: waiting.get(list.id) ?? 0,
  }));
  latest.set(store, { revision: database.revision, summaries });
  return summaries;
}
