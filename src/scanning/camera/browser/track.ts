import type { CameraState, ZoomStep } from "@/scanning/camera/camera-props";

// These are in the capture standards, but TypeScript's DOM types leave them out.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
    zoom?: { min: number; max: number };
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
    zoom?: number;
    resizeMode?: "none";
  }
}

/** The camera's own size nearest to this. Left to itself, a browser would cut an upright picture square. */
const PICTURE: MediaTrackConstraints = {
  facingMode: "environment",
  width: 1280,
  height: 720,
  resizeMode: "none",
};
const MAGNIFICATION: Record<ZoomStep, number> = { 0: 1, 1: 1.6, 2: 2.7 };

/** The back camera where there is one. It stops with `signal`, even if that came while opening. */
export async function openTrack(signal: AbortSignal): Promise<MediaStreamTrack> {
  // Browsers offer no camera at all to a page on plain HTTP.
  const stream = await navigator.mediaDevices?.getUserMedia({ video: PICTURE });
  const track = stream?.getVideoTracks()[0];
  if (!track) throw new DOMException("No camera", "NotFoundError");
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener("abort", () => track.stop());
  return track;
}

export function cameraProblem(error: unknown): CameraState {
  const name = error instanceof DOMException ? error.name : "";
  if (name === "NotAllowedError") return "denied";
  return name === "NotFoundError" ? "missing" : "failed";
}

/** Calls back when the camera is allowed in the browser's settings. Returns how to stop. */
export function onCameraAllowed(onGranted: () => void): () => void {
  const watch = new AbortController();
  navigator.permissions?.query({ name: "camera" }).then(
    (status) =>
      status.addEventListener("change", () => status.state === "granted" && onGranted(), {
        signal: watch.signal,
      }),
    // A browser that does not know this permission leaves staff to retry.
    () => {},
  );
  return () => watch.abort();
}

/** Sets the torch and the zoom on a camera that has them. */
export function applyLens(track: MediaStreamTrack, torch: boolean, step: ZoomStep): void {
  const has = track.getCapabilities?.() ?? {};
  const advanced: MediaTrackConstraintSet[] = [];
  if (has.torch) advanced.push({ torch });
  // Phones count zoom from 1 or less, and webcams often from 100.
  if (has.zoom) {
    advanced.push({
      zoom: Math.min(has.zoom.max, Math.max(1, has.zoom.min) * MAGNIFICATION[step]),
    });
  }
  // A camera that refuses them still scans.
  if (advanced.length > 0) track.applyConstraints({ advanced }).catch(() => {});
}
