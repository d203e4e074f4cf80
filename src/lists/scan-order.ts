import type { WorkList } from "@/lists/work-list";

/** A scan between its read and its save. */
export interface PendingScan {
  readonly listId: string;
  /** Rises with each read. */
  readonly rank: number;
  /** The list as it was before the first later scan was saved. */
  overtakenAt?: WorkList;
}

/** Keeps scans in the order of their reads, though a label like a patron's card waits for the server. */
export class ScanOrder {
  private readonly pending = new Set<PendingScan>();
  private reads = 0;

  async during<Result>(
    listId: string,
    save: (scan: PendingScan) => Promise<Result>,
  ): Promise<Result> {
    const scan = { listId, rank: (this.reads += 1) };
    this.pending.add(scan);
    try {
      return await save(scan);
    } finally {
      this.pending.delete(scan);
    }
  }

  /** The scan takes the list's next position, ahead of those that were read before it. */
  pass({ rank }: PendingScan, list: WorkList): void {
    for (const other of this.pending) {
      if (other.listId === list.id && other.rank < rank) other.overtakenAt ??= list;
    }
  }
}

/** Just before the scan that overtook it, and after any that were read earlier still. */
export function positionBefore({ nextPosition }: WorkList, { rank }: PendingScan): number {
  return nextPosition - 1 / (rank + 1);
}
