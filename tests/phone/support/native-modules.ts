// Stand-ins for native modules, written from the libraries' types. Their JavaScript runs for real.
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { NativeModules } from "react-native";
import { device } from "./device";

const { modules, SharedObject } = globalThis.expo;

// The preset gives every asset the same number, so each sound goes by its name.
for (const file of readdirSync("assets/sounds")) {
  jest.doMock(`../../../assets/sounds/${file}`, () => file.replace(".wav", ""));
}

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.doMock("expo-crypto", () => ({ randomUUID }));

async function cameraPermission() {
  return { granted: device.cameraAllowed };
}

Object.assign(modules, {
  ExpoCamera: {
    getCameraPermissionsAsync: cameraPermission,
    requestCameraPermissionsAsync: cameraPermission,
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
  },
  ExpoKeepAwake: {
    activate: async (tag) => void device.awakeTags.add(tag),
    deactivate: async (tag) => void device.awakeTags.delete(tag),
  },
  ExpoMailComposer: {
    isAvailableAsync: async () => device.hasMailApp,
    async composeAsync(mail) {
      device.mails.push(mail);
      return { status: "sent" };
    },
  },
  ExpoSharing: { shareAsync: async (uri) => void device.sharedUris.push(uri) },
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({
      canceled: !device.picked,
      assets: device.picked && [device.picked],
    }),
  },
  ExpoAudio: {
    async setAudioModeAsync() {},
    AudioPlayer: class {
      constructor(source) {
        this.name = source.uri;
      }
      async seekTo() {}
      play() {
        device.sounds.push(this.name);
      }
    },
    AudioRecorder: class {
      prepareToRecordAsync() {}
    },
  },
});

// iOS does not say whether the internet is reachable, which is what makes netinfo poll for it.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: "wifi", isConnected: device.connected, details: {} }),
});

async function exchange(url, { method, headers }, body) {
  if (new URL(url).hostname !== "127.0.0.1") throw new Error("Only the simulator can be reached.");
  const message = await new Promise((resolve, reject) => {
    request(url, { method, headers: Object.fromEntries(headers), agent: false }, resolve)
      .on("error", reject)
      .end(body);
  });
  return { status: message.statusCode, text: await text(message) };
}

modules.ExpoFetchModule.NativeRequest = class extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }
  async start(url, init, body) {
    device.urls.push(url);
    const reply = exchange(url, init, body);
    device.openRequests.add(reply);
    this.response.reply = await reply.finally(() => device.openRequests.delete(reply));
  }
  cancel() {}
};

modules.ExpoFetchModule.NativeResponse = class extends SharedObject {
  get status() {
    return this.reply.status;
  }
  async text() {
    return this.reply.text;
  }
};

// Phones have no Buffer. Seeing one as it loads, this library would take Expo's decoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
