export const codes = ["beingSent", "mayBeSent"] as const;

export const texts = {
  en: {
    problem: {
      beingSent: "That was already on its way to the server, so it was not removed.",
      mayBeSent:
        "The reply was lost, so the server may have this already. Retry to finish it, or remove it all the same.",
    },
  },
  ca: {},
  es: {},
  fr: {},
  "fr-CA": {},
  fi: {},
  pl: {},
  et: {},
  sv: {},
};
