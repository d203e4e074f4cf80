import { z } from "zod";
import { looksLikePatronCard, mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScan } from "@/catalog/match-scans";
import { itemKeys } from "@/catalog/same-barcode";
import type { LibraryApi } from "@/library/library-api";
import { ProblemError } from "@/problems/problem";
import type { Database, Table } from "@/storage/database";

/** A label's type digit and its institution. */
const PREFIX_LENGTH = 5;

/** Keeps patrons' card numbers out of storage, also at a library whose items have such labels. */
export class PatronCards {
  /** The card-like prefixes that this library is known to put on items. */
  private readonly itemPrefixes: Table<string>;

  constructor(
    private readonly database: Database,
    private readonly library: LibraryApi,
  ) {
    this.itemPrefixes = database.table("item-prefixes", z.string());
  }

  async learn(items: readonly Item[]): Promise<void> {
    const labels = items.flatMap(itemKeys).filter(looksLikePatronCard);
    if (labels.length === 0) return;
    const prefixes = new Set(labels.map((label) => label.slice(0, PREFIX_LENGTH)));
    await this.database.transact(async (transaction) => {
      for (const known of (await transaction.read(this.itemPrefixes)).all) prefixes.delete(known);
      await transaction.append(this.itemPrefixes, [...prefixes]);
    });
  }

  async mayBeCard(spellings: Spellings): Promise<boolean> {
    const barcode = mainSpelling(spellings);
    if (!looksLikePatronCard(barcode)) return false;
    return !(await this.database.load(this.itemPrefixes)).find((prefix) =>
      barcode.startsWith(prefix),
    );
  }

  /** Comes before a scan is stored. Throws unless the scan is known not to be a patron's card. */
  async refuseCard(spellings: Spellings): Promise<void> {
    if (!(await this.mayBeCard(spellings))) return;
    const { items } = await matchScan(spellings, (barcodes) =>
      this.library.findItems(barcodes),
    ).catch(() => Promise.reject(new ProblemError("patronCardUnchecked")));
    if (items.length === 0) throw new ProblemError("patronCard");
    await this.learn(items);
  }
}
