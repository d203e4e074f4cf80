import escapeHtml from "escape-html";
import type { ListCells } from "@/files/list-csv";
import { mapInSlices } from "@/pacing/slices";

/** Android hands the body to the mail app in a small buffer. The attachment has every row. */
const PLAIN_ROWS = 50;
const PLAIN_CELL_CHARACTERS = 200;
const ROWS_AT_ONCE = 2000;

function cellsOf({ title, callNumber, location, barcode }: ListCells): string[] {
  return [title, callNumber, location, barcode];
}

function htmlRow(row: ListCells, tag: "th" | "td"): string {
  const cells = cellsOf(row).map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`);
  return `<tr>${cells.join("")}</tr>`;
}

export async function listHtml(
  rows: readonly ListCells[],
  headings: ListCells,
  note: string,
): Promise<string> {
  const body = await mapInSlices(rows, ROWS_AT_ONCE, (row) => htmlRow(row, "td"));
  const noteHtml = escapeHtml(note.trim()).replace(/\r\n?|\n/g, "<br>");
  return [
    ...(noteHtml ? [`<p>${noteHtml}</p>`] : []),
    '<table border="1" cellpadding="6" style="border-collapse: collapse; text-align: left">',
    `<thead>${htmlRow(headings, "th")}</thead>`,
    "<tbody>",
    body.join("\n"),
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
  rows: readonly ListCells[],
  headings: ListCells,
  note: string,
  more: (count: number) => string,
): string {
  const lines = [headings, ...rows.slice(0, PLAIN_ROWS)].map((row) =>
    cellsOf(row).map(plainCell).join(" | "),
  );
  const rest = rows.length > PLAIN_ROWS ? more(rows.length - PLAIN_ROWS) : "";
  return [note.trim(), lines.join("\n"), rest].filter(Boolean).join("\n\n");
}
