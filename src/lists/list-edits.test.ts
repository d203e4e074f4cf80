import fc from "fast-check";
import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { createList, deleteList, renameList } from "@/lists/list-edits";
import { checkName, freeName } from "@/lists/names";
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
