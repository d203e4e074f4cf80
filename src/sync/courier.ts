import { createStore } from "zustand/vanilla";
import { problemOf, ProblemError, type Problem, type ProblemCode } from "@/problems/problem";
import { BackOff } from "@/sync/back-off";
import type { Batch, LaneRules, Settle } from "@/sync/job";
import { Suspects } from "@/sync/suspects";

/** These say nothing about the job itself, so it keeps its place. */
const PASSING: ReadonlySet<ProblemCode> = new Set([
  "unreachable",
  "outcomeUnknown",
  "signedOut",
  "saveFailed",
  "readFailed",
]);

/** The reply was lost on its way, or could not be saved. */
const IN_DOUBT: ReadonlySet<ProblemCode> = new Set(["outcomeUnknown", "saveFailed"]);

/** A batch that took longer would run into the timeout at twice the size. */
const BRISK_MS = 5000;

/** A harmless request, to see whether the server answers anything at all. */
export type Probe = () => Promise<unknown>;

export type Delivered<Work> = { batch: Batch<Work>; settle: Settle<Work> };
type Undelivered<Work> = { batch: Batch<Work>; problem: Problem };

/** The stored side of a lane. */
export interface Depot<Work> {
  /** The next batches, of up to `size` jobs that are `wanted`. They are under way until `release`. */
  claim(size: number, wanted: (id: string) => boolean): Promise<Batch<Work>[]>;
  has(wanted: (id: string) => boolean): boolean;
  settle(delivered: Delivered<Work>[]): Promise<void>;
  fail(id: string, problem: Problem): Promise<void>;
  release(inDoubt: string[]): void;
}

/** Takes a lane's jobs to the server, at a pace that the server can bear. */
export class Courier<Work> {
  /** Why the lane is held up, until a job gets through. */
  readonly status = createStore<{ holdUp: Problem | null }>(() => ({ holdUp: null }));
  /** Whether a backlog is on the move, its short pauses included. */
  readonly backlog = createStore(() => ({ draining: false }));
  private readonly suspects = new Suspects();
  private readonly backOff = new BackOff(() => this.wake());
  private size: number;
  private running = false;
  private again: "added" | "woken" | null = null;
  private stopped = false;
  /** The server takes nothing just now, so a new job is no reason to ask it at once. */
  private serverDown = false;

  constructor(
    private readonly rules: LaneRules<Work>,
    private readonly depot: Depot<Work>,
    private readonly probe: Probe,
  ) {
    this.size = rules.batchSize;
  }

  wake(): void {
    this.backOff.cancel();
    this.suspects.nextTurn();
    this.again = "woken";
    if (!this.running) void this.run();
  }

  jobAdded(): void {
    if (this.serverDown) return this.backOff.hurry();
    if (this.depot.has(this.isWorthTrying)) this.holdUp(null);
    this.again ??= "added";
    if (!this.running) void this.run();
  }

  /** The hold-up may have gone with them. */
  jobsLeft(ids: string[]): void {
    const hadSuspects = this.suspects.fault !== null;
    for (const id of ids) this.suspects.forget(id);
    if (this.running || !this.status.getState().holdUp) return;
    if ((hadSuspects && !this.suspects.fault) || !this.depot.has(() => true)) this.wake();
  }

  stop(): void {
    this.stopped = true;
    this.backOff.cancel();
  }

  private readonly isWorthTrying = (id: string): boolean => this.suspects.isWorthTrying(id);
  private readonly hasTurn = (id: string): boolean => this.suspects.hasTurn(id);

  private holdUp(holdUp: Problem | null): void {
    if (holdUp !== this.status.getState().holdUp) this.status.setState({ holdUp });
  }

  private async run(): Promise<void> {
    this.running = true;
    while (!this.stopped && (this.again === "woken" || (this.again && !this.serverDown))) {
      this.again = null;
      const outage = await this.drain().then(() => null, problemOf);
      this.serverDown = outage !== null;
      this.holdUp(outage ?? this.suspects.fault);
    }
    this.running = false;

    const { holdUp } = this.status.getState();
    const givesHope = holdUp?.values.cause === "rateLimit" || (holdUp && !this.backOff.isAtLongest);
    if (!givesHope) this.backlog.setState({ draining: false });
    if (holdUp && !this.stopped) return this.backOff.pause(Number(holdUp.values.retryAfterMs ?? 0));
    this.backOff.cancel();
    this.backOff.reset();
  }

