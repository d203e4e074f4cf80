import { byId, goBack, openDemo, scan } from "./support/app";
import { expect, test } from "./support/test";

test("a list of 10,000 draws only the rows in view, also under its scanner", async ({ page }) => {
  const drawn = page.getByTestId("entry-row");
  await openDemo(page);
  await byId(page, "tile-lists").click();
  await byId(page, "import-open").click();
  await byId(page, "review-file-row").filter({ hasText: "10,000" }).click();
  await expect(drawn.first()).toBeVisible();
  expect(await drawn.count()).toBeLessThan(60);

  await byId(page, "scan-more").click();
  await scan(page, "T51840");
  await expect(byId(page, "scan-count")).toHaveText("10001");
  expect(await drawn.count()).toBeLessThan(60);

  await goBack(page);
  await byId(page, "list-search").fill("seitseman");
  await expect(drawn).toHaveText([/Seitsemän veljestä/]);
});
