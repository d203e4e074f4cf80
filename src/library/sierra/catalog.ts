import type { Item } from "@/catalog/item";
import { barcodeKey, itemKeys } from "@/catalog/same-barcode";
import type { LibraryApi, Watch } from "@/library/library-api";
import { BATCH_SIZE, PROBE } from "@/library/sierra/assumptions";
import { chunks } from "@/library/sierra/lists";
import { LONG, Reading } from "@/library/sierra/reading";
import type { RecordReads } from "@/library/sierra/record-reads";
import { toItem, type ItemRecord } from "@/library/sierra/records";
import type { Session } from "@/library/sierra/session";

async function withTitles(
  reads: RecordReads,
  reading: Reading,
  records: ItemRecord[],
): Promise<Item[]> {
  const bibIds = records.map(({ bibIds: [first = ""] }) => first);
  const bibs = new Map((await reads.bibs(reading, bibIds)).map((bib) => [bib.id, bib]));
  return records.map((record) => toItem(record, bibs.get(record.bibIds[0] ?? "")));
}

function isWatched(watch: Watch | undefined): boolean {
  return Boolean(watch?.signal ?? watch?.onProgress);
}

export function catalogCalls(
  session: Session,
  reads: RecordReads,
): Pick<LibraryApi, "probe" | "findItems" | "readItems" | "listItemsAt"> {
  async function findGroup(reading: Reading, barcodes: string[]): Promise<[string, Item[]][]> {
    const items = await withTitles(reads, reading, await reads.byBarcodes(reading, barcodes));
    const byKey = new Map<string, Item[]>();
    for (const item of items.sort((a, b) => Number(a.id) - Number(b.id))) {
      for (const key of itemKeys(item)) byKey.set(key, [...(byKey.get(key) ?? []), item]);
    }
    return barcodes.flatMap((barcode): [string, Item[]][] => {
      const holders = byKey.get(barcodeKey(barcode));
      return holders ? [[barcode, holders]] : [];
    });
  }

  async function readBatch(reading: Reading, ids: string[]): Promise<Item[]> {
    const items = await withTitles(reads, reading, await reads.items(reading, ids));
    const byId = new Map(items.map((item) => [item.id, item]));
    return ids.map((id) => byId.get(id)).filter((item) => item !== undefined);
  }

  return {
    async probe() {
      const reading = new Reading(session);
      await reads.byBarcodes(reading, [PROBE.barcode]);
      await reads.items(reading, [PROBE.recordId]);
      await reads.bibs(reading, [PROBE.recordId]);
    },
    async findItems(barcodes, watch) {
      const asked = [...new Set(barcodes)].filter((barcode) => barcode.trim() !== "");
      // A scan often comes in two spellings of which one matches, so a group fills one read.
      const groups = chunks(asked, 2 * BATCH_SIZE);
      const manner = { isPatient: isWatched(watch), isBackground: groups.length > 1 };
      const reading = new Reading(session, watch, manner);
      return new Map(await reading.batches(groups, (group) => findGroup(reading, group)));
    },
    readItems(ids, watch) {
      const batches = chunks(ids);
      const manner =
        batches.length > 1 ? LONG : { isPatient: isWatched(watch), isBackground: false };
      const reading = new Reading(session, watch, manner);
      return reading.batches(batches, (batch) => readBatch(reading, batch));
    },
    async listItemsAt(locationCode, watch) {
      // With no filter, Sierra would list the whole catalogue.
      if (locationCode.trim() === "") return [];
      const reading = new Reading(session, watch, LONG);
      const records = await reads.filtered(reading, { locations: locationCode });
      return reading.batches(chunks(records), (batch) => withTitles(reads, reading, batch));
    },
  };
}
