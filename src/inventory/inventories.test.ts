import { describe, expect, it, vi } from "vitest";
import { matchScans } from "@/catalog/match-scans";
import { datesOf } from "@/inventory/dates";
import { expectedInSpan, expectedOnShelfList } from "@/inventory/expected";
import { expectedSpan, inventoryProgress } from "@/inventory/progress";
import { groupScope, inventoryResult } from "@/inventory/result";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { removeScans } from "@/lists/entry-edits";
import { deleteList } from "@/lists/list-edits";
import { lastRead } from "@/lists/refresh";
import { chooseItem } from "@/lists/choose";
import { newEntry } from "@/lists/work-list";
import { failWith, madeUpItem, openPhone, problem, spelt } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { shelfFirst: x, shelfSecond: y, shelfThird: z, plain: q } = NAMED;
const { sharedFirst, sharedSecond, shortBarcode } = NAMED;
const SPAN = { locationCode: "mnnat", rangeStart: "570", rangeEnd: "598" };

type Phone = Awaited<ReturnType<typeof openPhone>>;

function barcodes(rows: readonly { barcode: string }[]) {
  return rows.map(({ barcode }) => barcode);
}

function inSpan(phone: Phone, span = SPAN, language = "en") {
  return expectedInSpan(phone.library, span, language, {});
}

async function onShelfList(phone: Phone, ...labels) {
  const rows = await matchScans(labels.map(spelt), (asked) => phone.library.findItems(asked));
  return expectedOnShelfList(rows, "en");
}

async function begin(phone: Phone, expected, ...labels) {
  const list = await phone.inventories.start("Nature", await expected);
  for (const label of labels) await phone.scan(list, label);
  async function result() {
    const rows = await phone.database.load(phone.inventories.expected(list));
    const contents = await phone.contents(list);
    const groups = inventoryResult(rows, contents);
    expect(inventoryProgress(rows, contents).found).toBe(groups.found.length);
    return groups;
  }
  return {
    list,
    result,
    groups: async () => Object.values(await result()).map(barcodes),
    send: () => phone.inventories.send(list).then(rest),
    waitingDates: async () =>
      (await phone.rows(phone.inventories.lane.table)).map(({ work }) => work.itemId),
    dates: async () =>
      datesOf(
        (await phone.rows(phone.lists.lists)).find(({ id }) => id === list),
        (await result()).found,
        await phone.database.load(phone.inventories.stamped(list)),
        await phone.database.load(phone.inventories.lane.table),
      ),
  };
}

describe("what is expected", () => {
  it("leaves out a loan, from a range and from a shelf list alike", async () => {
    const phone = await openPhone();
    await phone.server.checkOut(PATRONS.clear.barcode, await phone.item(y), y.barcode);
    expect(barcodes(await inSpan(phone))).toEqual(barcodes([x, z]));
    expect(barcodes(await onShelfList(phone, z, y, x))).toEqual(barcodes([x, z]));
    await expect(onShelfList(phone, y)).rejects.toThrow("nothingOnShelfList");
    await expect(phone.inventories.start("None", [])).rejects.toThrow("nothingExpected");
  });

  it("goes by one rule for every status", async () => {
    const there = ["available", "libraryUseOnly", "missing", "other"];
    const away = ["onLoan", "inTransit", "onHoldShelf", "billed", "claimedReturned", "lostAndPaid"];
    const items = [...there, ...away].map((kind) => ({
      ...madeUpItem(kind),
      status: { kind, words: null },
    }));
    const phone = await openPhone(undefined, { listItemsAt: async () => items });
    const rows = items.map((item) => ({ barcode: item.barcode, items: [item] }));
    expect(barcodes(await inSpan(phone, { ...SPAN, rangeStart: "", rangeEnd: "" }))).toEqual(there);
    expect(barcodes(await expectedOnShelfList(rows, "en"))).toEqual(there);
  });

  it("follows the language's alphabet, and tells its first and last call number", async () => {
    const items = ["84.2 ÖHM", "84.2 AHO", "84.2 ÄIJ", "84.2 VIR"].map((callNumber) => ({
      ...madeUpItem(callNumber),
      callNumber,
    }));
    const phone = await openPhone(undefined, { listItemsAt: async () => items });
    const { list } = await begin(
      phone,
      inSpan(phone, { ...SPAN, rangeStart: "84.2 V", rangeEnd: "84.2 Ö" }, "fi"),
    );
    const rows = await phone.database.load(phone.inventories.expected(list));
    expect(expectedSpan(rows)).toEqual({ first: "84.2 VIR", last: "84.2 ÖHM", count: 3 });
  });
});

