import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { openBarcodeFile, readColumn } from "@/files/barcode-file";
import { listCsv } from "@/files/list-csv";
import { matchFile } from "@/files/match-file";
import { fileOf } from "../../tests/support/file";

const A = "35012000071230";
const B = "0000902";

async function read(content) {
  const file = await openBarcodeFile(fileOf(content));
  return readColumn(file, file.column);
}

async function barcodesOf(content) {
  return [...new Set((await read(content)).flatMap(({ barcodes }) => barcodes))];
}

function refusal(code, values = {}) {
  return { problem: { code, values } };
}

describe("finds the barcodes", () => {
  test.each(
    Object.entries({
      "one a line, with gaps, doubles and mixed line ends": `${A}\r\n\n ${B} \r${A}\n`,
      "under a title and above a footer": `Shelf 12, spring\n${A}\n${B}\nTotal: 2\nPage 1 of 1`,
      "side by side": `${A}, ${B}`,
      "beside titles with commas": `Title;Barcode\nOne, two, three;${A}\nFour, five, six;${B}`,
      "under a title that speaks of barcodes": `Barcodes 2027\n\nTitle,Barcode\nEmma,${A}\nKim,${B}`,
      "under a report's details": `Items,2\nRun,20270105\nYear,Barcode,Title\n1990,${A},Emma\n,${B},`,
      "after Excel's delimiter line": `sep=;\nBarcode;Price\n${A};12,50\n${B};3,00`,
      "without the total row": `Title,Barcode\nEmma,${A}\nKim,${B}\nYhteensä,2`,
      "of books with awkward titles": `Title,Barcode\nTotal,${A}\nBarcode,${B}`,
      "over pages and sections": `Barcode|Title\n${A}|Emma\nSecond floor\nBarcode|Title\n${B}|Kim`,
      "above a late heading": `${A}\nBarcode\n${B}`,
      "past items without one": `Barcode,Title\n,Emma\nn/a,Kim\n${A},Ulysses\n${B},Ada`,
      "dressed as text": `Barcode,Title\n="${A}",Emma\n'${B},Kim`,
      "of one item with two": `"TITLE","BARCODE"\n"The "best" of Poe","${A}";"${B}"`,
      "beside a title over two lines": `Title,Barcode\n"Emma\nagain",${A}\nKim,${B}`,
      "under a heading of the library's own": `Item\n${A}\n${B}`,
      "shown with decimals": `Barcode\n${A}.00\n${B}`,
      "shown with all their digits and an exponent": `Barcode\n3.5012000071230E+13\n${B}`,
      "with commas between the thousands": `Title,Barcode\nEmma,"35,012,000,071,230"\nKim,${B}`,
      "with points between the thousands": `Title;Barcode\nEmma;35.012.000.071.230,00\nKim;${B}`,
      "with an old encoding's no-break spaces": Buffer.from(
        `Barcode\n35\xa0012\xa0000\xa0071\xa0230\n${B}\xa0`,
        "latin1",
      ),
      "above a sum that has lost its digits": `Title,Barcode\nEmma,${A}\nKim,${B}\nTotal,3.5012E+13`,
      "beside 200 KB of spaces": `Title,Barcode\nEmma,${A}${" ".repeat(200_000)}\nKim,${B}`,
      "in UTF-16": Buffer.from(`\ufeffTytuł\tKod kreskowy\nLalka\t${A}\nKim\t${B}`, "utf16le"),
      "in Windows-1252": Buffer.from(`Nr;Vöötkood\n${B}1;${A}\n${A};${B}`, "latin1"),
    }),
  )("%s", async (_, content) => {
    expect(await barcodesOf(content)).toEqual([A, B]);
  });

  test.each([
    "ITEM BARCODE",
    "Codi de barres",
    "Código de barras",
    "Code-barres",
    "Code à barres",
    "Viivakoodi",
    "Kod kreskowy",
    "Triipkood",
    "Streckkod",
  ])("under the heading %s", async (heading) => {
    expect(await barcodesOf(`Id,${heading}\n${A},${B}`)).toEqual([B]);
  });

  test("that are short", async () => {
    expect(await barcodesOf("451\n452\nEnd of list")).toEqual(["451", "452"]);
  });

  test("side by side in their thousands", async () => {
    const barcodes = Array.from({ length: 10_000 }, (_, index) => `${Number(A) + index}`);
    expect(await barcodesOf(barcodes.join(", "))).toEqual(barcodes);
  });

  test("and their row numbers, wherever a long file is cut into pieces", async () => {
    const lines = Array.from(
      { length: 3000 },
      (_, index) => `"Żółć\r\n${index}",${100_000 + index}`,
    );
    const expected = lines.map((_, index) => [index + 2, `${100_000 + index}`]);
    for (let shift = 0; shift < 20; shift += 1) {
      const rows = await read([`Title${"s".repeat(shift)},Barcode`, ...lines].join("\r\n"));
      expect(rows.map(({ number, barcodes }) => [number, ...barcodes])).toEqual(expected);
    }
  });

  test("in the app's own CSV, whatever the titles", async () => {
    const headings = {
      title: "Titel",
      callNumber: "Hylla",
      location: "Plats",
      barcode: "Streckkod",
    };
    const text = fc.string({ unit: fc.constantFrom(...'ab1 ,;|"\t\n=é') });
    const barcode = fc.stringMatching(/^[A-Z0-9][A-Z0-9$/-]{0,20}[0-9]{4}$/);
    const row = fc.record({
      title: text,
      callNumber: text,
      location: fc.constant("Main"),
      barcode,
    });
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(row, { minLength: 1, selector: (r) => r.barcode }),
        async (rows) => {
          expect(await barcodesOf((await listCsv("Cart", headings, rows)).text)).toEqual(
            rows.map((r) => r.barcode),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test("names every row that gave no barcode", async () => {
  const lines = [
    "Shelf 12",
    "Barcode,Title",
    "ask at desk,Emma",
    "",
    `${A},Kim`,
    ",Ada",
    "2,Total",
  ];
  const file = await openBarcodeFile(fileOf(lines.join("\n")));
  const { skipped } = await matchFile({ findItems: async () => new Map() }, file, file.column, {});
  expect(skipped).toEqual([
    { number: 1, text: "Shelf 12", why: "noBarcode" },
    { number: 3, text: "ask at desk · Emma", why: "noBarcode" },
    { number: 6, text: "Ada", why: "noBarcode" },
    { number: 7, text: "2 · Total", why: "noBarcode" },
  ]);
});

describe("asks which column", () => {
  test("with each one's heading and first values", async () => {
    const file = await openBarcodeFile(fileOf(`Record,,Label\ni1000234x,,${B}`));
    expect(file.column).toBeUndefined();
    expect(file.columns).toEqual([
      { index: 0, heading: "Record", samples: ["i1000234x"] },
      { index: 2, heading: "Label", samples: [B] },
    ]);
    expect(await readColumn(file, file.columns[1])).toMatchObject([
      { barcodes: [] },
      { barcodes: [B] },
    ]);
  });

  test.each([
    `Old barcode,New barcode\n${B},${A}`,
    "Title,ISBN\nEmma,9780306406157",
    `Emma,${A}\nKim,${B}`,
  ])("for %j", async (content) => {
    const { column, columns } = await openBarcodeFile(fileOf(content));
    expect([column, columns.length]).toEqual([undefined, 2]);
  });
});

describe("refuses", () => {
  test.each(["3.5012E+13", "3,5012E+13", "4E+13"])("%s, whose digits are gone", async (value) => {
    await expect(read(`Barcode\n\n${A}\n${value}`)).rejects.toMatchObject(
      refusal("fileDigitsLost", { row: 4, value }),
    );
  });

  test.each([
    [`Barcode\tTitle\n${A}\t"Emma\n${B}\tKim`, "Emma"],
    [`Barcode,Title\n${A},"Emma\n${B},Kim 12"`, "Emma"],
    [`Title,Barcode\n"Emma,${A}\nKim,451\nAda 12",${B}`, `Emma,${A}`],
    [`Title,Barcode\n"Emma,${A}\nThe "best" of Poe",${B}`, `Emma,${A}`],
  ])("the stray quote in %j", async (content, value) => {
    await expect(read(content)).rejects.toMatchObject(refusal("fileStrayQuote", { row: 2, value }));
  });

  test.each([
    ['"', "fileStrayQuote"],
    ['"a', "fileStrayQuote"],
    [",", "fileBadRow"],
    ["\n", "fileTooManyRows"],
  ])("20 MB of %j", async (unit, code) => {
    await expect(read(Buffer.alloc(20 * 2 ** 20, unit))).rejects.toThrow(code);
  });

  test.each([
    ["fileHasNoBarcodes", "", "shelf.csv"],
    ["fileHasNoBarcodes", "Barcode,Title\n,Emma", "shelf.csv"],
    ["fileHasNoBarcodes", "Dear all,\nsee you at noon", "note.txt"],
    ["fileIsWorkbook", "PK\x03\x04\0\0xl/workbook.xml", "renamed.csv"],
    ["fileIsWorkbook", `<html><td>${A}</td>`, "report.xls"],
    ["fileNotText", "PK\x03\x04\0\0word/document.xml", "shelf.docx"],
    ["fileNotText", `%PDF-1.4\n${A}`, "shelf.pdf"],
    ["fileNotText", `{\\rtf1\n${A}\\par}`, "shelf.txt"],
  ])("with %s: %j", async (code, content, name) => {
    const reading = openBarcodeFile(fileOf(content, name)).then((file) =>
      readColumn(file, file.column),
    );
    await expect(reading).rejects.toMatchObject(refusal(code));
  });

  test("a file over 20 MB without reading it", async () => {
    const file = { name: "shelf.csv", size: 21 * 2 ** 20, bytes: () => expect.unreachable() };
    await expect(openBarcodeFile(file)).rejects.toMatchObject(
      refusal("fileTooLarge", { limit: 20 }),
    );
  });

  test("more than 50,000 rows", async () => {
    function rows(count) {
      return `Barcode\n${Array.from({ length: count }, (_, index) => 100_000 + index).join("\n")}`;
    }
    const tooMany = refusal("fileTooManyRows", { limit: 50_000 });
    expect(await barcodesOf(rows(50_000))).toHaveLength(50_000);
    await expect(barcodesOf(rows(50_001))).rejects.toMatchObject(tooMany);
    await expect(barcodesOf(rows(200_000))).rejects.toMatchObject(tooMany);
  });
});
