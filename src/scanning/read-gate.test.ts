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

it("scans a label that looks like part of the last one, once its reads are steady", () => {
  const [long, short] = ["39157000004591", "0000451"];
  const frames = [long, long, short, short, short, short];
  expect(film(frames, "codabar", 33)).toEqual([long, null, null, null, short, null]);
});

it("scans such a label also after both were in view together for long", () => {
  const [long, short] = ["39157000004591", "0000451"];
  const together = Array.from({ length: 90 }, () => [long, short]).flat();
  expect(film([...together, ...Array(10).fill(short)], "codabar", 16).filter(Boolean)).toEqual([
    long,
    short,
  ]);
});

it("takes a cut read that keeps coming back between whole ones for what it is", () => {
  const cut = LABEL.slice(1);
  const frames = [cut, LABEL, cut, cut, LABEL, cut, cut, cut, LABEL, cut, cut, cut, cut];
  expect(film(frames).filter(Boolean)).toEqual([LABEL]);
});

it("does not join two neighbours' equal cut reads into a scan", () => {
  const [first, second] = [libraryLabel(3, 1), libraryLabel(3, 2)];
  const cut = first.slice(0, -2);
  expect(film([first, cut, cut, second], "codabar", 900).filter(Boolean)).toEqual([first, second]);
});

it("scans each label of a row once, wherever among its reads the cut ones come", () => {
  const cut = fc.record({
    at: fc.nat(5),
    lost: fc.integer({ min: 1, max: 3 }),
    tail: fc.boolean(),
  });
  const shown = fc.record({
    checked: fc.boolean(),
    wholeReads: fc.integer({ min: 2, max: 6 }),
    cut,
    place: fc.nat(6),
  });
  fc.assert(
    fc.property(fc.array(shown, { maxLength: 30 }), (row) => {
      const labels = row.map(({ checked }, n) => (checked ? libraryLabel(3, n) : `T${62_480 + n}`));
      const frames = row.flatMap(({ wholeReads, cut: { at, lost, tail }, place }, n) => {
        const label = labels[n];
        const part = tail ? label.slice(0, -lost) : label.slice(0, at) + label.slice(at + lost);
        return Array<string>(wholeReads).fill(label).toSpliced(place, 0, part);
      });
      expect(film(frames, "code39", 33).filter(Boolean)).toEqual(labels);
    }),
    { seed: 1 },
  );
});
