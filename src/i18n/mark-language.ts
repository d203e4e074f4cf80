import type { Language } from "@/preferences/languages";

/** Tells screen readers which language the page is in. Phones go by their own setting. */
export function markLanguage(_language: Language): void {}
