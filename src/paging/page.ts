import { z } from "zod";
import { itemSchema, routingSchema, type Item, type Routing } from "@/catalog/item";
import { inShelfOrder } from "@/catalog/shelf-order";
import { redoOf, type Action } from "@/circulation/action";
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
  /** Absent on a page that was stored while only the chosen branch's were kept. */
  branchId: z.string().optional(),
  copies: z.array(itemSchema),
  /** Copies that were away when the list was read. One that is back fills the request too. */
  otherCopies: z.array(itemSchema).optional(),
  picked: z.object({ item: itemSchema, routing: routingSchema, at: z.string() }).nullable(),
});

export const pickSchema = z.object({
  pageId: z.string(),
  item: itemSchema,
  /** A check-in went out for it, and may have been carried out. */
  tried: z.boolean().optional(),
});

export type Page = z.infer<typeof pageSchema>;
export type PagePick = z.infer<typeof pickSchema>;

type PageState =
  | { kind: "open" }
  | { kind: "pending"; jobId: string }
  /** The request is still open. `item` is the copy that could not fill it. */
  | { kind: "failed"; jobId: string; problem: Problem; item: Item }
  | { kind: "synced"; routing: Routing };

export interface PageRow {
  page: Page;
  /** The picked copy alone, or the copies that no other request has taken. */
  copies: Item[];
  state: PageState;
}

export function isOpen({ state }: PageRow): boolean {
  return state.kind === "open" || state.kind === "failed";
}

export function pagesOf(pages: readonly Page[], branchId: string | undefined): Page[] {
  return pages.filter((page) => page.branchId === undefined || page.branchId === branchId);
}

export function pageRows(pages: readonly Page[], jobs: readonly Job<PagePick>[]): PageRow[] {
  const jobOf = new Map(jobs.map((job) => [job.work.pageId, job]));
  const taken = new Set(pages.map((page) => (page.picked ?? jobOf.get(page.id)?.work)?.item.id));
  return pages.map((page): PageRow => {
    if (page.picked) {
      const { item, routing } = page.picked;
      return { page, copies: [item], state: { kind: "synced", routing } };
    }
    const copies = page.copies.filter(({ id }) => !taken.has(id));
    const job = jobOf.get(page.id);
    if (!job) return { page, copies, state: { kind: "open" } };
    const { id: jobId, problem, work } = job;
    return problem
      ? { page, copies, state: { kind: "failed", jobId, problem, item: work.item } }
      : { page, copies: [work.item], state: { kind: "pending", jobId } };
  });
}

/** A scanner's log with each pick as its row. A pick that was taken back, or is elsewhere, is left out. */
export function rowsOfScans(log: readonly Action[], rows: PageRow[]): (Action | PageRow)[] {
  const picked = new Map(
    rows.filter(({ state }) => state.kind !== "open").map((row) => [row.page.id, row]),
  );
  return log.flatMap((action): Action | PageRow | [] =>
    action.outcome.kind === "picked" ? (picked.get(action.outcome.pageId) ?? []) : action,
  );
}

/** A scan with what has come of its pick since. Null if it was taken back, or is yet to be saved. */
export function asItStands(action: Action, rows: PageRow[]): Action | null {
  const [row] = rowsOfScans([action], rows);
  if (!row || redoOf(action)) return null;
  const state = "page" in row ? row.state : null;
  if (state?.kind === "synced")
    return { ...action, outcome: { kind: "checkedIn", routing: state.routing } };
  if (state?.kind === "failed")
    return { ...action, outcome: { kind: "failed", problem: state.problem } };
  return action;
}

/** By location, then in shelf order. A row stays under its first copy whichever one is picked. */
function inWalkingOrder(pages: Page[], language: string): Page[] {
  const onShelf = inShelfOrder(
    pages.flatMap((page) => (page.copies[0] ? [{ ...page.copies[0], page }] : [])),
    language,
  );
  const places = [...new Set(onShelf.map(({ location }) => location))];
  places.sort(new Intl.Collator(language, { numeric: true }).compare);
  return places
    .flatMap((place) => onShelf.filter((row) => row.location === place))
    .map(({ page }) => page)
    .concat(pages.filter((page) => page.copies.length === 0));
}

/**
 * A branch's fresh report, with this device's picks kept. The report may or may not still hold a
 * request that was picked, so a key never has more requests than it had before.
 */
export function mergeReport(
  old: PageRow[],
  report: PagedTitle[],
  { now, language }: { now: number; language: string },
): Page[] {
  const kept: Page[] = [];
  const stillOpen = new Map<string, PageRow[]>();
  const hasPick = new Set<string>();
  for (const row of old) {
    const { key, picked } = row.page;
    if (isOpen(row)) {
      stillOpen.set(key, [...(stillOpen.get(key) ?? []), row]);
    } else if (!picked || now - Date.parse(picked.at) <= KEEP_PICKED_MS) {
      kept.push(row.page);
      hasPick.add(key);
    }
  }
  const fresh = report.flatMap((title) => {
    const id = stillOpen.get(title.key)?.shift()?.page.id;
    return id || !hasPick.has(title.key) ? [{ ...title, id: id ?? newId(), picked: null }] : [];
  });
  // A failure stays in sight until staff deal with it, also when its request has gone.
  const failed = [...stillOpen.values()].flat().filter(({ state }) => state.kind === "failed");
  return inWalkingOrder([...kept, ...fresh, ...failed.map(({ page }) => page)], language);
}
