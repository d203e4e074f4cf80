import { mainSpelling, matchesFor, whyUnknown, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import type { LibraryApi } from "@/library/library-api";
import { ProblemError } from "@/problems/problem";

/** The one item that a scan means. Circulation goes by barcode, so a shared one is left to the desk. */
export async function identifyItem(library: LibraryApi, spellings: Spellings): Promise<Item> {
  const found = await library.findItems(spellings);
  const [item, another] = matchesFor(spellings, found);
  if (!item) throw new ProblemError(whyUnknown(mainSpelling(spellings)));
  if (another) throw new ProblemError("barcodeShared");
  // The scan may have matched the record's second barcode, and only that one is known to be its alone.
  const matched = spellings.find((spelling) => found.get(spelling)?.length) ?? item.barcode;
  return matched.toUpperCase() === item.barcode.toUpperCase()
    ? item
    : { ...item, barcode: matched };
}
