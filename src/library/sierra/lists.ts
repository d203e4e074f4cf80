import { BATCH_SIZE, PAGE_SIZE } from "@/library/sierra/assumptions";
import type { Reading } from "@/library/sierra/reading";
import { accepted } from "@/library/sierra/replies";
import type { Call } from "@/library/sierra/session";
import { FAULT, fieldsOf } from "@/library/sierra/shapes";
import type { Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

/** The rows of any list. Other JSON is not an empty list: it is not Sierra's answer. */
export function entriesOf(reply: Reply): unknown[] {
  if (reply.fault?.code === FAULT.notFound) return [];
  const json = accepted(reply);
  if (Array.isArray(json)) return json;
  const { entries, total } = fieldsOf(json);
  if (Array.isArray(entries)) return entries;
  if (total === 0) return [];
  throw new ProblemError("unreachable");
}

export function chunks<T>(values: T[], size = BATCH_SIZE): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

interface Paging<Row> {
  /** Takes each page as it comes, so that a long list is never parsed in one go. */
  parse: (entries: unknown[]) => Row[];
  limit?: number;
  send?: (call: Call) => Promise<Reply>;
  /** By default only an empty page is the last, whatever the server's ceiling. */
  isLast?: (rows: number, asked: number) => boolean;
}

/** A whole list, whether the server pages it, ignores the paging parameters or rejects them. */
export async function readPages<Row>(
  reading: Reading,
  call: Call,
  paging: Paging<Row>,
): Promise<Row[]> {
  const { parse, limit = PAGE_SIZE, send = (asked) => reading.send(asked), isLast } = paging;
  const pages: Row[][] = [];
  let offset = 0;
  let previous = "";

  async function readPage(rows: number): Promise<{ entries: unknown[]; hasSequel: boolean }> {
    const reply = await send({ ...call, query: { ...call.query, limit: rows, offset } });
    if (reply.fault?.code === FAULT.unknownParameter && offset === 0) {
      return { entries: entriesOf(await send(call)), hasSequel: false };
    }
    const entries = entriesOf(reply);
    const { length } = entries;
    return { entries, hasSequel: length > 0 && length <= rows && !isLast?.(length, rows) };
  }

  for (;;) {
    const { entries, hasSequel } = await reading.step(call.path, limit, readPage);
    const outline = JSON.stringify([entries.length, entries[0], entries.at(-1)]);
    if (outline === previous) return pages.flat();
    previous = outline;
    pages.push(parse(entries));
    offset += entries.length;
    reading.report({ done: offset, total: null });
    if (!hasSequel) return pages.flat();
  }
}
