// Camera events shaped as expo-camera 57's native source sends them. None was recorded on a phone.
import { act, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";
import { pass } from "./app";

const APPLE_NAMES = { codabar: "Codabar", code39: "org.iso.Code39" };

/** A hand is never still, so no two frames have the same coordinates. */
function place() {
  const x = 40 + (Date.now() % 997) / 100;
  return {
    bounds: { origin: { x, y: 200 }, size: { width: 220, height: 60 } },
    cornerPoints: [0, 220, 220, 0].map((right, n) => ({ x: x + right, y: n < 2 ? 200 : 260 })),
  };
}

export const phone = Platform.select({
  ios: {
    frameMs: (symbology) => (symbology in APPLE_NAMES ? 167 : 33),
    event: (symbology, data) =>
      symbology in APPLE_NAMES
        ? { type: APPLE_NAMES[symbology], data }
        : { type: symbology, data, ...place() },
    reportsAll: (symbology) => !(symbology in APPLE_NAMES),
  },
  android: {
    frameMs: () => 80,
    event(symbology, text) {
      const data = symbology === "codabar" ? `A${text}B` : text;
      return { type: symbology, data, raw: data, ...place() };
    },
    reportsAll: () => false,
  },
});

export function camera() {
  return screen.UNSAFE_queryByType(CameraView);
}

/** One frame with these texts in view, sent from the native view through expo-camera's throttle. */
export async function frame(symbology, ...texts) {
  for (const text of phone.reportsAll(symbology) ? texts : texts.slice(0, 1)) {
    const [native] = camera().children;
    const nativeEvent = phone.event(symbology, text);
    await act(async () => native.props.onBarcodeScanned({ nativeEvent }));
  }
}

/** Holds labels in view. The decoder finds another of them first in each frame. */
export async function show(symbology, texts, ms = 400) {
  const frameMs = phone.frameMs(symbology);
  for (let n = 0; n * frameMs < ms; n++) {
    const first = n % texts.length;
    await frame(symbology, ...texts.slice(first), ...texts.slice(0, first));
    await pass(frameMs);
  }
}
