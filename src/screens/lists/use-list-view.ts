import { useState } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import type { OpenList } from "@/components/lists/with-list";
import { useWords } from "@/i18n/use-words";
import { lineOrder, shelfMarking, type ShelfMarks } from "@/lists/line-order";
import { entriesIn, type Line } from "@/lists/lines";
import { saveView } from "@/lists/list-edits";
import { filterLines, filtersFor, FIRST_VIEW, type Filter } from "@/lists/list-view";
import type { Entry, ListView } from "@/lists/work-list";

export interface ShownList extends Pick<ListView, "order" | "filter"> {
  filters: Filter[];
  /** Whether a filter or a search is on. */
  narrowed: boolean;
  marks: ShelfMarks;
  /** Everything in the list, and what the filter and the search leave of it. */
  ordered: readonly Line[];
  lines: readonly Line[];
  shown: Entry[];
  change: (change: Partial<Pick<ListView, "order" | "filter">>) => void;
  keepPlace: (place: ListView["place"]) => void;
}

/** A list in the order and under the filter that staff chose, which it keeps for the next time. */
export function useListView({ list, contents }: OpenList, search: string): ShownList {
  const { language } = useWords();
  const { lists } = useCarrel();
  const { id, shelfPass } = list;
  const [chosen, setChosen] = useState(list.view ?? FIRST_VIEW);
  const [inOrder] = useState(lineOrder);
  const [marksOf] = useState(shelfMarking);

  const marks = marksOf(contents.entries.all, language, shelfPass);
  const filters = filtersFor(contents, marks);
  const filter = filters.includes(chosen.filter) ? chosen.filter : "all";
  const ordered = inOrder(contents, chosen.order, language);
  const lines = filterLines(ordered, { filter, search, marks });

  // The screen does not wait for this, and it is no loss worth a notice when it fails.
  function keep(change: Partial<ListView>): void {
    void Promise.allSettled([saveView(lists, id, change)]);
  }

  return {
    order: chosen.order,
    filter,
    filters,
    narrowed: filter !== "all" || search.trim() !== "",
    marks,
    ordered,
    lines,
    shown: entriesIn(lines),
    change(change) {
      setChosen({ ...chosen, ...change });
      keep({ ...change, place: null });
    },
    keepPlace: (place) => keep({ place }),
  };
}
