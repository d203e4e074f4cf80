import { expect } from "@playwright/test";
import { wordsFor } from "../../src/i18n/words";
import { NAMED, PATRONS } from "../../src/library/demo/demo-records";
import { byId, byText, newList, press, scan } from "./app";

const UNKNOWN = "39157999999990";

/** Walks through every screen and its states in the demo, and calls `look` with a name at each. */
export async function tour(page, url, language, look) {
  const { t } = wordsFor(language);
  function back() {
    return press(page, t("common.back"));
  }
  function close() {
    return press(page, t("common.close"));
  }
  async function tap(testId) {
    await byId(page, testId).first().click();
  }
  async function at(name, sign) {
    await expect(sign.first()).toBeVisible();
    await look(name);
  }
  const sheet = page.getByRole("dialog");

  async function connect() {
    await page.goto(url);
    await at("connect", byId(page, "connect-demo"));
    await tap("connect-submit");
    await at("connect-errors", page.getByRole("alert"));
    await tap("connect-demo");
    await tap("tile-lists");
    await at("lists-empty", byText(page, t("lists.empty")));
  }

  async function scanning() {
    await newList(page, "Weeding, 2nd floor");
    await at("scanner-empty", byId(page, "scan-count"));
    await scan(
      page,
      ...[NAMED.longTitle, NAMED.second, NAMED.onLoan, NAMED.third, NAMED.plain].map(
        (r) => r.barcode,
      ),
    );
    await expect(byId(page, "scan-count")).toHaveText("5");
    await press(page, t("list.star", { name: NAMED.third.title }));
    await look("scanner");
    await scan(page, NAMED.missing.barcode);
    await at("scanner-attention", byText(page, t("status.missing")));
    await scan(page, NAMED.plain.barcode);
    await at("scanner-duplicate", byText(page, t("problem.alreadyInList")));
    await back();
    await at("list", byId(page, "entry-row"));
    await tap("scan-more");
    await scan(page, NAMED.sharedFirst.barcode, UNKNOWN);
    await at("scanner-unknown", byText(page, t("problem.itemNotFound")));
    await press(page, t("list.choose"));
    await at("choose-item", sheet);
    await close();
    await page.context().setOffline(true);
    await scan(page, NAMED.shelfFirst.barcode);
    await at("scanner-waiting", byText(page, t("problem.unreachable")));
    await back();
    await at("list-waiting", byId(page, "unknown-row"));
    await back();
    await at("lists", byId(page, "list-row"));
    await back();
    await at("home-waiting", byId(page, "continue-list"));
    await press(page, t("sync.title"));
    await at("waiting", byId(page, "job-row"));
    await page.context().setOffline(false);
    await expect(byText(page, t("sync.empty"))).toBeVisible();
    await back();
    await at("home", byId(page, "continue-list"));
  }

  async function lists() {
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
    await at("import", byId(page, "review-file-row"));
    await tap("review-file-row");
    await at("list-imported", byId(page, "entry-row"));
    await back();
    await byId(page, "list-row").filter({ hasText: "Weeding, 2nd" }).click();
    await tap("list-menu");
    await press(page, t("send.title"), "menuitem");
    await at("send", byId(page, "name-field"));
    await tap("name-submit");
    await at("sent", sheet.getByRole("status"));
    await close();
    await tap("list-menu");
    await press(page, t("email.title"), "menuitem");
    await byId(page, "email-recipients").fill("abc@");
    await tap("email-submit");
    await at("email", sheet.getByRole("alert"));
    await close();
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

  async function circulation() {
    await tap("tile-check-in");
    await scan(page, UNKNOWN, NAMED.plain.barcode, NAMED.heldForBranch.barcode);
    await at("check-in", byId(page, "action-card").getByText(NAMED.heldForBranch.title));
    await back();
    await tap("tile-check-out");
    await scan(page, PATRONS.owing.barcode, NAMED.cannotCirculate.barcode, NAMED.second.barcode);
    await at("check-out", byId(page, "action-card").getByText(NAMED.second.title));
    await scan(page, PATRONS.blocked.barcode);
    await at("check-out-doubt", byText(page, t("checkOut.doubt")));
    await back();
    await tap("tile-count-use");
    await scan(page, NAMED.third.barcode, UNKNOWN);
    await at("count-use", byText(page, t("sync.failed")));
    await scan(page, UNKNOWN);
    await at("count-again", sheet);
    await close();
    await back();
    await tap("tile-paging");
    await at("paging-branch", byId(page, "branch-row"));
    await tap("branch-row");
    await tap("paging-check-in");
    await at("paging", byText(page, t("sync.synced")));
    await tap("paging-scan");
    await scan(page, NAMED.pagedSingle.barcode);
    await at("paging-scanner", byId(page, "paging-row"));
    await back();
    await back();
  }

  async function inventory() {
    await tap("tile-inventory");
    await tap("new-inventory");
    await byId(page, "inventory-code").fill("mnnat");
    await at("inventory-new", byId(page, "inventory-start"));
    await tap("inventory-start");
    await scan(page, NAMED.shelfFirst.barcode, NAMED.third.barcode);
    await expect(byId(page, "scan-count")).toHaveText("2");
    await back();
    await at("inventory-result", byId(page, "missing-row"));
    await back();
    await at("inventories", byId(page, "inventory-row"));
    await back();
  }

  async function settings() {
    await tap("tile-settings");
    await at("settings", byId(page, "language"));
    await tap("language");
    await at("language", sheet);
    await close();
    await press(page, "5.0", "tab");
    await tap("sign-out");
    await at("sign-out", sheet);
    await close();
    await back();
    await at("home-gated", byText(page, t("home.needsVersion", { version: "5.2" })));
  }

  for (const part of [connect, scanning, lists, circulation, inventory, settings]) await part();
}

/** Doubles every text, as a phone's largest setting does. A browser's own setting leaves pixels alone. */
export function doubleText(page) {
  return page.addInitScript(() => {
    const sizes = [12, 14, 16, 20, 32].map(
      (size) => `[style*="font-size: ${size}px"] { font-size: ${size * 2}px !important; }`,
    );
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(sizes.join("\n"));
    document.adoptedStyleSheets = [sheet];
  });
}
