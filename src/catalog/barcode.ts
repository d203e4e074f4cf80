import { z } from "zod";
import { ProblemError, type ProblemCode } from "@/problems/problem";

const MAX_LENGTH = 30;

/** What a hardware scanner may send first to name the symbology, such as `]F0`. */
const SCANNER_PREFIX = /^\][A-Za-z]\d/;

/** The ways one barcode may stand in the catalogue, best first. */
export const spellingsSchema = z.tuple([z.string()], z.string());

export type Spellings = z.infer<typeof spellingsSchema>;

/** The usual library label: a type digit, an institution, a serial and a check digit. */
function isLibraryLabel(text: string): boolean {
  return /^\d{14}$/.test(text);
}

export function hasRightCheckDigit(text: string): boolean {
  if (!isLibraryLabel(text)) return false;
  const sum = [...text].reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

const CODE_39 = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%";

/** Fewer characters would too often end in a check character by chance, and be another item's. */
const SHORTEST_UNCHECKED = 10;

function hasRightMod43(text: string): boolean {
  const values = [...text.toUpperCase()].map((character) => CODE_39.indexOf(character));
  const check = values.pop();
  return !values.includes(-1) && values.reduce((sum, value) => sum + value, 0) % 43 === check;
}

/** Null unless the barcode ends in a check character that is right. */
export function withoutCheckCharacter(barcode: string): string | null {
  if (barcode.length <= SHORTEST_UNCHECKED) return null;
  return hasRightCheckDigit(barcode) || hasRightMod43(barcode) ? barcode.slice(0, -1) : null;
}

export function withoutCodabarLetters(text: string): string {
  return text.replace(/^[A-D]([\d$:/.+-]+)[A-D]$/i, "$1");
}

/** A barcode that needs no cleaning, such as the camera's. */
export function exactSpelling(text: string): Spellings {
  const barcode = text.trim();
  if (barcode === "") throw new ProblemError("barcodeEmpty");
  if (barcode.length > MAX_LENGTH) throw new ProblemError("barcodeTooLong", { limit: MAX_LENGTH });
  return [barcode];
}

/** What a scanner's US key positions type on a French or Belgian keyboard. */
const FROM_AZERTY = new Map(
  Object.entries({ "à&é\"'(-è_ç§!": "012345678968", "aqwz,AQWZ?": "qazwmQAZWM" }).flatMap(
    ([typed, meant]) => [...typed].map((key, at) => [key, meant.charAt(at)]),
  ),
);

/** Null unless the text has no digit, and at least three of the keys that stand for digits. */
function fromAzerty(text: string): string | null {
  if (/\d/.test(text)) return null;
  const meant = [...text].map((key) => FROM_AZERTY.get(key) ?? key).join("");
  return /\d.*\d.*\d/.test(meant) ? meant : null;
}

/** A Code 39 value may really begin and end with A to D, so the letters go only around digits. */
function withoutGuards(text: string): string {
  return /^[A-D]\d+[A-D]$/i.test(text) ? withoutCodabarLetters(text) : text;
}

/** Text from a keyboard, a hardware scanner or a file: as typed first, then cleaned step by step. */
export function typedSpellings(text: string): Spellings {
  const typed = text.trim();
  const unprefixed = typed.replace(SCANNER_PREFIX, "").trim();
  const compact = unprefixed
    .normalize("NFKC")
    .replace(/[\s\p{Cc}\p{Cf}]/gu, "")
    .replace(/^\*(.+)\*$/, "$1");
  const [cleaned] = exactSpelling(
    typed.startsWith("]F") ? withoutCodabarLetters(compact) : withoutGuards(compact),
  );
  const keyed = fromAzerty(cleaned) ?? cleaned;
  const forms = [...new Set([typed, unprefixed, compact, cleaned, keyed, withoutGuards(keyed)])];
  const [best = cleaned, ...others] = forms.filter((form) => form.length <= MAX_LENGTH);
  return [best, ...others];
}

/**
 * The one form that stands for a scan until the catalogue has answered. `A123B` and `123` may be two
 * items, so they stay apart; a library label is the same label however it was dressed.
 */
export function mainSpelling(spellings: Spellings): string {
  const unprefixed = spellings.find((spelling) => !SCANNER_PREFIX.test(spelling));
  return spellings.find(isLibraryLabel) ?? unprefixed ?? spellings[0];
}

function weightedSum(digits: string, weight: (index: number) => number): number {
  return [...digits].reduce(
    (sum, c, index) => sum + (c === "X" ? 10 : Number(c)) * weight(index),
    0,
  );
}

function isIsbn(text: string): boolean {
  const digits = text.toUpperCase().replace(/^ISBN:?|[\s-]/g, "");
  if (/^97[89]\d{10}$/.test(digits)) return weightedSum(digits, (i) => (i % 2 ? 3 : 1)) % 10 === 0;
  return /^\d{9}[\dX]$/.test(digits) && weightedSum(digits, (i) => 10 - i) % 11 === 0;
}

/** By convention a patron's label starts with 2, but a library is free to put such labels on items. */
export function looksLikePatronCard(barcode: string): boolean {
  const hasCheckCharacter = barcode.length === 15 && hasRightMod43(barcode);
  return (
    barcode.startsWith("2") && isLibraryLabel(hasCheckCharacter ? barcode.slice(0, -1) : barcode)
  );
}

/** Why the catalogue may not know a barcode. */
export function whyUnknown(
  barcode: string,
): Extract<ProblemCode, "patronCard" | "isbn" | "itemNotFound"> {
  if (looksLikePatronCard(barcode)) return "patronCard";
  return isIsbn(barcode) ? "isbn" : "itemNotFound";
}
