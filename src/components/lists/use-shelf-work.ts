import { useEffect, useState } from "react";
import { useWords } from "@/i18n/use-words";
import type { ShelfMarks } from "@/lists/shelf-check";
import { shelfMarking } from "@/lists/shelf-marking";
import { ShelfSorting } from "@/lists/shelf-sorting";
import type { Entry, ListView, WorkList } from "@/lists/work-list";

const NO_MARKS: ShelfMarks = new Map();

/** Hands on a job's result, unless the returned function was called first. */
function whenDone<Result>(job: Promise<Result>, take: (result: Result) => void): () => void {
  let isWanted = true;
  void job.then((result) => isWanted && take(result));
  return () => {
    isWanted = false;
  };
}

export interface OrderedEntries {
  order: ListView["order"];
  entries: readonly Entry[];
}

/**
 * Sorting a long list takes several turns of the thread. Meanwhile this gives what it gave before,
 * and null when the list opens in shelf order, so that no order shows under the other's name.
 */
export function useOrderedEntries(
  entries: readonly Entry[] | undefined,
  order: ListView["order"],
): OrderedEntries | null {
  const { language } = useWords();
  const [sorting] = useState(() => new ShelfSorting());
  const [shown, setShown] = useState<readonly Entry[] | "asScanned" | null>(null);
  const ready = order === "scan" ? "asScanned" : entries && sorting.atOnce(entries, language);
  if (ready && ready !== shown) setShown(ready);
  useEffect(
    () => (entries && !ready ? whenDone(sorting.inSlices(entries, language), setShown) : undefined),
    [entries, ready, language, sorting],
  );
  if (!entries || !shown) return null;
  return shown === "asScanned" ? { order: "scan", entries } : { order: "shelf", entries: shown };
}

/** The books that must move. Null until they are first known. */
export function useShelfMarks(
  { shelfPass, locations }: WorkList,
  entries: readonly Entry[],
): ShelfMarks | null {
  const { language } = useWords();
  const [marksOf] = useState(() => shelfMarking(locations));
  const [marks, setMarks] = useState(shelfPass === undefined ? NO_MARKS : null);
  if (shelfPass === undefined && marks !== NO_MARKS) setMarks(NO_MARKS);
  useEffect(
    () =>
      shelfPass === undefined
        ? undefined
        : whenDone(marksOf(entries, language, shelfPass), setMarks),
    [entries, language, shelfPass, marksOf],
  );
  return marks;
}
