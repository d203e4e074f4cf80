import type { Item } from "@/catalog/item";
import { byShelf, shelfKey } from "@/catalog/shelf-order";
import type { Entry, Mark, WorkList } from "@/lists/work-list";
import { rowIndex, type Rows } from "@/storage/rows";

/** Where a book must go. With no neighbour, it is the first on the shelf. */
export type ShelfMark = { kind: "after"; neighbour: Item | null } | { kind: "elsewhere" };

/** What is wrong with the place of the book in hand. */
export type Misplacement = { kind: "before"; neighbour: Item } | { kind: "elsewhere" };

/** How many earlier scans tell which location a shelf is. */
const LOOK_BACK = 8;

/** A list's scans take the next spot while its shelf check is on. */
export function nextSpot({ shelfPass, nextPosition }: WorkList): Pick<Mark, "shelfSpot"> {
  return shelfPass === undefined ? {} : { shelfSpot: { pass: shelfPass, turn: nextPosition } };
}

/** A book keeps its first spot in a pass: looking at it again does not move it on the shelf. */
export function withSpot(entry: Entry, { shelfSpot }: Pick<Mark, "shelfSpot">): Entry {
  return !shelfSpot || entry.shelfSpot?.pass === shelfSpot.pass ? entry : { ...entry, shelfSpot };
}

/** The location of most of the books. In a tie, the one that was met first. */
function locationOf(books: readonly Item[]): string | undefined {
  const votes = new Map<string, number>();
  for (const { location } of books) votes.set(location, (votes.get(location) ?? 0) + 1);
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

const entriesAtSpot = rowIndex<Entry>(({ shelfSpot }) =>
  shelfSpot ? [`${shelfSpot.pass}/${shelfSpot.turn}`] : [],
);

/** Holds one book against those scanned just before it. */
export function misplacementOf(
  { item, shelfSpot }: Entry,
  entries: Rows<Entry>,
  language: string,
): Misplacement | null {
  if (!shelfSpot) return null;
  const { pass, turn } = shelfSpot;
  const earlier = Array.from({ length: LOOK_BACK }, (_, step) => turn - LOOK_BACK + step)
    .flatMap((spot) => entriesAtSpot(entries, `${pass}/${spot}`))
    .map((entry) => entry.item);
  if (item.location !== locationOf([...earlier, item])) return { kind: "elsewhere" };

  const neighbour = earlier.findLast((book) => book.location === item.location && book.callNumber);
  const isBefore =
    neighbour && shelfKey(item.callNumber, language) < shelfKey(neighbour.callNumber, language);
  return isBefore ? { kind: "before", neighbour } : null;
}

interface Standing {
  entry: Entry;
  key: string;
}

/**
 * The longest run of books that are in order among themselves. It works from the shelf's end, so
 * that of two swapped books the second moves: the one that the scanner rang on.
 */
function staying(shelf: readonly Standing[]): Set<Standing> {
  type Run = { first: Standing; rest: Run | undefined };
  /** For each length, the run that begins latest in shelf order. */
  const runs: Run[] = [];
  for (const book of [...shelf].reverse()) {
    let [low, high] = [0, runs.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (book.key <= (runs[middle]?.first.key ?? "")) low = middle + 1;
      else high = middle;
    }
    runs[low] = { first: book, rest: runs[low - 1] };
  }
  const kept = new Set<Standing>();
  for (let run = runs.at(-1); run; run = run.rest) kept.add(run.first);
  return kept;
}

function markShelf(books: Entry[], language: string, marks: Map<string, ShelfMark>): void {
  books.sort((a, b) => (a.shelfSpot?.turn ?? 0) - (b.shelfSpot?.turn ?? 0));
  const location = locationOf(books.map(({ item }) => item));
  const shelf: Standing[] = [];
  for (const entry of books) {
    const { item } = entry;
    if (item.location !== location) marks.set(entry.id, { kind: "elsewhere" });
    else if (item.callNumber) shelf.push({ entry, key: shelfKey(item.callNumber, language) });
  }

  const kept = staying(shelf);
  if (kept.size === shelf.length) return;
  byShelf(shelf, ({ entry }) => entry.item.callNumber, language).forEach((book, at, sorted) => {
    const neighbour = sorted[at - 1]?.entry.item ?? null;
    if (!kept.has(book)) marks.set(book.entry.id, { kind: "after", neighbour });
  });
}

/** The fewest books that must move, by entry id. Each pass of the check is a shelf of its own. */
export function shelfMarks(
  list: Pick<WorkList, "shelfPass">,
  entries: readonly Entry[],
  language: string,
): ReadonlyMap<string, ShelfMark> {
  const marks = new Map<string, ShelfMark>();
  if (list.shelfPass === undefined) return marks;
  const passes = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (!entry.shelfSpot) continue;
    const books = passes.get(entry.shelfSpot.pass);
    if (books) books.push(entry);
    else passes.set(entry.shelfSpot.pass, [entry]);
  }
  for (const books of passes.values()) markShelf(books, language, marks);
  return marks;
}
