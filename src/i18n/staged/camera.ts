export const codes = [] as const;

export const texts = {
  en: { scanner: { bookBefore: "Book before: %{book} · %{place}" } },
  ca: { scanner: { bookBefore: "Exemplar anterior: %{book} · %{place}" } },
  es: { scanner: { bookBefore: "Ejemplar anterior: %{book} · %{place}" } },
  fr: { scanner: { bookBefore: "Exemplaire précédent\u00a0: %{book} · %{place}" } },
  "fr-CA": {},
  fi: { scanner: { bookBefore: "Edellinen nide: %{book} · %{place}" } },
  pl: { scanner: { bookBefore: "Poprzedni egzemplarz: %{book} · %{place}" } },
  et: { scanner: { bookBefore: "Eelmine eksemplar: %{book} · %{place}" } },
  sv: { scanner: { bookBefore: "Föregående exemplar: %{book} · %{place}" } },
};
