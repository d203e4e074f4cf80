import { z } from "zod";
import { spellingsSchema } from "@/catalog/barcode";
import { itemSchema, type Item } from "@/catalog/item";

export const MAX_ENTRIES = 50_000;

export const workListSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(["scanned", "reviewFile", "paging", "inventory"]),
  createdAt: z.string(),
  updatedAt: z.string(),
  serverReviewFileId: z.string().nullable(),
  nextPosition: z.number(),
});

/** What a scan keeps all its life: while it waits, when it is set apart, and as an entry. */
const markSchema = z.object({
  id: z.string(),
  position: z.number(),
  addedAt: z.string(),
  starred: z.boolean(),
});

export const waitingScanSchema = markSchema.extend({
  listId: z.string(),
  spellings: spellingsSchema,
});

export const entrySchema = markSchema.extend({
  item: itemSchema,
  /** Another item has the same barcode, so scanning it again may mean that one. */
  sharesBarcode: z.boolean(),
  checkedInAt: z.string().nullable(),
});

/** A scan that matched no item, or several. It stays apart until staff deal with it. */
export const straySchema = markSchema.extend({
  barcode: z.string(),
  candidates: z.array(itemSchema),
  /** The title scanned just before, which tells staff where on the shelf to look. */
  after: z.string().nullable(),
});

export type WorkList = z.infer<typeof workListSchema>;
export type Mark = z.infer<typeof markSchema>;
export type WaitingScan = z.infer<typeof waitingScanSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Stray = z.infer<typeof straySchema>;

export function markOf({ id, position, addedAt, starred }: Mark): Mark {
  return { id, position, addedAt, starred };
}

export function newEntry(mark: Mark, item: Item, sharesBarcode: boolean): Entry {
  return { ...markOf(mark), item, sharesBarcode, checkedInAt: null };
}

export function byPosition(a: Pick<Mark, "position">, b: Pick<Mark, "position">): number {
  return a.position - b.position;
}
