import { expect, it, vi } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { removeScans, setStar } from "@/lists/entry-edits";
import { importItems } from "@/lists/import";
import { latestLines } from "@/lists/lines";
import { deleteList } from "@/lists/list-edits";
import { moveEntries } from "@/lists/move";
import { chooseItem } from "@/lists/choose";
import { setShelfCheck } from "@/lists/scan";
import { failWith, madeUpItem, openPhone } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { plain, second, third, sharedFirst, sharedSecond } = NAMED;

function bigList(phone: Awaited<ReturnType<typeof openPhone>>, length: number) {
  const items = Array.from({ length }, (_, n) => madeUpItem(`M${n}`));
  return importItems(phone.lists, { name: "Big", source: "reviewFile" }, items);
}

it("lists three scans in order, refuses a repeat, and has them after a restart", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain, second, third);
  for (const again of [plain.barcode, `a${plain.barcode}b`, `]F0${plain.barcode}`]) {
    expect(await phone.scan(list, again)).toMatchObject({
      kind: "duplicate",
      lineId: (await phone.entries(list))[0].id,
    });
  }
  await phone.restart();
  expect(await phone.titles(list)).toEqual([plain.title, second.title, third.title]);
});

it("lists A123B and 123 apart when they are two items", async () => {
  const phone = await openPhone();
  phone.library.findItems = async (barcodes) => new Map(barcodes.map((b) => [b, [madeUpItem(b)]]));
  expect(await phone.titles(await phone.listOf("Cart", "123", "A123B"))).toEqual([
    "Title 123",
    "Title A123B",
  ]);
});

it("lets offline scans wait, be starred and undone, and resolve in one batch in order", async () => {
  const phone = await openPhone();
  phone.conditions.reachable = false;
  const list = await phone.listOf("Cart", third, second, plain);
  expect(await phone.scan(list, `A${plain.barcode}B`)).toMatchObject({ kind: "duplicate" });
  expect(phone.lists.waiting.status.getState().holdUp?.code).toBe("unreachable");
  const ids = (await phone.contents(list)).waiting.map(({ work }) => work.id);
  await setStar(phone.lists, list, ids[2], true);
  await removeScans(phone.lists, list, new Set([ids[1]]));
  await phone.restart();
  const asked = vi.spyOn(phone.library, "findItems");
  await phone.reconnect();
  expect(asked).toHaveBeenCalledTimes(1);
  expect(await phone.entries(list)).toMatchObject([
    { item: { id: third.id }, starred: false },
    { item: { id: plain.id }, starred: true },
  ]);
});

it("brings nothing back that was undone or deleted while the server was answering", async () => {
  const phone = await openPhone();
  const answers: (() => void)[] = [];
  vi.spyOn(phone.library, "findItems").mockImplementationOnce(
    (barcodes) =>
      new Promise((resolve) => answers.push(() => resolve(phone.server.findItems(barcodes)))),
  );
  const kept = await phone.listOf("Kept", plain);
  const gone = await phone.listOf("Gone", second);
  await removeScans(phone.lists, kept, new Set([(await phone.contents(kept)).waiting[0].work.id]));
  await deleteList(phone.lists, gone);
  answers[0]();
  await rest();
  expect(await phone.contents(kept)).toMatchObject({ entries: { size: 0 }, waiting: [] });
  expect(phone.disk.text()).not.toContain(second.barcode);
  await expect(phone.scan(gone, plain)).rejects.toThrow("listGone");
});

it("goes on past a refused scan, which takes its own place when tried again", async () => {
  const phone = await openPhone();
  vi.spyOn(phone.library, "findItems").mockImplementationOnce(failWith("refused"));
  const list = await phone.listOf("Cart", plain, second);
  phone.conditions.reachable = false;
  await phone.scan(list, third);
  await phone.lists.waiting.retry();
  expect(latestLines(await phone.contents(list), 1)).toMatchObject([
    { scan: { spellings: [third.barcode] } },
  ]);
  await phone.reconnect();
  expect(await phone.titles(list)).toEqual([plain.title, second.title, third.title]);
});

it("keeps an unknown barcode apart, once, with its star and the title before it", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain, "NOPE", second);
  const [stray] = await phone.strays(list);
  expect(stray).toMatchObject({ barcode: "NOPE", after: plain.title });
  await setStar(phone.lists, list, stray.id, true);
  await phone.scan(list, "NOPE");
  const strays = await phone.strays(list);
  expect(strays).toMatchObject([{ after: second.title, starred: true }]);
  await removeScans(phone.lists, list, new Set([strays[0].id]));
  expect(await phone.strays(list)).toEqual([]);
  expect(await phone.titles(list)).toEqual([plain.title, second.title]);
});

