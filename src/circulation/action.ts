import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item, Routing } from "@/catalog/item";
import { problemOf, type Problem } from "@/problems/problem";
import { newId } from "@/storage/id";

export type Outcome =
  | { kind: "pending" }
  | { kind: "checkedIn"; routing: Routing }
  | { kind: "checkedOut"; dueDate: string | null }
  | { kind: "counted"; count: number }
  | { kind: "failed"; problem: Problem };

/** One line of a session's log. Logs live in memory only. */
export interface Action {
  id: string;
  barcode: string;
  item: Item | null;
  outcome: Outcome;
}

export function beginAction(spellings: Spellings): Action {
  return {
    id: newId(),
    barcode: mainSpelling(spellings),
    item: null,
    outcome: { kind: "pending" },
  };
}

export function failed(error: unknown): Outcome {
  return { kind: "failed", problem: problemOf(error) };
}

export function withAction(log: Action[], action: Action): Action[] {
  return log.map((old) => (old.id === action.id ? action : old));
}
