import { expect, it, vi } from "vitest";
import { expectedInSpan, expectedOnShelfList, type Expected } from "@/inventory/expected";
import { inventoryResult } from "@/inventory/result";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { shelfFirst: x, shelfSecond: y, shelfThird: z, plain: q } = NAMED;
const SPAN = { locationCode: "mnnat", rangeStart: "570", rangeEnd: "598" };

function barcodes(rows: { barcode: string }[]) {
  return rows.map(({ barcode }) => barcode);
}

async function begin(
  phone: Awaited<ReturnType<typeof openPhone>>,
  expected: Expected[],
  ...labels: { barcode: string }[]
) {
  const list = await phone.inventories.start("Nature", expected);
  for (const label of labels) await phone.scan(list, label);
  async function result() {
    return inventoryResult(
      await phone.rows(phone.inventories.expected(list)),
      await phone.contents(list),
    );
  }
  return {
    list,
    groups: async () => Object.values(await result()).map(barcodes),
    send: async () => phone.inventories.send(list, await result()).then(rest),
  };
}

it("expects a range up to all that starts with its end, but nothing that is away", async () => {
  const phone = await openPhone();
  await phone.server.checkOut(PATRONS.clear.barcode, await phone.item(y));
  expect(barcodes(await expectedInSpan(phone.library, SPAN, {}))).toEqual(barcodes([x, z]));
  await expect(phone.inventories.start("None", [])).rejects.toThrow("nothingExpected");
});

it("gives found, missing and unexpected, the same offline as online", async () => {
  const phone = await openPhone();
  const expected = await expectedInSpan(phone.library, SPAN, {});
  phone.conditions.reachable = false;
  const { groups } = await begin(phone, expected, { barcode: `A${x.barcode}B` }, q);
  await phone.restart();
  const wanted = [[x], [y, z], [q]].map(barcodes);
  expect(await groups()).toEqual(wanted);
  await phone.reconnect();
  expect(await groups()).toEqual(wanted);
});

it("expects each of a shelf list's items once, and its unknown barcodes too", async () => {
  const phone = await openPhone();
  const expected = await expectedOnShelfList(
    phone.library,
    [x.barcode, `a${x.barcode}b`, "OLD1", "OLD2"],
    {},
  );
  const { groups } = await begin(phone, expected, { barcode: "OLD1" }, { barcode: "NOPE" });
  expect(await groups()).toEqual([["OLD1"], [x.barcode, "OLD2"], ["NOPE"]]);
});

it("stamps only found items, once, with the time of their scan", async () => {
  const phone = await openPhone();
  const { list, send } = await begin(phone, await expectedInSpan(phone.library, SPAN, {}), x, q);
  phone.conditions.reachable = false;
  await send();
  await send();
  const stamp = vi.spyOn(phone.library, "stampInventory");
  await phone.reconnect();
  await send();
  expect(stamp.mock.calls).toEqual([[x.id, (await phone.entries(list))[0].addedAt]]);
});

it("keeps a refused stamp apart and sends the rest", async () => {
  const phone = await openPhone();
  const { list, send } = await begin(phone, await expectedInSpan(phone.library, SPAN, {}), x, y, z);
  phone.library.stampInventory = (id, at) =>
    id === y.id ? failWith("refused")() : phone.server.stampInventory(id, at);
  await send();
  expect(await phone.rows(phone.inventories.stamped(list))).toEqual([x.id, z.id]);
  expect(await phone.rows(phone.inventories.lane.table)).toMatchObject([
    { work: { itemId: y.id }, ...problem("refused") },
  ]);
});
