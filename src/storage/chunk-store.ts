import { z } from "zod";
import { ProblemError } from "@/problems/problem";
import { newId } from "@/storage/id";
import { parseJson } from "@/storage/json";
import type { KeyValue } from "@/storage/key-value";
import { countRows, type Chunk, type Chunks } from "@/storage/chunks";

const FORMAT = 1;

const formatSchema = z.object({ format: z.number() });
const headSchema = z.object({ format: z.literal(FORMAT), series: z.string(), root: z.number() });
const indexSchema = z.array(z.number());
const rootSchema = z.object({
  tables: z.record(z.string(), z.object({ index: z.number(), count: z.number() })),
  /** Values that this root replaced, and that may not have been removed yet. */
  garbage: z.array(z.number()),
  /** Keys that could not be read. They are never written or removed. */
  setAside: z.array(z.string()),
  damageUnseen: z.boolean(),
});

type Root = z.infer<typeof rootSchema>;

const EMPTY: Root = { tables: {}, garbage: [], setAside: [], damageUnseen: false };

async function get(storage: KeyValue, keys: string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  return storage.getMany(keys).catch(() => Promise.reject(new ProblemError("readFailed")));
}

function saveFailed(): never {
  throw new ProblemError("saveFailed");
}

async function put(storage: KeyValue, pairs: [string, string][]): Promise<void> {
  return storage.setMany(pairs).catch(saveFailed);
}

/**
 * Tables on a key-value store that can stop between any two keys: head -> root -> index -> chunks.
 * Nothing that the head leads to is ever overwritten. A commit writes new numbered values and then
 * replaces the head, so it happens whole or not at all. Callers take turns.
 */
export class ChunkStore {
  private readonly storedChunks = new Map<string, Map<Chunk<unknown>, number>>();
  private readonly garbage: Set<number>;
  private lastNumber: number;
  private leftoversListed = false;

  private constructor(
    private readonly storage: KeyValue,
    private readonly prefix: string,
    private readonly series: string,
    private rootNumber: number,
    private root: Root,
  ) {
    this.lastNumber = rootNumber;
    this.garbage = new Set(root.garbage);
    this.sweep();
  }

  static async open(storage: KeyValue, prefix: string): Promise<ChunkStore> {
    const [headText = null] = await get(storage, [`${prefix}head`]);
    if (headText === null) {
      // The series is named before it has values, so that a first commit cut short can be cleared.
      const empty = new ChunkStore(storage, prefix, newId(), 0, EMPTY);
      await empty.writeHead(0);
      return empty;
    }
    if ((parseJson(formatSchema, headText)?.format ?? FORMAT) > FORMAT) {
      throw new ProblemError("newerFormat");
    }

    const head = parseJson(headSchema, headText);
    const [rootText] = head ? await get(storage, [`${prefix}${head.series}/${head.root}`]) : [];
    const root = head?.root === 0 ? EMPTY : parseJson(rootSchema, rootText);
    if (head && root) return new ChunkStore(storage, prefix, head.series, head.root, root);

    // A new series of keys leaves every value of the unreadable one as it is.
    const fresh = new ChunkStore(storage, prefix, newId(), 0, EMPTY);
    const copyKey = `${prefix}set-aside/${fresh.series}`;
    await put(storage, [[copyKey, headText]]);
    await fresh.commit(new Map(), { setAside: [copyKey], damageUnseen: true });
    return fresh;
  }

  get damageUnseen(): boolean {
    return this.root.damageUnseen;
  }

  tableNames(): string[] {
    return Object.keys(this.root.tables);
  }

  count(name: string): number {
    return this.root.tables[name]?.count ?? 0;
  }

