import { describe, expect, it, vi } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { importItems } from "@/lists/import";
import { restartFinding } from "@/lists/list-edits";
import { otherListsWith } from "@/lists/other-lists";
import { setShelfCheck } from "@/lists/scan";
import { shelfMarks } from "@/lists/shelf-check";
import { summariesOf } from "@/lists/summaries";
import { madeUpItem, openPhone, problem, spelt } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";
import { openScanner } from "../../tests/support/scanner";

const { plain, second, third, shortBarcode, sharedFirst, sharedSecond, twoBarcodes } = NAMED;
const { shelfFirst, shelfSecond, shelfThird } = NAMED;

async function openCart(...labels) {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", ...labels);
  return { phone, list, ...(await openScanner(phone, list)) };
}

function about(record, verdict, ...heard) {
  return { verdict, item: { id: record.id }, heard };
}

describe("adding", () => {
  it("gives each scan its verdict and one sound", async () => {
    const { phone, scan } = await openCart();
    expect(await scan(shortBarcode)).toMatchObject(about(shortBarcode, "added", "added"));
    expect(await scan(shortBarcode)).toMatchObject(about(shortBarcode, "duplicate", "duplicate"));
    expect(await scan("A0000451B")).toMatchObject(about(shortBarcode, "duplicate", "duplicate"));
    expect(await scan("NOPE")).toMatchObject({ verdict: "unknown", heard: ["failed"] });
    expect(await scan(sharedFirst)).toMatchObject({ verdict: "shared", heard: ["attention"] });
    phone.conditions.reachable = false;
    expect(await scan(plain)).toMatchObject({ verdict: "waiting", heard: ["waiting"] });
  });

  it.each([
    ["billed", "attention"],
    ["claimedReturned", "attention"],
    ["lostAndPaid", "attention"],
    ["missing", "attention"],
    ["withHold", "attention"],
    ["cannotCirculate", "added"],
    ["withMessage", "added"],
  ])("sounds the item %s as %s", async (name, signal) => {
    const { scan } = await openCart();
    expect(await scan(NAMED[name])).toMatchObject(about(NAMED[name], "added", signal));
  });

  it("knows a duplicate by any of its barcodes, with no request", async () => {
    const { phone, scan } = await openCart(twoBarcodes);
    const asked = vi.spyOn(phone.library, "findItems");
    expect(await scan(twoBarcodes.otherBarcodes[0])).toMatchObject(
      about(twoBarcodes, "duplicate", "duplicate"),
    );
    expect(asked).not.toHaveBeenCalled();
  });

  it("finds a label typed on a French keyboard, and one catalogued without its check character", async () => {
    const { scan } = await openCart();
    expect((await scan("\"ç&(èààààà''&ç")).item.id).toBe(plain.id);
    expect((await scan("304253072042W")).item.id).toBe(NAMED.withoutCheckCharacter.id);
    expect((await scan("304253072042X")).verdict).toBe("unknown");
  });

  it("stars and undoes the book in the card, after a rescan or a tap too", async () => {
    const { phone, list, session, scan, hand, view } = await openCart(plain, second, third);
    await session.setStar((await scan(plain)).id, true);
    expect((await phone.entries(list)).map(({ starred }) => starred)).toEqual([true, false, false]);
    session.recall(view().latest.find(({ item }) => item.id === second.id).id);
    expect(hand()).toMatchObject({ verdict: "listed", item: { id: second.id } });
    await session.undo(hand().id);
    expect(await phone.titles(list)).toEqual([plain.title, third.title]);
  });

  it("says what Undo removed, does not fall through, and restores it in its place", async () => {
    const { phone, list, session, scan, hand } = await openCart(plain);
    const { id } = await scan(second);
    await session.setStar(id, true);
    await scan(third);
    await Promise.all([session.undo(id), session.undo(id)]);
    await session.undo(hand().id);
    expect(hand()).toMatchObject({ verdict: "removed", item: { id: second.id }, lineId: null });
    expect(await phone.titles(list)).toEqual([plain.title, third.title]);
    await Promise.all([session.restore(id), session.restore(id)]);
    expect(hand()).toMatchObject({ verdict: "listed", starred: true });
    expect(await phone.titles(list)).toEqual([plain.title, second.title, third.title]);
  });

  it("restores an unknown or a waiting scan once, however often it is asked", async () => {
    const { phone, list, session, scan } = await openCart();
    const unknown = await scan("NOPE");
    phone.conditions.reachable = false;
    for (const { id } of [unknown, await scan(plain)]) {
      await session.undo(id);
      await Promise.all([session.restore(id), session.restore(id)]);
    }
    expect(await phone.contents(list)).toMatchObject({ strays: { size: 1 }, waiting: [{}] });
  });

  it("leaves the card to a scan that lands while Undo is being saved", async () => {
    const { session, scan, view } = await openCart();
    const undoing = session.undo((await scan(plain)).id);
    expect(await scan(second)).toMatchObject(about(second, "added", "added"));
    await undoing;
    expect(view().latest.map(({ verdict }) => verdict)).toEqual(["added", "removed"]);
  });

  it.each([plain, "NOPE"])("offers no Restore once the book is scanned again", async (label) => {
    const { session, scan, hand, view } = await openCart();
    const { id } = await scan(label);
    await session.undo(id);
    const again = await scan(label);
    expect(view().latest).toMatchObject([{ id: again.id }]);
    session.recall(id);
    expect(hand().lineId).toBe(again.lineId);
  });

  it("rings and keeps in view a find that a burst overtook, until it has been in hand", async () => {
    const { phone, session, scan, heard, view } = await openCart();
    let answer: () => void;
    const answering = new Promise<void>((resolve) => (answer = resolve));
    phone.library.findItems = (barcodes) => answering.then(() => phone.server.findItems(barcodes));
    const { id } = await scan(NAMED.billed);
    for (let n = 0; n < 14; n += 1) await scan(generatedBarcode(n));
    answer();
    await vi.waitUntil(() => phone.queue.size() === 0);
    expect(heard).toContain("attention");
    expect(view().latest.at(10)).toMatchObject({ id, notable: true });
    session.recall(id);
    await scan(plain);
    expect(view().latest.map((card) => card.id)).not.toContain(id);
  });

  it("rings and shows a find that was scanned early in a long outage", async () => {
    const { phone, scan, heard, view } = await openCart();
    phone.conditions.reachable = false;
    await scan(NAMED.billed);
    for (let n = 0; n < 80; n += 1) await scan(generatedBarcode(n));
    heard.length = 0;
    await phone.reconnect();
    expect(heard).toContain("attention");
    expect(view().latest.slice(10)).toContainEqual(
      expect.objectContaining({ barcode: NAMED.billed.barcode, notable: true }),
    );
  });

  it("keeps the book in hand when Enter is pressed with no text", async () => {
    const { session, scan, hand } = await openCart();
    await scan(plain);
    session.refuse("", { code: "barcodeEmpty", values: {} });
    expect(hand()).toMatchObject({ verdict: "added", item: { id: plain.id } });
  });

  it("brings a listed book with a shared barcode back into the card, to be starred", async () => {
    const { phone, list, session, scan, hand } = await openCart();
    for (const [choice, verdict] of [
      [0, "added"],
      [0, "duplicate"],
      [1, "added"],
      [1, "duplicate"],
    ]) {
      const { id, choices } = await scan(sharedFirst);
      await session.choose(id, choices[choice]);
      expect(hand()).toMatchObject({ verdict, item: { id: choices[choice].id } });
    }
    await session.setStar(hand().id, true);
    expect((await phone.entries(list)).map(({ starred }) => starred)).toEqual([false, true]);
    expect(await phone.strays(list)).toEqual([]);
  });

  it("checks the place of a listed book with a shared barcode", async () => {
    const { phone, list, session, scan, hand } = await openCart();
    for (const choice of [0, 1]) {
      const { id, choices } = await scan(sharedFirst);
      await session.choose(id, choices[choice]);
    }
    await setShelfCheck(phone.lists, list, true);
    await scan(second);
    const { id, choices } = await scan(sharedFirst);
    await session.choose(id, choices[0]);
    expect(hand().misplaced).toMatchObject({ kind: "before", neighbour: { id: second.id } });
  });

  it("opens again with an empty card, and its last verdict among the rows", async () => {
    const { scan, view, leave, comeBack } = await openCart();
    await scan(plain);
    leave();
    comeBack();
    expect(view()).toMatchObject({ hand: null, latest: [{ item: { id: plain.id } }] });
  });

  it("lets a refusal replace the last verdict", async () => {
    const { session, scan, hand } = await openCart();
    await scan(plain);
    session.refuse("7".repeat(40), problem("barcodeTooLong").problem);
    expect(hand()).toMatchObject({ verdict: "failed", item: null, lineId: null });
  });

  it("takes scans while a question is open, which is answered later from its row", async () => {
    const { phone, list, session, scan, hand, view } = await openCart();
    for (const label of [sharedFirst, plain, sharedFirst, second]) await scan(label);
    const [question, ...more] = view().latest.filter(({ verdict }) => verdict === "shared");
    expect(more).toEqual([]);
    session.recall(question.id);
    await session.choose(question.id, question.choices[1]);
    expect(hand()).toMatchObject({ verdict: "added", item: { id: sharedSecond.id } });
    expect(await phone.titles(list)).toEqual([sharedSecond.title, plain.title, second.title]);
  });

  it("does not call the second book of a shared barcode a duplicate offline", async () => {
    const { phone, session, scan } = await openCart();
    const question = await scan(sharedFirst);
    await session.choose(question.id, question.choices[0]);
    phone.conditions.reachable = false;
    expect([(await scan(sharedSecond)).verdict, (await scan(sharedSecond)).verdict]).toEqual([
      "waiting",
      "waiting",
    ]);
  });

  it("follows a scan to its verdict after its screen has gone, and is silent then", async () => {
    const { phone, scan, hand, heard, leave, comeBack } = await openCart();
    phone.conditions.reachable = false;
    await scan(plain);
    leave();
    await phone.reconnect();
    comeBack();
    expect({ ...hand(), heard }).toMatchObject(about(plain, "added", "waiting"));
  });

  it("gives a scan its verdict when the list had yet to be read, and sounds no older one", async () => {
    const { phone, list, session, scan, heard, leave, comeBack } = await openCart();
    phone.conditions.reachable = false;
    await scan(plain);
    leave();
    await phone.reconnect();
    phone.lists.entries(list).unload();
    heard.length = 0;
    comeBack();
    await phone.contents(list);
    expect(heard).toEqual([]);

    phone.lists.entries(list).unload();
    expect(await scan(plain)).toMatchObject(about(plain, "duplicate", "duplicate"));
    expect(session.state.getState().latest).toHaveLength(1);
  });

  it("keeps scans that could not be saved until they are", async () => {
    const { phone, list, scan, leave } = await openCart();
    phone.disk.capacity = 0;
    expect(await scan(plain)).toMatchObject({ ...problem("saveFailed"), heard: ["failed"] });
    for (const label of [second, plain]) await scan(label);
    leave();
    expect(phone.scanning.state.getState().unsaved).toHaveLength(2);
    phone.disk.capacity = Infinity;
    await phone.scanning.retryUnsaved(list).then(rest);
    expect(await phone.titles(list)).toEqual([second.title, plain.title]);
    expect(phone.scanning.state.getState().unsaved).toEqual([]);
  });

  it("names the other lists that hold a book, also those that are not open", async () => {
    const { phone, list } = await openCart(plain);
    await phone.listOf("Display", second, plain);
    await phone.listOf("Repairs", second);
    await phone.restart();
    expect(await otherListsWith(phone.lists, list, plain.id)).toEqual(["Display"]);
  });
});

