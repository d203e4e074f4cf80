import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { headingsOf } from "@/components/outgoing/headings";
import { openBarcodeFile } from "@/files/barcode-file";
import { matchFile } from "@/files/match-file";
import { wordsFor } from "@/i18n/words";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { importFile } from "@/lists/import";
import { unsettledLines } from "@/lists/lines";
import { barcodeFile, csvFile, listRows } from "@/lists/send-file";
import { scopeOf } from "@/lists/send-scope";
import { languageSchema } from "@/preferences/languages";
import { fileOf } from "../../tests/support/file";
import { openPhone } from "../../tests/support/phone";

const { plain, second, third, shortBarcode, sharedFirst, noBarcode } = NAMED;

async function match(phone, content, watch = {}) {
  const file = await openBarcodeFile(fileOf(content, "Cart.csv"));
  return matchFile(phone.library, file, file.column, watch);
}

/** Other delimiter, fewer quotes, the columns reordered, and an encoding without most accents. */
function savedAgain(csv, delimiter, encoding) {
  const rows = Papa.parse(csv.trim(), { delimiter: "," }).data.map((cells) => cells.reverse());
  const text = Papa.unparse(rows, { delimiter });
  if (encoding === "utf16le") return Buffer.from(`\ufeff${text}`, encoding);
  return Buffer.from(text.replace(/[\u0100-\uffff]/g, "?"), encoding);
}

it("counts what is left out, and takes the unknown barcodes that are shown", async () => {
  const phone = await openPhone();
  const listId = await phone.listOf("Cart", plain, "NOPE1", "NOPE2", sharedFirst, second);
  phone.conditions.reachable = false;
  await phone.scan(listId, third);
  const contents = await phone.contents(listId);
  const unsettled = { waiting: 1, unknown: 2, unchosen: 1 };
  expect(scopeOf(contents, contents.entries.all)).toMatchObject({
    unsettled,
    unknown: [{ barcode: "NOPE1" }, { barcode: "NOPE2" }],
  });
  const [, shown] = unsettledLines(contents);
  expect(scopeOf(contents, contents.entries.all, [shown])).toMatchObject({
    unsettled,
    unknown: [{ barcode: "NOPE2" }],
  });
});

it("does not give a deleted record its last status", async () => {
  const item = await (await openPhone()).item(plain);
  const outgoing = { entries: [{ item, gone: true }], unknown: [] };
  const [row] = await listRows(outgoing, {
    statusOf: () => "Available",
    goneStatus: "Record gone",
  });
  expect(row.status).toBe("Record gone");
});

it("writes a plain file of the entries' barcodes, and never an empty one", async () => {
  const phone = await openPhone();
  const items = await phone.server.readItems([shortBarcode.id, noBarcode.id, plain.id]);
  const entries = items.map((item) => ({ item }));
  const unknown = [{ barcode: "NOPE1" }];
  expect(barcodeFile("Cart", { entries, unknown })).toMatchObject({
    name: "Cart.txt",
    text: `0000451\r\n${plain.barcode}\r\n`,
  });
  expect(() => barcodeFile("Cart", { entries: [entries[1]], unknown })).toThrow("sendEmpty");
});

describe.each(languageSchema.options)("a CSV file in %s", (language) => {
  it.each([
    ["as it was shared", (csv) => csv],
    ["from a spreadsheet with semicolons", (csv) => savedAgain(csv, ";", "latin1")],
    ["from a spreadsheet with tabs", (csv) => savedAgain(csv, "\t", "utf16le")],
  ])("comes back whole %s", async (_, save) => {
    const phone = await openPhone();
    const items = await phone.server.readItems([third.id, shortBarcode.id, sharedFirst.id]);
    const entries = [
      { item: items[0], starred: true },
      { item: items[1], starred: false, foundAt: "2027-01-05T10:00:00Z" },
      { item: items[2], starred: true },
    ];
    const unknown = [{ barcode: "NOPE", starred: true }];
    const headings = headingsOf(wordsFor(language));
    const wording = { headings, statusOf: () => "Available", unknownStatus: "Item not found" };
    const { text } = await csvFile("Cart", { entries, unknown }, wording);
    const matched = await match(phone, save(text));
    const listId = await importFile(phone.lists, matched);

    expect(matched.skipped).toEqual([]);
    expect(await phone.rows(phone.lists.lists)).toMatchObject([{ name: "Cart", source: "file" }]);
    const back = await phone.entries(listId);
    expect(
      back.map((one) => [one.item.id, one.starred, "foundAt" in one, one.sharesBarcode]),
    ).toEqual([
      [third.id, true, false, false],
      [shortBarcode.id, false, true, false],
      [sharedFirst.id, true, false, true],
    ]);
    expect(await phone.strays(listId)).toMatchObject([
      { ...unknown[0], candidates: [], fileRow: 5 },
    ]);
  });
});

it("takes each item of a file once, leaves a shared barcode to staff, and keeps no patron's card", async () => {
  const phone = await openPhone();
  const [card] = Object.values(PATRONS).map((patron) => patron.barcode ?? patron);
  const lines = [plain.barcode, "451", `A${plain.barcode}B`, sharedFirst.barcode, card];
  const matched = await match(phone, lines.join("\n"));
  expect(matched.skipped).toMatchObject([
    { number: 3, why: "repeated" },
    { number: 5, why: "patronCard" },
  ]);
  const listId = await importFile(phone.lists, matched);
  expect(await phone.titles(listId)).toEqual([plain.title]);
  expect((await phone.strays(listId)).map(({ candidates }) => candidates.length)).toEqual([0, 2]);
  expect(JSON.stringify(matched) + phone.disk.text()).not.toContain(card);
});

it("makes no list of a file whose barcodes are all unknown", async () => {
  const phone = await openPhone();
  await expect(importFile(phone.lists, await match(phone, "451\n452"))).rejects.toThrow(
    "importEmpty",
  );
  expect(await phone.rows(phone.lists.lists)).toEqual([]);
});

it("stops looking a file up when staff cancel", async () => {
  const phone = await openPhone();
  const cancel = new AbortController();
  const watch = { signal: cancel.signal, onProgress: ({ done }) => done > 0 && cancel.abort() };
  const lines = Array.from({ length: 2000 }, (_, index) => 100_000 + index);
  await expect(match(phone, lines.join("\n"), watch)).rejects.toThrow("cancelled");
});
