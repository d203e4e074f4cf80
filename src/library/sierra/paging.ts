import { z } from "zod";
import { isAway } from "@/catalog/item";
import type { PagedTitle, Watch } from "@/library/library-api";
import { pagingEntrySchema, recordIdSchema } from "@/library/sierra/assumptions";
import type { Catalog } from "@/library/sierra/catalog";
import { readPages } from "@/library/sierra/lists";
import { titleOf } from "@/library/sierra/records";
import type { Session } from "@/library/sierra/session";
import { optional, readable, textSchema } from "@/library/sierra/shapes";

const reportSchema = z.object({
  id: recordIdSchema,
  createdDate: optional(textSchema).transform((date) => Date.parse(date ?? "") || 0),
});

export async function readPagingList(
  session: Session,
  catalog: Catalog,
  branchId: string,
  watch?: Watch,
): Promise<PagedTitle[]> {
  const signal = watch?.signal;
  const reports = await readPages(session, { path: "titlepaging/reports", signal });
  const [newest] = readable(reportSchema, reports).sort((a, b) => b.createdDate - a.createdDate);
  if (!newest) return [];

  const path = `titlepaging/reports/${encodeURIComponent(newest.id)}`;
  const query = { locationgroup: branchId, deleted: "false" };
  const entries = readable(pagingEntrySchema, await readPages(session, { path, query }, { watch }));
  const itemIds = [...new Set(entries.flatMap(({ availableItems }) => availableItems))];
  const items = new Map((await catalog.readItems(itemIds, watch)).map((item) => [item.id, item]));
  const rows = entries.map((entry) => ({
    ...entry,
    copies: entry.availableItems.flatMap((id) => items.get(id) ?? []),
  }));
  const bare = rows.filter(
    ({ id, copies }) => copies.length === 0 && (id.recordType ?? "b") === "b",
  );
  const bibIds = bare.map(({ id }) => id.recordId);
  const bibs = await catalog.readBibs(bibIds, signal);

  return rows.map(({ id, pickup, copies }) => ({
    key: [id.recordType, id.recordId, id.createdDate, pickup].join("/"),
    title: copies[0]?.title ?? titleOf(bibs.get(id.recordId)),
    // The report tells what was on the shelf when it was made.
    copies: copies.filter((copy) => !isAway(copy) && copy.status.kind !== "missing"),
  }));
}
