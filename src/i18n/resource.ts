import type { en } from "@/i18n/resources/en";
import type { STAGED } from "@/i18n/staged/all";

type English = typeof en;

/** A language's texts. Each text with a count needs the plural forms that the language has. */
export type Resource<Forms extends string = "one" | "other"> = {
  [Group in keyof English]: {
    [Name in keyof English[Group]]: English[Group][Name] extends string
      ? string
      : Record<Forms, string>;
  };
};

type KeysOf<Texts> = Texts extends unknown
  ? { [Group in keyof Texts & string]: `${Group}.${keyof Texts[Group] & string}` }[keyof Texts &
      string]
  : never;

export type TextKey = KeysOf<English | (typeof STAGED)[number]["en"]>;
