import { openCarrel } from "@/carrel/carrel";
import { openDemoLibrary } from "@/library/demo/demo-library";
import { NAMED } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { createList } from "@/lists/list-edits";
import { saveScan } from "@/lists/scan";
import { Disk } from "../tests/support/disk";
import {
  barcodesOf,
  byId,
  doubleTap,
  expectRows,
  expectText,
  goBack,
  listOf,
  newList,
  openDemo,
  openPaging,
  press,
  restart,
  rowOf,
  scan,
  setDemo,
  signIn,
  tap,
} from "./support/app";
import { expect, test } from "./support/test";

const { plain, second, third, pagedSingle, sharedFirst } = NAMED;
const OFFLINE = "Act as if there is no connection";

function removeButton(page, record) {
  return rowOf(page, "job-row", record).getByRole("button", { name: "Remove" });
}

async function waitingScans(page, ...records) {
  await openDemo(page);
  await setDemo(page, OFFLINE);
  await newList(page, "Stacks");
  await scan(page, ...barcodesOf(...records));
  await expectText(page, new RegExp(`${records.length} .*waiting`));
}

for (const gapMs of [150, 330]) {
  test(`two taps on Remove, ${gapMs} ms apart, remove one job`, async ({ page }) => {
    await waitingScans(page, plain, second, third);
    await page.goto("/waiting");
    await doubleTap(page, removeButton(page, plain.barcode), gapMs);
    await removeButton(page, second.barcode).tap({ trial: true });
    await expectRows(page, "job-row", [`${second.barcode}Waiting`, `${third.barcode}Waiting`]);
  });

  test(`two taps on Sign out, ${gapMs} ms apart, only ask`, async ({ page }) => {
    await openDemo(page);
    await listOf(page, "Stacks", [plain.barcode]);
    await page.goto("/settings");
    await doubleTap(page, byId(page, "sign-out"), gapMs);
    await byId(page, "confirm").tap({ trial: true });
    await expect(page.getByRole("dialog")).toContainText("1 list will be deleted:Stacks");
  });
}

test("a waiting pick shows its title, and once removed is never sent", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await openPaging(page);
  await page.context().setOffline(true);
  await rowOf(page, "paging-row", pagedSingle).getByTestId("paging-check-in").click();
  await goBack(page);
  await press(page, "Waiting work");
  await expectText(page, "Cannot reach server");
  await removeButton(page, pagedSingle).click();
  await expectText(page, "Nothing is waiting.");
  await page.context().setOffline(false);
  await restart(page);
  await tap(page, "tile-paging");
  await expect(rowOf(page, "paging-row", pagedSingle).getByTestId("paging-check-in")).toBeEnabled();
  expect(sierra.sent(/^DELETE/)).toEqual([]);
});

test("a job that is on its way is not shown as removed", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await tap(page, "tile-count-use");
  sierra.fail("hang", { match: /^PUT/ });
  await scan(page, plain.barcode);
  await expect.poll(() => sierra.sent(/^PUT/).length).toBe(1);
  await goBack(page);
  await press(page, "Waiting work");
  await removeButton(page, plain).click();
  await expectText(page, "That was already on its way to the server, so it was not removed.");
  await expectRows(page, "job-row", [plain]);
});

test("a use of a shared barcode is settled from Waiting work", async ({ page }) => {
  await openDemo(page);
  await tap(page, "tile-count-use");
  await scan(page, sharedFirst.barcode);
  await expect(byId(page, "item-choice").first()).toBeVisible();
  await page.goto("/waiting");
  await expect(byId(page, "job-row")).toContainText("Choose item");
  await byId(page, "item-choice").first().click();
  await expectText(page, "Nothing is waiting.");
});

test("a notice that comes moves no row", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await newList(page, "Stacks");
  sierra.fail("hang");
  await scan(page, plain.barcode);
  await expect.poll(() => sierra.sent(/items\/query/).length).toBeGreaterThan(0);
  await page.clock.install();
  await page.goto("/waiting");
  await expectRows(page, "job-row", [plain.barcode]);
  const before = await byId(page, "job-row").boundingBox();
  await page.clock.fastForward(16_000);
  await expectText(page, "Cannot reach server");
  await expectText(page, "The server takes too long to answer.");
  expect(await byId(page, "job-row").boundingBox()).toEqual(before);
});

test("Switch user says what is still unsent, and keeps it", async ({ page }) => {
  await waitingScans(page, plain, second);
  await page.goto("/settings");
  await tap(page, "sign-out");
  await page.getByRole("dialog").getByRole("button", { name: "Switch user" }).click();
  await expect(page.getByRole("dialog")).toContainText("Some work is still waiting");
  await expect(page.getByRole("dialog")).toContainText("Scans2 waiting");
  await tap(page, "confirm");
  await tap(page, "connect-demo");
  await press(page, "Waiting work");
  await expectRows(page, "job-row", barcodesOf(plain, second));
});

/** What the demo has stored after so many scans with no connection. */
async function storedBacklog(count) {
  const disk = new Disk([
    ["connection", JSON.stringify({ signedInTo: "demo", server: null })],
    ["preferences", JSON.stringify({ demoOffline: true })],
  ]);
  const library = await openDemoLibrary({
    storage: new Disk(),
    storageKey: "demo",
    conditions: () => ({ reachable: false }),
  });
  const carrel = await openCarrel(disk, "demo/", library);
  const listId = await createList(carrel.lists, "Stacks");
  for (let n = 0; n < count; n += 1) await saveScan(carrel.lists, listId, [generatedBarcode(n)]);
  await carrel.close();
  return [...disk.values];
}

test("5,000 jobs are drawn a screen at a time, and drain with the screen awake", async ({
  page,
}) => {
  test.slow();
  await page.addInitScript(() => {
    window.locks = { taken: 0, released: 0 };
    navigator.wakeLock.request = async () => {
      window.locks.taken += 1;
      return { release: async () => void (window.locks.released += 1) };
    };
  });
  await page.goto("/");
  await expect(byId(page, "connect-demo")).toBeVisible();
  await page.evaluate(
    async (pairs) => {
      const opening = indexedDB.open("library-inventory-worklist");
      await new Promise((resolve) => opening.addEventListener("success", resolve));
      const writing = opening.result.transaction("values", "readwrite");
      for (const [key, value] of pairs) writing.objectStore("values").put(value, key);
      await new Promise((resolve) => writing.addEventListener("complete", resolve));
    },
    await storedBacklog(5000),
  );

  await page.goto("/waiting");
  await removeButton(page, generatedBarcode(1)).click();
  await expectText(page, "Scans · 4,999");
  expect(await byId(page, "job-row").count()).toBeLessThan(40);
  await goBack(page);
  await setDemo(page, OFFLINE);
  await expect
    .poll(() => page.evaluate(() => window.locks), { timeout: 90_000 })
    .toEqual({ taken: 1, released: 1 });
  await page.goto("/waiting");
  await expectText(page, "Nothing is waiting.");
});
