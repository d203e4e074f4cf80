import { expect, it, vi } from "vitest";
import { checkInCandidates, planCheckIn } from "@/circulation/list-check-in";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { importItems } from "@/lists/import";
import { failWith, openPhone, problem } from "../../tests/support/phone";

const { plain, second, third, inTransit, onHoldShelf, noBarcode, sharedFirst } = NAMED;

it("reads an old list again, and sets apart what is now away or has no barcode of its own", async () => {
  const phone = await openPhone();
  const items = await Promise.all(
    [plain, second, inTransit, onHoldShelf, noBarcode, sharedFirst].map(phone.item),
  );
  const list = await importItems(phone.lists, { name: "Old", source: "reviewFile" }, items);
  await phone.server.checkOut(PATRONS.clear.barcode, items[1]);
  expect(await planCheckIn(phone.library, await phone.entries(list), {})).toMatchObject({
    ready: [{ item: { id: plain.id } }],
    away: [second, inTransit, onHoldShelf].map(({ id }) => ({ item: { id } })),
    impossible: [{ outcome: problem("barcodeAbsent") }, { outcome: problem("barcodeShared") }],
  });
});

it.each([
  ["refused", [true, false, true], 3],
  ["itemNotFound", [true, false, true], 3],
  ["outcomeUnknown", [true, false, false], 2],
  ["cancel", [true, false, false], 1],
] as const)("after %s at the second item, badges %j", async (trouble, badges, reports) => {
  const phone = await openPhone();
  const listId = await phone.listOf("Cart", plain, second, third);
  const { ready } = await planCheckIn(phone.library, await phone.entries(listId), {});
  const cancel = new AbortController();
  phone.library.checkIn = (item) =>
    item.id === second.id && trouble !== "cancel"
      ? failWith(trouble)()
      : phone.server.checkIn(item);
  const onAction = vi.fn(() => trouble === "cancel" && cancel.abort());
  await checkInCandidates(
    phone.lists,
    phone.library,
    { listId, candidates: ready },
    { signal: cancel.signal, onAction },
  );
  await phone.restart();
  expect((await phone.entries(listId)).map(({ checkedInAt }) => checkedInAt !== null)).toEqual(
    badges,
  );
  expect(onAction).toHaveBeenCalledTimes(reports);
});
