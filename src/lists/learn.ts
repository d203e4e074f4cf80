import { shallow } from "zustand/vanilla/shallow";
import { itemSchema, type Item } from "@/catalog/item";
import type { ListTables } from "@/lists/list-tables";
import type { Entry } from "@/lists/work-list";
import { breathe } from "@/pacing/slices";

/** Each slice is saved by itself, so that a scan's save gets its turn between two. */
const ITEMS_PER_SLICE = 500;

const FIELDS = itemSchema.keyof().options;

function withItem(entry: Entry, item: Item): Entry {
  const isKnown = FIELDS.every((field) => shallow(item[field], entry.item[field]));
  return isKnown && !entry.gone ? entry : { ...entry, item, gone: undefined };
}

/** Brings every list that holds one of these items up to date. */
export async function learnItems(
  { database, lists, entries }: ListTables,
  items: readonly Item[],
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    if (start > 0) await breathe();
    const byId = new Map(items.slice(start, start + ITEMS_PER_SLICE).map((one) => [one.id, one]));
    const itemIds = new Set(byId.keys());
    for (const { id } of (await database.load(lists)).all) {
      await database.editByKey(entries(id), itemIds, (entry) =>
        withItem(entry, byId.get(entry.item.id) ?? entry.item),
      );
    }
  }
}
