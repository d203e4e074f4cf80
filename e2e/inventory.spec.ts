import { expect } from "@playwright/test";
import { NAMED, PATRONS } from "../src/library/demo/demo-records";
import {
  barcodesOf,
  byId,
  doubleTap,
  expectRows,
  expectText,
  goBack,
  inventoryGroup,
  listMenu,
  openDemo,
  press,
  restart,
  rowOf,
  scan,
  setDemo,
  startInventory,
  tap,
} from "./support/app";
import { download } from "./support/files";
import { test } from "./support/test";

const { shelfFirst, shelfSecond, shelfThird, shortBarcode, billed } = NAMED;

test.beforeEach(({ page }) => openDemo(page));

async function scanAndLeave(page, count, ...records) {
  await scan(page, ...barcodesOf(...records));
  await expect(byId(page, "scan-count")).toHaveText(String(count));
  await goBack(page);
}

async function sendDates(page) {
  await tap(page, "inventory-send");
  await tap(page, "confirm");
}

test("an inventory says what it expects, and its dates stay true as more is found", async ({
  page,
}) => {
  await startInventory(page);
  await expectText(page, /From 577.27 CAR to 598.944 MAC/);
  await scanAndLeave(page, 2, shelfFirst, shelfSecond);
  await expect(byId(page, "inventory-span")).toHaveText(
    "3 items expected · From 577.27 CAR to 598.944 MAC",
  );
  const place = await rowOf(page, "missing-row", shelfThird).boundingBox();
  await sendDates(page);
  await expectText(page, "Inventory dates sent: 2 of 2");
  await expect(byId(page, "inventory-send")).toBeDisabled();
  expect(await rowOf(page, "missing-row", shelfThird).boundingBox()).toEqual(place);
  await tap(page, "scan-more");
  await scanAndLeave(page, 3, shelfThird);
  await expectText(page, "Inventory dates sent: 2 of 3");
  await sendDates(page);
  await expectText(page, "Inventory dates sent: 3 of 3");
});

test("what is possibly missing becomes one list, to find", async ({ page }) => {
  await startInventory(page);
  await scanAndLeave(page, 1, shelfSecond);
  await doubleTap(page, byId(page, "save-missing"));
  await expectRows(page, "entry-row", [shelfFirst, shelfThird]);
  await expect(byId(page, "find-items")).toBeVisible();
  await page.goto("/lists");
  await expect(rowOf(page, "list-row", "Possibly missing")).toHaveCount(1);
});

test("a range that runs backwards says so at its field, until it is edited", async ({ page }) => {
  await tap(page, "tile-inventory");
  await tap(page, "new-inventory");
  await byId(page, "inventory-code").fill("mnnat");
  await byId(page, "range-start").fill("500");
  await byId(page, "range-end").fill("59");
  await tap(page, "inventory-start");
  await expect(page.getByRole("alert")).toHaveText("The last call number comes before the first.");
  await expect(byId(page, "range-end")).toBeFocused();
  await byId(page, "range-end").fill("599");
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a shelf list expects no billed item, and its 451 is the book 0000451", async ({ page }) => {
  await tap(page, "tile-inventory");
  await tap(page, "new-inventory");
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "shelf-list");
  const buffer = Buffer.from(["Barcode", "451", ...barcodesOf(billed, shelfFirst)].join("\n"));
  await (await chooser).setFiles({ name: "shelf.csv", mimeType: "text/csv", buffer });
  await tap(page, "file-confirm");
  await scanAndLeave(page, 1, shortBarcode);
  await expect(page.getByRole("heading", { name: "shelf", exact: true })).toBeVisible();
  await expectRows(page, "missing-row", [shelfFirst]);
  await inventoryGroup(page, "Found");
  await expectRows(page, "found-row", [shortBarcode]);
  await inventoryGroup(page, "Not expected");
  await expectText(page, "None.");
});

test("the result leads to an unknown scan, and deleting it withdraws its waiting dates", async ({
  page,
}) => {
  await startInventory(page);
  await scanAndLeave(page, 1, { barcode: "NOPE" }, shelfFirst);
  await tap(page, "show-scans");
  await expectText(page, "NOPE");
  await page.goto("/");
  await setDemo(page, "Act as if there is no connection");
  await tap(page, "tile-inventory");
  await tap(page, "inventory-row");
  await sendDates(page);
  await expectText(page, "Inventory dates sent: 0 of 1");
  await listMenu(page, "Delete");
  await tap(page, "confirm");
  await expectText(page, "No inventories yet. Start one below.");
  await page.goto("/waiting");
  await expect(byId(page, "job-row")).toHaveCount(0);
});

test("a result leaves as the group that is on the screen, or else as the scans", async ({
  page,
}) => {
  await startInventory(page);
  await scanAndLeave(page, 2, shelfFirst, shortBarcode);
  await listMenu(page, "Share file");
  await expect(page.getByRole("radio", { checked: true })).toHaveText("Possibly missing: 2 items");
  async function shared() {
    const { name, text } = await download(page, "save-barcodes");
    return [name, ...text.trim().split("\r\n")];
  }
  expect(await shared()).toEqual([
    "Possibly missing Main nature corner 570–598.txt",
    ...barcodesOf(shelfSecond, shelfThird),
  ]);
  await page.getByRole("radio", { name: "Scans: 2 items" }).click();
  expect(await shared()).toEqual([
    "Main nature corner 570–598.txt",
    ...barcodesOf(shelfFirst, shortBarcode),
  ]);

  await press(page, "Close");
  await listMenu(page, "Send to system");
  await expect(byId(page, "name-field")).toHaveValue(
    "Possibly missing: Main nature corner 570–598",
  );
  await tap(page, "name-submit");
  await press(page, "Done");
  await listMenu(page, "Show scans");
  await expect(byId(page, "list-count")).toHaveText("2 items");
});

test("a list of what is possibly missing opens with its items as they are now", async ({
  page,
}) => {
  await startInventory(page);
  await scanAndLeave(page, 1, shelfFirst);
  await restart(page);
  await tap(page, "tile-check-out");
  await scan(page, ...barcodesOf(PATRONS.clear, shelfThird));
  await expectText(page, /^Due /);
  await restart(page);
  await tap(page, "recent-list");
  await tap(page, "save-missing");
  await expect(rowOf(page, "entry-row", shelfThird)).toContainText("On loan");
});
