import type { Locale } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import * as plurals from "make-plural/cardinals";
import type { Language } from "@/i18n/languages";
import type { Resource } from "@/i18n/resource";
import { en } from "@/i18n/resources/en";

interface LanguageParts {
  texts: Resource;
  plural: (count: number | string) => string;
  dates: Locale;
}

const english = { texts: en, plural: plurals.en, dates: enUS };

export const LOCALES: Record<Language, LanguageParts> = {
  en: english,
  ca: english,
  es: english,
  fr: english,
  "fr-CA": english,
  fi: english,
  pl: english,
  et: english,
  sv: english,
};
