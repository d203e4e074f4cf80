import type { ListSummary } from "@/lists/sort";
import { useAllRows, useSaved, useWorkspace } from "@/workspace/use-workspace";

/** Every list with its counts. No entries are read for it. */
export function useListSummaries(): ListSummary[] {
  const { database, lists } = useWorkspace();
  useSaved(() => database.revision);
  const waiting = new Map<string, number>();
  for (const { work } of useAllRows(lists.waiting.table)) {
    waiting.set(work.listId, (waiting.get(work.listId) ?? 0) + 1);
  }
  return useAllRows(lists.lists).map((list) => ({
    ...list,
    itemCount: database.count(lists.entries(list.id)),
    waitingCount: waiting.get(list.id) ?? 0,
  }));
}
