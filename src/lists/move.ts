import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { readList, updateList } from "@/lists/list-tables";
import { checkName } from "@/lists/names";
import { lastRead } from "@/lists/refresh";
import { requireRoom } from "@/lists/scan";
import type { Entry, WorkList } from "@/lists/work-list";
import { mapInSlices } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

export type MoveTarget = { kind: "existing"; listId: string } | { kind: "new"; name: string };

export interface MoveReport {
  listName: string;
  moved: number;
  /** Already in the target. They stay where they were. */
  skipped: number;
}

const ENTRIES_PER_SLICE = 2000;

/** Only scanning changes an inventory's result. */
export function allowsMoves({ source }: Pick<WorkList, "source">): boolean {
  return source !== "inventory";
}

export function moveEntries(
  store: ListStore,
  sourceId: string,
  entryIds: ReadonlySet<string>,
  target: MoveTarget,
): Promise<MoveReport> {
  return store.database.transact(async (transaction) => {
    const targetId =
      target.kind === "existing"
        ? target.listId
        : await addList(transaction, store, "scanned", (taken) => checkName(target.name, taken));
    const from = await readList(transaction, store, sourceId);
    const to = await readList(transaction, store, targetId);
    if (!allowsMoves(from) || !allowsMoves(to)) throw new ProblemError("inventoryMove");
    const { name, nextPosition } = to;
    const targetEntries = (await transaction.read(store.entries(targetId))).all;
    const present = new Set(targetEntries.map((entry) => entry.item.id));

    const leaving: Entry[] = [];
    let skipped = 0;
    await transaction.edit(store.entries(sourceId), (entry) => {
      if (!entryIds.has(entry.id)) return entry;
      if (present.has(entry.item.id)) {
        skipped += 1;
        return entry;
      }
      leaving.push(entry);
      return null;
    });
    // Where a book stood and whether it was found belong to the work on the list that it leaves.
    const moved = await mapInSlices(leaving, ENTRIES_PER_SLICE, (entry, at) => ({
      ...entry,
      position: nextPosition + at,
      shelfSpot: undefined,
      foundAt: undefined,
    }));

    if (moved.length > 0) {
      await requireRoom(transaction, store, targetId, moved.length);
      await transaction.append(store.entries(targetId), moved);
      await updateList(transaction, store, sourceId);
      // A list is only as fresh as its oldest entry.
      const theirs = from.readAt ?? from.createdAt;
      const readAt = theirs < (lastRead(to) ?? "") ? theirs : to.readAt;
      await updateList(transaction, store, targetId, {
        nextPosition: nextPosition + moved.length,
        readAt,
      });
    }
    return { listName: name, moved: moved.length, skipped };
  });
}
