import type { Item } from "@/catalog/item";
import type { ProblemCode } from "@/problems/problem";

export function barcodesOf(items: Item[]): string[] {
  return [...new Set(items.map((item) => item.barcode))].filter(Boolean);
}

/**
 * Check-in, check-out and query files go by barcode, so they are safe only for an item whose barcode
 * leads to it alone. Gives the item as it is now, or what stands in the way.
 */
export function soleHolder(item: Item, found: ReadonlyMap<string, Item[]>): Item | ProblemCode {
  if (item.barcode === "") return "barcodeAbsent";
  const holders = found.get(item.barcode) ?? [];
  if (holders.length > 1) return "barcodeShared";
  return holders.find(({ id }) => id === item.id) ?? "itemNotFound";
}
