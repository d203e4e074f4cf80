import { breathe } from "@/pacing/slices";

/** Bounds what one changed row costs to store. */
const CHUNK_SIZE = 40;

/** An edit breathes each time that it has changed this many chunks. */
const CHANGES_PER_SLICE = 150;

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

/** The chunk itself, unless `edit` replaces a row or removes one by returning null. */
export function editChunk<Row>(chunk: Chunk<Row>, edit: (row: Row) => Row | null): Chunk<Row> {
  let edited: Row[] | undefined;
  let at = 0;
  for (const row of chunk) {
    const result = edit(row);
    if (result !== row) edited ??= chunk.slice(0, at);
    if (result !== null) edited?.push(result);
    at += 1;
  }
  return edited ?? chunk;
}

export async function editRows<Row>(
  rows: Chunks<Row>,
  edit: (row: Row) => Row | null,
): Promise<Chunks<Row>> {
  const chunks: Chunk<Row>[] = [];
  let changes = 0;
  for (const chunk of rows) {
    const kept = editChunk(chunk, edit);
    if (kept === chunk) {
      chunks.push(chunk);
      continue;
    }
    changes += 1;
    if (changes % CHANGES_PER_SLICE === 0) await breathe();
    const before = chunks.at(-1);
    if (kept.length === 0) continue;
    if (before && before.length + kept.length <= CHUNK_SIZE) {
      chunks[chunks.length - 1] = before.concat(kept);
    } else {
      chunks.push(kept);
    }
  }
  return changes > 0 ? chunks : rows;
}
