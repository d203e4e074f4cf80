import type { Item } from "@/catalog/item";
import type { ListTables } from "@/lists/list-tables";

/** Brings every list that holds one of these items up to date. */
export function learnItems({ database, lists, entries }: ListTables, items: Item[]): Promise<void> {
  const byId = new Map(items.map((item) => [item.id, item]));
  return database.transact(async (transaction) => {
    for (const { id } of (await transaction.read(lists)).all) {
      await transaction.editByKey(entries(id), new Set(byId.keys()), (entry) => {
        const item = byId.get(entry.item.id) ?? entry.item;
        return JSON.stringify(item) === JSON.stringify(entry.item) ? entry : { ...entry, item };
      });
    }
  });
}
