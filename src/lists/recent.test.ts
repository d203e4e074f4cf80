import { expect, it } from "vitest";
import { recentLists } from "@/lists/recent";

function listOf(name: string, source: string, day: number, rest = {}) {
  const at = `2027-01-0${day}`;
  return { id: name, name, source, createdAt: at, updatedAt: at, ...rest };
}

function names({ recent, toContinue }) {
  return [toContinue?.name, recent.map(({ name }) => name)];
}

const cart = listOf("Cart", "scanned", 1, { scannedAt: "2027-01-02" });
const renamed = listOf("Renamed", "scanned", 1, {
  scannedAt: "2027-01-01",
  updatedAt: "2027-01-09",
});
const stock = listOf("Stock", "inventory", 3, { scannedAt: "2027-01-03" });
const imported = listOf("Imported", "reviewFile", 5);

it("goes on with the list last scanned into, not one that was renamed or imported", () => {
  expect(names(recentLists([renamed, imported, cart], {}))).toEqual([
    "Cart",
    ["Cart", "Renamed", "Imported"],
  ]);
});

it("before any scan, goes on with the newest list that was made for scanning", () => {
  const made = [listOf("Old", "scanned", 1), listOf("New", "scanned", 2)];
  expect(recentLists([...made, imported], {}).toContinue.name).toBe("New");
  expect(names(recentLists([imported], {}))).toEqual([undefined, ["Imported"]]);
});

it("leaves out what the server bars", () => {
  const barrier = { kind: "version", version: "5.2" } as const;
  expect(names(recentLists([cart, stock], {}))).toEqual(["Stock", ["Stock", "Cart"]]);
  expect(names(recentLists([cart, stock], { inventory: barrier }))).toEqual(["Cart", ["Cart"]]);
  expect(names(recentLists([cart, stock], { lists: barrier }))).toEqual(["Stock", ["Stock"]]);
});
