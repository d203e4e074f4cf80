import { hasUsualStatus, type Item } from "@/catalog/item";
import type { Misplacement } from "@/lists/scan-place";
import type { Stray } from "@/lists/work-list";
import type { Problem } from "@/problems/problem";

export type Verdict =
  | "saving"
  | "lookingUp"
  | "waiting"
  | "added"
  | "duplicate"
  /** An entry that staff tapped, rather than scanned. */
  | "listed"
  | "found"
  | "foundAgain"
  | "notListed"
  | "notExpected"
  | "shared"
  | "unknown"
  | "failed"
  | "removed"
  | "unfound";

/** One scan as the scanner shows it: in the card while its book is in hand, and then as a row. */
export interface Card {
  /** The scan's. Star, Undo and Restore name it, so that they reach no other book. */
  id: string;
  /** Empty for what may be a patron's card. */
  barcode: string;
  verdict: Verdict;
  item: Item | null;
  /** Why it failed. */
  problem: Problem | null;
  /** The entry, stray or waiting scan that Star and Undo act on. */
  lineId: string | null;
  starred: boolean;
  /** Its status or a hold calls for staff. */
  notable: boolean;
  misplaced: Misplacement | null;
  /** Set for a scan that is kept apart, which says where on the shelf it was. */
  stray: Stray | null;
  /** The items that a shared barcode may mean. A tap on one says which it was. */
  choices: readonly Item[];
}

/** Its verdict is still to come. */
export function isPassing(card: Card | null): boolean {
  return card?.verdict === "saving" || card?.verdict === "lookingUp";
}

export function isNotable(item: Item | null): boolean {
  return item !== null && (!hasUsualStatus(item) || Boolean(item.holds));
}

/** Several verdicts at once make one sound: the one that staff most need to hear. */
export const SIGNALS_BY_URGENCY = [
  "failed",
  "attention",
  "misplaced",
  "miss",
  "duplicate",
  "waiting",
  "found",
  "added",
] as const;

export type Signal = (typeof SIGNALS_BY_URGENCY)[number];

const SIGNALS: Partial<Record<Verdict, Signal>> = {
  waiting: "waiting",
  added: "added",
  duplicate: "duplicate",
  found: "found",
  foundAgain: "duplicate",
  notListed: "miss",
  notExpected: "miss",
  shared: "attention",
  unknown: "failed",
  failed: "failed",
};

export function signalOf({ verdict, notable, misplaced }: Card): Signal | undefined {
  if (misplaced && verdict !== "notExpected") return "misplaced";
  const isNew = verdict === "added" || verdict === "found" || verdict === "notExpected";
  return notable && isNew ? "attention" : SIGNALS[verdict];
}
