import { waitingOfList } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { FOUND, STARRED } from "@/lists/list-tables";
import type { UnsavedScan } from "@/lists/scanning";
import type { ListSummary } from "@/lists/sort";
import type { WorkList } from "@/lists/work-list";

function summaryOf(store: ListStore, list: WorkList): ListSummary {
  const { database } = store;
  const entries = store.entries(list.id);
  const queued = store.waiting.table.saved;
  const jobs = queued ? waitingOfList(queued, list.id) : [];
  const failed = jobs.filter((job) => job.problem !== null).length;
  return {
    ...list,
    itemCount: database.count(entries),
    starredCount: database.count(entries, STARRED),
    foundCount: database.count(entries, FOUND),
    waitingCount: jobs.length - failed,
    attentionCount: database.count(store.strays(list.id)) + failed,
  };
}

const latest = new WeakMap<ListStore, { revision: number; summaries: ListSummary[] }>();

/** Every list with its counts: the same array until something is saved. No entries are read for it. */
export function summariesOf(store: ListStore): ListSummary[] {
  const { revision } = store.database;
  const known = latest.get(store);
  if (known?.revision === revision) return known.summaries;
  const summaries = (store.lists.saved?.all ?? []).map((list) => summaryOf(store, list));
  latest.set(store, { revision, summaries });
  return summaries;
}

/** Scans that could not be saved need attention too. */
export function withUnsaved(summaries: ListSummary[], unsaved: UnsavedScan[]): ListSummary[] {
  return summaries.map((list) => {
    const count = unsaved.filter(({ listId }) => listId === list.id).length;
    return count > 0 ? { ...list, attentionCount: list.attentionCount + count } : list;
  });
}
