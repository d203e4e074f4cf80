import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { openDemoLibrary } from "@/library/demo/demo-library";
import { MAIN, RIVERSIDE } from "@/library/demo/demo-record";
import { DELETED_ITEM_ID, NAMED, NAMED_RECORDS, PATRONS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { observedLibrary } from "@/library/observed-library";
import { clientFor } from "../../simulator/client";
import { startSimulator } from "../../simulator/simulator";

async function demo() {
  const conditions = { reachable: true, version: "6.0", reviewFilesFull: false, mailFails: false };
  const storage = { getMany: async () => [], setMany: async () => {} };
  return {
    library: await openDemoLibrary({ storage, storageKey: "demo", conditions: () => conditions }),
    cutOff: () => (conditions.reachable = false),
    close() {},
  };
}

async function sierra(settings) {
  const simulator = await startSimulator(settings);
  return {
    library: clientFor(simulator),
    cutOff: () => simulator.fail("drop"),
    close: () => simulator.close(),
  };
}

const OTHER_ANSWERS = {
  emptyList: "200",
  bibCallNumberField: false,
  refusalIn: "name",
  dueDateInCheckOut: false,
  reviewFiles: "rejectsPaging",
  recordIds: "links",
  tokenInfo: false,
  pageCeiling: 50,
};

describe.each([
  ["the demo library", demo],
  ["Sierra", sierra],
  ["Sierra with the open points answered otherwise", () => sierra(OTHER_ANSWERS)],
])("%s", (_, open) => {
  let system;
  let library;
  beforeEach(async () => {
    system = await open();
    ({ library } = system);
  });
  afterEach(() => system.close());

  async function itemOf(record) {
    return (await library.readItems([record.id]))[0];
  }

  test("offers every feature on a current version", async () => {
    expect(await library.readProfile()).toEqual({ version: "6.0", barriers: {} });
  });

  test("finds items under the barcode as asked, and leaves out unknown ones", async () => {
    const found = await library.findItems([NAMED.plain.barcode, "t51840", "0000451", "451", ""]);
    expect([...found.keys()]).toEqual([NAMED.plain.barcode, "t51840", "0000451"]);
    expect(found.get("t51840")).toMatchObject([
      {
        barcode: "T51840",
        title: "Seitsemän veljestä",
        callNumber: "PH355.K5 S4 1997",
        location: "Main 2nd floor",
        status: { kind: "available" },
      },
    ]);
    expect(await library.findItems(["nothing"])).toEqual(new Map());
    expect(await library.findItems([])).toEqual(new Map());
  });

  test("gives both items that share a barcode", async () => {
    const { barcode } = NAMED.sharedFirst;
    const items = (await library.findItems([barcode])).get(barcode);
    expect(items.map(({ title }) => title)).toEqual(["Frankenstein", "Dracula"]);
  });

  test("finds a thousand barcodes at once", async () => {
    const barcodes = Array.from({ length: 1000 }, (_unused, n) => generatedBarcode(n * 50));
    const found = await library.findItems(barcodes);
    expect(barcodes.map((barcode) => found.get(barcode)?.[0].barcode)).toEqual(barcodes);
  });

  test("reads records as staff know them, in the order asked, without deleted ones", async () => {
    const items = await library.readItems([DELETED_ITEM_ID, "", ...NAMED_RECORDS.map((r) => r.id)]);
    expect(items).toMatchObject(
      NAMED_RECORDS.map(({ id, barcode, title, callNumber, volume, status }) => ({
        id,
        barcode,
        title,
        callNumber: volume ? `${callNumber} ${volume}` : callNumber,
        status: { kind: status },
      })),
    );
    expect(items.filter(({ status }) => status.words !== null)).toEqual([]);
  });

  test.each([
    ["plain", { author: "Austen, Jane", loans: 16, lastLoanYear: 2014 }],
    ["onHoldShelf", { author: "Le Guin, Ursula K.", holds: 1 }],
    ["onLoan", { dueDate: "2027-03-23T08:00:00Z" }],
    ["billed", { status: { kind: "billed" }, dueDate: NAMED.billed.dueDate }],
    ["withHold", { status: { kind: "available" }, holds: 1 }],
    ["withMessage", { message: NAMED.withMessage.message }],
    ["boundWith", { title: "Common sense", moreTitles: 2 }],
    ["twoBarcodes", { otherBarcodes: NAMED.twoBarcodes.otherBarcodes }],
  ])("tells the facts of the %s item", async (name, facts) => {
    expect(await itemOf(NAMED[name])).toMatchObject(facts);
  });

  test("leaves out what a record does not say, and all that it says of patrons", async () => {
    const { id, barcode, title, callNumber } = NAMED.cannotCirculate;
    expect(await itemOf(NAMED.cannotCirculate)).toStrictEqual({
      id,
      barcode,
      title,
      callNumber,
      location: "Main reference",
      status: { kind: "libraryUseOnly", words: null },
      loans: 0,
    });
    const items = await library.readItems(NAMED_RECORDS.map((record) => record.id));
    expect(items.flatMap(({ message }) => message ?? [])).toEqual([NAMED.withMessage.message]);
    expect(JSON.stringify(items)).not.toContain("150032");
  });

  test("circulates by an item's second barcode, and gives back the record as it is", async () => {
    const [second] = NAMED.twoBarcodes.otherBarcodes;
    const [item] = (await library.findItems([second])).get(second);
    await library.checkOut(PATRONS.clear.barcode, item, second);
    const lent = await itemOf(item);
    expect(lent).toMatchObject({ status: { kind: "onLoan" }, loans: item.loans + 1 });
    const returned = await library.checkIn({ ...lent, holds: 3, message: "Stale" }, second);
    expect(returned.item).toEqual({ ...item, loans: lent.loans, lastLoanYear: lent.lastLoanYear });
  });

  test("tells an observer of a new loan as the server would", async () => {
    const learnt = [];
    const observed = observedLibrary(library, (items) => learnt.push(...items));
    await observed.checkOut(PATRONS.clear.barcode, await itemOf(NAMED.onHoldShelf));
    await expect(observed.checkOut(PATRONS.blocked.barcode, learnt[0])).rejects.toThrow("refused");
    expect(learnt).toEqual([await itemOf(NAMED.onHoldShelf)]);
  });

  test("lists branches, and the whole of a location", async () => {
    const [main] = await library.listBranches();
    expect(main).toMatchObject({ id: MAIN, name: "Main Library" });
    expect(main.locations).toContainEqual({ code: "mnnat", name: "Main nature corner" });
    expect(await library.listItemsAt("mnnat")).toHaveLength(3);
    expect(await library.listItemsAt("nowhere")).toEqual([]);
    const progress = [];
    const stacks = await library.listItemsAt("mnstk", { onProgress: (p) => progress.push(p) });
    expect(new Set(stacks.map(({ id }) => id)).size).toBe(10_000);
    expect(stacks.filter(({ title, callNumber }) => !title || !callNumber)).toEqual([]);
    expect(progress.at(-1)).toEqual({ done: 10_000, total: 10_000 });
  });

  test("stops a long read when it is cancelled", async () => {
    const controller = new AbortController();
    const watch = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(library.listItemsAt("mnstk", watch)).rejects.toThrow("cancelled");
  });

  test.each([
    ["onLoan", "available", { kind: "shelve", place: "Main 2nd floor" }],
    ["heldForBranch", "inTransit", { kind: "transit", place: "Riverside", forHold: true }],
    ["shortBarcode", "inTransit", { kind: "transit", place: "Riverside", forHold: false }],
    ["pagedSingle", "onHoldShelf", { kind: "holdShelf" }],
  ])("a check-in of the %s item says where it goes", async (name, kind, routing) => {
    const result = await library.checkIn(await itemOf(NAMED[name]));
    expect(result).toMatchObject({ item: { title: NAMED[name].title, status: { kind } }, routing });
    expect(await library.locate(NAMED[name].id)).toEqual(result);
  });

  test("names what stands in the way of an item", async () => {
    const unlabelled = await itemOf(NAMED.noBarcode);
    await expect(library.checkIn(unlabelled)).rejects.toThrow("barcodeAbsent");
    for (const call of [library.locate, library.readUseCount]) {
      await expect(call(DELETED_ITEM_ID)).rejects.toThrow("itemNotFound");
    }
    const stamp = library.stampInventory(DELETED_ITEM_ID, "2027-01-05");
    await expect(stamp).rejects.toThrow("itemNotFound");
  });

  test("finds patrons with their blocks", async () => {
    expect(await library.findPatron(PATRONS.owing.barcode)).toEqual({
      name: "Bookworm, Béatrice",
      blocks: [],
      moneyOwed: 2.5,
    });
    const blocked = await library.findPatron(PATRONS.blocked.barcode);
    expect(blocked.blocks).toMatchObject([{ kind: "blocked" }]);
    const expired = await library.findPatron(PATRONS.expired.barcode);
    expect(expired.blocks).toEqual([{ kind: "expired", on: "2020-06-30" }]);
    expect(await library.findPatron(NAMED.plain.barcode)).toBeNull();
  });

  test("lends an item until a later day", async () => {
    const { dueDate } = await library.checkOut(PATRONS.clear.barcode, await itemOf(NAMED.plain));
    expect(Date.parse(dueDate)).toBeGreaterThan(Date.now());
    expect((await library.locate(NAMED.plain.id)).routing).toEqual({ kind: "stillOnLoan" });
  });

  test.each([
    ["blocked", "plain", "Patron is blocked: fines are over the limit"],
    ["clear", "cannotCirculate", "This item cannot circulate"],
  ])("refuses a %s patron the %s item in its own words", async (patron, name, words) => {
    const item = await itemOf(NAMED[name]);
    const loan = library.checkOut(PATRONS[patron].barcode, item);
    await expect(loan).rejects.toMatchObject({ problem: { code: "refused", values: { words } } });
    expect(await itemOf(NAMED[name])).toEqual(item);
  });

  test("keeps a use count, which an inventory stamp leaves alone", async () => {
    expect(await library.readUseCount(NAMED.second.id)).toBe(7);
    await library.writeUseCount(NAMED.second.id, 8);
    await library.stampInventory(NAMED.second.id, new Date().toISOString());
    expect(await library.readUseCount(NAMED.second.id)).toBe(8);
  });

  test("reads review files of items whole", async () => {
    const files = await library.listReviewFiles();
    expect(files.map(({ size }) => size)).toEqual([5, 100, 10_000]);
    const ids = await library.readReviewFile(files[1].id);
    expect(ids).toHaveLength(100);
    expect(await library.readItems(ids)).toHaveLength(99);
    expect(new Set(await library.readReviewFile(files[2].id)).size).toBe(10_000);
  });

  test("takes a title off the paging list when any copy is checked in", async () => {
    const before = await library.readPagingList(MAIN);
    expect(before.map(({ title, copies }) => [title, copies.length])).toEqual([
      ["Kalevala", 1],
      ["The souls of Black folk", 1],
      ["The structure of scientific revolutions", 1],
      ["Le petit prince", 2],
      ["The name of the rose", 0],
    ]);
    await library.checkIn(before[3].copies[1]);
    expect(await library.readPagingList(MAIN)).toEqual(before.filter((row) => row !== before[3]));
    expect(await library.readPagingList(RIVERSIDE)).toHaveLength(2);
    expect(await library.readPagingList("3")).toEqual([]);
  });

  test("keeps apart a copy that was lent after it was paged", async () => {
    await library.checkOut(PATRONS.clear.barcode, await itemOf(NAMED.pagedSingle));
    const titles = await library.readPagingList(MAIN);
    expect([titles[0], titles[4]]).toMatchObject([
      { title: "Kalevala", copies: [], otherCopies: [{ id: NAMED.pagedSingle.id }] },
      { copies: [], otherCopies: [{ id: NAMED.pagedButLent.id, title: "The name of the rose" }] },
    ]);
  });

  test("is unreachable, never empty, with no connection", async () => {
    system.cutOff();
    const calls = [
      () => library.findItems([NAMED.plain.barcode]),
      () => library.findPatron(PATRONS.clear.barcode),
      () => library.listReviewFiles(),
      () => library.readPagingList(MAIN),
      () => library.stampInventory(NAMED.plain.id, "2027-01-05"),
    ];
    for (const call of calls) await expect(call()).rejects.toThrow("unreachable");
  });
});
