import { expect, it, vi } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { plain, second, sharedFirst, sharedSecond } = NAMED;

async function openCounter() {
  const phone = await openPhone();
  return {
    phone,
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
  const { log } = phone.counter.settled.getState();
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
