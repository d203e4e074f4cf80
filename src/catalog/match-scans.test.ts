import { expect, it, vi } from "vitest";
import { typedSpellings } from "@/catalog/barcode";
import { matchScans } from "@/catalog/match-scans";

function catalogueOf(...known: string[]) {
  return vi.fn(
    async (asked) =>
      new Map(known.filter((one) => asked.includes(one)).map((id) => [id, [{ id }]])),
  );
}

async function matched(find, ...typed: string[]) {
  const matches = await matchScans(typed.map(typedSpellings), find);
  return matches.map(({ barcode, items }) => (items.length > 0 ? barcode : null));
}

it("lets the typed spelling win when the catalogue knows both", async () => {
  expect(await matched(catalogueOf("123"), "A123B")).toEqual(["123"]);
  expect(await matched(catalogueOf("123", "A123B"), "A123B")).toEqual(["A123B"]);
});

it("asks once more without the check character, for unknown barcodes only", async () => {
  const find = catalogueOf("304253072042", "39157000004419", "3915700000441");
  expect(await matched(find, "39157000004419")).toEqual(["39157000004419"]);
  expect(find).toHaveBeenCalledTimes(1);
  expect(await matched(find, "304253072042W", "39157000004419", "NOPE")).toEqual([
    "304253072042",
    "39157000004419",
    null,
  ]);
  expect(find.mock.calls.slice(2)).toEqual([[["304253072042"]]]);
});
