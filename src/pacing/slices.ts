/** Slices are cut for a phone's engine. A faster one does several in this time, and skips their pauses. */
const BREATH_MS = 15;

let breathedAt = -Infinity;

/** Lets scans, taps and drawing have their turn on the one JavaScript thread. */
export async function breathe(): Promise<void> {
  if (Math.abs(Date.now() - breathedAt) < BREATH_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  breathedAt = Date.now();
}

/** Maps a long list `size` rows at a time, and breathes between them. A short one never waits. */
export async function mapInSlices<Row, Result>(
  rows: readonly Row[],
  size: number,
  map: (row: Row, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < rows.length; start += size) {
    if (start > 0) await breathe();
    rows.slice(start, start + size).forEach((row, at) => results.push(map(row, start + at)));
  }
  return results;
}
