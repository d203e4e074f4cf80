import { expect, it } from "vitest";
import { playShifts } from "./model";

it("leaves nothing lost, doubled, stuck or falsely done through bad servers, failed writes and kills", async () => {
  const { failure, tally } = await playShifts(25);
  expect(failure).toBeNull();
  for (const [event, times] of Object.entries(tally)) expect(times, event).toBeGreaterThan(20);
});
