import { expect, it } from "vitest";
import { sortLists, type ListSummary } from "@/lists/sort";

const LISTS = [
  { name: "b", itemCount: 2, updatedAt: "2026-03-01" },
  { name: "Ä", itemCount: 5, updatedAt: "2026-02-01" },
  { name: "C", itemCount: 9, updatedAt: "2026-01-01" },
].map((list): ListSummary => ({
  ...list,
  id: list.name,
  source: "scanned",
  createdAt: "2026-01-01",
  serverReviewFileId: null,
  nextPosition: 0,
  starredCount: 0,
  foundCount: 0,
  waitingCount: 0,
  attentionCount: 0,
}));

it.each([
  ["count", true, "en", "CÄb"],
  ["count", false, "en", "bÄC"],
  ["date", true, "en", "bÄC"],
  ["name", false, "en", "ÄbC"],
  ["name", false, "sv", "bCÄ"],
] as const)("sorts by %s (descending: %s) in %s", (listSort, listSortDescending, locale, order) => {
  const sorted = sortLists(LISTS, { listSort, listSortDescending }, locale);
  expect(sorted.map(({ name }) => name).join("")).toBe(order);
});