  /** Throws when the server takes nothing. */
  private async drain(): Promise<void> {
    const { depot, suspects } = this;
    while (!this.stopped) {
      const wanted = depot.has(this.isWorthTrying) ? this.isWorthTrying : this.hasTurn;
      const round = await depot.claim(this.size, wanted);
      if (round.length === 0) break;
      await this.send(round);
      if (!suspects.looksLikeOutage) continue;
      if (suspects.fault && depot.has(this.isWorthTrying)) throw errorOf(suspects.fault);
      break;
    }
    if (this.stopped || !suspects.needsWitness) return;
    // No other job is left to show whether the server works.
    const problem = await this.probe().then(() => null, problemOf);
    if (problem && (PASSING.has(problem.code) || problem.code === "serverFault")) {
      throw errorOf(problem);
    }
    suspects.serverAnswered();
  }

  private async send(round: Batch<Work>[]): Promise<void> {
    const began = Date.now();
    const delivered: Delivered<Work>[] = [];
    const undelivered: Undelivered<Work>[] = [];
    try {
      await Promise.all(
        round.map(async (batch) => {
          try {
            delivered.push({ batch, settle: await this.rules.send(batch) });
          } catch (error) {
            undelivered.push({ batch, problem: problemOf(error) });
          }
        }),
      );
      const unsaved = await this.save(delivered);
      undelivered.push(...unsaved);
      for (const setback of undelivered) await this.judge(setback);
      if (delivered.length > unsaved.length) this.gotThrough();
    } finally {
      const inDoubt = undelivered.filter(({ problem }) => IN_DOUBT.has(problem.code));
      this.depot.release(inDoubt.flatMap(({ batch }) => batch.map(({ id }) => id)));
    }

    const outage = undelivered.find(({ problem }) => PASSING.has(problem.code));
    if (outage && !isTooBig(outage)) throw errorOf(outage.problem);
    if (outage) this.holdUp(outage.problem);
    const wasFull = round.some((batch) => batch.length === this.size);
    if (wasFull && undelivered.length === 0 && Date.now() - began < BRISK_MS) {
      this.size = Math.min(this.size * 2, this.rules.batchSize);
    }
  }

  /** Saves them together, or else one by one. Returns those that could not be saved. */
  private async save(delivered: Delivered<Work>[]): Promise<Undelivered<Work>[]> {
    if (delivered.length === 0) return [];
    const problem = await this.depot.settle(delivered).then(() => null, problemOf);
    if (!problem) return [];
    if (delivered.length === 1) return delivered.map(({ batch }) => ({ batch, problem }));
    return (await Promise.all(delivered.map((one) => this.save([one])))).flat();
  }

  private async judge(setback: Undelivered<Work>): Promise<void> {
    const { batch, problem } = setback;
    const isFault = problem.code === "serverFault";
    if (PASSING.has(problem.code) && !isTooBig(setback)) return;
    if (batch.length > 1) {
      // Halving finds the one refused job. After a fault, one job alone shows if anything works.
      this.size = isFault ? 1 : Math.ceil(batch.length / 2);
    } else if (!isFault || this.suspects.accuse(batch[0].id, problem)) {
      await this.depot.fail(batch[0].id, problem);
      if (isFault) this.backOff.reset();
      else this.gotThrough();
    }
  }

  private gotThrough(): void {
    this.suspects.serverAnswered();
    this.serverDown = false;
    this.backOff.reset();
    this.holdUp(null);
    const draining = this.depot.has(this.isWorthTrying);
    if (draining && !this.backlog.getState().draining) this.backlog.setState({ draining });
  }
}

function isTooBig({ batch, problem }: Undelivered<unknown>): boolean {
  return batch.length > 1 && problem.code === "unreachable" && problem.values.cause === "timeout";
}

function errorOf({ code, values }: Problem): ProblemError {
  return new ProblemError(code, values);
}
