import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { z } from "zod";
import { Database } from "@/storage/database";
import { Disk, storedLayout } from "../../tests/support/disk";
import { rest } from "../../tests/support/rest";
import { slowClock } from "../../tests/support/slow-clock";

const bookSchema = z.object({ id: z.number(), starred: z.boolean() });
type Book = z.infer<typeof bookSchema>;

function books(count: number, from = 0): Book[] {
  return Array.from({ length: count }, (_, n) => ({ id: from + n, starred: false }));
}

function star(book: Book): Book {
  return book.starred ? book : { ...book, starred: true };
}

async function open(disk: Disk) {
  const database = await Database.open(disk, "p/");
  const shelves = database.tablesOf((id) => `shelf/${id}`, bookSchema, {
    keyOf: ({ id }) => String(id),
    talliesOf: ({ starred }) => (starred ? ["starred"] : []),
  });
  await rest();
  return { database, shelves, shelf: shelves("0") };
}

async function stocked(size: number, shelfCount = 1) {
  const disk = new Disk();
  const { database, shelves } = await open(disk);
  for (let id = 0; id < shelfCount; id += 1) {
    await database.transact((transaction) => transaction.append(shelves(`${id}`), books(size)));
  }
  await database.close();
  return { disk, ...(await open(disk)) };
}

it("keeps rows, tallies and keys in step, whether or not the table is open", async () => {
  const step = fc.record({
    act: fc.constantFrom("append", "star", "remove", "thin", "load", "restart", "fail"),
    ids: fc.array(fc.nat(1500), { maxLength: 60, size: "max" }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 15 }),
      async (runs) => {
        const { disk, ...first } = await stocked(700);
        let app = first;
        let expected = books(700);
        let next = 700;
        for (const steps of runs) {
          if (steps.some(({ act }) => act === "restart")) app = await open(disk);
          if (steps.some(({ act }) => act === "fail")) disk.killAfter(0);
          const { database, shelf } = app;
          let after = expected;
          const saving = database.transact(async (transaction) => {
            for (const { act, ids } of steps) {
              const keys = new Set(ids.map(String));
              if (act === "load") expect((await transaction.read(shelf)).all).toEqual(after);
              if (act === "append") {
                const added = books(ids.length * 5, next);
                next += added.length;
                await transaction.append(shelf, added);
                after = [...after, ...added];
              } else if (act === "star") {
                await transaction.editByKey(shelf, keys, star);
                after = after.map((book) => (ids.includes(book.id) ? star(book) : book));
              } else if (act === "remove") {
                await transaction.editByKey(shelf, keys, () => null);
                after = after.filter(({ id }) => !ids.includes(id));
              } else if (act === "thin") {
                await transaction.edit(shelf, (book) => (book.id % 90 < ids.length ? null : book));
                after = after.filter(({ id }) => id % 90 >= ids.length);
              }
            }
          });
          expected = await saving.then(
            () => after,
            (error) => (expect(error.message).toBe("saveFailed"), expected),
          );
          await rest();
          disk.recover();
          expect(database.count(shelf)).toBe(expected.length);
          expect(database.count(shelf, "starred")).toBe(expected.filter((b) => b.starred).length);
          expect(shelf.saved?.all ?? expected).toEqual(expected);
          for (const id of steps.flatMap(({ ids }) => ids)) {
            expect(await database.holds(shelf, `${id}`)).toBe(expected.some((b) => b.id === id));
          }
        }
        const { database, shelf } = await open(disk);
        expect((await database.load(shelf)).all).toEqual(expected);
        expect(storedLayout(disk, "p/").leftovers).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

it("reads only the chunk of a key, and writes and announces nothing for no change", async () => {
  const { disk, database, shelf } = await stocked(4000);
  const { chunks } = storedLayout(disk, "p/").tables["shelf/0"];
  const reads = vi.spyOn(disk, "getMany");
  function chunksRead() {
    return reads.mock.calls.flat(2).filter((key) => chunks.includes(key));
  }
  expect([await database.holds(shelf, "77"), await database.holds(shelf, "4000")]).toEqual([
    true,
    false,
  ]);
  expect(chunksRead()).toEqual([]);
  await database.editByKey(shelf, new Set(["77", "4000"]), star);
  await rest();
  expect([chunksRead(), shelf.saved, database.count(shelf, "starred")]).toEqual([
    [chunks[1]],
    null,
    1,
  ]);

  const before = [disk.bytesWritten, database.revision];
  await database.editByKey(shelf, new Set(["77"]), star);
  await database.transact((transaction) => transaction.editByKey(shelf, new Set(["77"]), star));
  await rest();
  expect([disk.bytesWritten, database.revision]).toEqual(before);
});

it("saves other things while a long table is read, and reads what was saved meanwhile", async () => {
  slowClock();
  const { database, shelf, shelves } = await stocked(4000);
  const loading = database.load(shelf);
  await database.transact((transaction) => transaction.append(shelves("cart"), books(1)));
  expect(shelf.saved).toBeNull();
  await database.editByKey(shelf, new Set(["3999"]), star);
  await loading;
  expect(shelf.saved?.findLast()).toEqual({ id: 3999, starred: true });
});

it("unloads the big tables that nobody follows, all but the last three", async () => {
  const { database, shelves } = await stocked(1200, 6);
  const tables = ["0", "1", "2", "3", "4", "5"].map(shelves);
  const leave = database.follow(tables[0]);
  for (const table of tables) await database.load(table);
  await rest();
  expect(tables.map(({ saved }) => saved !== null)).toEqual([true, false, false, true, true, true]);
  leave();
  await rest();
  expect(tables.map(({ saved }) => saved !== null)).toEqual([
    true,
    false,
    false,
    false,
    true,
    true,
  ]);
  expect((await database.load(tables[1])).all).toEqual(books(1200));
});

it.each(["load", "editByKey"])(
  "loses only the row that no longer parses, met by %s",
  async (how) => {
    const { disk, database, shelf } = await stocked(100);
    const [, key] = storedLayout(disk, "p/").tables["shelf/0"].chunks;
    const damaged = disk.values
      .get(key)
      .replace('"id":50,"starred":false', '"id":50,"starred":"?"');
    disk.values.set(key, damaged);
    if (how === "load") await database.load(shelf);
    await database.editByKey(shelf, new Set(["51"]), star);
    await rest();

    const again = await open(disk);
    expect([again.database.count(again.shelf), again.database.damageUnseen]).toEqual([99, true]);
    expect(await again.database.holds(again.shelf, "50")).toBe(false);
    const { all } = await again.database.load(again.shelf);
    expect(all.slice(49, 51)).toEqual([books(1, 49)[0], { id: 51, starred: true }]);
    expect(disk.values.get(key)).toBe(damaged);
  },
);
