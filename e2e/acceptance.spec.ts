import { en } from "@/i18n/resources/en";
import { fi } from "@/i18n/resources/fi";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import {
  barcodesOf,
  byId,
  byText,
  expectRows,
  expectText,
  goBack,
  inventoryGroup,
  listMenu,
  listOf,
  newList,
  openDemo,
  openList,
  openPaging,
  press,
  rowOf,
  scan,
  setDemo,
  signIn,
  startInventory,
  submitName,
  tap,
} from "./support/app";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const { plain, second, third, shelfFirst, shelfSecond, shelfThird } = NAMED;

test("check 1: Empty start", async ({ page }) => {
  await openDemo(page);
  await tap(page, "tile-lists");
  await expectText(page, "No lists yet. Tap + to scan items.");
  await newList(page, "Damaged");
  await goBack(page);
  await goBack(page);
  await expect(byId(page, "list-row")).toHaveText([/^Damaged0 items · Scanned · \w+ \d+, \d{4}$/]);
  await expect(byText(page, /No lists yet/)).toHaveCount(0);
});

test("check 3: Sorting", async ({ page }) => {
  await openDemo(page);
  for (const [name, length] of Object.entries({ A: 5, B: 2, C: 9 })) {
    await listOf(
      page,
      name,
      Array.from({ length }, (_, n) => generatedBarcode(n)),
    );
    await goBack(page);
  }
  await tap(page, "sort-lists");
  await press(page, "Item count", "radio");
  await press(page, "Descending", "radio");
  await press(page, "Close");
  await expectRows(page, "list-row", ["C9 items", "A5 items", "B2 items"]);
});

test("check 4: Moving entries", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "A", barcodesOf(plain, second, third, shelfFirst));
  await press(page, `Star ${second.title}`);
  await tap(page, "select");
  for (const record of [second, third]) await rowOf(page, "entry-row", record).click();
  await tap(page, "move");
  await submitName(page, "D");
  await expectText(page, "Moved 2 entries to “D”.");
  await expect(byId(page, "list-count")).toHaveText("2 items");
  await expectRows(page, "entry-row", [plain, shelfFirst]);
  await openList(page, "D");
  await expectRows(page, "entry-row", [second, third]);
  await press(page, "Starred", "tab");
  await expectRows(page, "entry-row", [second]);
});

test("check 5: Sending to the server", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "A", barcodesOf(plain, second, third));
  await listMenu(page, "Send to system");
  await submitName(page, "Weeding");
  const shown = await page
    .getByRole("dialog")
    .getByText(/^Review file id: \d+$/)
    .textContent();
  await openList(page, "A");
  await expect(byId(page, "list-count")).toHaveText(`3 items · ${shown}`);
  await goBack(page);
  await tap(page, "import-open");
  await expect(rowOf(page, "review-file-row", "Weeding3 items")).toBeVisible();
});

const LIBRARIES = {
  "on the demo": async (page, _sierra, version) => {
    await openDemo(page);
    if (version) await setDemo(page, version, "tab");
  },
  "over HTTP": async (page, sierra, version) => {
    if (version) sierra.settings.version = version;
    await signIn(page, sierra);
  },
};

