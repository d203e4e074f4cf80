import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera as Permissions, CameraView } from "expo-camera";
import { Platform } from "react-native";
import { Camera } from "@/scanning/camera/camera";

let granted;
let ask;
let lenses;

beforeEach(() => {
  granted = true;
  lenses = ["Back Camera"];
  jest
    .spyOn(Permissions, "getCameraPermissionsAsync")
    .mockImplementation(async () => ({ granted }));
  ask = jest
    .spyOn(Permissions, "requestCameraPermissionsAsync")
    .mockResolvedValue({ granted: false });
  jest
    .spyOn(CameraView.prototype, "getAvailableLensesAsync")
    .mockImplementation(async () => lenses);
});

async function mount(symbologies = ["codabar", "code39", "code128"], torch = false) {
  const seen = { reads: [], state: null };
  render(
    <Camera
      symbologies={symbologies}
      torch={torch}
      zoom={0}
      onRead={(read) => seen.reads.push(read)}
      onState={(state) => (seen.state = state)}
    />,
  );
  await act(async () => {});
  return seen;
}

/** Sends an event from the native view, so that it passes through expo-camera's own JavaScript. */
async function emit(name, nativeEvent) {
  const [native] = screen.UNSAFE_getByType(CameraView).children;
  await act(async () => native.props[name]({ nativeEvent }));
}

test("identical events in a row all arrive", async () => {
  const seen = await mount();
  for (let frame = 0; frame < 3; frame++) {
    await emit("onBarcodeScanned", { type: "org.iso.Code39", data: "T51840" });
  }
  expect(seen.reads.map((read) => read.text)).toEqual(["T51840", "T51840", "T51840"]);
});

test.each([
  [{ type: "Codabar", data: "451" }, "codabar", "451"],
  [{ type: "org.ansi.Codabar", data: "451" }, "codabar", "451"],
  [{ type: "code128", data: "]C110AB", raw: "]C110AB\u001d2177" }, "code128", "10AB2177"],
  [{ type: "ean13", data: "012345678905" }, "ean", "012345678905"],
  [{ type: "ean13", data: "0012345678905" }, "ean", "012345678905"],
  [{ type: "upc_a", data: "012345678905" }, "ean", "012345678905"],
])("%j is read", async (event, symbology, text) => {
  const seen = await mount(["codabar", "code128", "ean"]);
  await emit("onBarcodeScanned", event);
  expect(seen.reads).toEqual([{ symbology, text }]);
});

function labelAt(x, y, data, type = "codabar") {
  const cornerPoints = [-110, 110, 110, -110].map((right, n) => ({
    x: x + right,
    y: y + (n < 2 ? -30 : 30),
  }));
  return { type, data, cornerPoints };
}

function resize(width, height) {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId("camera-preview"), "layout", { nativeEvent: { layout } });
}

test.each([
  ["a phone", 328, 120],
  ["a tablet on its side", 688, 260],
])("on %s only the labels that show are read", async (_, width, height) => {
  const seen = await mount();
  resize(width, height);
  await emit("onBarcodeScanned", labelAt(width / 2, -40, "1"));
  await emit("onBarcodeScanned", labelAt(width / 2, height / 2, "2"));
  await emit("onBarcodeScanned", labelAt(width / 2, height + 40, "3"));
  await emit("onBarcodeScanned", labelAt(width / 2, height - 10, "4"));
  await emit("onBarcodeScanned", labelAt(width + 120, height / 2, "5"));
  expect(seen.reads.map((read) => read.text)).toEqual(["2", "4"]);
});

test("a read without corners counts, unless the other reader has just placed it outside", async () => {
  const seen = await mount();
  resize(328, 120);
  await emit("onBarcodeScanned", labelAt(164, 160, "A451B"));
  await emit("onBarcodeScanned", { type: "Codabar", data: "451" });
  await emit("onBarcodeScanned", { type: "Codabar", data: "452" });
  await emit("onBarcodeScanned", { type: "codabar", data: "453", cornerPoints: [] });
  resize(328, 0);
  await emit("onBarcodeScanned", { type: "Codabar", data: "454" });
  expect(seen.reads.map((read) => read.text)).toEqual(["452", "453"]);
});

test("a remembered torch is set once the camera runs", async () => {
  await mount(["codabar"], true);
  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(false);
  await emit("onCameraReady");
  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test("a type that was not asked for is dropped", async () => {
  const seen = await mount(["codabar"]);
  await emit("onBarcodeScanned", { type: "org.iso.PDF417", data: "451" });
  await emit("onBarcodeScanned", { type: "org.iso.Code39", data: "451" });
  expect(seen.reads).toEqual([]);
});

test("a refusal is not asked about again, and the camera starts once the settings allow it", async () => {
  granted = false;
  expect((await mount()).state).toBe("denied");
  expect((await mount()).state).toBe("denied");
  expect(ask).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();

  granted = true;
  const seen = await mount();
  await emit("onCameraReady");
  expect(seen.state).toBe("running");
});

test("a camera that cannot start has failed, and is released", async () => {
  const seen = await mount();
  await emit("onMountError", { message: "Camera could not be started" });
  expect(seen.state).toBe("failed");
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test("a phone without a back camera says so", async () => {
  lenses = [];
  const seen = await mount();
  if (Platform.OS === "ios") await emit("onCameraReady");
  else await emit("onMountError", { message: "...: No available camera can be found" });
  expect(seen.state).toBe("missing");
});
