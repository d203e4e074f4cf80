import { z } from "zod";
import { findDemoPatron, lent, whyNoLoan } from "@/library/demo/demo-collection";
import type { DemoRecord } from "@/library/demo/demo-record";
import { isAtLeast } from "@/library/server-profile";
import { bodyOf, fieldPicker, link, notFound, SierraError, type Route } from "./route";
import type { State } from "./state";

const PATRON_ID = 1500321;

const checkOutSchema = z.strictObject({
  patronBarcode: z.string(),
  itemBarcode: z.string(),
  username: z.string().optional(),
});

function refuse({ settings }: State, words: string): never {
  throw new SierraError(132, { specificCode: 2, [settings.refusalIn]: `XCirc error : ${words}` });
}

function onlyItem({ collection }: State, barcode: string): DemoRecord {
  const [record, another] = collection.byBarcode(barcode);
  if (another) throw new SierraError(133, { description: "Multiple records found" });
  return record ?? notFound();
}

export const CIRCULATION_ROUTES: Route[] = [
  {
    pattern: /^DELETE items\/checkouts\/([^/]+)$/,
    role: ({ settings }) => settings.checkInRole,
    parameters: ["username"],
    answer({ state, id: barcode }) {
      const record = onlyItem(state, barcode);
      if (record.status !== "onLoan" && state.settings.checkInWithoutLoan === "refused") {
        refuse(state, "This item is not checked out");
      }
      state.collection.changes.set(record.id, state.collection.checkedIn(record));
    },
  },
  {
    pattern: /^GET patrons\/find$/,
    role: "Patrons_Read",
    parameters: ["varFieldTag", "varFieldContent", "fields"],
    answer(request) {
      const defaults = ["expirationDate", "blockInfo", "moneyOwed"];
      const pick = fieldPicker(request, defaults, ["names", "autoBlockInfo"]);
      if (request.query.get("varFieldTag") !== "b") notFound();
      const patron = findDemoPatron(request.query.get("varFieldContent") ?? "") ?? notFound();
      return pick({
        id: PATRON_ID,
        names: [patron.name],
        expirationDate: patron.expires,
        blockInfo: { code: patron.block ?? "-" },
        autoBlockInfo: { code: "-" },
        moneyOwed: patron.moneyOwed,
      });
    },
  },
  {
    pattern: /^POST patrons\/checkout$/,
    role: "Patrons_Write",
    answer(request) {
      const { state } = request;
      if (!isAtLeast(state.settings.version, "5.2")) notFound();
      const { patronBarcode, itemBarcode } = bodyOf(request, checkOutSchema);
      const record = onlyItem(state, itemBarcode);
      const reason = whyNoLoan(findDemoPatron(patronBarcode) ?? notFound(), record);
      if (reason) refuse(state, reason);
      const loan = lent(record);
      state.collection.changes.set(record.id, loan);
      return {
        id: link(state, "patrons/checkouts/730015"),
        patron: link(state, `patrons/${PATRON_ID}`),
        item: link(state, `items/${record.id}`),
        dueDate: state.settings.dueDateInCheckOut ? loan.dueDate : undefined,
      };
    },
  },
];
