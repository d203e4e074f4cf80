import { expect, it, vi } from "vitest";
import { DELETED_ITEM_ID, NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedId } from "@/library/demo/generated-records";
import { removeScans, restoreScans } from "@/lists/entry-edits";
import { importItems } from "@/lists/import";
import { learnItems } from "@/lists/learn";
import { moveEntries } from "@/lists/move";
import { lastRead, refreshList } from "@/lists/refresh";
import { failWith, madeUpItem, openPhone } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { plain, second, missing } = NAMED;

type Phone = Awaited<ReturnType<typeof openPhone>>;

function staleList(phone: Phone, itemIds: string[]) {
  const items = itemIds.map((id) => madeUpItem(id));
  return importItems(phone.lists, { name: "Stale", source: "reviewFile" }, items);
}

function someIds(length: number) {
  return Array.from({ length }, (_, index) => generatedId(index));
}

it("rereads a list's items, and keeps and marks those whose record is gone", async () => {
  const phone = await openPhone();
  const list = await staleList(phone, [plain.id, DELETED_ITEM_ID]);
  const [before] = await phone.rows(phone.lists.lists);
  expect(await refreshList(phone.lists, phone.library, list, {})).toEqual({ gone: 1 });

  await phone.restart();
  const entries = await phone.entries(list);
  expect(entries.map(({ item, gone }) => [item.title, gone])).toEqual([
    [plain.title, undefined],
    [`Title ${DELETED_ITEM_ID}`, true],
  ]);
  const [after] = await phone.rows(phone.lists.lists);
  expect(after).toEqual({ ...before, readAt: expect.any(String) });
  expect([lastRead(before), lastRead(after)]).toEqual([before.createdAt, after.readAt]);

  await learnItems(phone.lists, [entries[1].item]);
  expect((await phone.entries(list))[1].gone).toBeUndefined();
});

it("keeps what a refresh had read when it fails, and does not call the list read", async () => {
  const phone = await openPhone();
  const list = await staleList(phone, someIds(1001));
  const readItems = vi.fn(failWith("unreachable")).mockImplementationOnce(phone.server.readItems);
  await expect(refreshList(phone.lists, { ...phone.server, readItems }, list, {})).rejects.toThrow(
    "unreachable",
  );
  const stale = (await phone.entries(list)).filter(({ item }) => item.title.startsWith("Title "));
  expect(stale.map(({ position, gone }) => [position, gone])).toEqual([[1000, undefined]]);
  expect((await phone.rows(phone.lists.lists))[0].readAt).toBeUndefined();
});

it("lets a scan through while a refresh waits for the server", async () => {
  const phone = await openPhone();
  const list = await staleList(phone, [plain.id]);
  const readItems = vi.fn(() => new Promise<never>(() => {}));
  void refreshList(phone.lists, { ...phone.server, readItems }, list, {});
  await phone.scan(list, second);
  expect(await phone.titles(list)).toContain(second.title);
  expect(readItems).toHaveBeenCalledWith([plain.id], expect.objectContaining({ background: true }));
});

it("shows a check-in in every list that holds the item, opened or not", async () => {
  const phone = await openPhone();
  const lists = [await phone.listOf("A", missing), await phone.listOf("B", plain, missing)];
  await phone.restart();
  await phone.library.checkIn(await phone.item(missing));
  await rest();
  for (const list of lists) {
    expect((await phone.entries(list)).at(-1).item.status.kind).toBe("available");
  }
});

it("does not take back a check-in that was made while it was reading", async () => {
  let answer;
  const slowness = new Promise((resolve) => (answer = resolve));
  const phone = await openPhone(undefined, {
    readItems: (ids) => phone.server.readItems(ids).then((items) => slowness.then(() => items)),
  });
  const list = await phone.listOf("A", missing);
  const refreshing = refreshList(phone.lists, phone.library, list, {});
  await rest();
  await phone.library.checkIn(await phone.item(missing));
  answer();
  await refreshing;
  await rest();
  expect((await phone.entries(list))[0].item.status.kind).toBe("available");
});

it("keeps an entry's title when its title record cannot be read, and takes the rest", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("A", plain);
  const [{ item }] = await phone.entries(list);
  await learnItems(phone.lists, [
    { ...item, title: "", author: undefined, callNumber: "", location: "Annex" },
  ]);
  expect((await phone.entries(list))[0].item).toEqual({ ...item, location: "Annex" });
  await learnItems(phone.lists, [{ ...item, title: "", callNumber: "NEW 123" }]);
  expect((await phone.entries(list))[0].item).toEqual({ ...item, callNumber: "NEW 123" });
});

it("saves what it learns in order, so that a long read's last item yields to a check-in", async () => {
  const phone = await openPhone();
  const ids = someIds(1500);
  const list = await staleList(phone, ids);
  const read = ids.map((id) => ({ ...madeUpItem(id), location: "Old" }));
  await Promise.all([
    learnItems(phone.lists, read),
    learnItems(phone.lists, [{ ...read.at(-1), location: "New" }]),
  ]);
  expect((await phone.entries(list)).at(-1).item.location).toBe("New");
});

it("does not call a moved entry read by its new list's refresh", async () => {
  const phone = await openPhone();
  const [from, to] = [await phone.listOf("Old", plain), await phone.listOf("Fresh", second)];
  await new Promise((resolve) => setTimeout(resolve, 2));
  await refreshList(phone.lists, phone.library, to, {});
  await moveEntries(phone.lists, from, new Set([(await phone.entries(from))[0].id]), {
    kind: "existing",
    listId: to,
  });
  const [old, fresh] = await phone.rows(phone.lists.lists);
  expect(lastRead(fresh)).toBe(old.createdAt);
});

it("marks an entry as gone after any read of its record", async () => {
  const phone = await openPhone();
  const list = await staleList(phone, [plain.id, DELETED_ITEM_ID]);
  await phone.library.readItems([DELETED_ITEM_ID]);
  await rest();
  expect((await phone.entries(list)).map(({ gone }) => gone)).toEqual([undefined, true]);
});

it("no longer calls an entry checked in once it is lent again", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("A", plain);
  await phone.database.transact((within) =>
    within.edit(phone.lists.entries(list), (entry) => ({ ...entry, checkedInAt: entry.addedAt })),
  );
  await phone.library.checkOut(PATRONS.clear.barcode, await phone.item(plain));
  await rest();
  expect(await phone.entries(list)).toMatchObject([{ checkedInAt: null }]);
});

it("does not call a restored entry read by a refresh that it missed", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("A", plain, second);
  const removed = await removeScans(
    phone.lists,
    list,
    new Set([(await phone.entries(list))[0].id]),
  );
  await refreshList(phone.lists, phone.library, list, {});
  await restoreScans(phone.lists, list, removed);
  expect(lastRead((await phone.rows(phone.lists.lists))[0])).toBeNull();
});

it("neither writes nor redraws for items that have not changed", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("A", plain, NAMED.onLoan);
  await phone.restart();
  const items = (await phone.entries(list)).map(({ item }) =>
    Object.fromEntries(Object.entries(item).reverse()),
  );
  const written = phone.disk.bytesWritten;
  const redraw = vi.fn();
  phone.database.subscribe(redraw);
  await learnItems(phone.lists, items);
  expect([phone.disk.bytesWritten - written, redraw.mock.calls.length]).toEqual([0, 0]);
});
