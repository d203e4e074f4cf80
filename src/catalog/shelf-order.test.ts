import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { spellerFor } from "@/catalog/shelf-alphabet";
import { fullKey } from "@/catalog/shelf-key";
import { byShelfInSlices, inShelfOrder, shelfKey, shelfRange } from "@/catalog/shelf-order";
import { shortcutFor } from "@/catalog/shelf-shortcut";

const SHELVES = {
  "LC classes": ["G70", "G155", "G155.5", "G155.55", "G155.6", "G1019", "GA9", "GV3"],
  "LC cutters as decimals": ["BF575 .G7", "BF575 .S75 L3", "BF575 .S75 L32", "BF575 .S8"],
  "dates and ordinals before cutters": ["D756 9th", "D756 82nd .B4", "D756 1944", "D756 .A2"],
  "volumes, editions, work marks and second cutters": [
    "PT2603 .R4",
    "PT2603 .R4 c.2",
    "PT2603 .R4 v.2",
    "PT2603 .R4 vol. 9",
    "PT2603 .R4 v.10:no.2",
    "PT2603 .R4 v.10:no.11",
    "PT2603 .R4 1967",
    "PT2603 .R4 1967 v2",
    "PT2603 .R4 1967 v12",
    "PT2603 .R4 1967b",
    "PT2603 .R4x",
    "PT2603 .R4 A6",
    "PT2603 .R41",
  ],
  Dewey: ["005.133 KER", "92 LIN", "598 SIB", "598.072 A1", "598.0723", "598.1", "599"],
  "Dewey cutters": ["823 B11", "823 B2", "823 BRO", "823 C5", "823 Sm57", "823 Sm6", "823 T9"],
  prefixes: ["914 ROU", "REF 030", "YR DVD 92", "YR DVD 791.43 UP", "YR DVD 791.5"],
  words: ["FIC DE LUCA", "FIC DEAN", "FIC ÉNARD", "FIC EVANS", "FIC ŁOZ", "FIC MUN", "FIC ТОЛ"],
  "numbers among words": ["BOX 2 FOLDER 9", "BOX 2 FOLDER 10", "BOX 11", "CD-9", "CD-10"],
  documents: ["D 5.2:M 8", "D 5.2:M 31", "D 5.2/3:A 1", "D 5.9:4", "D 5.12:1"],
  "names that look like labels": ["843 ALA", "843 COP 1998", "843 VOL 2001", "843 ZOL"],
  "UDC's dots": ["811.111 B", "811.112.2 A", "811.112.28 A", "811.112.5 A", "811.12 A"],
  "UDC's auxiliaries": [
    "82 Z",
    "82-1 A",
    "82-31 A",
    "82-4 A",
    "82.09 A",
    "94(47) A",
    "94(480) A",
    "94(5) A",
  ],
  "hyphens between whole numbers": ["2019-9", "2019-10", "BOX 2-9", "BOX 2-10"],
  "Roman volumes": [
    "D20 .C3 v.III",
    "D20 .C3 vol. iv",
    "D20 .C3 v.5",
    "D20 .C3 v.IX",
    "D20 .C3 v.XLIX",
    "D20 .C3 v.C",
  ],
  "Roman volumes after words": [
    "R DUM tome V",
    "R DUM tome IX",
    "R PRO t.VIII",
    "R PRO t.IX",
    "R PRO t.10",
  ],
  "no call number": ["ZZ9", "Ω", ""],
};

describe("shelf order", () => {
  test.each(Object.entries(SHELVES))("%s", (_, shelf) => {
    const rows = shelf.map((callNumber) => ({ callNumber })).reverse();
    expect(inShelfOrder(rows).map((row) => row.callNumber)).toEqual(shelf);
  });

  test.each([
    ["QA76.73.J38 B5 2018", " qa 76.73  .j38 .b5\u00a02018 "],
    ["813.54 MOR", "813/.54/Mor"],
    ["823.914 ISH", "823'.914 ISH"],
    ["FIC O'BRIEN", "fic obrien"],
    ["FIC GARCÍA", "FIC GARCI\u0301A"],
  ])("%s stands with %s", (one, other) => {
    expect(shelfKey(one)).toBe(shelfKey(other));
  });

  test("copies keep their order, and the rows given are left alone", () => {
    const rows = Object.freeze(["B2", "A1", "b 2"].map((callNumber, id) => ({ callNumber, id })));
    expect(inShelfOrder(rows).map((row) => row.id)).toEqual([1, 0, 2]);
  });

  test("LC call numbers sort by their parts' values, however they are typed", () => {
    const fraction = fc.stringMatching(/^[1-3]{1,3}$/);
    const callNumber = fc
      .record({
        letters: fc.constantFrom("P", "PR", "Q"),
        number: fc.constantFrom(9, 10, 100),
        decimals: fc.option(fraction, { nil: "", freq: 2 }),
        initial: fc.constantFrom("C", "V"),
        cutter: fraction,
        volume: fc.integer({ min: 1, max: 120 }),
        gap: fc.constantFrom("", " ", "  "),
        dot: fc.constantFrom(".", " ", " ."),
        lower: fc.boolean(),
      })
      .map(({ letters, number, decimals, initial, cutter, volume, gap, dot, lower }) => {
        const classNumber = decimals ? `${number}.${decimals}` : `${number}`;
        const text = `${letters}${gap}${classNumber}${dot}${initial}${cutter} V.${gap}${volume}`;
        const values = [letters, Number(classNumber), initial, Number(`0.${cutter}`), volume];
        return { callNumber: lower ? text.toLowerCase() : text, values };
      });
    function byValues(a, b) {
      const at = a.values.findIndex((value, index) => value !== b.values[index]);
      if (at === -1) return 0;
      return a.values[at] < b.values[at] ? -1 : 1;
    }
    fc.assert(
      fc.property(fc.array(callNumber, { maxLength: 80, size: "max" }), (rows) => {
        expect(inShelfOrder(rows)).toEqual([...rows].sort(byValues));
      }),
      { seed: 1 },
    );
  });
});

