import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import type { Line } from "@/lists/lines";
import type { Entry, Stray, WaitingScan } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

// Finds one scan among a list's many without a pass over them.

const entriesWithId = rowIndex<Entry>(({ id }) => [id]);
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
