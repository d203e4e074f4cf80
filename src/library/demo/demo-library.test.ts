import { beforeEach, expect, test } from "vitest";
import { hasRightCheckDigit } from "@/catalog/barcode";
import { openDemoLibrary } from "@/library/demo/demo-library";
import { MAIN } from "@/library/demo/demo-record";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { DEMO_ITEM_SAMPLES, DEMO_PATRON_SAMPLES } from "@/library/demo/demo-samples";
import { generatedBarcode } from "@/library/demo/generated-records";

const MAIL = {
  id: "mail-1",
  recipients: ["someone@example.org"],
  subject: "For Robin",
  html: "<p>Hello</p>",
  attachment: { name: "list.csv", text: "a,b" },
};

let values;
let conditions;
let isFull;
beforeEach(() => {
  values = new Map();
  conditions = { reachable: true, version: "6.0", reviewFilesFull: false, mailFails: false };
  isFull = false;
});

function open() {
  const storage = {
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    async setMany(pairs) {
      if (isFull) throw new Error("The disk is full.");
      for (const [key, value] of pairs) values.set(key, value);
    },
  };
  return openDemoLibrary({ storage, storageKey: "demo", conditions: () => conditions });
}

test("every sample can be scanned, and the first three are plain", async () => {
  const library = await open();
  const found = await library.findItems(DEMO_ITEM_SAMPLES.map(({ barcode }) => barcode));
  expect(found.size).toBe(DEMO_ITEM_SAMPLES.length);
  const first = [...found.values()].slice(0, 3).flat();
  expect(first.map(({ status }) => status.kind)).toEqual(["available", "available", "available"]);
  for (const { barcode, label } of DEMO_PATRON_SAMPLES) {
    expect((await library.findPatron(barcode)).name).toBe(label);
  }
});

test("holds 50,000 generated items with right check digits, and no more", async () => {
  const barcodes = Array.from({ length: 50_001 }, (_, n) => generatedBarcode(n));
  expect(barcodes.every(hasRightCheckDigit)).toBe(true);
  expect((await (await open()).findItems(barcodes)).size).toBe(50_000);
});

test("keeps changes over a restart, and nothing about a patron or a recipient", async () => {
  const library = await open();
  const [plain, paged, held] = await library.readItems(
    [NAMED.plain, NAMED.pagedSingle, NAMED.onHoldShelf].map(({ id }) => id),
  );
  await Promise.all([
    library.checkOut(PATRONS.clear.barcode, plain),
    library.writeUseCount(plain.id, 3),
    library.checkOut(PATRONS.clear.barcode, held),
    library.checkIn(paged),
    library.sendMail(MAIL),
    library.sendMail(MAIL),
  ]);
  const fileId = await library.reviewFileRoute.create("Weeding", [plain.id]);

  const again = await open();
  expect((await again.locate(plain.id)).routing.kind).toBe("stillOnLoan");
  expect(await again.readUseCount(plain.id)).toBe(3);
  expect((await again.checkIn(held)).routing.kind).toBe("shelve");
  expect(await again.readPagingList(MAIN)).toHaveLength(4);
  expect(await again.listReviewFiles()).toContainEqual({ id: fileId, name: "Weeding", size: 1 });
  expect(await again.readReviewFile(fileId)).toEqual([plain.id]);
  expect(await again.reviewFileRoute.create("Weeding", [plain.id])).not.toBe(fileId);
  expect(values.get("demo/mail")).toBe('["mail-1"]');
  expect([...values.keys()].filter((key) => !key.startsWith("demo"))).toEqual([]);
  expect(JSON.stringify([...values])).not.toMatch(/29157|Robin|example\.org/);
});

test("starts afresh from unreadable state", async () => {
  await (await open()).writeUseCount(NAMED.second.id, 99);
  for (const key of values.keys()) values.set(key, "{broken");
  expect(await (await open()).readUseCount(NAMED.second.id)).toBe(7);
});

test("a change that cannot be saved is not made", async () => {
  const library = await open();
  isFull = true;
  await expect(library.writeUseCount(NAMED.second.id, 8)).rejects.toThrow("saveFailed");
  expect(await library.readUseCount(NAMED.second.id)).toBe(7);
});

test("follows its conditions as they change", async () => {
  const library = await open();
  Object.assign(conditions, { version: "5.1", reviewFilesFull: true, mailFails: true });
  await expect(library.reviewFileRoute.create("Weeding", ["1"])).rejects.toMatchObject({
    problem: { code: "refused", values: { words: "No free review file" } },
  });
  await expect(library.sendMail(MAIL)).rejects.toThrow("refused");
  conditions.reachable = false;
  await expect(library.sendMail(MAIL)).rejects.toThrow("unreachable");
  expect((await library.readProfile()).barriers).toEqual({
    inventory: { kind: "version", version: "5.2" },
  });
});
