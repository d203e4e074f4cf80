import { setTimeout as delay } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { z } from "zod";
import { Database } from "@/storage/database";
import { Disk, storedLayout } from "../../tests/support/disk";
import { rest } from "../../tests/support/rest";

const ROWS = Array.from({ length: 120 }, (_, n) => `${n}`.padEnd(600, "."));

/** A catalogue of boxes, each with tables of its own, as the lists have. */
async function open(disk: Disk) {
  const database = await Database.open(disk, "p/");
  const boxes = database.table("boxes", z.string());
  const contents = database.tablesOf((id) => `box/${id}/contents`, z.string());
  const app = {
    database,
    contents,
    names: async () => (await database.load(boxes)).all,
    add: (id: string, rows: string[]) =>
      database.transact(async (transaction) => {
        await transaction.append(boxes, [id]);
        await transaction.append(contents(id), rows);
      }),
    remove: (id: string) =>
      database.transact(async (transaction) => {
        await transaction.edit(boxes, (name) => (name === id ? null : name));
        transaction.purge(`box/${id}/`);
      }),
  };
  for (const id of await app.names())
    if (database.wasHalfPurged(`box/${id}/`)) await app.remove(id);
  await rest();
  return app;
}

/** `room` may be below zero: something else can go on filling the device. */
async function crowded(room: number) {
  const disk = new Disk();
  const app = await open(disk);
  await app.add("kept", ROWS);
  await app.add("big", ROWS);
  await app.add("empty", []);
  await rest();
  disk.capacity = disk.size + room;
  return { disk, app };
}

it("refuses what does not fit, and keeps none of it", async () => {
  const { disk, app } = await crowded(30_000);
  const size = disk.size;
  await expect(app.add("new", ROWS)).rejects.toThrow("saveFailed");
  expect(disk.size).toBeLessThanOrEqual(size);
  await app.add("small", ["one"]);
  expect(await (await open(disk)).names()).toEqual(["kept", "big", "empty", "small"]);
});

it("refuses a save of several batches whichever one fails, on slow storage too", async () => {
  const long = Array.from({ length: 280 }, (_, n) => `${n}`.padEnd(6000, "."));
  for (let keys = 1; keys <= 7; keys += 1) {
    const { disk, app } = await crowded(Infinity);
    const setMany = disk.setMany.bind(disk);
    disk.setMany = async (pairs) => (await delay(5), setMany(pairs));
    disk.failAfter(keys);
    await expect(app.add("long", long)).rejects.toThrow("saveFailed");
    await delay(20);
    expect(storedLayout(disk, "p/").leftovers).toEqual([]);
    expect(await (await open(disk)).names()).toEqual(["kept", "big", "empty"]);
  }
});

it("removes rows with storage full, time after time", async () => {
  const { disk, app } = await crowded(0);
  await app.remove("empty");
  for (const gone of ROWS.slice(0, 3)) {
    await app.database.transact((transaction) =>
      transaction.edit(app.contents("big"), (row) => (row === gone ? null : row)),
    );
  }
  const again = await open(disk);
  expect(await again.names()).toEqual(["kept", "big"]);
  expect((await again.database.load(again.contents("big"))).all).toEqual(ROWS.slice(3));
});

it("writes a deletion that found no room with the next thing that does", async () => {
  const { disk, app } = await crowded(-1e6);
  await app.remove("big");
  disk.capacity = Infinity;
  await app.database.transact((transaction) => transaction.append(app.contents("kept"), ["more"]));
  await rest();
  const { tables, leftovers } = storedLayout(disk, "p/");
  expect([Object.keys(tables), leftovers]).toEqual([["boxes", "box/kept/contents"], []]);
  expect(await (await open(disk)).names()).toEqual(["kept", "empty"]);
});

it("takes a lost chunk for damage, and not for a deletion", async () => {
  const { disk } = await crowded(1e6);
  disk.values.delete(storedLayout(disk, "p/").tables["box/big/contents"].chunks[0]);
  const app = await open(disk);
  expect((await app.database.load(app.contents("big"))).all).toEqual(ROWS.slice(40));
  expect(app.database.damageUnseen).toBe(true);
});

describe.each([
  ["to the brim", 0],
  ["beyond the reserve", -80_000],
  ["beyond all that a deletion frees", -1e6],
])("with storage full %s", (_, room) => {
  it("deletes a box, and frees its room", async () => {
    const { disk, app } = await crowded(room);
    const size = disk.size;
    await app.remove("big");
    await rest();
    expect([await app.names(), app.database.count(app.contents("big"))]).toEqual([
      ["kept", "empty"],
      0,
    ]);
    expect(disk.size).toBeLessThan(size - 65_000);
    expect(await (await open(disk)).names()).toEqual(["kept", "empty"]);
  });

  it("has the box whole or gone after a kill at any key", async () => {
    for (let keys = 0; keys < 24; keys += 1) {
      const { disk, app } = await crowded(room);
      disk.killAfter(keys);
      const removed = vi.fn();
      await app.remove("big").then(removed, () => {});
      await rest();
      disk.recover();
      disk.capacity = Infinity;

      const { database, contents, names, add } = await open(disk);
      const isKept = (await names()).includes("big");
      if (isKept) expect(removed).not.toHaveBeenCalled();
      expect((await database.load(contents("big"))).all).toEqual(isKept ? ROWS : []);
      expect((await database.load(contents("kept"))).all).toEqual(ROWS);
      await add("next", []);
      await rest();
      expect([database.damageUnseen, storedLayout(disk, "p/").leftovers]).toEqual([false, []]);
    }
  });
});
