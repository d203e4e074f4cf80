import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { ListContents } from "@/lists/lines";
import type { ScanOutcome, ScanResult } from "@/lists/look-up";
import { saveScan } from "@/lists/scan";
import { problemOf, type Problem } from "@/problems/problem";
import type { Cue } from "@/scanning/feedback/cue";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { newId } from "@/storage/id";
import { useCarrel } from "@/carrel/use-carrel";

export type ScanState =
  | ScanOutcome
  | { kind: "saving" | "lookingUp" | "waiting" }
  | { kind: "failed"; problem: Problem };

export interface LatestScan {
  key: string;
  barcode: string;
  state: ScanState;
}

interface UnsavedScan {
  spellings: Spellings;
  problem: Problem;
}

export interface ListScanning {
  latest: LatestScan | null;
  /** Scans that the device could not store. They stay until they are saved or dismissed. */
  unsaved: UnsavedScan[];
  scan: (spellings: Spellings) => void;
  retryUnsaved: () => void;
  dismissUnsaved: () => void;
  /** After an undo, the last result may no longer be true. */
  forget: () => void;
}

/** A batch of answers makes one sound: the one that staff most need to hear. */
const CUES_BY_URGENCY: Cue[] = ["failed", "attention", "duplicate", "added"];

function cueFor(outcome: ScanOutcome): Cue {
  if (outcome.kind === "added")
    return outcome.item.status.kind === "available" ? "added" : "attention";
  return ({ duplicate: "duplicate", shared: "attention", unknown: "failed" } as const)[
    outcome.kind
  ];
}

/** Follows each scan from its read to its answer, and sounds how it went. */
export function useListScanning(listId: string, waiting: ListContents["waiting"]): ListScanning {
  const { lists } = useCarrel();
  const play = useFeedback();
  const [latest, setLatest] = useState<LatestScan | null>(null);
  const [unsaved, setUnsaved] = useState<UnsavedScan[]>([]);

  const scan = useCallback(
    (spellings: Spellings) => {
      const key = newId();
      const barcode = mainSpelling(spellings);
      function advance(state: ScanState): void {
        setLatest((now) =>
          now?.key === key && now.state.kind === "saving" ? { ...now, state } : now,
        );
      }
      function others(scans: UnsavedScan[]): UnsavedScan[] {
        const rest = scans.filter((old) => mainSpelling(old.spellings) !== barcode);
        return rest.length === scans.length ? scans : rest;
      }
      setLatest({ key, barcode, state: { kind: "saving" } });
      saveScan(lists, listId, spellings).then(
        (saved) => {
          setUnsaved(others);
          if (saved.kind === "waiting") return advance({ kind: "lookingUp" });
          play("duplicate");
          return advance(saved);
        },
        (error: unknown) => {
          const problem = problemOf(error);
          play("failed");
          advance({ kind: "failed", problem });
          setUnsaved((scans) => [...others(scans), { spellings, problem }]);
        },
      );
    },
    [lists, listId, play],
  );

  useEffect(() => {
    function listener(everyList: ScanResult[]): void {
      const results = everyList.filter((result) => result.scan.listId === listId);
      const cue = CUES_BY_URGENCY.find((one) =>
        results.some(({ outcome }) => cueFor(outcome) === one),
      );
      if (cue) play(cue);
      setLatest((now) => {
        const result = results.find((one) => mainSpelling(one.scan.spellings) === now?.barcode);
        const isOpen = now?.state.kind === "saving" || now?.state.kind === "lookingUp";
        return now && result && isOpen ? { ...now, state: result.outcome } : now;
      });
    }
    lists.resultListeners.add(listener);
    return () => void lists.resultListeners.delete(listener);
  }, [lists, listId, play]);

  const holdUp = useStore(lists.waiting.status, (status) => status.holdUp);
  let shown = latest;
  if (latest?.state.kind === "lookingUp") {
    const problem = waiting.findLast(
      ({ work }) => mainSpelling(work.spellings) === latest.barcode,
    )?.problem;
    if (problem) shown = { ...latest, state: { kind: "failed", problem } };
    else if (holdUp) shown = { ...latest, state: { kind: "waiting" } };
  }
  const stuckAs = shown === latest ? null : shown?.state.kind;
  useEffect(() => {
    if (stuckAs) play(stuckAs === "waiting" ? "waiting" : "failed");
  }, [stuckAs, latest?.key, play]);

  return {
    latest: shown,
    unsaved,
    scan,
    retryUnsaved: () => unsaved.forEach(({ spellings }) => scan(spellings)),
    dismissUnsaved: () => setUnsaved([]),
    forget: useCallback(() => setLatest(null), []),
  };
}
