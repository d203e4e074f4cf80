import fc from "fast-check";
import { expect, it } from "vitest";
import { libraryLabel } from "@/library/demo/demo-record";
import { ReadGate } from "@/scanning/read-gate";
import type { Symbology } from "@/scanning/symbology";

const LABEL = "30234000517861";
const OTHER = "33191000105864";
const WRONG_DIGIT = "30234000517862";

/** Shows one text a frame, and gives what each frame scanned. */
function film(texts: string[], symbology: Symbology = "codabar", frameMs = 100) {
  const gate = new ReadGate();
  return texts.map((text, frame) => gate.admit({ symbology, text }, frame * frameMs));
}

it.each(["code128", "code93", "ean"] as const)("accepts %s on its first read", (symbology) => {
  expect(film(["00123"], symbology)).toEqual(["00123"]);
});

it.each(["codabar", "code39", "itf"] as const)(
  "accepts %s at once only with a right check digit",
  (symbology) => {
    expect(film([LABEL], symbology)).toEqual([LABEL]);
    expect(film([WRONG_DIGIT, WRONG_DIGIT], symbology)).toEqual([null, WRONG_DIGIT]);
  },
);

it("wants the second read to agree, and to come while the label is in view", () => {
  expect(film(["0451", "0457", "0451"])).toEqual([null, null, "0451"]);
  expect(film(["0451", "0451"], "codabar", 2000)).toEqual([null, null]);
});

it("sees one label with or without Codabar's letters, and leaves Code 39's alone", () => {
  expect(film([`A${LABEL}B`, LABEL])).toEqual([LABEL, null]);
  expect(film(["A0451D", "0451"])).toEqual([null, "0451"]);
  expect(film(["A0451D", "A0451D"], "code39")).toEqual([null, "A0451D"]);
});

it("scans a held label once, also when two take turns", () => {
  const turns = Array.from({ length: 40 }, (_, frame) => (frame % 2 ? OTHER : LABEL));
  expect(film(turns, "codabar", 700).filter(Boolean)).toEqual([LABEL, OTHER]);
});

it("scans a label again after two seconds out of view", () => {
  expect(film([LABEL, LABEL], "codabar", 1999)).toEqual([LABEL, null]);
  expect(film([LABEL, LABEL], "codabar", 2000)).toEqual([LABEL, LABEL]);
});

it("does not repeat a scan that stayed in view through a pause", () => {
  const gate = new ReadGate();
  const read = { symbology: "codabar", text: LABEL } as const;
  expect(gate.admit(read, 0)).toBe(LABEL);
  gate.watch(read, 1500);
  expect(gate.admit(read, 3000)).toBeNull();
});

it("takes a short label that looks like part of the last one, once that has gone", () => {
  const frames = [LABEL, ...Array<string>(12).fill("0517")];
  expect(film(frames).indexOf("0517")).toBe(11);
});

it("scans each label of a row once, whatever cut reads follow its first", () => {
  const cuts = fc.array(fc.tuple(fc.nat(13), fc.integer({ min: 1, max: 8 })), { maxLength: 5 });
  fc.assert(
    fc.property(fc.array(cuts, { maxLength: 30 }), (row) => {
      const labels = row.map((_, serial) => libraryLabel(3, serial));
      const frames = labels.flatMap((label, n) => [
        label,
        ...row[n].map(([at, lost]) => label.slice(0, at) + label.slice(at + lost)),
        label,
      ]);
      expect(film(frames).filter(Boolean)).toEqual(labels);
    }),
    { seed: 1 },
  );
});
