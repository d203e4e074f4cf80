import { readBarcodes, type ReadInputBarcodeFormat } from "zxing-wasm/reader";
import { labelText } from "@/scanning/camera/label-text";
import type { CameraRead, Symbology } from "@/scanning/symbology";

const FORMATS: Record<Symbology, ReadInputBarcodeFormat> = {
  codabar: "Codabar",
  code39: "Code39Std",
  code128: "Code128",
  code93: "Code93",
  ean: "EANUPC",
  itf: "ITF",
};

export async function decodeFrame(
  frame: ImageBitmap,
  wanted: readonly Symbology[],
): Promise<CameraRead[]> {
  const context = new OffscreenCanvas(frame.width, frame.height).getContext("2d", {
    willReadFrequently: true,
  });
  if (!context) throw new Error("No 2D canvas.");
  context.drawImage(frame, 0, 0);
  const results = await readBarcodes(context.getImageData(0, 0, frame.width, frame.height), {
    formats: wanted.map((symbology) => FORMATS[symbology]),
    textMode: "Plain",
    minLineCount: 3,
    tryInvert: false,
  });
  return results.flatMap((result) => {
    const symbology = wanted.find((each) => FORMATS[each].startsWith(result.symbology));
    return symbology ? [{ symbology, text: labelText(symbology, result.text) }] : [];
  });
}
