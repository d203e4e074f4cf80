import type { Item } from "@/catalog/item";
import { barcodeKey } from "@/catalog/same-barcode";
import type { Expected } from "@/inventory/expected";
import { candidatesFor, stillToFind } from "@/inventory/finds";
import { barcodeOf, entryLine, unsettledLines, type Line, type ListContents } from "@/lists/lines";
import type { Scope } from "@/lists/send-scope";
import type { Rows } from "@/storage/rows";

export interface ResultRow {
  id: string;
  barcode: string;
  item: Item | null;
  /** Why the library has not named the row's item. Null when it has. */
  note: "waiting" | "unknown" | "shared" | null;
  scannedAt: string | null;
}

export interface InventoryResult {
  found: ResultRow[];
  missing: ResultRow[];
  unexpected: ResultRow[];
}

function noteOn(line: Line, isShared: boolean): ResultRow["note"] {
  if (line.kind === "entry") return null;
  if (isShared) return "shared";
  if (line.kind === "waiting") return "waiting";
  return line.scan.candidates.length > 0 ? "shared" : "unknown";
}

function rowOf(line: Line, match?: Expected, isShared = false): ResultRow {
  const item = line.kind === "entry" ? line.scan.item : (match?.item ?? null);
  return {
    id: line.scan.id,
    barcode: item?.barcode ?? barcodeOf(line),
    item,
    note: noteOn(line, isShared),
    scannedAt: line.scan.addedAt,
  };
}

/** One group of the result, as it leaves the phone. A shared barcode's book is only a guess, and stays. */
export function groupScope(
  result: InventoryResult,
  group: keyof InventoryResult,
  contents: ListContents,
): Scope {
  const scanned = new Map(contents.entries.all.map((entry) => [entry.id, entry]));
  const rows = result[group];
  function unnamed(why: ResultRow["note"]): ResultRow[] {
    return rows.filter(({ item, note }) => !item && note === why);
  }
  const unknown = unnamed("unknown").map(({ barcode }) => ({ barcode, starred: false }));
  const entries = rows.flatMap(({ id, item, note, scannedAt }) => {
    const foundAt = (group === "found" && scannedAt) || undefined;
    return item && note !== "shared" ? { starred: false, ...scanned.get(id), item, foundAt } : [];
  });
  // Any such scan may be of a book that counts as missing.
  const unchosen = [...result.found, ...result.unexpected].filter(
    ({ note }) => note === "shared",
  ).length;
  return {
    entries,
    unknown,
    unsettled: { waiting: unnamed("waiting").length, unknown: unknown.length, unchosen },
  };
}

/** Each book stands in one group, once, however often and in whatever spelling it was scanned. */
export function inventoryResult(expected: Rows<Expected>, contents: ListContents): InventoryResult {
  const found = new Map<Expected, ResultRow>();
  const unexpected: ResultRow[] = [];
  const undecided: [Line, readonly Expected[]][] = [];
  const unnamed = new Map<string, Line>();

  function place(line: Line): void {
    const candidates = candidatesFor(expected, line);
    const match = candidates[0];
    if (!match) {
      if (line.kind === "entry") unexpected.push(rowOf(line));
      else unnamed.set(barcodeKey(barcodeOf(line)), line);
    } else if (candidates.length > 1) undecided.push([line, candidates]);
    else if (!found.has(match)) found.set(match, rowOf(line, match));
  }
  contents.entries.all.forEach((entry) => place(entryLine(entry)));
  unsettledLines(contents).forEach(place);

  for (const [line, candidates] of undecided) {
    const match = stillToFind(candidates, (row) => found.has(row));
    if (match) found.set(match, rowOf(line, match, true));
  }
  if (unnamed.size > 0) unexpected.forEach(({ barcode }) => unnamed.delete(barcodeKey(barcode)));
  unnamed.forEach((line) => unexpected.push(rowOf(line)));

  const missing: ResultRow[] = [];
  expected.all.forEach((row, index) => {
    if (found.has(row)) return;
    const { barcode, item } = row;
    missing.push({
      id: `expected-${index}`,
      barcode,
      item,
      note: item ? null : "unknown",
      scannedAt: null,
    });
  });
  return { found: Array.from(found.values()), missing, unexpected };
}
