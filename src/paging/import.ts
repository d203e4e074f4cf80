import type { Item } from "@/catalog/item";
import { importItems, type Imported } from "@/lists/import";
import type { ListStore } from "@/lists/list-store";
import type { PageRow } from "@/paging/page";

/** One copy for each request that is still open, in walking order. */
export async function importPagingList(
  store: ListStore,
  name: string,
  rows: PageRow[],
): Promise<Imported> {
  const open = rows.filter(({ state }) => state.kind === "open");
  const items = new Map<string, Item>();
  for (const { copies } of open) {
    const copy = copies.find(({ id }) => !items.has(id));
    if (copy) items.set(copy.id, copy);
  }
  const listId = await importItems(store, { name, source: "paging" }, [...items.values()]);
  return { listId, skipped: open.length - items.size };
}
