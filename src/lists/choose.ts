import type { Item } from "@/catalog/item";
import { barcodeKey } from "@/catalog/same-barcode";
import type { ListStore } from "@/lists/list-store";
import { amendList, entriesOfItem, insertEntry, readList, updateList } from "@/lists/list-tables";
import { repeatsLeft } from "@/lists/repeats";
import { requireRoom } from "@/lists/scan";
import { straysWithId } from "@/lists/scan-index";
import { landmarkOf } from "@/lists/scanned-after";
import { withSpot } from "@/lists/shelf-check";
import { newEntry, withMarksOf, type Entry, type Stray, type WorkList } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import { newId } from "@/storage/id";
import type { Rows } from "@/storage/rows";

/** The question that is left when it stood for several scans, and another item could still answer it. */
function questionLeft(
  stray: Stray,
  chosen: Item,
  entries: Rows<Entry>,
  list: WorkList,
): Stray | null {
  const repeats = repeatsLeft(stray, list);
  const isOpen = stray.candidates.some(({ id }) => {
    const [entry] = entriesOfItem(entries, id);
    return id !== chosen.id && !(stray.foundAt ? entry?.foundAt : entry);
  });
  if (repeats === 0 || !isOpen) return null;
  const fresh = {
    id: newId(),
    position: list.nextPosition,
    starred: false,
    shelfSpot: undefined,
    wasRecalled: false,
  };
  return { ...stray, ...fresh, repeats: repeats - 1 };
}

/**
 * Says which item a scan of a shared barcode was. One that is listed takes the scan's star and find.
 * Gives the item's entry, and that entry as it was before. Without a stray, nothing changes.
 */
export function chooseItem(
  store: ListStore,
  listId: string,
  strayId: string | null,
  item: Item,
): Promise<{ lineId: string; before: Entry | undefined }> {
  return store.database.transact(async (transaction) => {
    const [entryTable, strayTable] = [store.entries(listId), store.strays(listId)];
    const [stray] = straysWithId(await transaction.read(strayTable), strayId ?? "");
    const entries = await transaction.read(entryTable);
    const [before] = entriesOfItem(entries, item.id);
    if (!stray && before) return { lineId: before.id, before };
    if (!stray) throw new ProblemError("itemNotFound");

    const list = await readList(transaction, store, listId);
    const left = questionLeft(stray, item, entries, list);
    if (before) {
      await transaction.editByKey(entryTable, new Set([item.id]), (entry) =>
        withSpot(withMarksOf(entry, stray), stray),
      );
    } else {
      await requireRoom(transaction, store, listId, 1);
      await insertEntry(transaction, entryTable, newEntry(stray, item, true));
    }
    await transaction.edit(strayTable, (row) => (row === stray ? left : row));
    const key = barcodeKey(stray.barcode);
    store.lookUps.scannedAfter.learn(listId, key, landmarkOf(item));
    await store.lookUps.scannedAfter.nameFollowers(transaction, listId, key);
    await (before ? amendList : updateList)(transaction, store, listId, {
      nextPosition: list.nextPosition + 1,
    });
    return { lineId: (before ?? stray).id, before };
  });
}
