import { z } from "zod";
import type { Branch } from "@/library/library-api";
import { readPages } from "@/library/sierra/lists";
import type { Reading } from "@/library/sierra/reading";
import { listOf, optional, readable, textSchema } from "@/library/sierra/shapes";

const branchSchema = z
  .object({
    id: textSchema,
    name: optional(textSchema),
    locations: listOf(z.object({ code: textSchema, name: optional(textSchema) })),
  })
  .transform(({ id, name, locations }): Branch => ({
    id,
    name: name ?? id,
    locations: locations.map((place) => ({ code: place.code, name: place.name ?? place.code })),
  }));

export function readBranches(reading: Reading): Promise<Branch[]> {
  const call = { path: "branches", query: { fields: "name,locations" } };
  return readPages(reading, call, { parse: (entries) => readable(branchSchema, entries) });
}
