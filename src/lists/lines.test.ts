import { expect, it } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { setStar } from "@/lists/entry-edits";
import { filterLines, latestLines, orderedLines, type Line } from "@/lists/lines";
import { openPhone } from "../../tests/support/phone";

function turns(lines: Line[]) {
  return lines.map(({ scan }) => scan.position);
}

it("orders by scan or shelf with open matters first, and filters by star and words", async () => {
  const phone = await openPhone();
  const list = await phone.listOf("Cart", NAMED.second, NAMED.plain, "NOPE", NAMED.third);
  phone.conditions.reachable = false;
  await phone.scan(list, NAMED.missing);
  await setStar(phone.lists, list, (await phone.entries(list))[1].id, true);
  const contents = await phone.contents(list);
  const lines = orderedLines(contents, "scan");

  expect(turns(lines)).toEqual([2, 4, 0, 1, 3]);
  expect(turns(orderedLines(contents, "shelf"))).toEqual([2, 4, 3, 1, 0]);
  expect(turns(latestLines(contents, 3))).toEqual([4, 3, 2]);
  expect(turns(filterLines(lines, { starredOnly: true, search: "" }))).toEqual([1]);
  const searches = ["SOLEDAD anos", "qh 365", "nope", NAMED.missing.barcode];
  expect(
    searches.map((search) => turns(filterLines(lines, { starredOnly: false, search }))),
  ).toEqual([[3], [0], [2], [4]]);
});
