import { ALL_ROLES, CREDENTIALS } from "../simulator/state";
import { byId, expectText, fillConnect, openDemo, setDemo, signIn, tap } from "./support/app";
import { expect, test } from "./support/test";

const PERSON = { username: CREDENTIALS.staffLogin, password: CREDENTIALS.password };

async function switchUser(page) {
  await tap(page, "tile-settings");
  await tap(page, "switch-user");
  await expect(byId(page, "connect-change-server")).toBeVisible();
}

test("on a phone that is set up, signing in is two fields, also after the demo", async ({
  page,
  sierra,
}) => {
  await signIn(page, sierra);
  await switchUser(page);
  await tap(page, "connect-demo");
  await tap(page, "tile-settings");
  await tap(page, "sign-out");
  await tap(page, "confirm");
  await expect(byId(page, "connect-change-server")).toContainText(new URL(sierra.address).host);
  await expect(page.getByRole("textbox")).toHaveCount(2);
  await fillConnect(page, PERSON);
  await expect(byId(page, "tile-lists")).toBeVisible();
});

test("a refused form leads to its first wrong field, however far up that is", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 420 });
  await page.goto("/");
  for (const [typed, wrong] of [
    [PERSON, "address"],
    [{}, "address"],
    [{ address: "catalog.example.org", key: "key" }, "secret"],
  ]) {
    await fillConnect(page, typed);
    await expect(byId(page, `connect-${wrong}`)).toBeFocused();
    await expect(page.getByRole("alert").first()).toBeInViewport();
  }
});

test("a key that no longer works brings up the server's set-up", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await switchUser(page);
  sierra.settings.secret = "renewed";
  await fillConnect(page, PERSON);
  await expectText(page, "Wrong credentials: check the API key and secret.");
  await fillConnect(page, { secret: "renewed" });
  await expect(byId(page, "tile-lists")).toBeVisible();
});

test("the next person sees nothing that was read for the last", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await tap(page, "tile-paging");
  await expectText(page, "Main Library");
  await page.goBack();
  await switchUser(page);
  await fillConnect(page, PERSON);
  sierra.fail("drop", { match: /branches/ });
  await tap(page, "tile-paging");
  await expectText(page, "Cannot reach server");
  await expect(byId(page, "branch-row")).toHaveCount(0);
});

async function expectShut(page, paths) {
  for (const path of paths) {
    await page.goto(path);
    await expect(byId(page, "tile-lists"), path).toBeVisible();
  }
}

test("no link leads to what the server's version bars", async ({ page }) => {
  await openDemo(page);
  await setDemo(page, "5.0", "tab");
  await expectShut(page, [
    "/paging",
    "/paging/scan",
    "/inventory",
    "/inventory/new",
    "/inventory/1",
  ]);
  await page.goto("/count-use");
  await expect(byId(page, "barcode-field")).toBeVisible();
});

test("no link leads to what the key has no role for", async ({ page, sierra }) => {
  sierra.settings.roles = ALL_ROLES.filter(
    (role) => !["Items_Write", "Patrons_Write"].includes(role),
  );
  await signIn(page, sierra);
  await expectShut(page, ["/check-in", "/check-out", "/count-use"]);
});
