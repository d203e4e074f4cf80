import type { PickedFile } from "@/files/picked-file";
import {
  hasLostDigits,
  hasSerialNumber,
  isBarcodeHeading,
  isBlank,
  looksLikeBarcode,
} from "@/inventory/shelf-cells";
import { barcodesIn } from "@/inventory/shelf-column";
import { readTable, refuseTooManyRows, type TableRow } from "@/inventory/table-file";
import { ProblemError } from "@/problems/problem";

/** How many rows decide what the columns are. */
const SURVEYED_ROWS = 200;
const SURVEYED_COLUMNS = 200;
const SAMPLES = 3;

export interface ShelfColumn {
  /** Counted from 1. */
  number: number;
  /** Empty when the file has no headings. */
  heading: string;
  samples: string[];
  /** Throws when a row of this column is damaged. */
  barcodes(): string[];
}

/** One column when it is clear which holds the barcodes; otherwise those for staff to choose from. */
export interface ShelfList {
  columns: ShelfColumn[];
}

function widthOf(row: TableRow): number {
  return row.cells.filter(Boolean).length;
}

function isLongBarcode(cell: string): boolean {
  return (
    looksLikeBarcode(cell) && (hasSerialNumber(cell.replace(/\s/g, "")) || hasLostDigits(cell))
  );
}

/** The usual 14 digits, or what a spreadsheet leaves of them. */
function isLibraryLabel(cell: string): boolean {
  return /^(?:\d\s?){14}$|E\+13$/i.test(cell);
}

function rowsBefore(rows: TableRow[], test: (row: TableRow) => boolean): TableRow[] {
  const index = rows.findIndex(test);
  return index === -1 ? rows : rows.slice(0, index);
}

function hasBarcode(row: TableRow): boolean {
  return row.cells.some((cell) => looksLikeBarcode(cell) && !/^(?:19|20)\d\d$/.test(cell));
}

/** The headings are the widest row above the items, so a report's title is not taken for them. */
function findHeadings(rows: TableRow[]): TableRow | undefined {
  const start = rows.slice(0, SURVEYED_ROWS);
  const widest = Math.max(...start.map(widthOf));
  const named = start.find(
    (row) => row.cells.some(isBarcodeHeading) && !hasBarcode(row) && widthOf(row) > widest / 2,
  );
  // A short row such as `Items,412` may stand above the headings, but no item may.
  const top = rowsBefore(
    start,
    (row) => hasBarcode(row) && (widthOf(row) === widest || row.cells.some(isLibraryLabel)),
  );
  if (named && top.includes(named)) return named;
  const wordy = rowsBefore(start, (row) => row.cells.some(looksLikeBarcode));
  return wordy.sort((a, b) => widthOf(b) - widthOf(a)).find((row) => widthOf(row) > widest / 2);
}

/** Barcodes pasted side by side, with commas between them, are a column that lies on its side. */
function uprighted(rows: TableRow[]): TableRow[] {
  const [row] = rows;
  const cells = row?.cells.filter(Boolean) ?? [];
  if (!row || rows.length > 1 || !cells.every(isLongBarcode)) return rows;
  refuseTooManyRows(cells.length);
  return cells.map((cell) => ({ number: row.number, cells: [cell] }));
}

interface Survey {
  index: number;
  heading: string;
  values: string[];
}

function mostly(test: (cell: string) => boolean): (column: Survey) => boolean {
  return ({ values }) => values.filter(test).length >= values.length / 2;
}

function likelyColumns(all: Survey[]): Survey[] {
  const named = all.filter(({ heading }) => isBarcodeHeading(heading));
  if (named.length > 1) return named.filter(({ values }) => values.length > 0);
  if (named.length === 1) return named;

  const filled = all.filter(({ values }) => values.length > 0);
  if (filled.length === 1) return filled.filter(({ values }) => values.some(looksLikeBarcode));
  const possible = filled.filter(mostly(looksLikeBarcode));
  const labels = possible.filter(mostly(isLibraryLabel));
  if (labels.length === 1) return labels;
  // Years, ISBNs and record numbers look like barcodes too, so even a lone candidate is put to staff.
  return possible.length === 1 ? filled : possible;
}

/** Reads a text or CSV file as staff save it: with titles, headings, totals and other columns. */
export async function readShelfList(file: PickedFile): Promise<ShelfList> {
  const table = uprighted(await readTable(file));
  const headings = findHeadings(table);
  const rows = headings ? table.slice(table.indexOf(headings) + 1) : table;
  const width = table.reduce((most, row) => Math.max(most, row.cells.length), 0);
  const surveys = Array.from({ length: Math.min(width, SURVEYED_COLUMNS) }, (_, index) => ({
    index,
    heading: headings?.cells[index] ?? "",
    values: rows
      .slice(0, SURVEYED_ROWS)
      .map((row) => row.cells[index] ?? "")
      .filter((cell) => !isBlank(cell)),
  }));

  const columns = likelyColumns(surveys).map(({ index, heading, values }) => ({
    number: index + 1,
    heading,
    samples: values.slice(0, SAMPLES),
    barcodes: () => barcodesIn(rows, index),
  }));
  const [only, another] = columns;
  if (!only) throw new ProblemError("fileHasNoBarcodes");
  if (another) return { columns };
  const barcodes = only.barcodes();
  return { columns: [{ ...only, samples: barcodes.slice(0, SAMPLES), barcodes: () => barcodes }] };
}
