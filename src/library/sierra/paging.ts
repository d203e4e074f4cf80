import { z } from "zod";
import type { Item } from "@/catalog/item";
import type { PagedTitle, Watch } from "@/library/library-api";
import {
  holdingsFilter,
  ITEM_PAGE_SIZE,
  pagingEntrySchema,
  pagingReportQuery,
  recordIdSchema,
} from "@/library/sierra/assumptions";
import { readBranches } from "@/library/sierra/branches";
import { chunks, readPages } from "@/library/sierra/lists";
import { LONG, Reading } from "@/library/sierra/reading";
import { isRecordId, type RecordReads } from "@/library/sierra/record-reads";
import { toItem, type ItemRecord } from "@/library/sierra/records";
import type { Session } from "@/library/sierra/session";
import { optional, readable, textSchema } from "@/library/sierra/shapes";
import { problemOf } from "@/problems/problem";

const reportSchema = z.object({
  id: recordIdSchema,
  createdDate: optional(textSchema).transform((date) => Date.parse(date ?? "") || 0),
});

type PagingEntry = z.infer<typeof pagingEntrySchema>;

async function readNewestReport(reading: Reading, branchId: string): Promise<PagingEntry[]> {
  const reports = await readPages(
    reading,
    { path: "titlepaging/reports" },
    { parse: (entries) => readable(reportSchema, entries) },
  );
  const [newest] = reports.sort((a, b) => b.createdDate - a.createdDate);
  if (!newest) return [];
  const path = `titlepaging/reports/${encodeURIComponent(newest.id)}`;
  return readPages(
    reading,
    { path, query: pagingReportQuery(branchId) },
    { parse: (entries) => readable(pagingEntrySchema, entries), limit: ITEM_PAGE_SIZE },
  );
}

/** The branch's copies of these titles. Where the server will not tell, the report's own must do. */
async function readHoldings(
  reads: RecordReads,
  reading: Reading,
  branchId: string,
  bibIds: string[],
): Promise<ItemRecord[]> {
  try {
    const branch = (await readBranches(reading)).find(({ id }) => id === branchId);
    const locations = branch?.locations.map(({ code }) => code) ?? [];
    if (locations.length === 0) return [];
    return await reading.batches(chunks(bibIds), (batch) =>
      reads.filtered(reading, holdingsFilter(batch, locations)),
    );
  } catch (error) {
    const { code } = problemOf(error);
    if (code === "refused" || code === "serverFault") return [];
    throw error;
  }
}

function bibIdOf({ id }: PagingEntry): string {
  return (id.recordType ?? "b") === "b" ? id.recordId : "";
}

/** Sierra listed it, so a status of the site's own does not keep it from filling the request. */
function isStillThere({ status }: Item): boolean {
  return status.kind === "available" || status.kind === "libraryUseOnly" || status.kind === "other";
}

/** A copy that the report left out may be one that holds cannot take, so it is the last resort. */
function sortCopies(listed: Item[], unlisted: Item[]): Pick<PagedTitle, "copies" | "otherCopies"> {
  const there = listed.filter(isStillThere);
  const copies =
    there.length > 0 ? there : unlisted.filter(({ status }) => status.kind === "available");
  return { copies, otherCopies: [...listed, ...unlisted].filter((copy) => !copies.includes(copy)) };
}

export async function readPagingList(
  session: Session,
  reads: RecordReads,
  branchId: string,
  watch?: Watch,
): Promise<PagedTitle[]> {
  const reading = new Reading(session, watch, LONG);
  const entries = await readNewestReport(reading, branchId);
  if (entries.length === 0) return [];
  const pagedBibIds = [...new Set(entries.map(bibIdOf))].filter(isRecordId);

  // Refusable, so its failure must not end the reading of the rest.
  const aside = new Reading(session, { signal: watch?.signal }, LONG);
  const holdings = await readHoldings(reads, aside, branchId, pagedBibIds);
  const records = new Map(holdings.map((record) => [record.id, record]));
  const elsewhere = entries
    .flatMap((entry) => entry.availableItems)
    .filter((id) => !records.has(id));
  const others = await reading.batches(chunks(elsewhere), (ids) => reads.items(reading, ids));
  for (const record of others) records.set(record.id, record);

  const bibIds = [
    ...pagedBibIds,
    ...[...records.values()].map(({ bibIds: [first = ""] }) => first),
  ];
  const found = await reading.batches(chunks([...new Set(bibIds)]), (ids) =>
    reads.bibs(reading, ids),
  );
  const bibs = new Map(found.map((bib) => [bib.id, bib]));
  const heldByBib = new Map<string, string[]>();
  for (const record of holdings) {
    for (const id of record.bibIds) heldByBib.set(id, [...(heldByBib.get(id) ?? []), record.id]);
  }
  function itemsOf(ids: string[]): Item[] {
    return ids
      .flatMap((id) => records.get(id) ?? [])
      .map((record) => toItem(record, bibs.get(record.bibIds[0] ?? "")));
  }

  return entries.map((entry) => {
    const { id, pickup, availableItems } = entry;
    const listed = itemsOf(availableItems);
    const held = heldByBib.get(bibIdOf(entry)) ?? [];
    return {
      key: [id.recordType, id.recordId, id.createdDate, pickup].join("/"),
      title: bibs.get(bibIdOf(entry))?.title ?? listed[0]?.title ?? "",
      ...sortCopies(listed, itemsOf(held.filter((copy) => !availableItems.includes(copy)))),
    };
  });
}
