import assert from "node:assert/strict";

/** What staff were told: it will be done, it will not, or (a save failed) either may hold. */
type Promised = "owed" | "withdrawn" | "either";

/** Holds what staff were told against what the server did. A key names one errand, such as `date 5000200`. */
export class Ledger {
  readonly promised = new Map<string, Promised>();
  readonly done = new Set<string>();
  readonly shownAsDone = new Set<string>();
  /** Collected, since a throw inside the server would pass for a broken connection. */
  readonly wrongs: string[] = [];

  /** A write that changes nothing the second time may be repeated until it is shown as done. */
  noteDone(key: string, allowed: "once" | "untilShown"): void {
    const promise = this.promised.get(key);
    if (!promise || promise === "withdrawn") this.wrongs.push(`${key} was done unasked`);
    const earlier = allowed === "once" ? this.done : this.shownAsDone;
    if (earlier.has(key)) this.wrongs.push(`${key} was done twice`);
    this.done.add(key);
  }

  check(shownAsDone: string[]): void {
    for (const key of shownAsDone) {
      assert.ok(this.done.has(key), `${key} is shown as done`);
      this.shownAsDone.add(key);
    }
    assert.deepEqual(this.wrongs, []);
  }

  /** All that is owed has been done, but for what is shown as failed. */
  checkEnd(failed: string[]): void {
    for (const [key, promise] of this.promised) {
      if (promise !== "owed" || failed.includes(key)) continue;
      assert.ok(this.done.has(key), `${key} was lost`);
      if (/^(date|pick)/.test(key))
        assert.ok(this.shownAsDone.has(key), `${key} is not shown as done`);
    }
  }
}
