import { UseCounter } from "@/circulation/count-use";
import { Outbox } from "@/email/outbox";
import { Inventories } from "@/inventory/inventories";
import type { LibraryApi } from "@/library/library-api";
import { openListStore, type ListStore } from "@/lists/list-store";
import { Paging } from "@/paging/paging";
import { Database } from "@/storage/database";
import type { KeyValue } from "@/storage/key-value";
import { Queue } from "@/sync/queue";

/** Everything that belongs to one member of staff on one server. */
export interface Workspace {
  library: LibraryApi;
  database: Database;
  queue: Queue;
  lists: ListStore;
  paging: Paging;
  counter: UseCounter;
  inventories: Inventories;
  outbox: Outbox;
  close: () => Promise<void>;
}

/** Reads the lists' names and the queue. Entries are read when their list is opened. */
export async function openWorkspace(
  storage: KeyValue,
  prefix: string,
  library: LibraryApi,
): Promise<Workspace> {
  const database = await Database.open(storage, prefix);
  const queue = new Queue(database);
  const lists = openListStore(database, queue, library);
  const workspace = {
    library,
    database,
    queue,
    lists,
    paging: new Paging(database, queue, library),
    counter: new UseCounter(database, queue, library),
    inventories: new Inventories(lists, queue, library),
    outbox: new Outbox(lists, queue, library),
    close() {
      queue.stop();
      return database.close();
    },
  };
  await database.load(lists.lists);
  await queue.start();
  return workspace;
}
