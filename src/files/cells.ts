/** In the app's languages. A dot stands for an accented letter, which an old encoding garbles. */
const BARCODE_WORDS =
  /bar[ _-]?code|c.di(?:go)?s?[ _](?:de[ _])?barr[ae]s|codes?[ _-](?:.[ _-])?barres?|viivakood|kody?[ _]kreskow|(?:v..t|triip|riba)kood|streckkod/i;
const NO_VALUE = /^(?:[-–—?]+|#?n\/?a|null|none|nan)$/i;
/** A library may use any pattern: one word, or groups of digits and capitals. */
const BARCODE = /^(?:[\w$%*+./:\]-]{1,30}|(?=.*\d)[A-Z\d$%+./ -]{1,40})$/;
/** How a spreadsheet shows a barcode that it took for a number: `451.00`, `39,157,000,004,425`. */
const FORMATTED = /^(\d+|\d{1,3}(?:(?:,\d{3})+|(?:[.' ]\d{3}){2,}))(?:[.,]00?)?$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+)E\+?|E\+)(\d+)$/i;

/** Takes off what exports put around a value to keep it text: quotes, `="0451"` and `'0451`. */
export function plainText(cell = ""): string {
  if (/^\w*$/.test(cell)) return cell;
  const text = /^[\t -~]*$/.test(cell) ? cell : cell.normalize("NFKC").replace(/\p{Cf}/gu, "");
  return text
    .trim()
    .replace(/^=?"(.*)"$|^'(.*?)'?$/s, "$1$2")
    .trim();
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== "";
}

/** More digits in a row than a year, a count or a page number has. */
export function hasSerialNumber(text: string): boolean {
  return /\d(?: ?\d){4}/.test(text);
}

export function isBarcodeHeading(text: string): boolean {
  return text.length <= 40 && BARCODE_WORDS.test(text) && !hasSerialNumber(text);
}

/** Whether a spreadsheet has rounded a barcode, as in `3.9157E+13`. */
export function hasLostDigits(text: string): boolean {
  const [, first, decimals = "", exponent] = SCIENTIFIC.exec(text) ?? [];
  return first !== undefined && decimals.length !== Number(exponent);
}

/** The barcode that a plain text stands for, if it can be one. */
export function barcodeIn(text: string): string | null {
  // This is all that UTF-8 makes of an old encoding's no-break space.
  const value = text.replaceAll("\ufffd", " ").trim();
  if (value.length > 40 || NO_VALUE.test(value)) return null;
  const number = FORMATTED.exec(value.replace(SCIENTIFIC, "$1$2"))?.[1];
  const barcode = number?.replace(/\D/g, "") ?? value;
  return BARCODE.test(barcode) && barcode.replaceAll(" ", "").length <= 30 ? barcode : null;
}
