import { setMaxListeners } from "node:events";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedId } from "@/library/demo/generated-records";
import { clientFor } from "../../../simulator/client";
import { startSimulator } from "../../../simulator/simulator";
import { CREDENTIALS } from "../../../simulator/state";

const { barcode } = NAMED.onLoan;

let sierra;
let library;
let access;
let item;
beforeEach(async () => {
  sierra = await startSimulator();
  access = { onToken: vi.fn(), onSignedOut: vi.fn(), isOnline: vi.fn(() => true) };
  library = clientFor(sierra, access);
  [item] = await library.readItems([NAMED.onLoan.id]);
  sierra.requests.length = 0;
});
afterEach(() => sierra.close());

function lookUps(count) {
  return Array.from({ length: count }, () => library.findItems([barcode]));
}

test("an expired token is renewed once for all calls in flight, a write among them", async () => {
  sierra.expireTokens();
  const [checkIn, ...found] = await Promise.all([library.checkIn(item), ...lookUps(20)]);
  expect(checkIn.routing.kind).toBe("shelve");
  expect(found.map(({ size }) => size)).toEqual(Array(20).fill(1));
  expect(sierra.sent(/POST token/)).toHaveLength(1);
  expect(access.onToken).toHaveBeenCalledTimes(2);
});

test("a stored token is used until its time is up", async () => {
  const [[token]] = access.onToken.mock.calls;
  await clientFor(sierra, { token }).findPatron("1");
  await clientFor(sierra, { token: { ...token, expiresAt: "2020-01-01" } }).findPatron("1");
  expect(sierra.requests.map(({ path }) => path)).toEqual([
    "patrons/find",
    "token",
    "patrons/find",
  ]);
});

test("a refused renewal signs out once", async () => {
  sierra.expireTokens();
  sierra.settings.refuseKey = true;
  const results = await Promise.allSettled(lookUps(10));
  expect(results.map(({ reason }) => reason.message)).toEqual(Array(10).fill("signedOut"));
  await expect(library.listBranches()).rejects.toThrow("signedOut");
  expect(access.onSignedOut).toHaveBeenCalledTimes(1);
  expect(sierra.sent(/POST token/)).toHaveLength(1);
});

test.each(["drop", "gateway", "rateLimit", "wifiPage", { status: 403, body: "<h1>Blocked</h1>" }])(
  "%j during a renewal signs nobody out, and the write has not been sent",
  async (fault) => {
    sierra.expireTokens();
    sierra.fail(fault, { match: /POST token/ });
    await expect(library.checkIn(item)).rejects.toThrow("unreachable");
    expect(sierra.item(barcode).status).toBe("onLoan");
    expect(access.onSignedOut).not.toHaveBeenCalled();
    sierra.recover();
    expect((await library.findItems([barcode])).size).toBe(1);
  },
);

test("a second 401 signs out, and does not loop", async () => {
  sierra.fail({ status: 401, body: { code: 120, name: "Unauthorized" } }, { match: /query/ });
  await expect(library.findItems([barcode])).rejects.toThrow("signedOut");
  expect(sierra.requests.map(({ path }) => path)).toEqual(["items/query", "token", "items/query"]);
  expect(access.onSignedOut).toHaveBeenCalledOnce();
});

test("offline, nothing is sent", async () => {
  access.isOnline.mockReturnValue(false);
  await expect(library.checkIn(item)).rejects.toThrow("unreachable");
  await expect(library.findItems([barcode])).rejects.toThrow("unreachable");
  await expect(library.readProfile()).rejects.toThrow("unreachable");
  expect(sierra.requests).toEqual([]);
});

const OUTAGES = [
  "drop",
  "gateway",
  "rateLimit",
  "wifiPage",
  { status: 404, body: "<h1>Not found</h1>" },
  { status: 200, body: { captive: true } },
  { status: 503, body: { code: 117, name: "API disabled" } },
];

test.each(OUTAGES.map((fault) => [fault]))(
  "%j at any step of a look-up is an outage",
  async (fault) => {
    for (const match of [/query/, /GET items/, /GET bibs/]) {
      sierra.recover();
      sierra.fail(fault, { match });
      await expect(library.findItems([barcode])).rejects.toThrow("unreachable");
    }
  },
);

test("a read survives one dropped connection", async () => {
  sierra.fail("drop", { times: 1 });
  expect((await library.findItems([barcode])).size).toBe(1);
});

test("a server that never answers is given up on", async () => {
  const [[token]] = access.onToken.mock.calls;
  const impatient = clientFor(sierra, { token, timeoutMs: 50 });
  sierra.fail("hang");
  await expect(impatient.findItems([barcode])).rejects.toMatchObject({
    problem: { code: "unreachable", values: { cause: "timeout" } },
  });
  await expect(impatient.checkIn(item)).rejects.toThrow("outcomeUnknown");
});

