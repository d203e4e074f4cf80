import { z } from "zod";
import { expectedSchema, type Expected } from "@/inventory/expected";
import type { InventoryResult } from "@/inventory/result";
import type { LibraryApi } from "@/library/library-api";
import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { listPrefix } from "@/lists/list-tables";
import { freeName } from "@/lists/names";
import { MAX_ENTRIES } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Table } from "@/storage/database";
import type { Lane } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const STAMPS_AT_ONCE = 20;

const stampSchema = z.object({
  listId: z.string(),
  itemId: z.string(),
  title: z.string(),
  at: z.string(),
});

export type Stamp = z.infer<typeof stampSchema>;

/** An inventory is a list, which holds its scans, and the items that were expected. */
export class Inventories {
  readonly expected: (listId: string) => Table<Expected>;
  /** The ids of the items whose inventory date the library has taken. */
  readonly stamped: (listId: string) => Table<string>;
  readonly lane: Lane<Stamp>;

  constructor(
    private readonly store: ListStore,
    queue: Queue,
    library: LibraryApi,
  ) {
    const { database } = store;
    this.expected = database.tablesOf((id) => `${listPrefix(id)}expected`, expectedSchema);
    this.stamped = database.tablesOf((id) => `${listPrefix(id)}stamped`, z.string());
    this.lane = queue.addLane({
      name: "stamps",
      schema: stampSchema,
      batchSize: STAMPS_AT_ONCE,
      send: async (batch) => {
        await Promise.all(batch.map(({ work }) => library.stampInventory(work.itemId, work.at)));
        return async (transaction, jobs) => {
          const listIds = new Set((await transaction.read(store.lists)).all.map(({ id }) => id));
          for (const { work } of jobs.filter((job) => listIds.has(job.work.listId))) {
            await transaction.append(this.stamped(work.listId), [work.itemId]);
          }
        };
      },
    });
  }

  /** Returns the id of the inventory's list. */
  start(name: string, expected: Expected[]): Promise<string> {
    return this.store.database.transact(async (transaction) => {
      if (expected.length === 0) throw new ProblemError("nothingExpected");
      if (expected.length > MAX_ENTRIES) throw new ProblemError("listFull", { limit: MAX_ENTRIES });
      const listId = await addList(transaction, this.store, "inventory", (taken) =>
        freeName(name, taken),
      );
      await transaction.append(this.expected(listId), expected);
      return listId;
    });
  }

  /** Queues the date of its scan for each found item that has not been sent. Nothing else changes. */
  send(listId: string, { found }: InventoryResult): Promise<void> {
    return this.store.database.transact(async (transaction) => {
      const handled = new Set((await transaction.read(this.stamped(listId))).all);
      for (const { work } of (await transaction.read(this.lane.table)).all) {
        if (work.listId === listId) handled.add(work.itemId);
      }
      const stamps = found.flatMap(({ item, scannedAt }) =>
        item && scannedAt && !handled.has(item.id)
          ? [{ listId, itemId: item.id, title: item.title, at: scannedAt }]
          : [],
      );
      await this.lane.add(transaction, stamps);
    });
  }
}
