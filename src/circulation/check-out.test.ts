import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { CheckOutSession } from "@/circulation/check-out";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";

const { plain, second, third } = NAMED;
const NOBODY = { patron: null, doubt: null, log: [] };

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] }));
afterEach(() => void vi.useRealTimers());

async function serve(patron = PATRONS.clear) {
  const phone = await openPhone();
  const checkOut = vi.spyOn(phone.library, "checkOut");
  const session = new CheckOutSession(phone.library);
  await session.scan(spelt(patron));
  return {
    phone,
    session,
    checkOut,
    scan: (label: { barcode: string }) => session.scan(spelt(label)),
    loans: () => checkOut.mock.calls.map(([card, item]) => [card, item.id]),
  };
}

it("lends to the patron, stores nothing, and forgets them when done", async () => {
  const { phone, session, scan } = await serve();
  expect(await scan(PATRONS.clear)).toBeNull();
  expect(await scan(plain)).toEqual({ kind: "checkedOut", dueDate: expect.any(String) });
  expect(session.state.getState()).toMatchObject({
    patron: { name: "Reader, Robin" },
    log: [{ item: { id: plain.id } }],
  });
  expect(phone.disk.text()).not.toMatch(/29157|Robin/);
  session.finish();
  expect(session.state.getState()).toEqual(NOBODY);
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

it("doubts a scan that could not be looked up, and never repeats a lost check-out", async () => {
  const { phone, session, scan, checkOut } = await serve();
  checkOut.mockImplementationOnce(failWith("outcomeUnknown"));
  expect(await scan(plain)).toMatchObject(problem("outcomeUnknown"));
  phone.conditions.reachable = false;
  await scan(PATRONS.owing);
  await phone.reconnect();
  expect(session.state.getState().doubt).toEqual([PATRONS.owing.barcode]);
  expect(checkOut).toHaveBeenCalledTimes(1);
});

it("lends nothing that was still on its way when the patron was done", async () => {
  const { session, scan, loans } = await serve();
  const late = [scan(plain), scan(second)];
  session.finish();
  expect(await Promise.all(late)).toEqual([null, null]);
  expect(loans()).toEqual([]);
});

it("forgets the patron two minutes after the last scan", async () => {
  const { session, scan } = await serve();
  vi.advanceTimersByTime(119_000);
  await scan(plain);
  vi.advanceTimersByTime(119_999);
  expect(session.state.getState().patron).not.toBeNull();
  vi.advanceTimersByTime(1);
  expect(session.state.getState()).toEqual(NOBODY);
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
