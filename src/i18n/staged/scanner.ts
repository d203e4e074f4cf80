export const codes = ["serverFault", "patronCardUnchecked"] as const;

export const texts = {
  en: {
    status: {
      billed: "Billed",
      claimedReturned: "Claimed returned",
      lostAndPaid: "Lost and paid",
      libraryUseOnly: "Library use only",
    },
    problem: {
      serverFault: "The server reported an error: %{words}",
      patronCardUnchecked:
        "That looks like a patron's card, so it was not kept. If it is an item, scan it again when you are online.",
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
