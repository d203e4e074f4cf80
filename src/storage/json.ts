import type { z } from "zod";

/** Null when the text is absent, is not JSON or has another shape. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null | undefined): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return null;
  }
}
