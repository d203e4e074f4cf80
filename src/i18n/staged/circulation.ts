export const codes = [] as const;

export const texts = {
  en: {
    problem: {
      mayBeSent: "The server may have this already. Retry to finish it, or remove it all the same.",
    },
  },
  ca: {
    problem: {
      mayBeSent:
        "Pot ser que el servidor ja ho tingui. Reintenta-ho per acabar-ho o treu-ho igualment.",
    },
  },
  es: {
    problem: {
      mayBeSent:
        "Puede que el servidor ya lo tenga. Reinténtalo para terminarlo o quítalo de todos modos.",
    },
  },
  fr: {
    problem: {
      mayBeSent:
        "Le serveur a peut-être déjà reçu cette tâche. Réessayez pour la terminer, ou retirez-la quand même.",
    },
  },
  "fr-CA": {},
  fi: {
    problem: {
      mayBeSent:
        "Työ voi jo olla palvelimella. Vie se loppuun yrittämällä uudelleen tai poista se silti.",
    },
  },
  pl: {
    problem: { mayBeSent: "Serwer mógł już to przyjąć. Ponów, aby dokończyć, albo usuń mimo to." },
  },
  et: {
    problem: {
      mayBeSent: "See võib juba serveris olla. Lõpetamiseks proovi uuesti või eemalda see siiski.",
    },
  },
  sv: {
    problem: {
      mayBeSent:
        "Servern kan redan ha fått jobbet. Försök igen för att slutföra det, eller ta bort det ändå.",
    },
  },
};
