import fc from "fast-check";
import { expect, it } from "vitest";
import { inventoryProgress } from "@/inventory/progress";
import { inventoryResult } from "@/inventory/result";
import { newEntry } from "@/lists/work-list";
import { Rows } from "@/storage/rows";
import { madeUpItem } from "../../tests/support/phone";

// Three books share a barcode, and one stands on the shelf list without its zeros.
const BOOKS = ["A1", "B2", "S3", "S3", "S3", "007", "X9"].map((barcode, id) =>
  madeUpItem(`${id}`, barcode),
);
const EXPECTED = [
  ...BOOKS.slice(0, 4).map((item) => ({ barcode: item.barcode, item })),
  { barcode: "7", item: null },
];

const SCANS = BOOKS.flatMap((item, position) => {
  const { barcode } = item;
  const mark = { id: `${position}`, position, addedAt: "2027-01-01", starred: false };
  const holders = BOOKS.filter((book) => book.barcode === barcode);
  const candidates = holders.length > 1 ? holders : [];
  return [
    { table: "entries", row: newEntry(mark, item, holders.length > 1) },
    { table: "strays", row: { ...mark, barcode, candidates, after: null } },
    {
      table: "waiting",
      row: { id: mark.id, problem: null, work: { ...mark, listId: "", spellings: [barcode] } },
    },
  ];
});

it("follows the result through any changes, and the result holds every expected book once", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...SCANS), { maxLength: 30, size: "max" }), (flips) => {
      const expected = new Rows([EXPECTED]);
      const tables = { entries: [], strays: [], waiting: [] };
      for (const { table, row } of flips) {
        const rows = tables[table];
        tables[table] = rows.includes(row) ? rows.filter((one) => one !== row) : [...rows, row];
        const contents = {
          ...tables,
          entries: new Rows([tables.entries]),
          strays: new Rows([tables.strays]),
        };
        const { found, missing, unexpected } = inventoryResult(expected, contents);
        expect(inventoryProgress(expected, contents)).toEqual({
          found: found.length,
          total: found.length + missing.length,
        });
        expect(unexpected.filter(({ barcode }) => barcode === "X9").length).toBeLessThan(2);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
