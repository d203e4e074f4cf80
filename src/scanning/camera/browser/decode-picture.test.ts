import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import bwip from "bwip-js/node";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { prepareZXingModule } from "zxing-wasm/reader";
import { decodePicture } from "@/scanning/camera/browser/decode-picture";

const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

const ALL = ["codabar", "code39", "code128", "code93", "ean", "itf"];
const SIZE = { width: 1280, height: 720 };

async function label(bcid, text, { tilt = 0, gravity = "centre", scale = 2 } = {}) {
  const look = { scale, height: 10, padding: 14, backgroundcolor: "ffffff" };
  const printed = await bwip.toBuffer({ bcid, text, ...look });
  return { input: await sharp(printed).rotate(tilt, { background: "#0000" }).toBuffer(), gravity };
}

async function pictureIn(size, labels) {
  const cover = sharp({ create: { ...size, channels: 4, background: "#777" } });
  return { ...size, data: await cover.composite(labels).raw().toBuffer() };
}

function pictureOf(...labels) {
  return pictureIn(SIZE, labels);
}

test("a label is read once at any tilt, anywhere in the picture", async () => {
  const labels = fc.record({
    symbology: fc.constantFrom("codabar", "code39", "code128"),
    digits: fc.stringMatching(/^\d{6,14}$/),
    tilt: fc.integer({ min: -180, max: 180 }),
    gravity: fc.constantFrom("centre", "northwest", "northeast", "southwest", "southeast"),
  });
  const property = fc.asyncProperty(labels, async ({ symbology, digits, ...place }) => {
    const [bcid, text] =
      symbology === "codabar" ? ["rationalizedCodabar", `A${digits}B`] : [symbology, digits];
    const picture = await pictureOf(await label(bcid, text, place));
    expect(await decodePicture(picture, ALL, SIZE)).toEqual([{ symbology, text }]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("a label is read when it shows in the preview, and only then", async () => {
  const cases = fc.record({
    upright: fc.boolean(),
    height: fc.integer({ min: 120, max: 260 }),
    tilt: fc.integer({ min: -40, max: 40 }),
    // From the picture's centre, where 1 is the preview's edge.
    offset: fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100),
    hidden: fc.boolean(),
  });
  const property = fc.asyncProperty(cases, async ({ upright, height, tilt, offset, hidden }) => {
    const size = upright || hidden ? { width: 720, height: 1280 } : SIZE;
    const { input } = await label("code128", "4711", { tilt });
    const printed = await sharp(input).metadata();
    const edge = Math.min(size.height / 2 - printed.height / 2, (height * size.width) / 328 / 2);
    const shift = hidden ? (offset < 0 ? -1 : 1) * (edge + printed.height / 2) : offset * edge;
    const top = Math.round((size.height - printed.height) / 2 + shift);
    const picture = await pictureIn(size, [{ input, top, left: 200 }]);
    const reads = await decodePicture(picture, ALL, { width: 328, height });
    expect(reads.map(({ text }) => text)).toEqual(hidden ? [] : ["4711"]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("a preview narrower than the picture hides its sides", async () => {
  const picture = await pictureOf(
    await label("code128", "4711"),
    await label("code128", "4712", { gravity: "west" }),
  );
  const reads = await decodePicture(picture, ALL, { width: 260, height: 260 });
  expect(reads.map(({ text }) => text)).toEqual(["4711"]);
});

test("a label that fills the picture is read", async () => {
  const picture = await pictureOf(await label("code128", "4711", { scale: 12 }));
  expect(await decodePicture(picture, ALL, SIZE)).toEqual([{ symbology: "code128", text: "4711" }]);
});

test("two labels at different tilts are both read, and an ISBN only when it is wanted", async () => {
  const picture = await pictureOf(
    await label("code39", "T0042", { tilt: 30, gravity: "west" }),
    await label("ean13", "9780140013993", { tilt: -15, gravity: "east" }),
  );
  const item = { symbology: "code39", text: "T0042" };
  const isbn = { symbology: "ean", text: "9780140013993" };
  expect(await decodePicture(picture, ["codabar", "code39"], SIZE)).toEqual([item]);
  expect(new Set(await decodePicture(picture, ALL, SIZE))).toEqual(new Set([item, isbn]));
});

test.each([
  ["Code 39 that looks like full ASCII", "code39", "A+B/C", "A+B/C"],
  ["Code 39 that looks like a Code 32", "code39", "0CSSBD", "0CSSBD"],
  ["Code 39 that looks like a PZN", "code39", "-12345678", "-12345678"],
  ["GS1-128", "gs1-128", "(10)AB(21)77", "10AB2177"],
  ["UPC-A", "upca", "012345678905", "012345678905"],
  ["UPC-E", "upce", "01234565", "01234565"],
  ["ITF with leading zeros", "interleaved2of5", "00123456", "00123456"],
])("%s keeps the text that a phone gives", async (_name, bcid, encoded, text) => {
  const reads = await decodePicture(await pictureOf(await label(bcid, encoded)), ALL, SIZE);
  expect(reads.map((read) => read.text)).toEqual([text]);
});
