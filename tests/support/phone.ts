import { onTestFinished } from "vitest";
import { typedSpellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { openDemoLibrary } from "@/library/demo/demo-library";
import type { LibraryApi } from "@/library/library-api";
import { createList } from "@/lists/list-edits";
import { saveScan } from "@/lists/scan";
import { ProblemError, type ProblemCode } from "@/problems/problem";
import type { Table } from "@/storage/database";
import { openCarrel } from "@/carrel/carrel";
import { contentsOf } from "./contents";
import { Disk } from "./disk";
import { rest } from "./rest";

export const PREFIX = "staff/";

type Label = string | { barcode: string };

export function spelt(label: Label) {
  return typedSpellings(typeof label === "string" ? label : label.barcode);
}

/** What a refusal with this code matches. */
export function problem(code: ProblemCode) {
  return { problem: { code } };
}

export function failWith(code: ProblemCode): () => Promise<never> {
  return () => Promise.reject(new ProblemError(code));
}

export function madeUpItem(id: string, barcode = id): Item {
  const status = { kind: "available", words: null } as const;
  return { id, barcode, title: `Title ${id}`, callNumber: "QA1", location: "Main", status };
}

/** The app's core on the demo library. Tests replace calls on `library`; `server` stays whole. */
export async function openPhone(disk = new Disk(), replaced: Partial<LibraryApi> = {}) {
  const conditions = { reachable: true, version: "6.0", reviewFilesFull: false, mailFails: false };
  const server = await openDemoLibrary({
    storage: new Disk(),
    storageKey: "demo",
    conditions: () => conditions,
  });
  const library = { ...server, ...replaced };
  const phone = {
    disk,
    conditions,
    server,
    ...(await openCarrel(disk, PREFIX, library)),
    async restart() {
      await phone.close();
      await rest();
      disk.recover();
      Object.assign(phone, await openCarrel(disk, PREFIX, library));
      await rest();
    },
    async reconnect() {
      conditions.reachable = true;
      phone.queue.wake();
      await rest();
    },
    async scan(listId: string, label: Label) {
      const saved = await saveScan(phone.lists, listId, spelt(label));
      await rest();
      return saved;
    },
    async listOf(name: string, ...labels: Label[]) {
      const listId = await createList(phone.lists, name);
      for (const label of labels) await phone.scan(listId, label);
      return listId;
    },
    rows: async <Row>(table: Table<Row>) => (await phone.database.load(table)).all,
    contents: (listId: string) => contentsOf(phone.lists, listId),
    entries: (listId: string) => phone.rows(phone.lists.entries(listId)),
    strays: (listId: string) => phone.rows(phone.lists.strays(listId)),
    titles: async (listId: string) => (await phone.entries(listId)).map(({ item }) => item.title),
    item: async ({ id }: { id: string }) => (await server.locate(id)).item,
  };
  onTestFinished(() => phone.close());
  return phone;
}