for (const [where, open] of Object.entries(LIBRARIES)) {
  test.describe(where, () => {
    test("check 6: Version gating", async ({ page, sierra }) => {
      await open(page, sierra, "5.1");
      await expect(byId(page, "tile-inventory")).toBeDisabled();
      await expect(byId(page, "tile-inventory")).toContainText("Needs server version 5.2");
      await expect(byId(page, "tile-paging")).toHaveText("Paging List");
      await openPaging(page);
    });

    test("check 7: Paging list offline", async ({ page, context, sierra }) => {
      await open(page, sierra);
      await openPaging(page);
      await context.setOffline(true);
      const row = rowOf(page, "paging-row", NAMED.pagedForBranch);
      await row.getByTestId("paging-check-in").click();
      await expect(row).toContainText("PickedPending");
      await expectText(page, "1 of 4 picked");
      await expectText(page, "Cannot reach server");
      await context.setOffline(false);
      await expect(row).toContainText("PickedSynced");
      await expect(row).toContainText(/transit to Riverside/);
    });

    test("check 8: Check-in routing", async ({ page, sierra }) => {
      await open(page, sierra);
      await tap(page, "tile-check-in");
      await scan(page, ...barcodesOf(NAMED.onLoan, NAMED.heldForBranch));
      const held = rowOf(page, "action-card", NAMED.heldForBranch);
      await expect(held).toContainText("Hold for patron: transit to Riverside");
      await expect(rowOf(page, "action-card", NAMED.onLoan)).toContainText(
        "Shelve at Main 2nd floor",
      );
    });

    test("check 9: Refused checkout", async ({ page, sierra }) => {
      await open(page, sierra);
      await tap(page, "tile-check-out");
      await scan(page, PATRONS.blocked.barcode);
      await expect(byId(page, "patron")).toContainText(`${PATRONS.blocked.name}Blocked`);
      await scan(page, plain.barcode);
      const card = rowOf(page, "action-card", plain);
      await expect(card).toContainText("Patron is blocked: fines are over the limit");
      await expect(card).not.toContainText("Due");
      await press(page, "Done");
      await scan(page, ...barcodesOf(PATRONS.clear, plain));
      await expect(card).toContainText(/Due \w+ \d+, \d{4}/);
    });

    test("check 10: Inventory", async ({ page, sierra }) => {
      await open(page, sierra);
      await startInventory(page);
      await scan(page, ...barcodesOf(shelfFirst, plain));
      await expect(byId(page, "scan-count")).toHaveText("2");
      await goBack(page);
      await expectRows(page, "missing-row", [shelfSecond, shelfThird]);
      await inventoryGroup(page, "Found");
      await expectRows(page, "found-row", [shelfFirst]);
      await inventoryGroup(page, "Not expected");
      await expectRows(page, "unexpected-row", [plain]);
    });
  });
}

test("check 11: Email validation", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "A", [plain.barcode]);
  await listMenu(page, "Email");
  await byId(page, "email-recipients").fill("abc@, desk@example.org");
  await tap(page, "email-submit");
  await expect(page.getByRole("alert")).toHaveText("Not a valid address: abc@");
  await byId(page, "email-recipients").fill("abc@example.org, desk@example.org");
  await tap(page, "email-submit");
  await expect(page.getByRole("dialog").getByRole("status")).toHaveText("Sent");
});

function textsOf(resource) {
  return typeof resource === "string" ? [resource] : Object.values(resource).flatMap(textsOf);
}

test("check 12: Language", async ({ page }) => {
  test.slow();
  await openDemo(page);
  await tap(page, "tile-settings");
  await tap(page, "language");
  await press(page, "Suomi", "radio");
  await expect(page.getByRole("heading", { name: fi.home.settings })).toBeVisible();
  await tap(page, "switch-user");
  await expect(byId(page, "connect-demo")).toHaveText(fi.connect.demo);

  const finnish = textsOf(fi);
  const english = textsOf(en)
    .filter((text) => !finnish.includes(text))
    .map((text) => text.replace(/%\{\w+\}/g, "\0").replace(/[.*+?^$()|[\]\\]/g, "\\$&"))
    .map((text) => new RegExp(`^${text.replaceAll("\0", ".+")}$`));
  await tour(page, "/", "fi", async (screen) => {
    const shown = await page.evaluate(() => [
      ...document.body.innerText.split("\n"),
      ...[...document.querySelectorAll("[aria-label]")].map((element) => element.ariaLabel),
    ]);
    const inEnglish = shown.filter(
      (line) => !/ of \D/.test(line) && english.some((text) => text.test(line)),
    );
    expect.soft(inEnglish, screen).toEqual([]);
    expect
      .soft(
        shown.some((line) => finnish.includes(line)),
        screen,
      )
      .toBe(true);
  });
});
