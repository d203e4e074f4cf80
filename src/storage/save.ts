import type { ChunkStore, Revision } from "@/storage/chunk-store";
import type { Head } from "@/storage/head";
import { parsePage } from "@/storage/pages";
import type { Table } from "@/storage/table";
import type { Transaction } from "@/storage/transaction";

function succeeds(attempt: Promise<void>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

/**
 * Commits a transaction, and with it the tables that are `ahead` of storage. Even a deletion needs
 * room to be recorded, so with storage full it first takes the reserve's and then its own.
 */
export async function save(
  store: ChunkStore,
  ahead: Set<Table<unknown>>,
  transaction: Transaction | null,
  notes?: Pick<Head, "damageUnseen">,
): Promise<void> {
  const tables = new Set([...ahead, ...(transaction?.changed ?? [])]);
  async function commit(): Promise<void> {
    await store.commit(async (write) => {
      const revisions: Revision[] = [];
      for (const table of tables) revisions.push(await table.revise(write));
      return revisions;
    }, notes);
    for (const table of tables) ahead.delete(table);
  }

  if (!transaction || transaction.growth >= 0) return commit();
  if (await succeeds(commit())) return;
  await store.reserve.spend();
  const doomed: number[][] = [];
  for (const table of transaction.purged) doomed.push(await table.storedSlots());
  if (!doomed.some(({ length }) => length > 0)) return commit();
  if (await succeeds(commit())) return;

  // Once the first key is gone the purge has happened, as `halfPurged` will find it.
  await store.slots.remove(doomed.flat());
  if (await succeeds(commit())) return;
  // A browser may take its time to notice the room.
  for (const table of transaction.changed) {
    table.adoptUnwritten();
    ahead.add(table);
  }
}

/** The names of the tables that `save` began to remove: the reserve is spent, and their start is gone. */
export async function halfPurged(store: ChunkStore): Promise<string[]> {
  const tables = Object.entries(store.listings);
  if (tables.length === 0 || (await store.reserve.isHeld())) return [];
  const existing = new Set(await store.slots.existing());
  const firstPages = await store.slots.read(tables.map(([, { pages }]) => pages[0] ?? 0));
  return tables
    .filter((_, at) => {
      if (firstPages[at] === null) return true;
      // Format 1 never had a reserve, so there a lost chunk may be mere damage.
      const firstChunk = !store.openedAsFormat1 && parsePage(firstPages[at])?.[0]?.slot;
      return firstChunk && !existing.has(firstChunk);
    })
    .map(([name]) => name);
}
