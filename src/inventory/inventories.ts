import { z } from "zod";
import { expectedSchema, type Expected } from "@/inventory/expected";
import { datesOf, stampsOfList, stampSchema, stampsOfScans, type Stamp } from "@/inventory/dates";
import { inventoryResult, type InventoryResult } from "@/inventory/result";
import type { LibraryApi } from "@/library/library-api";
import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { importItems } from "@/lists/import";
import { waitingOfList } from "@/lists/lines";
import { amendList, listPrefix, readList } from "@/lists/list-tables";
import { freeName } from "@/lists/names";
import { MAX_ENTRIES, type WorkList, type Removed } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import type { Table, Transaction } from "@/storage/database";
import type { Lane } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const STAMPS_AT_ONCE = 3;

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
      batchSize: 1,
      atOnce: STAMPS_AT_ONCE,
      send: async ([{ work }]) => {
        await library.stampInventory(work.itemId, work.at);
        // A date that was withdrawn on its way has been sent all the same.
        return async (transaction) => {
          const list = (await transaction.read(store.lists)).find(({ id }) => id === work.listId);
          if (list) await transaction.append(this.stamped(list.id), [work.itemId]);
        };
      },
    });
    store.removalListeners.add((transaction, listId, removed) =>
      this.withdraw(transaction, listId, removed),
    );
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
      const locations = new Set(expected.map(({ item }) => item?.location));
      await amendList(transaction, this.store, listId, {
        locations: [...locations].filter((place) => place !== undefined),
      });
      return listId;
    });
  }

  /** Queues the date of its scan for each found item that has not been sent. Nothing else changes. */
  send(listId: string): Promise<void> {
    const { store } = this;
    return store.database.transact(async (transaction) => {
      const list = await readList(transaction, store, listId);
      const { found } = inventoryResult(await transaction.read(this.expected(listId)), {
        entries: await transaction.read(store.entries(listId)),
        strays: await transaction.read(store.strays(listId)),
        waiting: waitingOfList(await transaction.read(store.waiting.table), listId),
      });
      const sent = await transaction.read(this.stamped(listId));
      const { unsent } = datesOf(list, found, sent, await transaction.read(this.lane.table));
      await this.lane.add(transaction, unsent);
    });
  }

  /** Makes a list of the possibly missing items, and returns its id. */
  listMissing(
    name: string,
    { missing }: InventoryResult,
    { createdAt }: WorkList,
  ): Promise<string> {
    const items = missing.map(({ item }) => item).filter((item) => item !== null);
    return importItems(this.store, { name, source: "missing", readAt: createdAt }, items);
  }

  /** A waiting date goes with the scan that it is the date of. */
  private async withdraw(
    transaction: Transaction,
    listId: string,
    removed: Removed | null,
  ): Promise<void> {
    const jobs = stampsOfList(await transaction.read(this.lane.table), listId);
    if (jobs.length === 0) return;
    const withdrawn = removed
      ? stampsOfScans(jobs, await transaction.read(this.expected(listId)), removed)
      : jobs;
    await this.lane.take(transaction, new Set(withdrawn.map(({ id }) => id)));
  }
}
