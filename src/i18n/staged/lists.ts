export const codes = [] as const;

export const texts = {
  en: { lists: { file: "File" } },
  ca: {},
  es: {},
  fr: {},
  "fr-CA": {},
  fi: {},
  pl: {},
  et: {},
  sv: {},
};
