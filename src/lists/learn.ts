import { shallow } from "zustand/vanilla/shallow";
import { itemSchema, type Item } from "@/catalog/item";
import type { ListTables } from "@/lists/list-tables";
import type { Entry } from "@/lists/work-list";
import { breathe } from "@/pacing/slices";

/** Each slice is saved by itself, so that a scan's save gets its turn between two. */
const ITEMS_PER_SLICE = 500;

const FIELDS = itemSchema.keyof().options;

/** An item whose title record could not be read keeps what was saved of that record. */
export function freshened(saved: Item, read: Item): Item {
  if (read.title !== "" || saved.title === "") return read;
  // Without a call number of its own, the item comes with its volume at most.
  const { callNumber } = saved.callNumber.endsWith(read.callNumber) ? saved : read;
  return { ...read, title: saved.title, author: saved.author, callNumber };
}

function withItem(entry: Entry, read: Item | undefined): Entry {
  if (!read) return entry.gone ? entry : { ...entry, gone: true };
  const item = freshened(entry.item, read);
  if (!entry.gone && FIELDS.every((field) => shallow(item[field], entry.item[field]))) return entry;
  const isLentAgain = item.status.kind === "onLoan" && entry.item.status.kind !== "onLoan";
  return { ...entry, item, gone: undefined, checkedInAt: isLentAgain ? null : entry.checkedInAt };
}

async function saveItems(
  { database, lists, entries }: ListTables,
  items: readonly Item[],
  goneIds: readonly string[],
): Promise<void> {
  for (let start = 0; start < Math.max(items.length, goneIds.length); start += ITEMS_PER_SLICE) {
    if (start > 0) await breathe();
    const end = start + ITEMS_PER_SLICE;
    const byId = new Map(items.slice(start, end).map((one) => [one.id, one]));
    const itemIds = new Set([...byId.keys(), ...goneIds.slice(start, end)]);
    for (const { id } of (await database.load(lists)).all) {
      await database.editByKey(entries(id), itemIds, (entry) =>
        withItem(entry, byId.get(entry.item.id)),
      );
    }
  }
}

/** Brings every list that holds one of these items up to date. An entry whose record is gone stays, marked. */
export function learnItems(
  tables: ListTables,
  items: readonly Item[],
  goneIds: readonly string[] = [],
): Promise<void> {
  return tables.learning(() => saveItems(tables, items, goneIds));
}
