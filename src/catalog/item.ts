import { z } from "zod";

const itemStatusSchema = z.object({
  kind: z.enum(["available", "onLoan", "inTransit", "onHoldShelf", "missing", "other"]),
  /** The library's own wording. Where it is null, the app words the kind. */
  words: z.string().nullable(),
});

export const itemSchema = z.object({
  id: z.string(),
  /** Empty when the record has none; so are the title and the call number. */
  barcode: z.string(),
  title: z.string(),
  /** As on the spine, volume included. */
  callNumber: z.string(),
  location: z.string(),
  status: itemStatusSchema,
});

/** Where an item goes after a check-in. */
export const routingSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("shelve"), place: z.string() }),
  z.object({ kind: z.literal("transit"), place: z.string().nullable(), forHold: z.boolean() }),
  z.object({ kind: z.literal("holdShelf") }),
  z.object({ kind: z.literal("stillOnLoan") }),
]);

export type Item = z.infer<typeof itemSchema>;
export type ItemStatus = Item["status"];
export type Routing = z.infer<typeof routingSchema>;

/** On loan, in transit or on the hold shelf: not expected in the stacks. */
export function isAway({ status }: Item): boolean {
  return status.kind === "onLoan" || status.kind === "inTransit" || status.kind === "onHoldShelf";
}
