import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { setStar } from "@/lists/entry-edits";
import { moveEntries } from "@/lists/move";
import { openPhone } from "../../tests/support/phone";

const { plain, second, third, missing } = NAMED;

async function withListA() {
  const phone = await openPhone();
  const a = await phone.listOf("A", plain, second, third, missing);
  return { phone, a, ids: (await phone.entries(a)).map(({ id }) => id) };
}

it("moves entries to a new list with their stars, unless its name is taken", async () => {
  const { phone, a, ids } = await withListA();
  await setStar(phone.lists, a, ids[2], true);
  const chosen = new Set([ids[2], ids[0]]);
  await expect(moveEntries(phone.lists, a, chosen, { kind: "new", name: "a" })).rejects.toThrow(
    "nameTaken",
  );
  expect(await moveEntries(phone.lists, a, chosen, { kind: "new", name: "D" })).toEqual({
    listName: "D",
    moved: 2,
    skipped: 0,
  });
  const [, d] = await phone.rows(phone.lists.lists);
  expect(await phone.titles(a)).toEqual([second.title, missing.title]);
  expect(await phone.entries(d.id)).toMatchObject([
    { item: { id: plain.id }, starred: false },
    { item: { id: third.id }, starred: true },
  ]);
});

it("skips what the target has, and does not double what waits there", async () => {
  const { phone, a, ids } = await withListA();
  const b = await phone.listOf("B", second);
  phone.conditions.reachable = false;
  await phone.scan(b, third);
  expect(
    await moveEntries(phone.lists, a, new Set(ids), { kind: "existing", listId: b }),
  ).toMatchObject({ moved: 3, skipped: 1 });
  await phone.reconnect();
  expect(await phone.titles(a)).toEqual([second.title]);
  expect(await phone.titles(b)).toEqual([second, plain, third, missing].map(({ title }) => title));
});
