export const codes = [
  "countUnknown",
  "inTransitMeanwhile",
  "onHoldShelfMeanwhile",
  "notLent",
] as const;

export const texts = {
  en: {
    checkIn: { again: "Already checked in. It was not sent again.", toDo: "To check in" },
    checkOut: {
      finishing: "Finishing the last scans…",
      earlier: "Scanned for the previous patron",
    },
    countUse: {
      chooseEach: "Scans with this barcode: %{scans}. Choose an item for each.",
      addOne: "Add one use",
      leave: "Leave the count",
    },
    paging: { takeBack: "Take back" },
    problem: {
      countUnknown:
        "The reply was lost, so it is unknown whether this use was counted. The count was %{before} and is now %{now}.",
      lentSincePaged: "This copy has been lent since it was listed. Its loan was not ended.",
      inTransitMeanwhile: "This copy is already in transit, so it was not checked in.",
      onHoldShelfMeanwhile: "This copy is already on the hold shelf, so it was not checked in.",
      notLent: "The reply was lost, and the item is not checked out. Scan it again.",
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
