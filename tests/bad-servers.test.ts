import { expect, it, onTestFinished, vi } from "vitest";
import { openCarrel } from "@/carrel/carrel";
import { generatedBarcode, generatedId } from "@/library/demo/generated-records";
import { importReviewFile } from "@/lists/import";
import { createList } from "@/lists/list-edits";
import { saveScan } from "@/lists/scan";
import { ModelClock } from "./model-clock";
import { CALM, isWrite, ModelServer } from "./model-server";
import { Disk } from "./support/disk";

/** The real queue and Sierra client, on a clock that the test moves. */
async function openShift() {
  const clock = new ModelClock();
  const server = new ModelServer();
  const uninstall = clock.install();
  vi.stubGlobal("fetch", server.fetch);
  const carrel = await openCarrel(new Disk(), "staff/", server.client());
  const { lists, database, inventories, library, queue } = carrel;
  onTestFinished(async () => {
    await carrel.close();
    uninstall();
    vi.unstubAllGlobals();
  });

  async function scan(listId, count, from = 0) {
    for (let n = from; n < from + count; n += 1)
      await saveScan(lists, listId, [generatedBarcode(n)]);
  }
  function entries(listId) {
    return database.count(lists.entries(listId));
  }
  /** Gives the ms until `isDone`, and fails if that is never. */
  async function until(isDone, limitMs, stepMs = 100) {
    const began = Date.now();
    while (!isDone() && Date.now() - began < limitMs) await clock.pass(stepMs);
    expect(isDone()).toBe(true);
    return Date.now() - began;
  }
  /** A list of scans that were made offline, and that now meet a server which behaves so. */
  async function backlog(count, settings) {
    const listId = await createList(lists, "Stacks");
    server.online = false;
    await scan(listId, count);
    server.behave(settings);
    server.online = true;
    queue.wake();
    return listId;
  }
  /** An inventory that has found all its items, and whose dates meet a server which behaves so. */
  async function dates(count, settings) {
    const items = await library.readItems(Array.from({ length: count }, (_, n) => generatedId(n)));
    const expected = items.map((item) => ({ barcode: item.barcode, item }));
    const listId = await inventories.start("Stock", expected);
    await scan(listId, count);
    await until(() => entries(listId) === count, 1000);
    server.behave(settings);
    await inventories.send(listId);
    return () => database.count(inventories.stamped(listId));
  }
  return { ...carrel, clock, server, scan, entries, until, backlog, dates };
}

function failures(lane) {
  return lane.table.saved.all.flatMap(({ problem }) => problem ?? []);
}

function fault(words) {
  return { code: "serverFault", values: { words: expect.stringContaining(words) } };
}

it.each([1, 60])("fails the one date of %i that gets a 500, and sends the rest", async (count) => {
  const { clock, server, inventories, dates } = await openShift();
  const sent = await dates(count, { faultyItemIds: [generatedId(0)] });
  await clock.pass(100);
  expect(sent()).toBe(count - 1);
  await clock.pass(15_000);
  expect(failures(inventories.lane)).toMatchObject([fault("Invalid configuration")]);
  await clock.pass(600_000);
  expect(server.requests.filter(isWrite)).toHaveLength(count + 3);
});

it("fails the use that gets a 500, and counts the others in order", async () => {
  const { clock, server, counter } = await openShift();
  server.behave({ faultyItemIds: [generatedId(0)] });
  for (const n of [0, 1, 2]) await counter.count([generatedBarcode(n)]);
  await clock.pass(15_000);
  expect(failures(counter.lane)).toMatchObject([fault("Invalid configuration")]);
  expect([...server.state.collection.changes.keys()]).toEqual([1, 2].map(generatedId));
});

it("fails the one scan that a firewall turns away, and looks up the rest", async () => {
  const { clock, lists, backlog, entries } = await openShift();
  const listId = await backlog(300, { blockedBarcodes: [generatedBarcode(77)] });
  await clock.pass(100);
  expect(entries(listId)).toBe(299);
  await clock.pass(15_000);
  expect(failures(lists.waiting)).toMatchObject([fault("Request Rejected")]);
});

it.each([
  { scans: 5000, outageMs: 5000, requests: 220 },
  { scans: 1, outageMs: 600_000, requests: 100 },
])("takes $scans scans through $outageMs ms of 500s to all reads", async (row) => {
  const { clock, server, backlog, entries, until } = await openShift();
  const listId = await backlog(row.scans, { readsFail: true });
  await clock.pass(row.outageMs);
  server.behave(CALM);
  await until(() => entries(listId) === row.scans, 16_000);
  expect(server.requests.length).toBeLessThan(row.requests);
});

it("shrinks the batch for a server that takes 80 ms an item, and grows it again", async () => {
  const { server, scan, queue, backlog, entries, until } = await openShift();
  const listId = await backlog(220, { msPerItem: 80 });
  await until(() => entries(listId) === 220, 40_000);

  server.behave(CALM);
  server.online = false;
  await scan(listId, 1000, 220);
  server.online = true;
  server.requests.length = 0;
  queue.wake();
  await until(() => entries(listId) === 1220, 1000);
  expect(server.requests.length).toBeLessThan(42);
});

it("sends 100 dates to a server that allows 10 writes a window, each once", async () => {
  const { server, queue, dates, until } = await openShift();
  const written = vi.spyOn(server, "onWrite");
  const sent = await dates(100, { writeLimit: { writes: 10, windowMs: 10_000 } });
  await until(() => sent() === 50, 70_000);
  expect(queue.state.getState()).toMatchObject({
    draining: true,
    holdUp: { values: { cause: "rateLimit" } },
  });
  await until(() => sent() === 100, 80_000);
  expect(written).toHaveBeenCalledTimes(100);
});

it("pauses for as long as a 429 asks", async () => {
  const { clock, server, dates } = await openShift();
  const sent = await dates(6, { writeLimit: { writes: 3, windowMs: 30_000 }, retryAfterS: 30 });
  await clock.pass(31_000);
  expect([sent(), server.requests.filter(isWrite).length]).toEqual([6, 9]);
});

it("goes on with a long import where a 429 stopped it", async () => {
  const { server, lists, library, entries, until } = await openShift();
  const file = { id: "13", name: "Move", size: 10_000 };
  async function requestsOfImport() {
    server.requests.length = 0;
    let listId = null;
    void importReviewFile(lists, library, file, { onProgress() {} }).then(
      (result) => (listId = result.listId),
    );
    await until(() => listId !== null, 600_000);
    expect(entries(listId)).toBe(10_000);
    return server.requests.length;
  }
  const calm = await requestsOfImport();
  server.behave({ rateLimitEvery: 25 });
  expect(await requestsOfImport()).toBeLessThan(calm * 1.1);
});

it("gives a scan its title as soon while dates are being sent as when none are", async () => {
  const { clock, lists, scan, entries, until, dates } = await openShift();
  const sent = await dates(200, { delayMs: 300 });
  const listId = await createList(lists, "Stacks");
  await clock.pass(1000);
  await scan(listId, 1, 500);
  expect(await until(() => entries(listId) === 1, 5000)).toBeLessThanOrEqual(900);
  expect(sent()).toBeLessThan(200);
});

it("does not keep a new scan waiting behind 5,000", async () => {
  const { lists, scan, entries, until, backlog } = await openShift();
  await backlog(5000, { delayMs: 300 });
  const listId = await createList(lists, "In hand");
  await scan(listId, 1, 6000);
  await until(() => entries(listId) === 1, 3000);
});
