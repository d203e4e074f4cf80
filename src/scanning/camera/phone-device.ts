import type { BarcodeScanningResult, BarcodeType } from "expo-camera";
import { Platform } from "react-native";
import type { ZoomStep } from "@/scanning/camera/camera-props";
import { labelText } from "@/scanning/camera/label-text";
import type { CameraRead, Symbology } from "@/scanning/symbology";

// What the app assumes about phone cameras. It follows expo-camera 57's source, not a device test.

/**
 * iOS magnifies by (its largest zoom) ^ value and Android by (its largest zoom) x value. The steps
 * come to about 1.6 and 2.7 times where the largest zoom is 120 on iOS and 8 on Android.
 */
export const ZOOM_VALUES: Record<ZoomStep, number> = Platform.select({
  ios: { 0: 0, 1: 0.1, 2: 0.2 },
  default: { 0: 0, 1: 0.2, 2: 0.35 },
});

/** Android tells that it has no back camera only in the text of CameraX's error. */
export const NO_CAMERA_MESSAGE = /No available camera/i;

const EXPO_TYPES: Record<Symbology, readonly BarcodeType[]> = {
  codabar: ["codabar"],
  code39: ["code39"],
  code128: ["code128"],
  code93: ["code93"],
  ean: ["ean13", "ean8", "upc_a", "upc_e"],
  itf: ["itf14"],
};

export function barcodeTypes(symbologies: readonly Symbology[]): BarcodeType[] {
  return symbologies.flatMap((symbology) => EXPO_TYPES[symbology]);
}

/** Null for a type that was not asked for: iOS tries Codabar, Code 39 and PDF417 together. */
export function phoneRead(
  event: BarcodeScanningResult,
  wanted: readonly Symbology[],
): CameraRead | null {
  // iOS's slower reader reports Codabar and Code 39 under Apple's names, such as "org.iso.Code39".
  const name = event.type.split(".").pop()?.toLowerCase();
  const symbology = wanted.find((each) => EXPO_TYPES[each].some((type) => type === name));
  if (!symbology) return null;
  // Android's `data` is ML Kit's text for display, which may leave out part of the value.
  return { symbology, text: labelText(symbology, event.raw ?? event.data) };
}
