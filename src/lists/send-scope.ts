import type { Line, ListContents } from "@/lists/lines";
import type { Entry, Stray } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";

/** What leaves a list. */
export interface Outgoing {
  entries: readonly Pick<Entry, "item" | "starred" | "foundAt" | "gone">[];
  /** Barcodes that the library does not know. Only a CSV file can hold them. */
  unknown: readonly Pick<Stray, "barcode" | "starred" | "foundAt">[];
}

export interface Scope extends Outgoing {
  /** The scans of the list that are no entries. */
  unsettled: { waiting: number; unknown: number; unchosen: number };
}

/** These entries, with the unknown barcodes among the lines `shown`, or else with all of them. */
export function scopeOf(
  contents: ListContents,
  entries: readonly Entry[],
  shown?: readonly Line[],
): Scope {
  const unknown = contents.strays.all.filter(({ candidates }) => candidates.length === 0);
  const strays =
    shown && new Set(shown.filter(({ kind }) => kind === "stray").map(({ scan }) => scan.id));
  return {
    entries,
    unknown: strays ? unknown.filter(({ id }) => strays.has(id)) : unknown,
    unsettled: {
      waiting: contents.waiting.length,
      unknown: unknown.length,
      unchosen: contents.strays.size - unknown.length,
    },
  };
}

export function requireSome(count: number): void {
  if (count === 0) throw new ProblemError("sendEmpty");
}
