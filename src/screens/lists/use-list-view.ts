import { useEffect, useState } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { useOrderedEntries, useShelfMarks } from "@/components/lists/use-shelf-work";
import type { OpenList } from "@/components/lists/with-list";
import { entriesIn, linesOf, type Line } from "@/lists/lines";
import { saveView } from "@/lists/list-edits";
import { filterLines, filtersFor, viewOf, type Filter } from "@/lists/list-view";
import type { ShelfMarks } from "@/lists/shelf-check";
import type { Entry, ListView } from "@/lists/work-list";
import { usePreferences } from "@/preferences/preferences";

export interface ShownList extends Pick<ListView, "order" | "filter"> {
  filters: Filter[];
  /** Null while the header shows the title. */
  search: string | null;
  /** Whether a filter or a search is on. */
  narrowed: boolean;
  marks: ShelfMarks;
  /** Everything in the list, and what the filter and the search leave of it. */
  whole: readonly Entry[];
  lines: readonly Line[];
  shown: readonly Entry[];
  setSearch: (search: string | null) => void;
  change: (change: Partial<Pick<ListView, "order" | "filter">>) => void;
  keepPlace: (place: ListView["place"]) => void;
}

/**
 * A list in the order and under the filter that staff chose, which it keeps for the next time.
 * Null until it can first be shown so.
 */
export function useListView({ list, contents }: OpenList): ShownList | null {
  const { lists } = useCarrel();
  const usualOrder = usePreferences((preferences) => preferences.entryOrder);
  const [chosen, setChosen] = useState(viewOf(list, usualOrder));
  const [search, setSearch] = useState<string | null>(null);
  const ordered = useOrderedEntries(contents.entries.all, chosen.order);
  const marks = useShelfMarks(list, contents.entries.all);
  const filters = marks && filtersFor(contents, marks);
  // A filter that has run out of entries is left for good, or it would come back by itself.
  if (filters && !filters.includes(chosen.filter)) setChosen({ ...chosen, filter: "all" });
  const { filter } = chosen;
  const hasRunOut = filters && !filters.includes(list.view?.filter ?? "all");
  useEffect(() => {
    if (hasRunOut) void Promise.allSettled([saveView(lists, list.id, { filter: "all" })]);
  }, [hasRunOut, lists, list.id]);
  if (!ordered || !marks || !filters) return null;

  const lines = filterLines(linesOf(contents, ordered.entries), {
    filter,
    search: search ?? "",
    marks,
  });
  const narrowed = filter !== "all" || Boolean(search?.trim());

  // The screen does not wait for this, and it is no loss worth a notice when it fails.
  function keep(change: Partial<ListView>): void {
    void Promise.allSettled([saveView(lists, list.id, change)]);
  }

  return {
    order: ordered.order,
    filter,
    filters,
    search,
    narrowed,
    marks,
    whole: ordered.entries,
    lines,
    shown: narrowed ? entriesIn(lines) : ordered.entries,
    setSearch,
    change(change) {
      setChosen((before) => ({ ...before, ...change }));
      keep({ ...change, place: null });
    },
    keepPlace: (place) => keep({ place }),
  };
}
