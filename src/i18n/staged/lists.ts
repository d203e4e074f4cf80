export const codes = [] as const;

export const texts = {
  en: { settings: { signOutUnsent: "Waiting work that will be deleted:" } },
  ca: { settings: { signOutUnsent: "Tasques en espera que se suprimiran:" } },
  es: { settings: { signOutUnsent: "Tareas en espera que se eliminarán:" } },
  fr: { settings: { signOutUnsent: "Tâches en attente qui seront supprimées\u00a0:" } },
  "fr-CA": {},
  fi: { settings: { signOutUnsent: "Odottavat työt, jotka poistetaan:" } },
  pl: { settings: { signOutUnsent: "Oczekujące zadania, które zostaną usunięte:" } },
  et: { settings: { signOutUnsent: "Ootel tööd, mis kustutatakse:" } },
  sv: { settings: { signOutUnsent: "Väntande jobb som raderas:" } },
};
