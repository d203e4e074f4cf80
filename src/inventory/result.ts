import { mainSpelling } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import type { Expected } from "@/inventory/expected";
import type { ListContents } from "@/lists/lines";

interface ResultRow {
  id: string;
  barcode: string;
  item: Item | null;
  /** What is known of a row that has no item. */
  note: "waiting" | "unknown" | "shared";
  scannedAt: string | null;
}

export interface InventoryResult {
  found: ResultRow[];
  missing: ResultRow[];
  unexpected: ResultRow[];
}

/** Scans that still wait are matched by barcode, so the result is right with no connection too. */
export function inventoryResult(
  expected: readonly Expected[],
  { entries, strays, waiting }: ListContents,
): InventoryResult {
  const byItem = new Map<string | undefined, Expected>();
  const byBarcode = new Map<string, Expected | null>();
  for (const row of expected) {
    const barcode = row.barcode.toUpperCase();
    if (row.item) byItem.set(row.item.id, row);
    byBarcode.set(barcode, byBarcode.has(barcode) ? null : row);
  }

  const found = new Map<Expected, ResultRow>();
  const unexpected: ResultRow[] = [];
  function place(row: ResultRow, match: Expected | null | undefined): void {
    if (!match) unexpected.push(row);
    else if (!found.has(match)) found.set(match, { ...row, item: row.item ?? match.item });
  }

  for (const { id, item, addedAt } of entries.all) {
    const listed = byBarcode.get(item.barcode.toUpperCase());
    const match = byItem.get(item.id) ?? (listed?.item ? null : listed);
    place({ id, barcode: item.barcode, item, note: "unknown", scannedAt: addedAt }, match);
  }
  for (const { id, barcode, candidates, addedAt } of strays.all) {
    const note = candidates.length > 0 ? "shared" : "unknown";
    const listed = byBarcode.get(barcode.toUpperCase());
    place({ id, barcode, item: null, note, scannedAt: addedAt }, listed?.item ? null : listed);
  }
  for (const { id, spellings, addedAt } of waiting.map((job) => job.work)) {
    const match = spellings.map((spelling) => byBarcode.get(spelling.toUpperCase())).find(Boolean);
    const barcode = mainSpelling(spellings);
    place({ id, barcode, item: null, note: "waiting", scannedAt: addedAt }, match);
  }

  const missing = expected.flatMap((row, index): ResultRow[] =>
    found.has(row) ? [] : [{ ...row, id: `expected-${index}`, note: "unknown", scannedAt: null }],
  );
  return { found: [...found.values()], missing, unexpected };
}
