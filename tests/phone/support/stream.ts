// Camera events shaped as expo-camera 57's native source sends them. None was recorded on a phone.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";
import { pass } from "./app";

const PREVIEW = { x: 0, y: 0, width: 328, height: 160 };
const ZXING_NAMES = { codabar: "Codabar", code39: "org.iso.Code39" };

/** A hand is never still, so no two frames have the same coordinates. */
function place({ outside }) {
  const x = 40 + (Date.now() % 997) / 100;
  const y = outside ? -130 : 50;
  return {
    bounds: { origin: { x, y }, size: { width: 220, height: 60 } },
    cornerPoints: [0, 220, 220, 0].map((right, n) => ({ x: x + right, y: n < 2 ? y : y + 60 })),
  };
}

function encoded({ symbology, text }) {
  return symbology === "codabar" ? `A${text}B` : text;
}

function appleEvent(label) {
  return { type: label.symbology, data: encoded(label), ...place(label) };
}

function mlKitEvent(label) {
  return { ...appleEvent(label), raw: encoded(label) };
}

function isZxingType({ symbology }) {
  return symbology in ZXING_NAMES;
}

/** It looks across the picture's middle, and reports one code, with no corners. */
const ZXING = {
  frameMs: 1000 / 6,
  events: (labels) =>
    labels
      .filter((label) => isZxingType(label) && !label.outside)
      .slice(0, 1)
      .map(({ symbology, text }) => ({ type: ZXING_NAMES[symbology], data: text })),
};

/** A reader looks at a frame every `frameMs`, and gives `events` for the labels in it. */
export const READERS = Platform.select({
  ios: {
    patched: [{ frameMs: 1000 / 30, events: (labels) => labels.map(appleEvent) }, ZXING],
    unpatched: [
      {
        frameMs: 1000 / 30,
        events: (labels) => labels.filter((label) => !isZxingType(label)).map(appleEvent),
      },
      ZXING,
    ],
  },
  android: {
    patched: [{ frameMs: 80, events: (labels) => labels.map(mlKitEvent) }],
    unpatched: [{ frameMs: 80, events: (labels) => labels.slice(0, 1).map(mlKitEvent) }],
  },
});

/** The frames that the readers look at within a time, in order. */
export function looks(readers, ms) {
  return readers
    .flatMap((reader) =>
      Array.from({ length: Math.ceil(ms / reader.frameMs) }, (_, n) => ({
        reader,
        n,
        at: Math.round(n * reader.frameMs),
      })),
    )
    .filter(({ at }) => at < ms)
    .sort((a, b) => a.at - b.at);
}

export function camera() {
  return screen.UNSAFE_queryByType(CameraView);
}

/** What the native view tells once it is on the screen. */
export async function startCamera() {
  fireEvent(screen.getByTestId("camera-preview", { includeHiddenElements: true }), "layout", {
    nativeEvent: { layout: PREVIEW },
  });
  await act(async () => camera().children[0].props.onCameraReady({ nativeEvent: {} }));
}

/** Sends each frame's events at its time, from the native view through expo-camera's throttle. */
export async function play(frames, ms) {
  await startCamera();
  let now = 0;
  for (const { at, events } of frames.filter((frame) => frame.events.length > 0)) {
    await pass(at - now);
    now = at;
    for (const nativeEvent of events) {
      const [native] = camera().children;
      await act(async () => native.props.onBarcodeScanned({ nativeEvent }));
    }
  }
  await pass(ms - now);
}

/** Holds labels before the unpatched camera, which finds another of them first in each frame. */
export function show(symbology, texts, ms = 400) {
  const labels = texts.map((text) => ({ symbology, text }));
  const frames = looks(READERS.unpatched, ms).map(({ reader, n, at }) => {
    const first = n % labels.length;
    return { at, events: reader.events([...labels.slice(first), ...labels.slice(0, first)]) };
  });
  return play(frames, ms);
}
