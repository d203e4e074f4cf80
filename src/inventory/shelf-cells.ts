import { ProblemError } from "@/problems/problem";

/** In the app's languages. A dot stands for an accented letter, which an old encoding garbles. */
const BARCODE_WORDS =
  /bar[ _-]?code|c.di(?:go)?s?[ _](?:de[ _])?barr[ae]s|codes?[ _-](?:.[ _-])?barres?|viivakood|kody?[ _]kreskow|(?:v..t|triip|riba)kood|streckkod/i;
const TOTAL_LABEL =
  /^(?:(?:grand|sub|sous)[ -]?)?(?:totals?|totaux|totales|totalt|sum|summa|suma|somme|count|yhteens.|razem|kokku)(?: (?:items|records|general|g.n.ral))?(?:[ :=]+\d[\d ,.]*(?: \p{L}+)?|[ :]*)$/iu;
const NO_VALUE = /^(?:[-–—?]+|#?n\/?a|null|none|nan)$/i;
const DATE_OR_TIME =
  /^(?:\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{2,4})(?:$|T)|^\d\d?:\d\d/;
/** `Column1`, `Inventory-2027`. */
const NUMBERED_WORD = /^[A-Z][a-z]{2,}[_:-]?\d{1,4}$/;
/** What a spreadsheet writes for a barcode that it took for a number: `3.9157E+13`, `451.00`. */
const NUMBER_FORMAT =
  /^(?:\d(?:[.,]\d+E\+?|E\+)\d+|\d+[.,]00?|\d{1,3}(?:(?:,\d{3})+|(?:\.\d{3}){2,})(?:[.,]00?)?)$/i;

export function isBarcodeHeading(cell: string): boolean {
  return cell.length <= 40 && BARCODE_WORDS.test(cell);
}

export function isTotalLabel(cell: string): boolean {
  return cell.length <= 40 && TOTAL_LABEL.test(cell);
}

export function isBlank(cell: string): boolean {
  return cell === "" || NO_VALUE.test(cell);
}

export function hasLostDigits(cell: string): boolean {
  return NUMBER_FORMAT.test(cell);
}

/** More digits in a row than a year, a count or a page number has. */
export function hasSerialNumber(cell: string): boolean {
  return /\d{5}/.test(cell);
}

/** Whether a cell can be told for a barcode by itself, also a damaged one or one typed with spaces. */
export function looksLikeBarcode(cell: string): boolean {
  if (cell.length > 40 || !/\d/.test(cell) || DATE_OR_TIME.test(cell)) return false;
  const isOneWord = /^[\w$%*+./:\]-]{1,30}$/.test(cell) && !NUMBERED_WORD.test(cell);
  return isOneWord || /^[A-Z]?[\d\s]+[A-Z]?$/i.test(cell) || hasLostDigits(cell);
}

/** A library may use any pattern, so a column that is known to hold barcodes gets more trust. */
export function mayBeBarcode(cell: string): boolean {
  return looksLikeBarcode(cell) || /^(?:[\w$%*+./:-]{1,30}|[A-Z\d$%+./ -]{1,30})$/.test(cell);
}

export function badRow(row: number, cell: string): ProblemError {
  const [line = ""] = cell.trim().split("\n", 1);
  return new ProblemError("fileBadRow", { row, value: line.slice(0, 60) });
}
