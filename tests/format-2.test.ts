import { expect, it, vi } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { FOUND, STARRED } from "@/lists/list-tables";
import { storedLayout } from "./support/disk";
import { openPhone, PREFIX } from "./support/phone";
import { rest } from "./support/rest";
import { openOffline, readSample } from "./support/sample";

// The sample has every table and every field. Only the reserve's 50 KB of ballast are left out.

it("knows format 2's tallies and keys without reading a row", async () => {
  const disk = readSample("format-2.json");
  const { tables } = storedLayout(disk, PREFIX);
  const reads = vi.spyOn(disk, "getMany");
  const { database, lists, rows } = await openOffline(disk);
  const [cart, file] = (await rows(lists.lists)).map(({ id }) => lists.entries(id));

  expect([database.count(cart), database.count(cart, STARRED)]).toEqual([2, 1]);
  expect([database.count(file), database.count(file, FOUND)]).toEqual([5, 1]);
  expect(await database.holds(cart, NAMED.third.id)).toBe(true);
  expect(await database.holds(file, NAMED.third.id)).toBe(false);
  const chunks = [cart, file].flatMap(({ name }) => tables[name].chunks);
  expect(reads.mock.calls.flat(2).filter((key) => chunks.includes(key))).toEqual([]);
});

it("sends format 2's waiting work, and leaves nothing behind", async () => {
  const [sendMail, stampInventory] = [vi.fn(), vi.fn()];
  const phone = await openPhone(readSample("format-2.json"), { sendMail, stampInventory });
  await rest();
  const [cart] = await phone.rows(phone.lists.lists);

  expect(await phone.titles(cart.id)).toContain(NAMED.plain.title);
  expect(stampInventory.mock.calls).toEqual([[NAMED.shelfSecond.id, cart.createdAt]]);
  expect(sendMail.mock.calls).toMatchObject([
    [{ subject: "Books", attachment: { text: expect.stringContaining("NOPE") } }],
  ]);
  expect(await phone.rows(phone.paging.lane.table)).toEqual([]);
  expect(await phone.rows(phone.counter.lane.table)).toMatchObject([
    { problem: { code: "countUnknown" } },
    { problem: { code: "barcodeShared" } },
  ]);
  await phone.close();
  expect(storedLayout(phone.disk, PREFIX).leftovers).toEqual([]);
});
