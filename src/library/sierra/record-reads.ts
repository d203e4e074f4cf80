import {
  BATCH_SIZE,
  ITEM_PAGE_SIZE,
  PAGE_SIZE,
  QUERY_SIZE,
  recordIdOf,
} from "@/library/sierra/assumptions";
import { chunks, entriesOf, readPages } from "@/library/sierra/lists";
import { PageCeilings, type ListPath } from "@/library/sierra/page-ceilings";
import type { Reading } from "@/library/sierra/reading";
import { bibsIn, itemsIn, type BibRecord, type ItemRecord } from "@/library/sierra/records";
import type { Call } from "@/library/sierra/session";
import { fieldsOf } from "@/library/sierra/shapes";
import type { Reply } from "@/library/sierra/transport";

interface Fields {
  always: string;
  /** Names that a server may reject, each with what to ask of it instead. */
  wanted: [name: string, instead?: string][];
}

const ITEM: Fields = {
  always: "deleted,bibIds,location,status,barcode,callNumber,varFields",
  wanted: [["fixedFields"], ["holdCount"]],
};
const ROUTING: Fields = { ...ITEM, wanted: [...ITEM.wanted, ["transitInfo"]] };
const BIB: Fields = { always: "title", wanted: [["author"], ["callNumber", "varFields"]] };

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

/** Reads item and bib records, and learns which fields and how many rows this server gives. */
export class RecordReads {
  private readonly rejected = new Set<string>();
  private readonly ceilings = new PageCeilings();

  async items(reading: Reading, ids: string[]): Promise<ItemRecord[]> {
    return itemsIn(await this.byIds(reading, "items", ids, ITEM));
  }

  async withRouting(reading: Reading, id: string): Promise<ItemRecord | undefined> {
    const records = itemsIn(await this.byIds(reading, "items", [id], ROUTING));
    return records.find((record) => record.id === id);
  }

  async bibs(reading: Reading, ids: string[]): Promise<BibRecord[]> {
    return bibsIn(await this.byIds(reading, "bibs", ids, BIB));
  }

  async filtered(reading: Reading, filter: Call["query"]): Promise<ItemRecord[]> {
    const call = { path: "items", query: { ...filter, deleted: "false" } };
    const records = await readPages(reading, call, {
      parse: itemsIn,
      limit: ITEM_PAGE_SIZE,
      send: (page) => this.send(reading, page, ITEM),
      isLast: (rows, asked) => {
        this.ceilings.note("items", rows);
        return rows < asked && !this.ceilings.mayBeCut("items", rows);
      },
    });
    // A record that is added meanwhile shifts the pages, which repeats another.
    return [...new Map(records.map((record) => [record.id, record])).values()];
  }

  async byBarcodes(reading: Reading, barcodes: string[]): Promise<ItemRecord[]> {
    const records: ItemRecord[] = [];
    const seen = new Set<string>();
    let queries = chunks(barcodes, QUERY_SIZE).map((batch) => ({ barcodes: batch, offset: 0 }));
    while (queries.length > 0) {
      const ids: string[] = [];
      const sequels = [];
      for (const query of queries) {
        const page = await this.query(reading, query.barcodes, query.offset);
        ids.push(...page.filter((id) => !seen.has(id)));
        // A later page of nothing new is from a server that ignores the offset.
        if (query.offset === 0 || page.some((id) => !seen.has(id))) {
          sequels.push({ ...query, offset: query.offset + page.length, rows: page.length });
        }
        for (const id of page) seen.add(id);
      }
      records.push(...(await this.items(reading, ids)));
      queries = await this.inDoubt(reading, sequels, records);
    }
    return records;
  }

  /** One query that is sure to fill a larger page costs less than the sequels of several. */
  private async inDoubt<Page extends { rows: number }>(
    reading: Reading,
    pages: Page[],
    found: ItemRecord[],
  ): Promise<Page[]> {
    const doubtful = pages.filter(({ rows }) => this.ceilings.mayBeCut("items/query", rows));
    if (doubtful.length < 3 || doubtful.some(({ rows }) => rows >= QUERY_SIZE)) return doubtful;
    const known = found.flatMap(({ barcodes }) => barcodes.slice(0, 1)).slice(0, QUERY_SIZE);
    if (known.length > 0) await this.query(reading, known, 0);
    return doubtful.filter(({ rows }) => this.ceilings.mayBeCut("items/query", rows));
  }

  private async query(reading: Reading, barcodes: string[], offset: number): Promise<string[]> {
    const path = "items/query";
    const query = { limit: PAGE_SIZE, offset };
    const call: Call = { method: "POST", path, query, body: barcodeQuery(barcodes) };
    const links = await reading.step(path, 1, async () => entriesOf(await reading.send(call)));
    this.ceilings.note(path, links.length);
    return links.map((entry) => recordIdOf(fieldsOf(entry).link) ?? "");
  }

  private async byIds(reading: Reading, path: ListPath, ids: string[], fields: Fields) {
    const pages: unknown[][] = [];
    let left = [...new Set(ids)].filter(isRecordId);
    while (left.length > 0) {
      const waiting = left;
      const most = Math.min(left.length, BATCH_SIZE);
      const { asked, entries } = await reading.step(path, most, async (rows) => {
        const query = { id: waiting.slice(0, rows).join(","), limit: rows };
        const reply = await this.send(reading, { path, query }, fields);
        return { asked: rows, entries: entriesOf(reply) };
      });
      pages.push(entries);
      this.ceilings.note(path, entries.length);
      left = waiting.slice(asked);
      if (entries.length < asked && this.ceilings.mayBeCut(path, entries.length)) {
        const given = new Set(entries.map((entry) => recordIdOf(fieldsOf(entry).id)));
        const cut = waiting.slice(0, asked).filter((id) => !given.has(id));
        if (cut.length < asked) left = [...cut, ...left];
      }
    }
    return pages.flat();
  }

  /** A 400 does not say which name it is about, so each is then tried alone. */
  private async send(reading: Reading, call: Call, { always, wanted }: Fields): Promise<Reply> {
    function sendWith(names: string[]): Promise<Reply> {
      const chosen = wanted.flatMap(([name, instead = []]) =>
        names.includes(name) ? name : instead,
      );
      const fields = [always, ...chosen].join(",");
      return reading.send({ ...call, query: { ...call.query, fields } });
    }
    const names = wanted.map(([name]) => name).filter((name) => !this.rejected.has(name));
    const reply = await sendWith(names);
    if (reply.status !== 400 || names.length === 0) return reply;
    const bare = await sendWith([]);
    if (bare.status === 400) return bare;
    for (const name of names) {
      if ((await sendWith([name])).status === 400) this.rejected.add(name);
    }
    const taken = names.filter((name) => !this.rejected.has(name));
    return taken.length > 0 ? sendWith(taken) : bare;
  }
}
