import fc from "fast-check";
import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { setStar } from "@/lists/entry-edits";
import { markFound } from "@/lists/find";
import { createList, deleteList, renameList, restartFinding, saveView } from "@/lists/list-edits";
import { markSent } from "@/lists/list-tables";
import { checkName, freeName } from "@/lists/names";
import { summariesOf } from "@/lists/summaries";
import { storedLayout } from "../../tests/support/disk";
import { openPhone, PREFIX } from "../../tests/support/phone";

it("takes names of 1 to 60 characters that no other list has", async () => {
  const phone = await openPhone();
  const list = await createList(phone.lists, "  Été   cart ");
  await expect(createList(phone.lists, "e\u0301té CART")).rejects.toThrow("nameTaken");
  await expect(createList(phone.lists, " ")).rejects.toThrow("nameEmpty");
  await expect(renameList(phone.lists, list, "x".repeat(61))).rejects.toThrow("nameTooLong");
  await createList(phone.lists, "📚".repeat(60));
  await renameList(phone.lists, list, "ÉTÉ cart");
  expect((await phone.rows(phone.lists.lists)).map(({ name }) => name)).toEqual([
    "ÉTÉ cart",
    "📚".repeat(60),
  ]);
});

it("only proposes names that staff could have typed", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 90, size: "max" }), (wanted) => {
      const taken: string[] = [];
      for (let copy = 0; copy < 11; copy += 1)
        taken.push(checkName(freeName(wanted, taken), taken));
      expect(new Set(taken).size).toBe(11);
    }),
    { seed: 1 },
  );
});

it("deletes all of a list, also one that has not been opened", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.plain, "NOPE");
  await phone.restart();
  await deleteList(phone.lists, list);
  await phone.restart();
  const { tables, leftovers } = storedLayout(phone.disk, PREFIX);
  expect([tables, leftovers]).toEqual([{}, []]);
});

it.each(["\u200b", "\u200d \u2060", "\u3164", "\u2800", "\u0301", "\u00ad\ufe0f"])(
  "takes no name without a visible character: %j",
  (name) => expect(() => checkName(name)).toThrow("nameEmpty"),
);

it("takes no name that only an invisible character sets apart", () => {
  expect(() => checkName("Ca\u200brt", ["cart"])).toThrow("nameTaken");
});

it("says that a sent list has changed after a scan, but not after a star, a new name or a view", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.plain);
  await phone.database.transact((transaction) => markSent(transaction, phone.lists, list, "14", 1));
  await setStar(phone.lists, list, (await phone.entries(list))[0].id, true);
  await renameList(phone.lists, list, "Trolley");
  await saveView(phone.lists, list, { order: "shelf" });
  expect(summariesOf(phone.lists)[0].changedSinceSent).toBe(false);
  await phone.scan(list, NAMED.second);
  expect(summariesOf(phone.lists)[0].changedSinceSent).toBe(true);
});

it("says that a list has changed after a star or new finds, when only a part of it was sent", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.plain, NAMED.second);
  await phone.database.transact((transaction) => markSent(transaction, phone.lists, list, "14", 1));
  expect(summariesOf(phone.lists)).toMatchObject([{ sentPart: 1, changedSinceSent: false }]);
  await setStar(phone.lists, list, (await phone.entries(list))[0].id, true);
  expect(summariesOf(phone.lists)[0].changedSinceSent).toBe(true);
  await phone.database.transact((transaction) => markSent(transaction, phone.lists, list, "15", 1));
  await restartFinding(phone.lists, list);
  expect(summariesOf(phone.lists)[0].changedSinceSent).toBe(true);
});

it("counts a list's stars, finds, waiting and unknown scans without opening it", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.plain, NAMED.second, "NOPE");
  const [first, second] = await phone.entries(list);
  await setStar(phone.lists, list, first.id, true);
  await markFound(phone.lists, list, [second.item.barcode], "find");
  phone.conditions.reachable = false;
  await phone.scan(list, NAMED.third);
  await phone.restart();
  expect(summariesOf(phone.lists)).toMatchObject([
    { itemCount: 2, starredCount: 1, foundCount: 1, waitingCount: 1, attentionCount: 1 },
  ]);
  expect(phone.lists.entries(list).saved).toBeNull();

  await restartFinding(phone.lists, list);
  expect(summariesOf(phone.lists)).toMatchObject([{ starredCount: 1, foundCount: 0 }]);
});
