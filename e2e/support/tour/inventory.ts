import { expect } from "@playwright/test";
import { NAMED } from "../../../src/library/demo/demo-records";
import { byId, scan } from "../app";

export async function inventory({ page, at, tap, back }) {
  await tap("tile-inventory");
  await tap("new-inventory");
  await byId(page, "inventory-code").fill("mnnat");
  await at("inventory-new", byId(page, "inventory-start"));
  await tap("inventory-start");
  await scan(page, "NOPE", NAMED.shelfFirst.barcode, NAMED.third.barcode);
  await expect(byId(page, "scan-count")).toHaveText("2");
  await back();
  await at("inventory-result", byId(page, "missing-row"));
  await tap("inventory-send");
  await at("inventory-send", byId(page, "confirm"));
  await tap("confirm");
  await page.getByRole("tab").last().click();
  await at("inventory-sent", byId(page, "unexpected-row"));
  await back();
  await at("inventories", byId(page, "inventory-row"));
  await back();
}
