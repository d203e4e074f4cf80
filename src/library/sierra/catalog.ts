import { z } from "zod";
import type { Item } from "@/catalog/item";
import type { LibraryApi, Watch } from "@/library/library-api";
import { barcodeKey, BATCH_SIZE, recordIdSchema } from "@/library/sierra/assumptions";
import { chunks, entriesOf, readBatches, readPages } from "@/library/sierra/lists";
import {
  barcodesOf,
  bibRecordSchema,
  itemRecordSchema,
  toItem,
  type BibRecord,
  type ItemRecord,
} from "@/library/sierra/records";
import type { Session } from "@/library/sierra/session";
import { readable } from "@/library/sierra/shapes";
import { ProblemError } from "@/problems/problem";

const ITEM_FIELDS = "default,varFields";
/** Whole records are slow to serve, and a page must come within the timeout. */
const ITEM_PAGE_SIZE = 500;
/** A field that older servers reject, and what to ask of them instead. */
const BIB_FIELDS: Fields = ["title,callNumber", "title,varFields"];
const ROUTING_FIELDS: Fields = [`${ITEM_FIELDS},transitInfo`, ITEM_FIELDS];

type Fields = [wanted: string, fallback?: string];

const linkSchema = z.object({ link: recordIdSchema }).transform(({ link }) => link);

export interface Catalog extends Pick<LibraryApi, "findItems" | "readItems" | "listItemsAt"> {
  /** One item with its transit details. Throws `itemNotFound` for a record that is gone. */
  readRecord(id: string): Promise<ItemRecord>;
  readBibs(ids: string[], signal?: AbortSignal): Promise<Map<string, BibRecord>>;
}

/** Anything else in an id list could be read as a range, or spoil the whole call. */
export function isRecordId(id: string): boolean {
  return /^\d+(@\w+)?$/.test(id);
}

export function barcodeQuery(barcodes: string[]): object {
  return {
    target: { record: { type: "item" }, field: { tag: "b" } },
    expr: { op: "in", operands: barcodes },
  };
}

function liveRecords(entries: unknown[]): ItemRecord[] {
  return readable(itemRecordSchema, entries).filter(({ deleted }) => !deleted);
}

export function openCatalog(session: Session): Catalog {
  const rejected = new Set<Fields>();

  async function readByIds(path: string, ids: string[], fields: Fields, signal?: AbortSignal) {
    const [wanted, fallback] = fields;
    const entries: unknown[] = [];
    for (const batch of chunks([...new Set(ids)].filter(isRecordId))) {
      const query = { id: batch.join(","), limit: batch.length };
      const names = rejected.has(fields) && fallback ? fallback : wanted;
      let reply = await session.read({ path, query: { ...query, fields: names }, signal });
      if (reply.status === 400 && fallback && names === wanted) {
        reply = await session.read({ path, query: { ...query, fields: fallback }, signal });
        if (!reply.fault) rejected.add(fields);
      }
      entries.push(...entriesOf(reply));
    }
    return entries;
  }

  async function readBibs(ids: string[], signal?: AbortSignal): Promise<Map<string, BibRecord>> {
    const bibs = readable(bibRecordSchema, await readByIds("bibs", ids, BIB_FIELDS, signal));
    return new Map(bibs.map((bib) => [bib.id, bib]));
  }

  async function readRecords(ids: string[], signal?: AbortSignal): Promise<ItemRecord[]> {
    return liveRecords(await readByIds("items", ids, [ITEM_FIELDS], signal));
  }

  async function withTitles(records: ItemRecord[], signal?: AbortSignal) {
    const bibIds = records.flatMap((record) => record.bibIds.slice(0, 1));
    const bibs = await readBibs(bibIds, signal);
    return records.map((record) => ({
      record,
      item: toItem(record, bibs.get(record.bibIds[0] ?? "")),
    }));
  }

  async function findGroup(barcodes: string[], watch?: Watch): Promise<[string, Item[]][]> {
    const signal = watch?.signal;
    const links: unknown[][] = [];
    for (const batch of chunks(barcodes)) {
      const body = barcodeQuery(batch);
      // Shared barcodes give more links than were asked for, so a fuller page may have a sequel.
      const paging = { endsBelow: 2 * BATCH_SIZE };
      links.push(
        await readPages(session, { method: "POST", path: "items/query", body, signal }, paging),
      );
    }
    const records = await readRecords(readable(linkSchema, links.flat()), signal);
    const byKey = new Map<string, Item[]>();
    for (const { record, item } of await withTitles(records, signal)) {
      for (const key of new Set(barcodesOf(record).map(barcodeKey))) {
        byKey.set(key, [...(byKey.get(key) ?? []), item]);
      }
    }
    return barcodes.flatMap((barcode): [string, Item[]][] => {
      const items = byKey.get(barcodeKey(barcode));
      return items ? [[barcode, items.sort((a, b) => Number(a.id) - Number(b.id))]] : [];
    });
  }

  return {
    readBibs,
    async readRecord(id) {
      const [record] = liveRecords(await readByIds("items", [id], ROUTING_FIELDS));
      if (record?.id !== id) throw new ProblemError("itemNotFound");
      return record;
    },
    async findItems(barcodes, watch) {
      const asked = [...new Set(barcodes)].filter((barcode) => barcodeKey(barcode) !== "");
      // A scan often comes in two spellings of which one matches: two queries then fill one read.
      const groups = chunks(asked, 2 * BATCH_SIZE);
      return new Map(await readBatches(groups, (group) => findGroup(group, watch), watch));
    },
    readItems(ids, watch) {
      async function readBatch(batch: string[]): Promise<Item[]> {
        const found = await withTitles(await readRecords(batch, watch?.signal), watch?.signal);
        const byId = new Map(found.map(({ item }) => [item.id, item]));
        return batch.flatMap((id) => byId.get(id) ?? []);
      }
      return readBatches(chunks(ids), readBatch, watch);
    },
    async listItemsAt(locationCode, watch) {
      // With no filter, Sierra would list the whole catalogue.
      if (locationCode.trim() === "") return [];
      const query = { locations: locationCode, deleted: "false", fields: ITEM_FIELDS };
      const paging = { watch, limit: ITEM_PAGE_SIZE };
      const records = liveRecords(await readPages(session, { path: "items", query }, paging));
      // A record that is added meanwhile shifts the pages, which repeats another.
      const batches = chunks([...new Map(records.map((record) => [record.id, record])).values()]);
      const found = await readBatches(batches, (batch) => withTitles(batch, watch?.signal), watch);
      return found.map(({ item }) => item);
    },
  };
}
