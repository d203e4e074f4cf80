import { z } from "zod";
import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { bestMatch, itemKeys } from "@/catalog/same-barcode";
import { beginAction, failed, type Action } from "@/circulation/action";
import { Results } from "@/circulation/results";
import type { LibraryApi, Watch } from "@/library/library-api";
import { isOpen, mergeReport, pageRows, pageSchema, pagesOf, pickSchema } from "@/paging/page";
import type { Page, PagePick, PageRow } from "@/paging/page";
import { sendPick } from "@/paging/send-pick";
import { ProblemError } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import type { Job, Lane, Settle } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const branchSchema = z.object({ id: z.string(), name: z.string() });

export type PagingBranch = z.infer<typeof branchSchema>;

/** Each branch's title paging list as this device last read it, and the picks made from it. */
export class Paging {
  readonly pages: Table<Page>;
  /** One row, once staff have chosen. */
  readonly branch: Table<PagingBranch>;
  readonly lane: Lane<PagePick>;
  /** What came of each scan, and of any pick that could not be saved. */
  readonly results = new Results();

  constructor(
    private readonly database: Database,
    queue: Queue,
    private readonly library: LibraryApi,
  ) {
    this.pages = database.table("paging/pages", pageSchema);
    this.branch = database.table("paging/branch", branchSchema);
    this.lane = queue.addLane({
      name: "picks",
      schema: pickSchema,
      batchSize: 1,
      mayBeDone: (pick) => pick.tried === true,
      send: ([job]) => this.send(job),
    });
  }

  chooseBranch({ id, name }: PagingBranch): Promise<void> {
    return this.database.transact(async (transaction) => {
      const branchId = await this.branchId(transaction);
      await transaction.edit(this.pages, (page) => (page.branchId ? page : { ...page, branchId }));
      await transaction.replace(this.branch, [{ id, name }]);
    });
  }

  /** Reads a branch's list and stores it in walking order, by the alphabet of `language`. */
  async reload(branchId: string, watch: Watch, language = "en"): Promise<PageRow[]> {
    const report = await this.library.readPagingList(branchId, watch);
    await this.readMissedRoutings();
    return this.database.transact(async (transaction) => {
      const old = await this.rows(transaction, branchId);
      const merged = mergeReport(old, report, { now: Date.now(), language });
      const replaced = new Set(old.map(({ page }) => page.id));
      await transaction.edit(this.pages, (page) => (replaced.has(page.id) ? null : page));
      await transaction.append(
        this.pages,
        merged.map((page) => ({ ...page, branchId })),
      );
      return this.rows(transaction, branchId);
    });
  }

  /** As `pickScanned`, with the result in the log. */
  async scan(spellings: Spellings): Promise<void> {
    const begun = beginAction(spellings);
    try {
      const { pageId, item } = await this.pickScanned(spellings);
      this.results.drop((old) => old.item?.id === item.id || isPickOf(old, pageId));
      this.results.tell({ ...begun, item, outcome: { kind: "picked", pageId } });
    } catch (error) {
      this.results.tell({ ...begun, outcome: failed(error, () => this.scan(spellings)) });
    }
  }

  /** As `pick`, with a failure in the log. */
  async tap(pageId: string, item: Item): Promise<void> {
    this.results.drop((old) => old.item?.id === item.id);
    try {
      await this.pick(pageId, item);
    } catch (error) {
      const outcome = failed(error, () => this.tap(pageId, item));
      this.results.tell({ ...beginAction([item.barcode]), item, outcome });
    }
  }

  /** Picks the copy for the given request. */
  pick(pageId: string, item: Item): Promise<PagePick> {
    return this.pickAmong((picks) =>
      picks.filter((pick) => pick.pageId === pageId && pick.item.id === item.id),
    );
  }

  /** Picks the scanned copy for the first open request that it fills. */
  pickScanned(spellings: Spellings): Promise<PagePick> {
    return this.pickAmong((picks) =>
      bestMatch(spellings, (key) => picks.filter(({ item }) => itemKeys(item).includes(key))),
    );
  }

  /** `narrow` is given every copy of every request. A failed pick gives way to the new one. */
  private pickAmong(narrow: (picks: PagePick[]) => readonly PagePick[]): Promise<PagePick> {
    return this.database.transact(async (transaction) => {
      const rows = await this.rows(transaction, await this.branchId(transaction));
      const meant = narrow(
        rows.flatMap(({ page }) =>
          page.copies.concat(page.otherCopies ?? []).map((item) => ({ pageId: page.id, item })),
        ),
      );
      const open = new Set(rows.filter(isOpen).map(({ page }) => page.id));
      const taken = new Set(rows.filter((row) => !isOpen(row)).map(({ copies }) => copies[0]?.id));
      const pick = meant.find(({ pageId, item }) => open.has(pageId) && !taken.has(item.id));
      if (!pick) throw new ProblemError(meant.length > 0 ? "alreadyPicked" : "notPaged");

      const replaced = await this.lane.take(
        transaction,
        ({ problem, work }) =>
          problem !== null && (work.pageId === pick.pageId || work.item.id === pick.item.id),
      );
      const tried = replaced.some(({ work }) => work.tried && work.item.id === pick.item.id);
      await this.lane.add(transaction, [{ ...pick, tried }]);
      return pick;
    });
  }

  /** For picks that were checked in, but whose read-back failed. The next reload tries again. */
  private async readMissedRoutings(): Promise<void> {
    for (const { id, picked } of (await this.database.load(this.pages)).all) {
      if (picked?.routing.kind !== "unread") continue;
      const now = await this.library.locate(picked.item.id).catch(() => null);
      if (!now || now.routing.kind === "stillOnLoan") continue;
      await this.database.transact((transaction) =>
        transaction.edit(this.pages, (page) =>
          page.id === id ? { ...page, picked: { ...picked, ...now } } : page,
        ),
      );
    }
  }

  private async branchId(transaction: Transaction): Promise<string | undefined> {
    return (await transaction.read(this.branch)).find()?.id;
  }

  private async rows(transaction: Transaction, branchId: string | undefined): Promise<PageRow[]> {
    const pages = pagesOf((await transaction.read(this.pages)).all, branchId);
    return pageRows(pages, (await transaction.read(this.lane.table)).all);
  }

  private async send({ id, work }: Job<PagePick>): Promise<Settle<PagePick>> {
    const now = await sendPick(this.library, work, (tried) =>
      this.database.transact((transaction) => this.lane.amend(transaction, id, { tried })),
    );
    if (now.routing.kind === "stillOnLoan") throw new ProblemError("lentSincePaged");
    const picked = { ...now, at: new Date().toISOString() };
    return (transaction) =>
      transaction.edit(this.pages, (page) =>
        page.id === work.pageId ? { ...page, picked } : page,
      );
  }
}

function isPickOf({ outcome }: Action, pageId: string): boolean {
  return outcome.kind === "picked" && outcome.pageId === pageId;
}
