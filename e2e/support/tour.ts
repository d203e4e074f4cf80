import { expect } from "@playwright/test";
import { wordsFor } from "../../src/i18n/words";
import { byId, press } from "./app";
import { circulation } from "./tour/circulation";
import { connect } from "./tour/connect";
import { files } from "./tour/files";
import { inventory } from "./tour/inventory";
import { lists } from "./tour/lists";
import { scanning } from "./tour/scanning";
import { settings } from "./tour/settings";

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

  const steps = { page, url, t, look, at, tap, back, close, sheet };
  for (const part of [connect, scanning, lists, files, circulation, inventory, settings])
    await part(steps);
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
