import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { barcodeIn, hasSerialNumber, isBarcodeHeading, isFilled, plainText } from "@/files/cells";
import type { PickedFile } from "@/files/picked-file";
import { breathe } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const MAX_MEGABYTES = 20;
export const MAX_ROWS = 50_000;
/** Titles and totals come on top of the limit, and a spreadsheet may write out its empty rows. */
const MOST = { filledRows: MAX_ROWS + 2000, rows: 2 ** 20, columns: 200 };
/** Twice a spreadsheet's longest cell. Without a bound, one open quote is read again and again. */
const LONGEST_ROW = 65_536;
const PIECE = { bytes: 32_768, ms: 15 };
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

function requireText(name: string, start: string): void {
  if (!start.includes("\0") && !DOCUMENT_START.test(start)) return;
  // Staff who are asked for a CSV sometimes just rename the workbook.
  const isWorkbook = WORKBOOK_NAME.test(name) || /^PK.*(?:xl\/|spreadsheet)/s.test(start);
  throw new ProblemError(isWorkbook ? "fileIsWorkbook" : "fileNotText");
}

/** Leaves out a last row that has not ended yet. */
function parse(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return new Papa.Parser({ delimiter, newline: "\n" }).parse(text, 0, true);
}

function isTelling(cell: string, digits = /\d/): boolean {
  const text = cell.length > 60 ? "" : plainText(cell);
  return isBarcodeHeading(text) || (digits.test(text) && barcodeIn(text) !== null);
}

/** Frees a barcode in the most rows of one width. papaparse's guess is misled by titles' commas. */
function delimiterOf(start: string): string {
  const lines = start.trim().split("\n", 40);
  const text = lines.map((line) => `${line.slice(0, 2000)}\n`).join("");
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parse(text, delimiter).data.filter((cells) =>
      cells.some((cell) => isTelling(cell)),
    );
    const even = rows.map((row) => rows.filter(({ length }) => length === row.length).length);
    const isSplit = rows.filter(({ length }) => length > 1).length > rows.length / 2;
    return Math.max(0, ...even) + (isSplit ? 0.5 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? "\t";
}

/** Two lone quotes make valid CSV, but the lines between them still have barcodes in one column. */
function swallowsRows(cells: string[], delimiter: string): boolean {
  const lines = cells.join(delimiter).split("\n");
  const rows = lines.map((line) => line.split(delimiter)).filter(({ length }) => length > 1);
  const whole = rows.filter(({ length }) => length >= cells.length);
  return cells.some((_, at) => whole.filter((row) => isTelling(row[at] ?? "", /\d{3}/)).length > 1);
}

function refusal(code: "fileStrayQuote" | "fileBadRow", row: number, text: string): ProblemError {
  return new ProblemError(code, { row, value: text.trim().slice(0, 60).replace(/\n.*/s, "") });
}

/** The rows that hold anything. It reads a piece at a time, so that scans and taps get their turn. */
export async function readTable(file: PickedFile): Promise<TableRow[]> {
  if (file.size > MAX_MEGABYTES * 2 ** 20) {
    throw new ProblemError("fileTooLarge", { limit: MAX_MEGABYTES });
  }
  const bytes = await file.bytes();
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
  const rows: TableRow[] = [];
  let [delimiter, onItsSide, number, rest, breathedAt] = ["", false, 0, "", Date.now()];

  for (let at = 0; at < bytes.length && rest.length <= LONGEST_ROW; at += PIECE.bytes) {
    if (Date.now() - breathedAt > PIECE.ms) breathedAt = await breathe().then(Date.now);
    const stream = at + PIECE.bytes < bytes.length;
    const piece = decoder.decode(bytes.subarray(at, at + PIECE.bytes), { stream });
    // A return at the very end may have its line feed in the next piece.
    let text = (rest + piece + (stream ? "" : "\n")).replaceAll("\r\n", "\n");
    text = text.slice(0, -1).replaceAll("\r", "\n") + text.slice(-1);
    if (text.includes("  ")) text = text.replace(/ {2,}/g, " ");
    if (delimiter === "" && isFilled(text)) {
      requireText(file.name, text.slice(0, 4096));
      delimiter = delimiterOf(text);
      // Barcodes pasted side by side are a column that lies on its side.
      onItsSide = !text.trim().includes("\n") && text.split(delimiter, 2).every(hasSerialNumber);
    }
    if (onItsSide) text = text.replaceAll(delimiter, "\n");

    const { data, errors, meta } = parse(text, delimiter);
    const hasRunOns = text.split("\n").length - 1 > data.length;
    data.forEach((cells, index) => {
      number += 1;
      const runOn = hasRunOns && cells.find((cell) => cell.trim().includes("\n"));
      if (runOn && (errors.some(({ row }) => row === index) || swallowsRows(cells, delimiter))) {
        throw refusal("fileStrayQuote", number, runOn);
      }
      if (cells.length > MOST.columns) cells.length = MOST.columns;
      if (cells.some(isFilled)) rows.push({ number, cells });
    });
    if (number > MOST.rows || rows.length > MOST.filledRows) {
      throw new ProblemError("fileTooManyRows", { limit: MAX_ROWS });
    }
    rest = text.slice(meta.cursor);
  }
  const quote = rest.indexOf('"') + 1;
  if (rest) throw refusal(quote ? "fileStrayQuote" : "fileBadRow", number + 1, rest.slice(quote));
  return rows;
}
