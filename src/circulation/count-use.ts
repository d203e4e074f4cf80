import pLimit from "p-limit";
import { whyUnknown, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScan } from "@/catalog/match-scans";
import { itemKeys, scanKey, scanKeys } from "@/catalog/same-barcode";
import { beginAction, failed, redoOf, type Action } from "@/circulation/action";
import { raiseCount } from "@/circulation/raise-count";
import { Results } from "@/circulation/results";
import { asksWhichItem, isJobOf, isRepeatOf, useSchema, type Use } from "@/circulation/use";
import type { LibraryApi } from "@/library/library-api";
import type { PatronCards } from "@/lists/patron-cards";
import { ProblemError } from "@/problems/problem";
import type { Database, Transaction } from "@/storage/database";
import type { Job, Lane, Settle } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

interface Counting {
  /** The scan's line in the log. */
  begun?: Action;
  asksIfRepeat?: boolean;
}

/** In-library use: each scan is one, sent through the queue in order. */
export class UseCounter {
  readonly lane: Lane<Use>;
  readonly results = new Results();
  /** Whether a scan is a repeat depends on the one before it being stored. */
  private readonly inTurn = pLimit(1);
  private last: { spellings: Spellings; item: Item | null } | null = null;

  constructor(
    private readonly database: Database,
    queue: Queue,
    private readonly library: LibraryApi,
    private readonly cards: PatronCards,
  ) {
    this.lane = queue.addLane({
      name: "uses",
      schema: useSchema,
      batchSize: 1,
      mayBeDone: (use) => use.countBefore !== null,
      send: ([job]) => this.send(job),
    });
    this.lane.status.subscribe(() => this.tellWaiting());
  }

  /** Counts a use, or asks first when it is the last use's item again. The result goes to the log. */
  scan(spellings: Spellings): Promise<void> {
    const begun = beginAction(spellings);
    // Scanning an unsaved use again at once is a retry, and no second use.
    const [newest] = this.results.log;
    if (newest && redoOf(newest) && newest.barcode === begun.barcode) {
      this.results.drop((action) => action === newest);
    }
    return this.countAndLog(spellings, { begun, asksIfRepeat: true });
  }

  /** Staff's answer to "Count this item again?". */
  async answerRepeat({ id, outcome }: Action, counts: boolean): Promise<void> {
    if (outcome.kind !== "repeat" || !this.results.log.some((open) => open.id === id)) return;
    this.results.drop((open) => open.id === id);
    if (counts) await this.countAndLog(outcome.spellings);
  }

  /** Stores one use, and never a patron's card. Later scans pass one that the server must check first. */
  async count(
    spellings: Spellings,
    { begun = beginAction(spellings), asksIfRepeat }: Counting = {},
  ): Promise<void> {
    await this.cards.refuseCard(spellings);
    await this.inTurn(async () => {
      if (asksIfRepeat && this.isLastAgain(spellings)) return this.askAgain(begun, spellings);
      await this.database.transact((transaction) =>
        this.enqueue(transaction, { spellings, candidates: [], countBefore: null }, begun),
      );
      this.last = { spellings, item: null };
    });
  }

  /** Counts one scan of a shared barcode. The question stays while more wait behind it. */
  choose(jobId: string, item: Item): Promise<void> {
    return this.database.transact(async (transaction) => {
      const job = (await transaction.read(this.lane.table)).find(({ id }) => id === jobId);
      if (!job) return;
      const { spellings, scans = 1 } = job.work;
      if (scans > 1) await this.lane.amend(transaction, jobId, { scans: scans - 1 });
      else await this.lane.take(transaction, new Set([jobId]));
      const use = { spellings, candidates: [item], countBefore: null };
      await this.enqueue(transaction, use, beginAction(spellings));
    });
  }

  /** Staff have decided that a use whose outcome is unknown was not counted. */
  countAnyway(jobId: string): Promise<void> {
    return this.database.transact(async (transaction) => {
      for (const { work } of await this.lane.take(transaction, new Set([jobId]))) {
        await this.enqueue(
          transaction,
          { ...work, countBefore: null },
          beginAction(work.spellings),
        );
      }
    });
  }

