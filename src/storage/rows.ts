/** Bounds what one changed row costs to store. */
const CHUNK_SIZE = 40;

export type Chunk<Row> = readonly Row[];

/** A table's rows in chunks. A change makes new chunks only where rows differ; only those are written. */
export type Rows<Row> = readonly Chunk<Row>[];

export function countRows(rows: Rows<unknown>): number {
  return rows.reduce((count, chunk) => count + chunk.length, 0);
}

export function appendRows<Row>(rows: Rows<Row>, added: readonly Row[]): Rows<Row> {
  if (added.length === 0) return rows;
  const last = rows.at(-1) ?? [];
  const hasRoom = last.length < CHUNK_SIZE;
  const chunks = hasRoom ? rows.slice(0, -1) : rows.slice();
  const tail = hasRoom ? last.concat(added) : added;
  for (let start = 0; start < tail.length; start += CHUNK_SIZE) {
    chunks.push(tail.slice(start, start + CHUNK_SIZE));
  }
  return chunks;
}

/** Puts a row into sorted rows, after the last one that `isEarlier`. At most one chunk is replaced. */
export function insertRow<Row>(
  rows: Rows<Row>,
  added: Row,
  isEarlier: (row: Row) => boolean,
): Rows<Row> {
  const at = rows.findLastIndex((chunk) => chunk.every(isEarlier)) + 1;
  const chunk = rows[at];
  if (!chunk) return appendRows(rows, [added]);
  const grown = [...chunk.filter(isEarlier), added, ...chunk.filter((row) => !isEarlier(row))];
  const half = CHUNK_SIZE / 2;
  const parts = grown.length > CHUNK_SIZE ? [grown.slice(0, half), grown.slice(half)] : [grown];
  return [...rows.slice(0, at), ...parts, ...rows.slice(at + 1)];
}

/** `edit` returns the row itself to keep it, another to replace it, or null to remove it. */
export function editRows<Row>(rows: Rows<Row>, edit: (row: Row) => Row | null): Rows<Row> {
  const chunks: Chunk<Row>[] = [];
  let changed = false;
  for (const chunk of rows) {
    const edited = chunk.map(edit);
    if (edited.every((row, index) => row === chunk[index])) {
      chunks.push(chunk);
      continue;
    }
    changed = true;
    const kept = edited.filter((row) => row !== null);
    const before = chunks.at(-1);
    if (kept.length === 0) continue;
    if (before && before.length + kept.length <= CHUNK_SIZE) {
      chunks[chunks.length - 1] = before.concat(kept);
    } else {
      chunks.push(kept);
    }
  }
  return changed ? chunks : rows;
}

/** Up to `limit` rows that pass `test`, from the start, without visiting the rest. */
export function firstRows<Row>(rows: Rows<Row>, limit: number, test: (row: Row) => boolean): Row[] {
  const found: Row[] = [];
  for (const chunk of rows) {
    found.push(...chunk.filter(test));
    if (found.length >= limit) break;
  }
  return found.slice(0, limit);
}

export function findRow<Row>(rows: Rows<Row>, test: (row: Row) => boolean): Row | undefined {
  return firstRows(rows, 1, test)[0];
}

/** Makes a look-up by key that indexes each chunk once, for as long as the chunk lives. */
export function rowFinder<Row>(
  keyOf: (row: Row) => string | null,
): (rows: Rows<Row>, key: string) => Row | undefined {
  const indexes = new WeakMap<Chunk<Row>, Map<string | null, Row>>();
  return (rows, key) => {
    for (const chunk of rows) {
      let index = indexes.get(chunk);
      if (!index) {
        index = new Map(chunk.map((row) => [keyOf(row), row]));
        indexes.set(chunk, index);
      }
      const row = index.get(key);
      if (row) return row;
    }
    return undefined;
  };
}
