import { createStore } from "zustand/vanilla";
import { ProblemError, type Problem } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import { newId } from "@/storage/id";
import { rowFilter, type Rows } from "@/storage/rows";
import { Courier, type Delivered, type Probe } from "@/sync/courier";
import { isPending, jobSchema, type Batch, type Job, type LaneRules } from "@/sync/job";

export type { Job, Settle } from "@/sync/job";

/** How many of the jobs added last may pass a backlog. */
const NEWCOMERS = 10;

/** Jobs by their ids, which costs the same in any lane, or by a test, which visits every job. */
type Choice<Work> = ReadonlySet<string> | ((job: Job<Work>) => boolean);

/** The queue's jobs of one kind. */
export class Lane<Work> {
  readonly table: Table<Job<Work>>;
  readonly status: Courier<Work>["status"];
  readonly backlog: Courier<Work>["backlog"];
  /** The jobs that may be changing something on the server right now. */
  readonly underWay = createStore<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));
  private readonly courier: Courier<Work>;
  /** Jobs that a try may have carried out. Failing or retrying one does not end the doubt. */
  private readonly inDoubt = new Set<string>();
  private readonly firstPending = rowFilter<Job<Work>>(isPending);
  private newcomers: string[] = [];
  /** Somebody waits for the newest job, so it does not travel with a full batch, which is slow. */
  private isAwaited = false;
  private lastRemoved: string | null = null;

  constructor(
    private readonly database: Database,
    private readonly rules: LaneRules<Work>,
    probe: Probe,
  ) {
    this.table = database.table(`queue/${rules.name}`, jobSchema(rules.schema), {
      keyOf: (job) => job.id,
    });
    this.courier = new Courier(
      rules,
      {
        claim: (size, wanted) => this.claim(size, wanted),
        has: (wanted) => !!this.table.saved && this.next(this.table.saved, 1, wanted).length > 0,
        settle: (delivered) => this.settle(delivered),
        fail: (id, problem) => database.transact((within) => this.fail(within, id, problem)),
        release: (inDoubt) => this.release(inDoubt),
      },
      probe,
    );
    this.status = this.courier.status;
    this.backlog = this.courier.backlog;
  }

  async add(transaction: Transaction, works: Work[]): Promise<Job<Work>[]> {
    const jobs = works.map((work) => ({ id: newId(), work, problem: null }));
    await transaction.append(this.table, jobs);
    transaction.whenSaved.push(() => {
      this.newcomers = this.newcomers.concat(jobs.map(({ id }) => id)).slice(-NEWCOMERS);
      this.isAwaited = jobs.length === 1 && !this.status.getState().holdUp;
      this.courier.jobAdded();
    });
    return jobs;
  }

  amend(transaction: Transaction, id: string, change: Partial<Work>): Promise<void> {
    return transaction.editByKey(this.table, new Set([id]), (job) => ({
      ...job,
      work: { ...job.work, ...change },
    }));
  }

  /** Failed jobs go to the back: a job that is half done must finish before any other starts. */
  retry(choice: Choice<Work> = () => true): Promise<void> {
    return this.database.transact(async (transaction) => {
      const again: Job<Work>[] = [];
      await this.edit(transaction, choice, (job) => {
        if (isPending(job)) return job;
        again.push({ ...job, problem: null });
        return null;
      });
      await transaction.append(this.table, again);
      transaction.whenSaved.push(() => this.wake());
    });
  }

  /**
   * Removing a job tells staff that it was not carried out. So one that is sent or under way
   * throws `beingSent`; one that may be done already first fails with `mayBeSent`, for staff to read.
   */
  remove(id: string): Promise<void> {
    return this.database.transact(async (transaction) => {
      const job = await this.find(transaction, id);
      const isSent = !job && !this.rules.readsOnly && id !== this.lastRemoved;
      if (isSent || this.underWay.getState().ids.has(id)) throw new ProblemError("beingSent");
      if (!job) return;
      if (isPending(job) && (this.inDoubt.has(id) || this.rules.mayBeDone?.(job.work))) {
        return this.fail(transaction, id, { code: "mayBeSent", values: {} });
      }
      await this.take(transaction, new Set([id]));
      await this.rules.onRemove?.(transaction, [job]);
      this.lastRemoved = id;
    });
  }

  async take(transaction: Transaction, choice: Choice<Work>): Promise<Job<Work>[]> {
    const taken: Job<Work>[] = [];
    await this.edit(transaction, choice, (job) => {
      taken.push(job);
      return null;
    });
    transaction.whenSaved.push(() => this.forget(taken.map(({ id }) => id)));
    return taken;
  }

  /** Reads the stored jobs. The app may have been killed while it was sending any of them. */
  async load(): Promise<void> {
    const jobs = await this.database.load(this.table);
    if (this.rules.readsOnly || this.rules.mayBeDone) return;
    for (const { id } of jobs.all) this.inDoubt.add(id);
  }

  /** Tries now, whatever pause the lane is in. */
  wake(): void {
    this.courier.wake();
  }

  stop(): void {
    this.courier.stop();
  }

  private async find(transaction: Transaction, id: string): Promise<Job<Work> | undefined> {
    let found: Job<Work> | undefined;
    await transaction.editByKey(this.table, new Set([id]), (job) => (found = job));
    return found;
  }

  private edit(
    transaction: Transaction,
    choice: Choice<Work>,
    edit: (job: Job<Work>) => Job<Work> | null,
  ): Promise<void> {
    return typeof choice === "function"
      ? transaction.edit(this.table, (job) => (choice(job) ? edit(job) : job))
      : transaction.editByKey(this.table, choice, edit);
  }

  private next(jobs: Rows<Job<Work>>, limit: number, wanted: (id: string) => boolean): Job<Work>[] {
    const { batchSize, atOnce = 1, newestFirst } = this.rules;
    if (batchSize * atOnce === 1) return this.firstPending(jobs, 1).filter(({ id }) => wanted(id));

    const newest = (newestFirst ? jobs.last(NEWCOMERS) : [])
      .filter((job) => isPending(job) && wanted(job.id) && this.newcomers.includes(job.id))
      .slice(-limit);
    const oldest = this.firstPending(
      jobs,
      limit - newest.length,
      (job) => wanted(job.id) && !newest.includes(job),
    );
    const isFull = oldest.length + newest.length === limit;
    return this.isAwaited && isFull && newest.length > 0 ? newest : [...oldest, ...newest];
  }

  /** A transaction, so that no job is both sent and removed. */
  private claim(size: number, wanted: (id: string) => boolean): Promise<Batch<Work>[]> {
    return this.database.transact(async (transaction) => {
      const { atOnce = 1, readsOnly } = this.rules;
      const jobs = this.next(await transaction.read(this.table), size * atOnce, wanted);
      this.isAwaited = false;
      if (!readsOnly && jobs.length > 0) {
        this.underWay.setState({ ids: new Set(jobs.map(({ id }) => id)) });
      }
      return jobs.flatMap((job, at): Batch<Work>[] =>
        at % size === 0 ? [[job, ...jobs.slice(at + 1, at + size)]] : [],
      );
    });
  }

  private release(inDoubt: string[]): void {
    if (this.rules.readsOnly) return;
    for (const id of inDoubt) this.inDoubt.add(id);
    this.underWay.setState({ ids: new Set() });
  }

  private settle(delivered: Delivered<Work>[]): Promise<void> {
    return this.database.transact(async (transaction) => {
      for (const { batch, settle } of delivered) {
        await settle(transaction, await this.take(transaction, new Set(batch.map(({ id }) => id))));
      }
    });
  }

  private fail(transaction: Transaction, id: string, problem: Problem): Promise<void> {
    transaction.whenSaved.push(() => this.courier.jobsLeft([id]));
    return transaction.editByKey(this.table, new Set([id]), (job) => ({ ...job, problem }));
  }

  private forget(ids: string[]): void {
    for (const id of ids) this.inDoubt.delete(id);
    this.courier.jobsLeft(ids);
  }
}
