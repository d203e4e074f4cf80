import { NAMED } from "@/library/demo/demo-records";
import { barcodesOf, byId, doubleTap, expectRows, expectText, goBack } from "./support/app";
import { listOf, newList, openDemo, press, rowOf, scan, selectAll } from "./support/app";
import { expect, test } from "./support/test";

const { plain, second, third } = NAMED;

test.beforeEach(({ page }) => openDemo(page));

function button(page, name) {
  return page.getByRole("button", { name, exact: true });
}

for (const gap of [150, 330]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    test("on a list's Delete only ask, and on the confirmation only delete", async ({ page }) => {
      await listOf(page, "A", [plain.barcode]);
      await goBack(page);
      await press(page, "Actions for A");
      await doubleTap(page, page.getByRole("menuitem", { name: "Delete" }), gap);
      await expect(byId(page, "confirm")).toBeEnabled();
      await expectText(page, "Delete “A”?");
      await doubleTap(page, byId(page, "confirm"), gap);
      await expectText(page, /^No lists yet/);
      await expect(page.getByRole("dialog")).toHaveCount(0);
    });

    test("on Delete in select mode only ask, and on Restore restore once", async ({ page }) => {
      await listOf(page, "A", barcodesOf(plain, second));
      await selectAll(page);
      await doubleTap(page, byId(page, "delete"), gap);
      await expect(byId(page, "confirm")).toBeEnabled();
      await expectText(page, "Delete 2 entries?");
      await doubleTap(page, byId(page, "confirm"), gap);
      await doubleTap(page, byId(page, "restore"), gap);
      await expectRows(page, "entry-row", [plain, second]);
    });

    test("on Dismiss, Undo and Remove take one row", async ({ page, context }) => {
      await newList(page, "A");
      await scan(page, NAMED.missing.barcode, NAMED.onLoan.barcode, "NOPE1", "NOPE2");
      await expect(byId(page, "attention-count")).toHaveText("2 need attention");
      await context.setOffline(true);
      await scan(page, ...barcodesOf(plain, second, third));
      await expect(byId(page, "waiting-count")).toHaveText("3 waiting");
      await goBack(page);

      await doubleTap(page, button(page, "Dismiss NOPE1"), gap);
      await expect(button(page, "Dismiss NOPE2")).toBeEnabled();
      await doubleTap(page, button(page, `Undo ${plain.barcode}`), gap);
      await expect(button(page, `Undo ${second.barcode}`)).toBeEnabled();
      await rowOf(page, "entry-row", NAMED.missing).click();
      await doubleTap(page, byId(page, "item-remove"), gap);
      await expectRows(page, "entry-row", [NAMED.onLoan]);
      await expectRows(page, "unknown-row", ["NOPE2"]);
      await expectRows(page, "waiting-row", barcodesOf(second, third));
    });
  });
}

test("two taps on a list, on Search and on Select all do what one does", async ({ page }) => {
  await listOf(page, "A", barcodesOf(plain, second, third));
  await goBack(page);
  await goBack(page);
  await doubleTap(page, byId(page, "recent-list"), 330);
  await doubleTap(page, byId(page, "search-open"));
  await expect(byId(page, "list-search")).toBeVisible();
  await byId(page, "select").click();
  await doubleTap(page, byId(page, "select-all"));
  await expect(byId(page, "select-all")).toBeEnabled();
  await expectText(page, "3 selected");
});

test("stars down a list are not slowed", async ({ page }) => {
  await listOf(page, "A", barcodesOf(plain, second, third));
  for (const { title } of [plain, second, third]) {
    const { x, y, width, height } = await button(page, `Star ${title}`).boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await expect(page.getByRole("button", { name: /^Remove star/ })).toHaveCount(3);
});
