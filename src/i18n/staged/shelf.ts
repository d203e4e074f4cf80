export const codes = ["nothingOnShelfList"] as const;

export const texts = {
  en: {
    inventory: {
      rangeHelp:
        "Leave both empty for the whole location. The last one includes its subdivisions, and numbers are read whole: 599 includes 599.9, and PR4 includes PR4 .A1 but not PR40.",
      expectedHelp:
        "Items that are on loan, in transit, on the hold shelf, billed, claimed returned, or lost and paid are not expected.",
      expected: {
        one: "%{count} item expected",
        other: "%{count} items expected",
      },
      sendDates: "Send dates",
      saveMissing: "Save as a list",
      unknownLeftOut: {
        one: "%{count} barcode that the library system does not know is left out of the list.",
        other: "%{count} barcodes that the library system does not know are left out of the list.",
      },
      toMove: {
        one: "%{count} book to move",
        other: "%{count} books to move",
      },
      datesFailed: {
        one: "%{count} inventory date was not sent",
        other: "%{count} inventory dates were not sent",
      },
    },
    problem: {
      nothingOnShelfList:
        "None of this file's items is expected on the shelf. Their statuses say that they are elsewhere.",
    },
  },
  ca: {
    inventory: {
      rangeHelp:
        "Deixa-les totes dues buides per a tota la localització. L’última inclou les seves subdivisions, i els números es llegeixen sencers: 599 inclou 599.9, i PR4 inclou PR4 .A1 però no PR40.",
      expectedHelp:
        "No s’esperen els exemplars en préstec, en trànsit, per recollir, facturats, declarats retornats o perduts i pagats.",
      expected: {
        one: "%{count} exemplar esperat",
        other: "%{count} exemplars esperats",
      },
      sendDates: "Envia les dates",
      saveMissing: "Desa com a llista",
      unknownLeftOut: {
        one: "%{count} codi de barres que el sistema de la biblioteca no coneix queda fora de la llista.",
        other:
          "%{count} codis de barres que el sistema de la biblioteca no coneix queden fora de la llista.",
      },
      toMove: {
        one: "%{count} llibre per moure",
        other: "%{count} llibres per moure",
      },
      datesFailed: {
        one: "%{count} data d’inventari no s’ha enviat",
        other: "%{count} dates d’inventari no s’han enviat",
      },
    },
    problem: {
      nothingOnShelfList:
        "No s’espera al prestatge cap exemplar d’aquest fitxer. Segons el seu estat, són en un altre lloc.",
    },
  },
  es: {
    inventory: {
      rangeHelp:
        "Deja ambas vacías para toda la ubicación. La última incluye sus subdivisiones, y los números se leen enteros: 599 incluye 599.9, y PR4 incluye PR4 .A1 pero no PR40.",
      expectedHelp:
        "No se esperan los ejemplares prestados, en tránsito, para recoger, facturados, declarados devueltos o perdidos y pagados.",
      expected: {
        one: "%{count} ejemplar esperado",
        other: "%{count} ejemplares esperados",
      },
      sendDates: "Enviar fechas",
      saveMissing: "Guardar como lista",
      unknownLeftOut: {
        one: "%{count} código de barras que el sistema de la biblioteca no conoce queda fuera de la lista.",
        other:
          "%{count} códigos de barras que el sistema de la biblioteca no conoce quedan fuera de la lista.",
      },
      toMove: {
        one: "%{count} libro por mover",
        other: "%{count} libros por mover",
      },
      datesFailed: {
        one: "%{count} fecha de inventario no se ha enviado",
        other: "%{count} fechas de inventario no se han enviado",
      },
    },
    problem: {
      nothingOnShelfList:
        "No se espera en el estante ningún ejemplar de este archivo. Según su estado, están en otro lugar.",
    },
  },
  fr: {
    inventory: {
      rangeHelp:
        "Laissez les deux champs vides pour toute la localisation. La dernière cote inclut ses subdivisions, et les nombres se lisent en entier\u00a0: 599 inclut 599.9, et PR4 inclut PR4 .A1 mais pas PR40.",
      expectedHelp:
        "Les exemplaires en prêt, en transit, mis de côté, facturés, déclarés rendus ou perdus et payés ne sont pas attendus.",
      expected: {
        one: "%{count} exemplaire attendu",
        other: "%{count} exemplaires attendus",
      },
      sendDates: "Envoyer les dates",
      saveMissing: "Enregistrer comme liste",
      unknownLeftOut: {
        one: "%{count} code-barres inconnu du SIGB est exclu de la liste.",
        other: "%{count} codes-barres inconnus du SIGB sont exclus de la liste.",
      },
      toMove: {
        one: "%{count} livre à déplacer",
        other: "%{count} livres à déplacer",
      },
      datesFailed: {
        one: "%{count} date d’inventaire n’a pas été envoyée",
        other: "%{count} dates d’inventaire n’ont pas été envoyées",
      },
    },
    problem: {
      nothingOnShelfList:
        "Aucun exemplaire de ce fichier n’est attendu en rayon. D’après leur statut, ils sont ailleurs.",
    },
  },
  "fr-CA": {
    inventory: {
      unknownLeftOut: {
        one: "%{count} code à barres inconnu du SIGB est exclu de la liste.",
        other: "%{count} codes à barres inconnus du SIGB sont exclus de la liste.",
      },
    },
  },
  fi: {
    inventory: {
      rangeHelp:
        "Jätä molemmat tyhjiksi, jos inventoit koko sijainnin. Viimeinen kattaa alaluokkansa, ja luvut luetaan kokonaisina: 599 kattaa signumin 599.9 ja PR4 signumin PR4 .A1, mutta ei signumia PR40.",
      expectedHelp:
        "Lainassa, kuljetuksessa tai varaushyllyssä olevia niteitä ei odoteta hyllyyn, ei myöskään laskutettuja, palautetuksi ilmoitettuja eikä kadonneita ja korvattuja.",
      expected: {
        one: "%{count} odotettu nide",
        other: "%{count} odotettua nidettä",
      },
      sendDates: "Lähetä päivät",
      saveMissing: "Tallenna listaksi",
      unknownLeftOut: {
        one: "%{count} viivakoodi, jota kirjastojärjestelmä ei tunne, jää pois listasta.",
        other: "%{count} viivakoodia, joita kirjastojärjestelmä ei tunne, jää pois listasta.",
      },
      toMove: {
        one: "%{count} siirrettävä kirja",
        other: "%{count} siirrettävää kirjaa",
      },
      datesFailed: {
        one: "%{count} inventointipäivä jäi lähettämättä",
        other: "%{count} inventointipäivää jäi lähettämättä",
      },
    },
    problem: {
      nothingOnShelfList:
        "Yhdenkään tiedoston niteen ei pitäisi olla hyllyssä. Tilansa mukaan ne ovat muualla.",
    },
  },
  pl: {
    inventory: {
      rangeHelp:
        "Zostaw oba pola puste, aby objąć całą lokalizację. Ostatnia sygnatura obejmuje swoje poddziały, a liczby czyta się w całości: 599 obejmuje 599.9, a PR4 obejmuje PR4 .A1, ale nie PR40.",
      expectedHelp:
        "Nie są oczekiwane egzemplarze wypożyczone, w drodze, do odbioru, z wystawionym rachunkiem, zgłoszone jako zwrócone ani zagubione i opłacone.",
      expected: {
        one: "%{count} oczekiwany egzemplarz",
        few: "%{count} oczekiwane egzemplarze",
        many: "%{count} oczekiwanych egzemplarzy",
        other: "%{count} oczekiwanego egzemplarza",
      },
      sendDates: "Wyślij daty",
      saveMissing: "Zapisz jako listę",
      unknownLeftOut: {
        one: "Lista pominie %{count} kod kreskowy nieznany systemowi bibliotecznemu.",
        few: "Lista pominie %{count} kody kreskowe nieznane systemowi bibliotecznemu.",
        many: "Lista pominie %{count} kodów kreskowych nieznanych systemowi bibliotecznemu.",
        other: "Lista pominie %{count} kodu kreskowego nieznanego systemowi bibliotecznemu.",
      },
      toMove: {
        one: "%{count} książka do przestawienia",
        few: "%{count} książki do przestawienia",
        many: "%{count} książek do przestawienia",
        other: "%{count} książki do przestawienia",
      },
      datesFailed: {
        one: "Nie wysłano %{count} daty skontrum",
        few: "Nie wysłano %{count} dat skontrum",
        many: "Nie wysłano %{count} dat skontrum",
        other: "Nie wysłano %{count} daty skontrum",
      },
    },
    problem: {
      nothingOnShelfList:
        "Żaden egzemplarz z tego pliku nie powinien stać na półce. Według statusów są gdzie indziej.",
    },
  },
  et: {
    inventory: {
      rangeHelp:
        "Kogu asukoha jaoks jäta mõlemad tühjaks. Viimane hõlmab oma alajaotusi ja arve loetakse tervikuna: 599 hõlmab kohaviita 599.9 ning PR4 kohaviita PR4 .A1, kuid mitte PR40.",
      expectedHelp:
        "Riiulisse ei oodata eksemplare, mis on laenutatud, teel, ooteriiulil, arvega nõutud, väidetavalt tagastatud või kadunud ja tasutud.",
      expected: {
        one: "%{count} oodatud eksemplar",
        other: "%{count} oodatud eksemplari",
      },
      sendDates: "Saada kuupäevad",
      saveMissing: "Salvesta nimekirjana",
      unknownLeftOut: {
        one: "%{count} vöötkood, mida raamatukogusüsteem ei tunne, jääb nimekirjast välja.",
        other: "%{count} vöötkoodi, mida raamatukogusüsteem ei tunne, jääb nimekirjast välja.",
      },
      toMove: {
        one: "%{count} raamat vaja ümber tõsta",
        other: "%{count} raamatut vaja ümber tõsta",
      },
      datesFailed: {
        one: "%{count} inventuuri kuupäev jäi saatmata",
        other: "%{count} inventuuri kuupäeva jäi saatmata",
      },
    },
    problem: {
      nothingOnShelfList:
        "Ükski selle faili eksemplar ei peaks riiulis olema. Oleku järgi on need mujal.",
    },
  },
  sv: {
    inventory: {
      rangeHelp:
        "Lämna båda tomma för hela placeringen. Den sista omfattar sina underavdelningar, och tal läses hela: 599 omfattar 599.9, och PR4 omfattar PR4 .A1 men inte PR40.",
      expectedHelp:
        "Exemplar som är utlånade, under transport, att hämta, fakturerade, uppges återlämnade eller är förkomna och betalda väntas inte.",
      expected: {
        one: "%{count} väntat exemplar",
        other: "%{count} väntade exemplar",
      },
      sendDates: "Skicka datum",
      saveMissing: "Spara som lista",
      unknownLeftOut: {
        one: "%{count} streckkod som bibliotekssystemet inte känner till kommer inte med i listan.",
        other:
          "%{count} streckkoder som bibliotekssystemet inte känner till kommer inte med i listan.",
      },
      toMove: {
        one: "%{count} bok att flytta",
        other: "%{count} böcker att flytta",
      },
      datesFailed: {
        one: "%{count} inventeringsdatum skickades inte",
        other: "%{count} inventeringsdatum skickades inte",
      },
    },
    problem: {
      nothingOnShelfList:
        "Inget av filens exemplar väntas stå på hyllan. Enligt sin status finns de någon annanstans.",
    },
  },
};
