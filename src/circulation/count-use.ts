import { createStore } from "zustand/vanilla";
import { mainSpelling, matchesFor, whyUnknown } from "@/catalog/barcode";
import type { Spellings } from "@/catalog/barcode";
import { type Item } from "@/catalog/item";
import { failed, type Action } from "@/circulation/action";
import { useSchema, type Use } from "@/circulation/use";
import { mayHaveLanded, type LibraryApi } from "@/library/library-api";
import type { PatronCards } from "@/lists/patron-cards";
import { problemOf, ProblemError } from "@/problems/problem";
import type { Database } from "@/storage/database";
import type { Job, Lane, Settle } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const LOG_LENGTH = 500;

export type { Use };

/** In-library use. The library has no call to add one, so a use is read, write, read back. */
export class UseCounter {
  readonly lane: Lane<Use>;
  /** The uses that were settled since the app started, newest first. */
  readonly settled = createStore<{ log: Action[] }>(() => ({ log: [] }));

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
      send: ([job]) => this.send(job),
    });
  }

  async count(spellings: Spellings): Promise<void> {
    await this.cards.refuseCard(spellings);
    await this.database.transact((transaction) =>
      this.lane.add(transaction, [{ spellings, candidates: [], countBefore: null }]),
    );
  }

  async choose(jobId: string, item: Item): Promise<void> {
    await this.amend(jobId, { candidates: [item] });
    await this.lane.retry((job) => job.id === jobId);
  }

  async countAnyway(jobId: string): Promise<void> {
    await this.amend(jobId, { countBefore: null });
    await this.lane.retry((job) => job.id === jobId);
  }

  private amend(jobId: string, change: Partial<Use>): Promise<void> {
    return this.database.transact((transaction) => this.lane.amend(transaction, jobId, change));
  }

  private async send({ id, work }: Job<Use>): Promise<Settle<Use>> {
    const barcode = mainSpelling(work.spellings);
    const candidates =
      work.candidates.length === 1
        ? work.candidates
        : matchesFor(work.spellings, await this.library.findItems(work.spellings));
    const [item, another] = candidates;
    if (another) {
      await this.amend(id, { candidates });
      throw new ProblemError("barcodeShared");
    }
    if (!item) {
      const error = new ProblemError(whyUnknown(barcode));
      if (error.problem.code !== "patronCard") throw error;
      // A failed job would keep the card's number in storage.
      return this.logging({ id, barcode: "", item: null, outcome: failed(error) });
    }
    const count = await this.raise(id, item, work.countBefore);
    return this.logging({ id, barcode, item, outcome: { kind: "counted", count } });
  }

  private async raise(jobId: string, item: Item, countBefore: number | null): Promise<number> {
    const count = await this.library.readUseCount(item.id);
    if (countBefore !== null && count > countBefore) return count;

    await this.database.transact(async (transaction) => {
      // A failed use of this item that has not raised the count must not take this one for its own.
      await transaction.edit(this.lane.table, (job) =>
        job.work.candidates[0]?.id === item.id && job.work.countBefore === count
          ? { ...job, work: { ...job.work, countBefore: null } }
          : job,
      );
      await this.lane.amend(transaction, jobId, { candidates: [item], countBefore: count });
    });
    try {
      await this.library.writeUseCount(item.id, count + 1);
    } catch (error) {
      // Nothing was written, so the next try must not take somebody else's use for its own.
      if (!mayHaveLanded(problemOf(error))) await this.amend(jobId, { countBefore: null });
      throw error;
    }
    const after = await this.library.readUseCount(item.id);
    if (after > count) return after;
    await this.amend(jobId, { countBefore: null });
    throw new ProblemError("countNotConfirmed");
  }

  private logging(action: Action): Settle<Use> {
    return async (transaction) => {
      transaction.whenSaved.push(() =>
        this.settled.setState(({ log }) => ({ log: [action, ...log].slice(0, LOG_LENGTH) })),
      );
    };
  }
}
