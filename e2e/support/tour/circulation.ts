import { NAMED, PATRONS } from "../../../src/library/demo/demo-records";
import { byId, byText, scan } from "../app";

const UNKNOWN = "39157999999990";

export async function circulation({ page, t, at, tap, back }) {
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
  await scan(page, UNKNOWN);
  await at("count-use", byText(page, t("sync.failed")));
  await scan(page, NAMED.third.barcode, NAMED.third.barcode);
  await at("count-again", byText(page, t("countUse.againTitle")));
  await scan(page, NAMED.sharedFirst.barcode);
  await at("count-choose", byId(page, "item-choice"));
  await back();
  await tap("tile-paging");
  await at("paging-branch", byId(page, "branch-row"));
  await tap("branch-row");
  await tap("paging-check-in");
  await at("paging", byText(page, t("sync.synced")));
  await tap("paging-scan");
  await scan(page, NAMED.pagedSingle.barcode);
  await at("paging-scanner", byId(page, "paging-row"));
  await scan(page, UNKNOWN);
  await at("paging-refused", byText(page, t("problem.notPaged")));
  await back();
  await back();
}