describe("the result", () => {
  it("gives found, missing and unexpected, the same offline as online", async () => {
    const phone = await openPhone();
    const expected = await inSpan(phone);
    phone.conditions.reachable = false;
    const { groups } = await begin(phone, expected, `A${x.barcode}B`, q);
    await phone.restart();
    const wanted = [[x], [y, z], [q]].map(barcodes);
    expect(await groups()).toEqual(wanted);
    await phone.reconnect();
    expect(await groups()).toEqual(wanted);
  });

  it("holds each of a shelf list's items once, and its unknown barcodes too", async () => {
    const phone = await openPhone();
    const expected = onShelfList(phone, "OLD1", x, `a${x.barcode}b`, "OLD2");
    const { groups } = await begin(phone, expected, "OLD1", "NOPE");
    expect(await groups()).toEqual([["OLD1"], [x.barcode, "OLD2"], ["NOPE"]]);
  });

  it.each([[["451"]], [["451", "0000451"]]])(
    "takes %j on a shelf list for the book 0000451",
    async (listed) => {
      const phone = await openPhone();
      const expected = await onShelfList(phone, ...listed);
      phone.conditions.reachable = false;
      const { groups } = await begin(phone, expected, shortBarcode);
      expect(await groups()).toEqual([["0000451"], [], []]);
      await phone.reconnect();
      expect(await groups()).toEqual([["0000451"], [], []]);
    },
  );

  it("counts a shared barcode once until its books are chosen, and dates only those", async () => {
    const phone = await openPhone();
    const { list, result, dates } = await begin(
      phone,
      onShelfList(phone, sharedFirst),
      sharedFirst,
      sharedFirst,
    );
    async function state() {
      const sizes = Object.values(await result()).map((rows) => rows.length);
      return [...sizes, (await dates()).unsent.map(({ itemId }) => itemId)];
    }
    async function choose(record) {
      const [stray] = await phone.strays(list);
      await chooseItem(phone.lists, list, stray.id, await phone.item(record));
    }
    expect(await state()).toEqual([1, 1, 0, []]);
    await choose(sharedSecond);
    await phone.scan(list, sharedFirst);
    expect(await state()).toEqual([1, 1, 0, [sharedSecond.id]]);
    await choose(sharedFirst);
    expect(await state()).toEqual([2, 0, 0, [sharedSecond.id, sharedFirst.id]]);
  });

  it("counts a shared barcode that was not expected once", async () => {
    const phone = await openPhone();
    const { list, groups } = await begin(phone, inSpan(phone), sharedFirst);
    phone.conditions.reachable = false;
    await phone.scan(list, sharedFirst);
    expect((await groups())[2]).toEqual([sharedFirst.barcode]);
  });

  it("sends a group without the book that a shared barcode may be, and marks its finds", async () => {
    const phone = await openPhone();
    const { list, result } = await begin(phone, onShelfList(phone, x, sharedFirst), x, sharedFirst);
    const [groups, contents] = [await result(), await phone.contents(list)];
    expect(groupScope(groups, "found", contents)).toMatchObject({
      entries: [{ item: { id: x.id }, foundAt: expect.any(String) }],
      unsettled: { unchosen: 1 },
    });
    expect(groupScope(groups, "missing", contents).unsettled.unchosen).toBe(1);
  });

  it("saves what is possibly missing as a list", async () => {
    const phone = await openPhone();
    const { result } = await begin(phone, onShelfList(phone, x, y, z, "OLD1"), y);
    const inventory = { createdAt: "2020-01-01T00:00:00.000Z" };
    const saved = await phone.inventories.listMissing("Missing", await result(), inventory);
    expect(await phone.titles(saved)).toEqual([x.title, z.title]);
    expect(lastRead((await phone.rows(phone.lists.lists))[1])).toBe(inventory.createdAt);
  });
});

