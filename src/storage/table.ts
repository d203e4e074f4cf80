import pLimit from "p-limit";
import { z } from "zod";
import { breathe } from "@/pacing/slices";
import type { ChunkStore, Revision, Write } from "@/storage/chunk-store";
import type { Chunk } from "@/storage/chunks";
import { parseJson } from "@/storage/json";
import { chunksOf, holdersOf, pageText, paginate, parsePage, partsOf } from "@/storage/pages";
import { slotsOf, summarise, totalsOf, type Digest, type Page, type Part } from "@/storage/pages";
import { Rows } from "@/storage/rows";

/** A long table is read this many chunks at a time, and breathes between. */
const CHUNKS_PER_READ = 25;

/** Compiling a schema takes as long as checking this many rows without it. */
const ROWS_WORTH_COMPILING = 500;

/** All the rows that a transaction has made of a table, or only the chunks that it changed. */
export type Draft<Row> = Rows<Row> | Map<Part<Row>, Chunk<Row>>;

/** One table, of which only as much is read as was asked for. Outside `storage/`, use `saved` only. */
export class Table<Row> {
  /** What is safely stored. Null while the table has not been read, or has been unloaded. */
  saved: Rows<Row> | null = null;
  draft: Draft<Row> | null = null;
  /** Screens and reads that need it to stay loaded. */
  users = 0;
  private pages: Page<Row>[] | null = null;
  /** The slots that the head leads to. */
  private stored: number[] = [];
  /** Set while the pages say something else than the head does. The next commit then writes them. */
  private unwritten: ReturnType<typeof totalsOf> | null = null;
  /** Its pages cannot be relied on until all its chunks have been read. */
  private unsure: boolean;
  private chunkSchema: z.ZodType<Row[]> | undefined;
  private readonly oneRead = pLimit(1);

  constructor(
    private readonly store: ChunkStore,
    readonly name: string,
    private readonly schema: z.ZodType<Row>,
    readonly digest: Digest<Row> | undefined,
    /** Whether its pages hold what the digest says of each chunk. */
    private readonly summarised: boolean,
    private readonly onLoaded: () => void,
  ) {
    const listing = store.listings[name];
    this.unsure = Boolean(summarised && listing && !listing.tallies);
  }

  get needsWholeRead(): boolean {
    return this.unsure;
  }

  get isAhead(): boolean {
    return this.unwritten !== null;
  }

  get chunksInMemory(): number {
    return this.saved?.chunks.length ?? partsOf(this.pages ?? []).filter(({ rows }) => rows).length;
  }

  count(tally?: string): number {
    const totals = this.unwritten ?? this.store.listings[this.name];
    return (tally === undefined ? totals?.count : totals?.tallies?.[tally]) ?? 0;
  }

  async load(): Promise<Rows<Row>> {
    return this.saved ?? this.reading(() => this.readWhole());
  }

  async holds(key: string): Promise<boolean> {
    await this.readPages();
    if (this.unsure || !this.summarised) await this.load();
    return holdersOf(this.pages ?? [], new Set([key])).length > 0;
  }

  /** The chunks that hold any of these keys, read. */
  holders(keys: ReadonlySet<string>): Promise<Part<Row>[]> {
    return this.reading(async () => {
      const wanted = () => holdersOf(this.pages ?? [], keys);
      const parts = await this.readChunks(wanted);
      if (!this.unsure && (this.summarised || this.saved)) return parts;
      await this.readWhole();
      return wanted();
    });
  }

  /** The rows with the draft's changes. */
  async drafted(): Promise<Rows<Row>> {
    if (this.draft instanceof Rows) return this.draft;
    const saved = await this.load();
    if (!this.draft) return saved;
    this.draft = new Rows(chunksOf(this.plan()), saved.lineage);
    return this.draft;
  }

  unload(): void {
    this.saved = null;
    for (const part of partsOf(this.pages ?? [])) if (part.slot !== null) part.rows = undefined;
  }

  /** Its chunks first and then the pages that name them. */
  async storedSlots(): Promise<number[]> {
    await this.readPages();
    return this.stored;
  }

  /** Writes the draft's new chunks and pages. */
  async revise(write: Write): Promise<Revision> {
    await this.readPages();
    const pages: Page<Row>[] = [];
    for (const page of this.plan()) {
      pages.push(page.slot === null ? await this.writePage(page, write) : page);
    }
    const { count, tallies } = (!this.draft && this.unwritten) || totalsOf(pages);
    const stored = slotsOf(pages);
    const kept = new Set(stored);
    const listing = {
      pages: stored.slice(-pages.length),
      count,
      ...(this.summarised && { tallies }),
    };
    return {
      name: this.name,
      listing: pages.length > 0 ? listing : null,
      replaced: this.stored.filter((slot) => !kept.has(slot)),
      adopt: () => {
        this.show(pages);
        this.stored = stored;
        this.unwritten = null;
      },
    };
  }

