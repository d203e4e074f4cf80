import type { Item } from "@/catalog/item";
import { KeySort } from "@/catalog/key-sort";
import { shelfKey } from "@/catalog/shelf-order";
import type { Entry, Mark, WorkList } from "@/lists/work-list";
import { breathe } from "@/pacing/slices";

/** Where a book must go. With no neighbour, it is the first on the shelf. */
export type ShelfMark = { kind: "after"; neighbour: Item | null } | { kind: "elsewhere" };

/** By entry id. */
export type ShelfMarks = ReadonlyMap<string, ShelfMark>;

const BOOKS_PER_SLICE = 2000;
const SORTED_PER_SLICE = 10_000;
const TURN_DIGITS = 9;

/** A list's scans take the next spot while its shelf check is on. */
export function nextSpot({ shelfPass, nextPosition }: WorkList): Pick<Mark, "shelfSpot"> {
  return shelfPass === undefined ? {} : { shelfSpot: { pass: shelfPass, turn: nextPosition } };
}

/** A book keeps its first spot in a pass: looking at it again does not move it on the shelf. */
export function withSpot<Scan extends Mark>(
  scan: Scan,
  { shelfSpot }: Pick<Mark, "shelfSpot">,
): Scan {
  return !shelfSpot || scan.shelfSpot?.pass === shelfSpot.pass ? scan : { ...scan, shelfSpot };
}

/** The location of most of the books. In a tie, the `usual` one, or else the one that was met first. */
export function locationOf(books: readonly Item[], usual?: string): string | undefined {
  const votes = new Map<string, number>(usual === undefined ? [] : [[usual, 0]]);
  for (const { location } of books) votes.set(location, (votes.get(location) ?? 0) + 1);
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Work that yields how many books it has just handled, wherever it can pause. */
type Steps<Result> = Generator<number, Result>;

function* eachSlice<Book>(books: readonly Book[], handle: (book: Book) => void): Steps<void> {
  for (let start = 0; start < books.length; start += BOOKS_PER_SLICE) {
    const slice = books.slice(start, start + BOOKS_PER_SLICE);
    slice.forEach(handle);
    yield slice.length;
  }
}

function* sorted<Book>(books: readonly Book[], keyOf: (book: Book) => string): Steps<Book[]> {
  const keys: string[] = [];
  yield* eachSlice(books, (book) => keys.push(keyOf(book)));
  const sort = new KeySort(keys);
  while (!sort.advance(SORTED_PER_SLICE)) yield BOOKS_PER_SLICE;
  return sort.order.map((place) => books[place]).filter((book) => book !== undefined);
}

interface Standing {
  entry: Entry;
  key: string;
}

/**
 * The longest run of books that are in order among themselves. It works from the shelf's end, so
 * that of two swapped books the second moves: the one that the scanner rang on.
 */
function* staying(shelf: readonly Standing[]): Steps<Set<Standing>> {
  type Run = { first: Standing; rest: Run | undefined };
  /** For each length, the run that begins latest in shelf order. */
  const runs: Run[] = [];
  yield* eachSlice([...shelf].reverse(), (book) => {
    let low = 0;
    for (let high = runs.length; low < high;) {
      const middle = (low + high) >> 1;
      if (book.key <= (runs[middle]?.first.key ?? "")) low = middle + 1;
      else high = middle;
    }
    runs[low] = { first: book, rest: runs[low - 1] };
  });
  const kept = new Set<Standing>();
  for (let run = runs.at(-1); run; run = run.rest) kept.add(run.first);
  return kept;
}

function* markShelf(
  pass: Entry[],
  language: string,
  { homes, usual }: { homes: readonly string[]; usual: string | undefined },
  marks: Map<string, ShelfMark>,
): Steps<void> {
  const books = yield* sorted(pass, ({ shelfSpot }) => `${shelfSpot?.turn}`.padStart(TURN_DIGITS));
  const items = books.map(({ item }) => item);
  const expected = homes.length > 0 ? items.filter((item) => homes.includes(item.location)) : items;
  const location = locationOf(expected, usual) ?? homes[0];
  const shelf: Standing[] = [];
  yield* eachSlice(books, (entry) => {
    const { item } = entry;
    if (item.location !== location) marks.set(entry.id, { kind: "elsewhere" });
    else if (item.callNumber) shelf.push({ entry, key: shelfKey(item.callNumber, language) });
  });

  const kept = yield* staying(shelf);
  if (kept.size === shelf.length) return;
  let neighbour: Item | null = null;
  yield* eachSlice(yield* sorted(shelf, ({ key }) => key), (book) => {
    if (!kept.has(book)) marks.set(book.entry.id, { kind: "after", neighbour });
    neighbour = book.entry.item;
  });
}

type Checked = [
  list: Pick<WorkList, "shelfPass" | "locations">,
  entries: readonly Entry[],
  language: string,
];

function* marking(...[list, entries, language]: Checked): Steps<ShelfMarks> {
  const marks = new Map<string, ShelfMark>();
  if (list.shelfPass === undefined) return marks;
  const passes = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (!entry.shelfSpot) continue;
    const books = passes.get(entry.shelfSpot.pass);
    if (books) books.push(entry);
    else passes.set(entry.shelfSpot.pass, [entry]);
  }
  const usual = passes.size > 1 ? locationOf(entries.map(({ item }) => item)) : undefined;
  const homes = list.locations ?? [];
  for (const books of passes.values()) yield* markShelf(books, language, { homes, usual }, marks);
  return marks;
}

/** The fewest books that must move. Each pass of the check is a shelf of its own. */
export function shelfMarks(...checked: Checked): ShelfMarks {
  const steps = marking(...checked);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The same marks, for more books than a phone checks between two scans. */
export async function shelfMarksInSlices(...checked: Checked): Promise<ShelfMarks> {
  const steps = marking(...checked);
  let handled = 0;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    handled += step.value;
    if (handled < BOOKS_PER_SLICE) continue;
    handled = 0;
    await breathe();
  }
  return step.value;
}
