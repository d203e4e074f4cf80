import { NAMED } from "@/library/demo/demo-records";
import { byId, press } from "../app";
import { chooseFile } from "../files";

const { plain, second, sharedFirst } = NAMED;
const ROWS = [
  `Emma,${plain.barcode},x`,
  `Kim,${second.barcode},`,
  "Lost,451,",
  `Two,${sharedFirst.barcode},`,
  "On order,,",
];

/** From Home and back. */
export async function files({ page, t, at, tap, back, close, sheet }) {
  async function menu(title) {
    await tap("list-menu");
    await press(page, t(title), "menuitem");
  }
  await tap("tile-lists");
  await tap("import-open");
  await at("import", byId(page, "review-file-row"));
  await byId(page, "review-file-row").filter({ hasText: "Weeding candidates" }).click();
  await at("import-skipped", byId(page, "import-open-list"));
  await tap("import-open-list");
  await at("list-imported", byId(page, "entry-row"));
  await back();

  await tap("import-open");
  await press(page, t("file.tab"), "tab");
  await chooseFile(page, "import-file", "Damaged.csv", "3.9157E+13");
  await at("import-file", page.getByRole("alert"));
  const lines = ["Shelf 12", `A,B,${t("share.starHeading")}`, ...ROWS];
  await chooseFile(page, "import-file", "Shelf 12.csv", lines.join("\n"));
  await at("file-column", byId(page, "column-row"));
  await byId(page, "column-row").nth(1).click();
  await at("file-summary", byId(page, "file-confirm"));
  await tap("file-confirm");

  await menu("share.title");
  await at("share", byId(page, "save-csv"));
  await close();
  await page.getByRole("tab", { name: t("list.starred") }).click();
  await menu("email.title");
  await byId(page, "email-recipients").fill("abc@");
  await tap("email-submit");
  await at("email", sheet.getByRole("alert"));
  await byId(page, "email-recipients").fill("desk@example.org");
  await tap("email-submit");
  await at("email-sent", sheet.getByText(t("email.sent"), { exact: true }));
  await close();
  await menu("send.title");
  await at("send", byId(page, "name-field"));
  await tap("name-submit");
  await at("sent", sheet.getByRole("button", { name: t("common.done") }));
  await close();
  await back();
  await back();
}
