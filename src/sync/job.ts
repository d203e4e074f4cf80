import { z } from "zod";
import { problemSchema, type Problem } from "@/problems/problem";
import type { Transaction } from "@/storage/database";

export interface Job<Work> {
  id: string;
  work: Work;
  /** Set when the job has failed. It then waits for staff, and those behind it go on. */
  problem: Problem | null;
}

export type Batch<Work> = [Job<Work>, ...Job<Work>[]];

/** Saves what came of the jobs that are still queued, in the transaction that takes them off. */
export type Settle<Work> = (transaction: Transaction, jobs: Job<Work>[]) => Promise<void>;

/** A lane that sends one job at a time keeps strict order: each finishes or fails before the next. */
export interface LaneRules<Work> {
  name: string;
  schema: z.ZodType<Work>;
  /** The most jobs in one call of `send`. */
  batchSize: number;
  /** How many calls of `send` run side by side. Each succeeds or fails by itself. */
  atOnce?: number;
  /** Jobs that were just added go in the next batch, however long the backlog. */
  newestFirst?: boolean;
  /** Sending changes nothing on the server, so a job can be removed while it is under way. */
  readsOnly?: boolean;
  /** Runs again after an outage or a kill, so it must be safe to repeat. */
  send: (jobs: Batch<Work>) => Promise<Settle<Work>>;
  /** Whether what the job has saved of an earlier try says that it may be done already. */
  mayBeDone?: (work: Work) => boolean;
  /** Clears away what a job kept elsewhere, when staff remove it. */
  onRemove?: (transaction: Transaction, jobs: Job<Work>[]) => Promise<void> | void;
}

/** A problem that another version of the app stored, under a code that this one does not know. */
const foreignProblemSchema = problemSchema
  .extend({ code: z.string() })
  .transform(({ code, values }): Problem => ({
    code: "unexpected",
    values: { words: values.words ?? code },
  }));

export function jobSchema<Work>(work: z.ZodType<Work>): z.ZodType<Job<Work>> {
  return z.object({
    id: z.string(),
    work,
    problem: problemSchema.or(foreignProblemSchema).nullable(),
  });
}

export function isPending(job: Job<unknown>): boolean {
  return job.problem === null;
}
