import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { hasSerialNumber, HEADINGS, isFilled, plainText, readCell } from "@/files/cells";
import type { PickedFile } from "@/files/picked-file";
import { breathe } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const MAX_MEGABYTES = 20;
/** A spreadsheet may write out every empty row that it has. */
const MAX_LINES = 2 ** 20;
const MAX_COLUMNS = 200;
/** Twice a spreadsheet's longest cell. Without a bound, one open quote is read again and again. */
const LONGEST_ROW = 65_536;
const BYTES_AT_ONCE = 32_768;
const SLICE_MS = 15;
export const MAX_ROWS = 50_000;
/** Titles, headings and totals, which do not count towards the limit. */
const SPARE_ROWS = 2000;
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

/** The text in pieces, each line ended by `\n`, and with its padding cut to one space. */
function* piecesOf(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
  let endedInReturn = false;
  for (let at = 0; at < bytes.length; at += BYTES_AT_ONCE) {
    const isLast = at + BYTES_AT_ONCE >= bytes.length;
    const text = decoder.decode(bytes.subarray(at, at + BYTES_AT_ONCE), { stream: !isLast });
    const piece = endedInReturn && text.startsWith("\n") ? text.slice(1) : text;
    endedInReturn = text.endsWith("\r");
    const lines = (isLast ? `${piece}\n` : piece).replaceAll("\r\n", "\n").replaceAll("\r", "\n");
    yield lines.includes("  ") ? lines.replace(/ {2,}/g, " ") : lines;
  }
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

function isTelling(cell: string): boolean {
  if (cell.length > 60) return false;
  const text = plainText(cell);
  return HEADINGS.barcode.test(text) || (/\d/.test(text) && readCell(text) !== null);
}

/**
 * The delimiter that frees a barcode or its heading in the most rows of one width. papaparse's own
 * guess is misled by title rows, and by commas in titles.
 */
function delimiterOf(start: string): string {
  const text = `${start.trim().split("\n", 60).join("\n")}\n`;
  const scores = DELIMITERS.map((delimiter) => {
    if (delimiter !== "\t" && !text.includes(delimiter)) return 0;
    const rows = parse(text, delimiter).data.filter((cells) => cells.some(isTelling));
    const widths = rows.map((cells) => cells.length);
    const even = widths.map((width) => widths.filter((other) => other === width).length);
    const isSplit = widths.filter((width) => width > 1).length > rows.length / 2;
    return Math.max(0, ...even) + (isSplit ? 0.5 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? "\t";
}

/** Barcodes pasted side by side are a column that lies on its side. */
function liesOnItsSide(start: string, delimiter: string): boolean {
  const line = start.trim();
  return !line.includes("\n") && line.split(delimiter, 2).every(hasSerialNumber);
}

/** Two lone quotes make valid CSV, but the lines between them are still rows, with barcodes in one column. */
function swallowsRows(cells: string[], delimiter: string): boolean {
  if (cells.length === 1) return false;
  const lines = cells
    .join(delimiter)
    .split("\n")
    .map((line) => line.split(delimiter));
  const whole = lines.filter((line) => line.length >= cells.length);
  const found = whole.map((line) => line.map((cell) => /\d{3}/.test(cell) && isTelling(cell)));
  return cells.some((_, at) => found.filter((line) => line[at]).length > 1);
}

function hasSeveralLines(cell: string): boolean {
  return cell.includes("\n") && cell.trim().includes("\n");
}

function strayQuote(row: number, text: string): ProblemError {
  const [line = ""] = text.trim().split("\n", 1);
  return new ProblemError("fileStrayQuote", { row, value: line.slice(0, 60) });
}

/** The rows that hold anything. It reads a piece at a time, so that scans and taps get their turn. */
export async function readTable(file: PickedFile): Promise<TableRow[]> {
  if (file.size > MAX_MEGABYTES * 2 ** 20) {
    throw new ProblemError("fileTooLarge", { limit: MAX_MEGABYTES });
  }
  const rows: TableRow[] = [];
  let delimiter = "";
  let onItsSide = false;
  let number = 0;
  let rest = "";
  const bytes = await file.bytes();
  let breathedAt = Date.now();
  for (const piece of piecesOf(bytes)) {
    if (Date.now() - breathedAt > SLICE_MS) {
      await breathe();
      breathedAt = Date.now();
    }
    if (delimiter === "" && piece.trim() !== "") {
      requireText(file.name, piece.slice(0, 4096));
      delimiter = delimiterOf(piece);
      onItsSide = liesOnItsSide(piece, delimiter);
    }
    const text = rest + (onItsSide ? piece.replaceAll(delimiter, "\n") : piece);
    const { data, errors, meta } = parse(text, delimiter);
    const malformed = new Set(errors.map(({ row }) => row));
    const hasQuotes = text.includes('"');
    data.forEach((cells, index) => {
      number += 1;
      const runOn = hasQuotes && cells.find(hasSeveralLines);
      if (runOn && (malformed.has(index) || swallowsRows(cells, delimiter))) {
        throw strayQuote(number, runOn);
      }
      if (cells.length > MAX_COLUMNS) cells.length = MAX_COLUMNS;
      if (cells.some(isFilled)) rows.push({ number, cells });
    });
    if (number > MAX_LINES || rows.length > MAX_ROWS + SPARE_ROWS) {
      throw new ProblemError("fileTooManyRows", { limit: MAX_ROWS });
    }
    rest = text.slice(meta.cursor);
    if (rest.length > LONGEST_ROW) break;
  }
  if (rest.includes('"')) throw strayQuote(number + 1, rest.slice(rest.indexOf('"') + 1));
  if (rest) throw new ProblemError("fileBadRow", { row: number + 1, value: rest.slice(0, 60) });
  return rows;
}
