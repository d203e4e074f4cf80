import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { renderRouter } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, DeviceEventEmitter } from "react-native";
import { usePreferences } from "@/preferences/preferences";
import { useSession } from "@/carrel/session";
import { device, wipeDevice } from "./device";

const appStateListeners = new Set();

beforeEach(async () => {
  wipeDevice();
  await AsyncStorage.clear();
  AccessibilityInfo.announceForAccessibility.mockClear();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(CameraView.prototype, "getAvailableLensesAsync").mockResolvedValue(["Back Camera"]);
  await setConnected(true);
});

afterEach(quit);

/** Moves the phone's clock, which stands still while the simulator is answering. */
export async function pass(ms = 50) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(0);
    while (device.openRequests.size > 0) {
      await Promise.allSettled(device.openRequests);
      await jest.advanceTimersByTimeAsync(0);
    }
    await jest.advanceTimersByTimeAsync(ms);
  });
}

/** Tries a bounded number of times on the phone's clock, so a slow machine changes nothing. */
export async function until(check) {
  for (let tries = 0; tries < 40; tries++) {
    try {
      return check();
    } catch {
      await pass();
    }
  }
  return check();
}

export async function see(text) {
  return (await until(() => screen.getAllByText(text)))[0];
}

export async function find(testId) {
  return (await until(() => screen.getAllByTestId(testId)))[0];
}

/** A guarded control rests for a moment, which a person waits out without noticing. */
async function pressWhenRested(control) {
  for (let tries = 0; tries < 12; tries++) {
    if (!(await until(control)).props.accessibilityState?.disabled) break;
    await pass();
  }
  fireEvent.press(control());
  await pass();
}

export function tap(testId) {
  return pressWhenRested(() => screen.getAllByTestId(testId)[0]);
}

export function press(name, role = "button") {
  return pressWhenRested(() => screen.getByRole(role, { name }));
}

export async function fill(testId, text) {
  fireEvent.changeText(await find(testId), text);
}

export async function launch() {
  renderRouter("./src/app");
  await pass();
}

/** Forgets all that the app holds in memory. */
async function quit() {
  const session = useSession.getState();
  await act(async () => {
    useSession.setState({ phase: "starting" }, true);
    usePreferences.setState(usePreferences.getInitialState());
    await session.end?.();
  });
}

export async function restart() {
  screen.unmount();
  await quit();
  await launch();
}

export async function openDemo() {
  await launch();
  await tap("connect-demo");
  await find("tile-lists");
}

/** From Home to the new list's scanner. */
export async function newList(name) {
  await tap("tile-lists");
  await tap("new-list");
  await fill("name-field", name);
  await tap("name-submit");
  await find("scan-count");
}

/** Enters each barcode into a field that was cleared in time. */
export async function enter(...labels) {
  for (const label of labels) {
    const text = label.barcode ?? label;
    const field = await find(/^(barcode|paging)-field$/);
    fireEvent.changeText(field, text);
    fireEvent(field, "submitEditing", { nativeEvent: { text } });
    fireEvent(field, "selectionChange", { nativeEvent: { selection: { start: 0, end: 0 } } });
    await pass();
  }
}

/** From Home to the filled list's detail. */
export async function listOf(name, ...labels) {
  await newList(name);
  await enter(...labels);
  await press("Back");
  await find("scan-more");
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await pass();
}

export async function setConnected(isConnected) {
  device.connected = isConnected;
  await act(async () => {
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", isConnected });
  });
}

export async function storedText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function announced() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);
}
