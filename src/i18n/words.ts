import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { I18n, useMakePlural as pluralizerFor } from "i18n-js";
import type { Language } from "@/preferences/languages";
import { LOCALES } from "@/i18n/locales";
import type { TextKey } from "@/i18n/resource";
import type { Problem } from "@/problems/problem";

/** Everything that staff read, in one language. */
export interface Words {
  language: Language;
  t: (key: TextKey, values?: Record<string, string | number>) => string;
  problem: (problem: Problem) => string;
  number: (value: number) => string;
  date: (iso: string) => string;
}

const made = new Map<Language, Words>();

function makeWords(language: Language): Words {
  const { texts, plural, dates, datePattern = "PP" } = LOCALES[language];
  const numbers = new Intl.NumberFormat(language);
  const i18n = new I18n({ [language]: texts }, { locale: language });
  i18n.pluralization.register(language, pluralizerFor({ pluralizer: plural, includeZero: false }));
  // One pass, so that a title which itself holds "%{…}" or "$&" stays as it is.
  i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_match, name: string) => {
      const value: unknown = values[name];
      return typeof value === "number" ? numbers.format(value) : String(value ?? "");
    });
  // A long list asks for the same few texts thousands of times, and each look-up is slow.
  const plainTexts = new Map<TextKey, string>();

  return {
    language,
    t(key, values) {
      if (values) return i18n.t(key, values);
      const text: string = plainTexts.get(key) ?? i18n.t<string>(key);
      plainTexts.set(key, text);
      return text;
    },
    problem: ({ code, values }) =>
      i18n.t(
        `problem.${values.cause === "certificate" ? "certificateRefused" : code}` satisfies TextKey,
        values,
      ),
    number: (value) => numbers.format(value),
    date: (iso) => format(parseISO(iso), datePattern, { locale: dates }),
  };
}

export function wordsFor(language: Language): Words {
  const words = made.get(language) ?? makeWords(language);
  made.set(language, words);
  return words;
}
