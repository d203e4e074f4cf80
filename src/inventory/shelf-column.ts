import {
  badRow,
  hasLostDigits,
  hasSerialNumber,
  isBarcodeHeading,
  isBlank,
  isTotalLabel,
  looksLikeBarcode,
  mayBeBarcode,
} from "@/inventory/shelf-cells";
import { refuseTooManyRows, type TableRow } from "@/inventory/table-file";
import { ProblemError } from "@/problems/problem";

/** Create Lists joins the barcodes of an item that has several. */
const REPEATED_FIELD = /"?\s*[;|\n]\s*"?/;

interface Cell {
  row: TableRow;
  text: string;
}

/** A book may be called "Total" too, so the value must also be a sum, or unlike the barcodes. */
function withoutTotals(cells: Cell[]): Cell[] {
  const labelled = new Set(cells.filter(({ row }) => row.cells.some(isTotalLabel)));
  const others = cells.filter((cell) => !labelled.has(cell)).map(({ text }) => text);
  const lengths = new Set(others.map((text) => text.length));
  const sum = others.reduce((total, text) => total + (Number(text) || 0), 0);
  return cells.filter((cell) => {
    if (!labelled.has(cell)) return true;
    if (isTotalLabel(cell.text) || hasLostDigits(cell.text)) return false;
    if (others.length > 1 && Number(cell.text) === sum) return false;
    return hasSerialNumber(cell.text) || lengths.has(cell.text.length);
  });
}

/**
 * A title, a section's name or a footer stands alone in its row. In a file of one column everything
 * does, so there it must also be outside the run of barcodes.
 */
function withoutNotes(cells: Cell[]): Cell[] {
  const isTable = cells.some(({ row }) => row.cells.filter(Boolean).length > 1);
  const areBarcodes = cells.map(({ text }) => looksLikeBarcode(text));
  const first = areBarcodes.indexOf(true);
  const last = areBarcodes.lastIndexOf(true);
  return cells.filter(({ row, text }, index) => {
    if (areBarcodes[index]) return true;
    if (isBarcodeHeading(text)) return false;
    const isAlone = row.cells.filter(Boolean).length === 1;
    const isApart = isTable || index < first || index > last || text.startsWith("#");
    // A long number may be a barcode with a slip or a remark, which staff must hear about.
    return !(isAlone && isApart && !/\d{7}/.test(text));
  });
}

/** Distinct and in the file's order. A cell that cannot be a barcode refuses the whole file. */
export function barcodesIn(rows: TableRow[], column: number): string[] {
  const filled = rows
    .map((row) => ({ row, text: row.cells[column] ?? "" }))
    .filter(({ text }) => !isBlank(text));
  const cells = withoutNotes(withoutTotals(filled));
  refuseTooManyRows(cells.length);

  const barcodes = new Set<string>();
  for (const { row, text } of cells) {
    for (const value of text.split(REPEATED_FIELD).filter(Boolean)) {
      if (hasLostDigits(value))
        throw new ProblemError("fileDigitsLost", { row: row.number, value });
      if (!mayBeBarcode(value)) throw badRow(row.number, value);
      barcodes.add(value);
    }
  }
  if (barcodes.size === 0) throw new ProblemError("fileHasNoBarcodes");
  return [...barcodes];
}
