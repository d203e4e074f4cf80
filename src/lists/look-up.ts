import type { Item } from "@/catalog/item";
import { matchScans, type Match } from "@/catalog/match-scans";
import { barcodeKey, scanKey } from "@/catalog/same-barcode";
import type { LibraryApi } from "@/library/library-api";
import { entriesOfItem, insertEntry } from "@/lists/list-tables";
import type { ListTables } from "@/lists/list-tables";
import type { PatronCards } from "@/lists/patron-cards";
import { straysWithBarcode } from "@/lists/scan-index";
import { landmarkOf, ScannedAfter } from "@/lists/scanned-after";
import { withSpot } from "@/lists/shelf-check";
import { isNotable } from "@/lists/verdict";
import { byPosition, markOf, newEntry, withMarksOf } from "@/lists/work-list";
import type { Entry, Mark, WaitingScan } from "@/lists/work-list";
import type { Transaction } from "@/storage/database";
import type { Job, Settle } from "@/sync/lane";

interface Listener {
  /** The scan was of a listed book: of this entry, or of one of these items that share a barcode. */
  onDuplicate(scanId: string, listed: Entry | Item[]): void;
  /** The scan has become an entry whose item calls for staff. */
  onNotable(scan: WaitingScan): void;
}

/** Asks the library about waiting scans, and turns each into an entry or a stray. */
export class LookUps {
  readonly listeners = new Set<Listener>();
  readonly scannedAfter: ScannedAfter;

  constructor(
    private readonly tables: ListTables,
    private readonly library: LibraryApi,
    private readonly cards: PatronCards,
  ) {
    this.scannedAfter = new ScannedAfter(tables);
  }

  async send(batch: Job<WaitingScan>[]): Promise<Settle<WaitingScan>> {
    const found = await matchScans(
      batch.map(({ work }) => work.spellings),
      (barcodes) => this.library.findItems(barcodes),
    );
    const matches = new Map<string, Match>();
    for (const [index, { work }] of batch.entries()) {
      const { barcode = "", items = [] } = found[index] ?? {};
      // Only an earlier release can have stored a card. Its stray says so, and holds no number.
      const isCard = items.length === 0 && (await this.cards.mayBeCard(work.spellings));
      matches.set(work.id, { barcode: isCard ? "" : barcode, items });
    }
    return async (transaction, jobs) => {
      for (const scan of jobs.map(({ work }) => work).sort(byPosition)) {
        const match = matches.get(scan.id);
        if (match) await this.settle(transaction, scan, match);
      }
      for (const { id, listId, spellings } of jobs.map(({ work }) => work)) {
        if ((matches.get(id)?.items.length ?? 0) > 1) continue;
        await this.scannedAfter.nameFollowers(transaction, listId, scanKey(spellings));
      }
      // A list that was sent while these waited did not have them.
      const listIds = new Set(jobs.map(({ work }) => work.listId));
      await transaction.edit(this.tables.lists, (list) =>
        listIds.has(list.id) && list.changedSinceSent === false
          ? { ...list, changedSinceSent: true }
          : list,
      );
    };
  }

  private async settle(transaction: Transaction, scan: WaitingScan, match: Match): Promise<void> {
    const { barcode, items } = match;
    const [item] = items;
    const isClear = item && items.length === 1;
    const place = isClear ? landmarkOf(item) : await this.scannedAfter.before(transaction, scan);
    if (items.length <= 1) this.scannedAfter.learn(scan.listId, scanKey(scan.spellings), place);

    const entryTable = this.tables.entries(scan.listId);
    const strayTable = this.tables.strays(scan.listId);
    const entries = await transaction.read(entryTable);
    const listed = items.flatMap(({ id }) => entriesOfItem(entries, id));
    // The shelf check has to know which of several listed books stands here.
    if (items.length > 0 && listed.length >= items.length && (isClear || !scan.shelfSpot)) {
      return this.settleDuplicate(transaction, scan, (isClear && listed[0]) || items);
    }

    // An earlier stray with this barcode gives way to the newer answer.
    const strays = await transaction.read(strayTable);
    const earlier =
      barcode === ""
        ? []
        : straysWithBarcode(strays, barcodeKey(barcode)).filter(({ isFind }) => !isFind);
    const mark = earlier.reduce<Mark>(withMarksOf, markOf(scan));
    if (earlier.length > 0) {
      await transaction.edit(strayTable, (row) => (earlier.includes(row) ? null : row));
    }
    if (isClear && isNotable(item)) this.tell(transaction, (listener) => listener.onNotable(scan));
    if (isClear) return insertEntry(transaction, entryTable, newEntry(mark, item, false));
    const repeats = item && scan.repeats;
    await transaction.append(strayTable, [
      { ...mark, barcode, candidates: items, repeats, ...place },
    ]);
  }

  private async settleDuplicate(
    transaction: Transaction,
    scan: WaitingScan,
    listed: Entry | Item[],
  ): Promise<void> {
    this.tell(transaction, (listener) => listener.onDuplicate(scan.id, listed));
    if (Array.isArray(listed)) return;
    await transaction.editByKey(
      this.tables.entries(scan.listId),
      new Set([listed.item.id]),
      (row) => withSpot(withMarksOf(row, scan), scan),
    );
  }

  private tell(transaction: Transaction, news: (listener: Listener) => void): void {
    transaction.whenSaved.push(() => this.listeners.forEach(news));
  }
}
