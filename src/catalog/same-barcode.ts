import { mainSpelling, withoutCheckCharacter, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";

// The one definition of "the same barcode".

/** Case and spaces do not tell barcodes apart. */
export function barcodeKey(barcode: string): string {
  // Most need no new string, and thousands of new ones stall a phone's collector.
  if (/^[\dA-Z]*$/.test(barcode)) return barcode;
  return barcode.replace(/\s/g, "").toUpperCase();
}

/** The keys of all of an item's barcodes. */
export function itemKeys({ barcode, otherBarcodes }: Item): string[] {
  if (barcode === "") return [];
  return otherBarcodes ? [barcode, ...otherBarcodes].map(barcodeKey) : [barcodeKey(barcode)];
}

/** Two scans with this key are of one label, whatever the catalogue will say. */
export function scanKey(spellings: Spellings): string {
  return barcodeKey(mainSpelling(spellings));
}

/** Every key that a scan may stand under, best first. */
export function scanKeys(spellings: Spellings): string[] {
  const shortened = withoutCheckCharacter(mainSpelling(spellings));
  return [...new Set((shortened ? [...spellings, shortened] : spellings).map(barcodeKey))];
}

/** What `holders` has under the best of a scan's keys that it knows. */
export function bestMatch<Holder>(
  spellings: Spellings,
  holders: (key: string) => readonly Holder[] | undefined,
): readonly Holder[] {
  for (const spelling of spellings) {
    const found = holders(barcodeKey(spelling));
    if (found?.length) return found;
  }
  const shortened = withoutCheckCharacter(mainSpelling(spellings));
  return (shortened && holders(barcodeKey(shortened))) || [];
}
