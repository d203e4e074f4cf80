import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import type { PickedFile } from "@/files/picked-file";
import { badRow, isBarcodeHeading, looksLikeBarcode } from "@/inventory/shelf-cells";
import { ProblemError } from "@/problems/problem";

const MAX_MEGABYTES = 20;
const MAX_ROWS = 50_000;
/** Titles, headings and totals, which do not count towards the limit. */
const SPARE_ROWS = 2_000;
/** A spreadsheet may write out every empty row that it has. */
const MAX_LINES = 2 ** 20;
/** A tab comes first because it also serves a file of one column. */
const DELIMITERS = ["\t", ";", ",", "|", "^"];

const WORKBOOK_NAME = /\.(?:xls[xmb]?|xlt[xm]?|f?ods|numbers)$/i;
/** The starts of PDF, RTF, HTML, XML and JSON, which hold text but are no table. */
const DOCUMENT_START = /^\s*(?:%PDF|\{\\rtf|<[!?a-z]|\{\s*"|\[\s*[[{"])/i;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export function refuseTooManyRows(count: number): void {
  if (count > MAX_ROWS) throw new ProblemError("fileTooManyRows", { limit: MAX_ROWS });
}

async function readText(file: PickedFile): Promise<string> {
  if (file.size > MAX_MEGABYTES * 1024 * 1024) {
    throw new ProblemError("fileTooLarge", { limit: MAX_MEGABYTES });
  }
  const text = legacyHookDecode(await file.bytes(), "utf-8");
  const start = text.slice(0, 4096);
  if (start.includes("\0") || DOCUMENT_START.test(start)) {
    // Staff who are asked for a CSV sometimes just rename the workbook.
    const isWorkbook = WORKBOOK_NAME.test(file.name) || /^PK.*(?:xl\/|spreadsheet)/s.test(start);
    throw new ProblemError(isWorkbook ? "fileIsWorkbook" : "fileNotText");
  }
  return text.replace(/\r\n?/g, "\n");
}

/** Takes off what exports put around a value to keep it text: quotes, `="0451"` and `'0451`. */
function cleanCell(cell: string): string {
  const isPlain = /^[\t -~]*$/.test(cell);
  return (isPlain ? cell : cell.normalize("NFKC").replace(/\p{Cf}/gu, ""))
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/, "$1$2")
    .trim();
}

/**
 * The delimiter that frees the most barcodes and headings, and then gives the most rows one width.
 * papaparse's own guess is misled by title rows, and by commas in titles.
 */
function delimiterOf(text: string): string {
  const start = text.slice(0, 50_000);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: 200 });
    const rows = data
      .map((cells) => cells.map(cleanCell))
      .filter((cells) => cells.some((cell) => looksLikeBarcode(cell) || isBarcodeHeading(cell)));
    const widths = rows.map((cells) => cells.length);
    const even = widths.map((width) => widths.filter((other) => other === width).length);
    const isSplit = widths.filter((width) => width > 1).length > rows.length / 2;
    return Math.max(0, ...even) + (isSplit ? 0.5 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? "\t";
}

/** The rows that hold anything, with their cells trimmed. */
export async function readTable(file: PickedFile): Promise<TableRow[]> {
  const text = await readText(file);
  const rows: TableRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: "\n",
    // The fast mode would split the whole file before the first row could be counted.
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      // A stray quote makes the parser take the rows after it for one cell.
      const runOn = errors.length > 0 && data.find((cell) => cell.trim().includes("\n"));
      if (runOn) throw badRow(number, runOn);
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ number, cells });
      refuseTooManyRows(number > MAX_LINES ? number : rows.length - SPARE_ROWS);
    },
  });
  return rows;
}
