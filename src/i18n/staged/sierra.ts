export const codes = ["redirected", "redirectedUnseen", "certificateRefused"] as const;

export const texts = {
  en: {
    routing: { unread: "Checked in. Where it goes could not be read." },
    problem: {
      versionUnsupported:
        "Server version not supported: it runs Sierra %{version}, and the app needs %{needed} or later.",
      redirected:
        "That address redirects to %{host}. If that is your library's server, type it instead.",
      redirectedUnseen:
        "That address redirects to another. Open it in a new tab, and type the address where you land.",
      certificateRefused:
        "This device does not trust the server's certificate. Check the address, the device's date and whether the Wi-Fi wants you to log in, or ask your administrator.",
    },
  },
  ca: {
    routing: { unread: "Retornat. No s’ha pogut llegir on ha d’anar." },
    problem: {
      versionUnsupported:
        "Versió del servidor no compatible: té Sierra %{version} i l’aplicació necessita la %{needed} o posterior.",
      redirected:
        "Aquesta adreça redirigeix a %{host}. Si és el servidor de la teva biblioteca, escriu aquesta altra.",
      redirectedUnseen:
        "Aquesta adreça redirigeix a una altra. Obre-la en una pestanya nova i escriu l’adreça on arribis.",
      certificateRefused:
        "Aquest dispositiu no confia en el certificat del servidor. Comprova l’adreça, la data del dispositiu i si la wifi demana iniciar la sessió, o consulta l’administrador.",
    },
  },
  es: {
    routing: { unread: "Devuelto. No se pudo leer adónde debe ir." },
    problem: {
      versionUnsupported:
        "Versión del servidor no compatible: tiene Sierra %{version} y la aplicación necesita la %{needed} o posterior.",
      redirected:
        "Esa dirección redirige a %{host}. Si es el servidor de tu biblioteca, escribe esa otra.",
      redirectedUnseen:
        "Esa dirección redirige a otra. Ábrela en una pestaña nueva y escribe la dirección a la que llegues.",
      certificateRefused:
        "Este dispositivo no confía en el certificado del servidor. Comprueba la dirección, la fecha del dispositivo y si la wifi pide iniciar sesión, o consulta al administrador.",
    },
  },
  fr: {
    routing: { unread: "Retour enregistré. Sa destination n’a pas pu être lue." },
    problem: {
      versionUnsupported:
        "Version du serveur non prise en charge\u00a0: il utilise Sierra %{version}, et l’application exige au moins la version %{needed}.",
      redirected:
        "Cette adresse redirige vers %{host}. Si c’est le serveur de votre bibliothèque, saisissez plutôt celle-là.",
      redirectedUnseen:
        "Cette adresse redirige vers une autre. Ouvrez-la dans un nouvel onglet et saisissez l’adresse d’arrivée.",
      certificateRefused:
        "Cet appareil ne fait pas confiance au certificat du serveur. Vérifiez l’adresse, la date de l’appareil et si le Wi-Fi demande de vous identifier, ou contactez votre administrateur.",
    },
  },
  "fr-CA": {},
  fi: {
    routing: { unread: "Palautettu. Niteen määränpäätä ei voitu lukea." },
    problem: {
      versionUnsupported:
        "Palvelimen versiota ei tueta: siinä on Sierra %{version}, ja sovellus vaatii vähintään version %{needed}.",
      redirected:
        "Osoite ohjaa osoitteeseen %{host}. Jos se on kirjastosi palvelin, kirjoita se tämän tilalle.",
      redirectedUnseen:
        "Osoite ohjaa toiseen osoitteeseen. Avaa se uudessa välilehdessä ja kirjoita osoite, johon päädyt.",
      certificateRefused:
        "Laite ei luota palvelimen varmenteeseen. Tarkista osoite, laitteen päivämäärä ja se, vaatiiko Wi-Fi kirjautumista, tai kysy pääkäyttäjältä.",
    },
  },
  pl: {
    routing: { unread: "Zwrócono. Nie udało się odczytać, dokąd ma trafić." },
    problem: {
      versionUnsupported:
        "Nieobsługiwana wersja serwera: działa na nim Sierra %{version}, a aplikacja wymaga wersji %{needed} lub nowszej.",
      redirected:
        "Ten adres przekierowuje do %{host}. Jeśli to serwer Twojej biblioteki, wpisz tamten adres.",
      redirectedUnseen:
        "Ten adres przekierowuje pod inny. Otwórz go w nowej karcie i wpisz adres, pod który trafisz.",
      certificateRefused:
        "To urządzenie nie ufa certyfikatowi serwera. Sprawdź adres, datę w urządzeniu i czy Wi-Fi nie wymaga logowania, albo zapytaj administratora.",
    },
  },
  et: {
    routing: { unread: "Tagastatud. Sihtkohta ei õnnestunud lugeda." },
    problem: {
      versionUnsupported:
        "Serveri versiooni ei toetata: seal on Sierra %{version}, kuid rakendus vajab vähemalt versiooni %{needed}.",
      redirected:
        "See aadress suunab aadressile %{host}. Kui see on sinu raamatukogu server, sisesta hoopis see.",
      redirectedUnseen:
        "See aadress suunab teisele aadressile. Ava see uuel vahekaardil ja sisesta aadress, kuhu jõuad.",
      certificateRefused:
        "See seade ei usalda serveri sertifikaati. Kontrolli aadressi, seadme kuupäeva ja seda, kas WiFi nõuab sisselogimist, või küsi administraatorilt.",
    },
  },
  sv: {
    routing: { unread: "Återlämnat. Det gick inte att läsa vart det ska." },
    problem: {
      versionUnsupported:
        "Serverversionen stöds inte: servern kör Sierra %{version}, och appen kräver %{needed} eller senare.",
      redirected:
        "Adressen omdirigerar till %{host}. Om det är bibliotekets server, skriv den i stället.",
      redirectedUnseen:
        "Adressen omdirigerar till en annan. Öppna den i en ny flik och skriv adressen som du hamnar på.",
      certificateRefused:
        "Enheten litar inte på serverns certifikat. Kontrollera adressen, enhetens datum och om wifi-nätet kräver inloggning, eller fråga administratören.",
    },
  },
};
