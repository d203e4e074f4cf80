import type { Table } from "@/storage/table";

/** A table with more chunks than this in memory, about a thousand rows, is big. */
const BIG = 25;

/** An inventory works on three tables at once. */
const KEPT = 3;

/** Lets go of the big tables that nobody follows, all but the last few that were used. */
export class Unloader {
  /** The one used last comes last. */
  private readonly recent = new Set<Table<unknown>>();

  touch(table: Table<unknown>): void {
    this.recent.delete(table);
    this.recent.add(table);
  }

  /** Tells whether any table's `saved` has gone. */
  trim(): boolean {
    const big: Table<unknown>[] = [];
    for (const table of this.recent) {
      if (table.users > 0) continue;
      if (table.chunksInMemory > BIG) big.push(table);
      else this.recent.delete(table);
    }
    // Chunks that were read for their keys never push out a list that was open.
    const whole = big.filter(({ saved }) => saved).slice(0, -KEPT);
    const partial = big.filter(({ saved }) => !saved).slice(0, -KEPT);
    for (const table of [...whole, ...partial]) table.unload();
    return whole.length > 0;
  }
}
