/** Bounds what one changed row costs to store. */
const CHUNK_SIZE = 40;

export type Chunk<Row> = readonly Row[];

/** A table's rows in chunks. A change makes new chunks only where rows differ; only those are written. */
export type Chunks<Row> = readonly Chunk<Row>[];

export function countRows(rows: Chunks<unknown>): number {
  return rows.reduce((count, chunk) => count + chunk.length, 0);
}

export function appendRows<Row>(rows: Chunks<Row>, added: readonly Row[]): Chunks<Row> {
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
  rows: Chunks<Row>,
  added: Row,
  isEarlier: (row: Row) => boolean,
): Chunks<Row> {
  const at = rows.findLastIndex((chunk) => chunk.every(isEarlier)) + 1;
  const chunk = rows[at];
  if (!chunk) return appendRows(rows, [added]);
  const grown = [...chunk.filter(isEarlier), added, ...chunk.filter((row) => !isEarlier(row))];
  const half = CHUNK_SIZE / 2;
  const parts = grown.length > CHUNK_SIZE ? [grown.slice(0, half), grown.slice(half)] : [grown];
  return [...rows.slice(0, at), ...parts, ...rows.slice(at + 1)];
}

/** `edit` returns the row itself to keep it, another to replace it, or null to remove it. */
export function editRows<Row>(rows: Chunks<Row>, edit: (row: Row) => Row | null): Chunks<Row> {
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
