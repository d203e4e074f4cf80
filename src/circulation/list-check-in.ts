import { createStore } from "zustand/vanilla";
import type { Item } from "@/catalog/item";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import { failed, type Action } from "@/circulation/action";
import { checkInItem } from "@/circulation/check-in";
import { obstacleToCheckIn, rereadItem } from "@/circulation/check-in-guard";
import type { LibraryApi, Progress } from "@/library/library-api";
import type { ListTables } from "@/lists/list-tables";
import { pause } from "@/pacing/abortable";
import { problemOf, ProblemError, type Problem, type ProblemCode } from "@/problems/problem";

const SERVER_GONE: ReadonlySet<ProblemCode> = new Set([
  "unreachable",
  "outcomeUnknown",
  "signedOut",
]);

/** A rate limit that names no time is given this long, and one item waits out this many. */
const RATE_LIMIT = { pauseMs: 15_000, borne: 8 };

/** The items as the library has them now. */
interface Plan {
  ready: Item[];
  /** On loan, in transit or on the hold shelf. A check-in would end that. */
  away: Item[];
  impossible: Action[];
}

export interface Reading {
  step: "reading";
  progress: Progress | null;
  problem: Problem | null;
}

export interface Asking extends Plan {
  step: "asking";
  includeAway: boolean;
}

export interface Checking {
  step: "checking";
  pace: "running" | "stopping" | "ended";
  total: number;
  /** The failures, then the rest, each in the order tried. */
  failures: Action[];
  done: Action[];
  /** A badge that could not be saved. */
  problem: Problem | null;
}

export function chosenItems({ ready, away, includeAway }: Asking): Item[] {
  return includeAway ? ready.concat(away) : ready;
}

function planOf(items: Item[], found: ReadonlyMap<string, Item[]>): Plan {
  const plan: Plan = { ready: [], away: [], impossible: [] };
  for (const item of items) {
    const now = soleHolder(item, found);
    if (typeof now === "string") {
      const outcome = failed(new ProblemError(now));
      plan.impossible.push({ id: item.id, barcode: item.barcode, item, outcome });
    } else {
      plan[obstacleToCheckIn(now) ? "away" : "ready"].push(now);
    }
  }
  return plan;
}

/** One check-in from a list: it reads the items, asks, and then checks them in one by one. */
export class ListCheckInRun {
  readonly state = createStore<Reading | Asking | Checking>(() => ({
    step: "reading",
    progress: null,
    problem: null,
  }));
  private work = new AbortController();

  constructor(
    private readonly tables: ListTables,
    private readonly library: LibraryApi,
    private readonly listId: string,
    private readonly items: Item[],
  ) {}

  /** A list can be old, so staff are asked about its items as they are now. */
  async read(): Promise<void> {
    if (this.state.getState().step !== "reading") return;
    const signal = this.begin();
    const show = (state: Reading | Asking): void => {
      if (!signal.aborted) this.state.setState(state, true);
    };
    function onProgress(progress: Progress | null): void {
      show({ step: "reading", progress, problem: null });
    }
    onProgress(null);
    try {
      const found = await this.library.findItems(barcodesOf(this.items), { signal, onProgress });
      show({ step: "asking", includeAway: false, ...planOf(this.items, found) });
    } catch (error) {
      show({ step: "reading", progress: null, problem: problemOf(error) });
    }
  }

  includeAway(includeAway: boolean): void {
    const state = this.state.getState();
    if (state.step === "asking") this.state.setState({ ...state, includeAway });
  }

  /** Ends when stopped, when the server is gone or when a badge cannot be saved. */
  async confirm(): Promise<void> {
    const asked = this.state.getState();
    if (asked.step !== "asking") return;
    const signal = this.begin();
    const items = chosenItems(asked);
    const begun = { total: items.length, failures: [], done: [], problem: null };
    this.state.setState({ step: "checking", pace: "running", ...begun }, true);

    for (const item of items) {
      const result = await this.checkIn(item, signal);
      if (!result) break;
      const action = { id: item.id, barcode: item.barcode, ...result };
      const { outcome } = action;
      if (outcome.kind === "checkedIn" && outcome.routing.kind !== "stillOnLoan") {
        const problem = await this.saveBadge(item.id).then(() => null, problemOf);
        this.change(({ done }) => ({ done: [...done, action], problem }));
        if (problem) break;
      } else {
        this.change(({ failures }) => ({ failures: [...failures, action] }));
        if (outcome.kind === "failed" && SERVER_GONE.has(outcome.problem.code)) break;
      }
      if (signal.aborted) break;
    }
    this.change(() => ({ pace: "ended" }));
  }

  /** A check-in that has been sent still gets its card and its badge. */
  stop(): void {
    this.work.abort();
    this.change(({ pace }) => ({ pace: pace === "running" ? "stopping" : pace }));
  }

  private begin(): AbortSignal {
    this.work.abort();
    this.work = new AbortController();
    return this.work.signal;
  }

  private change(change: (state: Checking) => Partial<Checking>): void {
    const state = this.state.getState();
    if (state.step === "checking") this.state.setState({ ...state, ...change(state) });
  }

  /** Null when it was stopped before anything was sent. */
  private async checkIn(
    agreed: Item,
    signal: AbortSignal,
    limitsMet = 0,
  ): Promise<Pick<Action, "item" | "outcome"> | null> {
    try {
      // Watched, so that one rate limit among a run's many reads does not end it.
      const item = await rereadItem(this.library, agreed, { signal });
      if (signal.aborted) return null;
      const obstacle = obstacleToCheckIn(item, agreed);
      if (obstacle) return { item, outcome: failed(new ProblemError(obstacle)) };
      const result = await checkInItem(this.library, item);
      const values = result.outcome.kind === "failed" ? result.outcome.problem.values : {};
      if (values.cause !== "rateLimit" || limitsMet === RATE_LIMIT.borne) return result;
      // Nothing was done. A colleague may lend the item during the pause, so it is read again.
      await pause(Number(values.retryAfterMs ?? RATE_LIMIT.pauseMs), signal);
      return await this.checkIn(agreed, signal, limitsMet + 1);
    } catch (error) {
      return signal.aborted ? null : { item: agreed, outcome: failed(error) };
    }
  }

  private saveBadge(itemId: string): Promise<void> {
    const checkedInAt = new Date().toISOString();
    return this.tables.database.transact((transaction) =>
      transaction.editByKey(this.tables.entries(this.listId), new Set([itemId]), (entry) => ({
        ...entry,
        checkedInAt,
      })),
    );
  }
}
