// What is known of an item after circulation, where its record could not be or was not read again.
import type { Item } from "@/catalog/item";

/** A check-in ends a loan, and an item in hand is neither missing nor lost. */
export function asReturned({ dueDate: _ended, ...item }: Item): Item {
  const { kind } = item.status;
  const isKept = kind === "libraryUseOnly" || kind === "other";
  return isKept ? item : { ...item, status: { kind: "available", words: null } };
}

export function asLent(
  { dueDate: _earlier, holds = 0, ...item }: Item,
  dueDate: string | null,
): Item {
  const lent: Item = { ...item, status: { kind: "onLoan", words: null } };
  const holdsLeft = item.status.kind === "onHoldShelf" ? holds - 1 : holds;
  if (dueDate) lent.dueDate = dueDate;
  if (holdsLeft > 0) lent.holds = holdsLeft;
  if (item.loans === undefined) return lent;
  return { ...lent, loans: item.loans + 1, lastLoanYear: new Date().getFullYear() };
}
