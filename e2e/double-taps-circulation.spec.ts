import { NAMED, PATRONS } from "@/library/demo/demo-records";
import {
  barcodesOf,
  byId,
  byText,
  doubleTap,
  expectRows,
  expectText,
  listOf,
  openPaging,
  rowOf,
  scan,
  selectAll,
  signIn,
  tap,
} from "./support/app";
import { expect, test } from "./support/test";

const { plain, second, third, cannotCirculate, pagedForBranch, pagedSingle, pagedThird } = NAMED;

function button(page, name) {
  return page.getByRole("button", { name, exact: true });
}

test.beforeEach(({ page, sierra }) => signIn(page, sierra));

test("a paging row that grows rests the button that it pushes down", async ({ page, sierra }) => {
  await openPaging(page);
  const [growing, below] = [pagedForBranch, pagedSingle].map((record) =>
    rowOf(page, "paging-row", record).getByTestId("paging-check-in"),
  );
  await expect(below).toBeEnabled();
  const { y } = await below.boundingBox();
  const watch = await below.evaluateHandle((element) => {
    const seen = { rested: false };
    new MutationObserver(() => (seen.rested ||= element.ariaDisabled === "true")).observe(element, {
      attributes: true,
    });
    return seen;
  });
  sierra.changeItem(pagedForBranch.barcode, { status: "inTransit" });
  await growing.click();
  await expectText(page, /already in transit/);
  await expect.poll(() => watch.jsonValue()).toEqual({ rested: true });
  expect((await below.boundingBox()).y).toBeGreaterThan(y);
  await expect(below).toBeEnabled();
});

for (const gap of [150, 330]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    test("pick one title offline, move no row, and take one pick back", async ({
      page,
      context,
      sierra,
    }) => {
      // Playwright scrolls whatever it can while it waits for a resting button.
      await page.setViewportSize({ width: 390, height: 1000 });
      await openPaging(page);
      const [first, next, below] = [pagedForBranch, pagedSingle, pagedThird].map((record) =>
        rowOf(page, "paging-row", record),
      );
      await expect(below.getByTestId("paging-check-in")).toBeEnabled();
      const place = await below.boundingBox();
      await context.setOffline(true);
      await doubleTap(page, first.getByTestId("paging-check-in"), gap);
      await expectText(page, "Cannot reach server");
      await expectText(page, "1 of 4 picked");
      await doubleTap(page, next.getByTestId("paging-check-in"), gap);
      await expectText(page, "2 of 4 picked");
      expect(await below.boundingBox()).toEqual(place);

      await doubleTap(page, next.getByTestId("paging-take-back"), gap);
      await expect(next.getByTestId("paging-check-in")).toBeEnabled();
      await context.setOffline(false);
      await expect(first).toContainText("PickedSynced");
      await expectText(page, "1 of 4 picked");
      expect(await below.boundingBox()).toEqual(place);
      expect(sierra.sent(/^DELETE/)).toHaveLength(1);
    });

    test("pass no step of a list check-in", async ({ page, sierra }) => {
      await listOf(page, "Cart", barcodesOf(plain, second, third));
      await selectAll(page);
      await doubleTap(page, button(page, "Check in"), gap);
      await expect(byId(page, "confirm")).toBeEnabled();
      expect(sierra.sent(/^DELETE/)).toEqual([]);

      await doubleTap(page, byId(page, "confirm"), gap);
      await expect(button(page, "Done")).toBeEnabled();
      await expectText(page, "Checked in 3 of 3");
      await doubleTap(page, button(page, "Done"), gap);
      await expect(byId(page, "scan-more")).toBeEnabled();
      await expectRows(page, "entry-row", [plain, second, third]);
      await expect(byId(page, "barcode-field")).toHaveCount(0);
    });

    test("stop a list check-in, and leave its cards", async ({ page, sierra }) => {
      await listOf(page, "Cart", barcodesOf(plain, second, third));
      await selectAll(page);
      await button(page, "Check in").click();
      await expect(byId(page, "confirm")).toBeEnabled();
      sierra.settings.delayMs = 300;
      await tap(page, "confirm");
      await expectText(page, "Checked in 1 of 3");
      await doubleTap(page, button(page, "Stop"), gap);
      await expect(button(page, "Done")).toBeEnabled();
      await expectText(page, /^Stopped/);
      await expect(byId(page, "action-card")).toHaveCount(sierra.sent(/^DELETE/).length);
    });

    test("give Check Out one answer, and close no refusal", async ({ page, sierra }) => {
      await tap(page, "tile-check-out");
      await scan(page, ...barcodesOf(PATRONS.clear, PATRONS.owing));
      await doubleTap(page, button(page, "Same patron"), gap);
      await expect(byText(page, /Whose turn/)).toHaveCount(0);
      await expect(byId(page, "patron")).toContainText(PATRONS.clear.name);

      await scan(page, PATRONS.owing.barcode);
      await doubleTap(page, button(page, "Next patron"), gap);
      await expect(button(page, "Done")).toBeEnabled();
      await expect(byId(page, "patron")).toContainText(PATRONS.owing.name);

      sierra.settings.delayMs = 300;
      await scan(page, cannotCirculate.barcode);
      await doubleTap(page, button(page, "Done"), gap);
      await expect(button(page, "Dismiss")).toBeEnabled();
      await expectRows(page, "action-card", [cannotCirculate]);
    });
  });
}
