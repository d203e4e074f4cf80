import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";

const { plain, second, third } = NAMED;
const NOBODY = { patron: null, doubt: null, finishing: false, lateFailures: [], log: [] };

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] }));
afterEach(() => void vi.useRealTimers());

async function serve(patron = PATRONS.clear) {
  const phone = await openPhone();
  const checkOut = vi.spyOn(phone.library, "checkOut");
  const session = phone.checkOut;
  await session.scan(spelt(patron));
  return {
    phone,
    session,
    checkOut,
    scan: (label: { barcode: string }) =>
      session.scan(spelt(label)).then((result) => ("outcome" in result ? result.outcome : result)),
    shown: () => ({ ...session.state.getState(), log: session.results.log }),
    loans: () => checkOut.mock.calls.map(([card, item]) => [card, item.id]),
  };
}

it("lends to the patron, stores nothing, and forgets them when done", async () => {
  const { phone, session, scan, shown } = await serve();
  expect(await scan(PATRONS.clear)).toMatchObject({ name: "Reader, Robin" });
  expect(await scan(plain)).toEqual({ kind: "checkedOut", dueDate: expect.any(String) });
  expect(shown()).toMatchObject({
    patron: { name: "Reader, Robin" },
    log: [{ item: { id: plain.id } }],
  });
  expect(phone.disk.text()).not.toMatch(/(?<![\d.])29157|Robin/);
  await session.finish();
  expect(shown()).toEqual(NOBODY);
});

it("gives the server's reason and no due date for a blocked patron", async () => {
  const { scan } = await serve(PATRONS.blocked);
  const words = "Patron is blocked: fines are over the limit";
  expect(await scan(plain)).toEqual({
    kind: "failed",
    problem: { code: "refused", values: { words } },
  });
});

it("lends nothing behind an unknown barcode until staff say whose it is", async () => {
  const { session, scan, loans } = await serve();
  const burst = await Promise.all([scan(PATRONS.owing), scan(plain)]);
  expect(burst).toMatchObject([problem("patronCard"), problem("scanAgain")]);
  await session.nextPatron();
  await scan(second);
  await scan({ barcode: "NOPE" });
  session.keepPatron();
  await scan(third);
  expect(loans()).toEqual([second, third].map(({ id }) => [PATRONS.owing.barcode, id]));
});

it("does not take an outage for an unknown barcode, but passes over no card", async () => {
  const { phone, scan, shown } = await serve();
  phone.conditions.reachable = false;
  expect(await scan(plain)).toMatchObject(problem("unreachable"));
  expect(shown()).toMatchObject({ doubt: null, log: [{ barcode: plain.barcode }] });
  await scan(PATRONS.owing);
  expect(shown().doubt).toEqual([PATRONS.owing.barcode]);
});

it.each([
  ["outcomeUnknown", true, { kind: "checkedOut", dueDate: expect.any(String) }],
  ["refused", true, { kind: "checkedOut", dueDate: expect.any(String) }],
  ["serverFault", true, { kind: "checkedOut" }],
  ["outcomeUnknown", false, problem("notLent")],
  ["refused", false, problem("refused")],
] as const)("reads the item after %s (lent: %s), and sends once", async (code, lent, outcome) => {
  const { phone, scan, checkOut } = await serve();
  checkOut.mockImplementationOnce(async (card, item) => {
    if (lent) await phone.server.checkOut(card, item);
    return failWith(code)();
  });
  expect(await scan(plain)).toMatchObject(outcome);
  expect(checkOut).toHaveBeenCalledTimes(1);
});

it("claims neither somebody else's loan, nor one that it cannot read", async () => {
  const { phone, scan, checkOut } = await serve();
  expect(await scan(NAMED.onLoan)).toMatchObject(problem("refused"));
  checkOut.mockImplementationOnce(failWith("outcomeUnknown"));
  vi.spyOn(phone.library, "readItems").mockImplementationOnce(failWith("unreachable"));
  expect(await scan(plain)).toMatchObject(problem("outcomeUnknown"));
});

it("lends what is under way at Done to its own patron, and later scans to the next", async () => {
  const { session, scan, loans, shown } = await serve();
  await Promise.all([
    scan(plain),
    scan(second),
    session.finish(),
    scan(PATRONS.owing),
    scan(third),
  ]);
  expect(loans()).toEqual([
    [PATRONS.clear.barcode, plain.id],
    [PATRONS.clear.barcode, second.id],
    [PATRONS.owing.barcode, third.id],
  ]);
  expect(shown()).toMatchObject({ lateFailures: [], log: [{ item: { id: third.id } }] });
});

it("keeps a refusal that arrives after Done, without the patron, until it is dismissed", async () => {
  const { session, scan, shown } = await serve();
  await scan(NAMED.onLoan);
  await Promise.all([scan(NAMED.cannotCirculate), session.finish()]);
  await Promise.all([scan(PATRONS.owing), session.finish()]);
  expect(shown().lateFailures).toMatchObject([{ item: { id: NAMED.cannotCirculate.id } }]);
  expect(JSON.stringify(shown())).not.toMatch(/29157|Robin/);
  session.dismissLateFailures();
  expect(shown()).toEqual(NOBODY);
});

it.each([
  [plain, true],
  [NAMED.cannotCirculate, false],
])("lets staff leave only if the last scan went through (%#)", async (item, mayLeave) => {
  const { session, scan } = await serve();
  const [, left] = await Promise.all([scan(item), session.leave()]);
  expect(left).toBe(mayLeave);
});

it("names a scan that was under way when staff chose the next patron", async () => {
  const { session, scan, shown, loans } = await serve();
  await scan(PATRONS.owing);
  await Promise.all([scan(plain), session.nextPatron(), session.nextPatron()]);
  expect(shown()).toMatchObject({
    patron: { name: PATRONS.owing.name },
    lateFailures: [{ item: { id: plain.id }, outcome: problem("scanAgain") }],
  });
  expect(loans()).toEqual([]);
});

it("never has a card's number in the log, whatever its form", async () => {
  const { session, scan } = await serve();
  const logs: unknown[] = [];
  session.results.state.subscribe(({ log }) => logs.push(log));
  await Promise.all([scan(PATRONS.owing), scan({ barcode: "CARD77" }), session.finish()]);
  await Promise.all([scan({ barcode: "CARD77" }), scan(PATRONS.blocked)]);
  session.refuse({ barcode: "CARD77".repeat(7), problem: { code: "barcodeTooLong", values: {} } });
  expect(session.results.log).toHaveLength(2);
  expect(JSON.stringify([logs, session.state.getState().lateFailures])).not.toMatch(/29157|CARD/);
});

it("forgets the patron two minutes after the last scan", async () => {
  const { session, scan, shown } = await serve();
  vi.advanceTimersByTime(119_000);
  await scan(plain);
  vi.advanceTimersByTime(119_999);
  expect(session.state.getState().patron).not.toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect(shown()).toEqual(NOBODY);
});

it.each(["scan", "keepPatron"])(
  "does not let %s revive a patron after the phone slept",
  async (act) => {
    const { session, scan, loans } = await serve();
    vi.setSystemTime(Date.now() + 120_000);
    if (act === "keepPatron") session.keepPatron();
    expect(await scan(plain)).toMatchObject(problem("patronNotFound"));
    expect(loans()).toEqual([]);
  },
);
