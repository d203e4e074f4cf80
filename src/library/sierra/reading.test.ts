import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { MAIN } from "@/library/demo/demo-record";
import { NAMED } from "@/library/demo/demo-records";
import { generatedBarcode, generatedId } from "@/library/demo/generated-records";
import { clientFor, fetchFrom } from "../../../simulator/client";
import { createState } from "../../../simulator/state";

const watch = { onProgress() {} };
const IDS = Array.from({ length: 2000 }, (_, n) => generatedId(n));

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function serve(settings = {}) {
  const state = createState(settings);
  const fetch = vi.fn(fetchFrom(state));
  vi.stubGlobal("fetch", fetch);
  return { settings: state.settings, fetch, library: clientFor(state) };
}

/** Lets the clock run until the call ends. */
async function timed(call) {
  const start = Date.now();
  let end;
  void call.then(
    (value) => (end = { value, ms: Date.now() - start }),
    (error) => (end = { code: error.message, ms: Date.now() - start }),
  );
  await vi.advanceTimersByTimeAsync(0);
  for (;;) {
    if (end) return end;
    await vi.advanceTimersByTimeAsync(100);
  }
}

const LONG_READS = [
  [
    "an import",
    async (library) => library.readItems(await library.readReviewFile("12"), watch),
    99,
  ],
  ["a refresh", (library) => library.readItems(IDS), 2000],
  ["an inventory's start", (library) => library.listItemsAt("mnstk"), 10_000],
  ["a paging list", (library) => library.readPagingList(MAIN), 5],
];

test.each(LONG_READS)("%s repeats only the requests that met a 429", async (_, read, size) => {
  const calm = serve();
  await read(calm.library);
  const needed = calm.fetch.mock.calls.length;
  const { library, fetch } = serve({ rateLimitEvery: 3 });
  expect((await timed(read(library))).value).toHaveLength(size);
  const statuses = fetch.mock.settledResults.map(({ value }) => value.status);
  expect(statuses).toContain(429);
  expect(statuses.filter((status) => status !== 429)).toHaveLength(needed);
});

test.each(LONG_READS)("%s waits while all reads fail for five seconds", async (_, read, size) => {
  const { library, settings } = serve({ readsFail: true });
  setTimeout(() => (settings.readsFail = false), 5000);
  expect((await timed(read(library))).value).toHaveLength(size);
});

test.each(LONG_READS)("%s gets through at 80 ms an item", async (_, read, size) => {
  const { value, ms } = await timed(read(serve({ msPerItem: 80 }).library));
  expect(value).toHaveLength(size);
  expect(ms).toBeLessThan(size * 80 + 30_000);
});

test("a read that is under way outlasts a short outage", async () => {
  const { library, fetch } = serve();
  function breakOff({ done }) {
    if (done !== 600) return;
    for (let n = 0; n < 12; n++) fetch.mockRejectedValueOnce(new TypeError("Failed to fetch"));
  }
  expect((await timed(library.readItems(IDS, { onProgress: breakOff }))).value).toHaveLength(2000);
});

test("a watched look-up outlasts one query that is never answered", async () => {
  const { library, fetch } = serve();
  function stall({ done }) {
    if (done === 400) fetch.mockReturnValueOnce(new Promise(() => {}));
  }
  const barcodes = IDS.map((_, n) => generatedBarcode(n));
  const { value, ms } = await timed(library.findItems(barcodes, { onProgress: stall }));
  expect([value.size, ms]).toEqual([2000, 15_000]);
});

test("waits as long as the server asks", async () => {
  const { library, settings, fetch } = serve({ rateLimitEvery: 1, retryAfterS: 40 });
  setTimeout(() => (settings.rateLimitEvery = 0), 1000);
  const { value, ms } = await timed(library.listItemsAt("mnnat"));
  expect([value.length, ms, fetch.mock.calls.length]).toEqual([3, 40_000, 4]);
});

test.each([
  [{ readsFail: true }, "serverFault", 16_000],
  [{ rateLimitEvery: 1 }, "unreachable", 120_000],
  [{ rateLimitEvery: 1, retryAfterS: 3600 }, "unreachable", 0],
  [{ msPerItem: 60_000 }, "unreachable", 45_000],
])("gives up on %j in the end, and then sends no more", async (settings, code, withinMs) => {
  const { library, fetch } = serve(settings);
  const end = await timed(library.readItems(IDS));
  expect(end.code).toBe(code);
  expect(end.ms).toBeLessThanOrEqual(withinMs);
  const sent = fetch.mock.calls.length;
  await vi.advanceTimersByTimeAsync(300_000);
  expect(fetch).toHaveBeenCalledTimes(sent);
});

test("a cancel ends a wait at once, and a scan never waits", async () => {
  const { library } = serve({ rateLimitEvery: 1, retryAfterS: 60 });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);
  const read = library.readItems(IDS, { signal: controller.signal });
  expect(await timed(read)).toEqual({ code: "cancelled", ms: 1000 });
  const scan = library.findItems([NAMED.plain.barcode]);
  expect(await timed(scan)).toEqual({ code: "unreachable", ms: 0 });
});

test("with 300 ms calls, a scan's title takes 0.9 s while dates and a refresh are under way", async () => {
  const { library } = serve({ delayMs: 300 });
  await timed(library.findPatron("1"));
  const dates = IDS.slice(0, 60).map((id) => library.stampInventory(id, "2027-01-05"));
  const background = Promise.all([...dates, library.readItems(IDS)]);
  await vi.advanceTimersByTimeAsync(450);
  expect((await timed(library.findItems([NAMED.plain.barcode]))).ms).toBe(900);
  expect((await timed(background)).value).toHaveLength(61);
});

test("no page ceiling loses an item, whatever was read before", async () => {
  const ceiling = fc.constantFrom(50, 64, 100, 150, 2000);
  const size = fc.integer({ min: 1, max: 450 });
  const rounds = fc.array(fc.tuple(size, fc.integer({ min: 2, max: 60 })), { maxLength: 3 });
  const property = fc.asyncProperty(ceiling, ceiling, rounds, async (pages, queries, asked) => {
    const { library } = serve({ pageCeiling: pages, queryCeiling: queries });
    for (const [count, unknownEvery] of asked) {
      const numbers = Array.from({ length: count }, (_, n) => (n % unknownEvery ? n : 60_000 + n));
      const known = numbers.filter((n) => n < 60_000).map(generatedId);
      const found = [...(await library.findItems(numbers.map(generatedBarcode))).values()].flat();
      const read = await library.readItems(numbers.map(generatedId));
      expect(found).toEqual(read);
      expect(read.filter(({ title }) => title !== "").map(({ id }) => id)).toEqual(known);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}, 30_000);
