import type { Item } from "@/catalog/item";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import type { LibraryApi, Watch } from "@/library/library-api";
import { ProblemError, type ProblemCode } from "@/problems/problem";

// A check-in ends a loan, a transit or a stay on the hold shelf. So one that staff asked for some
// time ago, as a pick or from a list, first reads what it would end now.

/** A billed or claimed-returned item with a due date is still somebody's loan. */
export function isLent({ status, dueDate }: Item): boolean {
  return status.kind === "onLoan" || dueDate !== undefined;
}

function isSameStanding(one: Item, other: Item): boolean {
  return (
    one.status.kind === other.status.kind &&
    one.dueDate === other.dueDate &&
    one.loans === other.loans
  );
}

/** What a check-in would end, unless staff saw the item in just that state and `agreed`. */
export function obstacleToCheckIn(item: Item, agreed?: Item): ProblemCode | null {
  if (agreed && isSameStanding(item, agreed)) return null;
  if (isLent(item)) return "lentSincePaged";
  if (item.status.kind === "inTransit") return "inTransitMeanwhile";
  return item.status.kind === "onHoldShelf" ? "onHoldShelfMeanwhile" : null;
}

/** The item as it is now. Throws unless its barcode still leads to it alone. */
export async function rereadItem(library: LibraryApi, item: Item, watch?: Watch): Promise<Item> {
  const now = soleHolder(item, await library.findItems(barcodesOf([item]), watch));
  if (typeof now === "string") throw new ProblemError(now);
  return now;
}
