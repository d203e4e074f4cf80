import type { ListStore } from "@/lists/list-store";
import { updateList } from "@/lists/list-tables";
import type { Mark } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";

/** A scan may stop waiting between a tap and its save, so an edit looks for it everywhere. */
async function editScans(
  transaction: Transaction,
  store: ListStore,
  listId: string,
  edit: <Scan extends Mark>(scan: Scan) => Scan | null,
): Promise<void> {
  await transaction.edit(store.entries(listId), edit);
  await transaction.edit(store.strays(listId), edit);
  await transaction.edit(store.waiting.table, (job) => {
    const work = edit(job.work);
    return work === job.work ? job : work && { ...job, work };
  });
}

export function setStar(
  store: ListStore,
  listId: string,
  scanId: string,
  starred: boolean,
): Promise<void> {
  return store.database.transact((transaction) =>
    editScans(transaction, store, listId, (scan) =>
      scan.id === scanId ? { ...scan, starred } : scan,
    ),
  );
}

/** Undoes, deletes or dismisses: entries, waiting scans and strays alike. */
export function removeScans(
  store: ListStore,
  listId: string,
  scanIds: ReadonlySet<string>,
): Promise<void> {
  return store.database.transact(async (transaction) => {
    await editScans(transaction, store, listId, (scan) => (scanIds.has(scan.id) ? null : scan));
    await updateList(transaction, store, listId);
  });
}
