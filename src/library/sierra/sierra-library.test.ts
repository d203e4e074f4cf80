import { afterEach, beforeEach, expect, test } from "vitest";
import { MAIN } from "@/library/demo/demo-record";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { measure } from "../../../bench/requests";
import { clientFor } from "../../../simulator/client";
import { startSimulator } from "../../../simulator/simulator";
import { CREDENTIALS } from "../../../simulator/state";

let sierra;
let library;
beforeEach(async () => {
  sierra = await startSimulator();
  library = clientFor(sierra);
});
afterEach(() => sierra.close());

async function itemOf({ id }) {
  return (await library.readItems([id]))[0];
}

test("a backlog and a large import keep within their numbers of requests", async () => {
  expect((await measure()).map(({ met }) => met)).toEqual([true, true, true, true]);
}, 60_000);

test.each(["POST items/query", "GET items", "GET bibs"])(
  "the probe notices that only %s is failing",
  async (call) => {
    await library.probe();
    sierra.fail({ status: 500, body: { code: 109 } }, { match: new RegExp(`^${call}$`) });
    await expect(library.probe()).rejects.toThrow("serverFault");
  },
);

test("odd records are shown as far as they can be, and spare their batch", async () => {
  const nulls = { bibIds: null, status: null, location: 7, callNumber: null, varFields: "?" };
  sierra.addItem({ id: 901, barcode: 555, ...nulls }, ["555"]);
  const varFields = [
    null,
    { fieldTag: "b", content: " Old 1 " },
    { fieldTag: "v", content: "v.2" },
  ];
  const rest = {
    bibIds: [Number(NAMED.plain.bibId)],
    callNumber: "|aQA1 |b.B2 v.2",
    location: { code: "zz  " },
    status: { code: "r ", display: " REPAIR ", duedate: "soon" },
  };
  sierra.addItem({ id: "902", barcode: "NEW1", varFields, ...rest }, ["NEW1", "old1"]);
  sierra.addItem({ id: "903", barcode: "L", callNumber: "9".repeat(900), bibIds: ["1"] }, ["L"]);

  const found = await library.findItems(["555", "OLD1", "L", NAMED.second.barcode]);
  expect(found.size).toBe(4);
  const blank = { title: "", callNumber: "", location: "", status: { kind: "other", words: null } };
  expect(found.get("555")).toEqual([{ id: "901", barcode: "555", ...blank }]);
  expect(found.get("OLD1")).toEqual([
    {
      id: "902",
      barcode: "NEW1",
      otherBarcodes: ["Old 1"],
      author: NAMED.plain.author,
      title: NAMED.plain.title,
      callNumber: "QA1 .B2 v.2",
      location: "zz",
      status: { kind: "other", words: "REPAIR" },
    },
  ]);
  expect(found.get("L")[0].callNumber).toHaveLength(300);
});

test("loses no match when thousands of items share a barcode", async () => {
  for (let id = 1; id <= 2100; id++) sierra.addItem({ id, barcode: "ON ORDER" }, ["ON ORDER"]);
  const found = await library.findItems(["ON ORDER", NAMED.plain.barcode]);
  expect([...found.values()].map(({ length }) => length)).toEqual([2100, 1]);
});

test.each([
  ["Okafor, Lena,", "Okafor, Lena"],
  ["Okafor,\n Lena.", "Okafor, Lena"],
  ["Tolkien, J. R. R.", "Tolkien, J. R. R."],
  [null, undefined],
])("shows the author %j as %j", async (author, shown) => {
  const entries = [{ id: NAMED.plain.bibId, author }];
  sierra.fail({ status: 200, body: { entries } }, { match: /GET bibs/ });
  expect((await itemOf(NAMED.plain)).author).toBe(shown);
});

test("a status code outranks a due date, in the routing too", async () => {
  const status = { code: "t", duedate: "2027-03-23T08:00:00Z" };
  sierra.addItem({ id: "901", status, transitInfo: { to: { code: "rv" } } }, []);
  expect(await library.locate("901")).toMatchObject({
    item: { status: { kind: "inTransit" } },
    routing: { kind: "transit", place: "rv" },
  });
});

