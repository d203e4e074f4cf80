import { z } from "zod";
import { ProblemError } from "@/problems/problem";
import { parseJson } from "@/storage/json";
import type { KeyValue } from "@/storage/key-value";
import { get } from "@/storage/slots";

const FORMAT = 2;

export const talliesSchema = z.record(z.string(), z.number());

const listingSchema = z.object({
  pages: z.array(z.number()),
  count: z.number(),
  /** Absent while the pages hold no summaries of their chunks. */
  tallies: talliesSchema.optional(),
});

const notesSchema = z.object({
  /** Slots that nothing leads to, and whose keys may still exist. */
  garbage: z.array(z.number()),
  /** Keys that could not be read. They are never written or removed. */
  setAside: z.array(z.string()),
  damageUnseen: z.boolean(),
});

const headSchema = notesSchema.extend({
  format: z.literal(FORMAT),
  series: z.string(),
  next: z.number(),
  tables: z.record(z.string(), listingSchema),
});

export type Tallies = z.infer<typeof talliesSchema>;
export type Listing = z.infer<typeof listingSchema>;
export type Head = z.infer<typeof headSchema>;

export function emptyHead(series: string): Head {
  const notes = { garbage: [], setAside: [], damageUnseen: false };
  return { format: FORMAT, series, next: 1, tables: {}, ...notes };
}

export interface FoundHead {
  head: Head;
  /** Format 1 kept most of the head in this slot, which falls free with the first commit. */
  oldRoot?: number;
}

const formatSchema = z.object({ format: z.number() });
const firstHeadSchema = z.object({ format: z.literal(1), series: z.string(), root: z.number() });
const firstRootSchema = notesSchema.extend({
  tables: z.record(z.string(), z.object({ index: z.number(), count: z.number() })),
});

/** Format 1's chunks are format 2's, and its index is one long page. So only the head changes. */
async function fromFormat1(
  storage: KeyValue,
  prefix: string,
  { series, root: oldRoot }: z.infer<typeof firstHeadSchema>,
): Promise<FoundHead | null> {
  if (oldRoot === 0) return { head: emptyHead(series) };
  const [text] = await get(storage, [`${prefix}${series}/${oldRoot}`]);
  const root = parseJson(firstRootSchema, text);
  if (!root) return null;
  const tables: Head["tables"] = {};
  for (const [name, { index, count }] of Object.entries(root.tables)) {
    tables[name] = { pages: [index], count };
  }
  return { head: { ...root, format: FORMAT, series, next: oldRoot + 1, tables }, oldRoot };
}

/** Null when the head cannot be read. */
export async function parseHead(
  storage: KeyValue,
  prefix: string,
  text: string,
): Promise<FoundHead | null> {
  const head = parseJson(headSchema, text);
  if (head) return { head };
  if ((parseJson(formatSchema, text)?.format ?? FORMAT) > FORMAT) {
    throw new ProblemError("newerFormat");
  }
  const first = parseJson(firstHeadSchema, text);
  return first && fromFormat1(storage, prefix, first);
}
