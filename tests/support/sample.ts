import { readdirSync, readFileSync } from "node:fs";
import { expect, vi } from "vitest";
import { Database } from "@/storage/database";
import { Disk, storedLayout } from "./disk";
import { failWith, openPhone, PREFIX } from "./phone";

// A sample is what a released version left on a phone: `Object.fromEntries(phone.disk.values)` as
// JSON. It never changes, because every later version must still open it.
const FOLDER = new URL("../samples/", import.meta.url);

export const SAMPLES = readdirSync(FOLDER);

export function readSample(name: string): Disk {
  return new Disk(Object.entries(JSON.parse(readFileSync(new URL(name, FOLDER), "utf8"))));
}

/** Its waiting jobs stay as they are. */
export function openOffline(disk: Disk) {
  const offline = failWith("unreachable");
  return openPhone(disk, {
    findItems: offline,
    readItems: offline,
    locate: offline,
    readUseCount: offline,
    stampInventory: offline,
    sendMail: offline,
  });
}

/** The app, opened on `disk`, has a table for each of the sample's, with every row and field. */
export async function expectWhole(disk: Disk, sample: Disk) {
  const spies = [vi.spyOn(Database.prototype, "table"), vi.spyOn(Database.prototype, "tablesOf")];
  const phone = await openOffline(disk);
  const [singles, kinds] = spies.map(({ mock }) => mock.results.map(({ value }) => value));
  for (const spy of spies) spy.mockRestore();

  for (const [name, { chunks }] of Object.entries(storedLayout(sample, PREFIX).tables)) {
    const tables = [...singles, ...kinds.map((tableOf) => tableOf(name.split("/")[1]))];
    const table = tables.find((one) => one.name === name);
    const rows = chunks.flatMap((key) => JSON.parse(sample.values.get(key)));
    expect(table && (await phone.rows(table)), name).toMatchObject(rows);
  }
  expect(phone.database.damageUnseen).toBe(false);
}
