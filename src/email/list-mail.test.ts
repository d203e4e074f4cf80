import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { listCsv, listHtml, listPlainText } from "@/email/list-mail";

const HEADINGS = {
  title: "Nimeke",
  callNumber: "Luokka",
  location: "Sijainti",
  barcode: "Viivakoodi",
};
const ROW = { title: 'Żółć, "1"', callNumber: "005.10", location: "Main", barcode: "0000451" };

function more(count) {
  return `and ${count} more`;
}

test("the CSV keeps accents, and keeps numbers as text", () => {
  expect(listCsv([ROW], HEADINGS)).toBe(
    '\ufeff"Nimeke","Luokka","Sijainti","Viivakoodi"\r\n"Żółć, ""1""","005.10\t","Main","0000451\t"\r\n',
  );
});

test("no cell of the CSV is a formula, and no text is lost", () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;A1é') });
  const row = fc.record({ title: text, callNumber: text, location: text, barcode: text });
  fc.assert(
    fc.property(row, (given) => {
      const [, cells] = Papa.parse(listCsv([given], HEADINGS), { delimiter: "," }).data;
      for (const cell of cells) expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(cells.map((cell) => cell.replace(/^'/, "").trim())).toEqual(
        [given.title, given.callNumber, given.location, given.barcode].map((cell) => cell.trim()),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("titles and notes stay text in the table", () => {
  const html = listHtml([{ ...ROW, title: "<b>Q&A</b>" }], HEADINGS, "<i>one</i>\r\ntwo");
  expect(html).toContain("<p>&lt;i&gt;one&lt;/i&gt;<br>two</p>");
  expect(html).toContain("<th>Nimeke</th>");
  expect(html).toContain("<td>&lt;b&gt;Q&amp;A&lt;/b&gt;</td><td>005.10</td>");
});

test("plain text has the note and one line a row", () => {
  expect(listPlainText([{ ...ROW, title: "Two\nlines" }], HEADINGS, "Hello", more)).toBe(
    "Hello\n\nNimeke | Luokka | Sijainti | Viivakoodi\nTwo lines | 005.10 | Main | 0000451",
  );
});

test("plain text stays small and counts the rows left out", () => {
  const rows = Array.from({ length: 10_000 }, () => ({ ...ROW, title: "long ".repeat(400) }));
  const text = listPlainText(rows, HEADINGS, "", more);
  expect(text.length).toBeLessThan(15_000);
  expect(text).toMatch(/and 9950 more$/);
});