describe("what looks like a patron's card", () => {
  it.each([
    [true, "patronCard"],
    [false, "patronCardUnchecked"],
  ])("is refused aloud and never written (online: %s)", async (online, code) => {
    const { phone, scan } = await openCart();
    const written = vi.spyOn(phone.disk, "setMany");
    phone.conditions.reachable = online;
    expect(await scan(PATRONS.clear)).toMatchObject({
      ...problem(code),
      barcode: "",
      heard: ["failed"],
    });
    await scan(plain);
    expect(JSON.stringify(written.mock.calls)).not.toContain(PATRONS.clear.barcode);
    expect(phone.scanning.state.getState().unsaved).toEqual([]);
  });

  it("waits offline once the library is known to put its prefix on items", async () => {
    const { phone, scan } = await openCart();
    expect((await scan(NAMED.cardLikeBarcode)).verdict).toBe("added");
    await phone.restart();
    phone.conditions.reachable = false;
    const other = await openScanner(phone, await phone.listOf("Other"));
    expect((await other.scan("20884000009999")).verdict).toBe("waiting");
    expect((await other.scan(PATRONS.clear)).verdict).toBe("failed");
    await phone.reconnect();
    expect(other.view().latest).toMatchObject([
      {},
      { verdict: "unknown", barcode: "20884000009999" },
    ]);
  });

  it("does not hold up the next scan while it is looked up", async () => {
    const { phone, list, session, scan } = await openCart();
    vi.spyOn(phone.library, "findItems").mockReturnValueOnce(new Promise(() => {}));
    void session.scan(spelt(PATRONS.clear));
    await rest();
    await scan(plain);
    expect(await phone.titles(list)).toEqual([plain.title]);
  });
});

