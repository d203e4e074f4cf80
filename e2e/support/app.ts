import { expect } from "@playwright/test";
import { CREDENTIALS } from "../../simulator/state";

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-US" };

/** Screens under the top one stay in the page, so steps look only at what can be seen. */
export function byId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function byText(page, text) {
  return page.getByText(text, { exact: typeof text === "string" }).filter({ visible: true });
}

export function press(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).click();
}

export function goBack(page) {
  return press(page, "Back");
}

export async function openDemo(page, url = "/") {
  await page.goto(url);
  await byId(page, "connect-demo").click();
  await expect(byId(page, "tile-lists")).toBeVisible();
}

export async function fillConnect(page, fields) {
  for (const [name, value] of Object.entries(fields))
    await byId(page, `connect-${name}`).fill(value);
  await byId(page, "connect-submit").click();
}

export function connectFields(sierra) {
  const { staffLogin: username, password, key, secret } = CREDENTIALS;
  return { address: sierra.address, username, password, key, secret };
}

export async function signIn(page, sierra, url = "/") {
  await page.goto(url);
  await fillConnect(page, connectFields(sierra));
  await expect(byId(page, "tile-lists")).toBeVisible();
}

/** From Home or My Lists to the new list's scanner. */
export async function newList(page, name) {
  await expect(byId(page, "tile-lists").or(byId(page, "new-list"))).toBeVisible();
  if (await byId(page, "tile-lists").isVisible()) await byId(page, "tile-lists").click();
  await byId(page, "new-list").click();
  await byId(page, "name-field").fill(name);
  await byId(page, "name-submit").click();
  await expect(byId(page, "scan-count")).toHaveText("0");
}

/** Types as a hardware scanner does: with no tap first. */
export async function scan(page, ...barcodes) {
  await expect(byId(page, "barcode-field")).toBeVisible();
  for (const barcode of barcodes) await page.keyboard.type(`${barcode}\n`);
}

/** From Home or My Lists to the filled list's detail. */
export async function listOf(page, name, barcodes) {
  await newList(page, name);
  await scan(page, ...barcodes);
  await expect(byId(page, "scan-count")).toHaveText(String(barcodes.length));
  await goBack(page);
  await expect(byId(page, "scan-more")).toBeVisible();
}

export function tap(page, testId) {
  return byId(page, testId).click();
}

export function expectText(page, text) {
  return expect(byText(page, text).first()).toBeVisible();
}

export function barcodesOf(...records) {
  return records.map(({ barcode }) => barcode);
}

/** Exactly these records' rows, from the top. Recycled rows stand in the page in any order. */
export function expectRows(page, testId, records) {
  const rows = byId(page, testId);
  function fromTheTop(elements) {
    return elements
      .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
      .map((element) => element.textContent);
  }
  return expect
    .poll(() => rows.evaluateAll(fromTheTop))
    .toEqual(records.map((record) => expect.stringContaining(record.title ?? record)));
}

export function rowOf(page, testId, record) {
  return byId(page, testId).filter({ hasText: record.title ?? record });
}

/** Starts the app again, at Home. */
export async function restart(page) {
  await page.goto("/");
  await expect(byId(page, "tile-lists")).toBeVisible();
}

export async function openList(page, name) {
  await restart(page);
  await tap(page, "tile-lists");
  await byId(page, "list-row")
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

export async function listMenu(page, action) {
  await tap(page, "list-menu");
  await press(page, action, "menuitem");
}

export async function submitName(page, name) {
  await byId(page, "name-field").fill(name);
  await tap(page, "name-submit");
}

export async function selectAll(page) {
  await tap(page, "select");
  await tap(page, "select-all");
}

/** From Home and back: flips one of the demo's switches, or picks its version with the role "tab". */
export async function setDemo(page, name, role = "switch") {
  await tap(page, "tile-settings");
  await press(page, name, role);
  await goBack(page);
}

export async function openPaging(page) {
  await tap(page, "tile-paging");
  await rowOf(page, "branch-row", "Main Library").click();
  await expect(byId(page, "paging-row").first()).toBeVisible();
}

/** From Home to the scanner of an inventory that expects the demo's three nature books. */
export async function startInventory(page) {
  await tap(page, "tile-inventory");
  await tap(page, "new-inventory");
  await tap(page, "inventory-location");
  await byText(page, "Main nature corner").click();
  await byId(page, "range-start").fill("570");
  await byId(page, "range-end").fill("598");
  await tap(page, "inventory-start");
  await expect(byId(page, "scan-count")).toHaveText("0");
}

export function inventoryGroup(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Every key and value that the app has in IndexedDB. */
export function storedValues(page) {
  return page.evaluate(async () => {
    function done(request) {
      return new Promise((resolve) =>
        request.addEventListener("success", () => resolve(request.result)),
      );
    }
    const pairs = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        pairs.push(...keys.map((key, index) => [key, values[index]]));
      }
      database.close();
    }
    return Object.fromEntries(pairs);
  });
}

/** Makes a method of one of the browser's classes throw, until the returned function is called. */
export async function breakMethod(page, owner, method) {
  const mend = await page.evaluateHandle(
    ([ownerName, name]) => {
      const { prototype } = window[ownerName];
      const original = prototype[name];
      prototype[name] = () => {
        throw new Error(`${name} is out of order`);
      };
      return () => void (prototype[name] = original);
    },
    [owner, method],
  );
  return () => mend.evaluate((restore) => restore());
}

/** Keeps the app's storage busy, so that nothing can be read until the returned function is called. */
export async function holdReads(page) {
  const hold = await page.evaluateHandle(async () => {
    const opening = indexedDB.open("library-inventory-worklist");
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const store = opening.result.transaction("values", "readwrite").objectStore("values");
    const state = { isHeld: true };
    function keepOpen() {
      if (state.isHeld) store.get("").addEventListener("success", keepOpen);
    }
    keepOpen();
    return state;
  });
  return () => hold.evaluate((state) => void (state.isHeld = false));
}

/** Two real touches on one spot, as an impatient thumb makes them. */
export async function doubleTap(page, control, gapMs = 200) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  const second = page.waitForTimeout(gapMs);
  await page.touchscreen.tap(...spot);
  await second;
  await page.touchscreen.tap(...spot);
}

/** The scanner's card gives this verdict on this record's book. */
export async function expectCard(page, verdict, record) {
  const escaped = [verdict, record.title].map((text) =>
    text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"),
  );
  await expect(byId(page, "scan-result")).toHaveText(new RegExp(`^${escaped.join(".*")}`));
}
