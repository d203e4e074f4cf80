import { expect } from "@playwright/test";
import { NAMED } from "../../../src/library/demo/demo-records";
import { barcodesOf, byId, press, rowOf, scan } from "../app";
import { startShelfCheck } from "../lists";

const { plain, second, third, onLoan, firstVolume } = NAMED;

/** From Home and back. */
export async function lists({ page, t, at, tap, back, close, sheet }) {
  async function menu(label) {
    await tap("list-menu");
    await press(page, t(label), "menuitem");
  }
  await tap("home-new-list");
  await at("new-list", byId(page, "name-field"));
  await close();
  await tap("tile-lists");
  await tap("sort-lists");
  await at("sort", sheet);
  await close();
  await press(page, t("lists.actionsFor", { name: "Weeding, 2nd floor" }));
  await at("list-menu", sheet);
  await press(page, t("common.delete"), "menuitem");
  await at("delete-list", byId(page, "confirm"));
  await close();

  await tap("import-open");
  await rowOf(page, "review-file-row", "Display: classics").click();
  await tap("find-items");
  await startShelfCheck(page);
  await scan(page, ...barcodesOf(firstVolume, plain, third, second));
  await expect(byId(page, "scan-result")).toContainText(second.title);
  await back();
  await tap("list-order");
  await at("list-found", byId(page, "location-heading"));
  await press(page, t("list.toMove"), "tab");
  await at("list-to-move", byId(page, "entry-row"));
  await menu("list.restart");
  await at("restart-finding", byId(page, "confirm"));
  await close();
  await press(page, t("list.all"), "tab");
  await tap("search-open");
  await byId(page, "list-search").fill(onLoan.title);
  await at("list-search", rowOf(page, "entry-row", onLoan));
  await rowOf(page, "entry-row", onLoan).click();
  await at("item", sheet.getByText(t("item.live")));
  await tap("item-remove");
  await at("list-removed", byId(page, "restore"));
  await tap("restore");
  await tap("search-close");

  await tap("select");
  await tap("select-all");
  await at("select", byId(page, "move"));
  await tap("move");
  await at("move", byId(page, "move-target"));
  await close();
  await tap("check-in");
  await at("list-check-in", byId(page, "away-row"));
  await tap("confirm");
  await at("list-checked-in", page.getByRole("button", { name: t("common.done") }));
  await back();
  await back();
  await back();
}