describe("Find items", () => {
  async function openHunt(...records) {
    const phone = await openPhone();
    const items = await phone.server.readItems(records.map(({ id }) => id));
    const list = await importItems(phone.lists, { name: "Missing", source: "reviewFile" }, items);
    phone.conditions.reachable = false;
    return {
      phone,
      list,
      asked: vi.spyOn(phone.library, "findItems"),
      ...(await openScanner(phone, list, "find")),
    };
  }

  it("tells hits from misses offline, adds nothing, and keeps its finds", async () => {
    const { phone, list, asked, scan, view } = await openHunt(plain, NAMED.missing, twoBarcodes);
    expect(await scan(NAMED.missing)).toMatchObject(about(NAMED.missing, "found", "found"));
    expect(await scan(second)).toMatchObject({
      verdict: "notListed",
      heard: ["miss"],
      lineId: null,
    });
    expect(await scan(twoBarcodes.otherBarcodes[0])).toMatchObject(
      about(twoBarcodes, "found", "found"),
    );
    expect(await scan(NAMED.missing)).toMatchObject(
      about(NAMED.missing, "foundAgain", "duplicate"),
    );
    expect((await scan(PATRONS.clear)).barcode).toBe(`…${PATRONS.clear.barcode.slice(-4)}`);
    expect(view().hunt).toMatchObject({ found: 2, total: 3 });
    expect(asked).not.toHaveBeenCalled();
    await phone.restart();
    expect((await phone.entries(list)).map(({ foundAt }) => Boolean(foundAt))).toEqual([
      false,
      true,
      true,
    ]);
    expect(phone.queue.size()).toBe(0);
  });

  it("names the next book along the shelf, and comes back to one that was passed", async () => {
    const { scan, view } = await openHunt(shelfThird, shelfFirst, shelfSecond);
    const named = [view().hunt.next?.id];
    for (const label of [shelfSecond, plain, shelfThird, shelfFirst]) {
      await new Promise((resolve) => setTimeout(resolve, 2));
      await scan(label);
      named.push(view().hunt.next?.id);
    }
    expect(named).toEqual([shelfFirst.id, shelfThird.id, shelfThird.id, shelfFirst.id, undefined]);
  });

  it("takes a find back without removing the entry", async () => {
    const { session, scan, hand, heard, view } = await openHunt(plain, second);
    const { id } = await scan(plain);
    await session.undo(id);
    expect([hand().verdict, view().hunt]).toMatchObject(["unfound", { found: 0, total: 2 }]);
    await session.restore(id);
    expect([hand().verdict, view().hunt]).toMatchObject(["found", { found: 1, total: 2 }]);
    expect(heard).toEqual(["found"]);
  });

  it("keeps the find of a book that still waits, which counts once it is looked up", async () => {
    const { phone, list, scan, hand, view } = await openHunt(plain);
    await phone.scan(list, second);
    expect(await scan(second)).toMatchObject({ verdict: "waiting", heard: ["waiting"] });
    await phone.reconnect();
    expect([hand(), view().hunt]).toMatchObject([
      { verdict: "found", item: { id: second.id } },
      { found: 1, total: 2 },
    ]);
  });

  it("takes back the find of a book that still waits, and leaves it on the list", async () => {
    const { phone, list, session, scan, hand, view } = await openHunt(plain);
    await phone.scan(list, second);
    await session.undo((await scan(second)).id);
    await phone.reconnect();
    expect([hand().verdict, view().hunt]).toMatchObject(["unfound", { found: 0, total: 2 }]);
  });

  it("does not call the list's unknown and unchosen scans misses", async () => {
    const phone = await openPhone();
    const list = await phone.listOf("Cart", plain, "NOPE", sharedFirst);
    const { session, scan, hand, view } = await openScanner(phone, list, "find");
    expect(await scan("NOPE")).toMatchObject({ verdict: "unknown", stray: { barcode: "NOPE" } });
    const { id, verdict, choices } = await scan(sharedFirst);
    expect(verdict).toBe("shared");
    await session.choose(id, choices[1]);
    expect([hand().verdict, view().hunt]).toMatchObject(["found", { found: 1, total: 2 }]);
  });

  it("forgets the rows of finds that the list has cleared", async () => {
    const { phone, list, scan, view, leave, comeBack } = await openHunt(plain, second);
    await scan(plain);
    leave();
    await restartFinding(phone.lists, list);
    comeBack();
    expect(view()).toMatchObject({ hand: null, latest: [], hunt: { found: 0 } });
  });

  it("asks once which book a shared barcode is, and keeps the question through a restart", async () => {
    const { phone, list, scan } = await openHunt(sharedFirst, sharedSecond);
    for (const label of [sharedSecond, sharedSecond, "NOPE"]) await scan(label);
    await phone.restart();
    expect(summariesOf(phone.lists)).toMatchObject([{ foundCount: 0, attentionCount: 1 }]);

    const { session, hand, view } = await openScanner(phone, list, "find");
    const [{ id, candidates }] = await phone.strays(list);
    session.recall(id);
    await session.choose(id, candidates[1]);
    expect(hand()).toMatchObject({ verdict: "found", item: { id: sharedSecond.id } });
    expect([view().hunt, await phone.strays(list)]).toMatchObject([{ found: 1, total: 2 }, []]);
  });

  it("keeps its question apart from adding, and drops it when finding starts over", async () => {
    const { phone, list, session, scan } = await openCart();
    const first = await scan(sharedFirst);
    await session.choose(first.id, first.choices[0]);
    await (await openScanner(phone, list, "find")).scan(sharedFirst);
    const { id, choices } = await scan(sharedSecond);
    await session.choose(id, choices[1]);
    expect((await phone.entries(list)).map(({ item, foundAt }) => [item.id, foundAt])).toEqual([
      [sharedFirst.id, undefined],
      [sharedSecond.id, undefined],
    ]);
    expect(await phone.strays(list)).toHaveLength(1);
    await restartFinding(phone.lists, list);
    expect(await phone.strays(list)).toEqual([]);
  });

  it("asks again for a second book that staff passed among misses", async () => {
    const { phone, list, session, scan } = await openHunt(sharedFirst, sharedSecond);
    const { id, choices } = await scan(sharedFirst);
    for (const label of [plain, sharedSecond, plain]) await scan(label);
    await session.choose(id, choices[0]);
    expect(await phone.strays(list)).toMatchObject([{ isFind: true }]);
  });

  it("names a book that was still waiting when the search began", async () => {
    const { phone, list, scan, view } = await openHunt(plain);
    await phone.scan(list, second);
    await phone.reconnect();
    await scan(plain);
    expect(view().hunt).toMatchObject({ found: 1, total: 2, next: { id: second.id } });
  });

  it("asks also where only one of the books with that barcode is listed, and Undo says no", async () => {
    const { phone, list, session, scan, view, leave } = await openCart();
    const question = await scan(sharedFirst);
    await session.choose(question.id, question.choices[0]);
    leave();
    const hunt = await openScanner(phone, list, "find");
    const { id, verdict, choices } = await hunt.scan(sharedSecond);
    expect([verdict, choices]).toMatchObject(["shared", [{ id: sharedFirst.id }]]);
    await hunt.session.undo(id);
    expect([hunt.view().hunt.found, await phone.strays(list), view().hunt]).toEqual([0, [], null]);
  });
});

