import { ProblemError } from "@/problems/problem";

// A key is the call number's parts, each behind a mark. The marks sort in this order, and all of
// them before any digit or letter, which gives the shelf's rule of "nothing before something".
const VOLUME = " ";
const NUMBER = "!";
const WORD = "#";
const LATER_CUTTER = "$";
const NO_CALL_NUMBER = "~";
const AFTER_ANYTHING = "\uffff";

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { Ł: "L", Ø: "O", Đ: "D", Æ: "AE", Œ: "OE" };

const VOLUME_LABELS = "VOL|NO|NR|PT|BD|COPY|COP";
const VOLUME_SYNONYMS: Record<string, string> = { VOL: "V", COP: "C", COPY: "C" };

/** A government document's stem and colon. Its numbers are whole, even after a dot. */
const SUDOC = /^[A-Z]{1,4} *\d+(?:\/\d+)?\. *(?:[A-Z]{1,3} *)?\d[\d/ -]*[A-Z]?:/;
const PLAIN_PART = /\d+|[A-Z\u0080-\uffff]+|:/g;
/** The first number. Catalogue records may break Dewey's decimals with slashes: `813/.54`. */
const CLASS_NUMBER = /(\d+)(?:\/? *\.(\d+(?:\/\d+)*))?/;
const PART_AFTER_CLASS = new RegExp(
  [
    String.raw`(${VOLUME_LABELS}|[VCT](?=\.| +\d{1,3}\b))[. ]*(\d+)`,
    // Cutter's own tables give two letters to vowels and up to three to S: `Ab32`, `Sch34`.
    // A lone last letter, as at a range's end, is the start of a cutter.
    String.raw`([A-Z]|[AEIOU][A-Z]|S[A-Z]{1,2})(\d+|(?<=[ .][A-Z])$)`,
    String.raw`(\d+)`,
    String.raw`[A-Z\u0080-\uffff]+`,
  ].join("|"),
  "g",
);

function plainCapitals(callNumber: string, language: string): string {
  const text = callNumber.trim().toLocaleUpperCase(language);
  if (!/[^ -&(-~]/.test(text)) return text;
  return text
    .normalize("NFKD")
    .replace(/[\p{M}\p{Cf}'’·]/gu, "")
    .replace(/[ŁØĐÆŒ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L} -~]/gu, " ");
}

/** Its length goes first, so that 9 sorts before 10 and 713 is not the start of 7130. */
function wholeNumber(digits: string): string {
  const value = digits[0] === "0" ? digits.replace(/^0+/, "") : digits;
  return NUMBER + String.fromCharCode(48 + value.length) + value;
}

function naturalKey(text: string): string {
  let key = "";
  for (const part of text.match(PLAIN_PART) ?? []) {
    if (part === ":") key += VOLUME;
    else key += part < ":" ? wholeNumber(part) : WORD + part;
  }
  return key;
}

function keyAfterClass(text: string, start: number): string {
  let key = "";
  let hasCutter = false;
  let hasDate = false;
  PART_AFTER_CLASS.lastIndex = start;
  for (let part = PART_AFTER_CLASS.exec(text); part; part = PART_AFTER_CLASS.exec(text)) {
    const label = part[1];
    const letters = part[3];
    const digits = part[2] ?? part[4] ?? part[5];
    if (digits === undefined) {
      key += WORD + part[0];
    } else if (label !== undefined) {
      key += VOLUME + (VOLUME_SYNONYMS[label] ?? label) + wholeNumber(digits);
    } else if (letters === undefined) {
      key += wholeNumber(digits);
      hasDate = hasCutter;
    } else if (hasDate && (letters === "V" || letters === "C") && text[part.index - 1] !== ".") {
      // `1998 v12` has the shape of a cutter, but stands where volumes and copies do.
      key += VOLUME + letters + wholeNumber(digits);
    } else {
      // A cutter's digits are a decimal fraction. The first one files among authors' names.
      key += (hasCutter ? LATER_CUTTER : WORD) + letters + digits;
      hasCutter = true;
    }
  }
  return key;
}

/** LC and Dewey share one shape: any words, a class number with decimals, cutters, the rest. */
function classedKey(text: string): string {
  const number = CLASS_NUMBER.exec(text);
  if (number === null) return naturalKey(text);
  // `join` gives one flat string. A chain of pieces would be slow to keep and to compare.
  return [
    number.index > 0 ? naturalKey(text.slice(0, number.index)) : "",
    wholeNumber(number[1] ?? ""),
    number[2]?.replaceAll("/", ""),
    keyAfterClass(text, number.index + number[0].length),
  ].join("");
}

/** Keys compare with plain `<`. An empty call number goes last. */
export function shelfKey(callNumber: string, language = "en"): string {
  const text = plainCapitals(callNumber, language);
  return (SUDOC.test(text) ? naturalKey(text) : classedKey(text)) || NO_CALL_NUMBER;
}

/** Rows with the same call number keep their order. */
export function byShelf<Row>(
  rows: readonly Row[],
  callNumberOf: (row: Row) => string,
  language: string,
): Row[] {
  return rows
    .map((row) => ({ row, key: shelfKey(callNumberOf(row), language) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ row }) => row);
}

export function inShelfOrder<Row extends { callNumber: string }>(
  rows: readonly Row[],
  language = "en",
): Row[] {
  return byShelf(rows, (row) => row.callNumber, language);
}

/**
 * Either end may be empty. The end includes everything that starts with it. An item without a call
 * number is only in the range that has no ends.
 */
export function shelfRange(
  start: string,
  end: string,
  language = "en",
): (callNumber: string) => boolean {
  const first = plainCapitals(start, language);
  const last = plainCapitals(end, language);
  const classed = { from: classedKey(first), to: classedKey(last) + AFTER_ANYTHING };
  // Staff may leave the colon off a document's stem, so documents get their own reading of the ends.
  const natural = { from: naturalKey(first), to: naturalKey(last) + AFTER_ANYTHING };
  const meant = SUDOC.test(first) || SUDOC.test(last) ? natural : classed;
  if (meant.from > meant.to) throw new ProblemError("rangeBackwards");
  if (classedKey(first + last) === "") return () => true;

  return (callNumber) => {
    const key = shelfKey(callNumber, language);
    const { from, to } = SUDOC.test(plainCapitals(callNumber, language)) ? natural : classed;
    return key !== NO_CALL_NUMBER && from <= key && key < to;
  };
}
