import { NAMED } from "@/library/demo/demo-records";
import { byId, goBack, newList, openDemo, scan } from "./support/app";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await openDemo(page);
  await newList(page, "Cart");
  await scan(page, NAMED.plain.barcode);
  await expect(byId(page, "scan-count")).toHaveText("1");
});

test("a press on Undo acts on its own book, though a scan lands during it", async ({ page }) => {
  await byId(page, "scan-undo").tap({ trial: true });
  const { x, y } = await byId(page, "scan-undo").boundingBox();
  const finger = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + 20, y: y + 20 }];
  await finger.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
  await scan(page, NAMED.second.barcode);
  await expect(byId(page, "scan-count")).toHaveText("2");
  await finger.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect(byId(page, "scan-count")).toHaveText("1");
  await goBack(page);
  await expect(byId(page, "entry-row")).toContainText(NAMED.second.barcode);
});

test("a sheet's backdrop closes it, but not with the tap after the one that opened it", async ({
  page,
}) => {
  await goBack(page);
  await byId(page, "list-menu").tap({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await byId(page, "list-menu").tap();
  await page.clock.runFor(250);
  await page.touchscreen.tap(100, 60);
  await page.clock.runFor(300);
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.touchscreen.tap(100, 60);
  await expect(page.getByRole("dialog")).toBeHidden();
});
