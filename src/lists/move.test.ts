import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { setStar } from "@/lists/entry-edits";
import { addList } from "@/lists/list-edits";
import { moveEntries } from "@/lists/move";
import { openPhone } from "../../tests/support/phone";

const { plain, second, third, missing } = NAMED;

async function withListA() {
  const phone = await openPhone();
  const a = await phone.listOf("A", plain, second, third, missing);
  return { phone, a, ids: (await phone.entries(a)).map(({ id }) => id) };
}

it("moves entries to a new list with their stars, unless its name is taken", async () => {
  const { phone, a, ids } = await withListA();
  await setStar(phone.lists, a, ids[2], true);
  const chosen = new Set([ids[2], ids[0]]);
  await expect(moveEntries(phone.lists, a, chosen, { kind: "new", name: "a" })).rejects.toThrow(
    "nameTaken",
  );
  expect(await moveEntries(phone.lists, a, chosen, { kind: "new", name: "D" })).toEqual({
    listName: "D",
    moved: 2,
    skipped: 0,
  });
  const [, d] = await phone.rows(phone.lists.lists);
  expect(await phone.titles(a)).toEqual([second.title, missing.title]);
  expect(await phone.entries(d.id)).toMatchObject([
    { item: { id: plain.id }, starred: false },
    { item: { id: third.id }, starred: true },
  ]);
});

it("skips what the target has, and does not double what waits there", async () => {
  const { phone, a, ids } = await withListA();
  const b = await phone.listOf("B", second);
  phone.conditions.reachable = false;
  await phone.scan(b, third);
  expect(
    await moveEntries(phone.lists, a, new Set(ids), { kind: "existing", listId: b }),
  ).toMatchObject({ moved: 3, skipped: 1 });
  await phone.reconnect();
  expect(await phone.titles(a)).toEqual([second.title]);
  expect(await phone.titles(b)).toEqual([second, plain, third, missing].map(({ title }) => title));
});

it("moves nothing into or out of an inventory", async () => {
  const { phone, a, ids } = await withListA();
  const stock = await phone.database.transact((transaction) =>
    addList(transaction, phone.lists, "inventory", () => "Stock"),
  );
  await phone.scan(stock, NAMED.shelfFirst);
  const scanned = new Set((await phone.entries(stock)).map(({ id }) => id));
  await expect(
    moveEntries(phone.lists, a, new Set(ids), { kind: "existing", listId: stock }),
  ).rejects.toThrow("inventoryMove");
  await expect(
    moveEntries(phone.lists, stock, scanned, { kind: "new", name: "D" }),
  ).rejects.toThrow("inventoryMove");
  expect(await phone.titles(stock)).toEqual([NAMED.shelfFirst.title]);
  expect(await phone.rows(phone.lists.lists)).toHaveLength(2);
});

it("keeps an entry's check-in, but not its find or its spot on the shelf", async () => {
  const { phone, a, ids } = await withListA();
  const marks = {
    checkedInAt: "2027-01-01",
    foundAt: "2027-01-02",
    shelfSpot: { pass: 1, turn: 0 },
  };
  await phone.database.transact((transaction) =>
    transaction.edit(phone.lists.entries(a), (entry) => ({ ...entry, ...marks })),
  );
  await moveEntries(phone.lists, a, new Set([ids[0]]), { kind: "new", name: "D" });
  const [, d] = await phone.rows(phone.lists.lists);
  const [{ checkedInAt, foundAt, shelfSpot }] = await phone.entries(d.id);
  expect([checkedInAt, foundAt, shelfSpot]).toEqual(["2027-01-01", undefined, undefined]);
});
