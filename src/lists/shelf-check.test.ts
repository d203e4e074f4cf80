import fc from "fast-check";
import { expect, it } from "vitest";
import { checkShelf, shelvesOf } from "../../tests/support/shelves";

it("marks the fewest books, and moving them as told sorts the shelf", () => {
  fc.assert(
    fc.property(shelvesOf(40), (shelf) => {
      expect(checkShelf(shelf)).toEqual({ areFewest: true, sortsShelf: true });
    }),
    { seed: 1, numRuns: 300 },
  );
});