it("asks which of two expected books a shared barcode is, and names neither offline", async () => {
  const phone = await openPhone();
  const items = await phone.server.readItems([sharedFirst.id, sharedSecond.id]);
  const list = await phone.inventories.start(
    "PR",
    items.map((item) => ({ barcode: item.barcode, item })),
  );
  const { scan, hand } = await openScanner(phone, list);
  expect(await scan(NAMED.billed)).toMatchObject(about(NAMED.billed, "notExpected", "attention"));
  phone.conditions.reachable = false;
  for (const label of [sharedFirst, sharedSecond]) {
    expect(await scan(label)).toMatchObject({ verdict: "waiting", item: null });
  }
  await phone.reconnect();
  expect(hand().verdict).toBe("shared");
});

it("gives an inventory's verdicts while the book is in hand, offline too", async () => {
  const phone = await openPhone();
  const items = await phone.server.readItems([shelfFirst.id, shelfSecond.id, shelfThird.id]);
  const list = await phone.inventories.start(
    "Nature",
    items.map((item) => ({ barcode: item.barcode, item })),
  );
  await setShelfCheck(phone.lists, list, true);
  const { scan, view } = await openScanner(phone, list);
  // It is of another location, which must not make the next book look misplaced.
  expect(await scan(plain)).toMatchObject(about(plain, "notExpected", "miss"));
  expect(await scan(shelfFirst)).toMatchObject(about(shelfFirst, "found", "found"));
  expect(await scan(shelfFirst)).toMatchObject(about(shelfFirst, "foundAgain", "duplicate"));
  phone.conditions.reachable = false;
  expect(await scan(shelfThird)).toMatchObject(about(shelfThird, "found", "found"));
  expect(await scan(second)).toMatchObject({ verdict: "notExpected", heard: ["miss"] });
  expect(view().hunt).toEqual({ found: 2, total: 3 });
  expect(await scan(shelfSecond)).toMatchObject({
    ...about(shelfSecond, "found", "misplaced"),
    misplaced: { neighbour: { id: shelfThird.id } },
  });
});

