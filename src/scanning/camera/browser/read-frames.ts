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

  let answered: (answer: DecodeAnswer) => void;
  let broken = false;
  worker.addEventListener("message", (event) => answered(event.data));
  worker.addEventListener("error", () => {
    broken = true;
    answered?.({ error: "The decoder did not load." });
  });

  while (!signal.aborted) {
    const next = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    const frame = await createImageBitmap(video);
    if (broken) throw new Error("The decoder did not load.");
    const request: DecodeRequest = { frame, symbologies: wanted(), wasmUrl };
    const answer = await new Promise<DecodeAnswer>((resolve) => {
      answered = resolve;
      worker.postMessage(request, [frame]);
    });
    if ("error" in answer) throw new Error(answer.error);
    yield answer.reads;
    await next;
  }
}
