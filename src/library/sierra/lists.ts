import pLimit from "p-limit";
import type { Watch } from "@/library/library-api";
import { BATCH_SIZE, PAGE_SIZE } from "@/library/sierra/assumptions";
import { accepted, type Call, type Session } from "@/library/sierra/session";
import { entriesSchema, FAULT } from "@/library/sierra/shapes";
import type { Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

/** Half of a session's requests, so that a long read leaves room for scanning. */
const BATCHES_AT_ONCE = 3;

export function entriesOf(reply: Reply): unknown[] {
  if (reply.fault?.code === FAULT.notFound) return [];
  const entries = entriesSchema.safeParse(accepted(reply)).data;
  if (!entries) throw new ProblemError("unreachable");
  return entries;
}

export function chunks<T>(values: T[], size = BATCH_SIZE): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** Results keep the batches' order. The first failure stops the batches that have not begun. */
export async function readBatches<K, T>(
  batches: K[][],
  read: (batch: K[]) => Promise<T[]>,
  watch?: Watch,
): Promise<T[]> {
  const limit = pLimit(BATCHES_AT_ONCE);
  const total = batches.reduce((sum, batch) => sum + batch.length, 0);
  let done = 0;
  let hasFailed = false;
  async function run(batch: K[]): Promise<T[]> {
    if (hasFailed) return [];
    const results = await read(batch).catch((error: unknown) => {
      hasFailed = true;
      throw error;
    });
    done += batch.length;
    if (!hasFailed) watch?.onProgress?.({ done, total });
    return results;
  }
  return (await Promise.all(batches.map((batch) => limit(run, batch)))).flat();
}

interface Paging {
  watch?: Watch;
  limit?: number;
  /** A page of fewer rows is the last. By default only an empty one is, whatever the ceiling. */
  endsBelow?: number;
}

/** A whole list, whether the server pages it, ignores the paging parameters or rejects them. */
export async function readPages(
  session: Session,
  call: Call,
  { watch, limit = PAGE_SIZE, endsBelow = 1 }: Paging = {},
): Promise<unknown[]> {
  const signal = call.signal ?? watch?.signal;
  let entries: unknown[] = [];
  let previous = "";
  for (;;) {
    const query = { ...call.query, limit, offset: entries.length };
    const reply = await session.read({ ...call, query, signal });
    if (reply.fault?.code === FAULT.unknownParameter && entries.length === 0) {
      return entriesOf(await session.read({ ...call, signal }));
    }
    const page = entriesOf(reply);
    const text = JSON.stringify(page);
    if (text === previous) return entries;
    previous = text;
    entries = entries.concat(page);
    watch?.onProgress?.({ done: entries.length, total: null });
    if (page.length < endsBelow || page.length > limit) return entries;
  }
}
