import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";
import type { DecodeAnswer, DecodeRequest } from "@/scanning/camera/browser/decoder-worker";
import type { CameraRead, Symbology } from "@/scanning/symbology";

/**
 * Yields the reads of one frame after another until `signal` aborts, and throws if the decoder
 * cannot run. Decoding is in a worker, so a slow device skips frames and the screen stays free.
 */
export async function* readFrames(
  video: HTMLVideoElement,
  wanted: () => readonly Symbology[],
  signal: AbortSignal,
): AsyncGenerator<CameraRead[]> {
  signal.throwIfAborted();
  // Metro bundles the worker only when it is named in exactly this form.
  const worker = new Worker(new URL("./decoder-worker", window.location.href));
  signal.addEventListener("abort", () => worker.terminate());

  let unloadable = false;
  let settle: ((answer: DecodeAnswer) => void) | undefined;
  worker.addEventListener("message", (event) => settle?.(event.data));
  worker.addEventListener("error", () => {
    unloadable = true;
    settle?.(null);
  });

  function decode(request: DecodeRequest): Promise<DecodeAnswer> {
    if (unloadable) return Promise.resolve(null);
    worker.postMessage(request, [request.frame]);
    return new Promise((resolve) => (settle = resolve));
  }

  while (!signal.aborted) {
    // Asked for first, so that a frame that comes during the decoding is taken at once.
    const nextFrame = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    // Unlike an ImageBitmap, this leaves the copying of pixels to the worker too.
    const frame = new VideoFrame(video);
    const reads = await decode({ frame, symbologies: wanted(), wasmUrl });
    if (!reads) throw new Error("The barcode decoder cannot run.");
    yield reads;
    await nextFrame;
  }
}
