export const codes = ["importEmpty", "fileStrayQuote"] as const;

export const texts = {
  en: {
    importing: {
      number: "No. %{id}",
      imported: { one: "%{count} item was imported.", other: "%{count} items were imported." },
      skipped: { one: "%{count} record was skipped:", other: "%{count} records were skipped:" },
      gone: "Deleted or unreadable",
      unreadable: "Unreadable",
      openList: "Open the list",
    },
    file: {
      tab: "File",
      help: "Makes a list from a CSV or text file of barcodes. A list that was shared from this app keeps its stars.",
      choose: "Choose a file",
      column: "Column with the barcodes",
      read: { one: "%{count} barcode read", other: "%{count} barcodes read" },
      unknown: {
        one: "%{count} is unknown to the library:",
        other: "%{count} are unknown to the library:",
      },
      shared: { one: "%{count} is on several items:", other: "%{count} are on several items:" },
      skipped: { one: "%{count} row skipped:", other: "%{count} rows skipped:" },
      row: "Row %{number}",
      repeated: "Repeats an earlier row",
      accept: "Use these barcodes",
    },
    problem: {
      importEmpty: "There is no item to import, so no list was made.",
      fileNotText: "That is not a text or CSV file. Save it as CSV and choose that file.",
      fileStrayQuote:
        "Row %{row}: a lone quotation mark at “%{value}” makes several rows read as one. Remove it and choose the file again.",
    },
    send: { holds: { one: "It holds %{count} item.", other: "It holds %{count} items." } },
    share: {
      title: "Share file",
      part: "Only %{shown} of %{total}",
      whole: { one: "The whole list: %{count} item", other: "The whole list: %{count} items" },
      unknownLeftOut: {
        one: "%{count} unknown barcode is not included.",
        other: "%{count} unknown barcodes are not included.",
      },
      unchosenLeftOut: {
        one: "%{count} scan has no item chosen and is not included.",
        other: "%{count} scans have no item chosen and are not included.",
      },
      unknownInCsv: {
        one: "%{count} unknown barcode is only in the CSV file.",
        other: "%{count} unknown barcodes are only in the CSV file.",
      },
      withoutBarcode: {
        one: "%{count} item without a barcode is only in the CSV file.",
        other: "%{count} items without a barcode are only in the CSV file.",
      },
      help: "The CSV file opens in a spreadsheet, and can be imported again with its stars. The plain file has one barcode a line.",
      csv: "CSV file",
      barcodes: "Barcodes only",
      authorHeading: "Author",
      statusHeading: "Status",
      starHeading: "Star",
      foundHeading: "Found",
    },
  },
  ca: {
    importing: {
      number: "Núm. %{id}",
      imported: {
        one: "S’ha importat %{count} exemplar.",
        other: "S’han importat %{count} exemplars.",
      },
      skipped: { one: "S’ha omès %{count} registre:", other: "S’han omès %{count} registres:" },
      gone: "Suprimit o il·legible",
      unreadable: "Il·legible",
      openList: "Obre la llista",
    },
    file: {
      tab: "Fitxer",
      help: "Crea una llista a partir d’un fitxer CSV o de text amb codis de barres. Una llista compartida des d’aquesta aplicació conserva els destacats.",
      choose: "Tria un fitxer",
      column: "Columna dels codis de barres",
      read: { one: "%{count} codi de barres llegit", other: "%{count} codis de barres llegits" },
      unknown: {
        one: "%{count} és desconegut per a la biblioteca:",
        other: "%{count} són desconeguts per a la biblioteca:",
      },
      shared: {
        one: "%{count} és en diversos exemplars:",
        other: "%{count} són en diversos exemplars:",
      },
      skipped: { one: "%{count} fila omesa:", other: "%{count} files omeses:" },
      row: "Fila %{number}",
      repeated: "Repeteix una fila anterior",
      accept: "Fes servir aquests codis",
    },
    problem: {
      importEmpty: "No hi ha cap exemplar per importar, i no s’ha creat cap llista.",
      fileNotText: "No és un fitxer de text ni CSV. Desa’l com a CSV i tria aquest fitxer.",
      fileStrayQuote:
        "Fila %{row}: unes cometes soltes a «%{value}» fan que diverses files es llegeixin com una de sola. Treu-les i torna a triar el fitxer.",
    },
    send: { holds: { one: "Conté %{count} exemplar.", other: "Conté %{count} exemplars." } },
    share: {
      title: "Comparteix un fitxer",
      part: "Només %{shown} de %{total}",
      whole: {
        one: "Tota la llista: %{count} exemplar",
        other: "Tota la llista: %{count} exemplars",
      },
      unknownLeftOut: {
        one: "%{count} codi de barres desconegut no s’inclou.",
        other: "%{count} codis de barres desconeguts no s’inclouen.",
      },
      unchosenLeftOut: {
        one: "%{count} lectura no té cap exemplar triat i no s’inclou.",
        other: "%{count} lectures no tenen cap exemplar triat i no s’inclouen.",
      },
      unknownInCsv: {
        one: "%{count} codi de barres desconegut només és al fitxer CSV.",
        other: "%{count} codis de barres desconeguts només són al fitxer CSV.",
      },
      withoutBarcode: {
        one: "%{count} exemplar sense codi de barres només és al fitxer CSV.",
        other: "%{count} exemplars sense codi de barres només són al fitxer CSV.",
      },
      help: "El fitxer CSV s’obre en un full de càlcul i es pot tornar a importar amb els destacats. L’altre fitxer té un codi de barres per línia.",
      csv: "Fitxer CSV",
      barcodes: "Només els codis",
      authorHeading: "Autor",
      statusHeading: "Estat",
      starHeading: "Estrella",
      foundHeading: "Trobat",
    },
  },
  es: {
    importing: {
      number: "N.º %{id}",
      imported: {
        one: "Se ha importado %{count} ejemplar.",
        other: "Se han importado %{count} ejemplares.",
      },
      skipped: {
        one: "Se ha omitido %{count} registro:",
        other: "Se han omitido %{count} registros:",
      },
      gone: "Eliminado o ilegible",
      unreadable: "Ilegible",
      openList: "Abrir la lista",
    },
    file: {
      tab: "Archivo",
      help: "Crea una lista a partir de un archivo CSV o de texto con códigos de barras. Una lista compartida desde esta aplicación conserva sus destacados.",
      choose: "Elegir un archivo",
      column: "Columna de los códigos de barras",
      read: { one: "%{count} código de barras leído", other: "%{count} códigos de barras leídos" },
      unknown: {
        one: "%{count} es desconocido para la biblioteca:",
        other: "%{count} son desconocidos para la biblioteca:",
      },
      shared: {
        one: "%{count} está en varios ejemplares:",
        other: "%{count} están en varios ejemplares:",
      },
      skipped: { one: "%{count} fila omitida:", other: "%{count} filas omitidas:" },
      row: "Fila %{number}",
      repeated: "Repite una fila anterior",
      accept: "Usar estos códigos",
    },
    problem: {
      importEmpty: "No hay ningún ejemplar que importar, así que no se ha creado ninguna lista.",
      fileNotText: "No es un archivo de texto ni CSV. Guárdalo como CSV y elige ese archivo.",
      fileStrayQuote:
        "Fila %{row}: unas comillas sueltas en «%{value}» hacen que varias filas se lean como una sola. Quítalas y vuelve a elegir el archivo.",
    },
    send: { holds: { one: "Contiene %{count} ejemplar.", other: "Contiene %{count} ejemplares." } },
    share: {
      title: "Compartir archivo",
      part: "Solo %{shown} de %{total}",
      whole: {
        one: "Toda la lista: %{count} ejemplar",
        other: "Toda la lista: %{count} ejemplares",
      },
      unknownLeftOut: {
        one: "%{count} código de barras desconocido no se incluye.",
        other: "%{count} códigos de barras desconocidos no se incluyen.",
      },
      unchosenLeftOut: {
        one: "%{count} lectura no tiene ejemplar elegido y no se incluye.",
        other: "%{count} lecturas no tienen ejemplar elegido y no se incluyen.",
      },
      unknownInCsv: {
        one: "%{count} código de barras desconocido solo está en el archivo CSV.",
        other: "%{count} códigos de barras desconocidos solo están en el archivo CSV.",
      },
      withoutBarcode: {
        one: "%{count} ejemplar sin código de barras solo está en el archivo CSV.",
        other: "%{count} ejemplares sin código de barras solo están en el archivo CSV.",
      },
      help: "El archivo CSV se abre en una hoja de cálculo y se puede volver a importar con sus destacados. El otro archivo tiene un código de barras por línea.",
      csv: "Archivo CSV",
      barcodes: "Solo los códigos",
      authorHeading: "Autor",
      statusHeading: "Estado",
      starHeading: "Estrella",
      foundHeading: "Encontrado",
    },
  },
  fr: {
    importing: {
      number: "N°\u00a0%{id}",
      imported: { one: "%{count} exemplaire importé.", other: "%{count} exemplaires importés." },
      skipped: { one: "%{count} notice ignorée\u00a0:", other: "%{count} notices ignorées\u00a0:" },
      gone: "Supprimée ou illisible",
      unreadable: "Illisible",
      openList: "Ouvrir la liste",
    },
    file: {
      tab: "Fichier",
      help: "Crée une liste à partir d’un fichier CSV ou texte de codes-barres. Une liste partagée depuis cette application garde ses étoiles.",
      choose: "Choisir un fichier",
      column: "Colonne des codes-barres",
      read: { one: "%{count} code-barres lu", other: "%{count} codes-barres lus" },
      unknown: {
        one: "%{count} est inconnu de la bibliothèque\u00a0:",
        other: "%{count} sont inconnus de la bibliothèque\u00a0:",
      },
      shared: {
        one: "%{count} figure sur plusieurs exemplaires\u00a0:",
        other: "%{count} figurent sur plusieurs exemplaires\u00a0:",
      },
      skipped: { one: "%{count} ligne ignorée\u00a0:", other: "%{count} lignes ignorées\u00a0:" },
      row: "Ligne %{number}",
      repeated: "Répète une ligne précédente",
      accept: "Utiliser ces codes-barres",
    },
    problem: {
      importEmpty: "Il n’y a aucun exemplaire à importer\u00a0: aucune liste n’a été créée.",
      fileNotText:
        "Ce n’est pas un fichier texte ou CSV. Enregistrez-le au format CSV et choisissez ce fichier.",
      fileStrayQuote:
        "Ligne %{row}\u00a0: un guillemet isolé à «\u00a0%{value}\u00a0» fait lire plusieurs lignes comme une seule. Retirez-le et choisissez de nouveau le fichier.",
    },
    send: {
      holds: {
        one: "Il contient %{count} exemplaire.",
        other: "Il contient %{count} exemplaires.",
      },
    },
    share: {
      title: "Partager un fichier",
      part: "Seulement %{shown} sur %{total}",
      whole: {
        one: "Toute la liste\u00a0: %{count} exemplaire",
        other: "Toute la liste\u00a0: %{count} exemplaires",
      },
      unknownLeftOut: {
        one: "%{count} code-barres inconnu n’est pas inclus.",
        other: "%{count} codes-barres inconnus ne sont pas inclus.",
      },
      unchosenLeftOut: {
        one: "%{count} scan sans exemplaire choisi n’est pas inclus.",
        other: "%{count} scans sans exemplaire choisi ne sont pas inclus.",
      },
      unknownInCsv: {
        one: "%{count} code-barres inconnu ne figure que dans le fichier CSV.",
        other: "%{count} codes-barres inconnus ne figurent que dans le fichier CSV.",
      },
      withoutBarcode: {
        one: "%{count} exemplaire sans code-barres ne figure que dans le fichier CSV.",
        other: "%{count} exemplaires sans code-barres ne figurent que dans le fichier CSV.",
      },
      help: "Le fichier CSV s’ouvre dans un tableur et peut être réimporté avec ses étoiles. L’autre fichier contient un code-barres par ligne.",
      csv: "Fichier CSV",
      barcodes: "Codes-barres seuls",
      authorHeading: "Auteur",
      statusHeading: "Statut",
      starHeading: "Étoile",
      foundHeading: "Trouvé",
    },
  },
  "fr-CA": {
    file: {
      help: "Crée une liste à partir d’un fichier CSV ou texte de codes à barres. Une liste partagée depuis cette application garde ses étoiles.",
      column: "Colonne des codes à barres",
      read: { one: "%{count} code à barres lu", other: "%{count} codes à barres lus" },
      accept: "Utiliser ces codes à barres",
    },
    share: {
      unknownLeftOut: {
        one: "%{count} code à barres inconnu n’est pas inclus.",
        other: "%{count} codes à barres inconnus ne sont pas inclus.",
      },
      unchosenLeftOut: {
        one: "%{count} numérisation sans exemplaire choisi n’est pas incluse.",
        other: "%{count} numérisations sans exemplaire choisi ne sont pas incluses.",
      },
      unknownInCsv: {
        one: "%{count} code à barres inconnu ne figure que dans le fichier CSV.",
        other: "%{count} codes à barres inconnus ne figurent que dans le fichier CSV.",
      },
      withoutBarcode: {
        one: "%{count} exemplaire sans code à barres ne figure que dans le fichier CSV.",
        other: "%{count} exemplaires sans code à barres ne figurent que dans le fichier CSV.",
      },
      help: "Le fichier CSV s’ouvre dans un tableur et peut être réimporté avec ses étoiles. L’autre fichier contient un code à barres par ligne.",
      barcodes: "Codes à barres seuls",
    },
  },
  fi: {
    importing: {
      number: "Nro %{id}",
      imported: { one: "Tuotiin %{count} nide.", other: "Tuotiin %{count} nidettä." },
      skipped: { one: "%{count} tietue ohitettiin:", other: "%{count} tietuetta ohitettiin:" },
      gone: "Poistettu tai lukukelvoton",
      unreadable: "Lukukelvoton",
      openList: "Avaa lista",
    },
    file: {
      tab: "Tiedosto",
      help: "Tekee listan viivakoodeja sisältävästä CSV- tai tekstitiedostosta. Tästä sovelluksesta jaettu lista säilyttää tähtensä.",
      choose: "Valitse tiedosto",
      column: "Viivakoodien sarake",
      read: { one: "%{count} viivakoodi luettu", other: "%{count} viivakoodia luettu" },
      unknown: {
        one: "%{count} on kirjastolle tuntematon:",
        other: "%{count} on kirjastolle tuntemattomia:",
      },
      shared: { one: "%{count} on usealla niteellä:", other: "%{count} on usealla niteellä:" },
      skipped: { one: "%{count} rivi ohitettu:", other: "%{count} riviä ohitettu:" },
      row: "Rivi %{number}",
      repeated: "Toistaa aiemman rivin",
      accept: "Käytä näitä viivakoodeja",
    },
    problem: {
      importEmpty: "Tuotavia niteitä ei ole, joten listaa ei luotu.",
      fileNotText:
        "Tämä ei ole teksti- eikä CSV-tiedosto. Tallenna se CSV-muodossa ja valitse se tiedosto.",
      fileStrayQuote:
        "Rivi %{row}: yksinäinen lainausmerkki kohdassa ”%{value}” yhdistää useita rivejä yhdeksi. Poista se ja valitse tiedosto uudelleen.",
    },
    send: { holds: { one: "Siinä on %{count} nide.", other: "Siinä on %{count} nidettä." } },
    share: {
      title: "Jaa tiedosto",
      part: "Vain %{shown}/%{total}",
      whole: { one: "Koko lista: %{count} nide", other: "Koko lista: %{count} nidettä" },
      unknownLeftOut: {
        one: "%{count} tuntematon viivakoodi ei ole mukana.",
        other: "%{count} tuntematonta viivakoodia ei ole mukana.",
      },
      unchosenLeftOut: {
        one: "%{count} skannaus ei ole mukana, koska nidettä ei ole valittu.",
        other: "%{count} skannausta ei ole mukana, koska nidettä ei ole valittu.",
      },
      unknownInCsv: {
        one: "%{count} tuntematon viivakoodi on vain CSV-tiedostossa.",
        other: "%{count} tuntematonta viivakoodia on vain CSV-tiedostossa.",
      },
      withoutBarcode: {
        one: "%{count} nide ilman viivakoodia on vain CSV-tiedostossa.",
        other: "%{count} nidettä ilman viivakoodia on vain CSV-tiedostossa.",
      },
      help: "CSV-tiedosto aukeaa taulukkolaskennassa, ja sen voi tuoda takaisin tähtineen. Toisessa tiedostossa on yksi viivakoodi rivillään.",
      csv: "CSV-tiedosto",
      barcodes: "Vain viivakoodit",
      authorHeading: "Tekijä",
      statusHeading: "Tila",
      starHeading: "Tähti",
      foundHeading: "Löytynyt",
    },
  },
  pl: {
    importing: {
      number: "Nr %{id}",
      imported: {
        one: "Zaimportowano %{count} egzemplarz.",
        few: "Zaimportowano %{count} egzemplarze.",
        many: "Zaimportowano %{count} egzemplarzy.",
        other: "Zaimportowano %{count} egzemplarza.",
      },
      skipped: {
        one: "Pominięto %{count} rekord:",
        few: "Pominięto %{count} rekordy:",
        many: "Pominięto %{count} rekordów:",
        other: "Pominięto %{count} rekordu:",
      },
      gone: "Usunięty lub nieczytelny",
      unreadable: "Nieczytelny",
      openList: "Otwórz listę",
    },
    file: {
      tab: "Plik",
      help: "Tworzy listę z pliku CSV lub tekstowego z kodami kreskowymi. Lista udostępniona z tej aplikacji zachowuje gwiazdki.",
      choose: "Wybierz plik",
      column: "Kolumna z kodami kreskowymi",
      read: {
        one: "Odczytano %{count} kod kreskowy",
        few: "Odczytano %{count} kody kreskowe",
        many: "Odczytano %{count} kodów kreskowych",
        other: "Odczytano %{count} kodu kreskowego",
      },
      unknown: {
        one: "%{count} jest nieznany bibliotece:",
        few: "%{count} są nieznane bibliotece:",
        many: "%{count} jest nieznanych bibliotece:",
        other: "%{count} jest nieznane bibliotece:",
      },
      shared: {
        one: "%{count} jest na kilku egzemplarzach:",
        few: "%{count} są na kilku egzemplarzach:",
        many: "%{count} jest na kilku egzemplarzach:",
        other: "%{count} jest na kilku egzemplarzach:",
      },
      skipped: {
        one: "Pominięto %{count} wiersz:",
        few: "Pominięto %{count} wiersze:",
        many: "Pominięto %{count} wierszy:",
        other: "Pominięto %{count} wiersza:",
      },
      row: "Wiersz %{number}",
      repeated: "Powtarza wcześniejszy wiersz",
      accept: "Użyj tych kodów",
    },
    problem: {
      importEmpty: "Nie ma egzemplarzy do zaimportowania, więc nie utworzono listy.",
      fileNotText: "To nie jest plik tekstowy ani CSV. Zapisz go jako CSV i wybierz ten plik.",
      fileStrayQuote:
        "Wiersz %{row}: pojedynczy cudzysłów przy „%{value}” łączy kilka wierszy w jeden. Usuń go i wybierz plik ponownie.",
    },
    send: {
      holds: {
        one: "Zawiera %{count} egzemplarz.",
        few: "Zawiera %{count} egzemplarze.",
        many: "Zawiera %{count} egzemplarzy.",
        other: "Zawiera %{count} egzemplarza.",
      },
    },
    share: {
      title: "Udostępnij plik",
      part: "Tylko %{shown} z %{total}",
      whole: {
        one: "Cała lista: %{count} egzemplarz",
        few: "Cała lista: %{count} egzemplarze",
        many: "Cała lista: %{count} egzemplarzy",
        other: "Cała lista: %{count} egzemplarza",
      },
      unknownLeftOut: {
        one: "Pominięto %{count} nieznany kod kreskowy.",
        few: "Pominięto %{count} nieznane kody kreskowe.",
        many: "Pominięto %{count} nieznanych kodów kreskowych.",
        other: "Pominięto %{count} nieznanego kodu kreskowego.",
      },
      unchosenLeftOut: {
        one: "Pominięto %{count} skan bez wybranego egzemplarza.",
        few: "Pominięto %{count} skany bez wybranego egzemplarza.",
        many: "Pominięto %{count} skanów bez wybranego egzemplarza.",
        other: "Pominięto %{count} skanu bez wybranego egzemplarza.",
      },
      unknownInCsv: {
        one: "%{count} nieznany kod kreskowy jest tylko w pliku CSV.",
        few: "%{count} nieznane kody kreskowe są tylko w pliku CSV.",
        many: "%{count} nieznanych kodów kreskowych jest tylko w pliku CSV.",
        other: "%{count} nieznanego kodu kreskowego jest tylko w pliku CSV.",
      },
      withoutBarcode: {
        one: "%{count} egzemplarz bez kodu kreskowego jest tylko w pliku CSV.",
        few: "%{count} egzemplarze bez kodu kreskowego są tylko w pliku CSV.",
        many: "%{count} egzemplarzy bez kodu kreskowego jest tylko w pliku CSV.",
        other: "%{count} egzemplarza bez kodu kreskowego jest tylko w pliku CSV.",
      },
      help: "Plik CSV otwiera się w arkuszu i można go ponownie zaimportować z gwiazdkami. Drugi plik ma po jednym kodzie kreskowym w wierszu.",
      csv: "Plik CSV",
      barcodes: "Tylko kody kreskowe",
      authorHeading: "Autor",
      statusHeading: "Stan",
      starHeading: "Gwiazdka",
      foundHeading: "Znaleziono",
    },
  },
  et: {
    importing: {
      number: "Nr %{id}",
      imported: { one: "Imporditi %{count} eksemplar.", other: "Imporditi %{count} eksemplari." },
      skipped: { one: "%{count} kirje jäeti vahele:", other: "%{count} kirjet jäeti vahele:" },
      gone: "Kustutatud või loetamatu",
      unreadable: "Loetamatu",
      openList: "Ava nimekiri",
    },
    file: {
      tab: "Fail",
      help: "Teeb nimekirja vöötkoodidega CSV- või tekstifailist. Sellest rakendusest jagatud nimekirja tärnid jäävad alles.",
      choose: "Vali fail",
      column: "Vöötkoodide veerg",
      read: { one: "Loeti %{count} vöötkood", other: "Loeti %{count} vöötkoodi" },
      unknown: {
        one: "%{count} on raamatukogule tundmatu:",
        other: "%{count} on raamatukogule tundmatud:",
      },
      shared: { one: "%{count} on mitmel eksemplaril:", other: "%{count} on mitmel eksemplaril:" },
      skipped: { one: "%{count} rida jäeti vahele:", other: "%{count} rida jäeti vahele:" },
      row: "Rida %{number}",
      repeated: "Kordab varasemat rida",
      accept: "Kasuta neid vöötkoode",
    },
    problem: {
      importEmpty: "Imporditavaid eksemplare ei ole, seega nimekirja ei loodud.",
      fileNotText: "See ei ole teksti- ega CSV-fail. Salvesta see CSV-vormingus ja vali see fail.",
      fileStrayQuote:
        "Rida %{row}: üksik jutumärk kohas „%{value}“ liidab mitu rida üheks. Eemalda see ja vali fail uuesti.",
    },
    send: {
      holds: { one: "Selles on %{count} eksemplar.", other: "Selles on %{count} eksemplari." },
    },
    share: {
      title: "Jaga faili",
      part: "Ainult %{shown}/%{total}",
      whole: {
        one: "Kogu nimekiri: %{count} eksemplar",
        other: "Kogu nimekiri: %{count} eksemplari",
      },
      unknownLeftOut: {
        one: "%{count} tundmatu vöötkood jääb välja.",
        other: "%{count} tundmatut vöötkoodi jääb välja.",
      },
      unchosenLeftOut: {
        one: "%{count} skannimine jääb välja, sest eksemplar on valimata.",
        other: "%{count} skannimist jääb välja, sest eksemplar on valimata.",
      },
      unknownInCsv: {
        one: "%{count} tundmatu vöötkood on ainult CSV-failis.",
        other: "%{count} tundmatut vöötkoodi on ainult CSV-failis.",
      },
      withoutBarcode: {
        one: "%{count} vöötkoodita eksemplar on ainult CSV-failis.",
        other: "%{count} vöötkoodita eksemplari on ainult CSV-failis.",
      },
      help: "CSV-fail avaneb tabelarvutuses ja selle saab koos tärnidega tagasi importida. Teises failis on igal real üks vöötkood.",
      csv: "CSV-fail",
      barcodes: "Ainult vöötkoodid",
      authorHeading: "Autor",
      statusHeading: "Olek",
      starHeading: "Tärn",
      foundHeading: "Leitud",
    },
  },
  sv: {
    importing: {
      number: "Nr %{id}",
      imported: {
        one: "%{count} exemplar importerades.",
        other: "%{count} exemplar importerades.",
      },
      skipped: { one: "%{count} post hoppades över:", other: "%{count} poster hoppades över:" },
      gone: "Raderad eller oläslig",
      unreadable: "Oläslig",
      openList: "Öppna listan",
    },
    file: {
      tab: "Fil",
      help: "Skapar en lista av en CSV- eller textfil med streckkoder. En lista som delats från den här appen behåller sina stjärnor.",
      choose: "Välj en fil",
      column: "Kolumn med streckkoderna",
      read: { one: "%{count} streckkod läst", other: "%{count} streckkoder lästa" },
      unknown: {
        one: "%{count} är okänd för biblioteket:",
        other: "%{count} är okända för biblioteket:",
      },
      shared: {
        one: "%{count} finns på flera exemplar:",
        other: "%{count} finns på flera exemplar:",
      },
      skipped: { one: "%{count} rad hoppades över:", other: "%{count} rader hoppades över:" },
      row: "Rad %{number}",
      repeated: "Upprepar en tidigare rad",
      accept: "Använd streckkoderna",
    },
    problem: {
      importEmpty: "Det finns inget exemplar att importera, så ingen lista skapades.",
      fileNotText: "Det är ingen text- eller CSV-fil. Spara den som CSV och välj den filen.",
      fileStrayQuote:
        "Rad %{row}: ett ensamt citattecken vid ”%{value}” gör att flera rader läses som en. Ta bort det och välj filen igen.",
    },
    send: {
      holds: {
        one: "Den innehåller %{count} exemplar.",
        other: "Den innehåller %{count} exemplar.",
      },
    },
    share: {
      title: "Dela fil",
      part: "Bara %{shown} av %{total}",
      whole: { one: "Hela listan: %{count} exemplar", other: "Hela listan: %{count} exemplar" },
      unknownLeftOut: {
        one: "%{count} okänd streckkod kommer inte med.",
        other: "%{count} okända streckkoder kommer inte med.",
      },
      unchosenLeftOut: {
        one: "%{count} skanning saknar valt exemplar och kommer inte med.",
        other: "%{count} skanningar saknar valt exemplar och kommer inte med.",
      },
      unknownInCsv: {
        one: "%{count} okänd streckkod finns bara i CSV-filen.",
        other: "%{count} okända streckkoder finns bara i CSV-filen.",
      },
      withoutBarcode: {
        one: "%{count} exemplar utan streckkod finns bara i CSV-filen.",
        other: "%{count} exemplar utan streckkod finns bara i CSV-filen.",
      },
      help: "CSV-filen öppnas i ett kalkylprogram och kan importeras igen med sina stjärnor. Den andra filen har en streckkod per rad.",
      csv: "CSV-fil",
      barcodes: "Bara streckkoder",
      authorHeading: "Författare",
      statusHeading: "Tillstånd",
      starHeading: "Stjärna",
      foundHeading: "Hittad",
    },
  },
};
