import type { Language } from "@/preferences/languages";

export function markLanguage(language: Language): void {
  document.documentElement.lang = language;
}