  /** Takes the draft as saved, though it is written only with a later commit. */
  adoptUnwritten(): void {
    const pages = this.plan();
    for (const part of partsOf(pages)) part.summary ??= this.summaryOf(part);
    this.show(pages);
    this.unwritten = totalsOf(pages);
  }

  private show(pages: Page<Row>[]): void {
    this.pages = pages;
    if (this.draft instanceof Rows) {
      this.saved = this.draft;
      this.unsure = false;
    } else if (this.draft && this.saved) {
      this.saved = new Rows(chunksOf(pages), this.saved.lineage);
    }
  }

  private plan(): Page<Row>[] {
    const { draft } = this;
    let parts = partsOf(this.pages ?? []);
    if (draft instanceof Rows) {
      const known = new Map(parts.map((part) => [part.rows, part]));
      parts = draft.chunks.map((rows) => known.get(rows) ?? { slot: null, rows });
    } else if (draft) {
      parts = parts.map((part) => (draft.has(part) ? { slot: null, rows: draft.get(part) } : part));
    }
    const filled = parts.filter(({ rows }) => rows?.length !== 0);
    return paginate(filled, this.pages ?? []);
  }

  private summaryOf({ rows = [] }: Part<Row>) {
    return this.digest && summarise(rows, this.digest);
  }

  private async writePage(page: Page<Row>, write: Write): Promise<Page<Row>> {
    const parts = page.parts.slice();
    for (const [at, part] of parts.entries()) {
      if (part.slot !== null) continue;
      const slot = await write(JSON.stringify(part.rows));
      parts[at] = { slot, rows: part.rows, summary: this.summaryOf(part) };
    }
    return { slot: await write(pageText(parts, this.summarised)), parts };
  }

  private async reading<Result>(read: () => Promise<Result>): Promise<Result> {
    this.users += 1;
    try {
      await this.readPages();
      return await this.oneRead(read);
    } finally {
      this.users -= 1;
    }
  }

  private async readPages(): Promise<void> {
    if (this.pages) return;
    await this.oneRead(async () => {
      if (this.pages) return;
      const slots = this.store.listings[this.name]?.pages ?? [];
      const texts = await this.store.slots.read(slots);
      this.pages = slots.map((slot, at) => ({ slot, parts: parsePage<Row>(texts[at]) ?? [] }));
      this.stored = slotsOf(this.pages);
      this.unsure ||= this.pages.some(({ parts }) => parts.length === 0);
    });
  }

  private async readWhole(): Promise<Rows<Row>> {
    if (this.saved) return this.saved;
    await this.readChunks(() => partsOf(this.pages ?? []));
    if (this.unsure) this.mend();
    const saved = new Rows(chunksOf(this.pages ?? []));
    this.saved = saved;
    this.onLoaded();
    return saved;
  }

  /** Lists what could be read in pages that are yet to be written, and sets the rest aside. */
  private mend(): void {
    const pages = this.pages ?? [];
    const lostPages = pages.filter(({ parts }) => parts.length === 0);
    const damaged = partsOf(pages).filter((part) => part.damaged);
    for (const { slot } of [...lostPages, ...damaged]) if (slot !== null) this.store.setAside(slot);
    const parts = partsOf(pages).map((part) =>
      part.damaged ? { slot: null, rows: part.rows, summary: this.summaryOf(part) } : part,
    );
    this.pages = paginate(parts, []);
    this.unwritten = totalsOf(this.pages);
    this.unsure = false;
  }

  /** Transactions go on meanwhile, so what was read counts only if none has changed this table. */
  private async readChunks(wanted: () => Part<Row>[]): Promise<Part<Row>[]> {
    for (let round = 0; ; round += 1) {
      const { pages } = this;
      const parts = wanted();
      const unread = parts.filter(({ rows }) => !rows).slice(0, CHUNKS_PER_READ);
      if (unread.length === 0) return parts;
      const slots = unread.map(({ slot }) => slot ?? 0);
      const [texts] = await Promise.all([this.store.slots.read(slots), round > 0 && breathe()]);
      if (this.pages === pages) unread.forEach((part, at) => this.parseChunk(part, texts[at]));
    }
  }

  /** A row that cannot be read takes no other with it. */
  private parseChunk(part: Part<Row>, text: string | null | undefined): void {
    const isLong = this.count() > ROWS_WORTH_COMPILING;
    this.chunkSchema ??= isLong ? z.compile(z.array(this.schema)) : z.array(this.schema);
    part.rows = parseJson(this.chunkSchema, text) ?? undefined;
    if (!part.rows) {
      const parsed = parseJson(z.array(z.unknown()), text)?.map((row) =>
        this.schema.safeParse(row),
      );
      part.rows = parsed?.flatMap((row) => (row.success ? [row.data] : [])) ?? [];
      part.damaged = true;
      this.unsure = true;
    }
    part.summary ??= this.summaryOf(part);
  }
}