const ALPHABETS = {
  en: "ÀÅÄÉÑÖØÜŁŠ",
  ca: "ÀÇÉÈÍÏÓÒÚÜ",
  es: "ÁÉÍÑÓÚÜ",
  fr: "ÀÂÇÉÈÊËÎÏÔÙÛÜŸŒÆ",
  "fr-CA": "ÀÂÇÉÈÊËÎÏÔÙÛÜŸŒÆ",
  fi: "ÅÄÖŠŽÉÜÆØ",
  pl: "ĄĆĘŁŃÓŚŹŻÉÖ",
  et: "ŠŽÕÄÖÜÉ",
  sv: "ÅÄÖÉÜÆØ",
};

describe("a language's alphabet", () => {
  test.each(Object.entries(ALPHABETS))("in %s is Unicode's", (language, letters) => {
    const { compare } = new Intl.Collator(language, { sensitivity: "base" });
    const names = [...("ABCDEFGHIJKLMNOPQRSTUVWXYZ" + letters)].flatMap((letter) => [
      `${letter}AB`,
      `${letter}ZB`,
      `K${letter}B`,
    ]);
    for (const written of [
      (name) => `84.2 ${name}`,
      (name) => `R ${name}`.normalize("NFD").toLowerCase(),
    ]) {
      const rows = names.map((name) => ({ name, callNumber: written(name) }));
      expect(inShelfOrder(rows, language).map(({ name }) => name)).toEqual(
        [...names].sort(compare),
      );
    }
  });

  test.each(["ca", "es", "et", "fi", "pl"])("reads a short class as UDC's in %s", (language) => {
    const classes = "004 TAN|1 ARI|159.9 FRE|5 GAM|51 PAE|512 LAN|78.03 A|82-31 B|82.09 C|821 D";
    for (const callNumbers of [
      `${classes}|821.134.2 E|9 F|94 G|94(438) H|94(480)|940 I`.split("|"),
      [
        "004 TAN",
        "051",
        "1 VOL",
        "1.4 KIV",
        "14 FRE",
        "32:94 C",
        "82-31 CEL",
        "82-31 DEL",
        "94 OSA",
      ],
      ["811 A", '82"19" G', "83 B", "84/89 J", "85=111 H", "86 C. A", "94 1939 P"],
      ["9", "9 v.2", "10", "12/345", "99", "100", "1000"],
    ]) {
      const shelf = callNumbers.map((callNumber) => ({ callNumber }));
      expect(inShelfOrder([...shelf].reverse(), language)).toEqual(shelf);
    }
  });

  test("orders cutters too", () => {
    const shelf = ["891 L9", "891 Ł21", "891 Ł3", "891 M1"].map((callNumber) => ({ callNumber }));
    expect(inShelfOrder([...shelf].reverse(), "pl")).toEqual(shelf);
  });

  test.each([
    ["fi", "84.2 A", "84.2 B", ["84.2 AHO", "84.2 BYR"], ["84.2 ÄIJ", "84.2 ÅKE"]],
    ["fi", "84.2 V", "84.2 Ö", ["84.2 VIR", "84.2 ÄIJ", "84.2 ÖHM"], ["84.2 OJA"]],
    ["sv", "Hc A", "Hc Z", ["Hc Zorn"], ["Hc Åberg"]],
    ["es", "N A", "N N", ["N NUÑ", "N NZE"], ["N ÑAN"]],
    ["et", "P S", "P Z", ["P ŠOL", "P ZWE"], ["P ŽUK", "P TAM"]],
    ["pl", "82", "94", ["82-3 LEM", "821.162.1 MIC", "94(438)"], ["78 CHO", "811.111", "95 A"]],
    ["es", "5", "5", ["5 GAM", "51 PAE", "574.3 MAR"], ["004 TAN", "61 RAM", "512"]],
    ["es", "82", "94", ["82-31 DEL", "860 DEL", "929 VOL", "94 (438) O"], ["1 VOL"]],
    ["fi", "50", "100", ["069 MUS", "100 FIL"], ["004 TAN", "500 SAG"]],
    ["fi", "1.4", "1.4", ["1.4 AAL"], ["14 FRE", "140 JUN"]],
    ["es", "9", "10", ["9", "10"], ["8", "11", "95"]],
    ["en", "5", "20", ["005.133 KER", "20 LIB"], ["500 SAG", "150 FRE"]],
  ])("in %s bounds %s to %s", (language, start, end, inside, outside) => {
    expect([...inside, ...outside].filter(shelfRange(start, end, language))).toEqual(inside);
  });
});

