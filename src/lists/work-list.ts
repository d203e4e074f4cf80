import { z } from "zod";
import { spellingsSchema } from "@/catalog/barcode";
import { itemSchema, type Item } from "@/catalog/item";

export const MAX_ENTRIES = 50_000;

const listViewSchema = z.object({
  order: z.enum(["scan", "shelf"]),
  filter: z.enum(["all", "starred", "remaining", "found", "toMove", "gone"]),
  /** The key of the row at the top of the screen. Null at the list's start. */
  place: z.string().nullable(),
});

export const workListSchema = z.object({
  id: z.string(),
  name: z.string(),
  source: z.enum(["scanned", "reviewFile", "paging", "inventory", "file", "missing"]),
  createdAt: z.string(),
  updatedAt: z.string(),
  serverReviewFileId: z.string().nullable(),
  /** How many entries that file holds, where it is not all of them. */
  sentPart: z.number().optional(),
  /** Whether its contents changed after it became that review file. */
  changedSinceSent: z.boolean().optional(),
  nextPosition: z.number(),
  /** When staff last scanned into it. */
  scannedAt: z.string().optional(),
  /** Whether that scan was made in Find items. */
  isFinding: z.boolean().optional(),
  /** The barcode really scanned last, which after a rescan is not the last entry. */
  lastBarcode: z.string().optional(),
  /** Set while the shelf check is on. Each time that it is switched on, a new pass begins. */
  shelfPass: z.number().optional(),
  /** Where an inventory's expected items stand. A shelf that is read for it is one of these. */
  locations: z.array(z.string()).optional(),
  /** When all of its items were last read again. */
  readAt: z.string().optional(),
  /** How staff left it on the screen. */
  view: listViewSchema.partial().optional(),
});

/** What a scan keeps all its life: while it waits, when it is set apart, and as an entry. */
const markSchema = z.object({
  id: z.string(),
  position: z.number(),
  addedAt: z.string(),
  starred: z.boolean(),
  /** When Find items met it. */
  foundAt: z.string().optional(),
  /** Where the book stood among those scanned in one pass of the shelf check. */
  shelfSpot: z.object({ pass: z.number(), turn: z.number() }).optional(),
});

export const waitingScanSchema = markSchema.extend({
  listId: z.string(),
  spellings: spellingsSchema,
  /** The barcode scanned just before. */
  follows: z.string().optional(),
  /** Further scans of it. Each may be another book that shares the barcode. */
  repeats: z.number().optional(),
});

export const entrySchema = markSchema.extend({
  item: itemSchema,
  /** Another item has the same barcode, so scanning it again may mean that one. */
  sharesBarcode: z.boolean(),
  checkedInAt: z.string().nullable(),
  /** The library gave no record for it at the last read. */
  gone: z.boolean().optional(),
});

/** A scan that matched no item, or several. It stays apart until staff deal with it. */
export const straySchema = markSchema.extend({
  barcode: z.string(),
  candidates: z.array(itemSchema),
  /** The title scanned just before, or else its barcode, which tells staff where on the shelf to look. */
  after: z.string().nullable(),
  afterCallNumber: z.string().optional(),
  /** Where it stood in the file that it came from, when it was never scanned. */
  fileRow: z.number().optional(),
  repeats: z.number().optional(),
  /** Its last repeat put the question back in the card, which may be all that staff scanned it for. */
  wasRecalled: z.boolean().optional(),
  /** Find items asked it, among the listed books only. It stands for a find, and for nothing to add. */
  isFind: z.boolean().optional(),
});

export type ListView = z.infer<typeof listViewSchema>;
export type WorkList = z.infer<typeof workListSchema>;
export type Mark = z.infer<typeof markSchema>;
export type WaitingScan = z.infer<typeof waitingScanSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type Stray = z.infer<typeof straySchema>;

export function markOf({ id, position, addedAt, starred, foundAt, shelfSpot }: Mark): Mark {
  return {
    id,
    position,
    addedAt,
    starred,
    ...(foundAt && { foundAt }),
    ...(shelfSpot && { shelfSpot }),
  };
}

/** Where two scans turn out to be of one book, the one that stays takes the other's star and find. */
export function withMarksOf<Kept extends Mark>(kept: Kept, { starred, foundAt }: Mark): Kept {
  if ((kept.starred || !starred) && (kept.foundAt || !foundAt)) return kept;
  return { ...kept, starred: kept.starred || starred, foundAt: kept.foundAt ?? foundAt };
}

export function newEntry(mark: Mark, item: Item, sharesBarcode: boolean): Entry {
  return { ...markOf(mark), item, sharesBarcode, checkedInAt: null };
}

export function byPosition(a: Pick<Mark, "position">, b: Pick<Mark, "position">): number {
  return a.position - b.position;
}

/** What was taken out of a list, whole, so that it can be put back. */
export interface Removed {
  entries: Entry[];
  strays: Stray[];
  waiting: WaitingScan[];
  /** When the list had last been read. They know of nothing later. */
  readAt?: string;
}