it("takes an inventory's shelf for the expected books' location, however many strays lead", async () => {
  const phone = await openPhone();
  const item = await phone.item(shelfFirst);
  const list = await phone.inventories.start("Nature", [{ barcode: item.barcode, item }]);
  await setShelfCheck(phone.lists, list, true);
  for (const label of [plain, second, shelfFirst]) await phone.scan(list, label);
  const entries = await phone.entries(list);
  const marks = shelfMarks((await phone.rows(phone.lists.lists))[0], entries, "en");
  expect(entries.map(({ id }) => marks.get(id)?.kind)).toEqual([
    "elsewhere",
    "elsewhere",
    undefined,
  ]);
});

describe("the shelf check", () => {
  /** Each book's barcode is its call number. A book that ends in X belongs at the annex. */
  async function readShelf(books: string[], { language = "en", offline = false } = {}) {
    const phone = await openPhone();
    function book(barcode) {
      return {
        ...madeUpItem(barcode),
        callNumber: barcode,
        location: barcode.endsWith("X") ? "Annex" : "Main",
      };
    }
    phone.library.findItems = async (barcodes) => {
      await phone.server.findItems([]);
      return new Map(barcodes.map((barcode) => [barcode, [book(barcode)]]));
    };
    const list = await phone.listOf("Shelf", "Z9");
    await setShelfCheck(phone.lists, list, true);
    const scanner = await openScanner(phone, list, "add", language);
    phone.conditions.reachable = !offline;
    const cards = [];
    for (const barcode of books) cards.push(await scanner.scan(barcode));
    await phone.reconnect();
    async function marks() {
      const entries = await phone.entries(list);
      const marked = shelfMarks((await phone.rows(phone.lists.lists))[0], entries, language);
      return entries.flatMap(({ id, item }) => {
        const mark = marked.get(id);
        return mark ? [`${item.id} ${mark.kind} ${mark.neighbour?.id ?? ""}`.trim()] : [];
      });
    }
    return { phone, list, cards, marks, ...scanner };
  }

  it("rings once for a misplaced book, names its neighbour, and marks only that book", async () => {
    const { cards, marks } = await readShelf(["A1", "A8", "A2", "A3", "A4X", "A5", "A9"]);
    expect(cards.map(({ heard }) => heard.join())).toEqual([
      "added",
      "added",
      "misplaced",
      "added",
      "misplaced",
      "added",
      "added",
    ]);
    expect(cards[2].misplaced).toMatchObject({ kind: "before", neighbour: { id: "A8" } });
    expect(cards[4].misplaced).toMatchObject({ kind: "elsewhere", neighbour: { id: "A3" } });
    expect(await marks()).toEqual(["A8 after A5", "A4X elsewhere"]);
  });

  it("marks a shelf that was read offline", async () => {
    expect(await (await readShelf(["A2", "A3", "A1"], { offline: true })).marks()).toEqual([
      "A1 after",
    ]);
  });

  it("does not take a second look at a book for its place on the shelf", async () => {
    const { cards, marks } = await readShelf(["A1", "A2", "A1", "A3"]);
    expect([cards[2].misplaced, await marks()]).toEqual([null, []]);
  });

  it("finds the neighbour beyond a run of scans that are no new book", async () => {
    const { cards } = await readShelf(["A1", "A5", ...Array(12).fill("A5"), "A2"]);
    expect(cards.at(-1).misplaced).toMatchObject({ kind: "before", neighbour: { id: "A5" } });
  });

  it("keeps the shelf's location for what is left of a pass that was partly read again", async () => {
    const { phone, list, scan, marks } = await readShelf(["A1X", "A2", "A3", "A4"]);
    await setShelfCheck(phone.lists, list, true);
    for (const label of ["A3", "A4"]) await scan(label);
    expect(await marks()).toEqual(["A1X elsewhere"]);
  });

  it("follows the language's alphabet", async () => {
    expect(await (await readShelf(["84 VAL", "84 ÄIJ"], { language: "fi" })).marks()).toEqual([]);
    expect(await (await readShelf(["84 VAL", "84 ÄIJ"])).marks()).toHaveLength(1);
  });

  it("is silent when off, and reads the same shelf anew when switched on again", async () => {
    const { phone, list, scan, marks } = await readShelf(["A2", "A1"]);
    await setShelfCheck(phone.lists, list, false);
    expect([(await scan("A0")).heard, await marks()]).toEqual([["added"], []]);
    await setShelfCheck(phone.lists, list, true);
    expect([(await scan("A1")).misplaced, (await scan("A2")).misplaced]).toEqual([null, null]);
    expect(await marks()).toEqual([]);
    expect((await scan("A0")).heard).toEqual(["misplaced"]);
  });
});
