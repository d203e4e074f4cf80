import fc from "fast-check";
import { expect, it } from "vitest";
import {
  exactSpelling,
  hasRightCheckDigit,
  mainSpelling,
  typedSpellings,
  whyUnknown,
  withoutCheckCharacter,
} from "@/catalog/barcode";

const LABEL = "30234000517861";

it.each([
  [" 0000451 ", ["0000451"]],
  ["3 0234 00051786 1", ["3 0234 00051786 1", LABEL]],
  [`a${LABEL}b`, [`a${LABEL}b`, LABEL]],
  ["]F0A12-3B", ["]F0A12-3B", "A12-3B", "12-3"]],
  ["*T51840*", ["*T51840*", "T51840"]],
  ["１２３", ["１２３", "123"]],
  ["AX12B", ["AX12B"]],
  ["\"ç&(èààààà''&ç", ["\"ç&(èààààà''&ç", "39157000004419"]],
  ["T(&!'à", ["T(&!'à", "T51840"]],
  ["Qààà§(&B", ["Qààà§(&B", "A000651B", "000651"]],
  ["QA-B", ["QA-B"]],
])("looks up %j as typed first, then cleaned", (typed, spellings) => {
  expect(typedSpellings(typed)).toEqual(spellings);
});

it("takes a library label for the same one however it is dressed", () => {
  const dress = fc.tuple(
    fc.stringMatching(/^\d{14}$/),
    fc.constantFrom("", "]F0", "]A1"),
    fc.constantFrom("", "A", "d"),
    fc.nat(14),
  );
  fc.assert(
    fc.property(dress, ([digits, prefix, letter, gap]) => {
      const typed = `${prefix}${letter}${digits.slice(0, gap)} ${digits.slice(gap)}${letter}\r`;
      expect(mainSpelling(typedSpellings(typed))).toBe(digits);
    }),
    { seed: 1 },
  );
});

it("keeps the letters of any other barcode, but never a scanner's prefix", () => {
  expect(mainSpelling(typedSpellings("A123B"))).toBe("A123B");
  expect(mainSpelling(typedSpellings("]A0T51840"))).toBe("T51840");
});

it.each([exactSpelling, typedSpellings])("takes 1 to 30 characters (%#)", (spell) => {
  expect(() => spell(" \t")).toThrow("barcodeEmpty");
  expect(() => spell("1".repeat(31))).toThrow("barcodeTooLong");
  expect(spell("1".repeat(30))).toEqual(["1".repeat(30)]);
});

it("knows a right check digit, and catches any one wrong or dropped digit", () => {
  expect([LABEL, "33191000105864", "31234000010064"].map(hasRightCheckDigit)).toEqual([
    true,
    true,
    true,
  ]);
  fc.assert(
    fc.property(fc.nat(13), fc.integer({ min: 1, max: 9 }), (at, by) => {
      for (const digit of ["", (Number(LABEL[at]) + by) % 10]) {
        expect(hasRightCheckDigit(LABEL.slice(0, at) + digit + LABEL.slice(at + 1))).toBe(false);
      }
    }),
    { seed: 1 },
  );
});

it.each([
  ["978-0-14-143951-8", "isbn"],
  ["]E09780141439518", "isbn"],
  ["ISBN 0-8044-2957-x", "isbn"],
  ["9780141439519", "itemNotFound"],
  ["A2 2390 00002789 6B", "patronCard"],
  ["29157000001011R", "patronCard"],
  ["29157000001011S", "itemNotFound"],
  ["2239000002789", "itemNotFound"],
  [LABEL, "itemNotFound"],
])("explains an unknown %j as %s", (typed, why) => {
  expect(whyUnknown(mainSpelling(typedSpellings(typed)))).toBe(why);
});

it.each([
  ["304253072042W", "304253072042"],
  ["3ABCD00001234G", "3ABCD00001234"],
  [LABEL, LABEL.slice(0, -1)],
  ["304253072042X", null],
  ["30234000517862", null],
  // Its last character is right by mod 43, but nine would remain.
  ["1234567892", null],
])("takes the check character off %s only where it is verified", (barcode, rest) => {
  expect(withoutCheckCharacter(barcode)).toBe(rest);
});
