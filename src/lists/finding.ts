import { chooseItem } from "@/lists/choose";
import { foundEntries, markFound, Route, setFind } from "@/lists/find";
import type { ListStore } from "@/lists/list-store";
import { adding, type Purpose } from "@/lists/purpose";
import { lineLike, lineWithId } from "@/lists/scan-index";
import { ShelfSorting } from "@/lists/shelf-sorting";

/** Scans against the list and adds nothing, so it asks the server nothing. */
export function finding(store: ListStore, listId: string): Purpose {
  const { database } = store;
  const plain = adding(store, listId);
  let route: Route | undefined;

  return {
    addsLines: false,
    async prepare(language) {
      const entries = await database.load(store.entries(listId));
      route = new Route(await new ShelfSorting().inSlices(entries.all, language));
    },
    take: (scanId, spellings) => markFound(store, listId, spellings, scanId),
    async choose(strayId, item) {
      const { lineId, before } = await chooseItem(store, listId, strayId, item);
      return { kind: "line", lineId, met: before?.foundAt ? "again" : "new" };
    },
    async undo(line) {
      if (line.kind === "entry" && !line.scan.foundAt) return null;
      if (!line.scan.foundAt || (line.kind === "stray" && line.scan.isFind))
        return plain.undo(line);
      await setFind(store, listId, { id: line.scan.id });
      return {
        verdict: "unfound",
        restore: () => setFind(store, listId, line.scan),
        returned(tables) {
          const id = lineLike(tables, line);
          return id && lineWithId(tables, id)?.scan.foundAt && id;
        },
      };
    },
    judge(line, met, isHeldUp) {
      if (line.kind !== "entry") return plain.judge(line, "new", isHeldUp);
      if (!line.scan.foundAt) return plain.judge(line, "tapped", isHeldUp);
      // On a list of missing, billed or held books every hit is so, and a hit keeps its own sound.
      return {
        verdict: met === "again" ? "foundAgain" : "found",
        item: line.scan.item,
        notable: false,
      };
    },
    hunt({ entries }) {
      const found = foundEntries(entries);
      const next = route?.next(found);
      // Entries that came after the route was laid are looked for last.
      const late =
        next === null && found.length < entries.size && entries.findLast(({ foundAt }) => !foundAt);
      return { found: found.length, total: entries.size, next: late ? late.item : next };
    },
  };
}
