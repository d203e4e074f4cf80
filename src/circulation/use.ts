import { z } from "zod";
import { spellingsSchema } from "@/catalog/barcode";
import { itemSchema } from "@/catalog/item";
import type { Job } from "@/sync/lane";

export const useSchema = z.object({
  spellings: spellingsSchema,
  /** The items with this barcode, once known. Staff narrow several down to one. */
  candidates: z.array(itemSchema),
  /** The count that this use raises by one. Saved before the write, so that a repeat can tell. */
  countBefore: z.number().nullable(),
  /** When that write went out, in ms. */
  sentAt: z.number().optional(),
  /** The server accepted that write, and only the read-back is missing. */
  accepted: z.boolean().optional(),
  /** How many scans of a shared barcode wait behind this one question. */
  scans: z.number().optional(),
});

export type Use = z.infer<typeof useSchema>;

/** What only staff can tell about a use. */
export function questionOf({ work, problem }: Job<Use>): "whichItem" | "wasCounted" | null {
  if (!problem) return null;
  if (work.candidates.length > 1) return "whichItem";
  return problem.code === "countUnknown" ? "wasCounted" : null;
}
