import { afterEach, expect, it, vi } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";

const { onLoan, heldForBranch, twoBarcodes } = NAMED;

afterEach(() => void vi.useRealTimers());

async function openDesk() {
  const phone = await openPhone();
  return {
    phone,
    sent: vi.spyOn(phone.library, "checkIn"),
    scan: (label: string | { barcode: string }) => phone.checkIn.scan(spelt(label)),
    outcomes: () => phone.checkIn.results.log.map(({ outcome }) => outcome),
  };
}

it("logs where each item goes, newest first, and never guesses or tries twice", async () => {
  const phone = await openPhone();
  const session = phone.checkIn;
  const checkIn = vi.spyOn(phone.library, "checkIn");
  for (const label of [NAMED.onLoan, NAMED.heldForBranch, NAMED.sharedFirst, "NOPE"])
    await session.scan(spelt(label));
  checkIn.mockImplementationOnce(failWith("outcomeUnknown"));
  await session.scan(spelt(NAMED.plain));
  phone.conditions.reachable = false;
  await session.scan(spelt(NAMED.second));
  await phone.reconnect();

  expect(session.results.log.map(({ outcome }) => outcome)).toMatchObject([
    problem("unreachable"),
    problem("outcomeUnknown"),
    problem("itemNotFound"),
    problem("barcodeShared"),
    { routing: { kind: "transit", place: "Riverside", forHold: true } },
    { routing: { kind: "shelve", place: "Main 2nd floor" } },
  ]);
  expect(checkIn).toHaveBeenCalledTimes(3);
});

it("sends the same item twice in a row once, however fast and by whichever barcode", async () => {
  const { sent, scan, outcomes } = await openDesk();
  await Promise.all([scan(heldForBranch), scan(heldForBranch), scan(heldForBranch)]);
  await scan(heldForBranch);
  expect(outcomes()).toMatchObject([{ repeated: true, routing: { place: "Riverside" } }]);
  await scan(twoBarcodes);
  await scan(twoBarcodes.otherBarcodes?.[0] ?? "");
  expect(sent.mock.calls.map(([item]) => item.id)).toEqual([heldForBranch.id, twoBarcodes.id]);
});

it("does not resend a lost check-in for a scan made before its result, but for one made after", async () => {
  const { sent, scan, outcomes } = await openDesk();
  sent.mockImplementationOnce(failWith("outcomeUnknown"));
  await Promise.all([scan(onLoan), scan(onLoan)]);
  expect(outcomes()).toMatchObject([problem("outcomeUnknown")]);
  expect((await scan(onLoan)).outcome.kind).toBe("checkedIn");
  expect(sent).toHaveBeenCalledTimes(2);
});

it("checks the last item in again once it has been lent again, or much later", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const { phone, sent, scan } = await openDesk();
  await scan(onLoan);
  await phone.server.checkOut(PATRONS.clear.barcode, await phone.item(onLoan));
  await scan(onLoan);
  expect((await phone.item(onLoan)).status.kind).toBe("available");
  vi.setSystemTime(Date.now() + 3_600_000);
  await scan(onLoan);
  expect(sent).toHaveBeenCalledTimes(3);
});

it("shows a confirmed check-in as done when its read-back failed, and a rescan reads the routing", async () => {
  const { phone, sent, scan } = await openDesk();
  sent.mockImplementationOnce(async (item) => ({
    ...(await phone.server.checkIn(item)),
    routing: { kind: "unread" },
  }));
  expect((await scan(heldForBranch)).outcome).toEqual({
    kind: "checkedIn",
    routing: { kind: "unread" },
  });
  expect((await scan(heldForBranch)).outcome).toMatchObject({ routing: { place: "Riverside" } });
  expect(sent).toHaveBeenCalledTimes(1);
});

it("keeps a card's number out of the log", async () => {
  const { phone, scan } = await openDesk();
  expect((await scan(PATRONS.clear)).outcome).toMatchObject(problem("patronCard"));
  expect(JSON.stringify(phone.checkIn.results.log)).not.toContain(PATRONS.clear.barcode);
});
