/** A browser honours fetch's `cache` option, and a header would need the server's CORS consent. */
export const CACHE_HEADERS: Record<string, string> = {};
