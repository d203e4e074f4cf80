import { prepareZXingModule } from "zxing-wasm/reader";
import { decodePicture } from "@/scanning/camera/browser/decode-picture";
import type { Size } from "@/scanning/camera/browser/visible-part";
import type { CameraRead, Symbology } from "@/scanning/symbology";

interface DecodeRequest {
  source: VideoFrame | ReadableStream<VideoFrame>;
  symbologies: readonly Symbology[];
  wasmUrl: string;
}

/** Frames to decode, or the preview's size from now on. */
export type DecoderMessage = DecodeRequest | { preview: Size };

/** One frame's reads, or null when the decoder cannot run. */
export type DecodeAnswer = CameraRead[] | null;

let loading: Promise<unknown> | undefined;
let canvas: OffscreenCanvas | undefined;
let preview: Size = { width: 0, height: 0 };

function answer(reads: DecodeAnswer): void {
  self.postMessage(reads, {});
}

function takePixels(frame: VideoFrame): ImageData {
  const { displayWidth: width, displayHeight: height } = frame;
  if (canvas?.width !== width || canvas.height !== height) {
    canvas = new OffscreenCanvas(width, height);
  }
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser gave no canvas.");
  context.drawImage(frame, 0, 0);
  frame.close();
  // A plain object: a real ImageData's fields are native getters, too slow to read for each pixel.
  const { data, colorSpace } = context.getImageData(0, 0, width, height);
  return { data, width, height, colorSpace };
}

async function decode({ source, symbologies, wasmUrl }: DecodeRequest): Promise<void> {
  // Left to itself, zxing-wasm fetches its binary from a CDN.
  loading ??= prepareZXingModule({
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  });
  await loading;
  for await (const frame of source instanceof VideoFrame ? [source] : source) {
    answer(await decodePicture(takePixels(frame), symbologies, preview));
  }
}

self.addEventListener("message", ({ data }: MessageEvent<DecoderMessage>) => {
  if ("preview" in data) preview = data.preview;
  else decode(data).catch(() => answer(null));
});