it("asks once which item a shared barcode means, and takes each of them once", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", sharedFirst, plain, sharedFirst, sharedFirst);
  const [one, ...more] = await phone.strays(list);
  expect(more).toEqual([]);
  await chooseItem(phone.lists, list, one.id, one.candidates[1]);
  expect(await phone.strays(list)).toEqual([]);
  await phone.scan(list, sharedFirst);
  const [two] = await phone.strays(list);
  await chooseItem(phone.lists, list, two.id, two.candidates[1]);
  expect([await phone.titles(list), await phone.strays(list)]).toEqual([
    [sharedSecond.title, plain.title],
    [],
  ]);
  await phone.scan(list, sharedFirst);
  const [three] = await phone.strays(list);
  await chooseItem(phone.lists, list, three.id, three.candidates[0]);
  await phone.scan(list, sharedFirst);
  expect(await phone.titles(list)).toEqual([sharedSecond.title, plain.title, sharedFirst.title]);
  expect(await phone.strays(list)).toEqual([]);
});

it("keeps the question open for a second book whose shared barcode was scanned offline", async () => {
  const phone = await openPhone();
  phone.conditions.reachable = false;
  const list = await phone.listOf("Cart", sharedFirst, plain, sharedSecond, plain, sharedSecond);
  await phone.reconnect();
  for (const choice of [0, 1]) {
    const [question, ...more] = await phone.strays(list);
    expect(more).toEqual([]);
    await chooseItem(phone.lists, list, question.id, question.candidates[choice]);
  }
  expect(await phone.titles(list)).toEqual([sharedFirst.title, plain.title, sharedSecond.title]);
  expect(await phone.strays(list)).toEqual([]);
});

it("keeps the question open for a second book that staff also passed without an answer", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", sharedFirst, plain, sharedSecond, second);
  const [question] = await phone.strays(list);
  await chooseItem(phone.lists, list, question.id, question.candidates[0]);
  expect(await phone.strays(list)).toMatchObject([{ barcode: sharedSecond.barcode }]);
});

it("keeps the question open for a second book that was scanned while the server was silent", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart");
  let answer;
  const silence = new Promise((resolve) => (answer = resolve));
  vi.spyOn(phone.library, "findItems").mockImplementation((barcodes) =>
    silence.then(() => phone.server.findItems(barcodes)),
  );
  await phone.scan(list, sharedFirst);
  const later = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 3000);
  await phone.scan(list, sharedSecond);
  later.mockRestore();
  answer();
  await rest();
  const [question] = await phone.strays(list);
  await chooseItem(phone.lists, list, question.id, question.candidates[0]);
  expect(await phone.strays(list)).toHaveLength(1);
});

it("keeps the place of a card-like label that later scans overtook while it was checked", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain);
  let answer;
  const silence = new Promise((resolve) => (answer = resolve));
  vi.spyOn(phone.library, "findItems").mockImplementationOnce((barcodes) =>
    silence.then(() => phone.server.findItems(barcodes)),
  );
  const slow = phone.scan(list, NAMED.cardLikeBarcode);
  await rest();
  for (const label of ["NOPE1", second]) await phone.scan(list, label);
  answer();
  await slow;
  await phone.scan(list, "NOPE2");
  expect(await phone.titles(list)).toEqual([
    plain.title,
    NAMED.cardLikeBarcode.title,
    second.title,
  ]);
  expect(await phone.strays(list)).toMatchObject([
    { after: NAMED.cardLikeBarcode.title },
    { after: second.title },
  ]);
});

it.each([
  [
    [0, 1, 2],
    [0, 1, 2],
  ],
  [[2, 1, 0], [2]],
])("keeps card-like labels in scan order when they are answered as %j", async (order, checked) => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart");
  await setShelfCheck(phone.lists, list, true);
  const items = [1, 2, 3].map((n) => madeUpItem(`${n}`, `2088400000000${n}`));
  const answers = [];
  vi.spyOn(phone.library, "findItems").mockImplementation(async () => {
    if (answers.length < items.length) await new Promise((resolve) => answers.push(resolve));
    return new Map(items.map((item) => [item.barcode, [item]]));
  });
  for (const item of items) {
    void phone.scan(list, item);
    await rest();
  }
  for (const at of order) {
    answers[at]();
    await rest();
  }
  const entries = await phone.entries(list);
  expect(entries.map(({ item }) => item)).toEqual(items);
  expect(entries.flatMap(({ shelfSpot }, at) => (shelfSpot ? at : []))).toEqual(checked);
});

