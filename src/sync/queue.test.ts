import { expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { ProblemError, type ProblemCode } from "@/problems/problem";
import { Database } from "@/storage/database";
import { Queue } from "@/sync/queue";
import { Disk } from "../../tests/support/disk";
import { rest } from "../../tests/support/rest";

async function openQueue(batchSize: number, disk = new Disk()) {
  const database = await Database.open(disk, "p/");
  const queue = new Queue(database);
  const server = { objections: new Map<number, ProblemCode>(), calls: 0, taken: Array<number>() };
  const [lane, otherLane] = ["one", "other"].map((name) =>
    queue.addLane({
      name,
      schema: z.number(),
      batchSize,
      async send(jobs) {
        server.calls += 1;
        const objection = jobs.map(({ work }) => server.objections.get(work)).find(Boolean);
        if (objection) throw new ProblemError(objection);
        server.taken.push(...jobs.map(({ work }) => work));
        return async () => {};
      },
    }),
  );
  onTestFinished(() => queue.stop());
  await queue.start();
  await rest();
  async function add(works: number[], to = lane) {
    await database.transact((transaction) => to.add(transaction, works));
    await rest();
  }
  return { disk, queue, lane, otherLane, server, add };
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
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const { lane, server, add } = await openQueue(1);
  server.objections.set(1, "unreachable");
  await add([1]);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(server.calls).toBe(7);
  server.objections.clear();
  await vi.advanceTimersByTimeAsync(15_000);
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
  const works = Array.from({ length: 200 }, (_, n) => n);
  server.objections.set(bad, "refused");
  await add(works);
  expect(server.taken).toEqual(works.filter((n) => n !== bad));
  expect(lane.table.saved?.all.map(({ work }) => work)).toEqual([bad]);
  expect(server.calls).toBeLessThan(40);
});
