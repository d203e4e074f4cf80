import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { listCsv } from "@/email/list-mail";
import { readShelfList } from "@/inventory/shelf-list";

const A = "35012000071230";
const B = "0000902";

function fileOf(content, name = "shelf.csv") {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

async function barcodesOf(content) {
  const { columns } = await readShelfList(fileOf(content));
  expect(columns).toHaveLength(1);
  return columns[0].barcodes();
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
      "without a sum of barcodes": `Title,Barcode\nEmma,${A}\nKim,${B}\nTotal,35012000072132`,
      "of books with awkward titles": `Title,Barcode\nTotal,${A}\nBarcode,${B}`,
      "over pages and sections": `Barcode|Title\n${A}|Emma\nSecond floor\nBarcode|Title\n${B}|Kim`,
      "above a late heading": `${A}\nBarcode\n${B}`,
      "past items without one": `Barcode,Title\n,Emma\nn/a,Kim\n${A},Ulysses\n${B},Ada`,
      "dressed as text": `Barcode,Title\n="${A}",Emma\n'${B},Kim`,
      "of one item with two": `"TITLE","BARCODE"\n"The "best" of Poe","${A}";"${B}"`,
      "beside a title over two lines": `Title,Barcode\n"Emma\nagain",${A}\nKim,${B}`,
      "by their 14 digits alone": `i10002345,${A},1990\ni10002357,${B},1991`,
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
          expect(await barcodesOf(listCsv(rows, headings))).toEqual(rows.map((r) => r.barcode));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("asks which column", () => {
  test("when several look like barcodes", async () => {
    const { columns } = await readShelfList(fileOf(`Record,Title,Label\ni1000234x,Emma,${B}`));
    expect(columns).toMatchObject([
      { number: 1, heading: "Record", samples: ["i1000234x"] },
      { number: 3, heading: "Label", samples: [B] },
    ]);
    expect(columns[1].barcodes()).toEqual([B]);
  });

  test.each([`Old barcode,New barcode\n${B},${A}`, "Title,ISBN\nEmma,9780306406157"])(
    "for %j",
    async (content) => {
      expect((await readShelfList(fileOf(content))).columns).toHaveLength(2);
    },
  );
});

describe("refuses", () => {
  test.each(["3.5012E+13", "3,5012E+13", "902.0", "35.012.000.071.230"])(
    "%s, which a spreadsheet took for a number",
    async (value) => {
      await expect(barcodesOf(`Barcode\n\n${A}\n${value}`)).rejects.toMatchObject(
        refusal("fileDigitsLost", { row: 4, value }),
      );
    },
  );

  test.each([
    [`Barcode,Title\nask at desk,Emma\n${A},Kim`, "ask at desk"],
    [`${B}\n${A} damaged`, `${A} damaged`],
    [`Barcode\tTitle\n${A}\t"Emma\n${B}\tKim`, "Emma"],
  ])("the bad row in %j", async (content, value) => {
    await expect(barcodesOf(content)).rejects.toMatchObject(
      refusal("fileBadRow", { row: 2, value }),
    );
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
    await expect(readShelfList(fileOf(content, name))).rejects.toMatchObject(refusal(code));
  });

  test("a file over 20 MB without reading it", async () => {
    const file = { name: "shelf.csv", size: 21 * 2 ** 20, bytes: () => expect.unreachable() };
    await expect(readShelfList(file)).rejects.toMatchObject(refusal("fileTooLarge", { limit: 20 }));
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
