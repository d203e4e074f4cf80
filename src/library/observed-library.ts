import type { Item } from "@/catalog/item";
import { asLent } from "@/library/item-changes";
import type { LibraryApi } from "@/library/library-api";

/** Hears of items as they are now, and of the ids that led to no record. */
type Learn = (items: Item[], goneIds: string[]) => void;

/**
 * The same library, which also tells `learn` of the items that the server has just described.
 * A long read never takes back what a write or a later read has said meanwhile.
 */
export function observedLibrary(library: LibraryApi, learn: Learn): LibraryApi {
  /** For each read under way, oldest first, the items that are known more freshly than it will tell. */
  const underWay = new Set<Map<string, Item>>();

  function tell(items: Item[], goneIds: string[], own?: Map<string, Item>): void {
    for (const fresher of underWay) {
      if (fresher === own) break;
      for (const item of items) fresher.set(item.id, item);
    }
    learn(items, goneIds);
  }

  async function observe<Result>(
    call: Promise<Result>,
    itemsIn: (result: Result) => Item[],
    askedIds: string[] = [],
  ): Promise<{ result: Result; items: Item[] }> {
    const fresher = new Map<string, Item>();
    underWay.add(fresher);
    try {
      const result = await call;
      const items = itemsIn(result).map((item) => fresher.get(item.id) ?? item);
      const goneIds = new Set(askedIds.length > items.length ? askedIds : []);
      if (goneIds.size > 0) for (const { id } of items) goneIds.delete(id);
      tell(items, [...goneIds], fresher);
      return { result, items };
    } finally {
      underWay.delete(fresher);
    }
  }

  async function read<Result>(
    call: Promise<Result>,
    itemsIn: (result: Result) => Item[],
  ): Promise<Result> {
    return (await observe(call, itemsIn)).result;
  }

  async function write<Result>(
    call: Promise<Result>,
    itemIn: (result: Result) => Item,
  ): Promise<Result> {
    const result = await call;
    tell([itemIn(result)], []);
    return result;
  }

  return {
    ...library,
    findItems: (barcodes, watch) =>
      read(library.findItems(barcodes, watch), (found) => [...found.values()].flat()),
    readItems: async (itemIds, watch) =>
      (await observe(library.readItems(itemIds, watch), (items) => items, itemIds)).items,
    listItemsAt: async (code, watch) =>
      (await observe(library.listItemsAt(code, watch), (items) => items)).items,
    locate: (itemId) => read(library.locate(itemId), ({ item }) => [item]),
    checkIn: (sent, barcode) => write(library.checkIn(sent, barcode), ({ item }) => item),
    checkOut: (card, item, barcode) =>
      write(library.checkOut(card, item, barcode), ({ dueDate }) => asLent(item, dueDate)),
    readPagingList: (branchId, watch) =>
      read(library.readPagingList(branchId, watch), (titles) =>
        titles.flatMap(({ copies, otherCopies }) => [...copies, ...otherCopies]),
      ),
  };
}
