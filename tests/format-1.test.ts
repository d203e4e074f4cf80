import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import type { Table } from "@/storage/database";
import { Disk, storedLayout } from "./support/disk";
import { failWith, openPhone, PREFIX } from "./support/phone";

// Phones hold data like this sample. It never changes: a later format must still open it.
const SAMPLE: Record<string, string> = JSON.parse(
  readFileSync(new URL("samples/format-1.json", import.meta.url), "utf8"),
);
const AT = "2027-01-04T09:00:00.000Z";

async function openSample() {
  const offline = failWith("unreachable");
  const phone = await openPhone(new Disk(Object.entries(SAMPLE)), {
    findItems: offline,
    readUseCount: offline,
    stampInventory: offline,
    sendMail: offline,
  });
  const [cart, imported, , nature] = (await phone.rows(phone.lists.lists)).map(({ id }) => id);
  return { phone, cart, imported, nature };
}

function failed(code: string, work: object) {
  return { problem: { code }, work };
}

function pending(work: object) {
  return { problem: null, work };
}

it("opens every stored row of format 1 with every field", async () => {
  const { phone, cart, imported, nature } = await openSample();
  const { lists, inventories, paging, counter, outbox } = phone;
  const tables: Table<unknown>[] = [
    lists.lists,
    ...[cart, imported, nature].map(lists.entries),
    lists.strays(cart),
    inventories.expected(nature),
    inventories.stamped(nature),
    paging.pages,
    paging.branch,
    ...[lists.waiting, inventories.lane, paging.lane, counter.lane, outbox.lane].map(
      (l) => l.table,
    ),
  ];
  const stored = storedLayout(new Disk(Object.entries(SAMPLE)), PREFIX).tables;
  expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(stored).sort());
  for (const table of tables) {
    const rows = stored[table.name].chunks.flatMap((key) => JSON.parse(SAMPLE[key]));
    expect(await phone.rows(table), table.name).toMatchObject(rows);
  }
  expect(phone.database.damageUnseen).toBe(false);
});

it("shows format 1's lists, inventory and paging list", async () => {
  const { phone, cart, imported, nature } = await openSample();
  expect(await phone.rows(phone.lists.lists)).toMatchObject([
    { name: "Cart", source: "scanned", serverReviewFileId: "101", createdAt: AT, nextPosition: 6 },
    { name: "Imported", source: "reviewFile", serverReviewFileId: null },
    { name: "Paged", source: "paging" },
    { name: "Nature", source: "inventory" },
  ]);
  expect(await phone.entries(cart)).toMatchObject([
    {
      starred: true,
      checkedInAt: AT,
      item: { title: "Cien años de soledad", callNumber: "PQ8180.17.A73 C5 1967" },
    },
    {
      starred: false,
      checkedInAt: null,
      item: { status: { kind: "other", words: "Library use only" } },
    },
  ]);
  expect(await phone.strays(cart)).toMatchObject([
    { barcode: "NOPE", after: "Cien años de soledad", candidates: [] },
    { candidates: [{ title: "Frankenstein" }, { title: "Dracula" }] },
  ]);
  expect(await phone.titles(imported)).toEqual(["Beloved"]);
  expect(await phone.titles(nature)).toEqual([
    "Silent spring",
    "The hidden life of trees",
    "H is for hawk",
  ]);
  expect(await phone.rows(phone.inventories.expected(nature))).toMatchObject([
    ...["4100462", "4100463", "4100464"].map((id) => ({ item: { id } })),
    { barcode: "OLD1", item: null },
  ]);
  expect(await phone.rows(phone.inventories.stamped(nature))).toEqual(["4100462"]);
  expect(await phone.rows(phone.paging.branch)).toEqual([{ id: "1", name: "Main Library" }]);
  expect(await phone.rows(phone.paging.pages)).toMatchObject([
    { picked: { at: AT, routing: { kind: "transit", place: "Riverside", forHold: true } } },
    { title: "Kalevala", picked: null },
    { title: "The structure of scientific revolutions", picked: null },
  ]);
});

it("keeps format 1's failed and pending jobs in every lane", async () => {
  const { phone, cart } = await openSample();
  expect(await phone.rows(phone.lists.waiting.table)).toMatchObject([
    failed("refused", { listId: cart, position: 4 }),
    pending({ listId: cart, position: 5, spellings: ["A39157000004419B", "39157000004419"] }),
  ]);
  expect(await phone.rows(phone.counter.lane.table)).toMatchObject([
    failed("barcodeShared", { candidates: [{ id: "4100460" }, { id: "4100461" }] }),
    pending({ candidates: [{ id: "4100442" }], countBefore: 7 }),
  ]);
  expect(await phone.rows(phone.paging.lane.table)).toMatchObject([
    failed("lentSincePaged", { item: { id: "4100467" } }),
    pending({ item: { id: "4100465" } }),
  ]);
  expect(await phone.rows(phone.inventories.lane.table)).toMatchObject([
    failed("refused", { itemId: "4100463", at: AT }),
    pending({ itemId: "4100464", at: AT }),
  ]);
  expect(await phone.rows(phone.outbox.lane.table)).toMatchObject([
    failed("refused", { subject: "Books", recipients: ["reader@example.org"] }),
    pending({ subject: "More books", note: "For you" }),
  ]);
});
