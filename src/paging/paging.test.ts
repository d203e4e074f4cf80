import { expect, it, vi } from "vitest";
import { MAIN, RIVERSIDE } from "@/library/demo/demo-record";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { importPagingList } from "@/paging/import";
import { pageRows, pagesOf } from "@/paging/page";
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
      pagesOf(await phone.rows(phone.paging.pages), (await phone.rows(phone.paging.branch))[0].id),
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
  expect([await phone.titles(listId), skipped.length]).toEqual([order.slice(1, 4), 1]);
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
  expect(await states(pagedForBranch)).toMatchObject([{ kind: "pending" }]);
  await phone.reconnect();
  await phone.paging.chooseBranch({ id: MAIN, name: "Main" });
  await phone.paging.reload(MAIN, {});
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
});

it("keeps each branch's picks and routing apart", async () => {
  const { phone, pick, rows, states } = await openPaging();
  await pick(pagedForBranch);
  phone.conditions.reachable = false;
  await pick(pagedSingle);
  await phone.paging.chooseBranch({ id: RIVERSIDE, name: "Riverside" });
  expect(await rows()).toEqual([]);
  await expect(pick(pagedThird)).rejects.toThrow("notPaged");
  await phone.reconnect();
  expect((await phone.paging.reload(RIVERSIDE, {})).map(({ state }) => state.kind)).toEqual([
    "open",
    "open",
  ]);
  await phone.paging.chooseBranch({ id: MAIN, name: "Main" });
  await phone.paging.reload(MAIN, {});
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
  expect(await states(pagedSingle)).toMatchObject([{ routing: { kind: "holdShelf" } }]);
});

it("leaves stored pages that name no branch with the branch that was chosen", async () => {
  const { phone, rows } = await openPaging();
  await phone.database.transact((transaction) =>
    transaction.edit(phone.paging.pages, (page) => ({ ...page, branchId: undefined })),
  );
  await phone.paging.chooseBranch({ id: RIVERSIDE, name: "Riverside" });
  expect(await rows()).toEqual([]);
  await phone.paging.chooseBranch({ id: MAIN, name: "Main" });
  expect(await rows()).toHaveLength(5);
});

it.each([
  [pagedForBranch, "inTransitMeanwhile"],
  [pagedSingle, "onHoldShelfMeanwhile"],
] as const)("fails a pick whose copy somebody else sent on its way (%#)", async (copy, code) => {
  const { phone, pick, states } = await openPaging();
  const checkIn = vi.spyOn(phone.library, "checkIn").mockImplementation(failWith("unreachable"));
  await pick(copy);
  await phone.server.checkIn(await phone.item(copy));
  await phone.reconnect();
  await phone.paging.reload(MAIN, {});
  expect(await states(copy)).toMatchObject([{ kind: "failed", ...problem(code) }]);
  expect(checkIn).toHaveBeenCalledTimes(1);
});

it("ends no loan that has been billed since", async () => {
  const { phone, pick, states } = await openPaging();
  const status = { kind: "billed", words: null } as const;
  const billed = { ...(await phone.item(pagedSingle)), status, dueDate: "2026-01-01" };
  vi.spyOn(phone.library, "findItems").mockResolvedValue(new Map([[billed.barcode, [billed]]]));
  await pick(pagedSingle);
  expect(await states(pagedSingle)).toMatchObject([problem("lentSincePaged")]);
});

it("lets a copy that is back on the shelf fill its request, and no copy that is still lent", async () => {
  const { phone, pick, states } = await openPaging();
  await pick(pagedButLent);
  expect(await states(pagedButLent)).toMatchObject([problem("lentSincePaged")]);
  const status = { kind: "available", words: null } as const;
  const back = { ...(await phone.item(pagedButLent)), status, dueDate: undefined };
  vi.spyOn(phone.library, "findItems").mockResolvedValue(new Map([[back.barcode, [back]]]));
  await pick(pagedButLent);
  expect(await states(pagedButLent)).toEqual([{ kind: "synced", routing: { kind: "holdShelf" } }]);
});

it("picks by an item's second barcode, and sorts by the language's alphabet", async () => {
  const { phone } = await openPaging();
  const first = { ...(await phone.item(NAMED.twoBarcodes)), callNumber: "84.2 ÄIJ" };
  const titles = [
    first,
    { ...first, id: "2", barcode: "2", otherBarcodes: [], callNumber: "84.2 ZET" },
  ];
  vi.spyOn(phone.library, "readPagingList").mockResolvedValue(
    titles.map((copy) => ({ key: copy.id, title: copy.id, copies: [copy], otherCopies: [] })),
  );
  const rows = await phone.paging.reload(MAIN, {}, "fi");
  expect(rows.map(({ page }) => page.title)).toEqual(["2", first.id]);
  const picked = await phone.paging.pickScanned(spelt(first.otherBarcodes?.[0] ?? ""));
  expect(picked.item.id).toBe(first.id);
});

it("reads on a reload the routing that a confirmed check-in missed", async () => {
  const { phone, pick, states } = await openPaging();
  vi.spyOn(phone.library, "checkIn").mockImplementationOnce(async (item) => ({
    ...(await phone.server.checkIn(item)),
    routing: { kind: "unread" },
  }));
  await pick(pagedForBranch);
  expect(await states(pagedForBranch)).toEqual([{ kind: "synced", routing: { kind: "unread" } }]);
  await phone.paging.reload(MAIN, {});
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
});

it("sends nothing for a pick that was taken back", async () => {
  const { phone, pick, states } = await openPaging();
  phone.conditions.reachable = false;
  await pick(pagedSingle);
  await phone.paging.lane.remove((await phone.rows(phone.paging.lane.table))[0].id);
  await phone.reconnect();
  expect(await states(pagedSingle)).toEqual([{ kind: "open" }]);
  expect((await phone.item(pagedSingle)).status.kind).toBe("available");
});

it("keeps the picks that could not be saved, for a retry", async () => {
  const { phone, rows, states } = await openPaging();
  const [{ page, copies }] = await rows();
  const full = vi.spyOn(phone.database, "transact").mockImplementation(failWith("saveFailed"));
  await phone.paging.scan(spelt(pagedSingle));
  await phone.paging.tap(page.id, copies[0]);
  full.mockRestore();
  await phone.paging.results.redoUnsaved().then(rest);
  expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
  expect(await states(pagedSingle)).toMatchObject([{ kind: "synced" }]);
});

it.each(Array.from({ length: 16 }, (_, n) => n))(
  "knows its own check-in when killed %i keys after going online",
  async (keys) => {
    const { phone, pick, states } = await openPaging();
    phone.conditions.reachable = false;
    await pick(pagedForBranch);
    phone.disk.killAfter(keys);
    await phone.reconnect();
    await phone.restart();
    expect(await states(pagedForBranch)).toMatchObject([TO_RIVERSIDE]);
  },
);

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
    const twin = { key: "twin", title: "Twin", copies, otherCopies: [] };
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
