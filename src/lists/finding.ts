import { foundEntries, linesScanned, markFound, Route, setFind } from "@/lists/find";
import { lineOrder } from "@/lists/line-order";
import { entriesIn, entryLine, type Line } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { entriesOfItem } from "@/lists/list-tables";
import { adding, type Outcome, type Purpose } from "@/lists/purpose";
import { lineLike, lineWithId, type ScanTables } from "@/lists/scan-index";

/** Scans against the list and adds nothing, so it asks the server nothing. */
export function finding(store: ListStore, listId: string): Purpose {
  const { database } = store;
  const plain = adding(store, listId);
  let route: Route | undefined;

  async function seek(choose: (tables: ScanTables) => readonly Line[]): Promise<Outcome> {
    const { lines, turn } = await markFound(store, listId, choose);
    const [line, another] = lines;
    if (!line) return { kind: "told", verdict: "notListed" };
    if (another) {
      return { kind: "told", verdict: "shared", choices: entriesIn(lines).map(({ item }) => item) };
    }
    return { kind: "line", lineId: line.scan.id, turn, met: line.scan.foundAt ? "again" : "new" };
  }

  return {
    addsLines: false,
    async prepare(language) {
      const entries = await database.load(store.entries(listId));
      const strays = await database.load(store.strays(listId));
      route = new Route(
        entriesIn(await lineOrder()({ entries, strays, waiting: [] }, "shelf", language)),
      );
    },
    take: (_, spellings) => seek((tables) => linesScanned(tables, spellings)),
    choose: (strayId, item) =>
      strayId
        ? plain.choose(strayId, item)
        : seek(({ entries }) => entriesOfItem(entries, item.id).map(entryLine)),
    async undo(line) {
      if (!line.scan.foundAt) return plain.undo(line);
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
      // On a list of missing books every hit is missing, so a hit keeps its own sound.
      return {
        verdict: met === "again" ? "foundAgain" : "found",
        item: line.scan.item,
        notable: false,
      };
    },
    hunt({ entries }) {
      const found = foundEntries(entries);
      return { found: found.length, total: entries.size, next: route?.next(found) };
    },
  };
}
