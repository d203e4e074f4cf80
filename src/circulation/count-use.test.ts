import { afterEach, expect, it, vi } from "vitest";
import { rowsOfUses } from "@/circulation/use";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { plain, second, sharedFirst, sharedSecond } = NAMED;

afterEach(() => void vi.useRealTimers());

async function openCounter() {
  const phone = await openPhone();
  const told: string[] = [];
  phone.counter.results.onTold(({ outcome }) => told.push(outcome.kind));
  return {
    phone,
    told,
    scan: (...labels: (string | { barcode: string })[]) =>
      Promise.all(labels.map((label) => phone.counter.scan(spelt(label)))).then(rest),
    shown: async () =>
      rowsOfUses(phone.counter.results.log, await phone.rows(phone.counter.lane.table)),
    write: vi.spyOn(phone.library, "writeUseCount"),
    count: (label: { barcode: string }) => phone.counter.count(spelt(label)).then(rest),
    uses: ({ id } = plain) => phone.server.readUseCount(id),
    jobs: () => phone.rows(phone.counter.lane.table),
  };
}

it("keeps uses offline and through a restart, sends them in order and shows each count", async () => {
  const { phone, count } = await openCounter();
  phone.conditions.reachable = false;
  for (const item of [second, plain, second]) await count(item);
  await phone.restart();
  await phone.reconnect();
  const { log } = phone.counter.results;
  expect(log.map(({ outcome }) => outcome)).toMatchObject([
    { count: 9 },
    { count: 1 },
    { count: 8 },
  ]);
});

it.each([true, false])("counts once when the reply is lost (written: %s)", async (written) => {
  const { phone, write, count, uses } = await openCounter();
  write.mockImplementationOnce(async (id, value) => {
    if (written) await phone.server.writeUseCount(id, value);
    return failWith("outcomeUnknown")();
  });
  await count(plain);
  await phone.reconnect();
  expect([await uses(), phone.queue.size()]).toEqual([1, 0]);
});

it.each(Array.from({ length: 22 }, (_, n) => n))(
  "counts once when killed %i keys after the scan",
  async (keys) => {
    const { phone, count, uses } = await openCounter();
    phone.conditions.reachable = false;
    await count(plain);
    await count(plain);
    phone.disk.killAfter(keys);
    await phone.reconnect();
    await phone.restart();
    expect([await uses(), phone.queue.size()]).toEqual([2, 0]);
  },
);

it.each(["unreachable", "refused", "itemNotFound"] as const)(
  "does not take another's use for its own after %s",
  async (code) => {
    const { phone, write, count, uses } = await openCounter();
    write.mockImplementationOnce(failWith(code));
    await count(plain);
    await phone.server.writeUseCount(plain.id, 1);
    await phone.counter.lane.retry().then(rest);
    expect(await uses()).toBe(2);
  },
);

it.each([true, false])(
  "counts once when a use fails in doubt and another passes (written: %s)",
  async (written) => {
    const { phone, write, count, uses, jobs } = await openCounter();
    write.mockImplementationOnce(async (id, value) => {
      if (written) await phone.server.writeUseCount(id, value);
      return failWith("outcomeUnknown")();
    });
    await count(plain);
    vi.spyOn(phone.library, "readUseCount").mockImplementationOnce(failWith("refused"));
    await count(plain);
    await phone.reconnect();
    expect(await jobs()).toMatchObject([problem("refused")]);
    await phone.counter.lane.retry().then(rest);
    expect(await uses()).toBe(2);
  },
);

it("believes only the count that it reads back", async () => {
  const { phone, write, count, uses, jobs } = await openCounter();
  write.mockResolvedValueOnce();
  await count(plain);
  await count(plain);
  expect(await jobs()).toMatchObject([problem("countNotConfirmed")]);
  await phone.counter.lane.retry().then(rest);
  expect(await uses()).toBe(2);
});

it("asks about a shared barcode, keeps an unknown one, and drops a patron's card", async () => {
  const { phone, count, uses, jobs } = await openCounter();
  for (const label of [sharedFirst, { barcode: "NOPE" }]) await count(label);
  await expect(count(PATRONS.clear)).rejects.toMatchObject(problem("patronCard"));
  const failed = await jobs();
  expect(failed).toMatchObject([problem("barcodeShared"), problem("itemNotFound")]);
  expect(phone.disk.text()).not.toContain(PATRONS.clear.barcode);
  await phone.counter.choose(failed[0].id, failed[0].work.candidates[1]).then(rest);
  expect([await uses(sharedFirst), await uses(sharedSecond)]).toEqual([0, 1]);
});

/** A write that gets no answer, and a check of it that comes `ms` later. */
async function loseWrite({ written = false, colleague = false, ms = 61_000 }) {
  vi.useFakeTimers({ toFake: ["Date"] });
  const counter = await openCounter();
  const { phone, write, count } = counter;
  write.mockImplementationOnce(async (id, value) => {
    if (written) await phone.server.writeUseCount(id, value);
    return failWith("outcomeUnknown")();
  });
  await count(plain);
  if (colleague) await phone.server.writeUseCount(plain.id, 1);
  vi.setSystemTime(Date.now() + ms);
  await phone.reconnect();
  return counter;
}

it("says that a lost write is unknown when a colleague may have counted since, and staff add it", async () => {
  const { phone, uses, jobs, shown } = await loseWrite({ colleague: true });
  const unknown = { problem: { code: "countUnknown", values: { before: 0, now: 1 } } };
  expect(await shown()).toMatchObject([unknown]);
  await phone.counter.lane.retry().then(rest);
  expect([await uses(), await jobs()]).toMatchObject([1, [unknown]]);
  await phone.counter.countAnyway((await jobs())[0].id).then(rest);
  expect([await uses(), await shown()]).toMatchObject([2, [{ outcome: { count: 2 } }]]);
});

