import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { listCsv } from "@/files/list-csv";

const HEADINGS = {
  title: "Nimeke",
  callNumber: "Luokka",
  location: "Sijainti",
  barcode: "Viivakoodi",
};
const ROW = { title: 'Żółć, "1"', callNumber: "005.10", location: "Main", barcode: "0000451" };

test("the CSV keeps accents, and keeps numbers as text", async () => {
  expect(await listCsv("Cart", HEADINGS, [ROW])).toEqual({
    name: "Cart.csv",
    mimeType: "text/csv",
    text: '\ufeff"Nimeke","Luokka","Sijainti","Viivakoodi"\r\n"Żółć, ""1""","005.10\t","Main","0000451\t"\r\n',
  });
});

test.each(["1984", "11/22/63", "007", "100%", "March 1917", "True"])(
  "the title %s stays text",
  async (title) => {
    expect((await listCsv("Cart", HEADINGS, [{ ...ROW, title }])).text).toContain(`"${title}\t"`);
  },
);

test("no cell of the CSV is a formula, and no text is lost", async () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;A1é') });
  const row = fc.record({
    title: text,
    callNumber: text,
    location: text,
    barcode: text,
    author: text,
    status: text,
  });
  const headings = { ...HEADINGS, author: "Tekijä", status: "Tila" };
  await fc.assert(
    fc.asyncProperty(row, async (given) => {
      const file = await listCsv("Cart", headings, [given]);
      const [, cells] = Papa.parse(file.text, { delimiter: ",", newline: "\r\n" }).data;
      for (const cell of cells) expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(cells.map((cell) => cell.replace(/^'/, "").trim())).toEqual(
        Object.keys(headings).map((column) => given[column].trim()),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
