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
      earlier: "These scans failed for the previous patron.",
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
  ca: {
    checkIn: { again: "Ja s’ha retornat. No s’ha tornat a enviar.", toDo: "Per retornar" },
    checkOut: {
      finishing: "S’estan acabant els últims escanejos…",
      earlier: "Aquests escanejos de l’usuari anterior han fallat.",
    },
    countUse: {
      chooseEach: "Escanejos amb aquest codi de barres: %{scans}. Tria un exemplar per a cadascun.",
      addOne: "Afegeix un ús",
      leave: "Deixa el recompte",
    },
    paging: { takeBack: "Desfés" },
    problem: {
      countUnknown:
        "S’ha perdut la resposta i no se sap si aquest ús s’ha comptat. El recompte era %{before} i ara és %{now}.",
      lentSincePaged:
        "Aquest exemplar s’ha prestat després d’entrar a la llista. El préstec no s’ha finalitzat.",
      inTransitMeanwhile: "Aquest exemplar ja és en trànsit, així que no s’ha retornat.",
      onHoldShelfMeanwhile:
        "Aquest exemplar ja és al prestatge de reserves, així que no s’ha retornat.",
      notLent: "S’ha perdut la resposta i l’exemplar no s’ha prestat. Torna a escanejar-lo.",
    },
  },
  es: {
    checkIn: { again: "Ya está devuelto. No se ha enviado otra vez.", toDo: "Para devolver" },
    checkOut: {
      finishing: "Terminando los últimos escaneos…",
      earlier: "Estos escaneos del usuario anterior han fallado.",
    },
    countUse: {
      chooseEach: "Escaneos con este código de barras: %{scans}. Elige un ejemplar para cada uno.",
      addOne: "Añadir un uso",
      leave: "Dejar el recuento",
    },
    paging: { takeBack: "Deshacer" },
    problem: {
      countUnknown:
        "Se ha perdido la respuesta y no se sabe si este uso se ha contado. El recuento era %{before} y ahora es %{now}.",
      lentSincePaged:
        "Este ejemplar se ha prestado después de entrar en la lista. Su préstamo no se ha finalizado.",
      inTransitMeanwhile: "Este ejemplar ya está en tránsito, así que no se ha devuelto.",
      onHoldShelfMeanwhile:
        "Este ejemplar ya está en el estante de reservas, así que no se ha devuelto.",
      notLent: "Se ha perdido la respuesta y el ejemplar no está prestado. Vuelve a escanearlo.",
    },
  },
  fr: {
    checkIn: { again: "Retour déjà fait. Il n’a pas été renvoyé.", toDo: "Retours à faire" },
    checkOut: {
      finishing: "Derniers scans en cours…",
      earlier: "Ces scans du lecteur précédent ont échoué.",
    },
    countUse: {
      chooseEach:
        "Scans avec ce code-barres\u00a0: %{scans}. Choisissez un exemplaire pour chacun.",
      addOne: "Ajouter une consultation",
      leave: "Garder le total",
    },
    paging: { takeBack: "Annuler" },
    problem: {
      countUnknown:
        "La réponse s’est perdue et on ignore si cette consultation a été comptée. Le total était de %{before} et il est maintenant de %{now}.",
      lentSincePaged:
        "Cet exemplaire a été prêté depuis son ajout à la liste. Son prêt reste en cours.",
      inTransitMeanwhile: "Cet exemplaire est déjà en transit. Son retour n’a donc pas été fait.",
      onHoldShelfMeanwhile:
        "Cet exemplaire est déjà mis de côté. Son retour n’a donc pas été fait.",
      notLent:
        "La réponse s’est perdue et le prêt n’est pas enregistré. Scannez de nouveau l’exemplaire.",
    },
  },
  "fr-CA": {
    checkOut: {
      finishing: "Dernières numérisations en cours…",
      earlier: "Ces numérisations de l’usager précédent ont échoué.",
    },
    countUse: {
      chooseEach:
        "Numérisations avec ce code à barres\u00a0: %{scans}. Choisissez un exemplaire pour chacune.",
    },
    problem: {
      notLent:
        "La réponse s’est perdue et le prêt n’est pas enregistré. Numérisez de nouveau l’exemplaire.",
    },
  },
  fi: {
    checkIn: { again: "Jo palautettu. Palautusta ei lähetetty uudelleen.", toDo: "Palautettavat" },
    checkOut: {
      finishing: "Viimeisiä skannauksia käsitellään…",
      earlier: "Nämä edellisen asiakkaan skannaukset epäonnistuivat.",
    },
    countUse: {
      chooseEach: "Skannauksia tällä viivakoodilla: %{scans}. Valitse kullekin nide.",
      addOne: "Lisää käyttökerta",
      leave: "Jätä ennalleen",
    },
    paging: { takeBack: "Peru" },
    problem: {
      countUnknown:
        "Vastaus katosi, joten ei tiedetä, kirjautuiko tämä käyttökerta. Määrä oli %{before} ja on nyt %{now}.",
      lentSincePaged: "Tämä nide on lainattu listalle lisäämisen jälkeen. Lainaa ei päätetty.",
      inTransitMeanwhile: "Tämä nide on jo kuljetuksessa, joten sitä ei palautettu.",
      onHoldShelfMeanwhile: "Tämä nide on jo varaushyllyssä, joten sitä ei palautettu.",
      notLent: "Vastaus katosi, eikä nidettä ole lainattu. Skannaa se uudelleen.",
    },
  },
  pl: {
    checkIn: { again: "Już zwrócono. Zwrotu nie wysłano ponownie.", toDo: "Do zwrotu" },
    checkOut: {
      finishing: "Kończenie ostatnich skanów…",
      earlier: "Te skany poprzedniego czytelnika się nie powiodły.",
    },
    countUse: {
      chooseEach: "Skany z tym kodem kreskowym: %{scans}. Wybierz egzemplarz dla każdego z nich.",
      addOne: "Dodaj udostępnienie",
      leave: "Zostaw bez zmian",
    },
    paging: { takeBack: "Cofnij" },
    problem: {
      countUnknown:
        "Odpowiedź nie dotarła, więc nie wiadomo, czy to udostępnienie zliczono. Licznik wynosił %{before}, a teraz wynosi %{now}.",
      lentSincePaged:
        "Ten egzemplarz wypożyczono po dodaniu go do listy. Wypożyczenie nie zostało zakończone.",
      inTransitMeanwhile: "Ten egzemplarz jest już w drodze, więc go nie zwrócono.",
      onHoldShelfMeanwhile: "Ten egzemplarz czeka już na odbiór, więc go nie zwrócono.",
      notLent: "Odpowiedź nie dotarła, a egzemplarz nie jest wypożyczony. Zeskanuj go ponownie.",
    },
  },
  et: {
    checkIn: { again: "Juba tagastatud. Uuesti ei saadetud.", toDo: "Tagastatavad" },
    checkOut: {
      finishing: "Viimaste skannimiste lõpetamine…",
      earlier: "Need eelmise lugeja skannimised ebaõnnestusid.",
    },
    countUse: {
      chooseEach: "Skannimisi selle vöötkoodiga: %{scans}. Vali igaühele eksemplar.",
      addOne: "Lisa kasutuskord",
      leave: "Jäta muutmata",
    },
    paging: { takeBack: "Võta tagasi" },
    problem: {
      countUnknown:
        "Vastus läks kaduma, seega pole teada, kas see kasutuskord märgiti. Arv oli %{before} ja on nüüd %{now}.",
      lentSincePaged:
        "See eksemplar on pärast nimekirja lisamist välja laenutatud. Laenutust ei lõpetatud.",
      inTransitMeanwhile: "See eksemplar on juba teel, seega seda ei tagastatud.",
      onHoldShelfMeanwhile: "See eksemplar on juba ooteriiulil, seega seda ei tagastatud.",
      notLent: "Vastus läks kaduma ja eksemplar pole laenutatud. Skanni see uuesti.",
    },
  },
  sv: {
    checkIn: { again: "Redan återlämnat. Det skickades inte igen.", toDo: "Att återlämna" },
    checkOut: {
      finishing: "Slutför de sista skanningarna…",
      earlier: "De här skanningarna för föregående låntagare misslyckades.",
    },
    countUse: {
      chooseEach: "Skanningar med den här streckkoden: %{scans}. Välj ett exemplar för var och en.",
      addOne: "Lägg till en användning",
      leave: "Behåll antalet",
    },
    paging: { takeBack: "Ångra" },
    problem: {
      countUnknown:
        "Svaret gick förlorat, så det är okänt om användningen räknades. Antalet var %{before} och är nu %{now}.",
      lentSincePaged:
        "Exemplaret har lånats ut sedan det kom med på listan. Lånet avslutades inte.",
      inTransitMeanwhile: "Exemplaret är redan under transport, så det återlämnades inte.",
      onHoldShelfMeanwhile:
        "Exemplaret står redan på reservationshyllan, så det återlämnades inte.",
      notLent: "Svaret gick förlorat och exemplaret är inte utlånat. Skanna det igen.",
    },
  },
};
