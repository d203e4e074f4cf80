import { z } from "zod";
import type { Spellings } from "@/catalog/barcode";
import { isAway, type Item } from "@/catalog/item";
import { itemKeys, scanKeys } from "@/catalog/same-barcode";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import type { LibraryApi, Watch } from "@/library/library-api";
import { mergeReport, pageRows, pageSchema, pickSchema } from "@/paging/page";
import type { Page, PagePick, PageRow } from "@/paging/page";
import { ProblemError } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import type { Job, Lane, Settle } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const branchSchema = z.object({ id: z.string(), name: z.string() });

export type PagingBranch = z.infer<typeof branchSchema>;

/** The title paging list as this device last read it, and the picks made from it. */
export class Paging {
  readonly pages: Table<Page>;
  /** One row, once staff have chosen. */
  readonly branch: Table<PagingBranch>;
  readonly lane: Lane<PagePick>;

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
      send: ([job]) => this.send(job),
    });
  }

  chooseBranch({ id, name }: PagingBranch): Promise<void> {
    return this.database.transact(async (transaction) => {
      const [current] = (await transaction.read(this.branch)).all;
      await transaction.replace(this.branch, [{ id, name }]);
      if (current?.id === id) return;
      const unsent = (await this.rows(transaction)).filter(
        ({ state }) => state.kind === "pending" || state.kind === "failed",
      );
      await transaction.replace(
        this.pages,
        unsent.map(({ page }) => page),
      );
    });
  }

  async reload(branchId: string, watch: Watch): Promise<PageRow[]> {
    const report = await this.library.readPagingList(branchId, watch);
    return this.database.transact(async (transaction) => {
      const merged = mergeReport(await this.rows(transaction), report, Date.now());
      await transaction.replace(this.pages, merged);
      return this.rows(transaction);
    });
  }

  /** Picks the copy for the given request. */
  pick(pageId: string, item: Item): Promise<Item> {
    return this.pickWhere((page, copy) => page.id === pageId && copy.id === item.id);
  }

  /** Picks the scanned copy for the first open request that it fills. */
  pickScanned(spellings: Spellings): Promise<Item> {
    const keys = scanKeys(spellings);
    return this.pickWhere((_, copy) => itemKeys(copy).some((key) => keys.includes(key)));
  }

  /** A pick that failed has filled nothing, so a new one takes its place. */
  private pickWhere(test: (page: Page, copy: Item) => boolean): Promise<Item> {
    return this.database.transact(async (transaction) => {
      const pages = (await transaction.read(this.pages)).all;
      const jobs = (await transaction.read(this.lane.table)).all.filter((job) => !job.problem);
      const matches = pageRows(pages, jobs).flatMap(({ page, copies, state }) =>
        copies.filter((copy) => test(page, copy)).map((item) => ({ pageId: page.id, item, state })),
      );
      const open = matches.find(({ state }) => state.kind === "open");
      if (!open) throw new ProblemError(matches.length > 0 ? "alreadyPicked" : "notPaged");
      await this.lane.take(
        transaction,
        ({ work }) => work.pageId === open.pageId || work.item.id === open.item.id,
      );
      await this.lane.add(transaction, [{ pageId: open.pageId, item: open.item }]);
      return open.item;
    });
  }

  private async rows(transaction: Transaction): Promise<PageRow[]> {
    const pages = await transaction.read(this.pages);
    return pageRows(pages.all, (await transaction.read(this.lane.table)).all);
  }

  /** A pick is a check-in, which would end a loan made since the report. So it reads first. */
  private async send({ work }: Job<PagePick>): Promise<Settle<PagePick>> {
    const item = soleHolder(work.item, await this.library.findItems(barcodesOf([work.item])));
    if (typeof item === "string") throw new ProblemError(item);
    if (item.status.kind === "onLoan") throw new ProblemError("lentSincePaged");

    // One that is on its way was checked in already, perhaps by a try whose reply was lost.
    const now = await (isAway(item) ? this.library.locate(item.id) : this.library.checkIn(item));
    if (now.routing.kind === "stillOnLoan") throw new ProblemError("lentSincePaged");
    const picked = { ...now, at: new Date().toISOString() };
    return (transaction) =>
      transaction.edit(this.pages, (page) =>
        page.id === work.pageId ? { ...page, picked } : page,
      );
  }
}
