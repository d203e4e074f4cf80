import { rest } from "./support/rest";

interface Timer {
  at: number;
  run: () => void;
}

/** Time that passes only when told to, so that an hour's outage takes no time and always ends alike. */
export class ModelClock {
  private now = Date.UTC(2027, 0, 4, 9);
  private readonly timers = new Set<Timer>();

  /** Takes over the timers and the date, until the function that it returns is called. */
  install(): () => void {
    const real = { setTimeout, clearTimeout, Date };
    Object.assign(globalThis, {
      setTimeout: (run: () => void, ms = 0) => {
        const timer = { at: this.now + ms, run };
        this.timers.add(timer);
        // Work that only gives way to other work must not wait for the clock.
        if (ms === 0) setImmediate(() => this.fire(timer));
        return timer;
      },
      clearTimeout: (timer: Timer) => this.timers.delete(timer),
      Date: new Proxy(Date, {
        construct: (RealDate, parts) =>
          Reflect.construct(RealDate, parts.length ? parts : [this.now]),
        get: (RealDate, name) => (name === "now" ? () => this.now : Reflect.get(RealDate, name)),
      }),
    });
    return () => void Object.assign(globalThis, real);
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      await rest();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.now = next.at;
      this.fire(next);
    }
    this.now = end;
  }

  private fire(timer: Timer): void {
    if (this.timers.delete(timer)) timer.run();
  }
}