  private isLastAgain(spellings: Spellings): boolean {
    const last = this.last?.spellings ?? this.lane.table.saved?.findLast()?.work.spellings;
    if (last && scanKey(last) === scanKey(spellings)) return true;
    const keys = this.last?.item ? itemKeys(this.last.item) : [];
    return scanKeys(spellings).some((key) => keys.includes(key));
  }

  /** One barcode has one open question, which each further scan brings to the top. */
  private askAgain(begun: Action, spellings: Spellings): void {
    const open = this.lane.table.saved?.find((job) => asksWhichItem(job, spellings));
    this.results.drop((action) => isRepeatOf(action, spellings) || isJobOf(action, open?.id));
    this.results.tell(
      open
        ? { ...begun, outcome: { kind: "queued", jobId: open.id, waiting: false } }
        : { ...begun, item: this.last?.item ?? null, outcome: { kind: "repeat", spellings } },
    );
  }

  private countAndLog(
    spellings: Spellings,
    { begun = beginAction(spellings), asksIfRepeat }: Counting = {},
  ): Promise<void> {
    this.results.put(begun);
    return this.count(spellings, { begun, asksIfRepeat }).catch((error: unknown) =>
      this.results.tell({ ...begun, outcome: failed(error, () => this.countAndLog(spellings)) }),
    );
  }

  private async enqueue(transaction: Transaction, use: Use, begun: Action): Promise<void> {
    for (const { id: jobId } of await this.lane.add(transaction, [use])) {
      transaction.whenSaved.push(() => {
        this.results.put({ ...begun, outcome: { kind: "queued", jobId, waiting: false } });
        this.tellWaiting();
      });
    }
  }

  /** While the server holds the lane up, "waiting" is all the result that a scan can get. */
  private tellWaiting(): void {
    if (!this.lane.status.getState().holdUp) return;
    for (const action of this.results.log) {
      const { outcome } = action;
      if (outcome.kind !== "queued" || outcome.waiting) continue;
      if (this.lane.table.saved?.findLast(({ id }) => id === outcome.jobId)?.problem === null) {
        this.results.tell({ ...action, outcome: { ...outcome, waiting: true } });
      }
    }
  }

  private async send(job: Job<Use>): Promise<Settle<Use>> {
    const { spellings, candidates } = job.work;
    const { barcode, items } =
      candidates.length === 1
        ? { barcode: "", items: candidates }
        : await matchScan(spellings, (barcodes) => this.library.findItems(barcodes));
    const [item, another] = items;
    if (another) return this.askWhichItem(job, items);
    if (!item) {
      const error = new ProblemError(whyUnknown(barcode));
      if (error.problem.code !== "patronCard") throw error;
      // A failed job would keep the card's number in storage.
      return this.logging(job, { item: null, outcome: failed(error) });
    }
    if (this.last && scanKey(this.last.spellings) === scanKey(spellings)) this.last.item = item;
    const { database, lane, library } = this;
    const count = await raiseCount({ database, lane, library }, job, item);
    return this.logging(job, { item, outcome: { kind: "counted", count } });
  }

  /** The use takes over the barcode's open question, with the scans that wait behind it. */
  private async askWhichItem({ id, work }: Job<Use>, candidates: Item[]): Promise<never> {
    await this.database.transact(async (transaction) => {
      const earlier = await this.lane.take(transaction, (job) =>
        asksWhichItem(job, work.spellings),
      );
      const scans = earlier.reduce((sum, job) => sum + (job.work.scans ?? 1), work.scans ?? 1);
      await this.lane.amend(transaction, id, { candidates, scans });
    });
    this.results.drop((action) => isRepeatOf(action, work.spellings));
    throw new ProblemError("barcodeShared");
  }

  private logging({ id, work }: Job<Use>, result: Pick<Action, "item" | "outcome">): Settle<Use> {
    return async (transaction) => {
      transaction.whenSaved.push(() => {
        const queued = this.results.log.find((action) => isJobOf(action, id));
        const action = { ...(queued ?? beginAction(work.spellings)), ...result };
        // A backlog that drains would sound over the book in hand.
        const isAwaited = queued?.outcome.kind === "queued" && !queued.outcome.waiting;
        if (isAwaited || result.outcome.kind === "failed") this.results.tell(action);
        else this.results.put(action);
      });
    };
  }
}
