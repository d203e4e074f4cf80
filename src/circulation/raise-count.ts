import type { Item } from "@/catalog/item";
import type { Use } from "@/circulation/use";
import { mayHaveLanded, type LibraryApi } from "@/library/library-api";
import { problemOf, ProblemError } from "@/problems/problem";
import type { Database } from "@/storage/database";
import type { Job, Lane } from "@/sync/lane";

/** Within this time, a count that has risen since a lost write is taken to be that write's doing. */
const CHECK_WITHIN_MS = 60_000;

interface Parts {
  database: Database;
  lane: Lane<Use>;
  library: LibraryApi;
}

/** The library has no call to add one, so a use is read, write, read back. Gives the new count. */
export async function raiseCount(
  { database, lane, library }: Parts,
  { id, work }: Job<Use>,
  item: Item,
): Promise<number> {
  function amend(change: Partial<Use>): Promise<void> {
    return database.transact((transaction) => lane.amend(transaction, id, change));
  }

  const count = await library.readUseCount(item.id);
  const { countBefore, sentAt = 0, accepted } = work;
  if (countBefore !== null && count > countBefore) {
    if (accepted || Math.abs(Date.now() - sentAt) <= CHECK_WITHIN_MS) return count;
    throw new ProblemError("countUnknown", { before: countBefore, now: count });
  }

  await database.transact(async (transaction) => {
    // A failed use of this item that has not raised the count must not take this one for its own.
    await transaction.edit(lane.table, (job) =>
      job.work.candidates[0]?.id === item.id && job.work.countBefore === count
        ? { ...job, work: { ...job.work, countBefore: null } }
        : job,
    );
    const attempt = { countBefore: count, sentAt: Date.now(), accepted: false };
    await lane.amend(transaction, id, { candidates: [item], ...attempt });
  });
  await library.writeUseCount(item.id, count + 1).catch(async (error: unknown) => {
    // Nothing was written, so the next try must not take somebody else's use for its own.
    if (!mayHaveLanded(problemOf(error))) await amend({ countBefore: null });
    throw error;
  });
  const after = await library.readUseCount(item.id).catch(async (error: unknown) => {
    await amend({ accepted: true });
    throw error;
  });
  if (after > count) return after;
  await amend({ countBefore: null });
  throw new ProblemError("countNotConfirmed");
}
