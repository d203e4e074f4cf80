import { addList } from "@/lists/list-edits";
import type { ListStore } from "@/lists/list-store";
import { readList, updateList } from "@/lists/list-tables";
import { checkName } from "@/lists/names";
import { requireRoom } from "@/lists/scan";
import type { Entry } from "@/lists/work-list";

export type MoveTarget = { kind: "existing"; listId: string } | { kind: "new"; name: string };

export interface MoveReport {
  listName: string;
  moved: number;
  /** Already in the target. They stay where they were. */
  skipped: number;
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
    const { name, nextPosition } = await readList(transaction, store, targetId);
    const targetEntries = (await transaction.read(store.entries(targetId))).all;
    const present = new Set(targetEntries.map((entry) => entry.item.id));

    const moved: Entry[] = [];
    let skipped = 0;
    await transaction.edit(store.entries(sourceId), (entry) => {
      if (!entryIds.has(entry.id)) return entry;
      if (present.has(entry.item.id)) {
        skipped += 1;
        return entry;
      }
      moved.push({ ...entry, position: nextPosition + moved.length });
      return null;
    });

    if (moved.length > 0) {
      await requireRoom(transaction, store, targetId, moved.length);
      await transaction.append(store.entries(targetId), moved);
      await updateList(transaction, store, sourceId);
      await updateList(transaction, store, targetId, { nextPosition: nextPosition + moved.length });
    }
    return { listName: name, moved: moved.length, skipped };
  });
}
