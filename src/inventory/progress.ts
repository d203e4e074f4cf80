import type { Expected } from "@/inventory/expected";
import { candidatesFor, stillToFind } from "@/inventory/finds";
import type { Line, ListContents } from "@/lists/lines";
import type { Entry, Stray, WaitingScan } from "@/lists/work-list";
import type { Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

/** What a list's scans find. Told of the list anew, it looks only at the scans that differ. */
class Tally {
  private entries: readonly Entry[] = [];
  private strays: readonly Stray[] = [];
  private waiting: readonly Job<WaitingScan>[] = [];
  private readonly scansOf = new Map<Expected, number>();
  private readonly undecided = new Map<Line["scan"], readonly Expected[]>();

  constructor(private readonly expected: Rows<Expected>) {}

  found({ entries, strays, waiting }: ListContents): number {
    this.entries = this.follow(this.entries, entries.all, (scan) => ({ kind: "entry", scan }));
    this.strays = this.follow(this.strays, strays.all, (scan) => ({ kind: "stray", scan }));
    this.waiting = this.follow(this.waiting, waiting, ({ work, problem }) => ({
      kind: "waiting",
      scan: work,
      problem,
    }));
    const assumed = new Set<Expected>();
    for (const candidates of this.undecided.values()) {
      const row = stillToFind(candidates, (one) => this.scansOf.has(one) || assumed.has(one));
      if (row) assumed.add(row);
    }
    return this.scansOf.size + assumed.size;
  }

  private follow<Row>(
    before: readonly Row[],
    after: readonly Row[],
    lineOf: (row: Row) => Line,
  ): readonly Row[] {
    if (before === after) return after;
    const shorter = Math.min(before.length, after.length);
    let head = 0;
    while (head < shorter && before[head] === after[head]) head += 1;
    let tail = 0;
    while (
      head + tail < shorter &&
      before[before.length - 1 - tail] === after[after.length - 1 - tail]
    )
      tail += 1;
    for (const row of before.slice(head, before.length - tail)) this.count(lineOf(row), -1);
    for (const row of after.slice(head, after.length - tail)) this.count(lineOf(row), 1);
    return after;
  }

  private count(line: Line, change: 1 | -1): void {
    const candidates = candidatesFor(this.expected, line);
    const row = candidates[0];
    if (!row) return;
    if (candidates.length > 1) {
      if (change === 1) this.undecided.set(line.scan, candidates);
      else this.undecided.delete(line.scan);
      return;
    }
    const scans = (this.scansOf.get(row) ?? 0) + change;
    if (scans > 0) this.scansOf.set(row, scans);
    else this.scansOf.delete(row);
  }
}

const tallies = new WeakMap<Rows<Expected>, Tally>();

/** The size of the result's "found", cheap enough to ask after every scan. */
export function inventoryProgress(
  expected: Rows<Expected>,
  contents: ListContents,
): { found: number; total: number } {
  const tally = tallies.get(expected) ?? new Tally(expected);
  tallies.set(expected, tally);
  return { found: tally.found(contents), total: expected.size };
}

export interface ExpectedSpan {
  /** Call numbers. Empty when no expected item has one. */
  first: string;
  last: string;
  count: number;
}

function hasCallNumber({ item }: Expected): boolean {
  return Boolean(item?.callNumber);
}

/** Where on the shelf an inventory begins and ends. Expected rows stand in shelf order. */
export function expectedSpan(expected: Rows<Expected>): ExpectedSpan {
  return {
    first: expected.find(hasCallNumber)?.item?.callNumber ?? "",
    last: expected.findLast(hasCallNumber)?.item?.callNumber ?? "",
    count: expected.size,
  };
}