describe("inventory dates", () => {
  it("go to found items only, once, with the time of their scan", async () => {
    const phone = await openPhone();
    const { list, send } = await begin(phone, inSpan(phone), x, q);
    phone.conditions.reachable = false;
    await send();
    await send();
    const stamp = vi.spyOn(phone.library, "stampInventory");
    await phone.reconnect();
    await send();
    expect(stamp.mock.calls).toEqual([[x.id, (await phone.entries(list))[0].addedAt]]);
  });

  it("are no longer complete once more is found", async () => {
    const phone = await openPhone();
    const { list, send, dates } = await begin(phone, inSpan(phone), x, y);
    await send();
    expect(await dates()).toMatchObject({ sent: 2, total: 2 });
    await phone.scan(list, z);
    expect(await dates()).toMatchObject({ sent: 2, total: 3 });
    await send();
    expect(await dates()).toMatchObject({ sent: 3, total: 3 });
  });

  it("settle one by one, beside one that is refused and one that is held up", async () => {
    const phone = await openPhone();
    const { list, send, dates } = await begin(phone, inSpan(phone), x, y, z);
    const trouble = { [x.id]: failWith("unreachable"), [y.id]: failWith("refused") };
    phone.library.stampInventory = (id, at) => (trouble[id] ?? phone.server.stampInventory)(id, at);
    await send();
    expect(await phone.rows(phone.inventories.stamped(list))).toEqual([z.id]);
    expect(await phone.rows(phone.inventories.lane.table)).toMatchObject([
      { work: { itemId: x.id }, problem: null },
      { work: { itemId: y.id }, ...problem("refused") },
    ]);
    expect(await dates()).toMatchObject({ sent: 1, waiting: 1, failed: 1, total: 3 });
  });

  it("are withdrawn with their scan, looked up or not, and with their inventory", async () => {
    const phone = await openPhone();
    const other = await begin(phone, inSpan(phone), x);
    const { list, send, waitingDates } = await begin(phone, inSpan(phone), x, y);
    phone.conditions.reachable = false;
    await phone.scan(list, z);
    await other.send();
    await send();
    const { entries, waiting } = await phone.contents(list);
    await removeScans(phone.lists, list, new Set([entries.all[0].id, waiting[0].work.id]));
    expect(await waitingDates()).toEqual([x.id, y.id]);
    await deleteList(phone.lists, list);
    expect(await waitingDates()).toEqual([x.id]);
  });

  it("count as sent when the scan is undone while its date is on its way", async () => {
    const phone = await openPhone();
    const { list, send, dates } = await begin(phone, inSpan(phone), x);
    let answer;
    phone.library.stampInventory = () => new Promise((resolve) => (answer = resolve));
    await send();
    await removeScans(phone.lists, list, new Set([(await phone.entries(list))[0].id]));
    answer();
    await rest();
    expect(await dates()).toMatchObject({ sent: 1, total: 1 });
  });

  it("skip an older entry that the first release let staff move in", async () => {
    const phone = await openPhone();
    const { list, send } = await begin(phone, inSpan(phone), x);
    const mark = { id: "moved", position: 1, addedAt: "2020-01-01T00:00:00.000Z", starred: false };
    const moved = newEntry(mark, await phone.item(y), false);
    await phone.database.transact((transaction) =>
      transaction.append(phone.lists.entries(list), [moved]),
    );
    await send();
    expect(await phone.rows(phone.inventories.stamped(list))).toEqual([x.id]);
  });
});
