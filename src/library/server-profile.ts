import coerce from "semver/functions/coerce";
import { z } from "zod";

const featureSchema = z.enum(["lists", "paging", "checkIn", "checkOut", "countUse", "inventory"]);

const barrierSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("version"), version: z.string() }),
  z.object({ kind: z.literal("role"), role: z.string() }),
]);

/** What a server offers. It is stored, so that Home opens with no connection. */
export const serverProfileSchema = z.object({
  /** `major.minor`, or empty when the server names none. Then no feature is barred by it. */
  version: z.string(),
  /** Why a feature cannot be used. Features that can be used are left out. */
  barriers: z.partialRecord(featureSchema, barrierSchema),
});

export type Feature = z.infer<typeof featureSchema>;
export type Barrier = z.infer<typeof barrierSchema>;
export type ServerProfile = z.infer<typeof serverProfileSchema>;

export function isAtLeast(version: string, minimum: string): boolean {
  return (coerce(version)?.compare(`${minimum}.0`) ?? -1) >= 0;
}

export function versionBarriers(
  version: string,
  ownMinimums: Partial<Record<Feature, string>> = {},
): ServerProfile["barriers"] {
  const minimums = { paging: "5.1", inventory: "5.2", ...ownMinimums };
  const barriers: ServerProfile["barriers"] = {};
  for (const feature of featureSchema.options) {
    const minimum = minimums[feature];
    if (minimum && version !== "" && !isAtLeast(version, minimum)) {
      barriers[feature] = { kind: "version", version: minimum };
    }
  }
  return barriers;
}
