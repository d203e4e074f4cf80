// Spells a call number so that plain `<` follows a language's alphabet. A letter of the language's
// own becomes the letter that it follows and a rank, which sorts after every other character.

/** Sorts after whatever starts with the text before it, but before the alphabet's next letter. */
export const AFTER_ANYTHING = "\ufff0";

/** For patterns: one letter of a spelt text, and a character of a word. */
export const LETTER = String.raw`[A-Z\x80-\uffef][\ufff1-\ufff9]?`;
export const IN_WORD = String.raw`A-Z\x80-\ufff9`;

/** After each plain letter, those that follow it. Letters that stand together file as one. */
const OWN_LETTERS: Record<string, Record<string, string>> = {
  es: { N: "Ñ" },
  et: { S: "Š Z Ž", W: "Õ Ä Ö Ü" },
  fi: { Z: "Å ÄÆ ÖØ" },
  pl: { A: "Ą", C: "Ć", E: "Ę", L: "Ł", N: "Ń", O: "Ó", S: "Ś", Z: "Ź Ż" },
  sv: { Z: "Å ÄÆ ÖØ" },
};

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS = { Ł: "L", Ø: "O", Đ: "D", Ð: "D", Æ: "AE", Œ: "OE" };
const BORROWED_LETTERS: Record<string, Record<string, string>> = { fi: { Ü: "Y" }, sv: { Ü: "Y" } };

function withoutAccent(character: string): string {
  return character
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[\p{M}\p{Cf}'’·]/gu, "")
    .replace(/[^\p{L} -~]/gu, " ");
}

/** Gives capitals, without the accents and apostrophes that the language does not file by. */
export type Spell = (callNumber: string) => string;

export function spellerFor(language: string): Spell {
  const spellings = new Map(Object.entries({ ...PLAIN_LETTERS, ...BORROWED_LETTERS[language] }));
  for (const [plain, followers] of Object.entries(OWN_LETTERS[language] ?? {})) {
    followers.split(" ").forEach((equals, rank) => {
      for (const letter of equals)
        spellings.set(letter, plain + String.fromCharCode(0xfff1 + rank));
    });
  }

  function spellingOf(character: string): string {
    let spelling = spellings.get(character);
    if (spelling === undefined) {
      spelling = [...withoutAccent(character)].map((base) => spellings.get(base) ?? base).join("");
      spellings.set(character, spelling);
    }
    return spelling;
  }

  const special = new RegExp(`[^ -&(-${spellings.has("Z") ? "Y" : "Z"}]`);
  const everySpecial = new RegExp(special, "g");
  return (callNumber) => {
    const text = callNumber.toUpperCase();
    if (!special.test(text)) return text;
    // Catalogue records often hold a letter and its accent as two characters.
    const composed = /[\u0300-\u036f]/.test(text) ? text.normalize("NFC") : text;
    return composed.replace(everySpecial, spellingOf);
  };
}
