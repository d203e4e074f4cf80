import { type BarcodeScanningResult, CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { CameraProps, CameraState } from "@/scanning/camera/camera-props";
import {
  barcodeTypes,
  NO_CAMERA_MESSAGE,
  phoneRead,
  ZOOM_VALUES,
} from "@/scanning/camera/phone-device";
import { cameraIsAllowed } from "@/scanning/camera/phone-permission";
import { PhonePreview } from "@/scanning/camera/phone-preview";

export function Camera({ symbologies, torch, zoom, onRead, onState, children }: CameraProps) {
  const view = useRef<CameraView>(null);
  const [preview] = useState(() => new PhonePreview());
  const [allowed, setAllowed] = useState(false);
  const [state, setState] = useState<CameraState>("starting");

  const report = useEffectEvent(onState);
  useEffect(() => {
    report(state);
  }, [state]);

  useEffect(() => {
    cameraIsAllowed().then(
      (granted) => (granted ? setAllowed(true) : setState("denied")),
      () => setState("failed"),
    );
  }, []);

  function started(next: CameraState) {
    setState((current) => (current === "starting" ? next : current));
  }

  function handleReady() {
    if (Platform.OS !== "ios") return started("running");
    // iOS says "ready" after a mount error too, and when it has no camera at all.
    view.current?.getAvailableLensesAsync().then(
      (lenses) => started(lenses.length > 0 ? "running" : "missing"),
      () => started("running"),
    );
  }

  function handleBarcode(event: BarcodeScanningResult) {
    // expo-camera drops, for 500 ms, events equal to the last one as this callback left it. Marked,
    // it equals no later one, so a label without coordinates gets its second read on the next frame.
    Object.assign(event, { delivered: true });
    const read = phoneRead(event, symbologies);
    if (read && preview.shows(read, event.cornerPoints, performance.now())) onRead(read);
  }

  const picture = allowed && (state === "starting" || state === "running") && (
    <CameraView
      // Android takes the barcode types only when its camera starts.
      key={symbologies.join()}
      ref={view}
      style={StyleSheet.absoluteFill}
      // iOS lights the torch only when it is set after the camera has started.
      enableTorch={torch && state === "running"}
      zoom={ZOOM_VALUES[zoom]}
      barcodeScannerSettings={{ barcodeTypes: barcodeTypes(symbologies) }}
      onBarcodeScanned={handleBarcode}
      onCameraReady={handleReady}
      onMountError={({ message }) =>
        setState(NO_CAMERA_MESSAGE.test(message) ? "missing" : "failed")
      }
    />
  );

  return (
    <View
      testID="camera-preview"
      style={styles.preview}
      onLayout={({ nativeEvent }) => preview.resize(nativeEvent.layout)}
    >
      {picture}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});