describe("the quick ways", () => {
  test.each(["en", "fi", "et"])("give the full key in %s", (language) => {
    const spell = spellerFor(language);
    const usesUdc = language !== "en";
    const shortcut = shortcutFor(spell, usesUdc);
    const start = fc.constantFrom(
      "QA76",
      "Z 9.5",
      "005.13",
      "0",
      " 94",
      "84.2",
      "0012",
      "821.134.2",
      "REF 823",
      "D 5.2",
      "12345",
      "FIC",
      "VOL",
    );
    const part = fc.constantFrom(
      ..." .A1| V2|.Z34| .C5|X|V| V| 1998| 19985| 2| MOR| ÄIJ| ZOŁ| VOL| TOME| IV| v.2| v.IX| no| c. 3|.|:|'|\u0308|-3|²| ".split(
        "|",
      ),
    );
    fc.assert(
      fc.property(start, fc.array(part, { minLength: 1, maxLength: 5 }), (first, parts) => {
        const callNumber = first + parts.join("");
        const key = shortcut(callNumber);
        fc.pre(key !== null);
        expect(key).toBe(fullKey(spell(callNumber), usesUdc));
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  test("sort as comparing the keys does, in slices too", async () => {
    const callNumbers = fc.sample(fc.stringMatching(/^(P[RS]?[12]{1,2}( \.A[12]{1,9})?)?$/), {
      seed: 1,
      numRuns: 8000,
    });
    const rows = callNumbers.map((callNumber, id) => ({
      callNumber,
      id,
      key: shelfKey(callNumber),
    }));
    const ids = [...rows]
      .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
      .map(({ id }) => id);
    expect(inShelfOrder(rows).map(({ id }) => id)).toEqual(ids);
    const sliced = await byShelfInSlices(rows, (row) => row.callNumber, "en");
    expect(sliced.map(({ id }) => id)).toEqual(ids);
  });
});

describe("a range", () => {
  test.each([
    [
      "B708",
      "B713",
      ["B708", "b 710 .A1", "B713 .H94", "B713.5"],
      ["B72", "B714", "B7130", "BF710"],
    ],
    ["A", "P", ["AC1", "P99", "PZ7 .A1"], ["Q1", "599", ""]],
    ["PR", "PS", ["PR1", "PS3545 .I3"], ["P90", "PQ9999", "PT1"]],
    ["500", "599", ["500", "599.9 ABC"], ["499.99", "600", "55", "REF 510"]],
    ["PG", "PR4", ["PG3326", "PR4 .A1", "PR4.5"], ["PR5", "PR40", "PR4034 .P7"]],
    ["000", "099", ["001.9", "099"], ["100"]],
    ["641", "641.5", ["641 BET", "641.594"], ["640.9", "641.6"]],
    ["FIC A", "FIC M", ["FIC ADA", "FIC MUN"], ["FIC NAB", "FIC"]],
    ["E99 .C", "E99 .H", ["E99 .C5", "E99 .H7 W3"], ["E99 .B6", "E99 .I7"]],
    ["E99 .C5 B", "E99 .C5 M", ["E99 .C5 B2", "E99 .C5 M76"], ["E99 .C5 A9", "E99 .C5 N2"]],
    ["Z1 .A1 v.1", "Z1 .A1 v.2", ["Z1 .A1 v.2 pt.3"], ["Z1 .A1 v.20"]],
    ["D 5.2", "D 5.9", ["D 5.2:M 8", "D 5.9/2:4"], ["D 5.1:1", "D 5.12:1"]],
    ["PR", "P", ["PS1"], ["PN1"]],
    ["800", " ", ["800", "FIC A"], ["799", ""]],
    ["", "199", ["005", "199.4"], ["200", ""]],
    ["", "", ["005", ""], []],
  ])("from %j to %j", (start, end, inside, outside) => {
    expect([...inside, ...outside].filter(shelfRange(start, end))).toEqual(inside);
  });

  test.each([
    ["B713", "B72"],
    ["641.59", "641.555"],
    ["FIC M", "FIC A"],
    ["500", "59"],
  ])("from %s back to %s is refused", (start, end) => {
    expect(() => shelfRange(start, end)).toThrow("rangeBackwards");
  });

  test("holds both of its ends", () => {
    const callNumber = fc.stringMatching(/^[A-CV1-3][A-CV0-3 .]{0,12}$/);
    fc.assert(
      fc.property(callNumber, callNumber, (one, other) => {
        const ends = shelfKey(one) < shelfKey(other) ? [one, other] : [other, one];
        expect(ends.filter(shelfRange(...ends))).toEqual(ends);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
