import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, TextInput } from "react-native";
import { NAMED } from "@/library/demo/demo-records";
import {
  announced,
  enter,
  fill,
  find,
  listOf,
  newList,
  openDemo,
  pass,
  press,
} from "./support/app";
import { see, setAppState, setConnected, tap } from "./support/app";
import { device } from "./support/device";
import { camera, show, startCamera } from "./support/stream";

const { plain, second, third, missing, shortBarcode, sharedFirst } = NAMED;
const { shelfFirst, shelfSecond, shelfThird } = NAMED;
const UNKNOWN = "39157999999990";

beforeEach(openDemo);

async function expectCount(count) {
  expect(await find("scan-count")).toHaveTextContent(String(count));
}

function beeps() {
  return device.sounds.filter((sound) => sound === "read").length;
}

test.each(["codabar", "code128"])("two %s labels that take turns are two scans", async (type) => {
  await newList("Shelf");
  await show(type, [plain.barcode, shortBarcode.barcode], 3000);
  await expectCount(2);
  expect(beeps()).toBe(2);
});

test("a label is a new scan only after two seconds out of view", async () => {
  await newList("Shelf");
  await show("codabar", [plain.barcode]);
  await pass(1500);
  await show("codabar", [plain.barcode]);
  expect(beeps()).toBe(1);
  await pass(2000);
  await show("codabar", [plain.barcode]);
  expect(await find("scan-result")).toHaveTextContent(/^Already in list/);
  await expectCount(1);
});

test("each outcome has its own sound, and the screen reader says it", async () => {
  await newList("Shelf");
  async function outcomeOf(barcode) {
    await pass(2000);
    device.sounds.length = 0;
    await show("code39", [barcode]);
    return [...device.sounds, announced().findLast((text) => text.includes(". "))];
  }
  expect(await outcomeOf(plain.barcode)).toEqual(["read", "added", `Added. ${plain.title}`]);
  expect(await outcomeOf(plain.barcode)).toEqual([
    "read",
    "duplicate",
    `Already in list. ${plain.title}`,
  ]);
  expect(await outcomeOf(missing.barcode)).toEqual([
    "read",
    "attention",
    `Added · Missing. ${missing.title}`,
  ]);
  expect(await outcomeOf(UNKNOWN)).toEqual(["read", "failed", `Item not found. ${UNKNOWN}`]);
  await setConnected(false);
  expect(await outcomeOf(second.barcode)).toEqual([
    "read",
    "waiting",
    `Waiting. ${second.barcode}`,
  ]);
});

