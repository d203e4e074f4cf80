import { prepareZXingModule } from "zxing-wasm/reader";
import { decodePicture } from "@/scanning/camera/browser/decode-picture";
import type { CameraRead, Symbology } from "@/scanning/symbology";

export interface DecodeRequest {
  frame: VideoFrame;
  symbologies: readonly Symbology[];
  wasmUrl: string;
}

/** Null when the decoder cannot run. */
export type DecodeAnswer = CameraRead[] | null;

let loading: Promise<unknown> | undefined;
let canvas: OffscreenCanvas | undefined;

async function decode({ frame, symbologies, wasmUrl }: DecodeRequest): Promise<DecodeAnswer> {
  // Left to itself, zxing-wasm fetches its binary from a CDN.
  loading ??= prepareZXingModule({
    overrides: { locateFile: () => wasmUrl },
    fireImmediately: true,
  });
  await loading;

  const { displayWidth: width, displayHeight: height } = frame;
  if (canvas?.width !== width || canvas.height !== height)
    canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) return null;
  context.drawImage(frame, 0, 0);
  frame.close();
  return decodePicture(context.getImageData(0, 0, width, height), symbologies);
}

self.addEventListener("message", async (event: MessageEvent<DecodeRequest>) => {
  self.postMessage(await decode(event.data).catch(() => null), {});
});
