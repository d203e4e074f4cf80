import fc from "fast-check";
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { ProblemError, type ProblemCode } from "@/problems/problem";
import { Database } from "@/storage/database";
import { Queue } from "@/sync/queue";
import { Disk } from "../../tests/support/disk";
import { failWith } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] }));
afterEach(() => void vi.useRealTimers());

const pass = vi.advanceTimersByTimeAsync;

function upTo(length: number): number[] {
  return Array.from({ length }, (_, n) => n);
}

async function openQueue(batchSize: number, disk = new Disk(), rules = {}) {
  const database = await Database.open(disk, "p/");
  const server = {
    objections: new Map<number, ProblemCode>(),
    /** What it says to every request. */
    outage: null,
    msPerCall: 0,
    calls: 0,
    taken: Array<number>(),
  };
  async function call(works: number[]) {
    server.calls += 1;
    if (server.msPerCall) await new Promise((resolve) => setTimeout(resolve, server.msPerCall));
    const objection =
      server.outage ?? works.map((work) => server.objections.get(work)).find(Boolean);
    if (objection) throw new ProblemError(objection, { words: "No" });
    server.taken.push(...works);
    return async () => {};
  }
  const queue = new Queue(database, () => call([]));
  const [lane, otherLane] = ["one", "other"].map((name) =>
    queue.addLane({
      name,
      schema: z.number(),
      batchSize,
      send: (jobs) => call(jobs.map(({ work }) => work)),
      ...rules,
    }),
  );
  onTestFinished(() => queue.stop());
  await queue.start();
  await rest();
  async function add(works: number[], to = lane) {
    const jobs = await database.transact((transaction) => to.add(transaction, works));
    await rest();
    return jobs;
  }
  function left() {
    return lane.table.saved.all.map(({ work, problem }) => [work, problem?.code ?? "pending"]);
  }
  return { disk, database, queue, lane, otherLane, server, add, left };
}

it.each(["unreachable", "outcomeUnknown", "signedOut"] as const)(
  "holds a lane in order while %s, and no other lane",
  async (code) => {
    const { disk, queue, lane, otherLane, server, add } = await openQueue(1);
    server.objections.set(2, code);
    await add([1, 2, 3]);
    await add([9], otherLane);
    expect(server.taken).toEqual([1, 9]);
    expect(lane.status.getState().holdUp?.code).toBe(code);
    expect(queue.size()).toBe(2);
    queue.stop();
    expect((await openQueue(1, disk)).server.taken).toEqual([2, 3]);
  },
);

it("tries again by itself, ever less often, until the server is back", async () => {
  const { lane, server, add } = await openQueue(1);
  server.objections.set(1, "unreachable");
  await add([1]);
  await pass(60_000);
  expect(server.calls).toBe(7);
  server.objections.clear();
  await pass(15_000);
  expect(server.taken).toEqual([1]);
  expect(lane.status.getState().holdUp).toBeNull();
});

it("keeps a refused job for retry or removal, and lets the others pass", async () => {
  const { queue, lane, server, add } = await openQueue(1);
  server.objections.set(1, "refused").set(2, "refused");
  await add([1, 2, 3]);
  const failed = lane.table.saved?.all ?? [];
  expect(failed.map(({ problem }) => problem?.code)).toEqual(["refused", "refused"]);
  server.objections.clear();
  await lane.remove(failed[0].id);
  await lane.retry();
  await rest();
  expect(server.taken).toEqual([3, 2]);
  expect(queue.size()).toBe(0);
});

it.each([0, 77, 199])("finds job %i in a refused batch by halving", async (bad) => {
  const { lane, server, add } = await openQueue(200);
  const works = upTo(200);
  server.objections.set(bad, "refused");
  await add(works);
  expect(server.taken).toEqual(works.filter((n) => n !== bad));
  expect(lane.table.saved?.all.map(({ work }) => work)).toEqual([bad]);
  expect(server.calls).toBeLessThan(40);
});

const SHAPES = [
  { batchSize: 1 },
  { batchSize: 1, atOnce: 3 },
  { batchSize: 200, newestFirst: true },
];

