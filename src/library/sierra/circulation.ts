import { z } from "zod";
import { asReturned } from "@/library/item-changes";
import type { LibraryApi, Patron, PatronBlock } from "@/library/library-api";
import { hasExpired } from "@/library/patron-expiry";
import { circulationDesk } from "@/library/sierra/assumptions";
import { Reading } from "@/library/sierra/reading";
import type { RecordReads } from "@/library/sierra/record-reads";
import { routingOf, toItem, type ItemRecord } from "@/library/sierra/records";
import { accepted } from "@/library/sierra/replies";
import type { Session } from "@/library/sierra/session";
import { FAULT, listOf, optional, textSchema } from "@/library/sierra/shapes";
import { ProblemError } from "@/problems/problem";

const PATRON_FIELDS = "names,expirationDate,blockInfo,autoBlockInfo,moneyOwed";

const dateSchema = optional(z.union([z.iso.date(), z.iso.datetime({ offset: true })]));
const blockSchema = optional(z.object({ code: textSchema, until: dateSchema }));

const patronSchema = z.object({
  id: textSchema,
  names: listOf(textSchema),
  expirationDate: dateSchema,
  blockInfo: blockSchema,
  autoBlockInfo: blockSchema,
  moneyOwed: optional(z.number()),
});

const loanSchema = z.object({ dueDate: dateSchema });

function toPatron(record: z.infer<typeof patronSchema>): Patron {
  const { names, expirationDate, blockInfo, autoBlockInfo, moneyOwed } = record;
  // A block has only the site's own code, and no text.
  const blocks = [blockInfo, autoBlockInfo].flatMap((block): PatronBlock[] => {
    if (!block || block.code === "-" || (block.until && hasExpired(block.until))) return [];
    return [{ kind: "blocked", words: block.code }];
  });
  if (expirationDate && hasExpired(expirationDate)) {
    blocks.push({ kind: "expired", on: expirationDate });
  }
  return { name: names[0] ?? "", blocks, moneyOwed: moneyOwed ?? 0 };
}

function usable(barcode: string): string {
  // Dots alone would be read as a step up the URL's path.
  if (/^\.{0,2}$/.test(barcode)) throw new ProblemError("barcodeAbsent");
  return barcode;
}

export function circulationCalls(
  session: Session,
  reads: RecordReads,
  staffLogin: string,
): Pick<LibraryApi, "checkIn" | "locate" | "findPatron" | "checkOut"> {
  const desk = circulationDesk(staffLogin);

  /** The write has been confirmed, and no failure here may take that back. */
  function readBack(id: string): Promise<ItemRecord | undefined> {
    return reads.withRouting(new Reading(session), id).catch(() => undefined);
  }

  return {
    async checkIn(item, barcode = item.barcode) {
      const path = `items/checkouts/${encodeURIComponent(usable(barcode))}`;
      accepted(await session.write({ method: "DELETE", path, query: desk }));
      const record = await readBack(item.id);
      if (!record) return { item: asReturned(item), routing: { kind: "unread" } };
      return { item: toItem(record, item), routing: routingOf(record) };
    },
    async locate(itemId) {
      const reading = new Reading(session);
      const record = await reads.withRouting(reading, itemId);
      if (!record) throw new ProblemError("itemNotFound");
      const [bib] = await reads.bibs(reading, record.bibIds.slice(0, 1));
      return { item: toItem(record, bib), routing: routingOf(record) };
    },
    async findPatron(barcode) {
      const query = { varFieldTag: "b", varFieldContent: barcode, fields: PATRON_FIELDS };
      const reply = await session.read({ path: "patrons/find", query, patronBarcode: barcode });
      if (reply.fault?.code === FAULT.notFound) return null;
      const record = patronSchema.safeParse(accepted(reply)).data;
      if (!record) throw new ProblemError("unreachable");
      return toPatron(record);
    },
    async checkOut(patronBarcode, item, barcode = item.barcode) {
      const body = { patronBarcode, itemBarcode: usable(barcode), ...desk };
      const loan = accepted(
        await session.write({ method: "POST", path: "patrons/checkout", body, patronBarcode }),
      );
      const dueDate = loanSchema.safeParse(loan).data?.dueDate;
      return { dueDate: dueDate ?? (await readBack(item.id))?.dueDate ?? null };
    },
  };
}
