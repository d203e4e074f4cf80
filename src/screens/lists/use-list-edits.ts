import { useState } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { useSaves } from "@/components/use-task";
import { removeScans, restoreScans, retryScans, setStar } from "@/lists/entry-edits";
import type { Mark, Removed } from "@/lists/work-list";
import type { Problem } from "@/problems/problem";

/** What the last edit did. What it removed can be put back for as long as it shows. */
export interface Report {
  text: string;
  removed?: Removed;
}

export interface ListEdits {
  star: (scan: Mark) => void;
  remove: (scanIds: string[], report: string) => void;
  restore: (removed: Removed, report: string) => void;
  retry: () => void;
  tell: (report: Report | null) => void;
}

export interface Outcome {
  report: Report | null;
  problem: Problem | null;
  dismissProblem: () => void;
}

/** The edits that one tap makes to a list, and how they went. */
export function useListEdits(listId: string): [ListEdits, Outcome] {
  const { lists } = useCarrel();
  const { save, problem, dismiss } = useSaves();
  const [report, tell] = useState<Report | null>(null);
  const edits: ListEdits = {
    tell,
    star: ({ id, starred }) => save(setStar(lists, listId, id, !starred)),
    remove: (scanIds, text) =>
      save(removeScans(lists, listId, new Set(scanIds)).then((removed) => tell({ text, removed }))),
    restore(removed, text) {
      // The offer goes at once, so that it cannot be taken twice, and comes back if this fails.
      tell(null);
      const restoring = restoreScans(lists, listId, removed);
      restoring.catch(() => tell({ text, removed }));
      save(restoring);
    },
    retry: () => save(retryScans(lists, listId)),
  };
  return [edits, { report, problem, dismissProblem: dismiss }];
}
