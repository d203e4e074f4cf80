import { mainSpelling } from "@/catalog/barcode";
import {
  byPosition,
  type Entry,
  type Stray,
  type WaitingScan,
  type WorkList,
} from "@/lists/work-list";
import type { Problem } from "@/problems/problem";
import { rowIndex, type Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

/** One scan, as a list shows it. */
export type Line =
  | { kind: "entry"; scan: Entry }
  | { kind: "waiting"; scan: WaitingScan; problem: Problem | null }
  | { kind: "stray"; scan: Stray };

export interface ListContents {
  entries: Rows<Entry>;
  strays: Rows<Stray>;
  waiting: Job<WaitingScan>[];
}

/** One list's share of the queue of look-ups. */
export const waitingOfList = rowIndex<Job<WaitingScan>>(({ work }) => [work.listId]);

export function entryLine(scan: Entry): Line {
  return { kind: "entry", scan };
}

export function strayLine(scan: Stray): Line {
  return { kind: "stray", scan };
}

export function waitingLine({ work, problem }: Job<WaitingScan>): Line {
  return { kind: "waiting", scan: work, problem };
}

export function barcodeOf(line: Line): string {
  if (line.kind === "entry") return line.scan.item.barcode;
  return line.kind === "stray" ? line.scan.barcode : mainSpelling(line.scan.spellings);
}

/** Nothing more happens to it until staff act. */
export function needsAttention(line: Line): boolean {
  return line.kind === "stray" || (line.kind === "waiting" && line.problem !== null);
}

export function entriesIn(lines: readonly Line[]): Entry[] {
  return lines.filter((line) => line.kind === "entry").map((line) => line.scan);
}

/** The scans that are not entries: those that need attention, then those that wait. */
export function unsettledLines({ strays, waiting }: ListContents): Line[] {
  const lines = strays.all
    .map(strayLine)
    .concat(waiting.map(waitingLine))
    .sort((a, b) => byPosition(a.scan, b.scan));
  return lines.filter(needsAttention).concat(lines.filter((line) => !needsAttention(line)));
}

/** What needs attention, then what waits, then these entries. */
export function linesOf(contents: ListContents, entries: readonly Entry[]): Line[] {
  return unsettledLines(contents).concat(entries.map(entryLine));
}

/**
 * The newest of rows that are nearly in order. One that was retried or restored stands at the back
 * and keeps its position, so the last rows only tell how new the newest are at least.
 */
function newest<Row>(rows: readonly Row[], limit: number, positionOf: (row: Row) => number): Row[] {
  const floor = Math.min(...rows.slice(-limit).map(positionOf));
  return rows.filter((row) => positionOf(row) >= floor);
}

/** The books last scanned into a list, newest first. What it was imported with, or given later, is left out. */
export function lastScanned(
  { createdAt, scannedAt = "" }: WorkList,
  { entries, waiting }: Omit<ListContents, "strays">,
  limit: number,
): Line[] {
  return entries
    .last(limit, ({ addedAt }) => addedAt > createdAt && addedAt <= scannedAt)
    .map(entryLine)
    .concat(waiting.slice(-limit).map(waitingLine))
    .sort((a, b) => byPosition(b.scan, a.scan))
    .slice(0, limit);
}

/** The newest scans first. */
export function latestLines({ entries, strays, waiting }: ListContents, limit: number): Line[] {
  return [
    ...entries.last(limit).map(entryLine),
    ...newest(strays.all, limit, (scan) => scan.position).map(strayLine),
    ...newest(waiting, limit, (job) => job.work.position).map(waitingLine),
  ]
    .sort((a, b) => byPosition(b.scan, a.scan))
    .slice(0, limit);
}
