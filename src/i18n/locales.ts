import type { Locale } from "date-fns";
import { ca as caDates } from "date-fns/locale/ca";
import { enUS as enDates } from "date-fns/locale/en-US";
import { es as esDates } from "date-fns/locale/es";
import { et as etDates } from "date-fns/locale/et";
import { fi as fiDates } from "date-fns/locale/fi";
import { fr as frDates } from "date-fns/locale/fr";
import { frCA as frCADates } from "date-fns/locale/fr-CA";
import { pl as plDates } from "date-fns/locale/pl";
import { sv as svDates } from "date-fns/locale/sv";
import * as plurals from "make-plural/cardinals";
import type { Language } from "@/preferences/languages";
import type { Resource } from "@/i18n/resource";
import { ca } from "@/i18n/resources/ca";
import { en } from "@/i18n/resources/en";
import { es } from "@/i18n/resources/es";
import { et } from "@/i18n/resources/et";
import { fi } from "@/i18n/resources/fi";
import { fr } from "@/i18n/resources/fr";
import { frCA } from "@/i18n/resources/fr-ca";
import { pl } from "@/i18n/resources/pl";
import { sv } from "@/i18n/resources/sv";

type PluralRule = (count: number | string) => string;

interface LanguageParts {
  texts: Resource;
  plural: PluralRule;
  dates: Locale;
  /** Where the short month name is not how people write a date. */
  datePattern?: string;
}

/** Catalan, Spanish and French use `many` only for whole millions, so their texts leave it out. */
function manyAsOther(rule: PluralRule): PluralRule {
  return (count) => {
    const form = rule(count);
    return form === "many" ? "other" : form;
  };
}

export const LOCALES: Record<Language, LanguageParts> = {
  en: { texts: en, plural: plurals.en, dates: enDates },
  ca: { texts: ca, plural: manyAsOther(plurals.ca), dates: caDates },
  es: { texts: es, plural: manyAsOther(plurals.es), dates: esDates },
  fr: { texts: fr, plural: manyAsOther(plurals.fr), dates: frDates },
  "fr-CA": { texts: frCA, plural: manyAsOther(plurals.fr), dates: frCADates },
  fi: { texts: fi, plural: plurals.fi, dates: fiDates, datePattern: "P" },
  pl: { texts: pl, plural: plurals.pl, dates: plDates },
  et: { texts: et, plural: plurals.et, dates: etDates },
  sv: { texts: sv, plural: plurals.sv, dates: svDates },
};
