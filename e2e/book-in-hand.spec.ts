import fc from "fast-check";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import {
  barcodesOf,
  breakMethod,
  byId,
  byText,
  doubleTap,
  expectCard,
  expectRows,
  expectText,
  goBack,
  listOf,
  newList,
  openDemo,
  press,
  rowOf,
  scan,
  signIn,
  startInventory,
  storedValues,
  tap,
} from "./support/app";
import { importList } from "./support/lists";
import { expect, test } from "./support/test";
import { doubleText } from "./support/tour";

const { plain, second, third, billed, sharedFirst, shelfFirst, shelfSecond, shelfThird } = NAMED;
const UNKNOWN = "39157999999990";

function card(page) {
  return byId(page, "scan-result");
}

function expectCount(page, count) {
  return expect(byId(page, "scan-count")).toHaveText(String(count));
}

test.describe("with Sierra", () => {
  test.beforeEach(({ page, sierra }) => signIn(page, sierra));

  test("the card tells what decides about a book, in three requests and at one height", async ({
    page,
    sierra,
  }) => {
    await listOf(page, "Display", [NAMED.withMessage.barcode]);
    await goBack(page);
    await newList(page, "Weeding");
    const { height } = await card(page).boundingBox();
    const requests = sierra.requests.length;
    await scan(page, billed.barcode);
    await expectCard(page, "Added · Billed", billed);
    await expect(card(page)).toHaveText(
      /PS3555.L625 I5 1995.*Ellison, Ralph · \d+ loans? · last in 2025/,
    );
    expect(sierra.requests.length - requests).toBe(3);
    for (const [record, text] of [
      [NAMED.secondVolume, "DG311 .G5 1994 v.2"],
      [NAMED.withHold, "1 hold"],
      [NAMED.boundWith, "Bound with 2 more titles"],
      [NAMED.longTitle, "Defoe"],
      [NAMED.withMessage, /folded map.*Also in Display/],
    ]) {
      await scan(page, record.barcode);
      await expect(card(page)).toContainText(text);
      expect((await card(page).boundingBox()).height).toBe(height);
    }
    expect(JSON.stringify(await storedValues(page))).not.toContain("1500321");
  });

  test("offline, a patron's card is refused aloud and never stored", async ({ page, context }) => {
    await newList(page, "Stacks");
    await context.setOffline(true);
    await scan(page, PATRONS.clear.barcode);
    await expect(card(page)).toContainText("That looks like a patron's card, so it was not kept.");
    expect(JSON.stringify(await storedValues(page))).not.toContain(PATRONS.clear.barcode);
  });

  test("scans that turn out unknown after an outage need attention, and go together", async ({
    page,
    context,
  }) => {
    await newList(page, "Stacks");
    await context.setOffline(true);
    await scan(page, UNKNOWN, sharedFirst.barcode, plain.barcode);
    await expect(byId(page, "waiting-count")).toHaveText("3 waiting");
    await context.setOffline(false);
    await expect(byId(page, "attention-count")).toHaveText("2 need attention");
    await tap(page, "open-scans");
    await doubleTap(page, byId(page, "dismiss-all"));
    await expect(byId(page, "open-scan")).toHaveCount(0);
    await press(page, "Restore");
    await rowOf(page, "open-scan", sharedFirst.barcode).click();
    await rowOf(page, "item-choice", sharedFirst).click();
    await scan(page, sharedFirst.barcode);
    await expect(rowOf(page, "item-choice", sharedFirst)).toContainText("Already in list");
    await expectCount(page, 2);
  });

  test("Find items scans against an imported list, offline, and adds nothing", async ({
    page,
    context,
    sierra,
  }) => {
    await tap(page, "tile-lists");
    await tap(page, "import-open");
    await rowOf(page, "review-file-row", "Display: classics").click();
    await tap(page, "find-items");
    await expect(byId(page, "scan-next")).toContainText(NAMED.firstVolume.callNumber);
    await context.setOffline(true);
    const requests = sierra.requests.length;
    await scan(page, third.barcode);
    await expectCard(page, "Found, 1 of 5", third);
    await expect(byId(page, "scan-next")).toContainText(plain.callNumber);
    await scan(page, shelfFirst.barcode);
    await expect(card(page)).toContainText("Not on this list");
    await expect(byId(page, "scan-undo")).toBeDisabled();
    await expectCount(page, 5);
    expect(sierra.requests).toHaveLength(requests);
    await context.setOffline(false);
    await page.reload();
    await expect(card(page)).toContainText("1 of 5 found");
  });
});

