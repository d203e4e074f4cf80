import type { Item } from "@/catalog/item";
import { shelfKey } from "@/catalog/shelf-order";
import type { ShelfSpot } from "@/lists/scan-index";
import { locationOf } from "@/lists/shelf-check";

/** What is wrong with the place of the book in hand, and the book that shows it. */
export interface Misplacement {
  kind: "before" | "elsewhere";
  neighbour: Item;
}

/** How many earlier books tell which location a shelf is. */
const BOOKS_ASKED = 8;
/** Rescans and unknown labels take turns too. The limit keeps a scan quick after thousands of them. */
const TURNS_SEARCHED = 200;

/** Holds one book against those scanned just before it. `bookAt` gives the one at a spot, if any. */
export function misplacementOf(
  item: Item,
  { pass, turn }: ShelfSpot,
  bookAt: (spot: ShelfSpot) => Item | null,
  language: string,
): Misplacement | null {
  const earlier: Item[] = [];
  const first = Math.max(pass, turn - TURNS_SEARCHED);
  for (let at = turn - 1; at >= first && earlier.length < BOOKS_ASKED; at -= 1) {
    const book = bookAt({ pass, turn: at });
    if (book) earlier.unshift(book);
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
