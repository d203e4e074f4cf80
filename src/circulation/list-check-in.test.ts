import { expect, it, onTestFinished, vi } from "vitest";
import { ListCheckInRun } from "@/circulation/list-check-in";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { createList } from "@/lists/list-edits";
import { newEntry } from "@/lists/work-list";
import { ProblemError } from "@/problems/problem";
import { clientFor } from "../../simulator/client";
import { startSimulator } from "../../simulator/simulator";
import { failWith, openPhone, problem } from "../../tests/support/phone";

const { plain, second, third, onLoan, inTransit, onHoldShelf, noBarcode, sharedFirst } = NAMED;

async function openRun(...records: { id: string }[]) {
  const phone = await openPhone();
  const items = await Promise.all(records.map(phone.item));
  const listId = await createList(phone.lists, "Cart");
  const entries = items.map((item, position) =>
    newEntry({ id: `e${position}`, position, addedAt: "", starred: false }, item, false),
  );
  await phone.database.transact((within) => within.append(phone.lists.entries(listId), entries));
  const run = new ListCheckInRun(phone.lists, phone.library, listId, items);
  return {
    phone,
    run,
    checkIn: vi.spyOn(phone.library, "checkIn"),
    lend: async (record: { id: string }) =>
      phone.server.checkOut(PATRONS.clear.barcode, await phone.item(record)),
    badges: async () => (await phone.entries(listId)).map((entry) => entry.checkedInAt !== null),
  };
}

it("reads an old list again, and sets apart what is now away or has no barcode of its own", async () => {
  const away = [second, inTransit, onHoldShelf, NAMED.billed];
  const { run, lend } = await openRun(plain, ...away, noBarcode, sharedFirst);
  await lend(second);
  await run.read();
  expect(run.state.getState()).toMatchObject({
    ready: [{ id: plain.id }],
    away: away.map(({ id }) => ({ id })),
    impossible: [{ outcome: problem("barcodeAbsent") }, { outcome: problem("barcodeShared") }],
  });
});

it("says why it could not read, and reads again", async () => {
  const { phone, run } = await openRun(plain);
  phone.conditions.reachable = false;
  await run.read();
  expect(run.state.getState()).toMatchObject({ step: "reading", ...problem("unreachable") });
  phone.conditions.reachable = true;
  await run.read();
  expect(run.state.getState().step).toBe("asking");
});

it("ends only the loan that staff agreed to, and none that was made after they were asked", async () => {
  const { phone, run, lend, badges } = await openRun(plain, onLoan, NAMED.heldForBranch);
  await run.read();
  run.includeAway(true);
  await lend(plain);
  await phone.server.checkIn(await phone.item(onLoan));
  await lend(onLoan);
  await run.confirm();
  expect(run.state.getState()).toMatchObject({
    failures: [plain, onLoan].map(({ id }) => ({ id, outcome: problem("lentSincePaged") })),
  });
  expect(await badges()).toEqual([false, false, true]);
  expect((await phone.item(plain)).status.kind).toBe("onLoan");
});

it("has saved each badge before it sends the next check-in", async () => {
  const { phone, run, checkIn, badges } = await openRun(plain, second, third);
  const saved: boolean[][] = [];
  checkIn.mockImplementation(async (item) => {
    saved.push(await badges());
    return phone.server.checkIn(item);
  });
  await run.read();
  await Promise.all([run.confirm(), run.confirm()]);
  expect(saved.map((marks) => marks.filter(Boolean).length)).toEqual([0, 1, 2]);
});

it.each([
  ["refused", [true, false, true], 3],
  ["outcomeUnknown", [true, false, false], 2],
  ["stop", [true, true, false], 2],
] as const)("after %s at the second item, badges %j", async (trouble, expected, sent) => {
  const { phone, run, checkIn, badges } = await openRun(plain, second, third);
  checkIn.mockImplementation((item) => {
    if (item.id !== second.id) return phone.server.checkIn(item);
    if (trouble !== "stop") return failWith(trouble)();
    run.stop();
    return phone.server.checkIn(item);
  });
  await run.read();
  await run.confirm();
  await phone.restart();
  expect(await badges()).toEqual(expected);
  expect(checkIn).toHaveBeenCalledTimes(sent);
  expect(run.state.getState()).toMatchObject({ pace: "ended" });
});

it.each([
  ["goes on", 2],
  ["is stopped", 0],
])("waits out a rate limit before a check-in, and %s", async (_, sent) => {
  const { phone, run, checkIn } = await openRun(plain, second);
  const sierra = await startSimulator();
  onTestFinished(() => sierra.close());
  await run.read();
  vi.spyOn(phone.library, "findItems").mockImplementation(clientFor(sierra).findItems);
  sierra.fail("rateLimit", { match: /^GET bibs/, times: 1 });
  const running = run.confirm();
  await vi.waitUntil(() => sierra.sent(/^GET bibs/).length > 0, { interval: 1 });
  if (sent === 0) run.stop();
  await running;
  expect(run.state.getState()).toMatchObject({ pace: "ended", failures: [] });
  expect(checkIn).toHaveBeenCalledTimes(sent);
});

it("waits out a rate limit on the check-in itself, and ends no loan that began meanwhile", async () => {
  const { run, checkIn, lend, badges } = await openRun(plain, second);
  const limit = new ProblemError("unreachable", { cause: "rateLimit", retryAfterMs: 1 });
  await run.read();
  checkIn.mockImplementationOnce(() => lend(plain).then(() => Promise.reject(limit)));
  checkIn.mockRejectedValueOnce(limit);
  await run.confirm();
  expect(run.state.getState()).toMatchObject({
    failures: [{ id: plain.id, outcome: problem("lentSincePaged") }],
    done: [{ id: second.id }],
  });
  expect(await badges()).toEqual([false, true]);
});

it("gives up on a rate limit that never ends", async () => {
  const { run, checkIn } = await openRun(plain, second);
  await run.read();
  checkIn.mockRejectedValue(
    new ProblemError("unreachable", { cause: "rateLimit", retryAfterMs: 1 }),
  );
  await run.confirm();
  expect(run.state.getState()).toMatchObject({
    pace: "ended",
    failures: [{ id: plain.id, outcome: problem("unreachable") }],
    done: [],
  });
});

it("stops when a badge cannot be saved, and still shows where that item goes", async () => {
  const { phone, run, checkIn } = await openRun(plain, second);
  await run.read();
  vi.spyOn(phone.database, "transact").mockImplementation(failWith("saveFailed"));
  await run.confirm();
  expect(run.state.getState()).toMatchObject({
    done: [{ id: plain.id }],
    ...problem("saveFailed"),
  });
  expect(checkIn).toHaveBeenCalledTimes(1);
});
