import { z } from "zod";

const NO_FIELDS = {};

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function fieldsOf(value: unknown): Record<string, unknown> {
  return isObject(value) ? value : NO_FIELDS;
}

export function rowsOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Sierra pads its text, and sends one field as a string here and a number there. */
export function textOf(value: unknown): string | undefined {
  if (typeof value === "string") return value.trim() || undefined;
  return typeof value === "number" ? String(value) : undefined;
}

export const textSchema = z.preprocess(textOf, z.string());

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

export const FAULT = {
  unknownParameter: 106,
  notFound: 107,
  internal: 109,
  noAuthorization: 113,
  missingRole: 116,
  apiDisabled: 117,
};