test("shows staff's messages, and none that is Sierra's own or holds a patron's number", async () => {
  const varFields = [
    "2 discs",
    "Tue Mar 03 2026 10:15AM: IN TRANSIT from maincirc to rv",
    "Mon Jan  5 2015: Claimed returned by Reader, Robin",
    "Paid for by .p15003218",
    `Ask ${PATRONS.clear.barcode} about the stain`,
    "Spine is loose",
  ].map((content) => ({ fieldTag: "m", content }));
  sierra.addItem({ id: "901", varFields: [...varFields, { fieldTag: "x", content: "Gift" }] }, []);
  expect((await itemOf({ id: "901" })).message).toBe("2 discs · Spine is loose");
});

test.each([
  [[], { holds: 1, loans: NAMED.withHold.loans }],
  [["holdCount"], { holds: undefined, loans: NAMED.withHold.loans }],
  [["fixedFields"], { holds: 1, loans: undefined }],
  [["fixedFields", "holdCount", "author"], { holds: undefined, loans: undefined }],
])("a server that rejects %j gives the rest, in three requests a scan", async (fields, facts) => {
  Object.assign(sierra.settings, { rejectedFields: fields, pageCeiling: 50 });
  const { barcode, title } = NAMED.withHold;
  const first = await library.findItems([barcode]);
  sierra.requests.length = 0;
  expect(await library.findItems([barcode])).toEqual(first);
  expect(sierra.requests).toHaveLength(3);
  const [{ holds, loans, ...item }] = first.get(barcode);
  expect({ holds, loans, title: item.title }).toEqual({ ...facts, title });
  const { routing } = await library.checkIn(await itemOf(NAMED.heldForBranch));
  expect(routing).toEqual({ kind: "transit", place: "Riverside", forHold: true });
});

test("a paged title's copy that came back after the report can be picked", async () => {
  sierra.changeItem(NAMED.pagedButLent.barcode, { status: "available" });
  sierra.changeItem(NAMED.pagedFirstCopy.barcode, { status: "billed" });
  expect((await library.readPagingList(MAIN)).slice(3)).toMatchObject([
    { copies: [{ id: NAMED.pagedSecondCopy.id }], otherCopies: [{ id: NAMED.pagedFirstCopy.id }] },
    { copies: [{ id: NAMED.pagedButLent.id }], otherCopies: [] },
  ]);
  expect(sierra.sent(/GET (items|bibs)/)).toHaveLength(2);
});

test("a server that lists no items by title still gives the report's own copies", async () => {
  sierra.settings.itemsByBib = false;
  sierra.changeItem(NAMED.pagedSingle.barcode, { status: "missing" });
  const titles = await library.readPagingList(MAIN);
  expect(titles.map(({ copies }) => copies.length)).toEqual([0, 1, 1, 2, 0]);
  expect(titles.map(({ otherCopies }) => otherCopies.length)).toEqual([1, 0, 0, 0, 0]);
});

test("a key that may not read titles gets a refusal, not untitled items", async () => {
  sierra.settings.roles = ["Items_Read"];
  await expect(library.findItems([NAMED.plain.barcode])).rejects.toMatchObject({
    problem: { code: "refused", values: { words: "Forbidden" } },
  });
});

test.each([
  { reviewFiles: "paged", pageCeiling: 50, recordIds: "numbers" },
  { reviewFiles: "ignoresPaging" },
  { reviewFiles: "rejectsPaging", recordIds: "links" },
])("reads review files whole from a server with %j", async (settings) => {
  Object.assign(sierra.settings, settings);
  const ids = await library.readReviewFile("12");
  expect(ids).toHaveLength(100);
  expect(ids[0]).toBe(NAMED.noBarcode.id);
  expect(await library.readReviewFile("13")).toHaveLength(10_000);
});

