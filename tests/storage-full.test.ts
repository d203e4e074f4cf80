import { expect, it } from "vitest";
import { importItems } from "@/lists/import";
import { createList, deleteList } from "@/lists/list-edits";
import { storedLayout } from "./support/disk";
import { madeUpItem, openPhone, PREFIX } from "./support/phone";
import { rest } from "./support/rest";

const ITEMS = Array.from({ length: 500 }, (_, n) => madeUpItem(`M${n}`));

async function fullPhone(room: number) {
  const phone = await openPhone();
  await createList(phone.lists, "Kept");
  const listId = await importItems(phone.lists, { name: "Big", source: "reviewFile" }, ITEMS);
  await rest();
  phone.disk.capacity = phone.disk.size + room;
  await expect(createList(phone.lists, "More")).rejects.toThrow("saveFailed");
  async function names() {
    return (await phone.rows(phone.lists.lists)).map(({ name }) => name);
  }
  return { phone, listId, names };
}

it("deletes a list with storage full, and then has room again", async () => {
  const { phone, listId, names } = await fullPhone(0);
  await deleteList(phone.lists, listId);
  await createList(phone.lists, "More");
  await phone.restart();
  expect(await names()).toEqual(["Kept", "More"]);
  expect(storedLayout(phone.disk, PREFIX).leftovers).toEqual([]);
});

it("keeps a list deleted across a restart though nothing at all can be written", async () => {
  const { phone, listId, names } = await fullPhone(-Infinity);
  await deleteList(phone.lists, listId);
  expect(await names()).toEqual(["Kept"]);
  expect(phone.disk.text()).not.toContain("Title M");
  await phone.restart();
  expect([await names(), phone.database.damageUnseen]).toEqual([["Kept"], false]);
});
