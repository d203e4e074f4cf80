import { expect, it, vi } from "vitest";
import { CheckInSession } from "@/circulation/check-in";
import { NAMED } from "@/library/demo/demo-records";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";

it("logs where each item goes, newest first, and never guesses or tries twice", async () => {
  const phone = await openPhone();
  const session = new CheckInSession(phone.library);
  const checkIn = vi.spyOn(phone.library, "checkIn");
  for (const label of [NAMED.onLoan, NAMED.heldForBranch, NAMED.sharedFirst, "NOPE"])
    await session.scan(spelt(label));
  checkIn.mockImplementationOnce(failWith("outcomeUnknown"));
  await session.scan(spelt(NAMED.plain));
  phone.conditions.reachable = false;
  await session.scan(spelt(NAMED.second));
  await phone.reconnect();

  expect(session.state.getState().log.map(({ outcome }) => outcome)).toMatchObject([
    problem("unreachable"),
    problem("outcomeUnknown"),
    problem("itemNotFound"),
    problem("barcodeShared"),
    { routing: { kind: "transit", place: "Riverside", forHold: true } },
    { routing: { kind: "shelve", place: "Main 2nd floor" } },
  ]);
  expect(checkIn).toHaveBeenCalledTimes(3);
});
