import { whyUnknown, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScan } from "@/catalog/match-scans";
import { barcodeKey } from "@/catalog/same-barcode";
import type { LibraryApi } from "@/library/library-api";
import { ProblemError } from "@/problems/problem";

export interface Identified {
  item: Item;
  /** The barcode that was matched. Of the item's barcodes, only this is known to be its alone. */
  barcode: string;
}

/** The one item that a scan means. Circulation goes by barcode, so a shared one is left to the desk. */
export async function identifyItem(library: LibraryApi, spellings: Spellings): Promise<Identified> {
  const { barcode, items } = await matchScan(spellings, (barcodes) => library.findItems(barcodes));
  const [item, another] = items;
  if (!item) throw new ProblemError(whyUnknown(barcode));
  if (another) throw new ProblemError("barcodeShared");
  // The record's own spelling, since the server's check-in may mind the case.
  const own = [item.barcode, ...(item.otherBarcodes ?? [])].find(
    (one) => barcodeKey(one) === barcodeKey(barcode),
  );
  return { item, barcode: own ?? barcode };
}
