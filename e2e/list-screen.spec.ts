import { NAMED } from "@/library/demo/demo-records";
import { barcodesOf, byId, byText, expectRows, expectText, goBack, listMenu } from "./support/app";
import { listOf, newList, openDemo, openList, press, restart, rowOf, scan } from "./support/app";
import { signIn, submitName, tap } from "./support/app";
import { entriesInView, importList, search, startShelfCheck } from "./support/lists";
import { expect, test } from "./support/test";

const { plain, second, third, onLoan, missing, shelfFirst, shelfSecond, shelfThird } = NAMED;

function openDetails(page, record) {
  return rowOf(page, "entry-row", record).click();
}

test.describe("against a server", () => {
  test.beforeEach(({ page, sierra }) => signIn(page, sierra));

  test("an entry's details are read live, and from storage when offline", async ({
    page,
    sierra,
    context,
  }) => {
    await listOf(page, "A", barcodesOf(plain, onLoan));
    sierra.changeItem(plain.barcode, { status: "missing" });
    const sheet = byId(page, "item-sheet");
    await openDetails(page, plain);
    await expect(sheet).toContainText(/Missing.*Just read from the library system/);
    await press(page, "Close");
    await expect(rowOf(page, "entry-row", plain)).toContainText("Missing");

    await context.setOffline(true);
    await openDetails(page, onLoan);
    await expect(sheet).toContainText("Showing saved details. Cannot reach server");
    await expect(sheet).toContainText(`${onLoan.callNumber}${onLoan.title}${onLoan.author}`);
    await expect(sheet).toContainText(/Due date\w+ \d+, \d{4}Date added\w+ \d+, \d{4}/);
    await expect(sheet).toContainText("Record numberi41004449");
  });

  test("a refresh updates the rows, marks records that are gone, and says when it was", async ({
    page,
    sierra,
    context,
  }) => {
    await listOf(page, "A", barcodesOf(plain, second, third));
    await context.setOffline(true);
    await listMenu(page, "Refresh items");
    await expect(page.getByRole("alert")).toHaveText("Cannot reach server");
    await expect(byId(page, "list-read")).toHaveCount(0);

    sierra.changeItem(plain.barcode, { status: "onLoan" });
    await page.route(`${sierra.baseUrl}/v6/items?*`, (route) =>
      route.continue({ url: route.request().url().replace(second.id, "1") }),
    );
    await context.setOffline(false);
    await press(page, "Retry");
    await expectText(page, /^1 record is deleted or unreadable/);
    await expect(byId(page, "list-read")).toHaveText(/^Last read \w+ \d+, \d{4}, \d+:\d\d/);
    await expect(rowOf(page, "entry-row", plain)).toContainText("On loan");
    await press(page, "Record gone", "tab");
    await expectRows(page, "entry-row", [second]);
  });
});

