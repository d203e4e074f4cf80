import type { Item } from "@/catalog/item";
import { importWhatIsLeft, type Imported, type Skipped } from "@/lists/import";
import type { ListStore } from "@/lists/list-store";
import type { PageRow } from "@/paging/page";

/** One copy for each request that is still open, in walking order. A failed pick has filled none. */
export function importPagingList(
  store: ListStore,
  name: string,
  rows: PageRow[],
): Promise<Imported> {
  const items = new Map<string, Item>();
  const skipped: Skipped[] = [];
  for (const { page, copies, state } of rows) {
    if (state.kind !== "open" && state.kind !== "failed") continue;
    const copy = copies.find(({ id }) => !items.has(id));
    if (copy) items.set(copy.id, copy);
    else skipped.push({ why: "noCopy", title: page.title });
  }
  return importWhatIsLeft(store, { name, source: "paging" }, [...items.values()], skipped);
}
