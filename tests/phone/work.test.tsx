import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { enter, fill, find, listOf, openDemo, pass, press, restart } from "./support/app";
import { announced, see, setConnected, storedText, tap, until } from "./support/app";
import { device } from "./support/device";
import { show } from "./support/stream";

const { plain, second, heldForBranch, pagedSingle, shelfFirst, shelfSecond, shelfThird } = NAMED;

beforeEach(openDemo);

test("check in says where an item goes", async () => {
  await tap("tile-check-in");
  await show("codabar", [heldForBranch.barcode]);
  expect(await see(/^Hold for patron: transit to Riverside/)).toBeOnTheScreen();
  expect(device.sounds).toEqual(["read", "attention"]);
});

test("check out lends an item, and stores nothing about the patron", async () => {
  await tap("tile-check-out");
  await show("codabar", [PATRONS.owing.barcode]);
  await see("Owes 2.50");
  await show("codabar", [plain.barcode]);
  expect(await see(/^Due /)).toBeOnTheScreen();
  expect(await storedText()).not.toMatch(new RegExp(`${PATRONS.owing.barcode}|Bookworm`));
});

test("count use asks before it counts the same item again", async () => {
  await tap("tile-count-use");
  await enter(second);
  await see("In-library uses: 8");
  await enter(second);
  await press("Count again");
  expect(await see("In-library uses: 9")).toBeOnTheScreen();
});

function verdictSounds() {
  return device.sounds.filter((sound) => sound !== "read");
}

test("each result of check out sounds once", async () => {
  await tap("tile-check-out");
  await enter(PATRONS.clear, plain, NAMED.cannotCirculate);
  await see("This item cannot circulate");
  expect(verdictSounds()).toEqual(["added", "added", "failed"]);
});

test("each result of count use sounds once, and a card is refused aloud", async () => {
  await tap("tile-count-use");
  await enter(plain, plain, "NOPE", NAMED.sharedFirst, NAMED.sharedFirst);
  await setConnected(false);
  await enter(second, PATRONS.clear);
  expect(announced().at(-1)).toMatch(/^That looks like a patron's card/);
  await setConnected(true);
  await see("In-library uses: 8");
  expect(verdictSounds().join()).toBe("added,duplicate,failed,attention,duplicate,waiting,failed");
  expect(await storedText()).not.toContain(PATRONS.clear.barcode);
});

test("the screen stays awake during a list check-in", async () => {
  await listOf("Cart", plain);
  await tap("select");
  await tap("select-all");
  await press("Check in");
  await see("1 item will be checked in.");
  // The demo library stores the check-in, so holding the storage holds the run.
  let release;
  const held = new Promise<void>((resolve) => (release = resolve));
  const write = jest.mocked(AsyncStorage.multiSet);
  const store = write.getMockImplementation();
  write.mockImplementationOnce((pairs) => held.then(() => store?.(pairs)));
  expect(device.awakeTags.size).toBe(0);
  await tap("confirm");
  await see("Stop");
  expect(device.awakeTags.size).toBe(1);
  release();
  await see("Done");
  expect(device.awakeTags.size).toBe(0);
});

test("a paged item is picked by its label", async () => {
  await tap("tile-paging");
  await press(/^Main/);
  await see("0 of 4 picked");
  await tap("paging-scan");
  await show("codabar", [pagedSingle.barcode]);
  await see("Synced");
  await enter(pagedSingle, plain);
  expect(verdictSounds()).toEqual(["added", "duplicate", "failed"]);
  await press("Back");
  expect(await see("1 of 4 picked")).toBeOnTheScreen();
});

test("the paging list takes a hardware scanner's picks, and sounds each once", async () => {
  await tap("tile-paging");
  await press(/^Main/);
  await see("0 of 4 picked");
  for (const book of [pagedSingle, plain]) {
    await enter(book);
    await pass(1000);
  }
  expect(await see("1 of 4 picked")).toBeOnTheScreen();
  expect(await see(/not on the paging list/)).toBeOnTheScreen();
  expect(device.sounds).toEqual(["read", "added", "read", "failed"]);
});

test("the screen stays awake on the paging list, so that no pick meets a locked phone", async () => {
  await tap("tile-paging");
  await press(/^Main/);
  await see("0 of 4 picked");
  expect(device.awakeTags.size).toBe(1);
  await press("Back");
  expect(device.awakeTags.size).toBe(0);
});

async function takeInventory() {
  await enter(shelfFirst, shelfSecond, plain);
  await press("Back");
  expect(await find("missing-row")).toHaveTextContent(new RegExp(shelfThird.title));
  await press(/Not expected/, "tab");
  expect(await find("unexpected-row")).toHaveTextContent(new RegExp(plain.title));
}

test("an inventory of a location finds what is missing, and sends its dates", async () => {
  await tap("tile-inventory");
  await tap("new-inventory");
  await fill("inventory-code", "mnnat");
  await tap("inventory-start");
  await takeInventory();
  await tap("inventory-send");
  await tap("confirm");
  await see("Inventory dates sent: 2 of 2");
  await press("Back");
  expect(await find("inventory-row")).toHaveTextContent(/^Main nature/);
});

// Phones decode only UTF-8 by themselves, and a spreadsheet's "Unicode text" is UTF-16.
test.each(["utf8", "utf16le"])("an inventory starts from a picked %s file", async (encoding) => {
  const rows = [shelfFirst, shelfSecond, shelfThird].map(({ barcode }) => barcode);
  const file = new File(Paths.cache, `${encoding}.csv`);
  file.write(new Uint8Array(Buffer.from(["\uFEFFBarcode", ...rows].join("\r\n"), encoding)));
  device.picked = { uri: file.uri, name: "Nature.csv" };
  await tap("tile-inventory");
  await tap("new-inventory");
  await tap("shelf-list");
  await tap("file-confirm");
  await takeInventory();
});

test("the language and the sound setting last through a restart", async () => {
  await tap("tile-settings");
  fireEvent(screen.getByLabelText("Scan sound"), "valueChange", false);
  await pass();
  await tap("language");
  await press("Suomi", "radio");

  await restart();
  await until(() => expect(screen.getByTestId("tile-settings")).toHaveTextContent("Asetukset"));
  await tap("tile-check-in");
  await enter(plain);
  await find("action-card");
  expect(device.sounds).toEqual([]);
});

test("signing out of the demo deletes its lists", async () => {
  await listOf("Weeding", plain);
  expect(await storedText()).toContain(plain.title);
  await press("Back");
  await press("Back");
  await tap("tile-settings");
  await tap("sign-out");
  await tap("confirm");
  await find("connect-demo");
  await pass(1000);
  expect(await storedText()).not.toMatch(new RegExp(`Weeding|${plain.title}`));
});
