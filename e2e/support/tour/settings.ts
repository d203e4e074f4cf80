import { NAMED } from "../../../src/library/demo/demo-records";
import { byId, byText, press, scan } from "../app";

export async function settings({ page, t, at, tap, back, close, sheet }) {
  await tap("tile-settings");
  await at("settings", byId(page, "language"));
  await tap("language");
  await at("language", sheet);
  await close();
  await press(page, t("settings.demoOffline"), "switch");
  await back();
  await tap("tile-count-use");
  await scan(page, NAMED.third.barcode);
  await back();
  await tap("tile-settings");
  await tap("switch-user");
  await at("switch-user", sheet);
  await close();
  await press(page, t("settings.demoOffline"), "switch");
  await press(page, "5.0", "tab");
  await tap("sign-out");
  await at("sign-out", sheet);
  await close();
  await back();
  await at("home-gated", byText(page, t("home.needsVersion", { version: "5.2" })));
}
