import { mainSpelling, withoutCheckCharacter, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";

export interface Match {
  /** The spelling that the catalogue knows. For an unknown scan, its main spelling. */
  barcode: string;
  items: Item[];
}

type Find = (barcodes: string[]) => Promise<ReadonlyMap<string, Item[]>>;

/**
 * What the catalogue holds for each scan, under the best spelling that it knows. A desk scanner may
 * have dropped a label's check character, so unknown scans are tried once more without it.
 */
export async function matchScans(scans: readonly Spellings[], find: Find): Promise<Match[]> {
  const found = await find([...new Set(scans.flatMap((spellings) => spellings))]);
  const firstTry = scans.map((spellings) => {
    const barcode = spellings.find((one) => found.get(one)?.length) ?? mainSpelling(spellings);
    const items = found.get(barcode) ?? [];
    return { barcode, items, shortened: items.length ? null : withoutCheckCharacter(barcode) };
  });

  const again = [...new Set(firstTry.flatMap(({ shortened }) => shortened ?? []))];
  const foundShortened = again.length > 0 ? await find(again) : undefined;
  return firstTry.map(({ barcode, items, shortened }) => {
    const others = shortened === null ? undefined : foundShortened?.get(shortened);
    return shortened && others?.length ? { barcode: shortened, items: others } : { barcode, items };
  });
}

export async function matchScan(spellings: Spellings, find: Find): Promise<Match> {
  const [match] = await matchScans([spellings], find);
  return match ?? { barcode: mainSpelling(spellings), items: [] };
}