test("without permission barcodes are typed, and the camera starts once it is allowed", async () => {
  device.cameraAllowed = false;
  await newList("Shelf");
  await see(/^The app may not use the camera/);
  expect(camera()).toBeNull();
  await enter(plain);
  await expectCount(1);

  await press("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await setAppState("background");
  device.cameraAllowed = true;
  await setAppState("active");
  expect(screen.queryByText(/^The app may not use the camera/)).toBeNull();
  await show("codabar", [second.barcode]);
  await expectCount(2);
});

test("the camera runs and the screen stays awake only while the scanner is in front", async () => {
  function running() {
    return { camera: camera() !== null, awake: device.awakeTags.size > 0 };
  }
  await newList("Shelf");
  expect(running()).toEqual({ camera: true, awake: true });
  await setAppState("background");
  expect(running()).toEqual({ camera: false, awake: false });
  await setAppState("active");
  expect(running()).toEqual({ camera: true, awake: true });
  await press("Back");
  expect(running()).toEqual({ camera: false, awake: false });
});

test("torch and zoom reach the native view, and are remembered", async () => {
  await newList("Shelf");
  await press("Torch", "switch");
  await press("Zoom, step 1 of 3");
  await press("Back");
  await tap("scan-more");
  await startCamera();
  const [native] = camera().children;
  expect(native.props.enableTorch).toBe(true);
  expect(native.props.zoom).toBeGreaterThan(0);
});

test("scanning goes on while a question is open, and under a sheet the field keeps its keys", async () => {
  await newList("Shelf");
  await enter(sharedFirst);
  await show("codabar", [plain.barcode]);
  await expectCount(1);

  await pass(1000);
  TextInput.prototype.blur.mockClear();
  await tap("open-scans");
  await pass(1000);
  expect(TextInput.prototype.blur).not.toHaveBeenCalled();
  const field = screen.getByTestId("barcode-field", { includeHiddenElements: true });
  fireEvent.changeText(field, second.barcode);
  fireEvent(field, "submitEditing", { nativeEvent: { text: second.barcode } });
  await pass();
  await expectCount(2);

  await tap("open-scans");
  await show("code128", [third.barcode]);
  await press("Choose item");
  await tap("item-choice");
  await expectCount(4);
});

test("weeding: Star and Undo act on the book in the card, and Restore takes Undo back", async () => {
  await newList("Weeding");
  for (const { barcode } of [NAMED.billed, plain]) await show("codabar", [barcode]);
  await pass(2000);
  await show("codabar", [NAMED.billed.barcode]);
  expect(await find("scan-result")).toHaveTextContent(/^Already in list · Billed.*Ellison, Ralph/);
  await tap("scan-star");
  await tap("scan-undo");
  await expectCount(1);
  await press("Restore");
  await expectCount(2);
  expect(
    screen.getByRole("button", { name: `Remove star from ${NAMED.billed.title}` }),
  ).toBeOnTheScreen();
  await tap("scan-done");
  await find("scan-more");
});

async function soundsOf(record) {
  device.sounds.length = 0;
  await show("code39", [record.barcode]);
  return device.sounds.slice(1);
}

test("finding: a hit and a miss each have their sound offline, and nothing is added", async () => {
  await listOf("Wanted", shelfSecond, shelfFirst);
  await setConnected(false);
  await tap("find-items");
  expect(await soundsOf(shelfFirst)).toEqual(["found"]);
  expect(await find("scan-result")).toHaveTextContent(
    new RegExp(`^Found, 1 of 2.*Next${shelfSecond.callNumber}`),
  );
  expect(await soundsOf(plain)).toEqual(["miss"]);
  expect(announced()).toContain(`Not on this list. ${plain.barcode}`);
  await expectCount(2);
});

test("shelf reading: a misplaced book has its own sound, and the list says where it goes", async () => {
  await newList("Nature");
  await tap("shelf-check");
  const sounds = [];
  for (const record of [shelfFirst, shelfThird, shelfSecond])
    sounds.push(...(await soundsOf(record)));
  expect(sounds).toEqual(["added", "added", "misplaced"]);
  await tap("scan-done");
  await see(new RegExp(`Goes after ${shelfFirst.callNumber}`));
});

test("inventory: an expected book is found, and another is told where it belongs", async () => {
  await tap("tile-inventory");
  await tap("new-inventory");
  await fill("inventory-code", "mnnat");
  await tap("inventory-start");
  await find("scan-count");
  expect([await soundsOf(shelfFirst), await soundsOf(plain)]).toEqual([["found"], ["miss"]]);
  expect(announced()).toContain(`Found, 1 of 3. ${shelfFirst.title}`);
  expect(await find("scan-result")).toHaveTextContent(/^Not expectedBelongs at Main 2nd floor/);
});

test("a hardware scanner's burst does not run together when the phone drops clear()", async () => {
  await newList("Shelf");
  const field = await find("barcode-field");
  let text = "";
  await act(async () => {
    for (const { barcode } of [plain, shortBarcode, second, third]) {
      for (const key of barcode) fireEvent.changeText(field, (text += key));
      fireEvent(field, "submitEditing", { nativeEvent: { text } });
    }
  });
  await pass(1000);
  await expectCount(4);
  expect(screen.getAllByTestId("scan-row")).toHaveLength(4);
});

test("the field is cleared again after a burst, unless the next barcode has begun", async () => {
  await newList("Shelf");
  const field = await find("barcode-field");
  async function clearsAfter(text, nextKey) {
    fireEvent.changeText(field, text);
    fireEvent(field, "submitEditing", { nativeEvent: { text } });
    if (nextKey) fireEvent.changeText(field, text + nextKey);
    TextInput.prototype.clear.mockClear();
    await pass(1000);
    return TextInput.prototype.clear.mock.calls.length > 0;
  }
  expect(await clearsAfter(plain.barcode)).toBe(true);
  expect(await clearsAfter(second.barcode, "3")).toBe(false);
});

test("the field takes the focus for the soft keyboard only after the phone has its props", async () => {
  await newList("Shelf");
  await pass(1000);
  TextInput.prototype.focus.mockClear();
  fireEvent.press(screen.getByRole("switch", { name: "Show keyboard" }));
  expect(screen.getByTestId("barcode-field")).toHaveProp("showSoftInputOnFocus", true);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await pass(1000);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
