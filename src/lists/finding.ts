import type { Item } from "@/catalog/item";
import { scanKey } from "@/catalog/same-barcode";
import { entriesScanned, foundEntries, markFound, Route, setFind } from "@/lists/find";
import { lineOrder } from "@/lists/line-order";
import { entriesIn } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { entriesOfItem } from "@/lists/list-tables";
import { adding, type Outcome, type Purpose } from "@/lists/purpose";
import { waitingWithBarcode } from "@/lists/scan-index";

const MISS: Outcome = { kind: "told", verdict: "notListed" };

/** Scans against the list and adds nothing, so it asks the server nothing. */
export function finding(store: ListStore, listId: string): Purpose {
  const { database } = store;
  const plain = adding(store, listId);
  let route: Route | undefined;

  async function hit(item: Item): Promise<Outcome> {
    const { entry, turn } = await markFound(store, listId, item);
    return entry
      ? { kind: "line", lineId: entry.id, turn, met: entry.foundAt ? "again" : "new" }
      : MISS;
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
    async take(_, spellings) {
      const hits = entriesScanned(await database.load(store.entries(listId)), spellings);
      const choices = hits.map(({ item }) => item);
      if (choices.length > 1) return { kind: "told", verdict: "shared", choices };
      if (choices[0]) return hit(choices[0]);
      const jobs = await database.load(store.waiting.table);
      const job = waitingWithBarcode(jobs, listId, scanKey(spellings));
      return job ? { kind: "line", lineId: job.work.id, met: "again" } : MISS;
    },
    choose: (strayId, item) => (strayId ? plain.choose(strayId, item) : hit(item)),
    async undo(line) {
      if (line.kind !== "entry" || !line.scan.foundAt) return plain.undo(line);
      const { item } = line.scan;
      await setFind(store, listId, { item });
      return {
        verdict: "unfound",
        restore: () => setFind(store, listId, line.scan),
        returned: ({ entries }) => entriesOfItem(entries, item.id).find((one) => one.foundAt)?.id,
      };
    },
    judge(line, met, isHeldUp) {
      if (line.kind !== "entry") return plain.judge(line, met, isHeldUp);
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
