import fc from "fast-check";
import { expect, it } from "vitest";
import { appendRows, editRows } from "@/storage/chunks";
import { rowCount, rowFilter, rowIndex, Rows } from "@/storage/rows";

function keysOf(n: number): string[] {
  return n % 7 === 0 ? [] : [`${n}`, `ends in ${n % 10}`];
}

function isEven(n: number): boolean {
  return n % 2 === 0;
}

it("finds and counts as a pass over the rows would, in earlier versions of a table too", async () => {
  const change = fc.tuple(fc.array(fc.nat(300), { maxLength: 90, size: "max" }), fc.nat(300));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 8 }), async (changes) => {
      const [withKey, countEven, firstEven] = [
        rowIndex(keysOf),
        rowCount(isEven),
        rowFilter(isEven),
      ];
      const versions = [new Rows<number>([])];
      for (const [added, gone] of changes) {
        const { chunks, lineage } = versions[0];
        const kept = await editRows(chunks, (n) => (Math.abs(n - gone) < 3 ? null : n));
        versions.unshift(new Rows(appendRows(kept, added), lineage));
        for (const rows of versions) {
          for (const key of [gone, ...added.slice(0, 3)].flatMap(keysOf)) {
            expect(withKey(rows, key)).toEqual(rows.all.filter((n) => keysOf(n).includes(key)));
          }
          expect(countEven(rows)).toBe(rows.all.filter(isEven).length);
          expect(firstEven(rows, 30, (n) => n > gone)).toEqual(
            rows.first(30, (n) => isEven(n) && n > gone),
          );
        }
      }
    }),
    { seed: 1 },
  );
});
