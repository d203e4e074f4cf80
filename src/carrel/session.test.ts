import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { enterDemo, leave, resume, signIn, signOut, useSession } from "@/carrel/session";
import { createList } from "@/lists/list-edits";
import { startSimulator } from "../../simulator/simulator";
import { CREDENTIALS } from "../../simulator/state";
import { Disk } from "../../tests/support/disk";

const device = vi.hoisted(() => ({ disk: null, secret: null, isFull: false }));

vi.mock("@/storage/device-storage", () => ({
  deviceStorage: {
    getMany: (keys) => device.disk.getMany(keys),
    keys: () => device.disk.keys(),
    removeMany: (keys) => device.disk.removeMany(keys),
    setMany: (pairs) =>
      device.isFull ? Promise.reject(new Error("The disk is full.")) : device.disk.setMany(pairs),
  },
}));
vi.mock("@/connection/secret-store", () => ({
  readSecret: async () => device.secret,
  async writeSecret(text) {
    if (device.disk.dead) throw new Error("The app was killed.");
    device.secret = text;
  },
}));
vi.mock("@/sync/network", () => ({ isOnline: () => true, watchNetwork: () => () => {} }));
vi.mock("@/files/share-file", () => ({ clearSharedFiles() {} }));

let sierra;

beforeEach(async () => {
  Object.assign(device, { disk: new Disk(), secret: null, isFull: false });
  sierra = await startSimulator();
});
afterEach(async () => {
  await useSession.getState().end?.();
  await sierra.close();
});

function signInTo({ baseUrl }, typed = {}) {
  return signIn({ ...CREDENTIALS, baseUrl, ...typed });
}

async function expectSetUpKept() {
  await resume();
  expect(useSession.getState()).toMatchObject({
    phase: "signedOut",
    server: { baseUrl: sierra.baseUrl },
    hasCredentials: true,
  });
  await signInTo(sierra, { key: "", secret: "" });
  expect(useSession.getState().phase).toBe("signedIn");
}

it("keeps the server's key and set-up when the demo is signed out of", async () => {
  await signInTo(sierra);
  await leave();
  await enterDemo();
  await signOut(useSession.getState());
  await expectSetUpKept();
});

it("replaces the key only when another server has said yes, and never sends it there", async () => {
  const other = await startSimulator();
  try {
    other.settings.secret = "other";
    await signInTo(sierra);
    await leave();
    await expect(signInTo(other, { key: "", secret: "" })).rejects.toThrow("wrongKey");
    expect(other.requests).toEqual([]);
    await expect(signInTo(other, { secret: "mistyped" })).rejects.toThrow("wrongKey");
    await expectSetUpKept();

    await leave();
    await signInTo(other, { secret: "other" });
    expect(device.secret).not.toContain(CREDENTIALS.secret);
  } finally {
    await other.close();
  }
});

it.each([
  ["a server", false],
  ["a server", true],
  ["the demo", false],
  ["the demo", true],
])("finishes signing out of %s after a kill at any key (disk full: %s)", async (place, isFull) => {
  let wasKilled = true;
  for (let keys = 1; wasKilled; keys += 1) {
    Object.assign(device, { disk: new Disk(), secret: null, isFull: false });
    await signInTo(sierra);
    if (place === "the demo") await leave().then(enterDemo);
    const session = useSession.getState();
    await createList(session.carrel.lists, "Doomed");
    await session.carrel.close();

    device.isFull = isFull;
    device.disk.killAfter(keys);
    await signOut(session);
    wasKilled = device.disk.dead;
    device.disk.recover();
    await resume();

    const hasCredentials = place === "the demo";
    expect(useSession.getState()).toMatchObject({ phase: "signedOut", hasCredentials });
    expect(device.disk.text()).not.toContain("Doomed");
    expect(device.secret !== null).toBe(hasCredentials);
  }
});
