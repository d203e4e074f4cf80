import { prepareZXingModule } from "zxing-wasm/reader";
import { decodeFrame } from "@/scanning/camera/browser/decode-frame";
import type { CameraRead, Symbology } from "@/scanning/symbology";

export interface DecodeRequest {
  frame: ImageBitmap;
  symbologies: readonly Symbology[];
  wasmUrl: string;
}

export type DecodeAnswer = { reads: CameraRead[] } | { error: string };

let loading: Promise<unknown> | undefined;

async function answer({ frame, symbologies, wasmUrl }: DecodeRequest): Promise<DecodeAnswer> {
  try {
    // Left to itself, zxing-wasm fetches its binary from a CDN.
    loading ??= prepareZXingModule({
      overrides: { locateFile: () => wasmUrl },
      fireImmediately: true,
    });
    await loading;
    return { reads: await decodeFrame(frame, symbologies) };
  } catch (error) {
    return { error: String(error) };
  } finally {
    frame.close();
  }
}

self.addEventListener("message", async (event: MessageEvent<DecodeRequest>) => {
  self.postMessage(await answer(event.data), {});
});
