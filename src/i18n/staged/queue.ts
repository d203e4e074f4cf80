export const codes = ["beingSent", "mayBeSent"] as const;

export const texts = {
  en: {
    problem: {
      beingSent: "That was already on its way to the server, so it was not removed.",
      mayBeSent:
        "The reply was lost, so the server may have this already. Retry to finish it, or remove it all the same.",
    },
    sync: {
      replyLost: "The server's reply was lost. The app checks again by itself.",
      rateLimit: "The server asks for a pause. The rest follows by itself.",
      timeout: "The server takes too long to answer.",
    },
    connect: {
      signIn: "Your sign-in",
      changeServer: "Change server",
    },
    settings: {
      switchUserHelp: "Keeps your lists and the server's settings",
      switchUnsentTitle: "Some work is still waiting",
      switchUnsentBody: "It stays on this device, and is sent only when you sign in here again.",
      signOutHelp: "Deletes your data from this device",
      signOutDemoBody: "Your demo data is deleted from this device. To keep it, use Switch user.",
      versionUnknown: "The server did not say",
    },
  },
  ca: {
    problem: {
      beingSent: "Ja s’estava enviant al servidor i no s’ha tret.",
      mayBeSent:
        "S’ha perdut la resposta i pot ser que el servidor ja ho tingui. Reintenta-ho per acabar-ho o treu-ho igualment.",
    },
    sync: {
      replyLost: "S’ha perdut la resposta del servidor. L’aplicació ho tornarà a comprovar sola.",
      rateLimit: "El servidor demana una pausa. La resta s’enviarà sola.",
      timeout: "El servidor triga massa a respondre.",
    },
    connect: {
      signIn: "La teva sessió",
      changeServer: "Canvia de servidor",
    },
    settings: {
      switchUserHelp: "Conserva les teves llistes i la configuració del servidor",
      switchUnsentTitle: "Encara hi ha tasques en espera",
      switchUnsentBody:
        "Es queden en aquest dispositiu i només s’envien quan hi tornis a iniciar la sessió.",
      signOutHelp: "Suprimeix les teves dades d’aquest dispositiu",
      signOutDemoBody:
        "Les teves dades de prova se suprimeixen d’aquest dispositiu. Per conservar-les, fes servir Canvia d’usuari.",
      versionUnknown: "El servidor no l’ha indicada",
    },
  },
  es: {
    problem: {
      beingSent: "Ya se estaba enviando al servidor, así que no se ha quitado.",
      mayBeSent:
        "Se ha perdido la respuesta y puede que el servidor ya lo tenga. Reinténtalo para terminarlo o quítalo de todos modos.",
    },
    sync: {
      replyLost:
        "Se ha perdido la respuesta del servidor. La aplicación volverá a comprobarlo sola.",
      rateLimit: "El servidor pide una pausa. El resto se enviará solo.",
      timeout: "El servidor tarda demasiado en responder.",
    },
    connect: {
      signIn: "Tu sesión",
      changeServer: "Cambiar de servidor",
    },
    settings: {
      switchUserHelp: "Conserva tus listas y la configuración del servidor",
      switchUnsentTitle: "Aún hay tareas en espera",
      switchUnsentBody:
        "Se quedan en este dispositivo y solo se envían cuando vuelvas a iniciar sesión en él.",
      signOutHelp: "Elimina tus datos de este dispositivo",
      signOutDemoBody:
        "Tus datos de prueba se eliminan de este dispositivo. Para conservarlos, usa Cambiar de usuario.",
      versionUnknown: "El servidor no la ha indicado",
    },
  },
  fr: {
    problem: {
      beingSent: "L’envoi au serveur était déjà en cours. La tâche n’a pas été retirée.",
      mayBeSent:
        "La réponse s’est perdue et le serveur a peut-être déjà reçu cette tâche. Réessayez pour la terminer, ou retirez-la quand même.",
    },
    sync: {
      replyLost: "La réponse du serveur s’est perdue. L’application revérifie d’elle-même.",
      rateLimit: "Le serveur demande une pause. Le reste suivra automatiquement.",
      timeout: "Le serveur met trop de temps à répondre.",
    },
    connect: {
      signIn: "Votre session",
      changeServer: "Changer de serveur",
    },
    settings: {
      switchUserHelp: "Conserve vos listes et la configuration du serveur",
      switchUnsentTitle: "Des tâches sont encore en attente",
      switchUnsentBody:
        "Elles restent sur cet appareil et ne seront envoyées que lorsque vous vous y reconnecterez.",
      signOutHelp: "Supprime vos données de cet appareil",
      signOutDemoBody:
        "Vos données de démo sont supprimées de cet appareil. Pour les conserver, utilisez Changer d’utilisateur.",
      versionUnknown: "Non indiquée par le serveur",
    },
  },
  "fr-CA": {},
  fi: {
    problem: {
      beingSent: "Työ oli jo matkalla palvelimelle, joten sitä ei poistettu.",
      mayBeSent:
        "Vastaus katosi, joten työ voi jo olla palvelimella. Vie se loppuun yrittämällä uudelleen tai poista se silti.",
    },
    sync: {
      replyLost: "Palvelimen vastaus katosi. Sovellus tarkistaa asian itse uudelleen.",
      rateLimit: "Palvelin pyytää taukoa. Loput lähtevät itsestään.",
      timeout: "Palvelimen vastaus viipyy liian kauan.",
    },
    connect: {
      signIn: "Kirjautuminen",
      changeServer: "Vaihda palvelinta",
    },
    settings: {
      switchUserHelp: "Säilyttää listasi ja palvelimen asetukset",
      switchUnsentTitle: "Töitä odottaa vielä",
      switchUnsentBody:
        "Ne säilyvät tällä laitteella ja lähetetään vasta, kun kirjaudut sille uudelleen.",
      signOutHelp: "Poistaa tietosi tältä laitteelta",
      signOutDemoBody:
        "Demotietosi poistetaan tältä laitteelta. Jos haluat säilyttää ne, valitse Vaihda käyttäjää.",
      versionUnknown: "Palvelin ei ilmoittanut",
    },
  },
  pl: {
    problem: {
      beingSent: "To zadanie było już wysyłane na serwer, więc nie zostało usunięte.",
      mayBeSent:
        "Odpowiedź nie dotarła, więc serwer mógł już to przyjąć. Ponów, aby dokończyć, albo usuń mimo to.",
    },
    sync: {
      replyLost: "Odpowiedź serwera nie dotarła. Aplikacja sama sprawdzi to ponownie.",
      rateLimit: "Serwer prosi o przerwę. Reszta zostanie wysłana automatycznie.",
      timeout: "Serwer zbyt długo nie odpowiada.",
    },
    connect: {
      signIn: "Twoje konto",
      changeServer: "Zmień serwer",
    },
    settings: {
      switchUserHelp: "Zachowuje Twoje listy i ustawienia serwera",
      switchUnsentTitle: "Część zadań nadal czeka",
      switchUnsentBody:
        "Zostaną na tym urządzeniu i będą wysłane dopiero wtedy, gdy znów się na nim zalogujesz.",
      signOutHelp: "Usuwa Twoje dane z tego urządzenia",
      signOutDemoBody:
        "Twoje dane demo zostaną usunięte z tego urządzenia. Aby je zachować, wybierz Zmień użytkownika.",
      versionUnknown: "Serwer jej nie podał",
    },
  },
  et: {
    problem: {
      beingSent: "See oli juba teel serverisse, seega seda ei eemaldatud.",
      mayBeSent:
        "Vastus läks kaduma, seega võib see juba serveris olla. Lõpetamiseks proovi uuesti või eemalda see siiski.",
    },
    sync: {
      replyLost: "Serveri vastus läks kaduma. Rakendus kontrollib ise uuesti.",
      rateLimit: "Server palub pausi. Ülejäänu saadetakse ise.",
      timeout: "Serveri vastus viibib liiga kaua.",
    },
    connect: {
      signIn: "Sinu konto",
      changeServer: "Vaheta serverit",
    },
    settings: {
      switchUserHelp: "Säilitab sinu nimekirjad ja serveri seaded",
      switchUnsentTitle: "Osa töid on veel ootel",
      switchUnsentBody:
        "Need jäävad sellesse seadmesse ja saadetakse alles siis, kui siin uuesti sisse logid.",
      signOutHelp: "Kustutab sinu andmed sellest seadmest",
      signOutDemoBody:
        "Sinu demoandmed kustutatakse sellest seadmest. Nende säilitamiseks vali Vaheta kasutajat.",
      versionUnknown: "Server ei teatanud",
    },
  },
  sv: {
    problem: {
      beingSent: "Jobbet var redan på väg till servern och togs därför inte bort.",
      mayBeSent:
        "Svaret gick förlorat, så servern kan redan ha fått jobbet. Försök igen för att slutföra det, eller ta bort det ändå.",
    },
    sync: {
      replyLost: "Serverns svar gick förlorat. Appen kontrollerar igen av sig själv.",
      rateLimit: "Servern ber om en paus. Resten skickas av sig självt.",
      timeout: "Servern svarar för långsamt.",
    },
    connect: {
      signIn: "Din inloggning",
      changeServer: "Byt server",
    },
    settings: {
      switchUserHelp: "Behåller dina listor och serverns inställningar",
      switchUnsentTitle: "Några jobb väntar fortfarande",
      switchUnsentBody: "De ligger kvar på enheten och skickas först när du loggar in här igen.",
      signOutHelp: "Raderar dina data från enheten",
      signOutDemoBody:
        "Dina demodata raderas från enheten. Välj Byt användare om du vill behålla dem.",
      versionUnknown: "Servern angav ingen",
    },
  },
};
