import fc from "fast-check";
import { expect, it } from "vitest";
import { shelfMarks } from "@/lists/shelf-check";
import { shelfMarking } from "@/lists/shelf-marking";
import { ShelfSorting } from "@/lists/shelf-sorting";
import { entryAt } from "../../tests/support/entries";
import { slowClock } from "../../tests/support/slow-clock";

function turns(entries) {
  return entries.map(({ position }) => position);
}

it("sorts and marks again for a changed call number, but not for a star", async () => {
  let reads = 0;
  const entries = ["B", "C", "A"].map((callNumber, turn) =>
    entryAt(turn, { callNumber }, { shelfSpot: { pass: 1, turn } }),
  );
  Object.defineProperty(entries[0].item, "callNumber", { get: () => ((reads += 1), "B") });
  const [sorting, marksOf] = [new ShelfSorting(), shelfMarking()];
  expect(turns(sorting.atOnce(entries, "en"))).toEqual([2, 0, 1]);
  const marks = await marksOf(entries, "en", 1);

  reads = 0;
  const starred = entries.with(1, { ...entries[1], starred: true });
  expect(sorting.atOnce(starred, "en")[2].starred).toBe(true);
  expect(await marksOf(starred, "en", 1)).toBe(marks);
  expect(reads).toBe(0);

  const relabelled = starred.with(2, {
    ...entries[2],
    item: { ...entries[2].item, callNumber: "D" },
  });
  expect(turns(sorting.atOnce(relabelled, "en"))).toEqual([0, 1, 2]);
  expect([marks.size, (await marksOf(relabelled, "en", 1)).size]).toEqual([1, 0]);
});

it("has a long list's shelf order at once after a star or a removal, but not after an arrival", async () => {
  const long = Array.from({ length: 3000 }, (_, turn) =>
    entryAt(turn, { callNumber: `QA${(turn * 7) % 500}`, location: `Floor ${turn % 3}` }),
  );
  const sorting = new ShelfSorting();
  expect(sorting.atOnce(long, "en")).toBeNull();
  await sorting.inSlices(long, "en");
  const starred = long.with(5, { ...long[5], starred: true });
  const fewer = starred.filter(({ position }) => position % 11 !== 0);
  for (const entries of [starred, fewer]) {
    expect(sorting.atOnce(entries, "en")).toEqual(await new ShelfSorting().inSlices(entries, "en"));
  }
  expect(sorting.atOnce(fewer, "fi")).toBeNull();
  expect(sorting.atOnce(starred, "en")).toBeNull();
});

it("gives the same shelf order after any edits as it would anew", () => {
  const book = fc.record({
    callNumber: fc.constantFrom("A1", "B2", "C3"),
    location: fc.constantFrom("Main", "Store"),
  });
  const edits = fc.array(fc.tuple(fc.nat(9), fc.nat(2), fc.array(book, { maxLength: 2 })));
  fc.assert(
    fc.property(edits, (made) => {
      const sorting = new ShelfSorting();
      let entries = [];
      for (const [turn, [at, gone, books]] of made.entries()) {
        const come = books.map((facts, offset) => entryAt(2 * turn + offset, facts));
        entries = entries.toSpliced(at, gone, ...come);
        expect(sorting.atOnce(entries, "en")).toEqual(new ShelfSorting().atOnce(entries, "en"));
      }
    }),
    { seed: 1 },
  );
});

it("lets other work in while it sorts and marks a long list, but never waits on a short one", async () => {
  slowClock();
  async function turnsLeftBy(job: () => Promise<unknown>) {
    let others = 0;
    const timer = setInterval(() => (others += 1));
    await job();
    clearInterval(timer);
    return others;
  }
  const long = Array.from({ length: 6000 }, (_, turn) =>
    entryAt(turn, { callNumber: `QA${(turn * 7) % 6000}` }, { shelfSpot: { pass: 1, turn } }),
  );
  for (const work of [
    (entries) => new ShelfSorting().inSlices(entries, "en"),
    (entries) => shelfMarking()(entries, "en", 1),
  ]) {
    expect(await turnsLeftBy(() => work(long))).toBeGreaterThan(1);
    expect(await turnsLeftBy(() => work(long.slice(0, 300)))).toBe(0);
  }
  expect(await shelfMarking()(long, "en", 1)).toEqual(shelfMarks({ shelfPass: 1 }, long, "en"));
});
