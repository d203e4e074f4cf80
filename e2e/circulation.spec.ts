import { NAMED, PATRONS } from "@/library/demo/demo-records";
import {
  barcodesOf,
  breakMethod,
  byId,
  byText,
  expectRows,
  expectText,
  goBack,
  listOf,
  openPaging,
  press,
  restart,
  rowOf,
  scan,
  selectAll,
  signIn,
  tap,
} from "./support/app";
import { expect, test } from "./support/test";

const { plain, second, third, cannotCirculate, heldForBranch, sharedFirst, sharedSecond } = NAMED;
const { pagedSingle, pagedForBranch, pagedButLent } = NAMED;
const CANNOT_CIRCULATE = "This item cannot circulate";

test.beforeEach(({ page, sierra }) => signIn(page, sierra));

for (const tile of ["check-in", "check-out", "count-use", "paging"]) {
  test(`${tile} shows a refused scan as its newest result`, async ({ page }) => {
    if (tile === "paging") await openPaging(page);
    await tap(page, tile === "paging" ? "paging-scan" : `tile-${tile}`);
    await scan(page, "39157999999990");
    await expectText(page, /not found|not on the paging list/);
    await scan(page, "7".repeat(40));
    await expectRows(page, "action-card", ["at most 30 characters", "not "]);
  });
}

test("a routing that arrives after Back is in Check In's log, and was sent once", async ({
  page,
  sierra,
}) => {
  await tap(page, "tile-check-in");
  sierra.settings.delayMs = 300;
  await scan(page, ...barcodesOf(heldForBranch, heldForBranch));
  await goBack(page);
  await expect.poll(() => sierra.item(heldForBranch.barcode).status).toBe("inTransit");
  await tap(page, "tile-check-in");
  await expectRows(page, "action-card", ["transit to RiversideAlready checked in"]);
  expect(sierra.sent(/^DELETE/)).toHaveLength(1);
});

test.describe("Check Out on a slow server", () => {
  test.beforeEach(async ({ page, sierra }) => {
    await tap(page, "tile-check-out");
    await scan(page, PATRONS.clear.barcode);
    await expect(page.getByRole("button", { name: "Done" })).toBeEnabled();
    sierra.settings.delayMs = 300;
  });

  test("Done lends every scan under way, and shows the one that is refused", async ({
    page,
    sierra,
  }) => {
    test.slow();
    await scan(page, ...barcodesOf(plain, second, cannotCirculate, third));
    await press(page, "Done");
    await expect(byId(page, "patron")).toHaveCount(0, { timeout: 15_000 });
    await expectRows(page, "action-card", [CANNOT_CIRCULATE + cannotCirculate.title]);
    for (const { barcode } of [plain, second, third])
      expect(sierra.item(barcode).status).toBe("onLoan");
  });

  test("Back waits for a scan, and stays for its refusal", async ({ page, sierra }) => {
    await scan(page, cannotCirculate.barcode);
    await goBack(page);
    await expectText(page, "These scans failed for the previous patron.");
    await expectText(page, CANNOT_CIRCULATE);
    await press(page, "Dismiss");
    await scan(page, ...barcodesOf(PATRONS.clear, plain));
    await goBack(page);
    await expect(byId(page, "tile-check-out")).toBeVisible();
    expect(sierra.item(plain.barcode).status).toBe("onLoan");
  });

  test("a refusal after the browser's own Back is there on return", async ({ page }) => {
    await scan(page, cannotCirculate.barcode);
    await page.goBack();
    await tap(page, "tile-check-out");
    await expectText(page, "These scans failed for the previous patron.");
    await expect(byId(page, "patron")).toHaveCount(0);
  });

  test("a loan whose reply is lost shows its due date", async ({ page, sierra }) => {
    sierra.settings.delayMs = 0;
    sierra.fail("loseReply", { match: /patrons\/checkout/, times: 1 });
    await scan(page, plain.barcode);
    await expectRows(page, "action-card", ["Due "]);
  });
});

test("Count Use asks in its cards, and scanning goes on", async ({ page, sierra }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await tap(page, "tile-count-use");
  await scan(page, ...barcodesOf(sharedFirst, sharedFirst, second, second, plain, third));
  await expect.poll(() => sierra.item(third.barcode).uses).toBe(1);
  await expect(byText(page, "Choose item")).toHaveCount(1);
  await expect(byText(page, "Count this item again?")).toHaveCount(1);
  await press(page, "Count again");
  await expectText(page, "In-library uses: 9");
  await rowOf(page, "item-choice", sharedSecond).click();
  await expect(rowOf(page, "action-card", sharedSecond)).toContainText("In-library uses: 1");
  expect(sierra.item(plain.barcode).uses).toBe(1);
});

