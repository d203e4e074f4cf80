import { expect } from "@playwright/test";
import { byId, rowOf, tap } from "./app";

/** From Home to the list that a review file becomes. */
export async function importList(page, name) {
  await tap(page, "tile-lists");
  await tap(page, "import-open");
  await rowOf(page, "review-file-row", name).click();
}

export async function search(page, words) {
  await tap(page, "search-open");
  await byId(page, "list-search").fill(words);
}

/** The texts of the entries that show whole, from the top. */
export function entriesInView(page) {
  return byId(page, "entry-row").evaluateAll((rows) => {
    const view = rows[0]?.closest("[tabindex='0']:not([data-testid])").getBoundingClientRect();
    return rows
      .map((row) => ({ text: row.textContent, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.top >= view.top - 1 && box.bottom <= view.bottom + 1)
      .sort((one, other) => one.box.top - other.box.top)
      .map(({ text }) => text);
  });
}

export async function startShelfCheck(page) {
  await tap(page, "shelf-check");
  await expect(byId(page, "shelf-check")).toBeChecked();
}
