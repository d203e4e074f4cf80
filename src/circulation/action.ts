import { looksLikePatronCard, mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item, Routing } from "@/catalog/item";
import { problemOf, type Problem } from "@/problems/problem";
import { newId } from "@/storage/id";

export type Outcome =
  | { kind: "pending" }
  /** `repeated` when the scan before it did the check-in, and this one sent nothing. */
  | { kind: "checkedIn"; routing: Routing; repeated?: boolean }
  | { kind: "checkedOut"; dueDate: string | null }
  /** A use in the queue. It is `waiting` once the server has held it up. */
  | { kind: "queued"; jobId: string; waiting: boolean }
  | { kind: "counted"; count: number }
  /** The last use's item once more. It counts only if staff say so. */
  | { kind: "repeat"; spellings: Spellings }
  | { kind: "picked"; pageId: string }
  /** `redo` is there for work that this device could not save. */
  | { kind: "failed"; problem: Problem; redo?: () => Promise<unknown> };

/** One line of a scanner's log. Logs live in memory only. */
export interface Action {
  id: string;
  /** Empty where it may be a patron's card. */
  barcode: string;
  item: Item | null;
  outcome: Outcome;
}

/** What the scanner turned away as no barcode. */
export interface Refusal {
  barcode: string;
  problem: Problem;
}

export function beginAction(spellings: Spellings): Action {
  const barcode = mainSpelling(spellings);
  return {
    id: newId(),
    barcode: looksLikePatronCard(barcode) ? "" : barcode,
    item: null,
    outcome: { kind: "pending" },
  };
}

export function failed(error: unknown, redo?: () => Promise<unknown>): Outcome {
  const problem = problemOf(error);
  const isUnsaved = problem.code === "saveFailed" || problem.code === "readFailed";
  return { kind: "failed", problem, ...(isUnsaved && { redo }) };
}

export function redoOf({ outcome }: Action): (() => Promise<unknown>) | undefined {
  return outcome.kind === "failed" ? outcome.redo : undefined;
}
