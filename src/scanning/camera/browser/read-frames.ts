import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";
import type { DecodeAnswer, DecoderMessage } from "@/scanning/camera/browser/decoder-worker";
import type { Symbology } from "@/scanning/symbology";

// Only Chromium's browsers offer this to a page, so TypeScript's DOM types leave it out.
declare const MediaStreamTrackProcessor:
  | (new (init: { track: MediaStreamTrack; maxBufferSize: number }) => {
      readable: ReadableStream<VideoFrame>;
    })
  | undefined;

/**
 * Decodes the track that `video` plays, and answers once for each frame. The work is in a worker,
 * so a slow device skips frames and its screen stays free. Returns how to stop.
 */
export function readFrames(
  video: HTMLVideoElement,
  track: MediaStreamTrack,
  symbologies: readonly Symbology[],
  onAnswer: (answer: DecodeAnswer) => void,
): () => void {
  // Metro bundles the worker only when it is named in exactly this form.
  const worker = new Worker(new URL("./decoder-worker", window.location.href));
  worker.addEventListener("message", (event) => onAnswer(event.data));
  worker.addEventListener("error", () => onAnswer(null));

  const sizing = new ResizeObserver(() => {
    const { clientWidth: width, clientHeight: height } = video;
    worker.postMessage({ preview: { width, height } } satisfies DecoderMessage, []);
  });
  sizing.observe(video);

  function send(source: VideoFrame | ReadableStream<VideoFrame>) {
    const request: DecoderMessage = { source, symbologies, wasmUrl };
    worker.postMessage(request, [source]);
  }

  let waiting = 0;
  function sendNextFrame() {
    waiting = video.requestVideoFrameCallback(() => send(new VideoFrame(video)));
  }

  if (typeof MediaStreamTrackProcessor === "function") {
    // These frames bypass the screen's thread, so none is lost while the last scan is being drawn.
    send(new MediaStreamTrackProcessor({ track, maxBufferSize: 2 }).readable);
  } else if (typeof VideoFrame === "function") {
    worker.addEventListener("message", sendNextFrame);
    sendNextFrame();
  } else {
    onAnswer(null);
  }

  return () => {
    sizing.disconnect();
    worker.terminate();
    if (waiting) video.cancelVideoFrameCallback(waiting);
  };
}
