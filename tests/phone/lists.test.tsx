import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { NAMED } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { enter, fill, find, listOf, newList, openDemo, press, restart } from "./support/app";
import { pass, see, setConnected, tap, until } from "./support/app";

const { plain, second, third } = NAMED;

beforeEach(openDemo);

async function expectEntries(...items) {
  await until(() => expect(screen.getAllByTestId("entry-row")).toHaveLength(items.length));
  for (const { title } of items) expect(screen.getByText(title)).toBeOnTheScreen();
}

test("a list with its star is still there after a restart", async () => {
  await newList("Weeding");
  await enter(plain, second);
  expect(await find("scan-count")).toHaveTextContent("2");
  await press("Back");
  await press(`Star ${second.title}`);

  await restart();
  await tap("tile-lists");
  expect(await find("list-row")).toHaveTextContent(/Weeding/);
  await tap("list-row");
  await expectEntries(plain, second);
  await press("Starred", "tab");
  await expectEntries(second);
});

test("a scan with no connection waits through a restart, and resolves by itself", async () => {
  await newList("Basement");
  await setConnected(false);
  await enter(plain);
  await see("Cannot reach server");

  await restart();
  await press("Waiting work");
  expect(await find("job-row")).toHaveTextContent(new RegExp(plain.barcode));
  await setConnected(true);
  await see("Nothing is waiting.");
  await press("Back");
  await tap("continue-list");
  expect(await find("scan-count")).toHaveTextContent("1");
});

test("selected entries move to a new list", async () => {
  await listOf("Cart", plain, second, third);
  await tap("select");
  await press(new RegExp(third.title), "checkbox");
  await tap("move");
  await fill("name-field", "Repairs");
  await tap("name-submit");
  await see("Moved 1 entry to “Repairs”.");
  await expectEntries(plain, second);
  await press("Back");
  await press(/^Repairs/);
  await expectEntries(third);
});

test("a list is renamed, and deleted after a question", async () => {
  await listOf("Cart", plain);
  await press("Back");
  await press("Actions for Cart");
  await press("Rename", "menuitem");
  await fill("name-field", "Display");
  await tap("name-submit");
  await press("Actions for Display");
  await press("Delete", "menuitem");
  await tap("confirm");
  expect(await see("No lists yet. Tap + to scan items.")).toBeOnTheScreen();
});

test("a list that was sent can be imported again", async () => {
  await listOf("Bindery", plain, second);
  await tap("list-menu");
  await press("Send to system", "menuitem");
  await fill("name-field", "Sent for binding");
  await tap("name-submit");
  await see(/^Review file id: \d+$/);
  await press("Done");
  await press("Back");
  await tap("import-open");
  await press(/Sent for binding/);
  await expectEntries(plain, second);
});

test("a long list can be scrolled to its end once its first screen shows", async () => {
  await tap("tile-lists");
  await tap("import-open");
  await press(/Weeding candidates/);
  await tap("import-open-list");
  await see("99 items");
  await pass();
  fireEvent.scroll(await find("entry-row"), { nativeEvent: { contentOffset: { x: 0, y: 7200 } } });
  expect(await see(generatedBarcode(95))).toBeOnTheScreen();
});

test("the demo mails a list, and refuses a bad address", async () => {
  await listOf("Cart", plain);
  await tap("list-menu");
  await press("Email", "menuitem");
  await fill("email-recipients", "abc@");
  await tap("email-submit");
  await see("Not a valid address: abc@");
  await fill("email-recipients", "desk@example.org");
  await tap("email-submit");
  expect(await see("Sent")).toBeOnTheScreen();
});

test("a list's items are checked in", async () => {
  await listOf("Returns", plain, second);
  await tap("select");
  await tap("select-all");
  await tap("check-in");
  await see("2 items will be checked in.");
  await tap("confirm");
  expect(await see("Checked in 2 of 2")).toBeOnTheScreen();
});

test("the first scan is two taps from Home, and its list is then a recent one", async () => {
  await tap("home-new-list");
  await tap("name-submit");
  await enter(plain, "NOPE");
  await restart();
  expect(await find("recent-list")).toHaveTextContent(/^Scans .*1 item1 needs attention$/);
  await tap("attention-open");
  await tap("dismiss-all");
  await see("Dismissed 1 scan.");
  await tap("restore");
  expect(await find("unknown-row")).toHaveTextContent(/^NOPE/);
});

test("a pull refreshes the list, which then says when it was read", async () => {
  await listOf("Cart", plain);
  expect(screen.queryByTestId("list-read")).toBeNull();
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(await find("list-read")).toHaveTextContent(/^Last read /);
});

test("an entry's details open offline, and it is removed and restored", async () => {
  await listOf("Cart", plain, second);
  await setConnected(false);
  await press(new RegExp(`^${second.title}`));
  await see("Showing saved details. Cannot reach server");
  expect(await find("item-sheet")).toHaveTextContent(/Record numberi41004425/);
  await tap("item-remove");
  await expectEntries(plain);
  await tap("restore");
  await expectEntries(plain, second);
});

test("a list is searched, and reopens in shelf order", async () => {
  await listOf("Cart", second, plain, third);
  await tap("list-order");
  await tap("search-open");
  await fill("list-search", "anos");
  await expectEntries(third);
  expect(await find("list-count")).toHaveTextContent("1 of 3");

  await restart();
  await tap("recent-list");
  expect(await find("location-heading")).toHaveTextContent("Main 2nd floor");
  expect(await find("entry-row")).toHaveTextContent(new RegExp(`^${third.callNumber}`));
});

test("a list filters by what Find items has found, and starts over", async () => {
  await listOf("Pull", plain, second);
  await tap("find-items");
  await enter(second);
  await press("Back");
  await press("Remaining", "tab");
  await expectEntries(plain);
  await tap("list-menu");
  await press("Start finding over", "menuitem");
  await tap("confirm");
  await expectEntries(plain, second);
});
