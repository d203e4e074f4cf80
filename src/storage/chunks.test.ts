import fc from "fast-check";
import { expect, it } from "vitest";
import { appendRows, editRows, insertRow, type Chunks } from "@/storage/chunks";

it("keeps rows as a plain array would, in small chunks of which an insert makes two at most", async () => {
  const inserts = fc.uniqueArray(fc.nat(2000), { maxLength: 300, size: "max" });
  await fc.assert(
    fc.asyncProperty(inserts, fc.integer({ min: 1, max: 9 }), async (numbers, divisor) => {
      let rows: Chunks<number> = [];
      for (const number of numbers) {
        const before = rows;
        rows = insertRow(rows, number, (other) => other < number);
        expect(rows.filter((chunk) => !before.includes(chunk)).length).toBeLessThanOrEqual(2);
      }
      rows = appendRows(await editRows(rows, (n) => (n % divisor ? n : null)), numbers);
      const kept = numbers.filter((n) => n % divisor).sort((a, b) => a - b);
      expect(rows.flat()).toEqual([...kept, ...numbers]);
      expect(rows.filter(({ length }) => length === 0 || length > 40)).toEqual([]);
    }),
    { seed: 1 },
  );
});
