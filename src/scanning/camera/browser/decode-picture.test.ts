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

async function pictureOf(...labels) {
  const cover = sharp({ create: { ...SIZE, channels: 4, background: "#777" } });
  return { ...SIZE, data: await cover.composite(labels).raw().toBuffer() };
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
    expect(await decodePicture(picture, ALL)).toEqual([{ symbology, text }]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("a label that fills the picture is read", async () => {
  const picture = await pictureOf(await label("code128", "4711", { scale: 12 }));
  expect(await decodePicture(picture, ALL)).toEqual([{ symbology: "code128", text: "4711" }]);
});

test("two labels at different tilts are both read, and an ISBN only when it is wanted", async () => {
  const picture = await pictureOf(
    await label("code39", "T0042", { tilt: 30, gravity: "west" }),
    await label("ean13", "9780140013993", { tilt: -15, gravity: "east" }),
  );
  const item = { symbology: "code39", text: "T0042" };
  const isbn = { symbology: "ean", text: "9780140013993" };
  expect(await decodePicture(picture, ["codabar", "code39"])).toEqual([item]);
  expect(new Set(await decodePicture(picture, ALL))).toEqual(new Set([item, isbn]));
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
  const reads = await decodePicture(await pictureOf(await label(bcid, encoded)), ALL);
  expect(reads.map((read) => read.text)).toEqual([text]);
});
