import type { ListContents } from "@/lists/lines";
import type { Entry, Stray } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";

/** What leaves a list. */
export interface Outgoing {
  entries: readonly Entry[];
  /** Barcodes that the library does not know. Only a CSV file can hold them. */
  unknown: readonly Pick<Stray, "barcode" | "starred" | "foundAt">[];
}

export interface Scope extends Outgoing {
  /** The scans of the list that are no entries. */
  unsettled: { waiting: number; unknown: number; unchosen: number };
}

/** Unknown barcodes go along only with the whole list, since a filter or a selection names entries. */
export function scopeOf(contents: ListContents, entries: readonly Entry[]): Scope {
  const unknown = contents.strays.all.filter(({ candidates }) => candidates.length === 0);
  const isWhole = entries.length === contents.entries.size;
  return {
    entries,
    unknown: isWhole ? unknown : [],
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