  /** Gives the rows that can be read, and sets the rest aside. */
  async read<Row>(name: string, rowSchema: z.ZodType<Row>): Promise<Chunks<Row>> {
    const numbers = await this.readIndex(name);
    const texts = await get(this.storage, (numbers ?? []).map(this.keyOf));
    const chunkSchema = z.array(rowSchema);
    const readable = new Map<Chunk<Row>, number>();
    const damaged: number[] = [];
    numbers?.forEach((number, at) => {
      const chunk = parseJson(chunkSchema, texts[at]);
      if (chunk) readable.set(chunk, number);
      else damaged.push(number);
    });
    this.storedChunks.set(name, readable);

    const rows = [...readable.keys()];
    const table = this.root.tables[name];
    if (table && (numbers === null || damaged.length > 0)) {
      const setAside = [...this.root.setAside, ...[table.index, ...damaged].map(this.keyOf)];
      await this.commit(new Map([[name, rows]]), { setAside, damageUnseen: true });
    }
    return rows;
  }

  async commit(
    changes: ReadonlyMap<string, Chunks<unknown>>,
    notes: Partial<Pick<Root, "setAside" | "damageUnseen">> = {},
  ): Promise<void> {
    if (!this.leftoversListed) await this.listLeftovers();
    const root = { ...this.root, ...notes, tables: { ...this.root.tables } };
    const values = new Map<number, unknown>();
    const add = (value: unknown): number => {
      this.lastNumber += 1;
      values.set(this.lastNumber, value);
      return this.lastNumber;
    };
    const replaced = [this.rootNumber];
    const nowStored = new Map<string, Map<Chunk<unknown>, number>>();

    for (const [name, rows] of changes) {
      const before = this.storedChunks.get(name);
      const after = new Map(rows.map((chunk) => [chunk, before?.get(chunk) ?? add(chunk)]));
      if (before) before.forEach((number, chunk) => after.has(chunk) || replaced.push(number));
      else replaced.push(...((await this.readIndex(name)) ?? []));

      const table = root.tables[name];
      if (table && !root.setAside.includes(this.keyOf(table.index))) replaced.push(table.index);
      if (rows.length === 0) delete root.tables[name];
      else root.tables[name] = { index: add([...after.values()]), count: countRows(rows) };
      nowStored.set(name, after);
    }
    root.garbage = [...this.garbage, ...replaced];
    const rootNumber = add(root);

    try {
      await put(
        this.storage,
        [...values].map(([number, value]) => [this.keyOf(number), JSON.stringify(value)]),
      );
      await this.writeHead(rootNumber);
    } catch (error) {
      // The head may lead to these after all, so they stay until a later commit has replaced it.
      for (const number of values.keys()) this.garbage.add(number);
      throw error;
    }

    this.root = root;
    this.rootNumber = rootNumber;
    for (const [name, chunks] of nowStored) this.storedChunks.set(name, chunks);
    for (const number of replaced) this.garbage.add(number);
    this.sweep();
  }

  private readonly keyOf = (number: number): string => `${this.prefix}${this.series}/${number}`;

  private writeHead(root: number): Promise<void> {
    const head = { format: FORMAT, series: this.series, root };
    return put(this.storage, [[`${this.prefix}head`, JSON.stringify(head)]]);
  }

  /** The root is a commit's last value, so higher numbers are left from one that never happened. */
  private async listLeftovers(): Promise<void> {
    const start = `${this.prefix}${this.series}/`;
    const keys = await this.storage.keys().catch(saveFailed);
    for (const key of keys) {
      const number = key.startsWith(start) ? Number(key.slice(start.length)) : 0;
      if (number > this.rootNumber) {
        this.garbage.add(number);
        this.lastNumber = Math.max(this.lastNumber, number);
      }
    }
    this.leftoversListed = true;
  }

  private async readIndex(name: string): Promise<number[] | null> {
    const table = this.root.tables[name];
    if (!table) return [];
    const [text] = await get(this.storage, [this.keyOf(table.index)]);
    return parseJson(indexSchema, text);
  }

  private sweep(): void {
    const numbers = [...this.garbage];
    if (numbers.length === 0) return;
    this.storage.removeMany(numbers.map(this.keyOf)).then(
      () => numbers.forEach((number) => this.garbage.delete(number)),
      // They stay listed, so the next commit tries again.
      () => {},
    );
  }
}
