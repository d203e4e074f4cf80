import { candidatesFor } from "@/inventory/finds";
import type { Inventories } from "@/inventory/inventories";
import { inventoryProgress } from "@/inventory/progress";
import type { ListStore } from "@/lists/list-store";
import { adding, type Purpose } from "@/lists/purpose";

/** Adds each scan as any list does, and holds it against what was expected: offline too. */
export function stocktaking(store: ListStore, inventories: Inventories, listId: string): Purpose {
  const plain = adding(store, listId);
  const table = inventories.expected(listId);
  return {
    ...plain,
    async prepare() {
      await store.database.load(table);
    },
    judge(line, met, isHeldUp) {
      const judged = plain.judge(line, met, isHeldUp);
      if (judged.verdict === "shared" || judged.verdict === "failed") return judged;
      if (!table.saved) return { ...judged, verdict: "lookingUp" };
      const [row, another] = candidatesFor(table.saved, line);
      // Which of them is in hand is asked once the library has answered.
      if (another) return plain.judge(line, "new", isHeldUp);
      if (row) {
        const verdict = met === "again" ? "foundAgain" : "found";
        return { ...judged, verdict, item: judged.item ?? row.item };
      }
      const isOpen = judged.verdict === "lookingUp" || judged.verdict === "unknown";
      return isOpen ? judged : { ...judged, verdict: "notExpected" };
    },
    hunt: (contents) => table.saved && inventoryProgress(table.saved, contents),
  };
}
