import { File } from "expo-file-system";
import { NAMED } from "@/library/demo/demo-records";
import { startSimulator } from "../../simulator/simulator";
import { CREDENTIALS } from "../../simulator/state";
import { enter, fill, find, launch, listOf, newList, pass, press, restart } from "./support/app";
import { see, setAppState, setConnected, storedText, tap } from "./support/app";
import { device } from "./support/device";

const { plain, third } = NAMED;
const { staffLogin: username, password, key, secret } = CREDENTIALS;

let sierra;

beforeEach(async () => {
  sierra = await startSimulator();
  await launch();
  const fields = { address: sierra.address, username, password, key, secret };
  for (const [name, text] of Object.entries(fields)) await fill(`connect-${name}`, text);
  await tap("connect-submit");
  await find("tile-lists");
});

afterEach(() => sierra.close());

test("the key, the secret and the token go to the keychain alone, and the password nowhere", async () => {
  await restart();
  await newList("Shelf");
  await enter(plain);
  await see(plain.title);

  const token = sierra.requests.at(-1).authorization.replace("Bearer ", "");
  const keychain = [...device.keychain.values()].join();
  const stored = await storedText();
  expect(stored).toContain(plain.title);
  for (const hidden of [key, secret, token]) {
    expect(keychain).toContain(hidden);
    expect(stored).not.toContain(hidden);
  }
  expect(keychain + stored).not.toContain(password);
});

test("no other host is called, not even to see whether the internet is there", async () => {
  await setConnected(false);
  await setConnected(true);
  await setAppState("background");
  await setAppState("active");
  await pass(120_000);
  expect(new Set(device.urls.map((url) => new URL(url).origin))).toEqual(new Set([sierra.address]));
});

async function emailList() {
  await listOf("Cart", plain, third);
  await tap("list-menu");
  await press("Email", "menuitem");
  await fill("email-recipients", "desk@example.org");
  await tap("email-submit");
}

async function textAt(uri) {
  return Buffer.from(await new File(uri).bytes()).toString();
}

test("a list goes to the mail app with its CSV file, which signing out deletes", async () => {
  await emailList();
  await see("Handed over to your mail app.");
  const [{ recipients, subject, body, attachments }] = device.mails;
  expect({ recipients, subject }).toEqual({ recipients: ["desk@example.org"], subject: "Cart" });
  expect(body).toContain(third.title);
  expect(await textAt(attachments[0])).toMatch(new RegExp(`^\uFEFF.*${third.title}`, "s"));

  await press("Done");
  await press("Back");
  await press("Back");
  await tap("tile-settings");
  await tap("sign-out");
  await tap("confirm");
  await find("connect-submit");
  expect(new File(attachments[0]).exists).toBe(false);
  expect(device.keychain.size).toBe(0);
  expect(await storedText()).not.toContain(plain.title);
});

test("without a mail app the CSV file goes to the share sheet", async () => {
  device.hasMailApp = false;
  await emailList();
  await tap("save-csv");
  expect(device.sharedUris).toEqual([expect.stringMatching(/\/Cart\.csv$/)]);
  expect(await textAt(device.sharedUris[0])).toContain(plain.barcode);
});

test("a list is sent as a query file through the share sheet", async () => {
  await listOf("Cart", plain, third);
  await tap("list-menu");
  await press("Send to system", "menuitem");
  await tap("name-submit");
  await tap("share-query");
  expect(device.sharedUris).toEqual([expect.stringMatching(/\/Cart\.json$/)]);
  expect(await textAt(device.sharedUris[0])).toContain(third.barcode);
});
