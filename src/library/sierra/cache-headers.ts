/** Keeps patrons out of the phone's HTTP cache. Expo's fetch ignores the `cache` option. */
export const CACHE_HEADERS: Record<string, string> = { "Cache-Control": "no-store" };
