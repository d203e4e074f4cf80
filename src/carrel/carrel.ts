import { CheckInSession } from "@/circulation/check-in";
import { CheckOutSession } from "@/circulation/check-out";
import { UseCounter } from "@/circulation/count-use";
import { Outbox } from "@/email/outbox";
import { Inventories } from "@/inventory/inventories";
import { stocktaking } from "@/inventory/stocktaking";
import type { LibraryApi } from "@/library/library-api";
import { observedLibrary } from "@/library/observed-library";
import { learnItems } from "@/lists/learn";
import { finishDeletions } from "@/lists/list-edits";
import { adding } from "@/lists/purpose";
import { Scanning } from "@/lists/scanning";
import { openListStore, type ListStore } from "@/lists/list-store";
import { Paging } from "@/paging/paging";
import { Database } from "@/storage/database";
import type { KeyValue } from "@/storage/key-value";
import { Queue } from "@/sync/queue";

/** Like a carrel in a reading room: everything that belongs to one member of staff on one server. */
export interface Carrel {
  library: LibraryApi;
  database: Database;
  queue: Queue;
  lists: ListStore;
  scanning: Scanning;
  paging: Paging;
  checkIn: CheckInSession;
  checkOut: CheckOutSession;
  counter: UseCounter;
  inventories: Inventories;
  outbox: Outbox;
  close: () => Promise<void>;
}

/** Reads the lists' names and the queue. Entries are read when their list is opened. */
export async function openCarrel(
  storage: KeyValue,
  prefix: string,
  server: LibraryApi,
): Promise<Carrel> {
  const database = await Database.open(storage, prefix);
  const queue = new Queue(database, () => server.probe());
  // What cannot be saved now is learnt again from the item's next read.
  const library = observedLibrary(
    server,
    (items, goneIds) =>
      void Promise.allSettled([learnItems(lists, items, goneIds), lists.cards.learn(items)]),
  );
  const lists = openListStore(database, queue, library);
  const inventories = new Inventories(lists, queue, library);
  const carrel = {
    library,
    database,
    queue,
    lists,
    paging: new Paging(database, queue, library),
    checkIn: new CheckInSession(library),
    checkOut: new CheckOutSession(library),
    counter: new UseCounter(database, queue, library, lists.cards),
    inventories,
    scanning: new Scanning(lists, ({ id, source }) =>
      source === "inventory" ? stocktaking(lists, inventories, id) : adding(lists, id),
    ),
    outbox: new Outbox(lists, queue, library),
    close() {
      queue.stop();
      return database.close();
    },
  };
  await finishDeletions(lists);
  await queue.start();
  return carrel;
}
