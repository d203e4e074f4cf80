import { createElement } from "react";
import { renderToString } from "react-dom/server";
import { beforeEach, expect, test, vi } from "vitest";

const phone = vi.hoisted(() => ({ heard: [], felt: [], busy: false, mode: null }));

vi.mock("@/storage/device-storage", () => ({ deviceStorage: {} }));
vi.mock("expo-audio", () => ({
  async setAudioModeAsync(mode) {
    if (phone.busy) throw new Error("The audio session is in use");
    phone.mode = mode;
  },
  // Like the phones' players, it stays at its end until it is wound back.
  createAudioPlayer(asset) {
    let ended = false;
    return {
      async seekTo() {
        await Promise.resolve();
        ended = false;
      },
      play() {
        if (!ended) phone.heard.push(asset.split("/").at(-1));
        ended = true;
      },
    };
  },
}));
vi.mock("expo-haptics", () => {
  async function feel(kind) {
    if (phone.busy) throw new Error("No motor");
    phone.felt.push(kind);
  }
  return {
    impactAsync: feel,
    notificationAsync: feel,
    ImpactFeedbackStyle: { Medium: "medium" },
    NotificationFeedbackType: { Warning: "warning", Error: "error" },
  };
});

beforeEach(() => {
  vi.resetModules();
  Object.assign(phone, { heard: [], felt: [], busy: false, mode: null });
});

async function give(...cues) {
  const { useFeedback } = await import("@/scanning/feedback/use-feedback");
  const given = [];
  function Scanner() {
    given.push(useFeedback());
    return null;
  }
  renderToString(createElement(Scanner));
  for (const cue of cues) {
    given[0](cue);
    await new Promise(setImmediate);
  }
}

test("each cue plays its sound every time, also in silent mode and over other audio", async () => {
  await give("read", "added", "read", "failed");
  expect(phone.heard).toEqual(["read.wav", "added.wav", "read.wav", "failed.wav"]);
  expect(phone.mode).toEqual({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
});

test("with the sound off, the phone only buzzes", async () => {
  const { usePreferences } = await import("@/preferences/preferences");
  usePreferences.setState({ scanSound: false });
  await give("read", "duplicate");
  expect(phone).toMatchObject({ heard: [], felt: ["medium", "warning"] });
});

test("a cue that cannot be given does not affect the next", async () => {
  phone.busy = true;
  await give("read");
  phone.busy = false;
  await give("read");
  expect(phone).toMatchObject({ heard: ["read.wav"], felt: ["medium"] });
});
