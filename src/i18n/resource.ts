import type { en } from "@/i18n/resources/en";

type English = typeof en;

/** A language's texts. Each text with a count needs the plural forms that the language has. */
export type Resource<Forms extends string = "one" | "other"> = {
  [Group in keyof English]: {
    [Name in keyof English[Group]]: English[Group][Name] extends string
      ? string
      : Record<Forms, string>;
  };
};

export type TextKey = {
  [Group in keyof English]: `${Group}.${keyof English[Group] & string}`;
}[keyof English];
