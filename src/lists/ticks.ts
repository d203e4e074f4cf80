import type { Entry } from "@/lists/work-list";

/**
 * The entries that are ticked in select mode. A tick stays with its entry when that changes.
 * Ticking a whole list visits none of it.
 */
export class Ticks {
  private ids: ReadonlySet<string> | undefined;

  constructor(private readonly ticked: readonly Entry[] = []) {}

  has({ id }: Entry): boolean {
    this.ids ??= new Set(this.ticked.map((entry) => entry.id));
    return this.ids.has(id);
  }

  /** Those of `entries` that are ticked, in their order. */
  among(entries: readonly Entry[]): readonly Entry[] {
    if (this.ticked.length === 0) return this.ticked;
    return entries === this.ticked ? entries : entries.filter((entry) => this.has(entry));
  }

  adding(entries: readonly Entry[]): Ticks {
    if (this.ticked.length === 0) return new Ticks(entries);
    return new Ticks(this.ticked.concat(entries.filter((entry) => !this.has(entry))));
  }

  toggling(entry: Entry): Ticks {
    if (!this.has(entry)) return this.adding([entry]);
    return new Ticks(this.ticked.filter(({ id }) => id !== entry.id));
  }
}
