import { expect, it } from "vitest";
import { recordNumber } from "@/catalog/record-number";

it.each([
  ["4102233", "i41022336"],
  ["1000001", "i1000001x"],
  ["12345678", "i123456782"],
  ["4102233@9main", "4102233@9main"],
])("shows the id %s as %s", (id, shown) => {
  expect(recordNumber(id)).toBe(shown);
});
