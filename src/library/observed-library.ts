import type { Item } from "@/catalog/item";
import { asLent } from "@/library/item-changes";
import type { LibraryApi } from "@/library/library-api";

/** The same library, which also tells `learn` of the items that the server has just described. */
export function observedLibrary(library: LibraryApi, learn: (items: Item[]) => void): LibraryApi {
  async function told<Result>(
    call: Promise<Result>,
    itemsIn: (result: Result) => Item[],
  ): Promise<Result> {
    const result = await call;
    learn(itemsIn(result));
    return result;
  }
  return {
    ...library,
    findItems: (barcodes, watch) =>
      told(library.findItems(barcodes, watch), (found) => [...found.values()].flat()),
    readItems: (itemIds, watch) => told(library.readItems(itemIds, watch), (items) => items),
    listItemsAt: (code, watch) => told(library.listItemsAt(code, watch), (items) => items),
    locate: (itemId) => told(library.locate(itemId), ({ item }) => [item]),
    checkIn: (sent, barcode) => told(library.checkIn(sent, barcode), ({ item }) => [item]),
    checkOut: (card, item, barcode) =>
      told(library.checkOut(card, item, barcode), ({ dueDate }) => [asLent(item, dueDate)]),
    readPagingList: (branchId, watch) =>
      told(library.readPagingList(branchId, watch), (titles) =>
        titles.flatMap(({ copies, otherCopies }) => [...copies, ...otherCopies]),
      ),
  };
}
