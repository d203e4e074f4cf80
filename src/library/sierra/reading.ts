import pLimit from "p-limit";
import type { Progress, Watch } from "@/library/library-api";
import { pause } from "@/pacing/abortable";
import { BACKGROUND_IN_FLIGHT, type Call, type Session } from "@/library/sierra/session";
import type { Reply } from "@/library/sierra/transport";
import { problemOf, type Problem } from "@/problems/problem";

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;
/** How long one step may wait in all. A rate limit's window can be a minute. */
const FAULT_PATIENCE_MS = 16_000;
const RATE_LIMIT_PATIENCE_MS = 120_000;
const TIMEOUTS_BORNE = 2;

export interface Manner {
  /** Waits out faults that pass. Otherwise the first one ends the reading. */
  isPatient: boolean;
  isBackground: boolean;
}

export const LONG: Manner = { isPatient: true, isBackground: true };
const AT_ONCE: Manner = { isPatient: false, isBackground: false };

/** The requests behind one call of `LibraryApi`. They share its watch, its pace and its failure. */
export class Reading {
  /** The rows to ask for at a time, on paths that have timed out. */
  private readonly sizes = new Map<string, number>();
  private wasAnswered = false;
  private failure: { error: unknown } | undefined;

  constructor(
    private readonly session: Session,
    private readonly watch: Watch = {},
    private readonly manner = AT_ONCE,
  ) {}

  send(call: Call): Promise<Reply> {
    const { signal, background } = this.watch;
    return this.session.read({
      ...call,
      signal,
      background: background || this.manner.isBackground,
    });
  }

  report(progress: Progress): void {
    if (!this.failure) this.watch.onProgress?.(progress);
  }

  /** Runs `read` for up to `most` rows: again after a fault that may pass, and for fewer after a timeout. */
  async step<T>(path: string, most: number, read: (rows: number) => Promise<T>): Promise<T> {
    let waitedMs = 0;
    let timeouts = 0;
    for (;;) {
      if (this.failure) throw this.failure.error;
      const rows = Math.min(most, this.sizes.get(path) ?? most);
      const startedAt = Date.now();
      try {
        const result = await read(rows);
        this.wasAnswered = true;
        const hadTimeToSpare = Date.now() - startedAt < this.session.timeoutMs / 3;
        if (rows < most && hadTimeToSpare) this.sizes.set(path, 2 * rows);
        return result;
      } catch (error) {
        const problem = problemOf(error);
        if (problem.values.cause === "timeout") {
          timeouts += 1;
          const mayPass = rows > 1 || this.wasAnswered;
          if (!this.manner.isPatient || !mayPass || timeouts > TIMEOUTS_BORNE) this.giveUp(error);
          this.sizes.set(path, Math.ceil(rows / 4));
        } else {
          const pauseMs = this.pauseAfter(problem, waitedMs) ?? this.giveUp(error);
          waitedMs += pauseMs;
          await pause(pauseMs, this.watch.signal);
        }
      }
    }
  }

  /** Results keep the batches' order. */
  async batches<Key, T>(batches: Key[][], read: (batch: Key[]) => Promise<T[]>): Promise<T[]> {
    const limit = pLimit(BACKGROUND_IN_FLIGHT);
    const total = batches.reduce((sum, batch) => sum + batch.length, 0);
    let done = 0;
    const results = batches.map((batch) =>
      limit(async () => {
        const rows = await read(batch);
        done += batch.length;
        this.report({ done, total });
        return rows;
      }),
    );
    return (await Promise.all(results)).flat();
  }

  private giveUp(error: unknown): never {
    this.failure ??= { error };
    throw error;
  }

  /** Null when waiting is of no use. A server that was never reached is reported at once. */
  private pauseAfter({ code, values }: Problem, waitedMs: number): number | null {
    const isRateLimit = values.cause === "rateLimit";
    const mayPass =
      isRateLimit || code === "serverFault" || (code === "unreachable" && this.wasAnswered);
    const backOffMs = Math.min(waitedMs + FIRST_PAUSE_MS, LONGEST_PAUSE_MS);
    const pauseMs = Math.max(backOffMs, Number(values.retryAfterMs ?? 0));
    const patienceMs = isRateLimit ? RATE_LIMIT_PATIENCE_MS : FAULT_PATIENCE_MS;
    return this.manner.isPatient && mayPass && waitedMs + pauseMs <= patienceMs ? pauseMs : null;
  }
}
