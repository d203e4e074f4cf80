import { z } from "zod";
import type { Chunk, Chunks } from "@/storage/chunks";
import { talliesSchema, type Tallies } from "@/storage/head";
import { parseJson } from "@/storage/json";

/** Chunks to a page. It bounds what one changed chunk costs to list. */
const PAGE_SIZE = 16;

/** What can be known of a table's rows without reading them all. It is stored, so it must not change its mind. */
export interface Digest<Row> {
  /** Names a row for `holds` and `editByKey`. */
  keyOf?(row: Row): string;
  /** The names of the tallies that a row counts in, for `count`. */
  talliesOf?(row: Row): readonly string[];
}

const summarySchema = z.object({
  size: z.number(),
  keys: z.array(z.string()),
  tallies: talliesSchema,
});

const pageSchema = z.compile(
  z.array(z.union([z.object({ slot: z.number(), summary: summarySchema }), z.number()])),
);

type Summary = z.infer<typeof summarySchema>;

/** One chunk of a table, whether or not its rows have been read. */
export interface Part<Row> {
  /** Null until it has been written. */
  slot: number | null;
  summary?: Summary;
  rows?: Chunk<Row>;
  /** Its stored value holds something that `rows` lacks. */
  damaged?: boolean;
}

/** A run of a table's chunks, listed in one stored value. */
export interface Page<Row> {
  slot: number | null;
  readonly parts: readonly Part<Row>[];
  keys?: ReadonlySet<string>;
}

export function summarise<Row>(rows: Chunk<Row>, digest: Digest<Row>): Summary {
  const summary: Summary = { size: rows.length, keys: [], tallies: {} };
  for (const row of rows) {
    if (digest.keyOf) summary.keys.push(digest.keyOf(row));
    for (const name of digest.talliesOf?.(row) ?? []) {
      summary.tallies[name] = (summary.tallies[name] ?? 0) + 1;
    }
  }
  return summary;
}

/** Null when the page cannot be read. */
export function parsePage<Row>(text: string | null | undefined): Part<Row>[] | null {
  const listed = parseJson(pageSchema, text);
  return listed?.map((part) => (typeof part === "number" ? { slot: part } : part)) ?? null;
}

export function pageText(parts: readonly Part<unknown>[], summarised: boolean): string {
  return JSON.stringify(parts.map(({ slot, summary }) => (summarised ? { slot, summary } : slot)));
}

export function partsOf<Row>(pages: readonly Page<Row>[]): Part<Row>[] {
  return Array<Part<Row>>().concat(...pages.map((page) => page.parts));
}

/** Of a table that has been read. */
export function chunksOf<Row>(pages: readonly Page<Row>[]): Chunks<Row> {
  return partsOf(pages)
    .map(({ rows }) => rows ?? [])
    .filter(({ length }) => length > 0);
}

export function slotsOf(pages: readonly Page<unknown>[]): number[] {
  return [...partsOf(pages), ...pages].map(({ slot }) => slot).filter((slot) => slot !== null);
}

export function totalsOf(pages: readonly Page<unknown>[]): { count: number; tallies: Tallies } {
  let count = 0;
  const tallies: Tallies = {};
  for (const { summary, rows } of partsOf(pages)) {
    count += summary?.size ?? rows?.length ?? 0;
    for (const name in summary?.tallies) {
      tallies[name] = (tallies[name] ?? 0) + (summary.tallies[name] ?? 0);
    }
  }
  return { count, tallies };
}

/** The chunks that hold any of these keys. */
export function holdersOf<Row>(
  pages: readonly Page<Row>[],
  wanted: ReadonlySet<string>,
): Part<Row>[] {
  const keys = [...wanted];
  return pages.flatMap((page) => {
    page.keys ??= new Set(Array<string>().concat(...page.parts.map(keysOf)));
    const held = page.keys;
    if (keys.length < held.size && !keys.some((key) => held.has(key))) return [];
    return page.parts.filter((part) => keysOf(part).some((key) => wanted.has(key)));
  });
}

function keysOf({ summary }: Part<unknown>): string[] {
  return summary?.keys ?? [];
}

/** Lays chunks out in pages, and keeps each stored page whose chunks are all still in a row. */
export function paginate<Row>(
  parts: readonly Part<Row>[],
  before: readonly Page<Row>[],
): Page<Row>[] {
  const stored = new Map(before.map((page) => [page.parts[0], page]));
  const pages: Page<Row>[] = [];
  for (let at = 0; at < parts.length;) {
    const kept = stored.get(parts[at]);
    if (kept?.slot && kept.parts.every((part, offset) => part === parts[at + offset])) {
      pages.push(kept);
      at += kept.parts.length;
      continue;
    }
    const hasRoom = (pages.at(-1)?.parts.length ?? PAGE_SIZE) < PAGE_SIZE;
    const earlier = (hasRoom && pages.pop()?.parts) || [];
    pages.push({ slot: null, parts: [...earlier, ...parts.slice(at, at + 1)] });
    at += 1;
  }
  return pages;
}
