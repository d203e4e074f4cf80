import { expect, it } from "vitest";
import { DELETED_ITEM_ID, NAMED } from "@/library/demo/demo-records";
import { importReviewFile } from "@/lists/import";
import { openPhone } from "../../tests/support/phone";

const { plain, second } = NAMED;
const FILE = { id: "11", name: "Classics", size: 5 };

it("imports each item once under a free name, names skipped records, and scans on after them", async () => {
  const phone = await openPhone();
  await phone.listOf("classics");
  phone.library.readReviewFile = async () => [
    second.id,
    "",
    DELETED_ITEM_ID,
    plain.id,
    second.id,
    "",
  ];
  const { listId, skipped } = await importReviewFile(phone.lists, phone.library, FILE, {});
  await phone.scan(listId, NAMED.third);
  expect(skipped).toEqual([
    { why: "unreadable", place: 2 },
    { why: "unreadable", place: 6 },
    { why: "gone", recordId: DELETED_ITEM_ID },
  ]);
  expect(await phone.titles(listId)).toEqual([second.title, plain.title, NAMED.third.title]);
  expect((await phone.rows(phone.lists.lists))[1]).toMatchObject({
    name: "Classics (2)",
    source: "reviewFile",
  });
});

it("leaves no list when cancelled at the last moment, too large or not saved", async () => {
  const phone = await openPhone();
  const cancel = new AbortController();
  const watch = { signal: cancel.signal, onProgress: () => cancel.abort() };
  await expect(importReviewFile(phone.lists, phone.library, FILE, watch)).rejects.toThrow(
    "cancelled",
  );
  await expect(
    importReviewFile(phone.lists, phone.library, { ...FILE, size: 50_001 }, {}),
  ).rejects.toThrow("listFull");
  phone.disk.killAfter(3);
  await expect(importReviewFile(phone.lists, phone.library, FILE, {})).rejects.toThrow(
    "saveFailed",
  );
  await phone.restart();
  expect(await phone.rows(phone.lists.lists)).toEqual([]);
});

it("makes no list of a review file that is empty, or whose records are all gone", async () => {
  const phone = await openPhone();
  phone.library.readReviewFile = async () => [];
  await expect(importReviewFile(phone.lists, phone.library, FILE, {})).rejects.toThrow(
    "importEmpty",
  );
  phone.library.readReviewFile = async () => [DELETED_ITEM_ID];
  expect(await importReviewFile(phone.lists, phone.library, FILE, {})).toEqual({
    listId: null,
    count: 0,
    skipped: [{ why: "gone", recordId: DELETED_ITEM_ID }],
  });
  expect(await phone.rows(phone.lists.lists)).toEqual([]);
});
