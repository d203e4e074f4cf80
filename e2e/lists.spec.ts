import { NAMED } from "@/library/demo/demo-records";
import {
  barcodesOf,
  byId,
  byText,
  expectRows,
  expectText,
  goBack,
  listMenu,
  listOf,
  newList,
  openDemo,
  openList,
  press,
  restart,
  rowOf,
  scan,
  selectAll,
  setDemo,
  signIn,
  submitName,
  tap,
} from "./support/app";
import { importList, search } from "./support/lists";
import { expect, test } from "./support/test";

const { plain, second, third, onLoan, inTransit, shelfFirst } = NAMED;

async function emptyLists(page, ...names) {
  for (const name of names) {
    await listOf(page, name, []);
    await goBack(page);
  }
}

async function swipeLeft(page, row) {
  await row.hover();
  const { y, width, height } = await row.boundingBox();
  await page.mouse.move(width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(40, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.describe("in the demo", () => {
  test.beforeEach(({ page }) => openDemo(page));

  test("a swipe renames and deletes a list", async ({ page }) => {
    await emptyLists(page, "Old");
    await swipeLeft(page, byId(page, "list-row"));
    await press(page, "Rename");
    await submitName(page, "New");
    await expectRows(page, "list-row", ["New"]);
    await expect(page.getByRole("button", { name: "Rename" })).toHaveCount(0);
    await swipeLeft(page, byId(page, "list-row"));
    await press(page, "Delete");
    await expectText(page, "Delete “New”?");
    await tap(page, "confirm");
    await expectText(page, /^No lists yet/);
  });

  test("the menu renames by the name rules, and asks before deleting", async ({ page }) => {
    await emptyLists(page, "Weeding", "Mending");
    await press(page, "Actions for Mending");
    await press(page, "Rename", "menuitem");
    for (const [name, message] of [
      ["   ", "Type a name."],
      ["\u200b", "Type a name."],
      ["x".repeat(61), "A name has at most 60 characters."],
      [" weeding ", "You already have a list with this name."],
    ]) {
      await submitName(page, name);
      await expect(page.getByRole("alert")).toHaveText(message);
      await expect(byId(page, "name-field")).toHaveValue(name);
    }
    await byId(page, "name-field").press("x");
    await expect(page.getByRole("alert")).toHaveCount(0);
    await submitName(page, "<b>$& %{name}</b>");
    await press(page, "Actions for <b>$& %{name}</b>");
    await press(page, "Delete", "menuitem");
    await press(page, "Cancel");
    await press(page, "Actions for Weeding");
    await press(page, "Delete", "menuitem");
    await tap(page, "confirm");
    await expectRows(page, "list-row", ["<b>$& %{name}</b>"]);
    await page.reload();
    await expectRows(page, "list-row", ["<b>$& %{name}</b>"]);
  });

  test("names sort without regard to case or accents, and the sort is remembered", async ({
    page,
  }) => {
    await emptyLists(page, "Zines", "atlases", "Éditions");
    await expectRows(page, "list-row", ["Éditions", "atlases", "Zines"]);
    await tap(page, "sort-lists");
    await press(page, "Name", "radio");
    await press(page, "Ascending", "radio");
    await press(page, "Close");
    await expectRows(page, "list-row", ["atlases", "Éditions", "Zines"]);
    await page.reload();
    await expectRows(page, "list-row", ["atlases", "Éditions", "Zines"]);
  });

  test("a list is searched, filtered and put in shelf order", async ({ page }) => {
    await listOf(page, "A", barcodesOf(second, plain, third));
    await tap(page, "search-open");
    for (const [words, found] of [
      ["ANOS", [third]],
      ["qh365", [second]],
      [plain.barcode, [plain]],
      ["zebra", []],
    ]) {
      await byId(page, "list-search").fill(words);
      await expectRows(page, "entry-row", found);
    }
    await expectText(page, "No items match.");
    await expect(byId(page, "list-count")).toHaveText("0 of 3");
    await tap(page, "search-close");
    await tap(page, "list-order");
    await expectRows(page, "entry-row", [third, plain, second]);
    await press(page, `Star ${second.title}`);
    await press(page, `Star ${third.title}`);
    await press(page, "Starred", "tab");
    await expectRows(page, "entry-row", [third, second]);
    await expect(byId(page, "list-count")).toHaveText("2 of 3");
    await press(page, `Remove star from ${third.title}`);
    await expectRows(page, "entry-row", [second]);
  });

  test("moving skips what the target has, and says how many", async ({ page }) => {
    await listOf(page, "Target", [second.barcode]);
    await goBack(page);
    await listOf(page, "Source", barcodesOf(plain, second, third));
    await selectAll(page);
    await expectText(page, "3 selected");
    await tap(page, "move");
    await rowOf(page, "move-target", "Target").click();
    await expectText(page, "Moved 2 entries to “Target”. Skipped 1 that was already there.");
    await openList(page, "Target");
    await expectRows(page, "entry-row", [second, plain, third]);
  });

  test("select all takes only what is shown, and deleting asks first and offers Restore", async ({
    page,
  }) => {
    await listOf(page, "A", barcodesOf(plain, second, third));
    await search(page, "origin");
    await selectAll(page);
    await tap(page, "delete");
    await expectText(page, "Delete 1 entry?");
    await press(page, "Cancel");
    await expect(byId(page, "list-count")).toHaveText("1 of 3");
    await tap(page, "delete");
    await tap(page, "confirm");
    await expect(byId(page, "list-count")).toHaveText("0 of 2");
    await goBack(page);
    await expectRows(page, "entry-row", [plain, third]);
    await tap(page, "restore");
    await expectRows(page, "entry-row", [plain, second, third]);
    await expect(byId(page, "restore")).toHaveCount(0);
  });

  test("a list's address opens it, also after a reload, with a way back", async ({ page }) => {
    await listOf(page, "A", [plain.barcode]);
    const address = page.url();
    await page.reload();
    await expectRows(page, "entry-row", [plain]);
    await page.goto(`${address}/scan`);
    await scan(page, second.barcode);
    await expect(byId(page, "scan-count")).toHaveText("2");
    await page.goto("/lists/no-such-list");
    await expectText(page, "This list no longer exists.");
    await goBack(page);
    await expect(byId(page, "tile-lists")).toBeVisible();
  });

  test("sending refuses an empty list, and repeats the server's refusal", async ({ page }) => {
    await setDemo(page, "No free review file");
    await listOf(page, "A", []);
    await listMenu(page, "Send to system");
    await tap(page, "name-submit");
    await expect(page.getByRole("alert")).toHaveText("The list has no items to send.");
    await press(page, "Close");
    await tap(page, "scan-more");
    await scan(page, plain.barcode);
    await expect(byId(page, "scan-count")).toHaveText("1");
    await goBack(page);
    await listMenu(page, "Send to system");
    await tap(page, "name-submit");
    await expect(page.getByRole("alert")).toHaveText("No free review file");
    await expect(byId(page, "name-field")).toHaveAttribute("aria-invalid", "false");
    await press(page, "Close");
    await expect(byId(page, "list-count")).toHaveText("1 item");
  });

  test("sending refuses more than 10,000 entries", async ({ page }) => {
    await importList(page, "Compact stacks move");
    await tap(page, "scan-more");
    await scan(page, plain.barcode);
    await expect(byId(page, "scan-count")).toHaveText(/^10,?001$/);
    await goBack(page);
    await listMenu(page, "Send to system");
    await tap(page, "name-submit");
    await expect(page.getByRole("alert")).toContainText("At most 10,000 items can be sent");
  });

  test("a mail waits offline, shows its failure, and can be retried", async ({ page, context }) => {
    await setDemo(page, "Mail fails");
    await listOf(page, "A", [plain.barcode]);
    await context.setOffline(true);
    await tap(page, "scan-more");
    await scan(page, second.barcode);
    await goBack(page);
    await listMenu(page, "Email");
    await expectText(page, "1 scan is still waiting and is not included.");
    await byId(page, "email-recipients").fill("desk@example.org");
    await tap(page, "email-submit");
    await expect(page.getByRole("dialog")).toContainText("Queued");
    await context.setOffline(false);
    await expect(page.getByRole("dialog")).toContainText("The mail server refused the message");
    await press(page, "Close");
    await expect(page.getByRole("alert")).toContainText("The mail server refused the message");
    await restart(page);
    await setDemo(page, "Mail fails");
    await press(page, "Waiting work");
    await byId(page, "job-row").getByRole("button", { name: "Retry" }).click();
    await expectText(page, "Nothing is waiting.");
  });
});

test("a cancelled import leaves no list", async ({ page, sierra }) => {
  await signIn(page, sierra);
  sierra.fail("hang", { match: /^GET bibs/, times: 1 });
  await importList(page, "Compact stacks move");
  await expectText(page, /^[\d,]+ of 10,000$/);
  await press(page, "Cancel");
  await expect(byText(page, /of 10,000$/)).toHaveCount(0);
  await rowOf(page, "review-file-row", "Display: classics").click();
  await expect(byId(page, "list-count")).toHaveText("5 items");
  await goBack(page);
  await page.reload();
  await expectRows(page, "list-row", ["Display: classics"]);
});

test("check-in from a list skips items that are away now, unless staff include them", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await newList(page, "Cart");
  await scan(page, ...barcodesOf(shelfFirst, plain, onLoan, inTransit));
  await expect(byId(page, "scan-count")).toHaveText("4");
  await goBack(page);
  sierra.changeItem(plain.barcode, { status: "onLoan" });
  await selectAll(page);
  await tap(page, "check-in");
  await expectRows(page, "away-row", [plain, onLoan, inTransit]);
  await tap(page, "confirm");
  await expectText(page, "Checked in 1 of 1");
  await press(page, "Done");
  await expect(rowOf(page, "entry-row", "Checked in")).toContainText([shelfFirst.title]);
  expect(sierra.sent(/^DELETE/)).toHaveLength(1);

  await tap(page, "select");
  await rowOf(page, "entry-row", onLoan).click();
  await tap(page, "check-in");
  await expectText(page, "0 items will be checked in.");
  await expect(byId(page, "confirm")).toBeDisabled();
  await press(page, "Include them", "switch");
  await tap(page, "confirm");
  await press(page, "Done");
  await expect(rowOf(page, "entry-row", onLoan)).toContainText(/AvailableChecked in/i);
  expect([onLoan, plain].map(({ barcode }) => sierra.item(barcode).status)).toEqual([
    "available",
    "onLoan",
  ]);
});