it("asks about its own lost write too after a minute, and staff leave the count", async () => {
  const { phone, uses, jobs } = await loseWrite({ written: true });
  expect(await jobs()).toMatchObject([problem("countUnknown")]);
  await phone.counter.lane.remove((await jobs())[0].id);
  expect([await uses(), phone.queue.size()]).toEqual([1, 0]);
});

it.each([{ written: true, ms: 60_000 }, { ms: 3_600_000 }])(
  "needs no question when the count tells: %j",
  async (loss) => {
    const { phone, uses } = await loseWrite(loss);
    expect([await uses(), phone.queue.size()]).toEqual([1, 0]);
  },
);

it("needs no question for a write that was accepted, however late its read-back", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const { phone, write, count, uses } = await openCounter();
  write.mockImplementationOnce(async (id, value) => {
    await phone.server.writeUseCount(id, value);
    phone.conditions.reachable = false;
  });
  await count(plain);
  vi.setSystemTime(Date.now() + 3_600_000);
  await phone.reconnect();
  expect([await uses(), phone.queue.size()]).toEqual([1, 0]);
});

it("does not take a risen count for the work of a stored write that has no time", async () => {
  const { phone, jobs } = await openCounter();
  const use = { spellings: spelt(second), candidates: [await phone.item(second)], countBefore: 6 };
  await phone.database.transact((transaction) => phone.counter.lane.add(transaction, [use]));
  await rest();
  expect(await jobs()).toMatchObject([problem("countUnknown")]);
});

it("asks once about a repeat, and counts other scans meanwhile", async () => {
  const { phone, scan, uses, shown } = await openCounter();
  await scan(plain, plain, plain, second);
  const [newest, question] = phone.counter.results.log;
  expect(await shown()).toMatchObject(
    [{ count: 8 }, { kind: "repeat" }, { count: 1 }].map((outcome) => ({ outcome })),
  );
  await phone.counter.answerRepeat(newest, true);
  await Promise.all([1, 2].map(() => phone.counter.answerRepeat(question, true))).then(rest);
  expect([await uses(plain), await uses(second)]).toEqual([2, 8]);
});

it("takes an item's second barcode for a repeat, and counts nothing when staff decline", async () => {
  const { phone, scan, write, told } = await openCounter();
  await scan(NAMED.twoBarcodes);
  await scan(NAMED.twoBarcodes.otherBarcodes?.[0] ?? "");
  await phone.counter.answerRepeat(phone.counter.results.log[0], false).then(rest);
  expect([told, write.mock.calls.length]).toEqual([["counted", "repeat"], 1]);
});

it("has one question for a shared barcode that is scanned again and again", async () => {
  const { scan, shown } = await openCounter();
  await scan(sharedFirst, sharedFirst);
  await scan(sharedFirst);
  expect(await shown()).toMatchObject([{ ...problem("barcodeShared"), work: { scans: 1 } }]);
});

it("keeps every separate scan of a shared barcode behind its one question", async () => {
  const { phone, scan, uses, jobs } = await openCounter();
  phone.conditions.reachable = false;
  await scan(sharedFirst, plain, sharedSecond);
  await phone.reconnect();
  const [{ id, work }, ...others] = await jobs();
  expect([work.scans, others]).toEqual([2, []]);
  for (const item of work.candidates) await phone.counter.choose(id, item).then(rest);
  expect([await uses(sharedFirst), await uses(sharedSecond), await jobs()]).toEqual([1, 1, []]);
});

it("tells each offline scan once, and never stores what looks like a card", async () => {
  const { phone, scan, told } = await openCounter();
  phone.conditions.reachable = false;
  await scan(plain);
  await scan(PATRONS.clear, second);
  expect(phone.counter.results.log[1].outcome).toMatchObject(problem("patronCardUnchecked"));
  // The reserve of free space is random decimals, which can hold any few digits.
  expect(phone.disk.text() + JSON.stringify(phone.counter.results.log)).not.toMatch(
    /(?<![\d.])29157/,
  );
  await phone.reconnect();
  expect(told).toEqual(["queued", "failed", "queued"]);
});

it("stores later scans while a silent server is asked about a card, so a kill loses none", async () => {
  const { phone, scan, uses } = await openCounter();
  vi.spyOn(phone.library, "findItems").mockReturnValue(new Promise(() => {}));
  void scan(PATRONS.clear, plain, second);
  await rest();
  await phone.restart();
  expect([await uses(plain), await uses(second)]).toEqual([1, 8]);
});

it("counts an item whose label looks like a card, and asks about its repeat", async () => {
  const { scan, uses, told } = await openCounter();
  await scan(NAMED.cardLikeBarcode, NAMED.cardLikeBarcode);
  expect([await uses(NAMED.cardLikeBarcode), told]).toEqual([1, ["repeat", "counted"]]);
});

it("keeps the uses that could not be saved, and counts each once on a retry", async () => {
  const { phone, scan, uses } = await openCounter();
  const full = vi.spyOn(phone.database, "transact").mockImplementation(failWith("saveFailed"));
  await scan(plain, second);
  await scan(second);
  full.mockRestore();
  await phone.counter.results.redoUnsaved().then(rest);
  await phone.counter.results.redoUnsaved().then(rest);
  expect([await uses(plain), await uses(second)]).toEqual([1, 8]);
});
