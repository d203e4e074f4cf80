import { expect, test } from "vitest";
import { fileName } from "@/files/text-file";

test.each([
  ["Poistot – kesäkuu", "Poistot – kesäkuu.csv"],
  ["Weeding 3/4: [A|B]?", "Weeding 3 4 A B.csv"],
  ["../.hidden\n.", "hidden.csv"],
  ["con", "con_.csv"],
  ["Concerts", "Concerts.csv"],
  ["???", "list.csv"],
  ["📚".repeat(100), `${"📚".repeat(60)}.csv`],
])("%j is saved as %j", (base, name) => {
  expect(fileName(base, "csv")).toBe(name);
});
