import type { Language } from "@/i18n/languages";

export function markLanguage(language: Language): void {
  document.documentElement.lang = language;
}