it("fails exactly the jobs that the server chokes on, through an outage at any moment", async () => {
  const cases = fc.record({
    rules: fc.constantFrom(...SHAPES),
    jobs: fc.integer({ min: 1, max: 60 }),
    bad: fc.uniqueArray(fc.nat(59), { maxLength: 5 }),
    outageFromMs: fc.nat(5000),
    outageMs: fc.constantFrom(0, 5000, 300_000),
  });
  const property = fc.asyncProperty(cases, async ({ rules, jobs, bad, outageFromMs, outageMs }) => {
    const { queue, lane, server, add, left } = await openQueue(rules.batchSize, new Disk(), rules);
    server.msPerCall = 100;
    for (const work of bad) server.objections.set(work, "serverFault");
    await add(upTo(jobs));
    await pass(outageFromMs);
    server.outage = "serverFault";
    await pass(outageMs);
    server.outage = null;
    await pass(180_000);

    const failed = upTo(jobs).filter((work) => bad.includes(work));
    expect(left()).toEqual(failed.map((work) => [work, "serverFault"]));
    expect(server.taken).toHaveLength(jobs - failed.length);
    expect(lane.status.getState().holdUp).toBeNull();
    expect(queue.state.getState()).toEqual({ draining: false, holdUp: null });
    expect(vi.getTimerCount()).toBe(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each(SHAPES)("asks little of a server that faults on everything (%o)", async (rules) => {
  const { server, add, left } = await openQueue(rules.batchSize, new Disk(), rules);
  server.outage = "serverFault";
  await add(upTo(500));
  await pass(300_000);
  expect(server.calls).toBeLessThan(75);
  expect(left().filter(([, state]) => state !== "pending")).toEqual([]);
});

it("starts no job of an ordered lane while an earlier one is in doubt", async () => {
  const { server, add } = await openQueue(1);
  server.objections.set(1, "serverFault");
  await add([1, 2]);
  await add([3]);
  await pass(13_000);
  expect(server.taken).toEqual([]);
  await pass(2000);
  expect(server.taken).toEqual([2, 3]);
});

it("sends a new job at once while only another one is in trouble", async () => {
  const { server, add } = await openQueue(200);
  server.objections.set(1, "serverFault");
  await add([1]);
  await add([2]);
  expect(server.taken).toEqual([2]);
});

it("lets new jobs shorten the pause, but not end it", async () => {
  const { server, add } = await openQueue(200);
  server.outage = "unreachable";
  for (const work of upTo(120)) {
    await add([work]);
    await pass(500);
  }
  expect(server.calls).toBeLessThanOrEqual(17);
  await pass(60_000);
  server.outage = null;
  await add([120]);
  await pass(4000);
  expect(server.taken).toEqual(upTo(121));
});

it("puts the jobs added last into the next batch of a backlog", async () => {
  const { server, add } = await openQueue(200, new Disk(), { newestFirst: true });
  server.msPerCall = 1000;
  await add(upTo(5000));
  await add([-1]);
  await add([-2]);
  await pass(2000);
  expect(server.taken.slice(-2)).toEqual([-1, -2]);
  expect(server.taken).toHaveLength(202);
});

it("saves the jobs that got through beside one that did not", async () => {
  const { server, add, left } = await openQueue(1, new Disk(), { atOnce: 3 });
  server.objections.set(1, "unreachable").set(2, "refused");
  await add(upTo(3));
  expect(left()).toEqual([
    [1, "pending"],
    [2, "refused"],
  ]);
});

it("does not remove a job that is under way, nor silently one whose reply was lost", async () => {
  const { lane, server, add, left } = await openQueue(1);
  server.msPerCall = 100;
  server.objections.set(1, "outcomeUnknown");
  const [first, second] = await add([1, 2, 3]);
  await expect(lane.remove(first.id)).rejects.toThrow("beingSent");
  await lane.remove(second.id);
  await pass(100);
  await lane.remove(first.id);
  await pass(5000);
  expect(left()).toEqual([[1, "mayBeSent"]]);
  server.outage = "unreachable";
  await lane.retry();
  await pass(100);
  await lane.remove(first.id);
  expect(left()).toEqual([[1, "mayBeSent"]]);
  await lane.remove(first.id);
  expect([left(), server.taken]).toEqual([[], [3]]);
});

it("does not silently remove a job that was under way when the app was killed", async () => {
  const { disk, queue, server, add } = await openQueue(1);
  server.msPerCall = 100;
  const [first] = await add([1]);
  queue.stop();
  const { lane, left } = await openQueue(1, new Disk([...disk.values]), {
    send: failWith("unreachable"),
  });
  await lane.remove(first.id);
  expect(left()).toEqual([[1, "mayBeSent"]]);
});

it("is draining only while a backlog moves", async () => {
  const { queue, server, add } = await openQueue(1);
  const seen = new Set();
  queue.state.subscribe(({ draining }) => seen.add(draining));
  server.msPerCall = 100;
  await add([0]);
  await pass(100);
  expect(seen).not.toContain(true);
  await add([1, 2, 3]);
  await pass(100);
  expect(queue.state.getState().draining).toBe(true);
  server.outage = "unreachable";
  await pass(30_000);
  expect(queue.state.getState().draining).toBe(false);
});

it("opens a job whose error code has been renamed as a failed one", async () => {
  const { disk, queue, server, add } = await openQueue(1);
  server.objections.set(1, "refused");
  await add([1]);
  queue.stop();
  const renamed = new Disk(
    [...disk.values].map(([key, text]) => [key, text.replace("refused", "declined")]),
  );
  const { lane, database } = await openQueue(1, renamed);
  expect(lane.table.saved.all).toMatchObject([
    { work: 1, problem: { code: "unexpected", values: { words: "No" } } },
  ]);
  expect(database.damageUnseen).toBe(false);
});
