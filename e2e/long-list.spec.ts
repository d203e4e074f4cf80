import { NAMED } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { byId, expectCard, expectText, goBack, listMenu, openDemo, openList } from "./support/app";
import { holdReads, press, restart, rowOf, scan, signIn, tap } from "./support/app";
import { chooseFile } from "./support/files";
import { entriesInView, importList, search } from "./support/lists";
import { expect, test } from "./support/test";

const LONG = "Compact stacks move";

test("a list of 10,000 draws only the rows in view, also under its scanner", async ({ page }) => {
  const drawn = page.getByTestId("entry-row");
  await openDemo(page);
  await importList(page, LONG);
  await expect(drawn.first()).toBeVisible();
  expect(await drawn.count()).toBeLessThan(60);

  await tap(page, "scan-more");
  await scan(page, "T51840");
  await expect(byId(page, "scan-count")).toHaveText(/^10,?001$/);
  expect(await drawn.count()).toBeLessThan(60);

  await goBack(page);
  await search(page, "seitseman");
  await expect(drawn).toHaveText([/Seitsemän veljestä/]);
});

test("a scanner takes scans while its long list is still being read", async ({ page }) => {
  await openDemo(page);
  await importList(page, LONG);
  await tap(page, "scan-more");
  await scan(page, "T51840");
  await expect(byId(page, "scan-count")).toHaveText(/^10,?001$/);
  await restart(page);

  const letRead = await holdReads(page);
  await tap(page, "continue-list");
  await expectText(page, "Loading…");
  await scan(page, NAMED.plain.barcode);
  await letRead();
  await expectCard(page, "Added", NAMED.plain);
  await expect(byId(page, "scan-count")).toHaveText(/^10,?002$/);
});

test("a list reopens with its own order, filter and place", async ({ page }) => {
  await openDemo(page);
  await importList(page, LONG);
  await tap(page, "list-order");
  await expect(byId(page, "location-heading")).toHaveCount(1);
  await byId(page, "entry-row").first().hover();
  // As a dragged scrollbar does it: far down, back, and past the end.
  for (const jump of [30_000, 200_000, -100_000, 600_000, -250_000]) {
    const [before] = await entriesInView(page);
    await page.mouse.wheel(0, jump);
    await expect.poll(async () => (await entriesInView(page))[0] ?? before).not.toBe(before);
  }
  // The place is kept once the list has stood still.
  await page.waitForTimeout(1000);
  const place = (await entriesInView(page))[1];
  expect(place).toContain("Main compact stacks");
  async function expectPlace() {
    await expect.poll(async () => (await entriesInView(page)).slice(0, 3)).toContain(place);
  }

  await tap(page, "scan-more");
  await goBack(page);
  await expectPlace();
  await openList(page, LONG);
  await expect(byId(page, "list-order")).toHaveText("Shelf order");
  await expectPlace();

  await press(page, "Starred", "tab");
  await goBack(page);
  await tap(page, "list-row");
  await expect(byId(page, "list-count")).toHaveText("0 of 10,000");
  await goBack(page);
  await goBack(page);
  await importList(page, "Display: classics");
  await expect(byId(page, "list-count")).toHaveText("5 items");
  await expect(byId(page, "list-order")).toHaveText("Scan order");
});

test("in shelf order, a deleted entry's row goes as the count falls, and comes back to its place", async ({
  page,
}) => {
  await openDemo(page);
  await importList(page, LONG);
  await tap(page, "list-order");
  await expect(byId(page, "location-heading")).toHaveCount(1);
  const before = (await entriesInView(page)).slice(0, 5);
  const [barcode] = before[2].match(/39157\d{9}/);
  await tap(page, "select");
  await rowOf(page, "entry-row", barcode).click();
  await tap(page, "delete");
  const atNewCount = await byId(page, "list-count").evaluateHandle((count) => ({
    text: new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(document.body.textContent));
      observer.observe(count, { characterData: true, childList: true, subtree: true });
    }),
  }));
  await tap(page, "confirm");
  const shown = await atNewCount.evaluate(({ text }) => text);
  expect(shown).toContain("9,999 items");
  expect(shown.includes(barcode)).toBe(false);

  await tap(page, "restore");
  await expect.poll(async () => (await entriesInView(page)).slice(0, 5)).toEqual(before);
});

test("a refresh of 10,000 takes at most 110 requests, and a scan does not wait for it", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await importList(page, LONG);
  await expect(byId(page, "list-count")).toHaveText("10,000 items");
  const before = sierra.requests.length;
  await listMenu(page, "Refresh items");
  await expectText(page, /^[\d,]+ of 10,000$/);
  await expect(page.getByRole("button", { name: "Cancel" })).toHaveCount(0, { timeout: 60_000 });
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(sierra.requests.length - before).toBeGreaterThan(10);
  expect(sierra.requests.length - before).toBeLessThanOrEqual(110);

  sierra.settings.delayMs = 1000;
  await listMenu(page, "Refresh items");
  await tap(page, "scan-more");
  await scan(page, NAMED.plain.barcode);
  await expect(byId(page, "scan-result")).toContainText(NAMED.plain.title);
  await goBack(page);
  await press(page, "Cancel");
});

test("a list comes back to its place, with no hole, after a check-in and after a search", async ({
  page,
}) => {
  await openDemo(page);
  await tap(page, "tile-lists");
  await tap(page, "import-open");
  await press(page, "File", "tab");
  const barcodes = Array.from({ length: 300 }, (_, index) => generatedBarcode(index));
  await chooseFile(page, "import-file", "Cart.txt", barcodes.join("\n"));
  await tap(page, "file-confirm");
  await byId(page, "entry-row").first().hover();
  await page.mouse.wheel(0, 9000);
  // The place is kept once the list has stood still.
  await page.waitForTimeout(1500);
  const [, place, , , fifth] = await entriesInView(page);
  async function expectPlace() {
    await expect.poll(async () => (await entriesInView(page)).slice(0, 3)).toContain(place);
    await expect.poll(async () => (await entriesInView(page)).length).toBeGreaterThan(7);
  }

  await rowOf(page, "entry-row", fifth.match(/39157\d{9}/)[0]).click();
  await tap(page, "item-check-in");
  await tap(page, "confirm");
  await press(page, "Done");
  await expectPlace();

  await search(page, barcodes[0]);
  await expect(byId(page, "entry-row")).toHaveCount(1);
  await page.waitForTimeout(1000);
  await tap(page, "search-close");
  await expectPlace();
});
