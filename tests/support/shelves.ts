import fc from "fast-check";
import { shelfMarks } from "@/lists/shelf-check";
import type { Entry } from "@/lists/work-list";

/** Shelves in order but for a few books, each of which was taken out and put back anywhere. */
export function shelvesOf(length: number) {
  const place = fc.noBias(fc.nat(length - 1));
  return fc.array(fc.tuple(place, place), { minLength: 1, maxLength: 10 }).map((slips) => {
    // Every fifth book is a second copy of the one before it.
    const shelf = Array.from({ length }, (_, n) => ({
      id: String(n),
      rank: n % 5 === 4 ? n - 1 : n,
    }));
    for (const [from, to] of slips) shelf.splice(to, 0, ...shelf.splice(from, 1));
    return shelf;
  });
}

type Shelf = { id: string; rank: number }[];

/** By trying every book as a run's last, which shares nothing with the app's way. */
function fewestMoves(shelf: Shelf): number {
  const runs: number[] = [];
  for (const { rank } of shelf) {
    runs.push(1 + Math.max(0, ...runs.filter((_, earlier) => shelf[earlier].rank <= rank)));
  }
  return shelf.length - Math.max(...runs);
}

/** Reads a shelf with the check, takes the marked books off it and puts each where its mark says. */
export function checkShelf(shelf: Shelf) {
  const entries = shelf.map(({ id, rank }, turn) => ({
    id,
    shelfSpot: { pass: 0, turn },
    item: { id, location: "Main", callNumber: `QA${rank + 1} .B3 1999` },
  })) as Entry[];
  const marks = shelfMarks({ shelfPass: 0 }, entries, "en");

  const moved = shelf.filter(({ id }) => !marks.has(id));
  let cart = shelf.filter(({ id }) => marks.has(id));
  for (let round = 0; round < marks.size; round += 1) {
    cart = cart.filter((book) => {
      const { neighbour } = marks.get(book.id);
      const at = moved.findIndex(({ id }) => id === neighbour?.id);
      return neighbour && at < 0 ? true : !moved.splice(at + 1, 0, book);
    });
  }
  return {
    areFewest: marks.size === fewestMoves(shelf),
    sortsShelf:
      cart.length === 0 && moved.every(({ rank }, at) => at === 0 || moved[at - 1].rank <= rank),
  };
}
