import { describe, expect, it } from "vitest";
import { z } from "zod";
import { Database, eraseDatabase, hasDatabase } from "@/storage/database";
import { Disk, storedLayout } from "../../tests/support/disk";
import { rest } from "../../tests/support/rest";

const ROWS = Array.from({ length: 100 }, (_, n) => n);
const BEFORE = [ROWS, []];
const AFTER = [ROWS.filter((n) => n % 2 === 0), ROWS.filter((n) => n % 2 === 1)];

async function open(disk: Disk, prefix = "p/") {
  const database = await Database.open(disk, prefix);
  const [shelf, cart, note] = ["shelf", "cart", "note"].map((name) =>
    database.table(name, z.number()),
  );
  return {
    database,
    shelf,
    read: async () => [(await database.load(shelf)).all, (await database.load(cart)).all],
    fill: () => database.transact((transaction) => transaction.append(shelf, ROWS)),
    jot: () => database.transact((transaction) => transaction.append(note, [1])).then(rest),
    move: () =>
      database.transact(async (transaction) => {
        await transaction.edit(shelf, (n) => (n % 2 ? null : n));
        await transaction.append(cart, AFTER[1]);
      }),
  };
}

async function filled() {
  const disk = new Disk();
  const app = await open(disk);
  await app.fill();
  await rest();
  return { disk, app };
}

function succeeds(save: Promise<void>) {
  return save.then(
    () => true,
    () => false,
  );
}

describe.each(ROWS.slice(0, 16))("stopped after %i keys", (keys) => {
  it("has a move whole or not at all after a kill, and clears what was left", async () => {
    const { disk, app } = await filled();
    disk.killAfter(keys);
    const saved = await succeeds(app.move());
    await rest();
    disk.recover();
    const again = await open(disk);
    expect(saved ? [AFTER] : [BEFORE, AFTER]).toContainEqual(await again.read());
    expect(again.database.damageUnseen).toBe(false);
    await again.jot();
    expect(storedLayout(disk, "p/").leftovers).toEqual([]);
  });

  it("shows only what was saved after a failed write, and goes on", async () => {
    const { disk, app } = await filled();
    disk.failAfter(keys);
    const expected = (await succeeds(app.move())) ? AFTER : BEFORE;
    expect(await app.read()).toEqual(expected);
    disk.recover();
    await app.jot();
    expect(await (await open(disk)).read()).toEqual(expected);
    expect(storedLayout(disk, "p/").leftovers).toEqual([]);
  });

  it("leaves nothing behind when the very first save is killed", async () => {
    const disk = new Disk();
    disk.killAfter(keys);
    await succeeds(open(disk).then((app) => app.fill()));
    disk.recover();
    await (await open(disk)).jot();
    expect(storedLayout(disk, "p/").leftovers).toEqual([]);
  });
});

it("says that a save failed, and drops a transaction that throws", async () => {
  const { disk, app } = await filled();
  disk.failAfter(0);
  await expect(app.move()).rejects.toThrow("saveFailed");
  const halfDone = app.database.transact(async (transaction) => {
    await transaction.replace(app.shelf, []);
    throw new Error("halfway");
  });
  await expect(halfDone).rejects.toThrow("halfway");
  await app.move();
  expect(await app.read()).toEqual(AFTER);
});

it.each([
  ["head", []],
  ["page", []],
  ["chunk", ROWS.slice(40)],
] as const)(
  "sets an unreadable %s aside, reports it and never overwrites it",
  async (part, left) => {
    const { disk } = await filled();
    const { head, tables } = storedLayout(disk, "p/");
    const { pages, chunks } = tables.shelf;
    disk.values.set({ head, page: pages[0], chunk: chunks[0] }[part], '{"torn');
    const lost = part === "chunk" ? chunks.slice(0, 1) : chunks;
    const lostTexts = await disk.getMany(lost);

    expect(await (await open(disk)).read()).toEqual([left, []]);
    await rest();
    const app = await open(disk);
    expect(app.database.damageUnseen).toBe(true);
    await app.database.acknowledgeDamage();
    for (let round = 0; round < 5; round += 1) await app.fill();
    await app.database.transact(async (transaction) => transaction.drop("shelf"));
    await rest();
    expect([...disk.values.values()]).toContainEqual(expect.stringContaining('{"torn'));
    expect(await disk.getMany(lost)).toEqual(lostTexts);
    expect((await open(disk)).database.damageUnseen).toBe(false);
  },
);

it("does not take a failed read for damage", async () => {
  const { disk } = await filled();
  const app = await open(disk);
  disk.dead = true;
  await expect(app.read()).rejects.toThrow("readFailed");
  disk.recover();
  expect(await app.read()).toEqual(BEFORE);
  expect(app.database.damageUnseen).toBe(false);
});

it("refuses a newer format and leaves it alone", async () => {
  const stored: [string, string][] = [["p/head", '{"format":3}']];
  const disk = new Disk(stored);
  await expect(open(disk)).rejects.toThrow("newerFormat");
  expect([...disk.values]).toEqual(stored);
});

it("finishes what was asked before closing, and erases one person's data only", async () => {
  const disk = new Disk();
  const [mine, theirs] = [await open(disk), await open(disk, "q/")];
  void theirs.fill();
  await theirs.database.close();
  await expect(theirs.move()).rejects.toThrow("signedOut");
  await mine.fill();
  await mine.database.close();
  await eraseDatabase(disk, "p/");
  expect((await disk.keys()).filter((key) => key.startsWith("p/"))).toEqual([]);
  expect(await (await open(disk, "q/")).read()).toEqual(BEFORE);
});

it("finishes an erasure that was killed at any key, and needs no room for it", async () => {
  const { disk: whole } = await filled();
  const strangers: [string, string][] = [
    ["p/library", "{}"],
    ["p/older-series/7", "[]"],
  ];
  for (let keys = 1; keys < whole.values.size + strangers.length; keys += 1) {
    const disk = new Disk([...strangers, ...whole.values, ["preferences", "{}"]]);
    disk.capacity = 0;
    disk.killAfter(keys);
    await expect(eraseDatabase(disk, "p/")).rejects.toThrow("saveFailed");
    disk.recover();
    expect(await hasDatabase(disk, "p/")).toBe(false);
    await eraseDatabase(disk, "p/");
    expect(await disk.keys()).toEqual(["preferences"]);
  }
});

it("comes to need no new keys for small changes, and leaves no old rows in the spare ones", async () => {
  const { disk, app } = await filled();
  for (let round = 0; round < 3; round += 1) await app.jot();
  const keys = await disk.keys();
  for (let round = 0; round < 20; round += 1) await app.jot();
  const written = disk.bytesWritten;
  const again = await open(disk);
  await rest();
  expect(disk.bytesWritten).toBe(written);
  await again.jot();
  expect(await disk.keys()).toEqual(keys);
  expect(storedLayout(disk, "p/").leftovers).toEqual([]);
});
