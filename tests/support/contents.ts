import type { ListContents } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";

/** A list at one instant. */
export function contentsOf(store: ListStore, listId: string): Promise<ListContents> {
  return store.database.transact(async (transaction) => ({
    entries: await transaction.read(store.entries(listId)),
    strays: await transaction.read(store.strays(listId)),
    waiting: (await transaction.read(store.waiting.table)).all.filter(
      ({ work }) => work.listId === listId,
    ),
  }));
}
