import { z } from "zod";
import { problemOf, problemSchema, type Problem, type ProblemCode } from "@/problems/problem";
import type { Database, Table, Transaction } from "@/storage/database";
import { newId } from "@/storage/id";
import { createStore } from "zustand/vanilla";

export interface Job<Work> {
  id: string;
  work: Work;
  /** Set when the job has failed. It then waits for staff, and those behind it go on. */
  problem: Problem | null;
}

/** Saves what came of the jobs that are still queued, in the transaction that takes them off. */
export type Settle<Work> = (transaction: Transaction, jobs: Job<Work>[]) => Promise<void>;

export interface LaneRules<Work> {
  name: string;
  schema: z.ZodType<Work>;
  batchSize: number;
  /** Runs again after an outage or a kill, so it must be safe to repeat. */
  send: (jobs: [Job<Work>, ...Job<Work>[]]) => Promise<Settle<Work>>;
}

/** These say nothing about the job itself, so it keeps its place. */
const PASSING: ReadonlySet<ProblemCode> = new Set([
  "unreachable",
  "outcomeUnknown",
  "serverFault",
  "signedOut",
  "saveFailed",
  "readFailed",
]);

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 15_000;

/** The queue's jobs of one kind, sent in order. */
export class Lane<Work> {
  readonly table: Table<Job<Work>>;
  /** Why the lane is held up, until a job gets through. */
  readonly status = createStore<{ holdUp: Problem | null }>(() => ({ holdUp: null }));
  private running = false;
  private wokenAgain = false;
  private stopped = false;
  private pauseMs = FIRST_PAUSE_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: Database,
    private readonly rules: LaneRules<Work>,
  ) {
    const job = z.object({ id: z.string(), work: rules.schema, problem: problemSchema.nullable() });
    this.table = database.table(`queue/${rules.name}`, job);
  }

  async add(transaction: Transaction, works: Work[]): Promise<Job<Work>[]> {
    const jobs = works.map((work) => ({ id: newId(), work, problem: null }));
    await transaction.append(this.table, jobs);
    transaction.whenSaved.push(() => this.wake());
    return jobs;
  }

  amend(transaction: Transaction, id: string, change: Partial<Work>): Promise<void> {
    return transaction.edit(this.table, (job) =>
      job.id === id ? { ...job, work: { ...job.work, ...change } } : job,
    );
  }

  /** Failed jobs go to the back: a job that is half done must finish before any other starts. */
  retry(test: (job: Job<Work>) => boolean = () => true): Promise<void> {
    return this.database.transact(async (transaction) => {
      const failed = await this.take(transaction, (job) => job.problem !== null && test(job));
      const again = failed.map((job) => ({ ...job, problem: null }));
      await transaction.append(this.table, again);
      transaction.whenSaved.push(() => this.wake());
    });
  }

  async remove(id: string): Promise<void> {
    await this.database.transact((transaction) => this.take(transaction, (job) => job.id === id));
  }

  async take(transaction: Transaction, test: (job: Job<Work>) => boolean): Promise<Job<Work>[]> {
    const taken: Job<Work>[] = [];
    await transaction.edit(this.table, (job) => {
      if (!test(job)) return job;
      taken.push(job);
      return null;
    });
    return taken;
  }

  wake(): void {
    this.wokenAgain = true;
    if (!this.running) void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    this.running = true;
    clearTimeout(this.timer);
    let holdUp: Problem | null = null;
    while (this.wokenAgain && !this.stopped) {
      this.wokenAgain = false;
      holdUp = await this.drain().then(() => null, problemOf);
      this.status.setState({ holdUp });
    }
    this.running = false;
    if (holdUp && !this.stopped) this.timer = setTimeout(() => this.wake(), this.pauseMs);
    this.pauseMs = holdUp ? Math.min(this.pauseMs * 2, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
  }

  private async drain(): Promise<void> {
    let size = this.rules.batchSize;
    while (!this.stopped) {
      const rows = await this.database.load(this.table);
      const [first, ...others] = rows.first(size, (job) => job.problem === null);
      if (!first) return;
      try {
        await this.send([first, ...others]);
        size = this.rules.batchSize;
      } catch (error) {
        const problem = problemOf(error);
        if (PASSING.has(problem.code)) throw error;
        // Halving a refused batch finds the one job that the server objects to.
        size = Math.ceil((others.length + 1) / 2);
        if (others.length === 0) await this.fail(first.id, problem);
      }
      if (this.status.getState().holdUp) this.status.setState({ holdUp: null });
    }
  }

  private async send(jobs: [Job<Work>, ...Job<Work>[]]): Promise<void> {
    const settle = await this.rules.send(jobs);
    const ids = new Set(jobs.map((job) => job.id));
    await this.database.transact(async (transaction) => {
      await settle(transaction, await this.take(transaction, (job) => ids.has(job.id)));
    });
  }

  private fail(id: string, problem: Problem): Promise<void> {
    return this.database.transact((transaction) =>
      transaction.edit(this.table, (job) => (job.id === id ? { ...job, problem } : job)),
    );
  }
}
