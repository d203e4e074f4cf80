import { z } from "zod";
import { itemSchema, routingSchema, type Item, type Routing } from "@/catalog/item";
import { inShelfOrder } from "@/catalog/shelf-order";
import type { PagedTitle } from "@/library/library-api";
import type { Problem } from "@/problems/problem";
import { newId } from "@/storage/id";
import type { Job } from "@/sync/lane";

/** A picked title stays on the list for a shift, since it says where the item goes. */
const KEEP_PICKED_MS = 12 * 3_600_000;

export const pageSchema = z.object({
  id: z.string(),
  key: z.string(),
  title: z.string(),
  copies: z.array(itemSchema),
  picked: z.object({ item: itemSchema, routing: routingSchema, at: z.string() }).nullable(),
});

export const pickSchema = z.object({ pageId: z.string(), item: itemSchema });

export type Page = z.infer<typeof pageSchema>;
export type PagePick = z.infer<typeof pickSchema>;

type PageState =
  | { kind: "open" }
  | { kind: "pending" }
  | { kind: "failed"; jobId: string; problem: Problem }
  | { kind: "synced"; routing: Routing };

export interface PageRow {
  page: Page;
  /** The picked copy alone, or the copies that no other request has taken. */
  copies: Item[];
  state: PageState;
}

export function pageRows(pages: readonly Page[], jobs: readonly Job<PagePick>[]): PageRow[] {
  const jobOf = new Map(jobs.map((job) => [job.work.pageId, job]));
  const taken = new Set(pages.map((page) => (page.picked ?? jobOf.get(page.id)?.work)?.item.id));
  return pages.map((page): PageRow => {
    if (page.picked) {
      const { item, routing } = page.picked;
      return { page, copies: [item], state: { kind: "synced", routing } };
    }
    const job = jobOf.get(page.id);
    if (!job) {
      return {
        page,
        copies: page.copies.filter(({ id }) => !taken.has(id)),
        state: { kind: "open" },
      };
    }
    const { id: jobId, problem, work } = job;
    const state: PageState = problem ? { kind: "failed", jobId, problem } : { kind: "pending" };
    return { page, copies: [work.item], state };
  });
}

/** By location, then in shelf order. A row stays under its first copy whichever one is picked. */
function inWalkingOrder(pages: Page[]): Page[] {
  const onShelf = inShelfOrder(
    pages.flatMap((page) => (page.copies[0] ? [{ ...page.copies[0], page }] : [])),
  );
  const places = [...new Set(onShelf.map(({ location }) => location))];
  places.sort(new Intl.Collator(undefined, { numeric: true }).compare);
  return places
    .flatMap((place) => onShelf.filter((row) => row.location === place))
    .map(({ page }) => page)
    .concat(pages.filter((page) => page.copies.length === 0));
}

/**
 * A fresh report, with this device's picks kept. The report may or may not still hold a request that
 * was picked, so a key never has more requests than it had before.
 */
export function mergeReport(old: PageRow[], report: PagedTitle[], now: number): Page[] {
  const kept: Page[] = [];
  const stillOpen = new Map<string, string[]>();
  const hasPick = new Set<string>();
  for (const { page, state } of old) {
    const isStale = page.picked && now - Date.parse(page.picked.at) > KEEP_PICKED_MS;
    if (state.kind === "open") {
      stillOpen.set(page.key, [...(stillOpen.get(page.key) ?? []), page.id]);
    } else if (!isStale) {
      kept.push(page);
      hasPick.add(page.key);
    }
  }
  const fresh = report.flatMap((title) => {
    const id = stillOpen.get(title.key)?.shift();
    return id || !hasPick.has(title.key) ? [{ ...title, id: id ?? newId(), picked: null }] : [];
  });
  return inWalkingOrder([...kept, ...fresh]);
}
