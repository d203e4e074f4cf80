import fc from "fast-check";
import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { setStar } from "@/lists/entry-edits";
import { entryLine, latestLines, linesOf, type Line } from "@/lists/lines";
import { saveView } from "@/lists/list-edits";
import { filterLines, filtersFor, rowKey, viewOf, withHeadings } from "@/lists/list-view";
import { searchLines } from "@/lists/search";
import { ShelfSorting } from "@/lists/shelf-sorting";
import type { Entry } from "@/lists/work-list";
import { Rows } from "@/storage/rows";
import { entryAt, markAt } from "../../tests/support/entries";
import { openPhone } from "../../tests/support/phone";

function turns(lines: readonly Line[]) {
  return lines.map(({ scan }) => scan.position);
}

function byShelf(contents, language: string) {
  return linesOf(contents, new ShelfSorting().atOnce(contents.entries.all, language));
}

function holding(entries: Entry[]) {
  return { entries: new Rows([entries]), strays: new Rows([]), waiting: [] };
}

it("orders by scan or shelf with open matters first, and filters by star and words", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.second, NAMED.plain, "NOPE", NAMED.third);
  phone.conditions.reachable = false;
  await phone.scan(list, NAMED.missing);
  await setStar(phone.lists, list, (await phone.entries(list))[1].id, true);
  const contents = await phone.contents(list);
  const lines = linesOf(contents, contents.entries.all);

  expect(turns(lines)).toEqual([2, 4, 0, 1, 3]);
  expect(turns(byShelf(contents, "en"))).toEqual([2, 4, 3, 1, 0]);
  expect(turns(latestLines(contents, 3))).toEqual([4, 3, 2]);
  expect(turns(filterLines(lines, { filter: "starred", search: "" }))).toEqual([1]);
  expect(withHeadings(lines, "scan")[0]).toEqual({
    kind: "attention",
    scanIds: [lines[0].scan.id],
  });
  const searches = ["SOLEDAD anos", "qh 365", "nope", NAMED.missing.barcode];
  expect(searches.map((search) => turns(filterLines(lines, { filter: "all", search })))).toEqual([
    [3],
    [0],
    [2],
    [4],
  ]);
});

it.each([
  ["alice’s", "Alice's adventures", true],
  ["alice's", "Alice’s adventures", true],
  ["alices", "Alice's adventures", true],
  ["lodz", "Łódź", true],
  ["ВОЙНА", "Война и мир", true],
  ["moby–dick", "Moby-Dick", true],
  ["c++ (2nd", "C++ (2nd ed.)", true],
  ["a.c", "abc", false],
  ["[", "abc", false],
  ["dickqa1", "Moby-Dick", false],
])("a search for %s in %s: %s", (search, title, isFound) => {
  expect(searchLines([entryLine(entryAt(0, { title }))], search)).toHaveLength(Number(isFound));
});

it("finds an item by any stretch of its title", () => {
  const letters = fc.constantFrom(..."aBéÖłß1 '’-.\\^$*+?()[]{}|/Ж📚");
  fc.assert(
    fc.property(fc.array(letters), fc.nat(9), fc.nat(9), (title, from, length) => {
      const line = entryLine(entryAt(0, { title: title.join("") }));
      expect(searchLines([line], title.slice(from, from + length).join(""))).toEqual([line]);
    }),
    { seed: 1 },
  );
});

it("groups shelf order by location, in the language's alphabet", async () => {
  const contents = holding([
    entryAt(0, { location: "Ääni", callNumber: "1" }),
    entryAt(1, { location: "Varasto", callNumber: "84.2 ÄIJ" }),
    entryAt(2, { location: "Varasto", callNumber: "84.2 VAL" }),
  ]);
  const rows = withHeadings(byShelf(contents, "fi"), "shelf");
  expect(rows.map(rowKey)).toEqual([
    "location/Varasto",
    "scan 2",
    "scan 1",
    "location/Ääni",
    "scan 0",
  ]);
});

it("heads each location once, below what needs attention and what waits", () => {
  const some = fc.nat(4);
  fc.assert(
    fc.property(some, some, fc.array(fc.integer({ min: 1, max: 9 })), (unknown, waiting, sizes) => {
      const unsettled = Array.from({ length: unknown + waiting }, (_, at) =>
        at < unknown
          ? { kind: "stray", scan: markAt(at) }
          : { kind: "waiting", scan: markAt(at), problem: null },
      );
      const shelves = sizes.map((size, floor) =>
        Array.from({ length: size }, (_, at) =>
          entryLine(entryAt(at, { location: "A".repeat(floor) })),
        ),
      );
      const scanIds = unsettled.slice(0, unknown).map(({ scan }) => scan.id);
      expect(withHeadings([...unsettled, ...shelves.flat()], "shelf")).toEqual([
        ...(unknown > 0 ? [{ kind: "attention", scanIds }] : []),
        ...unsettled,
        ...shelves.flatMap((lines, floor) => [
          { kind: "location", name: "A".repeat(floor) },
          ...lines,
        ]),
      ]);
    }),
    { seed: 1 },
  );
});

it("opens in the usual order until one is chosen for the list, whatever else is kept", async () => {
  const phone = await openPhone();
  const id = await phone.listOf("Cart");
  async function viewAfter(change) {
    await saveView(phone.lists, id, change);
    return viewOf((await phone.rows(phone.lists.lists))[0], "shelf");
  }
  expect(await viewAfter({ place: "a" })).toEqual({ order: "shelf", filter: "all", place: "a" });
  expect(await viewAfter({ order: "scan" })).toEqual({ order: "scan", filter: "all", place: "a" });
});

it("offers a filter only when it tells entries apart", async () => {
  expect(filtersFor(holding([entryAt(0)]), new Map())).toEqual(["all", "starred"]);
  const contents = holding([
    entryAt(0, {}, { foundAt: "2027-01-01" }),
    entryAt(1, {}, { gone: true }),
    entryAt(2),
  ]);
  const marks = new Map([["scan 2", { kind: "elsewhere" } as const]]);
  const lines = linesOf(contents, contents.entries.all);
  const shown = filtersFor(contents, marks).map((filter) => [
    filter,
    turns(filterLines(lines, { filter, search: "", marks })),
  ]);
  expect(Object.fromEntries(shown)).toEqual({
    all: [0, 1, 2],
    starred: [],
    remaining: [1, 2],
    found: [0],
    toMove: [2],
    gone: [1],
  });
});

it("gives the newest scans however the queue and the strays are shuffled", () => {
  const positions = Array.from({ length: 30 }, (_, position) => position);
  fc.assert(
    fc.property(fc.shuffledSubarray(positions), fc.nat(30), (shuffled, split) => {
      const strays = shuffled.slice(0, split).map(markAt);
      const waiting = shuffled.slice(split).map((at) => ({ work: markAt(at), problem: null }));
      const contents = { ...holding([]), strays: new Rows([strays]), waiting };
      expect(turns(latestLines(contents, 4))).toEqual(
        [...shuffled].sort((a, b) => b - a).slice(0, 4),
      );
    }),
    { seed: 1 },
  );
});