test.describe("in the demo", () => {
  test.beforeEach(({ page }) => openDemo(page));

  test("an entry is starred, moved, checked in and removed from its details", async ({ page }) => {
    await listOf(page, "A", barcodesOf(plain, second, missing));
    await openDetails(page, plain);
    await tap(page, "item-star");
    await expect(byId(page, "item-star")).toHaveText("Unstar");
    await tap(page, "item-move");
    await submitName(page, "B");
    await expectText(page, "Moved 1 entry to “B”.");

    await openDetails(page, missing);
    await tap(page, "item-check-in");
    await tap(page, "confirm");
    await press(page, "Done");
    await expect(rowOf(page, "entry-row", missing)).toContainText("AvailableChecked in");

    await openDetails(page, second);
    await tap(page, "item-remove");
    await expectText(page, `Removed “${second.title}”.`);
    await expectRows(page, "entry-row", [missing]);
    await tap(page, "restore");
    await expectRows(page, "entry-row", [second, missing]);
    await goBack(page);
    await expect(rowOf(page, "list-row", "1 item ·")).toContainText("1 starred");
  });

  test("a check-in at Check In shows in the item's list", async ({ page }) => {
    await listOf(page, "A", [missing.barcode]);
    await restart(page);
    await tap(page, "tile-check-in");
    await scan(page, missing.barcode);
    await expect(byId(page, "action-card")).toContainText("Shelve");
    await goBack(page);
    await tap(page, "recent-list");
    await expect(byId(page, "entry-row")).toContainText("Available");
  });

  test("shelf order groups by location, and leads with the call number", async ({ page }) => {
    await listOf(page, "A", barcodesOf(shelfSecond, second, shelfFirst, plain));
    await tap(page, "list-order");
    await expectRows(page, "location-heading", ["Main 2nd floor", "Main nature corner"]);
    await expectRows(
      page,
      "entry-row",
      [plain, second, shelfFirst, shelfSecond].map(({ callNumber, title }) => callNumber + title),
    );
  });

  test("ticks survive a change of search, and all of them are counted and moved", async ({
    page,
  }) => {
    await listOf(page, "A", [...barcodesOf(plain, second, third), "39157000004849"]);
    await tap(page, "select");
    await search(page, "alice’s");
    await rowOf(page, "entry-row", "Alice's").click();
    await byId(page, "list-search").fill("origin");
    await tap(page, "select-all");
    await expectText(page, "2 selected");
    await listMenu(page, "Share file");
    await expect(page.getByRole("dialog")).toContainText("2 of 4");
    await press(page, "Close");
    await tap(page, "move");
    await submitName(page, "B");
    await expectText(page, "Moved 2 entries to “B”.");
    await tap(page, "search-close");
    await expectRows(page, "entry-row", [plain, third]);
  });

  test("a review file id shows that the list has changed since", async ({ page }) => {
    await listOf(page, "A", [plain.barcode]);
    await listMenu(page, "Send to system");
    await tap(page, "name-submit");
    await press(page, "Done");
    await listMenu(page, "Rename");
    await submitName(page, "B");
    await expect(page.getByRole("heading", { name: "B", exact: true })).toBeVisible();
    await expect(byId(page, "list-count")).toHaveText(/^1 item · Review file id: \d+$/);
    await tap(page, "scan-more");
    await scan(page, second.barcode);
    await expect(byId(page, "scan-count")).toHaveText("2");
    await goBack(page);
    await expect(byId(page, "list-count")).toHaveText(/Review file id: \d+ · Changed since$/);
    await goBack(page);
    await expect(byId(page, "list-row")).toContainText("Sent, changed since");
  });

  test("a list has the same menu on its screen and in My Lists", async ({ page }) => {
    const items = page.getByRole("menuitem");
    await listOf(page, "A", barcodesOf(plain, second));
    await tap(page, "list-menu");
    await expect(items.first()).toBeVisible();
    const labels = await items.allTextContents();
    await press(page, "Close");
    await goBack(page);
    await press(page, "Actions for A");
    await expect(items).toHaveText(labels);
    await press(page, "Select", "menuitem");
    await expectText(page, "0 selected");
    await page.reload();
    await expect(byId(page, "scan-more")).toBeVisible();

    await listMenu(page, "Delete");
    await tap(page, "confirm");
    await expectText(page, /^No lists yet/);
    await tap(page, "import-open");
    await rowOf(page, "review-file-row", "Display").click();
    await expect(byId(page, "list-count")).toHaveText("5 items");
    await restart(page);
    await tap(page, "tile-lists");
    await press(page, "Actions for Display: classics");
    await press(page, "Share file", "menuitem");
    await expect(page.getByRole("dialog")).toContainText("5 items");
  });

  test("an imported list is searched for, filtered by what is found, and started over", async ({
    page,
  }) => {
    await importList(page, "Display: classics");
    await tap(page, "find-items");
    await scan(page, ...barcodesOf(second, third));
    await expect(byId(page, "scan-result")).toContainText("Found, 2 of 5");
    await goBack(page);
    await press(page, "Found", "tab");
    await expectRows(page, "entry-row", [second, third]);
    await press(page, "Remaining", "tab");
    await expect(byId(page, "list-count")).toHaveText("3 of 5");

    await restart(page);
    await expect(byId(page, "recent-list")).toContainText("5 items · 2 found");
    await tap(page, "continue-list");
    await scan(page, shelfFirst.barcode);
    await expect(byId(page, "scan-result")).toContainText("Not on this list");
    await goBack(page);
    await listMenu(page, "Start finding over");
    await tap(page, "confirm");
    await expect(byId(page, "list-count")).toHaveText("5 items");
    await expect(page.getByRole("tab")).toHaveText(["All", "Starred"]);
  });

  test("the books that the shelf check says must move are marked, and told where to", async ({
    page,
  }) => {
    await newList(page, "Nature");
    await startShelfCheck(page);
    await scan(page, ...barcodesOf(shelfFirst, shelfThird, plain, shelfSecond));
    await expect(byId(page, "scan-count")).toHaveText("4");
    await goBack(page);
    await press(page, "To move", "tab");
    await expectRows(page, "entry-row", [
      "To moveBelongs at Main 2nd floor",
      `To moveGoes after ${shelfFirst.callNumber}`,
    ]);
  });

  test("scans that need attention are dismissed together, and restored", async ({ page }) => {
    await newList(page, "A");
    await scan(page, plain.barcode, "NOPE1", NAMED.sharedFirst.barcode);
    await expect(byId(page, "attention-count")).toHaveText("2 need attention");
    await openList(page, "A");
    await expect(rowOf(page, "unknown-row", "NOPE1")).toContainText(
      `Scanned after “${plain.title}”${plain.callNumber}`,
    );
    await tap(page, "dismiss-all");
    await expectText(page, "Dismissed 2 scans.");
    await expect(byId(page, "unknown-row")).toHaveCount(0);
    await tap(page, "restore");
    await press(page, "Choose item");
    await rowOf(page, "item-choice", NAMED.sharedSecond).click();
    await expectRows(page, "entry-row", [plain, NAMED.sharedSecond]);
    await expectRows(page, "unknown-row", ["NOPE1"]);
  });

  test("a notice moves no row", async ({ page, context }) => {
    await listOf(page, "A", barcodesOf(plain, second, third));
    const row = rowOf(page, "entry-row", plain);
    const box = await row.boundingBox();
    await openDetails(page, third);
    await tap(page, "item-remove");
    await context.setOffline(true);
    await listMenu(page, "Refresh items");
    await expect(byText(page, /^Removed|^Cannot reach/)).toHaveCount(2);
    expect(await row.boundingBox()).toEqual(box);
  });
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("six entries fit in either order, and a long name leaves the menu in reach", async ({
    page,
  }) => {
    await openDemo(page);
    await importList(page, "Compact stacks move");
    await expect.poll(() => entriesInView(page)).toHaveLength(6);
    await tap(page, "list-order");
    await expect(byId(page, "location-heading")).toBeVisible();
    await expect.poll(() => entriesInView(page)).toHaveLength(6);

    // Out of order, so that Remaining, Found and To move join the filters.
    const shelf = (await entriesInView(page)).map((text) => /391571\d{8}/.exec(text)[0]);
    await tap(page, "find-items");
    await startShelfCheck(page);
    await scan(page, shelf[1], shelf[2], shelf[3], shelf[0]);
    await expect(byId(page, "scan-result")).toContainText(/4 of 10,000/);
    await goBack(page);
    await expect(page.getByRole("tab", { name: "To move" })).toBeInViewport({ ratio: 0.95 });
    await press(page, "Remaining", "tab");
    await expect(byId(page, "list-count")).toHaveText("9,996 of 10,000");
    await expect.poll(() => entriesInView(page)).toHaveLength(6);

    const name = "W".repeat(60);
    await listMenu(page, "Rename");
    await submitName(page, name);
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await expect(byId(page, "list-menu")).toBeInViewport({ ratio: 1 });
    await tap(page, "list-menu");
    await expect(page.getByRole("button", { name: "Close" })).toBeInViewport({ ratio: 1 });
    await press(page, "Close");
    await goBack(page);
    await expect(page.getByRole("button", { name: `Actions for ${name}` })).toBeInViewport({
      ratio: 1,
    });
  });
});

test("Restore outlasts a check-in, and a filter that ran out does not come back", async ({
  page,
}) => {
  await openDemo(page);
  await listOf(page, "A", barcodesOf(plain, second, third));
  async function find(record) {
    await tap(page, "find-items");
    await scan(page, record.barcode);
    await expect(byId(page, "scan-result")).toContainText("Found, 1 of");
    await goBack(page);
  }
  await find(plain);
  await press(page, "Found", "tab");
  await openDetails(page, plain);
  await tap(page, "item-remove");
  await openDetails(page, second);
  await tap(page, "item-check-in");
  await tap(page, "confirm");
  await press(page, "Done");
  await expect(byId(page, "restore")).toBeVisible();
  await find(third);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("All");
});
