import { NAMED } from "../src/library/demo/demo-records";
import { barcodesOf, breakMethod, expectText, listOf, openDemo, press } from "./support/app";
import { restart, storedValues, tap } from "./support/app";
import { expect, test } from "./support/test";

test("a list is deleted for good while the browser refuses every write", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "Weeding", barcodesOf(NAMED.plain));
  await restart(page);
  await tap(page, "tile-lists");
  expect(JSON.stringify(await storedValues(page))).toContain(NAMED.plain.title);
  await breakMethod(page, "IDBObjectStore", "put");
  await press(page, "Actions for Weeding");
  await press(page, "Delete", "menuitem");
  await tap(page, "confirm");
  await expectText(page, /^No lists yet/);
  expect(JSON.stringify(await storedValues(page))).not.toContain(NAMED.plain.title);
  await page.reload();
  await expectText(page, /^No lists yet/);
});