test.each([
  ["loseReply", "outcomeUnknown"],
  ["drop", "outcomeUnknown"],
  ["gateway", "outcomeUnknown"],
  ["wifiPage", "outcomeUnknown"],
  [{ status: 500, body: { code: 109, name: "Internal server error" } }, "serverFault"],
  [{ status: 403, body: "<h1>Blocked</h1>" }, "serverFault"],
  ["rateLimit", "unreachable"],
])("a write that meets %j is %s, and is not sent again", async (fault, code) => {
  const writes = /^(DELETE|PUT|POST patrons)/;
  sierra.fail(fault, { match: writes });
  await expect(library.checkIn(item)).rejects.toThrow(code);
  expect(sierra.item(barcode).status).toBe(fault === "loseReply" ? "available" : "onLoan");
  await expect(library.checkOut(PATRONS.clear.barcode, item)).rejects.toThrow(code);
  await expect(library.writeUseCount(item.id, 1)).rejects.toThrow(code);
  expect(sierra.sent(writes)).toHaveLength(3);
});

test("a write whose item cannot be read again says only what is known", async () => {
  sierra.settings.dueDateInCheckOut = false;
  sierra.fail("gateway", { match: /GET items/ });
  const { item: returned, routing } = await library.checkIn(item);
  expect([routing.kind, returned.status.kind]).toEqual(["unread", "available"]);
  expect(returned).not.toHaveProperty("dueDate");
  expect(await library.checkOut(PATRONS.clear.barcode, item)).toEqual({ dueDate: null });
});

test("a refusal that quotes the credentials is shown without them", async () => {
  const [[token]] = access.onToken.mock.calls;
  const description = `Bad ${token.value} for ${sierra.settings.secret}`;
  sierra.fail({ status: 400, body: { code: 108, description } });
  await expect(library.listBranches()).rejects.toMatchObject({
    problem: { code: "refused", values: { words: "Bad … for …" } },
  });
});

async function problemFrom(call) {
  return (await call.catch((error) => error)).problem;
}

test("an error about one item or one barcode is the server's, and spares the others", async () => {
  Object.assign(sierra.settings, { faultyItemIds: [item.id], blockedBarcodes: ["1 OR 1"] });
  const internal = { code: "serverFault", values: { words: "Invalid configuration" } };
  expect(await problemFrom(library.stampInventory(item.id, "2027-01-05"))).toEqual(internal);
  expect(await problemFrom(library.checkIn(item))).toEqual(internal);
  expect(await problemFrom(library.findItems([barcode, "1 OR 1"]))).toEqual({
    code: "serverFault",
    values: { words: "Request Rejected" },
  });
  await library.stampInventory(NAMED.plain.id, "2027-01-05");
  expect((await library.findItems([barcode])).size).toBe(1);
  sierra.settings.readsFail = true;
  expect(await problemFrom(library.findItems([barcode]))).toEqual(internal);
});

test.each([
  ["<html><script>alert(1)</script><p>No heading</p></html>", "HTTP 403"],
  ["<TITLE>\n Access&nbsp;denied </TITLE><h1>Other</h1>", "Access denied"],
  ["<h1 class=x>No card C-77 at https://host/find?x</h1>", "No card … at …"],
  [`Not ${CREDENTIALS.key} for .p15003218`, "Not … for …"],
  ["word ".repeat(5000), `${"word ".repeat(23)}word…`],
  [{ message: "Forbidden" }, "HTTP 403"],
  [{ code: 109, description: "<b>No patron</b> 1500321" }, "No patron …"],
])("a fault's words are short plain text that names nobody (%#)", async (body, words) => {
  sierra.fail({ status: 403, body });
  expect((await problemFrom(library.findPatron("C-77"))).values).toEqual({ words });
});

test("a rate limit says so, and for how long where the server does", async () => {
  sierra.settings.writeLimit = { writes: 1, windowMs: 60_000 };
  await library.stampInventory(item.id, "2027-01-05");
  expect(await problemFrom(library.stampInventory(item.id, "2027-01-05"))).toEqual({
    code: "unreachable",
    values: { cause: "rateLimit" },
  });
  Object.assign(sierra.settings, { rateLimitEvery: 1, retryAfterS: 7 });
  const { values } = await problemFrom(library.findItems([barcode]));
  expect(values).toEqual({ cause: "rateLimit", retryAfterMs: 7000 });
});

test("few requests run at once, long reads leave room, and a cancel ends them", async () => {
  const controller = new AbortController();
  setMaxListeners(30, controller.signal);
  const watch = { signal: controller.signal };
  const ids = Array.from({ length: 10_000 }, (_, n) => generatedId(n));
  sierra.fail("hang", { match: /GET items/ });
  const reads = [1, 2, 3].map(() => library.readItems(ids, watch));
  await vi.waitUntil(() => sierra.sent(/GET items/).length >= 3, 10_000);
  expect(await library.findPatron("1")).toBeNull();
  expect(sierra.sent(/GET items/)).toHaveLength(3);
  reads.push(...ids.slice(0, 9).map((id) => library.readItems([id], watch)));
  await vi.waitUntil(() => sierra.sent(/GET items/).length >= 6, 10_000);
  controller.abort();
  const results = await Promise.allSettled(reads);
  expect(results.map(({ reason }) => reason.message)).toEqual(Array(12).fill("cancelled"));
  expect(await library.findPatron("1")).toBeNull();
  expect(sierra.sent(/GET items/)).toHaveLength(6);
});
