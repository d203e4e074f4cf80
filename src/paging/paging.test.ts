import { expect, it, vi } from "vitest";
import { MAIN, RIVERSIDE } from "@/library/demo/demo-record";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { importPagingList } from "@/paging/import";
import { pageRows } from "@/paging/page";
import { failWith, openPhone, problem, spelt } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const { pagedSingle, pagedForBranch, pagedThird, pagedFirstCopy, pagedSecondCopy, pagedButLent } =
  NAMED;
const TO_RIVERSIDE = { kind: "synced", routing: { kind: "transit", place: "Riverside" } };

async function openPaging() {
  const phone = await openPhone();
  await phone.paging.chooseBranch({ id: MAIN, name: "Main" });
  await phone.paging.reload(MAIN, {});
  async function rows() {
    return pageRows(
      await phone.rows(phone.paging.pages),
      await phone.rows(phone.paging.lane.table),
    );
  }
  return {
    phone,
    rows,
    pick: (label: { barcode: string }) => phone.paging.pickScanned(spelt(label)).then(rest),
    states: async ({ title }: { title: string }) =>
      (await rows()).filter(({ page }) => page.title === title).map(({ state }) => state),
  };
}

it("walks by location and shelf, and imports one copy for each open request", async () => {
  const { phone, rows, pick } = await openPaging();
  const order = [pagedForBranch, pagedSingle, pagedThird, pagedFirstCopy, pagedButLent].map(
    ({ title }) => title,
  );
  expect((await rows()).map(({ page }) => page.title)).toEqual(order);
  await pick(pagedForBranch);
  const { listId, skipped } = await importPagingList(phone.lists, "Paging", await rows());
  expect([await phone.titles(listId), skipped]).toEqual([order.slice(1, 4), 1]);
});

it("keeps an offline pick pending through a restart, and its routing through a reload", async () => {
  const { phone, pick, states } = await openPaging();
  phone.conditions.reachable = false;
  await pick(pagedForBranch);
  await expect(pick(pagedForBranch)).rejects.toThrow("alreadyPicked");
  await expect(pick(NAMED.plain)).rejects.toThrow("notPaged");
  await phone.restart();
  phone.conditions.reachable = true;
  await phone.paging.reload(MAIN, {});
  expect(await states(pagedForBranch)).toEqual([{ kind: "pending" }]);
  await phone.reconnect();
  await phone.paging.chooseBranch({ id: MAIN, name: "Main" });
  await phone.paging.reload(MAIN, {});
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
});

it("keeps only unsent picks when the branch changes", async () => {
  const { phone, pick, rows } = await openPaging();
  phone.conditions.reachable = false;
  await pick(pagedSingle);
  await phone.paging.chooseBranch({ id: RIVERSIDE, name: "Riverside" });
  expect(await rows()).toMatchObject([
    { page: { title: pagedSingle.title }, state: { kind: "pending" } },
  ]);
});

it("never ends a loan made since the report, and lets another copy fill the request", async () => {
  const { phone, pick, states } = await openPaging();
  await phone.server.checkOut(PATRONS.clear.barcode, await phone.item(pagedFirstCopy));
  await pick(pagedFirstCopy);
  expect(await states(pagedFirstCopy)).toMatchObject([problem("lentSincePaged")]);
  await pick(pagedSecondCopy);
  expect(await states(pagedFirstCopy)).toEqual([
    { kind: "synced", routing: { kind: "holdShelf" } },
  ]);
  expect([(await phone.item(pagedFirstCopy)).status.kind, phone.queue.size()]).toEqual([
    "onLoan",
    0,
  ]);
});

it("checks in once when the reply is lost", async () => {
  const { phone, pick, states } = await openPaging();
  const checkIn = vi.spyOn(phone.library, "checkIn");
  checkIn.mockImplementationOnce((item) =>
    phone.server.checkIn(item).then(failWith("outcomeUnknown")),
  );
  await pick(pagedForBranch);
  await phone.reconnect();
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
  expect(checkIn).toHaveBeenCalledTimes(1);
});

it.each([1, 2])(
  "fills twin requests with a copy each, when the next report holds %i",
  async (left) => {
    const { phone, pick, rows } = await openPaging();
    const copies = await Promise.all([pagedFirstCopy, pagedSecondCopy].map(phone.item));
    const twin = { key: "twin", title: "Twin", copies };
    vi.spyOn(phone.library, "readPagingList")
      .mockResolvedValueOnce([twin, twin])
      .mockResolvedValue([twin, twin].slice(-left));
    await phone.paging.reload(MAIN, {});
    await pick(pagedSecondCopy);
    const [picked, open, ...others] = await phone.paging.reload(MAIN, {});
    expect([picked.copies, open.copies, others]).toEqual([
      [expect.objectContaining({ id: copies[1].id })],
      [copies[0]],
      [],
    ]);
    await expect(pick(pagedSecondCopy)).rejects.toThrow("alreadyPicked");
    await phone.paging.pick(open.page.id, copies[0]).then(rest);
    expect((await rows()).map(({ state }) => state.kind)).toEqual(["synced", "synced"]);
  },
);