test("a use whose write got a 502 is not taken for a colleague's a minute later", async ({
  page,
  context,
  sierra,
}) => {
  await tap(page, "tile-count-use");
  sierra.fail("gateway", { match: /^PUT/ });
  await scan(page, plain.barcode);
  await expectText(page, "Retry");
  await context.setOffline(true);
  sierra.recover();
  sierra.changeItem(plain.barcode, { uses: 1 });
  await page.clock.setSystemTime(Date.now() + 90_000);
  await context.setOffline(false);
  await expectText(page, /unknown whether this use was counted. The count was 0 and is now 1/);
  await press(page, "Add one use");
  await expectText(page, "In-library uses: 2");
});

test("Waiting work offers the items of a shared barcode", async ({ page, sierra }) => {
  await tap(page, "tile-count-use");
  await scan(page, sharedFirst.barcode);
  await expectText(page, "Choose item");
  await page.goto("/waiting");
  await rowOf(page, "item-choice", sharedSecond).click();
  await expectText(page, "Nothing is waiting.");
  expect(sierra.sent(/^PUT/).map(({ path }) => path)).toEqual([`items/${sharedSecond.id}`]);
});

for (const [tile, record, result] of [
  ["count-use", second, "In-library uses: 8"],
  ["paging", pagedSingle, "Synced"],
]) {
  test(`${tile} keeps a scan that could not be saved through Back`, async ({ page }) => {
    const opener = tile === "paging" ? "paging-scan" : "tile-count-use";
    if (tile === "paging") await openPaging(page);
    await tap(page, opener);
    const mend = await breakMethod(page, "IDBObjectStore", "put");
    await scan(page, record.barcode);
    await expectText(page, `Not saved: ${record.barcode}`);
    await goBack(page);
    await mend();
    await tap(page, opener);
    await press(page, "Retry");
    await expectText(page, result);
  });
}

test("a pick fails when its copy left since the report, and one that is back fills its request", async ({
  page,
  sierra,
}) => {
  await openPaging(page);
  await expect(byId(page, "paging-row").getByText("Main 2nd floor")).toHaveCount(0);
  sierra.changeItem(pagedForBranch.barcode, { status: "inTransit" });
  sierra.changeItem(pagedButLent.barcode, { status: "available", dueDate: undefined });
  const gone = rowOf(page, "paging-row", pagedForBranch);
  await gone.getByTestId("paging-check-in").click();
  await expect(gone).toContainText("FailedThis copy is already in transit");
  await expectText(page, "0 of 4 picked");
  await tap(page, "paging-scan");
  await scan(page, pagedButLent.barcode);
  await expectRows(page, "paging-row", ["Synced"]);
  expect(sierra.sent(/^DELETE/).map(({ path }) => path)).toEqual([
    `items/checkouts/${pagedButLent.barcode}`,
  ]);
});

test("the paging list hears a hardware scanner, after a tap and under a sheet too", async ({
  page,
  sierra,
}) => {
  await openPaging(page);
  const notices = byId(page, "floating-notices");
  await press(page, "Reload");
  await page.keyboard.type(`${pagedForBranch.barcode}\n`);
  await expect(notices).toHaveText(`Hold for patron: transit to Riverside${pagedForBranch.title}`);
  await page.keyboard.type(`${plain.barcode}\n`);
  await expect(notices).toHaveText(new RegExp(`not on the paging list.*${plain.barcode}`));
  await page.keyboard.type(`${"7".repeat(40)}\n`);
  await expect(notices).toContainText("at most 30 characters");

  await press(page, "Change branch");
  await page.keyboard.type(`${pagedSingle.barcode}\n`);
  await press(page, "Close");
  await expect(notices).toContainText(pagedSingle.title);
  await press(page, "Dismiss");
  await expect(notices).toHaveCount(0);
  await expectText(page, "2 of 4 picked");
  await expect.poll(() => sierra.sent(/^DELETE/).length).toBe(2);
});

test("a list check-in names its items, and ends no loan made while it asked", async ({
  page,
  sierra,
}) => {
  await listOf(page, "Cart", barcodesOf(plain, second));
  await selectAll(page);
  await press(page, "Check in");
  await expectRows(page, "ready-row", [plain, second]);
  sierra.changeItem(second.barcode, { status: "onLoan" });
  await tap(page, "confirm");
  await expectRows(page, "action-card", ["Its loan was not ended", "Shelve at"]);
  expect(sierra.item(second.barcode).status).toBe("onLoan");
  const list = new URL(page.url()).pathname;
  await restart(page);
  await page.goto(list);
  await expect(rowOf(page, "entry-row", plain)).toContainText("Checked in");
  await expect(rowOf(page, "entry-row", second)).not.toContainText("Checked in");
});
