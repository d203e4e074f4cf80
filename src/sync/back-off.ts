const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 15_000;
const LONGEST_ASKED_MS = 60_000;
/** The longest pause while staff are adding work, and so are waiting to see it go. */
const WATCHED_PAUSE_MS = 4000;

/** The pauses between tries, which double while nothing gets through. */
export class BackOff {
  private pauseMs = FIRST_PAUSE_MS;
  private timers: ReturnType<typeof setTimeout>[] = [];
  private isWatched = false;
  private hasRested = false;

  constructor(private readonly onDue: () => void) {}

  get isAtLongest(): boolean {
    return this.pauseMs === LONGEST_PAUSE_MS;
  }

  /** Begins a pause, unless one is running. `askedMs` is what the server asked for. */
  pause(askedMs = 0): void {
    if (this.timers.length > 0) return;
    const rested = (): void => {
      this.hasRested = true;
      if (this.isWatched) this.onDue();
    };
    const leastMs = Math.min(askedMs, LONGEST_ASKED_MS);
    this.timers = [
      setTimeout(this.onDue, Math.max(this.pauseMs, leastMs)),
      setTimeout(rested, Math.max(WATCHED_PAUSE_MS, leastMs)),
    ];
    this.pauseMs = Math.min(this.pauseMs * 2, LONGEST_PAUSE_MS);
  }

  /** Cuts a long pause short, but not to nothing. */
  hurry(): void {
    this.isWatched = true;
    if (this.hasRested) this.onDue();
  }

  cancel(): void {
    this.timers.splice(0).forEach(clearTimeout);
    this.isWatched = false;
    this.hasRested = false;
  }

  reset(): void {
    this.pauseMs = FIRST_PAUSE_MS;
  }
}
