import { NAMED } from "@/library/demo/demo-records";
import { CREDENTIALS } from "../simulator/state";
import {
  barcodesOf,
  breakMethod,
  byId,
  expectCard,
  expectRows,
  expectText,
  goBack,
} from "./support/app";
import { listMenu, listOf, newList, openDemo, press, restart, rowOf, scan } from "./support/app";
import { selectAll, setDemo, signIn, startInventory, submitName, tap } from "./support/app";
import { importList } from "./support/lists";
import { expect, test } from "./support/test";

const { plain, second, shelfFirst, shelfSecond } = NAMED;

test.use({ viewport: { width: 360, height: 640 } });

test("Home names the library, the person and the connection, with waiting work on top", async ({
  page,
  sierra,
  context,
}) => {
  const who = `${new URL(sierra.address).host} · ${CREDENTIALS.staffLogin}`;
  await signIn(page, sierra);
  await expect(byId(page, "connection")).toHaveText(`${who} · Online`);
  await newList(page, "A");
  await context.setOffline(true);
  await scan(page, ...barcodesOf(plain, second));
  for (let screens = 0; screens < 3; screens++) await goBack(page);
  await expect(page.getByText("2 scans are waiting")).toBeInViewport({ ratio: 1 });
  await expect(byId(page, "connection")).toHaveText(`${who} · No connection`);
  const tile = await byId(page, "tile-lists").boundingBox();

  await context.setOffline(false);
  await expect(byId(page, "recent-list")).toHaveText("A2 items");
  await expect(page.getByRole("button", { name: "Waiting work" })).toHaveCount(0);
  expect(await byId(page, "tile-lists").boundingBox()).toEqual(tile);
});

test.describe("in the demo", () => {
  test.beforeEach(({ page }) => openDemo(page));

  test("the first scan is two taps from Home, under a name that is free", async ({ page }) => {
    for (const suffix of ["", " \\(2\\)"]) {
      await tap(page, "home-new-list");
      await tap(page, "name-submit");
      await scan(page, plain.barcode);
      await expect(byId(page, "scan-count")).toHaveText("1");
      await goBack(page);
      await goBack(page);
      await expect(byId(page, "recent-list").first()).toHaveText(
        new RegExp(`^Scans \\w+ \\d+, \\d{4}${suffix}1 item$`),
      );
    }
  });

  test("Home shows where scanning left off, in the room that it has to spare", async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    const tile = await byId(page, "tile-lists").boundingBox();
    await importList(page, "Display: classics");
    await tap(page, "scan-more");
    await scan(page, ...barcodesOf(shelfFirst, shelfSecond));
    await expectCard(page, "Added", shelfSecond);
    await restart(page);
    await expect(byId(page, "latest-scans")).toHaveText(
      `Latest scans${[shelfSecond, shelfFirst].map((book) => book.callNumber + book.title).join("")}`,
    );
    expect(await byId(page, "tile-lists").boundingBox()).toEqual(tile);

    await page.setViewportSize({ width: 360, height: 530 });
    await expect(byId(page, "latest-scans")).toHaveCount(0);
  });

  test("Continue scanning opens the list last scanned into, not one that was renamed", async ({
    page,
  }) => {
    await listOf(page, "Older", [plain.barcode]);
    await goBack(page);
    await listOf(page, "Newer", barcodesOf(plain, second));
    await goBack(page);
    await press(page, "Actions for Older");
    await press(page, "Rename", "menuitem");
    await submitName(page, "Renamed");
    await goBack(page);
    await expectRows(page, "recent-list", ["Newer", "Renamed"]);
    await tap(page, "continue-list");
    await expect(byId(page, "scan-count")).toHaveText("2");
  });

  test("unknown and unsaved scans need attention on Home and in My Lists", async ({ page }) => {
    await listOf(page, "A", [plain.barcode]);
    await press(page, "Starred", "tab");
    await tap(page, "scan-more");
    await scan(page, "NOPE1");
    await expect(byId(page, "scan-result")).toContainText("Item not found");
    const mend = await breakMethod(page, "IDBObjectStore", "put");
    await scan(page, second.barcode);
    await expect(byId(page, "scan-result")).toContainText("Could not save");
    await mend();
    await goBack(page);
    await goBack(page);
    await expect(byId(page, "list-row")).toContainText("2 need attention");
    await goBack(page);
    await expectText(page, "2 scans need attention");

    await tap(page, "attention-open");
    await expectRows(page, "unknown-row", ["NOPE1"]);
    await expect(page.getByRole("alert")).toContainText(`Not saved: ${second.barcode}`);
    await press(page, "Retry");
    await expectRows(page, "entry-row", [plain, second]);
  });

  test("an inventory leads to its result, takes no moves, and says what goes with it", async ({
    page,
  }) => {
    await startInventory(page);
    await scan(page, ...barcodesOf(shelfFirst, shelfSecond));
    await expect(byId(page, "scan-count")).toHaveText("2");
    await restart(page);
    await tap(page, "recent-list");
    await expect(byId(page, "missing-row")).toHaveCount(1);
    await goBack(page);

    await listOf(page, "A", [plain.barcode]);
    await selectAll(page);
    await tap(page, "move");
    await expect(byId(page, "name-field")).toBeVisible();
    await expect(byId(page, "move-target")).toHaveCount(0);

    await restart(page);
    await tap(page, "tile-lists");
    await rowOf(page, "list-row", "Inventory").click();
    await listMenu(page, "Select");
    await rowOf(page, "entry-row", shelfFirst).click();
    await expect(byId(page, "move")).toHaveCount(0);
    await tap(page, "delete");
    await expectText(page, /^This undoes the scans/);
    await tap(page, "confirm");
    await expectRows(page, "entry-row", [shelfSecond]);
    await goBack(page);
    await expect(byId(page, "missing-row")).toHaveCount(2);
    await listMenu(page, "Delete");
    await expectText(page, /its scans, its result and the inventory dates that are still waiting/);
    await tap(page, "confirm");
    await expectRows(page, "list-row", ["A1 item"]);
  });

  test("an inventory that the server bars is not offered for scanning", async ({ page }) => {
    await startInventory(page);
    await scan(page, shelfFirst.barcode);
    await expect(byId(page, "scan-count")).toHaveText("1");
    await restart(page);
    await expect(byId(page, "continue-list")).toBeVisible();
    await setDemo(page, "5.1", "tab");
    await expect(byId(page, "tile-inventory")).toBeDisabled();
    await expect(byId(page, "continue-list").or(byId(page, "recent-list"))).toHaveCount(0);
    await tap(page, "tile-lists");
    await tap(page, "list-row");
    await expectText(page, "Needs server version 5.2");
    await expect(byId(page, "scan-more")).toBeDisabled();
  });
});

test("the browser's Back leads Home from a list that was opened under its scanner", async ({
  page,
}) => {
  await openDemo(page);
  await listOf(page, "A", [plain.barcode]);
  await goBack(page);
  await expect(byId(page, "new-list")).toBeVisible();
  await page.goBack();
  await expect(byId(page, "tile-lists")).toBeVisible();
});
