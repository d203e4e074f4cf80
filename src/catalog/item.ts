import { z } from "zod";

const itemStatusSchema = z.object({
  kind: z.enum([
    "available",
    "onLoan",
    "inTransit",
    "onHoldShelf",
    "missing",
    "billed",
    "claimedReturned",
    "lostAndPaid",
    "libraryUseOnly",
    "other",
  ]),
  /** The library's own wording. It shows only for a status of the site's own, which is `other`. */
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

  // The rest is absent where the record has nothing to say, which keeps stored items small.
  otherBarcodes: z.array(z.string()).optional(),
  author: z.string().optional(),
  dueDate: z.string().optional(),
  /** All of its loans, and the year of the last. */
  loans: z.number().optional(),
  lastLoanYear: z.number().optional(),
  holds: z.number().optional(),
  /** What the record tells staff at the desk. */
  message: z.string().optional(),
  /** How many further titles are bound with the first. */
  moreTitles: z.number().optional(),
});

/** Where an item goes after a check-in. */
export const routingSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("shelve"), place: z.string() }),
  z.object({ kind: z.literal("transit"), place: z.string().nullable(), forHold: z.boolean() }),
  z.object({ kind: z.literal("holdShelf") }),
  z.object({ kind: z.literal("stillOnLoan") }),
  /** The server confirmed the check-in, but the record could not be read afterwards. */
  z.object({ kind: z.literal("unread") }),
]);

export type Item = z.infer<typeof itemSchema>;
export type ItemStatus = Item["status"];
export type Routing = z.infer<typeof routingSchema>;

/** Nothing about its status calls for staff when it stands on the shelf. */
export function hasUsualStatus({ status }: Item): boolean {
  return status.kind === "available" || status.kind === "libraryUseOnly";
}
