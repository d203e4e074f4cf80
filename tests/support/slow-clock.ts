import { onTestFinished, vi } from "vitest";

/** Makes each slice of a long job seem as slow as on a phone, whatever machine runs the test. */
export function slowClock(): void {
  let now = Date.now();
  const clock = vi.spyOn(Date, "now").mockImplementation(() => (now += 50));
  onTestFinished(() => clock.mockRestore());
}
