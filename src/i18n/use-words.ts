import { getLocales } from "expo-localization";
import { bestLanguage } from "@/preferences/languages";
import { wordsFor, type Words } from "@/i18n/words";
import { usePreferences } from "@/preferences/preferences";

const phoneLanguage = bestLanguage(getLocales().map((locale) => locale.languageTag));

export function useWords(): Words {
  return wordsFor(usePreferences((chosen) => chosen.language) ?? phoneLanguage);
}
