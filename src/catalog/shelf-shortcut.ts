import type { Spell } from "@/catalog/shelf-alphabet";
import {
  fractionKey,
  inArabicNumerals,
  laterKey,
  LENGTH_MARKS,
  VOLUME_WORDS,
  WORK_MARK,
  type Stage,
} from "@/catalog/shelf-key";

// Keys are laid out so that a call number, as it is usually written, is nearly its own key. A phone's
// engine pays dearly for each match, and the shortcut needs one or two where `fullKey` needs ten.

const MOST_ENDINGS = 2000;

/** What follows a name or a year, such as `v.2`, repeats all along a shelf. */
function endingKeys(spell: Spell, after: Stage): (ending: string) => string | null {
  const keys = new Map<string, string | null>();
  return (ending) => {
    let key = keys.get(ending);
    if (key === undefined) {
      const isPlain = spell(ending) === ending && !ending.includes(":");
      key = isPlain ? laterKey(inArabicNumerals(ending.trimEnd()), after) : null;
      if (keys.size === MOST_ENDINGS) keys.clear();
      keys.set(ending, key);
    }
    return key;
  };
}

/** A match is read by index: destructuring goes through an iterator, which costs as much as matching. */
function keyOfParts(match: RegExpExecArray, decimals = "", rest = ""): string {
  const letters = match[1];
  const number = match[2] ?? "";
  return `${letters && " "}${letters}${LENGTH_MARKS[number.length]}${number}${decimals} ${rest}`;
}

function udcKeyOfParts(match: RegExpExecArray, decimals = "", rest = ""): string {
  // Leading zeros count in a fraction.
  const digits = (match[0] < "1" ? /\d+/.exec(match[0])?.[0] : match[2]) ?? "";
  const isShortClass = !match[1] && digits.length <= 3;
  return isShortClass
    ? `${fractionKey(digits, decimals)} ${rest}`
    : keyOfParts(match, decimals, rest);
}

/** Makes a function that gives the same key as `fullKey`, or null for an unusual call number. */
export function shortcutFor(spell: Spell, usesUdc: boolean): (callNumber: string) => string | null {
  const letter = spell("Z") === "Z" ? "[A-Z]" : "[A-Y]";
  const year = String.raw` [12]\d\d\d\b`;
  const classNumber = String.raw`^(${letter}*) ?0*(\d{1,4})`;
  const gap = String.raw`(?: \.?|\.)`;
  const cutters = String.raw`${letter}\d+(?: ${letter}\d+|)`;
  const notVolume = String.raw`(?!(?:${VOLUME_WORDS})\b)`;
  // Most call numbers are this plain, and from their cutter on they need no change at all.
  const plain = new RegExp(
    String.raw`${classNumber}(\.\d+|)${gap}((?:${cutters}|${notVolume}${letter}{3,})(?:${year}|))$`,
  );
  const decimalsAndUdc = String.raw`(?:(\.\d+)((?:[.-]\d+)+|)|)`;
  const markedCutters = `(${cutters})(${letter}(?=${year}|$)|)`;
  const name = `${notVolume}([A-ZÀ-ÖØ-Ž]{3,})(?= |$)`;
  const classed = new RegExp(
    `${classNumber}${decimalsAndUdc}${gap}(?:${markedCutters}|${name})(${year}|)`,
  );
  const onlyWords = new RegExp(String.raw`^${letter}+(?: (?![IVXLC]+\b)${letter}+)*$`);
  const afterName = endingKeys(spell, "name");
  const afterCutter = endingKeys(spell, "cutter");
  const afterDate = endingKeys(spell, "date");

  const keyOf = usesUdc ? udcKeyOfParts : keyOfParts;

  return (callNumber) => {
    const whole = plain.exec(callNumber);
    if (whole) return keyOf(whole, whole[3], whole[4]);

    const text = callNumber.toUpperCase();
    const parts = classed.exec(text);
    if (parts === null) return onlyWords.test(text) ? ` ${text}` : null;
    const decimals = parts[4] ? parts[3] + parts[4].replaceAll(".", "") : parts[3];
    const cutter = parts[5];
    const author = parts[6] ? cutter + WORK_MARK + parts[6] : (cutter ?? spell(parts[7] ?? ""));
    const date = parts[8];
    const key = keyOf(parts, decimals, author + date);
    if (parts[0].length === text.length) return key;

    const afterCutters = date ? afterDate : afterCutter;
    const ending = (cutter ? afterCutters : afterName)(text.slice(parts[0].length));
    return ending === null ? null : key + ending;
  };
}
