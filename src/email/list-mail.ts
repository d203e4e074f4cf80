import escapeHtml from "escape-html";
import Papa from "papaparse";
import type { Item } from "@/catalog/item";

export type MailRow = Pick<Item, "title" | "callNumber" | "location" | "barcode">;
export type Headings = Record<keyof MailRow, string>;

/** Android hands the body to the mail app in a small buffer. The attachment has every row. */
const PLAIN_ROWS = 50;
const PLAIN_CELL_CHARACTERS = 200;

/** papaparse's own pattern misses a formula behind a space, and one that holds a line break. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const NUMBER_OR_DATE = /^\d[\d\s.,:/E-]*$/i;

function cellsOf({ title, callNumber, location, barcode }: MailRow): string[] {
  return [title, callNumber, location, barcode];
}

/**
 * A spreadsheet turns what looks like a number into one, even in quotes, and so loses leading zeros
 * and a long barcode's digits. A tab at the end keeps the cell text, and trims away in any program.
 */
function keptAsText(cell: string): string {
  return cell === "" ? cell : `${cell}\t`;
}

export function listCsv(rows: readonly MailRow[], headings: Headings): string {
  const data = rows.map((row) =>
    cellsOf({
      ...row,
      callNumber: NUMBER_OR_DATE.test(row.callNumber) ? keptAsText(row.callNumber) : row.callNumber,
      barcode: keptAsText(row.barcode),
    }),
  );
  const csv = Papa.unparse([cellsOf(headings), ...data], { quotes: true, escapeFormulae: FORMULA });
  // Excel reads a CSV as UTF-8 only when it starts with this mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

function htmlRow(row: MailRow, tag: "th" | "td"): string {
  const cells = cellsOf(row).map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`);
  return `<tr>${cells.join("")}</tr>`;
}

export function listHtml(rows: readonly MailRow[], headings: Headings, note: string): string {
  const noteHtml = escapeHtml(note.trim()).replace(/\r\n?|\n/g, "<br>");
  return [
    ...(noteHtml ? [`<p>${noteHtml}</p>`] : []),
    '<table border="1" cellpadding="6" style="border-collapse: collapse; text-align: left">',
    `<thead>${htmlRow(headings, "th")}</thead>`,
    "<tbody>",
    ...rows.map((row) => htmlRow(row, "td")),
    "</tbody>",
    "</table>",
  ].join("\n");
}

function plainCell(cell: string): string {
  const characters = [...cell.replace(/\s+/g, " ").trim()];
  const ellipsis = characters.length > PLAIN_CELL_CHARACTERS ? "…" : "";
  return characters.slice(0, PLAIN_CELL_CHARACTERS).join("") + ellipsis;
}

/** For the phone's mail app, since Android cannot hand over a table. */
export function listPlainText(
  rows: readonly MailRow[],
  headings: Headings,
  note: string,
  more: (count: number) => string,
): string {
  const lines = [headings, ...rows.slice(0, PLAIN_ROWS)].map((row) =>
    cellsOf(row).map(plainCell).join(" | "),
  );
  const rest = rows.length > PLAIN_ROWS ? more(rows.length - PLAIN_ROWS) : "";
  return [note.trim(), lines.join("\n"), rest].filter(Boolean).join("\n\n");
}
