import { z } from "zod";
import type { Expected } from "@/inventory/expected";
import { candidatesFor } from "@/inventory/finds";
import type { ResultRow } from "@/inventory/result";
import type { Line } from "@/lists/lines";
import type { Removed, WorkList } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

export const stampSchema = z.object({
  listId: z.string(),
  itemId: z.string(),
  title: z.string(),
  at: z.string(),
});

/** One item's inventory date. */
export type Stamp = z.infer<typeof stampSchema>;

export const stampsOfList = rowIndex<Job<Stamp>>(({ work }) => [work.listId]);

export interface Dates {
  sent: number;
  waiting: number;
  failed: number;
  /** Of the items found since the last Send. */
  unsent: Stamp[];
  total: number;
}

/** How far an inventory's dates have come. `sent` holds the ids of the items that have theirs. */
export function datesOf(
  { id: listId, createdAt }: WorkList,
  found: readonly ResultRow[],
  sent: Rows<string>,
  queued: Rows<Job<Stamp>>,
): Dates {
  const handled = new Set(sent.all);
  const dates: Dates = { sent: handled.size, waiting: 0, failed: 0, unsent: [], total: 0 };
  stampsOfList(queued, listId).forEach(({ work, problem }) => {
    if (!handled.has(work.itemId)) dates[problem ? "failed" : "waiting"] += 1;
    handled.add(work.itemId);
  });
  found.forEach(({ item, note, scannedAt: at }) => {
    // The first release let entries be moved in. One that is older than its inventory was not scanned for it.
    if (!item || !at || at < createdAt || handled.has(item.id)) return;
    const isCertain = note === null || note === "waiting";
    if (isCertain) dates.unsent.push({ listId, itemId: item.id, title: item.title, at });
  });
  return { ...dates, total: handled.size + dates.unsent.length };
}

/** The jobs that carry the dates of these scans. */
export function stampsOfScans(
  jobs: readonly Job<Stamp>[],
  expected: Rows<Expected>,
  { entries, strays, waiting }: Removed,
): Job<Stamp>[] {
  const lines = [
    ...entries.map((scan): Line => ({ kind: "entry", scan })),
    ...strays.map((scan): Line => ({ kind: "stray", scan })),
    ...waiting.map((scan): Line => ({ kind: "waiting", scan, problem: null })),
  ];
  const undone = new Set(
    lines.flatMap((line) => {
      const items =
        line.kind === "entry"
          ? [line.scan.item]
          : candidatesFor(expected, line).map(({ item }) => item);
      return items.map((item) => `${item?.id} ${line.scan.addedAt}`);
    }),
  );
  return jobs.filter(({ work }) => undone.has(`${work.itemId} ${work.at}`));
}
