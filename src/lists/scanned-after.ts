import { typedSpellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { barcodeKey, bestMatch } from "@/catalog/same-barcode";
import { entriesWithBarcode, readList, type ListTables } from "@/lists/list-tables";
import { straysWithBarcode } from "@/lists/scan-index";
import type { Stray, WaitingScan } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";
import { rowIndex } from "@/storage/rows";

/** The book that tells staff where on the shelf to look. Until it is known, its barcode stands for it. */
export type Landmark = Pick<Stray, "after" | "afterCallNumber">;

/** Enough to name a scan that was undone or dismissed. */
const SCANS_REMEMBERED = 500;

const straysAfter = rowIndex<Stray>(({ after }) => (after ? [barcodeKey(after)] : []));

export function landmarkOf({ title, barcode, callNumber }: Item): Landmark {
  return { after: title || barcode, afterCallNumber: callNumber || undefined };
}

/** Names, for a scan that is kept apart, the book that staff really scanned before it. */
export class ScannedAfter {
  private readonly latest = new Map<string, Landmark>();

  constructor(private readonly tables: ListTables) {}

  /** Says what a barcode turned out to be: a book, or for an unknown one, the book before it. */
  learn(listId: string, key: string, landmark: Landmark): void {
    this.latest.delete(`${listId}/${key}`);
    this.latest.set(`${listId}/${key}`, landmark);
    const [oldest = ""] = this.latest.keys();
    if (this.latest.size > SCANS_REMEMBERED) this.latest.delete(oldest);
  }

  /** The newest scans are answered first, so some name only the barcode that has now been learnt. */
  async nameFollowers(transaction: Transaction, listId: string, key: string): Promise<void> {
    const landmark = this.latest.get(`${listId}/${key}`);
    const table = this.tables.strays(listId);
    const followers = straysAfter(await transaction.read(table), key);
    if (!landmark || followers.length === 0) return;
    await transaction.edit(table, (row) =>
      followers.includes(row) ? { ...row, ...landmark } : row,
    );
  }

  async before(
    transaction: Transaction,
    { listId, follows, position }: Pick<WaitingScan, "listId" | "follows" | "position">,
  ): Promise<Landmark> {
    const entries = await transaction.read(this.tables.entries(listId));
    if (follows === undefined) {
      // Format 1 does not say what was scanned last. In a list made by scanning, its order does.
      const { source } = await readList(transaction, this.tables, listId);
      const wasScanned = source === "scanned" || source === "inventory";
      const entry = wasScanned ? entries.findLast((one) => one.position < position) : undefined;
      return entry ? landmarkOf(entry.item) : { after: null };
    }
    const key = barcodeKey(follows);
    const [stray] = straysWithBarcode(await transaction.read(this.tables.strays(listId)), key);
    if (stray?.candidates.length) return { after: follows };
    if (stray) return { after: stray.after, afterCallNumber: stray.afterCallNumber };
    const holders = bestMatch(typedSpellings(follows), (one) => entriesWithBarcode(entries, one));
    const item = holders.at(-1)?.item;
    return this.latest.get(`${listId}/${key}`) ?? (item ? landmarkOf(item) : { after: follows });
  }
}
