import { ProblemError } from "@/problems/problem";
import type { KeyValue } from "@/storage/key-value";

/**
 * iOS keeps all keys, and all values shorter than this, in one manifest that it rewrites whole
 * whenever a key comes or goes or a short value changes. Replacing a long value leaves it alone.
 */
const LONG_VALUE = 1025;

/** Enough for the values of a scan's two commits. */
const SPARES = 8;

function readFailed(): never {
  throw new ProblemError("readFailed");
}

export async function get(storage: KeyValue, keys: string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  return storage.getMany(keys).catch(readFailed);
}

export function saveFailed(): never {
  throw new ProblemError("saveFailed");
}

export async function put(storage: KeyValue, pairs: [string, string][]): Promise<void> {
  if (pairs.length === 0) return;
  await storage
    .setMany(pairs.map(([key, text]) => [key, text.padEnd(LONG_VALUE)]))
    .catch(saveFailed);
}

/** The numbered keys of one series. A few that fall free are blanked and used again. */
export class Slots {
  private readonly spares: number[] = [];
  /** Free, but perhaps still holding their old values. */
  private readonly uncleared = new Set<number>();
  private leftoversListed = false;

  constructor(
    private readonly storage: KeyValue,
    private readonly start: string,
    /** The lowest number that was never given out. */
    public next: number,
  ) {}

  readonly keyOf = (slot: number): string => `${this.start}${slot}`;

  /** Every free slot whose key may exist. */
  get free(): number[] {
    return [...this.spares, ...this.uncleared];
  }

  take(): number {
    return this.spares.pop() ?? this.next++;
  }

  read(slots: readonly number[]): Promise<(string | null)[]> {
    return get(this.storage, slots.map(this.keyOf));
  }

  write(values: readonly [number, string][]): Promise<void> {
    return put(
      this.storage,
      values.map(([slot, text]) => [this.keyOf(slot), text]),
    );
  }

  async existing(): Promise<number[]> {
    const keys = await this.storage.keys().catch(readFailed);
    return keys
      .filter((key) => key.startsWith(this.start))
      .map((key) => Number(key.slice(this.start.length)));
  }

  /** Numbers that the head does not know of are left from a commit that never happened. */
  async clearLeftovers(): Promise<void> {
    if (this.leftoversListed) return;
    const leftovers = (await this.existing().catch(saveFailed)).filter((slot) => slot >= this.next);
    this.next = leftovers.reduce((next, slot) => Math.max(next, slot + 1), this.next);
    this.leftoversListed = true;
    await this.discard(leftovers);
  }

  remove(slots: readonly number[]): Promise<void> {
    return this.storage.removeMany(slots.map(this.keyOf)).catch(saveFailed);
  }

  /** Takes over the last run's free slots. Most are blank already, so a start seldom writes. */
  async resume(free: readonly number[]): Promise<void> {
    const texts = await this.read(free.slice(0, SPARES)).catch(() => []);
    const blank = free.filter((_, at) => texts[at]?.trim() === "");
    this.spares.push(...blank);
    await this.discard(free.filter((slot) => !blank.includes(slot)));
  }

  /** Clears slots that no head leads to. What cannot be cleared now is tried again the next time. */
  async recycle(slots: readonly number[]): Promise<void> {
    const kept = slots.slice(0, SPARES - this.spares.length);
    await this.discard(slots.slice(kept.length));
    await this.write(kept.map((slot) => [slot, ""])).then(
      () => this.spares.push(...kept),
      () => this.discard(kept),
    );
  }

  /** For slots whose write failed: iOS may believe that it has listed a key, and lose it if it were used again. */
  async discard(slots: readonly number[]): Promise<void> {
    for (const slot of slots) this.uncleared.add(slot);
    if (this.uncleared.size === 0) return;
    await this.remove([...this.uncleared]).then(
      () => this.uncleared.clear(),
      () => {},
    );
  }
}
