import type { WorkList } from "@/lists/work-list";
import type { Preferences } from "@/preferences/preferences";

export interface ListSummary extends WorkList {
  itemCount: number;
  starredCount: number;
  foundCount: number;
  waitingCount: number;
  /** Scans that only staff can settle. They are not among the waiting ones. */
  attentionCount: number;
}

export function sortLists(
  lists: ListSummary[],
  { listSort, listSortDescending }: Pick<Preferences, "listSort" | "listSortDescending">,
  locale: string,
): ListSummary[] {
  const collator = new Intl.Collator(locale, { sensitivity: "accent", numeric: true });
  const orders: Record<typeof listSort, (a: ListSummary, b: ListSummary) => number> = {
    name: (a, b) => collator.compare(a.name, b.name),
    date: (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
    count: (a, b) => a.itemCount - b.itemCount,
  };
  const direction = listSortDescending ? -1 : 1;
  return [...lists].sort((a, b) => direction * orders[listSort](a, b) || orders.name(a, b));
}
