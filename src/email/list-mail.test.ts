import { expect, test } from "vitest";
import { listHtml, listPlainText } from "@/email/list-mail";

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

test("titles and notes stay text in the table", async () => {
  const html = await listHtml([{ ...ROW, title: "<b>Q&A</b>" }], HEADINGS, "<i>one</i>\r\ntwo");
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
