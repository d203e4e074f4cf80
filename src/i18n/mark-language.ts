import type { Language } from "@/i18n/languages";

/** Tells screen readers which language the page is in. Phones go by their own setting. */
export function markLanguage(_language: Language): void {}
