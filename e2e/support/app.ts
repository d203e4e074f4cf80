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
