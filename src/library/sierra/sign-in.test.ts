import { afterEach, beforeEach, expect, test } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { signInToSierra } from "@/library/sierra/sign-in";
import { sierraTokenSchema } from "@/library/sierra/token";
import { clientFor } from "../../../simulator/client";
import { startSimulator } from "../../../simulator/simulator";
import { ALL_ROLES, CREDENTIALS, SECOND_LOGIN } from "../../../simulator/state";

let sierra;
beforeEach(async () => {
  sierra = await startSimulator();
});
afterEach(() => sierra.close());

function signIn(typed = {}) {
  return signInToSierra({ baseUrl: sierra.baseUrl, ...CREDENTIALS, ...typed });
}

function without(role) {
  return ALL_ROLES.filter((name) => name !== role);
}

test("either member of staff signs in, with a secret in any alphabet", async () => {
  sierra.settings.secret = "sälä:sana-ż-🔑";
  for (const login of [{}, SECOND_LOGIN]) {
    const { profile, token } = await signIn({ ...login, secret: sierra.settings.secret });
    expect(profile).toEqual({ version: "6.0", barriers: {} });
    expect(Date.parse(sierraTokenSchema.parse(token).expiresAt)).toBeGreaterThan(Date.now());
  }
});

test.each([
  ["5.0", "5.0", ["paging", "checkOut", "inventory"]],
  ["Sierra 5.1.0_12", "5.1", ["checkOut", "inventory"]],
  ["5.10", "5.10", []],
])("release %s is %s, and bars %j", async (reported, version, barred) => {
  sierra.settings.version = reported;
  const { profile } = await signIn();
  expect(profile.version).toBe(version);
  expect(Object.keys(profile.barriers)).toEqual(barred);
});

test.each([{ about: "noRelease" }, { about: "absent" }, { version: "unknown" }])(
  "a Sierra that names no release (%j) has every feature open",
  async (settings) => {
    Object.assign(sierra.settings, settings);
    const open = { version: "", barriers: {} };
    expect((await signIn()).profile).toEqual(open);
    expect(await clientFor(sierra).readProfile()).toEqual(open);
  },
);

test("with no release known, an old server's own refusal speaks", async () => {
  Object.assign(sierra.settings, { about: "absent", version: "5.1" });
  const library = clientFor(sierra);
  await library.readProfile();
  const [item] = await library.readItems([NAMED.plain.id]);
  await expect(library.checkOut(PATRONS.clear.barcode, item)).rejects.toThrow("refused");
});

test.each([
  [
    "https://Sierra.example.org/iii/",
    { code: "redirected", values: { host: "sierra.example.org" } },
  ],
  ["/login", { code: "notLibrarySystem" }],
  ["https://library.example.org@other.example/", { code: "notLibrarySystem" }],
])("a redirect to %s is %j, and gets no secret", async (Location, problem) => {
  sierra.fail({ status: 302, headers: { Location } });
  await expect(signIn()).rejects.toMatchObject({ problem });
  expect(sierra.requests.filter(({ authorization }) => authorization)).toEqual([]);
});

test("a missing role bars the features that need it, unless the server will not tell", async () => {
  sierra.settings.roles = without("Items_Write");
  const barrier = { kind: "role", role: "Items_Write" };
  expect((await signIn()).profile.barriers).toEqual({ countUse: barrier, inventory: barrier });
  sierra.settings.tokenInfo = false;
  expect((await signIn()).profile.barriers).toEqual({});
});

test.each([true, false])("names the role for checking logins (rights told: %s)", async (told) => {
  Object.assign(sierra.settings, { roles: without("Users_Write"), tokenInfo: told });
  await expect(signIn()).rejects.toMatchObject({
    problem: { code: "keyLacksRole", values: { role: "Users_Write" } },
  });
});

test("a wrong key is named before the password is sent", async () => {
  await expect(signIn({ secret: "wrong" })).rejects.toThrow("wrongKey");
  expect(sierra.sent(/validate/)).toEqual([]);
});

test.each([400, 401, 403])("a password refused with %i is tried once", async (status) => {
  sierra.settings.wrongPasswordStatus = status;
  await expect(signIn({ password: "wrong" })).rejects.toThrow("wrongLogin");
  expect(sierra.sent(/^POST/).map(({ path }) => path)).toEqual(["token", "users/validate"]);
});

test("an old release or another kind of site gets no secret", async () => {
  await expect(signIn({ baseUrl: `${sierra.address}/blog` })).rejects.toThrow("notLibrarySystem");
  sierra.settings.version = "4.3";
  await expect(signIn()).rejects.toMatchObject({
    problem: { code: "versionUnsupported", values: { version: "4.3", needed: "5.0" } },
  });
  sierra.fail({ status: 401, body: { code: 401, name: "Another API" } }, { times: 2 });
  await expect(signIn()).rejects.toThrow("notLibrarySystem");
  sierra.fail("wifiPage");
  await expect(signIn()).rejects.toThrow("notLibrarySystem");
  expect(sierra.requests.filter(({ authorization }) => authorization)).toEqual([]);
});

test.each([
  ["drop", /about/],
  ["gateway", /about/],
  ["rateLimit", /POST token/],
  ["wifiPage", /POST token/],
  ["gateway", /info/],
  ["wifiPage", /validate/],
  ["rateLimit", /validate/],
])("%s at %s is an outage, not a wrong credential or a success", async (fault, match) => {
  sierra.fail(fault, { match });
  await expect(signIn()).rejects.toThrow("unreachable");
});

test.each([/^/, /POST token/, /info/, /validate/])("follows no redirect at %s", async (match) => {
  const elsewhere = await startSimulator();
  sierra.fail({ status: 307, headers: { Location: `${elsewhere.baseUrl}/about` } }, { match });
  const failure = await signIn().catch((error) => error.message);
  await elsewhere.close();
  expect(failure).toMatch(/unreachable|redirected/);
  expect(elsewhere.requests).toEqual([]);
});
