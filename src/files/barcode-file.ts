import { barcodeIn, hasLostDigits, isBarcodeHeading, isFilled, plainText } from "@/files/cells";
import type { PickedFile } from "@/files/picked-file";
import { MAX_ROWS, readTable, type TableRow } from "@/files/table-file";
import { mapInSlices } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

/** How many rows decide what the columns are. */
const SURVEYED_ROWS = 40;
const SAMPLES = 3;
const ROWS_AT_ONCE = 2000;

const TOTAL =
  /^(?:(?:grand|sub|sous)[ -]?)?(?:totals?|totaux|totales|totalt|sum|summa|suma|somme|count|yhteens.|razem|kokku)(?: (?:items|records|g.n.ral))?[ :=]*$/i;
const LONG_NUMBER = /^\d{5,30}$/;

export interface Column {
  /** Counted from 0. */
  index: number;
  /** Empty when the file has no headings. */
  heading: string;
  samples: string[];
}

export interface BarcodeFile {
  name: string;
  rows: TableRow[];
  headings: TableRow | undefined;
  columns: Column[];
  /** The one that is named for barcodes, or the only one. Without it, staff choose. */
  column: Column | undefined;
}

export interface FileRow extends TableRow {
  /** None in a row that is skipped. */
  barcodes: string[];
}

function widthOf({ cells }: TableRow): number {
  return cells.filter(isFilled).length;
}

/** A report's title is narrower than its headings, and an item's row holds a number. */
function findHeadings(start: TableRow[]): TableRow | undefined {
  const widest = Math.max(...start.map(widthOf));
  const wide = start.filter((row) => widthOf(row) > widest / 2);
  const named = wide.find(
    ({ cells }) =>
      cells.some(isBarcodeHeading) && !cells.some((cell) => /\d{5}|^\d{1,3}$/.test(cell)),
  );
  return named ?? wide.slice(0, 1).find(({ cells }) => !/\d/.test(cells.join()));
}

/** Reads a text or CSV file as staff save it: with titles, headings, totals and other columns. */
export async function openBarcodeFile(file: PickedFile): Promise<BarcodeFile> {
  const rows = await readTable(file);
  const start = rows
    .slice(0, SURVEYED_ROWS)
    .map(({ number, cells }) => ({ number, cells: cells.map((cell) => plainText(cell)) }));
  const headings = findHeadings(start);
  const below = start.filter(({ number }) => number > (headings?.number ?? 0));
  const width = Math.max(0, ...start.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => ({
    index,
    heading: headings?.cells[index] ?? "",
    samples: below.flatMap(({ cells }) => cells[index] || []).slice(0, SAMPLES),
  })).filter(({ heading, samples }) => heading !== "" || samples.length > 0);

  const named = columns.filter(({ heading }) => isBarcodeHeading(heading));
  const [only, another] = named.length > 0 ? named : columns;
  const hasNumbers = rows.some(({ cells }) => cells.some((cell) => /\d/.test(cell)));
  if (!only || !(hasNumbers || named.length > 0)) throw new ProblemError("fileHasNoBarcodes");
  return { name: file.name, rows, headings, columns, column: another ? undefined : only };
}

/** Every row but the barcodes' heading. Only digits that are gone refuse the file. */
export async function readColumn(file: BarcodeFile, { index }: Column): Promise<FileRow[]> {
  const { headings = { number: 0, cells: [] } } = file;
  function barcodesOf(row: TableRow): string[] {
    const { number, cells } = row;
    const cell = cells[index] ?? "";
    if (LONG_NUMBER.test(cell) && number > headings.number) return [cell];
    const text = plainText(cell);
    const isTitle = number < headings.number && widthOf(row) < widthOf(headings);
    const isTotal = !/^\w*\d{5}/.test(text) && cells.some((one) => TOTAL.test(one.trim()));
    if (isTitle || isTotal || number === headings.number || isBarcodeHeading(text)) return [];
    // Create Lists joins the barcodes of an item that has several.
    const values = text.split(/"? ?[;|\n] ?"?/);
    const value = values.find(hasLostDigits);
    if (value) throw new ProblemError("fileDigitsLost", { row: number, value });
    return values.flatMap((one) => barcodeIn(one) ?? []);
  }

  const heading = isBarcodeHeading(headings.cells[index] ?? "") ? headings.number : 0;
  const rows: FileRow[] = [];
  let count = 0;
  await mapInSlices(file.rows, ROWS_AT_ONCE, (row) => {
    const barcodes = barcodesOf(row);
    count += barcodes.length;
    if (row.number !== heading) rows.push({ number: row.number, cells: row.cells, barcodes });
  });
  if (count === 0) throw new ProblemError("fileHasNoBarcodes");
  if (count > MAX_ROWS) throw new ProblemError("fileTooManyRows", { limit: MAX_ROWS });
  return rows;
}
