import { KeySort } from "@/catalog/key-sort";
import { AFTER_ANYTHING, spellerFor, type Spell } from "@/catalog/shelf-alphabet";
import { classedKey, fullKey, hasShortClass, isDocument, naturalKey } from "@/catalog/shelf-key";
import { shortcutFor } from "@/catalog/shelf-shortcut";
import { breathe, mapInSlices } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const NO_CALL_NUMBER = "~";
const KEYS_PER_SLICE = 2000;
const SORTED_PER_SLICE = 20_000;

/**
 * Where libraries class by UDC or its Finnish cousin, whose classes may have under three digits.
 * Elsewhere such a number is Dewey's without its leading zeros, and nothing in it tells which.
 */
const UDC_LANGUAGES: ReadonlySet<string> = new Set(["ca", "es", "et", "fi", "pl"]);

interface Filing {
  spell: Spell;
  keyOf: (callNumber: string) => string;
}

const filings = new Map<string, Filing>();

function filingIn(language: string): Filing {
  const known = filings.get(language);
  if (known) return known;
  const spell = spellerFor(language);
  const usesUdc = UDC_LANGUAGES.has(language);
  const shortcut = shortcutFor(spell, usesUdc);
  const filing: Filing = {
    spell,
    keyOf: (callNumber) =>
      shortcut(callNumber) ?? (fullKey(spell(callNumber), usesUdc) || NO_CALL_NUMBER),
  };
  filings.set(language, filing);
  return filing;
}

/** Keys of one language compare with plain `<`. An empty call number goes last. */
export function shelfKey(callNumber: string, language = "en"): string {
  return filingIn(language).keyOf(callNumber);
}

export function rowsAt<Row>(rows: readonly Row[], order: readonly number[]): Row[] {
  // One plain pass: on a phone's engine each call of a callback costs as much as its work here.
  const picked: Row[] = [];
  for (let at = 0; at < order.length; at += 1) {
    const row = rows[order[at] ?? -1];
    if (row !== undefined) picked.push(row);
  }
  return picked;
}

/** The rows' indexes along the shelf. Rows with the same call number keep their order. */
export function placesByShelf<Row>(
  rows: readonly Row[],
  callNumberOf: (row: Row) => string,
  language: string,
): number[] {
  const { keyOf } = filingIn(language);
  const sort = new KeySort(rows.map((row) => keyOf(callNumberOf(row))));
  sort.advance();
  return sort.order;
}

/** The same, for more rows than a phone sorts between two scans. */
export async function placesInSlices<Row>(
  rows: readonly Row[],
  callNumberOf: (row: Row) => string,
  language: string,
): Promise<number[]> {
  const { keyOf } = filingIn(language);
  const keys = await mapInSlices(rows, KEYS_PER_SLICE, (row) => keyOf(callNumberOf(row)));
  const sort = new KeySort(keys);
  while (!sort.advance(SORTED_PER_SLICE)) await breathe();
  return sort.order;
}

export async function byShelfInSlices<Row>(
  rows: readonly Row[],
  callNumberOf: (row: Row) => string,
  language: string,
): Promise<Row[]> {
  return rowsAt(rows, await placesInSlices(rows, callNumberOf, language));
}

export function inShelfOrder<Row extends { callNumber: string }>(
  rows: readonly Row[],
  language = "en",
): Row[] {
  return rowsAt(
    rows,
    placesByShelf(rows, (row) => row.callNumber, language),
  );
}

/**
 * Either end may be empty. The end takes in its subdivisions, and its numbers are whole: `PR4` holds
 * `PR4.5` and `PR4 .A1`, but not `PR40`. An item without a call number is only in the range that has
 * no ends.
 */
export function shelfRange(
  start: string,
  end: string,
  language = "en",
): (callNumber: string) => boolean {
  const { spell, keyOf } = filingIn(language);
  const first = spell(start).trim();
  const last = spell(end).trim();
  function read(keyOfEnd: (spelt: string) => string): { from: string; to: string } {
    return { from: keyOfEnd(first), to: keyOfEnd(last) + AFTER_ANYTHING };
  }
  // Staff may leave off a document's colon and a class's decimals, so each kind gets its own reading.
  const natural = read(naturalKey);
  const whole = read((spelt) => classedKey(spelt));
  let fractions = UDC_LANGUAGES.has(language) ? read((spelt) => classedKey(spelt, true)) : whole;
  if (fractions !== whole && fractions.from > fractions.to) {
    // `50` to `100` runs forwards only as Dewey's classes without their leading zeros.
    fractions = read((spelt) =>
      classedKey(
        spelt.replace(/^\d+/, (digits) => digits.padStart(3, "0")),
        true,
      ),
    );
  }
  const meant = isDocument(first) || isDocument(last) ? [natural] : [whole, fractions];
  if (meant.every(({ from, to }) => from > to)) throw new ProblemError("rangeBackwards");
  if (classedKey(first + last) === "") return () => true;

  function endsFor(callNumber: string): typeof whole {
    if (callNumber.includes(":") && isDocument(spell(callNumber))) return natural;
    return fractions !== whole && hasShortClass(spell(callNumber)) ? fractions : whole;
  }

  return (callNumber) => {
    const key = keyOf(callNumber);
    const { from, to } = endsFor(callNumber);
    return key !== NO_CALL_NUMBER && from <= key && key < to;
  };
}