it.each([
  ["with the last scan in hand", [], 0],
  ["after another book", [plain], 1],
])(
  "counts unhurried scans of a shared barcode in a row as one more book at most, answered %s",
  async (_, after, left) => {
    const phone = await openPhone();
    const list = await phone.listOf("Cart", sharedFirst);
    const later = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 3000);
    for (const label of [sharedSecond, sharedSecond, ...after]) await phone.scan(list, label);
    later.mockRestore();
    const [question] = await phone.strays(list);
    await chooseItem(phone.lists, list, question.id, question.candidates[0]);
    expect(await phone.strays(list)).toHaveLength(left);
  },
);

it("names the book really scanned before an unknown one, with its call number", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain, second, plain, "NOPE1", "NOPE2", third);
  await removeScans(phone.lists, list, new Set([(await phone.entries(list))[2].id]));
  await phone.scan(list, "NOPE3");
  expect(await phone.strays(list)).toMatchObject([
    { after: plain.title, afterCallNumber: plain.callNumber },
    { after: plain.title, afterCallNumber: plain.callNumber },
    { after: third.title, afterCallNumber: third.callNumber },
  ]);

  const imported = await bigList(phone, 3);
  for (const label of ["NOPE1", "M0", "NOPE2"]) await phone.scan(imported, label);
  expect(await phone.strays(imported)).toMatchObject([{ after: null }, { after: "Title M0" }]);
});

it("names that book after a dismissal, and once a shared barcode is chosen", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", plain, "NOPE1");
  await removeScans(phone.lists, list, new Set([(await phone.strays(list))[0].id]));
  for (const label of ["NOPE2", sharedFirst, "NOPE3"]) await phone.scan(list, label);
  const [first, question, last] = await phone.strays(list);
  expect([first.after, last.after]).toEqual([plain.title, sharedFirst.barcode]);
  await chooseItem(phone.lists, list, question.id, question.candidates[1]);
  expect((await phone.strays(list))[1]).toMatchObject({ after: sharedSecond.title });
});

it("names that book when it is looked up later than the unknown one", async () => {
  const phone = await openPhone();
  phone.conditions.reachable = false;
  const list = await phone.listOf("Cart", plain, "NOPE1", "NOPE2");
  phone.conditions.reachable = true;
  for (const job of [...(await phone.rows(phone.lists.waiting.table))].reverse()) {
    const settle = await phone.lists.lookUps.send([job]);
    await phone.lists.database.transact((transaction) => settle(transaction, [job]));
  }
  const named = { after: plain.title, afterCallNumber: plain.callNumber };
  expect(await phone.strays(list)).toMatchObject([named, named]);
});

it("shows a scan that could not be saved as failed, and takes the next", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart");
  phone.disk.failAfter(1);
  await expect(phone.scan(list, plain)).rejects.toThrow("saveFailed");
  await phone.scan(list, second);
  expect(await phone.titles(list)).toEqual([second.title]);
});

it("writes under 64 KB for a scan into 10,000 entries, also one that lands at the start", async () => {
  const phone = await openPhone();
  const [list, source] = [await phone.listOf("Cart", sharedFirst), await bigList(phone, 10_000)];
  const ids = new Set((await phone.entries(source)).map(({ id }) => id));
  await moveEntries(phone.lists, source, ids, { kind: "existing", listId: list });
  const [stray] = await phone.strays(list);
  for (const act of [
    () => phone.scan(list, plain),
    () => chooseItem(phone.lists, list, stray.id, stray.candidates[0]),
  ]) {
    phone.disk.bytesWritten = 0;
    await act();
    expect(phone.disk.bytesWritten).toBeLessThan(64_000);
  }
  expect(await phone.entries(list)).toHaveLength(10_002);
});

it("holds 50,000, waiting scans included, and refuses more by scan, move or import", async () => {
  const phone = await openPhone();
  const [full, other] = [await bigList(phone, 49_999), await phone.listOf("Other", third)];
  phone.conditions.reachable = false;
  await phone.scan(full, plain);
  await expect(phone.scan(full, second)).rejects.toThrow("listFull");
  const ids = new Set((await phone.entries(other)).map(({ id }) => id));
  await expect(
    moveEntries(phone.lists, other, ids, { kind: "existing", listId: full }),
  ).rejects.toThrow("listFull");
  await expect(bigList(phone, 50_001)).rejects.toThrow("listFull");
  await phone.reconnect();
  expect(await phone.entries(full)).toHaveLength(50_000);
  expect(await phone.titles(other)).toEqual([third.title]);
});