test("makes up neither review files nor their sizes", async () => {
  sierra.settings.reviewFileSizes = false;
  expect((await library.listReviewFiles()).map(({ size }) => size)).toEqual([null, null, null]);
  sierra.settings.reviewFiles = "absent";
  await expect(library.listReviewFiles()).rejects.toThrow("notOffered");
});

test("the query file holds the query that a look-up runs", async () => {
  const barcodes = ["0000451", 'odd"one'];
  await library.findItems(barcodes);
  const [{ body }] = sierra.sent(/query/);
  expect(JSON.parse(library.reviewFileRoute.compose(barcodes))).toEqual({
    queries: [JSON.parse(body)],
  });
});

test.each(["absent", "rejected"])("reads a transit's note when its details are %s", async (how) => {
  sierra.settings.transitInfo = how;
  const { routing } = await library.checkIn(await itemOf(NAMED.heldForBranch));
  expect(routing).toEqual({ kind: "transit", place: "riv", forHold: false });
});

test("shows why a check-in was refused", async () => {
  sierra.settings.checkInWithoutLoan = "refused";
  await expect(library.checkIn(await itemOf(NAMED.plain))).rejects.toMatchObject({
    problem: { code: "refused", values: { words: "This item is not checked out" } },
  });
});

test("circulation carries the staff login, and a barcode stays one part of the path", async () => {
  const item = await itemOf(NAMED.plain);
  await library.checkOut(PATRONS.clear.barcode, item);
  await expect(library.checkIn({ ...item, barcode: "a/b?c#" })).rejects.toThrow("refused");
  await expect(library.checkIn({ ...item, barcode: ".." })).rejects.toThrow("barcodeAbsent");
  expect(JSON.parse(sierra.sent(/POST patrons/)[0].body).username).toBe(CREDENTIALS.staffLogin);
  expect(sierra.sent(/DELETE/).map(({ path, query }) => `${path}?${query}`)).toEqual([
    `items/checkouts/a%2Fb%3Fc%23?username=${CREDENTIALS.staffLogin}`,
  ]);
});

test("check-out opens once the server is seen to be upgraded", async () => {
  sierra.settings.version = "5.1";
  const old = clientFor(sierra);
  const item = await itemOf(NAMED.plain);
  await expect(old.checkOut(PATRONS.clear.barcode, item)).rejects.toThrow("notOffered");
  sierra.settings.version = "5.2";
  expect(await old.readProfile()).toEqual({ version: "5.2", barriers: {} });
  await old.checkOut(PATRONS.clear.barcode, item);
  expect(sierra.item(item.barcode).status).toBe("onLoan");
});

test("an inventory stamp writes the date alone", async () => {
  await library.stampInventory(NAMED.missing.id, "2027-01-05T10:11:12.345Z");
  expect(sierra.item(NAMED.missing.barcode)).toMatchObject({
    inventoryDate: "2027-01-05T10:11:12Z",
    status: "missing",
  });
});

test("a use count that did not take, or cannot be read, does not pass for one", async () => {
  sierra.settings.useCountWrite = "ignored";
  await library.writeUseCount(NAMED.second.id, 8);
  expect(await library.readUseCount(NAMED.second.id)).toBe(7);
  sierra.settings.useCountWrite = "refused";
  await expect(library.writeUseCount(NAMED.second.id, 8)).rejects.toThrow("refused");
  sierra.addItem({ id: "901", fixedFields: { 93: { value: "many" } } }, []);
  await expect(library.readUseCount("901")).rejects.toThrow("countNotConfirmed");
});

test("two patrons' requests for a title share a key that names neither", async () => {
  const entries = [7770001, 7770002].map((patronId) => ({
    id: { recordType: "b", recordId: NAMED.plain.bibId, patronId, createdDate: "2026-03-02" },
    pickup: "rv",
  }));
  sierra.fail({ status: 200, body: { entries } }, { match: /reports\/311/ });
  const rows = await library.readPagingList(MAIN);
  expect(rows).toEqual([rows[0], rows[0]]);
  expect(rows[0]).toMatchObject({ title: NAMED.plain.title });
  expect(JSON.stringify(rows)).not.toContain("777");
});
