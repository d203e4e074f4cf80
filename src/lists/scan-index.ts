import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import { latestLines, type Line, type ListContents } from "@/lists/lines";
import type { Entry, Stray, WaitingScan } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

// Finds one scan among a list's many without a pass over them.

export const entriesWithId = rowIndex<Entry>(({ id }) => [id]);
export const straysWithId = rowIndex<Stray>(({ id }) => [id]);
export const straysWithBarcode = rowIndex<Stray>(({ barcode }) => [barcodeKey(barcode)]);

const jobsWithScanId = rowIndex<Job<WaitingScan>>(({ work }) => [work.id]);
const jobsWithBarcode = rowIndex<Job<WaitingScan>>(({ work }) => [scanKey(work.spellings)]);

export function waitingWithBarcode(
  jobs: Rows<Job<WaitingScan>>,
  listId: string,
  key: string,
): Job<WaitingScan> | undefined {
  return jobsWithBarcode(jobs, key).find(({ work }) => work.listId === listId);
}

export interface ScanTables {
  entries: Rows<Entry>;
  strays: Rows<Stray>;
  /** Of every list. */
  jobs: Rows<Job<WaitingScan>>;
}

export function lineWithId({ entries, strays, jobs }: ScanTables, id: string): Line | undefined {
  const [entry] = entriesWithId(entries, id);
  if (entry) return { kind: "entry", scan: entry };
  const [stray] = straysWithId(strays, id);
  if (stray) return { kind: "stray", scan: stray };
  const [job] = jobsWithScanId(jobs, id);
  return job && { kind: "waiting", scan: job.work, problem: job.problem };
}

export const waitingOfList = rowIndex<Job<WaitingScan>>(({ work }) => [work.listId]);

export function barcodeOf(line: Line): string {
  if (line.kind === "entry") return line.scan.item.barcode;
  return line.kind === "stray" ? line.scan.barcode : line.scan.spellings[0];
}

export function needsAttention(line: Line): boolean {
  return line.kind === "stray" || (line.kind === "waiting" && line.problem !== null);
}

export function unsettledLines(contents: ListContents): Line[] {
  return latestLines(contents, Infinity).filter(({ kind }) => kind !== "entry");
}
