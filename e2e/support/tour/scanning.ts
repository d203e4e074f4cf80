import { expect } from "@playwright/test";
import { NAMED } from "../../../src/library/demo/demo-records";
import { byId, byText, newList, press, scan } from "../app";

const UNKNOWN = "39157999999990";

export async function scanning({ page, t, look, at, tap, back, close, sheet }) {
  await newList(page, "Weeding, 2nd floor");
  await at("scanner-empty", byId(page, "scan-count"));
  await scan(
    page,
    ...[NAMED.longTitle, NAMED.second, NAMED.onLoan, NAMED.third, NAMED.plain].map(
      (r) => r.barcode,
    ),
  );
  await expect(byId(page, "scan-count")).toHaveText("5");
  await tap("scan-star");
  await look("scanner");
  await scan(page, NAMED.missing.barcode);
  await at("scanner-attention", byId(page, "scan-result").getByText(t("status.missing")));
  await scan(page, NAMED.plain.barcode);
  await at("scanner-duplicate", byText(page, t("problem.alreadyInList")));
  await back();
  await at("list", byId(page, "entry-row"));
  await tap("find-items");
  await at("find-empty", byId(page, "scan-next"));
  await scan(page, NAMED.shelfThird.barcode, NAMED.longTitle.barcode);
  await at("find", byId(page, "scan-row"));
  await back();
  await tap("scan-more");
  await scan(page, NAMED.sharedFirst.barcode, UNKNOWN);
  await at("scanner-unknown", byText(page, t("problem.itemNotFound")));
  await press(page, t("list.choose"));
  await at("choose-item", byId(page, "item-choice"));
  await tap("open-scans");
  await at("open-scans", sheet);
  await close();
  await tap("shelf-check");
  await scan(page, NAMED.boundWith.barcode, NAMED.withMessage.barcode, NAMED.withHold.barcode);
  await at("scanner-misplaced", byId(page, "scan-result").getByText(t("scanner.misplaced")));
  await tap("scan-undo");
  await at("scanner-undone", byId(page, "scan-restore"));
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
