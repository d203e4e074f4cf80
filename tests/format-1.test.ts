import { describe, expect, it } from "vitest";
import { createList } from "@/lists/list-edits";
import { STARRED } from "@/lists/list-tables";
import { Disk, storedLayout } from "./support/disk";
import { PREFIX } from "./support/phone";
import { rest } from "./support/rest";
import { expectWhole, openOffline, readSample } from "./support/sample";

const AT = "2027-01-04T09:00:00.000Z";

async function openSample(disk = readSample("format-1.json")) {
  const phone = await openOffline(disk);
  const [cart, imported, , nature] = (await phone.rows(phone.lists.lists)).map(({ id }) => id);
  return { phone, cart, imported, nature };
}

function failed(code: string, work: object) {
  return { problem: { code }, work };
}

function pending(work: object) {
  return { problem: null, work };
}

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

describe("the move to format 2", () => {
  /** Starts the app, and asks what Home and the scanner ask. */
  async function start(disk: Disk) {
    const { phone, cart } = await openSample(disk);
    const entries = phone.lists.entries(cart);
    const known = [
      await phone.database.holds(entries, "4100443"),
      phone.database.count(entries, STARRED),
    ];
    await rest();
    await phone.close();
    return known;
  }

  async function expectMoved(disk: Disk) {
    expect(await start(disk)).toEqual([true, 1]);
    await expectWhole(new Disk(disk.values), readSample("format-1.json"));
    const { phone, cart } = await openSample(disk);
    expect(phone.database.count(phone.lists.entries(cart), STARRED)).toBe(1);
    await createList(phone.lists, "After");
    await phone.close();
    expect(storedLayout(disk, PREFIX)).toMatchObject({ format: 2, leftovers: [] });
  }

  it("survives a kill at any key", async () => {
    for (let keys = 0, killed = true; killed; keys += 1) {
      const disk = readSample("format-1.json");
      disk.killAfter(keys);
      await start(disk).catch((error) => expect(error.message).toBe("readFailed"));
      killed = disk.dead;
      disk.recover();
      await expectMoved(disk);
    }
  });

  it("opens with storage full at any key, and is finished once there is room", async () => {
    for (let room = 0; room < 10_000; room += 500) {
      const disk = readSample("format-1.json");
      disk.capacity = disk.size + room;
      expect(await start(disk)).toEqual([true, 1]);
      disk.capacity = Infinity;
      await expectMoved(disk);
    }
  });
});
