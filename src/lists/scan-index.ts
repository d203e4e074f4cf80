import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import { barcodeOf, type Line } from "@/lists/lines";
import { entriesOfItem, entriesWithBarcode } from "@/lists/list-tables";
import type { Entry, Mark, Stray, WaitingScan } from "@/lists/work-list";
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
  listId: string;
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

/** The id of the list's line for the same book as `line`: that line itself, or a later scan's. */
export function lineLike(tables: ScanTables, line: Line): string | undefined {
  const { listId, entries, strays, jobs } = tables;
  if (lineWithId(tables, line.scan.id)) return line.scan.id;
  if (line.kind === "entry") return entriesOfItem(entries, line.scan.item.id)[0]?.id;
  const key = barcodeKey(barcodeOf(line));
  if (key === "") return undefined;
  const entry = entriesWithBarcode(entries, key).find(({ sharesBarcode }) => !sharesBarcode);
  const [stray] = straysWithBarcode(strays, key);
  return (entry ?? stray ?? waitingWithBarcode(jobs, listId, key)?.work)?.id;
}

export type ShelfSpot = NonNullable<Mark["shelfSpot"]>;

function spotKeys({ shelfSpot }: Pick<Mark, "shelfSpot">): string[] {
  return shelfSpot ? [`${shelfSpot.pass}/${shelfSpot.turn}`] : [];
}

const entriesAtSpot = rowIndex<Entry>(spotKeys);
const jobsAtSpot = rowIndex<Job<WaitingScan>>(({ work }) => spotKeys(work));

/** The entry or waiting scan that took this turn of the shelf check. */
export function lineAt(tables: ScanTables, shelfSpot: ShelfSpot): Line | undefined {
  const [key = ""] = spotKeys({ shelfSpot });
  const [entry] = entriesAtSpot(tables.entries, key);
  if (entry) return { kind: "entry", scan: entry };
  const job = jobsAtSpot(tables.jobs, key).find(({ work }) => work.listId === tables.listId);
  return job && { kind: "waiting", scan: job.work, problem: job.problem };
}
