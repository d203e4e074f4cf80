import { countRows, type Chunk, type Chunks } from "@/storage/chunks";

/** What a table holds at one instant. It never changes, so a new one means that the table did. */
export class Rows<Row> {
  readonly size: number;
  private joined: readonly Row[] | undefined;

  /** Only `storage/` looks at the chunks. */
  constructor(readonly chunks: Chunks<Row>) {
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

/** Makes a look-up of the rows with a key. After a change, only the changed rows are indexed again. */
export function rowIndex<Row>(
  keysOf: (row: Row) => readonly string[],
): (rows: Rows<Row>, key: string) => Row[] {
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
    const found: Row[] = [];
    for (const chunk of rows.chunks) {
      const holders = indexOf(chunk).get(key);
      if (holders) found.push(...holders);
    }
    return found;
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
