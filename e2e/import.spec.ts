import { NAMED } from "@/library/demo/demo-records";
import {
  byId,
  doubleTap,
  expectRows,
  expectText,
  goBack,
  openDemo,
  press,
  rowOf,
  signIn,
  tap,
} from "./support/app";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/test";

const { plain, second } = NAMED;

async function openImport(page, tab) {
  await tap(page, "import-open");
  await press(page, tab, "tab");
}

test.describe("in the demo", () => {
  test.beforeEach(async ({ page }) => {
    await openDemo(page);
    await tap(page, "tile-lists");
  });

  test("a review file is imported with its skipped records named, and a taken name gets a suffix", async ({
    page,
  }) => {
    for (const name of ["Weeding candidates", "Weeding candidates (2)"]) {
      await tap(page, "import-open");
      const row = rowOf(page, "review-file-row", "Weeding candidates");
      await expect(row).toContainText("100 items · No. 12");
      await row.click();
      await expect(page.getByRole("dialog")).toContainText("1 record was skipped:Record i41004991");
      await tap(page, "import-open-list");
      await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
      await expect(byId(page, "list-count")).toHaveText("99 items");
      await goBack(page);
    }
    await expect(byId(page, "list-row")).toHaveCount(2);
  });

  test("the paging list is imported with one copy for each request, from the branch chosen last", async ({
    page,
  }) => {
    await openImport(page, "Paging List");
    await rowOf(page, "branch-row", "Riverside").click();
    await tap(page, "import-branch");
    await rowOf(page, "branch-row", "Main Library").click();
    await expect(byId(page, "import-branch")).toContainText("Main Library");
    await tap(page, "import-paging");
    await expect(page.getByRole("dialog")).toContainText(
      /1 record was skipped:.+No copy on the shelf/,
    );
    await tap(page, "import-open-list");
    await expect(byId(page, "list-count")).toHaveText("4 items");
    await expect(rowOf(page, "entry-row", NAMED.pagedFirstCopy)).toHaveCount(1);
  });

  test("a file's summary names what is unknown and what was skipped", async ({ page }) => {
    await openImport(page, "File");
    const lines = [
      "Title,Label",
      `Emma,${plain.barcode}`,
      "Kim,451",
      "On order,",
      `Ada,${second.barcode}.00`,
    ];
    await chooseFile(page, "import-file", "Shelf 12.csv", lines.join("\r\n"));
    await rowOf(page, "column-row", "Label").click();
    const sheet = page.getByRole("dialog");
    await expect(sheet).toContainText("3 barcodes read1 is unknown to the library:451Row 3");
    await expect(sheet).toContainText("On orderRow 4 · No barcode");
    await tap(page, "file-confirm");
    await expect(page.getByRole("heading", { name: "Shelf 12", exact: true })).toBeVisible();
    await expectRows(page, "entry-row", [plain, second]);
    await expectText(page, "451");
  });

  test("a damaged file, and one without a known barcode, say why and make no list", async ({
    page,
  }) => {
    await openImport(page, "File");
    await chooseFile(page, "import-file", "a.csv", "Barcode,Title\n3.9157E+13,Emma");
    await expectText(page, /^Row 2: a spreadsheet turned the barcode/);
    await chooseFile(page, "import-file", "b.csv", "451\n452");
    await tap(page, "file-confirm");
    await expectText(page, "There is no item to import, so no list was made.");
    await press(page, "Close");
    await goBack(page);
    await expectText(page, /^No lists yet/);
  });

  test("a double tap imports once, and skips neither the summary nor the skipped records", async ({
    page,
  }) => {
    await tap(page, "import-open");
    await doubleTap(page, rowOf(page, "review-file-row", "Weeding candidates"));
    await doubleTap(page, byId(page, "import-open-list"));
    await expect(byId(page, "list-count")).toHaveText("99 items");
    await goBack(page);
    await openImport(page, "File");
    await chooseFile(page, "import-file", "Two.csv", `Title,Label\nEmma,${plain.barcode}`);
    await doubleTap(page, rowOf(page, "column-row", "Label"));
    await doubleTap(page, byId(page, "file-confirm"));
    await expectRows(page, "entry-row", [plain]);
    await goBack(page);
    await expect(byId(page, "list-row")).toHaveCount(2);
  });
});

test("a file's look-up can be cancelled, and the file chosen again", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await tap(page, "tile-lists");
  await openImport(page, "File");
  sierra.fail("hang", { match: /items\/query/, times: 1 });
  await chooseFile(page, "import-file", "One.txt", plain.barcode);
  await expectText(page, "0 of 1");
  await press(page, "Cancel");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await chooseFile(page, "import-file", "One.txt", plain.barcode);
  await tap(page, "file-confirm");
  await expectRows(page, "entry-row", [plain]);
});
