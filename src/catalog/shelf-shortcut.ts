import type { Spell } from "@/catalog/shelf-alphabet";
import {
  inArabicNumerals,
  laterKey,
  LENGTH_MARKS,
  VOLUME_WORDS,
  WORK_MARK,
  type Stage,
} from "@/catalog/shelf-key";

// Keys are laid out so that a call number, as it is usually written, is nearly its own key. A phone's
// engine pays dearly for each match, and the shortcut needs one where `fullKey` needs ten.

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

/** Makes a function that gives the same key as `fullKey`, or null for an unusual call number. */
export function shortcutFor(spell: Spell): (callNumber: string) => string | null {
  const letter = spell("Z") === "Z" ? "[A-Z]" : "[A-Y]";
  const year = String.raw` [12]\d\d\d\b`;
  const classNumber = String.raw`^(${letter}*) ?0*(\d{1,4})(?:(\.\d+)((?:[.-]\d+)+|)|)`;
  const cutters = String.raw`(${letter}\d+(?: ${letter}\d+|))(${letter}(?=${year}|$)|)`;
  const name = String.raw`(?!(?:${VOLUME_WORDS})\b)(?:(${letter}{3,})|([A-ZÀ-ÖØ-Ž]{3,}))(?= |$)`;
  const classed = new RegExp(String.raw`${classNumber}(?: \.?|\.)(?:${cutters}|${name})(${year}|)`);
  const onlyWords = new RegExp(String.raw`^${letter}+(?: (?![IVXLC]+\b)${letter}+)*$`);
  const afterName = endingKeys(spell, "name");
  const afterCutter = endingKeys(spell, "cutter");
  const afterDate = endingKeys(spell, "date");

  return (callNumber) => {
    const text = callNumber.toUpperCase();
    const parts = classed.exec(text);
    if (parts === null) return onlyWords.test(text) ? ` ${text}` : null;
    // Destructuring would go through an iterator, which costs as much as the match.
    const letters = parts[1];
    const number = parts[2] ?? "";
    const decimals = parts[4] ? parts[3] + parts[4].replaceAll(".", "") : (parts[3] ?? "");
    const cutter = parts[5];
    const author = parts[6]
      ? cutter + WORK_MARK + parts[6]
      : (cutter ?? parts[7] ?? spell(parts[8] ?? ""));
    const date = parts[9];
    const key = `${letters && " "}${letters}${LENGTH_MARKS[number.length]}${number}${decimals} ${author}${date}`;
    if (parts[0].length === text.length) return key;

    const afterCutters = date ? afterDate : afterCutter;
    const ending = (cutter ? afterCutters : afterName)(text.slice(parts[0].length));
    return ending === null ? null : key + ending;
  };
}
