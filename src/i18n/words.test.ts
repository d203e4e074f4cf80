import { afterEach, describe, expect, it, vi } from "vitest";
import { bestLanguage, languageSchema, type Language } from "@/preferences/languages";
import { LOCALES } from "@/i18n/locales";
import { wordsFor } from "@/i18n/words";

const FRENCH_TOO = ["lists.sortDate"];
const SAME_AS_ENGLISH: Partial<Record<Language, string[]>> = {
  ca: ["settings.general"],
  es: ["settings.general"],
  fr: [...FRENCH_TOO, "sync.lookUps"],
  "fr-CA": FRENCH_TOO,
  et: ["settings.server"],
  sv: ["settings.server"],
};

/** Each key with its wordings: one for a plain text, one a plural form for a counted text. */
function wordings(language: Language) {
  return new Map<string, string[]>(
    Object.entries(LOCALES[language].texts).flatMap(([group, texts]) =>
      Object.entries<string | Record<string, string>>(texts).map(
        ([name, text]): [string, string[]] => [
          `${group}.${name}`,
          typeof text === "string" ? [text] : Object.values(text),
        ],
      ),
    ),
  );
}

function placeholders(texts: string[] = []) {
  return new Set(texts.map((text) => (text.match(/%\{\w+\}/g) ?? []).sort().join()));
}

describe.each(languageSchema.exclude(["en"]).options)("%s", (language) => {
  const english = wordings("en");
  const own = wordings(language);

  it("has English's keys, with the same placeholders in every form", () => {
    expect(new Set(own.keys())).toEqual(new Set(english.keys()));
    for (const [key, texts] of own) {
      expect(placeholders(texts), key).toEqual(placeholders(english.get(key)));
    }
  });

  it("leaves in English only names and words that both languages share", () => {
    const same = [...own]
      .filter(([key, texts]) => texts.some((text) => english.get(key)?.includes(text)))
      .filter(([, texts]) => /\p{L}/u.test(texts.join("").replace(/%\{\w+\}/g, "")))
      .map(([key]) => key);
    expect(new Set(same)).toEqual(
      new Set(["common.appName", ...(SAME_AS_ENGLISH[language] ?? [])]),
    );
  });

  it.each([0, 1, 2, 5, 1_000_000])("has a wording for a count of %i", (count) => {
    const words = wordsFor(language);
    const forms = own
      .get("common.items")
      ?.map((text) => text.replace("%{count}", words.number(count)));
    expect(forms).toContain(words.t("common.items", { count }));
  });
});

describe("plurals", () => {
  it.each([
    [1, "1 egzemplarz"],
    [2, "2 egzemplarze"],
    [5, "5 egzemplarzy"],
    [22, "22 egzemplarze"],
  ])("counts %i in Polish", (count, text) => {
    expect(wordsFor("pl").t("common.items", { count })).toBe(text);
  });

  it.each<Language>(["fr", "fr-CA"])(
    "has a singular zero and a plural million in %s",
    (language) => {
      const { t } = wordsFor(language);
      expect(t("common.items", { count: 0 })).toBe("0 exemplaire");
      expect(t("common.items", { count: 1_000_000 })).toMatch(/^1\s000\s000 exemplaires$/);
    },
  );
});

describe("French typography", () => {
  it("keeps punctuation on its word's line in France", () => {
    expect(
      [...wordings("fr").values()].flat().filter((text) => /[^\u00a0][:?»]|«[^\u00a0]/.test(text)),
    ).toEqual([]);
  });

  it("lets none of France's terms or question spacing through to Canada", () => {
    const texts = [...wordings("fr-CA").values()].flat();
    expect(
      texts.filter((text) =>
        /\s\?|e-mail|codes?-barres|lecteur|(?<!%\{)scan|récolement/i.test(text),
      ),
    ).toEqual([]);
  });
});

describe("dates", () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each<[Language, string]>([
    ["en", "Aug 5, 2026"],
    ["ca", "5 ag. 2026"],
    ["es", "5 ago 2026"],
    ["fr", "5 août 2026"],
    ["fr-CA", "5 août 2026"],
    ["fi", "5.8.2026"],
    ["pl", "5 sie 2026"],
    ["et", "5. aug 2026"],
    ["sv", "5 aug. 2026"],
  ])("follow the locale in %s", (language, text) => {
    expect(wordsFor(language).date("2026-08-05")).toBe(text);
  });

  it.each([
    ["America/Vancouver", "2026-08-05T03:00:00Z", "Aug 4, 2026"],
    ["Pacific/Auckland", "2026-08-05T20:00:00Z", "Aug 6, 2026"],
  ])("keep a plain date's day in %s, where a moment's day shifts", (zone, moment, localDay) => {
    vi.stubEnv("TZ", zone);
    expect(wordsFor("en").date(moment)).toBe(localDay);
    expect(wordsFor("en").date("2026-08-05")).toBe("Aug 5, 2026");
  });
});

describe("values", () => {
  it.each(["%{count}", "%{name}", "$&", "$1 $$"])("keeps %s as it is", (name) => {
    expect(wordsFor("en").t("move.moved", { name, count: 2 })).toBe(
      `Moved 2 entries to “${name}”.`,
    );
    expect(wordsFor("fi").problem({ code: "refused", values: { words: name } })).toBe(name);
  });
});

describe("bestLanguage", () => {
  it.each([
    [["fr-CA"], "fr-CA"],
    [["fr-BE"], "fr"],
    [["sv-FI", "fi-FI"], "sv"],
    [["de-DE", "pl-PL"], "pl"],
    [["ja-JP"], "en"],
    [[], "en"],
  ])("takes %j as %s", (tags, language) => {
    expect(bestLanguage(tags)).toBe(language);
  });
});
