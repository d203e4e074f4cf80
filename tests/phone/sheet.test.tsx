import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { NAMED } from "@/library/demo/demo-records";
import { announced, listOf, openDemo, pass, press, tap } from "./support/app";

beforeEach(async () => {
  await openDemo();
  await listOf("Cart", NAMED.plain);
  await tap("list-menu");
  await press("Email", "menuitem");
});

test("a screen reader hears a sheet open, stays inside it, and can close it", () => {
  expect(announced().at(-1)).toBe("Email");
  expect(screen.queryByTestId("scan-more")).toBeNull();
  fireEvent(screen.getByTestId("email-note"), "accessibilityEscape");
  expect(screen.getByTestId("scan-more")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back key closes the sheet first, and then leaves the screen", async () => {
    async function backKey() {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));
      await pass();
    }
    await backKey();
    expect(screen.getByTestId("scan-more")).toBeOnTheScreen();
    await backKey();
    expect(screen.getByTestId("list-row")).toBeOnTheScreen();
  });
} else {
  test("the swipe back is off while a sheet is open", async () => {
    function swipeIsOff() {
      return screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length > 0;
    }
    expect(swipeIsOff()).toBe(true);
    await press("Close");
    expect(swipeIsOff()).toBe(false);
  });
}
