import type { Item } from "@/catalog/item";
import { shelfKey } from "@/catalog/shelf-order";
import { locationOf } from "@/lists/shelf-check";
import type { Entry } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";

/** What is wrong with the place of the book in hand, and the book that shows it. */
export interface Misplacement {
  kind: "before" | "elsewhere";
  neighbour: Item;
}

/** How many earlier books tell which location a shelf is. */
const BOOKS_ASKED = 8;
/** Rescans and unknown labels take turns too. The limit keeps a scan quick after thousands of them. */
const TURNS_SEARCHED = 200;

const entriesAtSpot = rowIndex<Entry>(({ shelfSpot }) =>
  shelfSpot ? [`${shelfSpot.pass}/${shelfSpot.turn}`] : [],
);

/** Holds one book against those scanned just before it, of the ones that `belong` on the shelf. */
export function misplacementOf(
  { item, shelfSpot }: Entry,
  entries: Rows<Entry>,
  language: string,
  belongs: (entry: Entry) => boolean,
): Misplacement | null {
  if (!shelfSpot) return null;
  const { pass, turn } = shelfSpot;
  const earlier: Item[] = [];
  const first = Math.max(pass, turn - TURNS_SEARCHED);
  for (let spot = turn - 1; spot >= first && earlier.length < BOOKS_ASKED; spot -= 1) {
    const entry = entriesAtSpot(entries, `${pass}/${spot}`).find(belongs);
    if (entry) earlier.unshift(entry.item);
  }

  const location = locationOf([...earlier, item]);
  const shelf = earlier.filter((book) => book.location === location);
  const last = shelf.at(-1);
  if (last && item.location !== location) return { kind: "elsewhere", neighbour: last };
  const neighbour = shelf.findLast((book) => book.callNumber);
  const isBefore =
    neighbour && shelfKey(item.callNumber, language) < shelfKey(neighbour.callNumber, language);
  return isBefore ? { kind: "before", neighbour } : null;
}
