import {
  readBarcodes,
  type ReaderOptions,
  type ReadInputBarcodeFormat,
  type ReadResult,
} from "zxing-wasm/reader";
import { findBarPatches } from "@/scanning/camera/browser/bar-patches";
import { uprightStrip } from "@/scanning/camera/browser/upright-strip";
import { lineShows, middleBar, type Size } from "@/scanning/camera/browser/visible-part";
import { labelText } from "@/scanning/camera/label-text";
import type { CameraRead, Symbology } from "@/scanning/symbology";

/** Bounds the time that a striped scene, such as a shelf of spines, can take. */
const MOST_PATCHES = 6;

const FORMATS: Record<Symbology, ReadInputBarcodeFormat> = {
  codabar: "Codabar",
  // Plain "Code39" would rewrite some values as full ASCII or as medicine codes. Phones do not.
  code39: "Code39Std",
  code128: "Code128",
  code93: "Code93",
  ean: "EANUPC",
  itf: "ITF",
};

/** zxing expands a UPC-E to 13 digits. Phones give the eight that are printed, kept in `extra`. */
function printedText({ format, text, extra }: ReadResult): string {
  return (format === "UPCE" && /\d{8}/.exec(extra)?.[0]) || text;
}

function resultShows({ position }: ReadResult, picture: Size, preview: Size): boolean {
  const { topLeft, topRight, bottomLeft, bottomRight } = position;
  const top = { x: (topLeft.x + topRight.x) / 2, y: (topLeft.y + topRight.y) / 2 };
  const bottom = { x: (bottomLeft.x + bottomRight.x) / 2, y: (bottomLeft.y + bottomRight.y) / 2 };
  return lineShows([top, bottom], picture, preview);
}

/**
 * Every label that shows in a preview of this size, at any tilt, once each. The picture comes whole,
 * because a tilted label's ends may reach past the preview.
 */
export async function decodePicture(
  picture: ImageData,
  wanted: readonly Symbology[],
  preview: Size,
): Promise<CameraRead[]> {
  const options: ReaderOptions = {
    formats: wanted.map((symbology) => FORMATS[symbology]),
    // The default text is for people, and puts brackets into GS1 values.
    textMode: "Plain",
    // Codabar and Code 39 have no check of their own, and one or two lines can agree on a misread.
    minLineCount: 3,
    tryInvert: false,
    tryRotate: false,
  };

  const results: ReadResult[] = [];
  const patches = findBarPatches(picture).filter((patch) =>
    lineShows(middleBar(patch), picture, preview),
  );
  for (const patch of patches.slice(0, MOST_PATCHES)) {
    const strip = uprightStrip(picture, patch);
    results.push(...(await readBarcodes(strip, { ...options, binarizer: "FixedThreshold" })));
  }
  // Very close to the lens, bars are wider than a tile and form no patch. Such a label is tall, so
  // many lines can agree, which the few lines that run off a tilted label's edge cannot.
  if (results.length === 0) {
    const large = await readBarcodes(picture, { ...options, minLineCount: 10 });
    results.push(...large.filter((result) => resultShows(result, picture, preview)));
  }

  const reads = new Map<string, CameraRead>();
  for (const result of results) {
    const symbology = wanted.find((each) => FORMATS[each].startsWith(result.symbology));
    if (!symbology) continue;
    const text = labelText(symbology, printedText(result));
    reads.set(text, { symbology, text });
  }
  return [...reads.values()];
}
