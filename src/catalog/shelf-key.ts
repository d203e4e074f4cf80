import { IN_WORD, LETTER } from "@/catalog/shelf-alphabet";

// A key is a spelt call number's parts, each behind a space, which gives the shelf's rule of
// "nothing before something". At one place, volumes file first, then numbers, work marks and cutters.
const VOLUME = "\x1f";
export const WORK_MARK = " @";

const VOLUME_LABELS = "VOL|NO|NR|PT|BD|COPY|COP";
/** Other languages' words for a volume. They may be names too, so they only vouch for a numeral. */
export const VOLUME_WORDS = `${VOLUME_LABELS}|TOM[EO]?|OSA|DEL|KD`;
const VOLUME_SYNONYMS: Record<string, string> = { VOL: "V", COP: "C", COPY: "C" };

const ROMAN_VOLUME = new RegExp(
  String.raw`(?<![${IN_WORD}])(?:[VT]\. *|(?:${VOLUME_WORDS})[. ]+)` +
    String.raw`(?=[IVXLC])(C{0,3}(?:X[CL]|L?X{0,3})(?:I[XV]|V?I{0,3}))(?![\d${IN_WORD}])`,
  "g",
);
const ROMAN_DIGITS: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100 };

const SUDOC = /^ *[A-Z]{1,4} *\d+(?:\/\d+)?\. *(?:[A-Z]{1,3} *)?\d[\d/ -]*[A-Z]?:/;
const PLAIN_PART = new RegExp(String.raw`\d+|[${IN_WORD}]+|:`, "g");
/**
 * The first number. Catalogue records may break Dewey's decimals with slashes, as in `813/.54`, and
 * UDC's further dots only group the digits.
 */
const CLASS_NUMBER = /(\d+)(?:\/? *\.(\d+(?:[./]\d+)*))?/;
/** What UDC adds to a number, such as `-31` or `(480)`. Each is a decimal too. */
const AUXILIARIES = /^(?:-\d+(?:\.\d+)*|\(\d[\d.]*\))+/;
const LATER_PART = new RegExp(
  [
    String.raw`(${VOLUME_LABELS}|[VCT](?=\.| +\d{1,3}\b))[. ]*(\d+)`,
    // Cutter's own tables give two letters to vowels and up to three to S: `Ab32`, `Sch34`.
    // A lone last letter, as at a range's end, is the start of a cutter.
    String.raw`(${LETTER}|[AEIOU][A-Z]|S[A-Z]{1,2})(\d+|(?<=[ .]${LETTER})$)`,
    String.raw`(\d+)`,
    `[${IN_WORD}]+`,
  ].join("|"),
  "g",
);

export function inArabicNumerals(text: string): string {
  return text.replace(ROMAN_VOLUME, (volume, numeral: string) => {
    const digits = [...numeral].map((digit) => ROMAN_DIGITS[digit] ?? 0);
    const signed = digits.map((digit, at) => (digit < (digits[at + 1] ?? 0) ? -digit : digit));
    return volume.slice(0, -numeral.length) + signed.reduce((sum, digit) => sum + digit, 0);
  });
}

/**
 * A mark for its length goes first, so that 9 sorts before 10 and 713 is not the start of 7130. Four
 * digits need none, so a year is its own key.
 */
export const LENGTH_MARKS = [" ", " !", " #", " $", " "];

function wholeNumber(digits: string): string {
  const value = digits[0] === "0" ? digits.replace(/^0+(?=\d)/, "") : digits;
  return (LENGTH_MARKS[value.length] ?? ` :${String.fromCharCode(48 + value.length)}`) + value;
}

/** A government document has a stem and a colon. Its numbers are whole, even after a dot. */
export function isDocument(text: string): boolean {
  return SUDOC.test(text);
}

/** Words as words and numbers as whole numbers. */
export function naturalKey(text: string): string {
  let key = "";
  for (const part of text.match(PLAIN_PART) ?? []) {
    if (part === ":") key += VOLUME;
    else key += part < ":" ? wholeNumber(part) : ` ${part}`;
  }
  return key;
}

/** What came last: the class number, an author's name, a cutter, or a date after a cutter. */
export type Stage = "class" | "name" | "cutter" | "date";

export function laterKey(text: string, start: Stage): string {
  let after = start;
  let key = "";
  LATER_PART.lastIndex = 0;
  for (let part = LATER_PART.exec(text); part; part = LATER_PART.exec(text)) {
    const label = part[1];
    const letters = part[3];
    const digits = part[2] ?? part[4] ?? part[5];
    const hasCutter = after === "cutter" || after === "date";
    if (digits === undefined) {
      key += (hasCutter ? WORK_MARK : " ") + part[0];
    } else if (label !== undefined) {
      // `843 VOL 1998` is by Voltaire.
      const isName = after === "class" && key === "" && /^[A-Z]+ +\d{4}$/.test(part[0]);
      key += isName ? ` ${label}` : VOLUME + (VOLUME_SYNONYMS[label] ?? label);
      key += wholeNumber(digits);
    } else if (letters === undefined) {
      key += wholeNumber(digits);
      if (after === "cutter") after = "date";
    } else if (after === "date" && /^[VC]$/.test(letters) && text[part.index - 1] !== ".") {
      // `1998 v12` has the shape of a cutter, but stands where volumes and copies do.
      key += VOLUME + letters + wholeNumber(digits);
    } else {
      // A cutter's digits are a decimal fraction. The first one files among authors' names.
      key += ` ${letters}${digits}`;
      if (!hasCutter) after = "cutter";
    }
  }
  return key;
}

/** Numbers alone, or with a volume: a place in a running order. `051` files alike as that and as a class. */
const RUNNING_NUMBER = new RegExp(
  String.raw`^ *(?!0\d\d)\d+(?:[/-]\d+)*(?: +(?:${VOLUME_WORDS}|[VCT](?=[. ]))(?:[. ]*\d{1,3}|[. ]+[IVX]+))* *$`,
);

export function hasShortClass(spelt: string): boolean {
  return /^ *\d{1,3}(?!\d)/.test(spelt) && !RUNNING_NUMBER.test(spelt);
}

/** A class's digits as a fraction, among the numbers of three digits: 94 follows 821. */
export function fractionKey(number: string, decimals: string): string {
  return LENGTH_MARKS[3] + number + decimals;
}

/** LC, Dewey and UDC share one shape: any words, a class number with decimals, cutters, the rest. */
export function classedKey(spelt: string, asFraction = false): string {
  const text = inArabicNumerals(spelt.trim());
  const found = CLASS_NUMBER.exec(text);
  if (found === null) return naturalKey(text);
  const number = found[1] ?? "";
  const decimals = found[2] ? `.${found[2].replace(/[./]/g, "")}` : "";
  const rest = text.slice(found.index + found[0].length);
  // In `BOX 2-10` and `2019-12` a hyphen only parts two whole numbers.
  const isShort = number.length <= 3 && found.index === 0;
  const mayBeUdc = decimals !== "" || isShort;
  const added = mayBeUdc ? (AUXILIARIES.exec(rest)?.[0] ?? "") : "";
  return [
    naturalKey(text.slice(0, found.index)),
    asFraction && isShort ? fractionKey(number, decimals) : wholeNumber(number) + decimals,
    added.replace(/[.)]/g, ""),
    laterKey(rest.slice(added.length), "class"),
  ].join("");
}

/** Empty for a text with no letter or digit. */
export function fullKey(spelt: string, usesUdc: boolean): string {
  if (isDocument(spelt)) return naturalKey(spelt);
  return classedKey(spelt, usesUdc && hasShortClass(spelt));
}
