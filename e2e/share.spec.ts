import { NAMED } from "@/library/demo/demo-records";
import {
  barcodesOf,
  byId,
  byText,
  doubleTap,
  expectRows,
  expectText,
  goBack,
  listMenu,
  listOf,
  newList,
  openDemo,
  press,
  restart,
  scan,
  selectAll,
  setDemo,
  signIn,
  tap,
} from "./support/app";
import { chooseFile, download } from "./support/files";
import { expect, test } from "./support/test";

const { plain, second, third, sharedFirst, shortBarcode } = NAMED;

/** Three entries, of which the last is starred, an unknown barcode and a shared one. */
async function mixedList(page) {
  await newList(page, "Cart");
  await scan(page, "NOPE1", ...barcodesOf(sharedFirst, plain, second, third));
  await expect(byId(page, "scan-count")).toHaveText("3");
  await goBack(page);
  await press(page, `Star ${third.title}`);
  await expect(page.getByRole("button", { name: `Remove star from ${third.title}` })).toBeVisible();
}

function showStarred(page) {
  return page.getByRole("tab", { name: "Starred" }).click();
}

test("Send takes what the screen shows, counts what is left out, and offers the whole list", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await mixedList(page);
  await showStarred(page);
  const sheet = page.getByRole("dialog");
  async function sent() {
    await tap(page, "name-submit");
    const { text } = await download(page, "share-query");
    await press(page, "Close");
    return JSON.parse(text).queries[0].expr.operands;
  }
  await listMenu(page, "Send to system");
  await expect(sheet.getByRole("radio", { checked: true })).toContainText("1 of 3");
  await expect(sheet).toContainText("1 unknown barcode is not included.");
  await expect(sheet).toContainText("1 scan has no item chosen and is not included.");
  expect(await sent()).toEqual([third.barcode]);
  await listMenu(page, "Send to system");
  await press(page, "The whole list: 3 items", "radio");
  expect(await sent()).toEqual(barcodesOf(plain, second, third));
});

test("Email offers the CSV file, and never says sent, where the server sends no mail", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await listOf(page, "Cart", [shortBarcode.barcode]);
  await listMenu(page, "Email");
  const before = await download(page, "save-csv");
  await byId(page, "email-recipients").fill("desk@example.org");
  await tap(page, "email-submit");
  await expectText(page, /^No mail app can take the list here/);
  await expect(byText(page, "Sent")).toHaveCount(0);
  expect(await download(page, "save-csv")).toEqual(before);
  expect(before.name).toBe("Cart.csv");
  expect(before.text.trim().split("\r\n")).toEqual([
    '"Title","Call number","Location","Barcode","Author","Status","Star","Found"',
    expect.stringMatching(
      /^"Walden","818.303 THO","Riverside adult","0000451\t","Thoreau.*","Available","",""$/,
    ),
  ]);
});

test.describe("in the demo", () => {
  test.beforeEach(({ page }) => openDemo(page));

  test("a shared CSV file comes back with its star and its unknown barcode", async ({ page }) => {
    await mixedList(page);
    await listMenu(page, "Share file");
    await expectText(page, "1 unknown barcode is only in the CSV file.");
    expect(await download(page, "save-barcodes")).toEqual({
      name: "Cart.txt",
      text: `${barcodesOf(plain, second, third).join("\r\n")}\r\n`,
    });
    const { name, text } = await download(page, "save-csv");
    await restart(page);
    await tap(page, "tile-lists");
    await tap(page, "import-open");
    await press(page, "File", "tab");
    await chooseFile(page, "import-file", name, text);
    await tap(page, "file-confirm");
    await expectRows(page, "entry-row", [plain, second, third]);
    await expectText(page, "NOPE1");
    await showStarred(page);
    await expectRows(page, "entry-row", [third]);
  });

  test("a double tap makes one review file and one shared file, and leaves the id on the screen", async ({
    page,
  }) => {
    await listOf(page, "Cart", [plain.barcode]);
    const sheet = page.getByRole("dialog");
    for (const id of [101, 102]) {
      await listMenu(page, "Send to system");
      await doubleTap(page, byId(page, "name-submit"));
      await expect(sheet).toContainText(`Review file id: ${id}`);
      await press(page, "Done");
    }
    const downloads = [];
    page.on("download", (file) => downloads.push(file.suggestedFilename()));
    await listMenu(page, "Share file");
    await doubleTap(page, byId(page, "save-csv"));
    await download(page, "save-barcodes");
    expect(downloads).toEqual(["Cart.csv", "Cart.txt"]);
  });

  test("a double tap queues one mail, and leaves its outcome on the screen", async ({ page }) => {
    await setDemo(page, "Mail fails");
    await listOf(page, "Cart", [plain.barcode]);
    await listMenu(page, "Email");
    await byId(page, "email-recipients").fill("desk@example.org");
    await doubleTap(page, byId(page, "email-submit"));
    await expect(page.getByRole("dialog")).toContainText("The mail server refused the message");
    await press(page, "Done");
    await page.goto("/waiting");
    await expect(byId(page, "job-row")).toHaveCount(1);
  });
});

test("select mode sends only what is ticked, and the choice holds while it is sent", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await mixedList(page);
  await selectAll(page);
  await listMenu(page, "Share file");
  await press(page, "The whole list: 3 items", "radio");
  await expectText(page, "1 unknown barcode is only in the CSV file.");
  await press(page, "Close");
  await tap(page, "select-all");
  await listMenu(page, "Send to system");
  await expect(page.getByRole("radio", { checked: true })).toHaveText("Only 0 of 3");
  await press(page, "The whole list: 3 items", "radio");
  sierra.settings.delayMs = 1500;
  await tap(page, "name-submit");
  await expect(page.getByRole("radio", { name: "Only 0 of 3" })).toBeDisabled();
  await expectText(page, "It holds 3 items.");
});

test("an address's error goes when the address is edited", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "Cart", [plain.barcode]);
  await listMenu(page, "Email");
  await byId(page, "email-recipients").fill("abc@");
  await tap(page, "email-submit");
  await expectText(page, "Not a valid address: abc@");
  await expect(byId(page, "email-recipients")).toBeFocused();
  await byId(page, "email-recipients").fill("abc@example.org");
  await expect(page.getByRole("alert")).toHaveCount(0);
});
