import type { LibraryApi } from "@/library/library-api";
import { lookUpScans, type ScanResult } from "@/lists/look-up";
import { openListTables, type ListTables } from "@/lists/list-tables";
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
  resultListeners: Set<(results: ScanResult[]) => void>;
}

export function openListStore(database: Database, queue: Queue, library: LibraryApi): ListStore {
  const tables = openListTables(database);
  const resultListeners: ListStore["resultListeners"] = new Set();
  const waiting = queue.addLane({
    name: "look-ups",
    schema: waitingScanSchema,
    batchSize: SCANS_PER_LOOK_UP,
    send: (jobs) =>
      lookUpScans(tables, library, jobs, (results) =>
        resultListeners.forEach((listener) => listener(results)),
      ),
  });
  return { ...tables, waiting, resultListeners, removalListeners: new Set() };
}
