import type { LibraryApi } from "@/library/library-api";
import { LookUps } from "@/lists/look-up";
import { PatronCards } from "@/lists/patron-cards";
import { openListTables, type ListTables } from "@/lists/list-tables";
import { ScanOrder } from "@/lists/scan-order";
import { waitingScanSchema, type Removed, type WaitingScan } from "@/lists/work-list";
import type { Database, Transaction } from "@/storage/database";
import type { Lane } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const SCANS_PER_LOOK_UP = 200;

/** Told within the transaction that removes scans from a list. Null means the whole list. */
type RemovalListener = (
  transaction: Transaction,
  listId: string,
  removed: Removed | null,
) => Promise<void>;

export interface ListStore extends ListTables {
  removalListeners: Set<RemovalListener>;
  waiting: Lane<WaitingScan>;
  lookUps: LookUps;
  cards: PatronCards;
  order: ScanOrder;
}

export function openListStore(database: Database, queue: Queue, library: LibraryApi): ListStore {
  const tables = openListTables(database);
  const cards = new PatronCards(database, library);
  const lookUps = new LookUps(tables, library, cards);
  const waiting = queue.addLane({
    name: "look-ups",
    schema: waitingScanSchema,
    batchSize: SCANS_PER_LOOK_UP,
    newestFirst: true,
    readsOnly: true,
    send: (jobs) => lookUps.send(jobs),
  });
  return {
    ...tables,
    waiting,
    lookUps,
    cards,
    order: new ScanOrder(),
    removalListeners: new Set(),
  };
}
