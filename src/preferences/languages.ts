import { z } from "zod";

export const languageSchema = z.enum(["en", "ca", "es", "fr", "fr-CA", "fi", "pl", "et", "sv"]);

export type Language = z.infer<typeof languageSchema>;

/** Each in its own words, so that staff find theirs whatever the app is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ca: "Català",
  es: "Español",
  fr: "Français",
  "fr-CA": "Français (Canada)",
  fi: "Suomi",
  pl: "Polski",
  et: "Eesti",
  sv: "Svenska",
};

/** The first of the phone's languages that the app has. */
export function bestLanguage(tags: string[]): Language {
  const wishes = tags.flatMap((tag) => [tag, tag.split("-")[0]]);
  return wishes.map((wish) => languageSchema.safeParse(wish).data).find(Boolean) ?? "en";
}
