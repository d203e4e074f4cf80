import { z } from "zod";

/** Sierra pads its text, and sends one field as a string here and a number there. */
export const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).trim())
  .refine((text) => text !== "");

/** A field that is null, blank or of another type counts as absent, and spares its record. */
export function optional<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return schema.optional().catch(undefined);
}

export function readable<T>(schema: z.ZodType<T>, entries: unknown[]): T[] {
  return entries.flatMap((entry) => {
    const parsed = schema.safeParse(entry);
    return parsed.success ? [parsed.data] : [];
  });
}

export function listOf<T>(schema: z.ZodType<T>): z.ZodType<T[]> {
  return optional(z.array(z.unknown())).transform((entries) => readable(schema, entries ?? []));
}

export const faultSchema = z.object({
  code: z.number().min(100),
  name: optional(textSchema),
  description: optional(textSchema),
});

export type SierraFault = z.infer<typeof faultSchema>;

export const FAULT = { unknownParameter: 106, notFound: 107, internal: 109, apiDisabled: 117 };

/** The rows of any list. Other JSON is not an empty list: it is not Sierra's answer. */
export const entriesSchema = z.union([
  z.array(z.unknown()),
  z.object({ entries: z.array(z.unknown()) }).transform(({ entries }) => entries),
  z.object({ total: z.literal(0) }).transform((): unknown[] => []),
]);

export const placeSchema = z.object({ code: optional(textSchema), name: optional(textSchema) });
