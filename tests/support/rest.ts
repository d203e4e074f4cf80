import { setImmediate } from "node:timers/promises";

/** Lets all work finish that waits on nothing but promises, as storage in memory does. */
export function rest(): Promise<void> {
  return setImmediate();
}
