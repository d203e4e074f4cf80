import { countRows, type Chunk, type Chunks } from "@/storage/chunks";

/** What a table holds at one instant. It never changes, so a new one means that the table did. */
export class Rows<Row> {
  readonly size: number;
  private joined: readonly Row[] | undefined;

  /** Only `storage/` looks at the chunks. */
  constructor(
    readonly chunks: Chunks<Row>,
    /** Shared with the rows that it came from, so that their indexes can be handed on. */
    readonly lineage: object = {},
  ) {
    this.size = countRows(chunks);
  }

  get all(): readonly Row[] {
    this.joined ??= Array<Row>().concat(...this.chunks);
    return this.joined;
  }

  find(test: (row: Row) => boolean = () => true): Row | undefined {
    return this.first(1, test)[0];
  }

  findLast(test: (row: Row) => boolean = () => true): Row | undefined {
    return this.last(1, test)[0];
  }

  /** Up to `limit` rows that pass `test`, from the start, without visiting the rest. */
  first(limit: number, test: (row: Row) => boolean = () => true): Row[] {
    const found: Row[] = [];
    for (const chunk of this.chunks) {
      found.push(...chunk.filter(test));
      if (found.length >= limit) break;
    }
    return found.slice(0, limit);
  }

  /** The same from the end. They keep the table's order. */
  last(limit: number, test: (row: Row) => boolean = () => true): Row[] {
    const found: Row[] = [];
    for (let at = this.chunks.length - 1; at >= 0 && found.length < limit; at -= 1) {
      found.unshift(...(this.chunks[at] ?? []).filter(test));
    }
    return found.slice(Math.max(0, found.length - limit));
  }
}

/** Works something out once for each chunk, for as long as the chunk lives. */
function perChunk<Row, Value>(work: (chunk: Chunk<Row>) => Value): (chunk: Chunk<Row>) => Value {
  const known = new WeakMap<Chunk<Row>, Value>();
  return (chunk) => {
    let value = known.get(chunk);
    if (value === undefined) known.set(chunk, (value = work(chunk)));
    return value;
  };
}

/** Which chunks hold each key. It follows a table from one `Rows` to the next. */
class ChunkFinder<Row> {
  readonly holders = new Map<string, Chunk<Row>[]>();
  private chunks: Chunks<Row> = [];

  constructor(private readonly keysOf: (row: Row) => readonly string[]) {}

  moveTo(chunks: Chunks<Row>): void {
    if (chunks === this.chunks) return;
    const [before, after] = [new Set(this.chunks), new Set(chunks)];
    for (const chunk of this.chunks) if (!after.has(chunk)) this.forget(chunk);
    for (const chunk of chunks) if (!before.has(chunk)) this.learn(chunk);
    this.chunks = chunks;
  }

  private learn(chunk: Chunk<Row>): void {
    const alone = [chunk];
    for (const row of chunk) {
      for (const key of this.keysOf(row)) {
        const known = this.holders.get(key);
        if (known?.at(-1) !== chunk) this.holders.set(key, known ? known.concat(alone) : alone);
      }
    }
  }

  private forget(chunk: Chunk<Row>): void {
    for (const key of new Set(chunk.flatMap((row) => this.keysOf(row)))) {
      const others = this.holders.get(key)?.filter((other) => other !== chunk);
      if (others?.length) this.holders.set(key, others);
      else this.holders.delete(key);
    }
  }
}

/** Makes a look-up of the rows with a key, in the table's order. After a change, only the changed rows are indexed again. */
export function rowIndex<Row>(
  keysOf: (row: Row) => readonly string[],
): (rows: Rows<Row>, key: string) => Row[] {
  const finders = new WeakMap<object, ChunkFinder<Row>>();
  const indexOf = perChunk((chunk: Chunk<Row>) => {
    const index = new Map<string, Row[]>();
    for (const row of chunk) {
      for (const key of keysOf(row)) {
        const holders = index.get(key);
        if (holders) holders.push(row);
        else index.set(key, [row]);
      }
    }
    return index;
  });
  return (rows, key) => {
    const finder = finders.get(rows.lineage) ?? new ChunkFinder(keysOf);
    finders.set(rows.lineage, finder);
    finder.moveTo(rows.chunks);
    const holders = finder.holders.get(key) ?? [];
    const inOrder = holders.length > 1 ? rows.chunks : holders;
    return Array<Row>().concat(...inOrder.map((chunk) => indexOf(chunk).get(key) ?? []));
  };
}

/** Makes a count of the rows that pass `test`. After a change, only the changed rows are tested again. */
export function rowCount<Row>(test: (row: Row) => boolean): (rows: Rows<Row>) => number {
  const countIn = perChunk((chunk: Chunk<Row>) => chunk.filter(test).length);
  return (rows) => rows.chunks.reduce((count, chunk) => count + countIn(chunk), 0);
}

/** Makes a search for the first rows that pass `test`. After a change, only the changed rows are tested again. */
export function rowFilter<Row>(
  test: (row: Row) => boolean,
): (rows: Rows<Row>, limit: number, also?: (row: Row) => boolean) => Row[] {
  const passing = perChunk((chunk: Chunk<Row>) => chunk.filter(test));
  return (rows, limit, also = () => true) => {
    const found: Row[] = [];
    for (const chunk of rows.chunks) {
      if (found.length >= limit) break;
      for (const row of passing(chunk)) if (also(row)) found.push(row);
    }
    return found.slice(0, limit);
  };
}