test.describe("in the demo", () => {
  test.beforeEach(({ page }) => openDemo(page));

  test("Star and Undo act on the book in the card, and stay where they are", async ({ page }) => {
    await newList(page, "Stacks");
    const place = await byId(page, "scan-undo").boundingBox();
    await scan(page, ...barcodesOf(plain, second, third, plain));
    await expectCard(page, "Already in list", plain);
    await tap(page, "scan-star");
    await rowOf(page, "scan-row", second).click();
    await doubleTap(page, byId(page, "scan-undo"));
    await expectCard(page, "Removed from the list", second);
    await expectCount(page, 2);
    await expect(byId(page, "scan-undo")).toBeDisabled();
    expect(await byId(page, "scan-undo").boundingBox()).toEqual(place);
    await press(page, "Restore");
    await expectCount(page, 3);
    await doubleTap(page, byId(page, "scan-done"));
    await expectRows(page, "entry-row", [plain, second, third]);
    await press(page, "Starred", "tab");
    await expectRows(page, "entry-row", [plain]);
  });

  test("a scan that lands during a press does not change its target", async ({ page }) => {
    await newList(page, "Stacks");
    await scan(page, plain.barcode);
    await expectCard(page, "Added", plain);
    const touch = await page.context().newCDPSession(page);
    await byId(page, "scan-undo").tap({ trial: true });
    const { x, y } = await byId(page, "scan-undo").boundingBox();
    await touch.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: x + 20, y: y + 20 }],
    });
    await page.keyboard.insertText(second.barcode);
    await page.keyboard.press("Enter");
    await expectCount(page, 2);
    await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await expectCard(page, "Removed from the list", plain);
    await expectRows(page, "scan-row", [second]);
  });

  test("with no camera, the card does not ask for one, and torch and zoom go", async ({ page }) => {
    await newList(page, "Stacks");
    await expect(card(page)).toHaveText("Type a barcode, or use a hand scanner.");
    await expect(page.getByLabel(/^(Torch|Zoom)/)).toHaveCount(0);
  });

  test("a burst stays whole while a sheet opens or closes, and old keys stay out of it", async ({
    page,
  }) => {
    await newList(page, "Stacks");
    await scan(page, UNKNOWN);
    await page.keyboard.type(plain.barcode.slice(0, 2));
    await tap(page, "open-scans");
    await page.keyboard.type(`${plain.barcode.slice(2)}\n`);
    await expectCard(page, "Added", plain);

    await tap(page, "open-scans");
    await page.getByRole("button", { name: "Close" }).click({ trial: true });
    await page.keyboard.type(second.barcode.slice(0, 6));
    await page.keyboard.press("Escape");
    await page.keyboard.type(`${second.barcode.slice(6)}\n`);
    await expectCard(page, "Added", second);

    await page.keyboard.type("39");
    await page.waitForTimeout(2000);
    await scan(page, third.barcode);
    await expectCard(page, "Added", third);
    await expect(byId(page, "attention-count")).toHaveText("1 needs attention");
  });

  test("scans that could not be saved survive Back", async ({ page }) => {
    await newList(page, "Stacks");
    const mend = await breakMethod(page, "IDBObjectStore", "put");
    await scan(page, plain.barcode);
    await expectText(page, `Not saved: ${plain.barcode}`);
    await goBack(page);
    await mend();
    await tap(page, "scan-more");
    await press(page, "Retry");
    await expectCard(page, "Added", plain);
    await expect(byText(page, /^Not saved/)).toHaveCount(0);
  });

  test("an inventory's scanner says what was expected, and where the rest belongs", async ({
    page,
  }) => {
    await startInventory(page);
    await expect(card(page)).toContainText(
      `From ${shelfFirst.callNumber} to ${shelfThird.callNumber}`,
    );
    await scan(page, shelfFirst.barcode);
    await expectCard(page, "Found, 1 of 3", shelfFirst);
    await scan(page, plain.barcode);
    await expectCard(page, "Not expectedBelongs at Main 2nd floor", plain);
  });

  test("the shelf check names a misplaced book's neighbour, and the list says where it goes", async ({
    page,
  }) => {
    await newList(page, "Nature");
    await expect(byId(page, "shelf-check")).not.toBeChecked();
    await tap(page, "shelf-check");
    await scan(page, ...barcodesOf(shelfFirst, shelfThird, shelfSecond));
    await expectCard(page, `Added · MisplacedFiles before ${shelfThird.callNumber}`, shelfSecond);
    await tap(page, "scan-done");
    await expect(byId(page, "entry-row").filter({ hasText: "Goes after" })).toHaveText([
      new RegExp(`${shelfSecond.title}.*Goes after ${shelfFirst.callNumber}`),
    ]);
  });

  test("seeded scans, rescans, presses, sheets and outages lose no scan", async ({
    page,
    context,
  }) => {
    await newList(page, "Stacks");
    await scan(page, UNKNOWN);
    const deed = fc.constantFrom(
      "scan",
      "scan",
      "scan",
      "rescan",
      "star",
      "row",
      "sheet",
      "outage",
      "mend",
    );
    const steps = fc.sample(fc.tuple(deed, fc.noBias(fc.nat(999))), { seed: 1, numRuns: 70 });
    const sheet = page.getByRole("dialog");
    let books = 0;
    for (const [kind, pick] of steps) {
      if (kind === "scan" || kind === "rescan") {
        const barcode = generatedBarcode(kind === "scan" || books === 0 ? books++ : pick % books);
        await scan(page, barcode);
        await expect(sheet).toHaveCount(0);
      } else if (kind === "outage" || kind === "mend") await context.setOffline(kind === "outage");
      else if (await sheet.isVisible()) await page.keyboard.press("Escape");
      else if (kind === "star") await tap(page, "scan-star");
      else if (kind === "row") await byId(page, "scan-row").first().click();
      else await tap(page, "open-scans");
    }
    await context.setOffline(false);
    await expectCount(page, books);
    await expect(byId(page, "attention-count")).toHaveText("1 needs attention");
  });
});

test("with large text on a small phone, a hit shows its verdict and the next book", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await doubleText(page);
  await openDemo(page);
  await importList(page, "Display: classics");
  await tap(page, "find-items");
  await scan(page, NAMED.plain.barcode);
  await expect(byText(page, "Found, 1 of 5")).toBeInViewport();
  await expect(byId(page, "scan-next")).toBeInViewport({ ratio: 0.9 });
});
