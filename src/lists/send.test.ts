import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { importItems } from "@/lists/import";
import { sendList } from "@/lists/send";
import { Disk } from "../../tests/support/disk";
import { madeUpItem, openPhone } from "../../tests/support/phone";

const { plain, second, noBarcode, sharedFirst } = NAMED;
const LIST = { name: "Cart", source: "reviewFile" } as const;

async function send(phone, listId, choose = (entries) => entries) {
  const entries = choose(await phone.entries(listId));
  return sendList(phone.lists, phone.library, { listId, entries, typedName: " Weeding " }, {});
}

it("sends only the chosen entries, in their order", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain, NAMED.third, second);
  expect(await send(phone, list, ([first, , last]) => [last, first])).toMatchObject({ count: 2 });
  expect(await phone.server.readReviewFile("101")).toEqual([second.id, plain.id]);
});

it("gives the file's id also when the list cannot save it", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain);
  phone.disk.killAfter(0);
  expect(await send(phone, list)).toMatchObject({ fileId: "101", unsaved: { code: "saveFailed" } });
});

it("makes a new review file each time, and passes on the server's refusal", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", second, plain);
  expect(await send(phone, list)).toMatchObject({ kind: "created", fileId: "101" });
  expect(await send(phone, list)).toMatchObject({ kind: "created", fileId: "102" });
  phone.conditions.reviewFilesFull = true;
  await expect(send(phone, list)).rejects.toMatchObject({
    problem: { values: { words: "No free review file" } },
  });
  expect(await phone.server.readReviewFile("102")).toEqual([second.id, plain.id]);
  expect(await phone.rows(phone.lists.lists)).toMatchObject([{ serverReviewFileId: "102" }]);
});

it("sends 1 to 10,000 entries", async () => {
  const phone = await openPhone();
  const items = Array.from({ length: 10_001 }, (_, n) => madeUpItem(`M${n}`));
  await expect(send(phone, await phone.listOf("Empty"))).rejects.toThrow("sendEmpty");
  await expect(send(phone, await importItems(phone.lists, LIST, items))).rejects.toThrow(
    "sendTooLarge",
  );
  expect(await send(phone, await importItems(phone.lists, LIST, items.slice(1)))).toMatchObject({
    kind: "created",
  });
});

it("puts in a query file only barcodes that lead to their own item today", async () => {
  const phone = await openPhone(new Disk(), {
    reviewFileRoute: { kind: "queryFile", compose: String },
  });
  const items = await phone.server.readItems([plain.id, noBarcode.id, sharedFirst.id]);
  const relabelled = madeUpItem("7", second.barcode);
  expect(await send(phone, await importItems(phone.lists, LIST, [...items, relabelled]))).toEqual({
    kind: "queryFile",
    name: "Weeding",
    query: plain.barcode,
    count: 1,
    leftOut: [
      { item: items[1], why: "barcodeAbsent" },
      { item: items[2], why: "barcodeShared" },
      { item: relabelled, why: "itemNotFound" },
    ],
  });
  expect(await send(phone, await importItems(phone.lists, LIST, [relabelled]))).toMatchObject({
    query: null,
  });
  expect((await phone.rows(phone.lists.lists))[0].serverReviewFileId).toBeNull();
});
