import { z } from "zod";
import type { Item } from "@/catalog/item";
import type { LibraryApi, Patron, PatronBlock } from "@/library/library-api";
import { hasExpired } from "@/library/patron-expiry";
import { circulationDesk } from "@/library/sierra/assumptions";
import type { Catalog } from "@/library/sierra/catalog";
import { routingOf, standingOf, toItem } from "@/library/sierra/records";
import { accepted, type Session } from "@/library/sierra/session";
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

function barcodeOf({ barcode }: Item): string {
  // Dots alone would be read as a step up the URL's path.
  if (/^\.{0,2}$/.test(barcode)) throw new ProblemError("barcodeAbsent");
  return barcode;
}

export function circulationCalls(
  session: Session,
  catalog: Catalog,
  staffLogin: string,
): Pick<LibraryApi, "checkIn" | "locate" | "findPatron" | "checkOut"> {
  const desk = circulationDesk(staffLogin);
  return {
    async checkIn(item) {
      const path = `items/checkouts/${encodeURIComponent(barcodeOf(item))}`;
      accepted(await session.write({ method: "DELETE", path, query: desk }));
      const record = await catalog.readRecord(item.id).catch(() => {
        throw new ProblemError("outcomeUnknown");
      });
      return { item: { ...item, ...standingOf(record) }, routing: routingOf(record) };
    },
    async locate(itemId) {
      const record = await catalog.readRecord(itemId);
      const [bib] = (await catalog.readBibs(record.bibIds.slice(0, 1))).values();
      return { item: toItem(record, bib), routing: routingOf(record) };
    },
    async findPatron(barcode) {
      const query = { varFieldTag: "b", varFieldContent: barcode, fields: PATRON_FIELDS };
      const reply = await session.read({ path: "patrons/find", query });
      if (reply.fault?.code === FAULT.notFound) return null;
      const record = patronSchema.safeParse(accepted(reply)).data;
      if (!record) throw new ProblemError("unreachable");
      return toPatron(record);
    },
    async checkOut(patronBarcode, item) {
      const body = { patronBarcode, itemBarcode: barcodeOf(item), ...desk };
      const loan = accepted(
        await session.write({ method: "POST", path: "patrons/checkout", body }),
      );
      const dueDate = loanSchema.safeParse(loan).data?.dueDate;
      if (dueDate) return { dueDate };
      const record = await catalog.readRecord(item.id).catch(() => null);
      return { dueDate: dateSchema.parse(record?.status?.duedate) ?? null };
    },
  };
}
