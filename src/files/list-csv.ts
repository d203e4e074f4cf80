import Papa from "papaparse";
import { z } from "zod";
import { fileName, type TextFile } from "@/files/text-file";
import { breathe } from "@/pacing/slices";

/** The headings of a list's CSV, or the cells of one row. An early mail has only the first four. */
export const listCellsSchema = z.object({
  title: z.string(),
  callNumber: z.string(),
  location: z.string(),
  barcode: z.string(),
  author: z.string().optional(),
  status: z.string().optional(),
  star: z.string().optional(),
  found: z.string().optional(),
});

export type ListCells = z.infer<typeof listCellsSchema>;

/** Marks a star or a find. It is the same in every language, and survives any encoding. */
export const MARK = "x";

const COLUMNS = listCellsSchema.keyof().options;
const ROWS_AT_ONCE = 1000;

/** papaparse's own pattern misses a formula behind a space, and one that holds a line break. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const NUMBER_OR_DATE =
  /^\s*(?:[$€£(.]?\d[\d\s.,:/E+%)-]*|true|false|(?:\d+[ -])?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ -]?\d[\d ,-]*)$/i;

/**
 * A spreadsheet turns what looks like a number or a date into one, even in quotes, and so loses
 * leading zeros and a long barcode's digits. A tab at the end keeps the cell text, and trims away
 * in any program.
 */
function keptAsText(cell: string | undefined, column: keyof ListCells): string {
  if (!cell) return "";
  return column === "barcode" || NUMBER_OR_DATE.test(cell) ? `${cell}\t` : cell;
}

export async function listCsv(
  listName: string,
  headings: ListCells,
  rows: readonly ListCells[],
): Promise<TextFile> {
  const columns = COLUMNS.filter((column) => headings[column] !== undefined);
  function linesOf(table: string[][]): string {
    // papaparse adds cell to cell. Joining copies the text whole, and frees those thousands of pieces at once.
    return [Papa.unparse(table, { quotes: true, escapeFormulae: FORMULA }), ""].join("\r\n");
  }
  // Excel reads a CSV as UTF-8 only when it starts with this mark.
  let text = Papa.BYTE_ORDER_MARK + linesOf([columns.map((column) => headings[column] ?? "")]);
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    if (start > 0) await breathe();
    const some = rows.slice(start, start + ROWS_AT_ONCE);
    text += linesOf(some.map((row) => columns.map((column) => keptAsText(row[column], column))));
  }
  return { name: fileName(listName, "csv"), mimeType: "text/csv", text };
}
