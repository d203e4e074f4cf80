import { expect, it, vi } from "vitest";
import { DELETED_ITEM_ID, NAMED } from "@/library/demo/demo-records";
import { generatedId } from "@/library/demo/generated-records";
import { importItems } from "@/lists/import";
import { learnItems } from "@/lists/learn";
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
