import type { Spellings } from "@/catalog/barcode";
import { barcodeKey, bestMatch, itemKeys } from "@/catalog/same-barcode";
import { unpaddedKey, type Expected } from "@/inventory/expected";
import type { Line } from "@/lists/lines";
import type { Rows } from "@/storage/rows";

// The one rule for which expected row a scan finds.

const NONE: readonly Expected[] = [];

type Index = ReadonlyMap<string, readonly Expected[]>;

/** Built on first use. An inventory's expected rows never change. */
function indexBy(keysOf: (row: Expected) => readonly string[]): (rows: Rows<Expected>) => Index {
  const built = new WeakMap<Rows<Expected>, Index>();
  return (rows) => {
    const known = built.get(rows);
    if (known) return known;
    const index = new Map<string, Expected[]>();
    rows.all.forEach((row) => {
      for (const key of keysOf(row)) {
        const holders = index.get(key);
        if (!holders) index.set(key, [row]);
        else if (holders.at(-1) !== row) holders.push(row);
      }
    });
    built.set(rows, index);
    return index;
  };
}

const byItem = indexBy(({ item }) => (item ? [item.id] : []));
const byBarcode = indexBy(({ item }) => (item ? itemKeys(item) : []));
const uncatalogued = indexBy(({ barcode, item }) => (item ? [] : [unpaddedKey(barcode)]));

function uncataloguedWith(expected: Rows<Expected>, key: string): readonly Expected[] | undefined {
  return uncatalogued(expected).get(unpaddedKey(key));
}

/**
 * The expected rows that a scan may be. There are several only for a shared barcode whose item has
 * not been chosen. A waiting scan goes by its barcode, so this needs no connection.
 */
export function candidatesFor(expected: Rows<Expected>, line: Line): readonly Expected[] {
  if (line.kind === "entry") {
    const { item } = line.scan;
    const known = byItem(expected).get(item.id);
    if (known || uncatalogued(expected).size === 0) return known ?? NONE;
    return itemKeys(item)
      .flatMap((key) => uncataloguedWith(expected, key) ?? NONE)
      .slice(0, 1);
  }
  if (line.kind === "stray" && line.scan.candidates.length > 0) {
    const known = line.scan.candidates.flatMap(({ id }) => byItem(expected).get(id) ?? NONE);
    return known.length > 0
      ? known
      : (uncataloguedWith(expected, barcodeKey(line.scan.barcode)) ?? NONE);
  }
  const spellings: Spellings = line.kind === "stray" ? [line.scan.barcode] : line.scan.spellings;
  return bestMatch(
    spellings,
    (key) => byBarcode(expected).get(key) ?? uncataloguedWith(expected, key),
  );
}

/** The row that a scan of a shared barcode counts for: none, once any book with it has been found. */
export function stillToFind(
  candidates: readonly Expected[],
  isFound: (row: Expected) => boolean,
): Expected | undefined {
  return candidates.some(isFound) ? undefined : candidates[0];
}
