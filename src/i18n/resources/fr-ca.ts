import type { Resource } from "@/i18n/resource";
import { fr } from "@/i18n/resources/fr";

// Canada has its own library terms, and sets no space before a question mark.
export const frCA: Resource = {
  ...fr,
  common: {
    ...fr.common,
    noBarcode: "Sans code à barres",
  },
  start: {
    ...fr.start,
    crashed: "Cet écran a cessé de fonctionner. Vos listes et vos numérisations sont enregistrées.",
  },
  connect: {
    ...fr.connect,
    intro: "Numérisez, vérifiez et comptez les exemplaires en rayon.",
    username: "Nom d’utilisateur (personnel)",
  },
  home: {
    ...fr.home,
    inventory: "Inventaire",
    continueList: "Continuer à numériser",
    noRecent: "Touchez Nouvelle liste pour commencer à numériser.",
    scansWaiting: {
      one: "%{count} numérisation en attente",
      other: "%{count} numérisations en attente",
    },
    attention: {
      one: "%{count} numérisation à vérifier",
      other: "%{count} numérisations à vérifier",
    },
  },
  lists: {
    ...fr.lists,
    empty: "Aucune liste. Touchez + pour numériser des exemplaires.",
    create: "Créer et numériser",
    deleteTitle: "Supprimer «\u00a0%{name}\u00a0»?",
    deleteBody:
      "La liste est supprimée de cet appareil avec ses numérisations. Rien ne change dans le SIGB.",
    scanned: "Numérisée",
    inventory: "Inventaire",
    proposedName: "Numérisations du %{date}",
    showScans: "Afficher les numérisations",
    deleteInventoryBody:
      "L’inventaire est supprimé de cet appareil avec ses numérisations, son résultat et les dates d’inventaire encore en attente. Les dates envoyées restent dans le SIGB.",
  },
  list: {
    ...fr.list,
    empty: "Aucun exemplaire. Touchez Numériser.",
    scanOrder: "Ordre de lecture",
    scanMore: "Numériser",
    checkedIn: "Retourné",
    after: "Numérisé après «\u00a0%{title}\u00a0»",
    atStart: "Numérisé au début de la liste",
    sharedBarcode: "Plusieurs exemplaires ont ce code à barres",
    deleteTitle: { one: "Supprimer %{count} entrée?", other: "Supprimer %{count} entrées?" },
    scansWaiting: {
      one: "%{count} numérisation est enregistrée et en attente.",
      other: "%{count} numérisations sont enregistrées et en attente.",
    },
    notIncluded: {
      one: "%{count} numérisation est encore en attente et n’est pas incluse.",
      other: "%{count} numérisations sont encore en attente et ne sont pas incluses.",
    },
    restartTitle: "Recommencer la recherche?",
    patronCard: "Carte d’usager",
    dismissed: { one: "%{count} numérisation ignorée.", other: "%{count} numérisations ignorées." },
    undoScansBody:
      "Les numérisations sont annulées\u00a0: les exemplaires ne comptent plus dans le résultat de l’inventaire, et leurs dates d’inventaire en attente sont retirées.",
  },
  scanner: {
    ...fr.scanner,
    field: "Code à barres",
    submit: "Valider le code à barres",
    ready: "Présentez un code à barres à la caméra ou saisissez-le.",
    readyTyping: "Saisissez un code à barres ou utilisez un numériseur à main.",
    latest: "Dernières numérisations",
    openScans: "Numérisations à terminer",
    dismissAll: { one: "Écarter %{count} numérisation", other: "Écarter %{count} numérisations" },
  },
  routing: {
    ...fr.routing,
    holdTransit: "Réservé pour un usager\u00a0: en transit",
    holdTransitTo: "Réservé pour un usager\u00a0: transit vers %{place}",
    holdShelf: "Réservé pour un usager\u00a0: à placer sur l’étagère des réservations",
    stillOnLoan: "Toujours en prêt. Apportez-le au comptoir de prêt.",
  },
  checkIn: {
    ...fr.checkIn,
    empty: "Numérisez un exemplaire pour enregistrer son retour.",
    ready: {
      one: "%{count} exemplaire sera retourné.",
      other: "%{count} exemplaires seront retournés.",
    },
  },
  checkOut: {
    ...fr.checkOut,
    scanPatron: "Numérisez la carte de l’usager.",
    scanItems: "Numérisez les exemplaires à prêter.",
    due: "Échéance\u00a0: %{date}",
    noDueDate: "Prêt enregistré. La date d’échéance n’a pas pu être lue.",
    doubt: "Le dernier code à barres n’a pas été reconnu comme un exemplaire. À qui le tour?",
    samePatron: "Même usager",
    nextPatron: "Usager suivant",
    finishing: "Dernières numérisations en cours…",
    earlier: "Ces numérisations de l’usager précédent ont échoué.",
  },
  countUse: {
    ...fr.countUse,
    empty: "Numérisez un exemplaire pour compter une consultation.",
    againTitle: "Recompter cet exemplaire?",
    chooseEach:
      "Numérisations avec ce code à barres\u00a0: %{scans}. Choisissez un exemplaire pour chacune.",
  },
  paging: {
    ...fr.paging,
    chooseBranch: "Choisissez votre succursale",
    changeBranch: "Changer de succursale",
    scan: "Numériser",
    scanHint: "Numérisez un exemplaire de la liste des réservations.",
    chooseCopy: "Quel exemplaire avez-vous pris?",
  },
  sync: {
    ...fr.sync,
    lookUps: "Numérisations",
  },
  inventory: {
    ...fr.inventory,
    empty: "Aucun inventaire. Lancez-en un ci-dessous.",
    new: "Nouvel inventaire",
    start: "Lancer l’inventaire",
    whichColumn: "Quelle colonne contient les codes à barres?",
    counts: "Numérisés\u00a0: %{scanned}, attendus\u00a0: %{expected}",
    unknownLeftOut: {
      one: "%{count} code à barres inconnu du SIGB est exclu de la liste.",
      other: "%{count} codes à barres inconnus du SIGB sont exclus de la liste.",
    },
  },
  email: {
    ...fr.email,
    title: "Courriel",
    demoNote: "Dans la bibliothèque de démo, aucun courriel ne quitte réellement cet appareil.",
    noMailApp:
      "Aucune messagerie ne peut recevoir la liste ici. Enregistrez le fichier CSV et joignez-le vous-même à un courriel.",
    barcodeHeading: "Code à barres",
  },
  settings: {
    ...fr.settings,
    barcodeTypes: "Autres types de codes à barres",
    demoMailFails: "Échec des courriels",
    signOutTitle: "Vous déconnecter et supprimer vos données?",
  },
  file: {
    ...fr.file,
    help: "Crée une liste à partir d’un fichier CSV ou texte de codes à barres. Une liste partagée depuis cette application garde ses étoiles.",
    column: "Colonne des codes à barres",
    read: { one: "%{count} code à barres lu", other: "%{count} codes à barres lus" },
    accept: "Utiliser ces codes à barres",
  },
  share: {
    ...fr.share,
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
  item: {
    ...fr.item,
    due: "Échéance",
  },
  problem: {
    ...fr.problem,
    wrongLogin: "Identifiants incorrects\u00a0: vérifiez le nom d’utilisateur et le mot de passe.",
    barcodeEmpty: "Saisissez ou numérisez un code à barres.",
    barcodeTooLong: "Un code à barres compte au plus %{limit} caractères.",
    isbn: "Exemplaire introuvable. C’est un ISBN\u00a0: numérisez l’étiquette de la bibliothèque.",
    patronCard: "Cela ressemble à une carte d’usager. Elle n’a pas été conservée.",
    patronNotFound: "Usager introuvable",
    barcodeShared:
      "Plusieurs exemplaires ont ce code à barres. Apportez l’exemplaire au comptoir de prêt.",
    barcodeAbsent: "Cet exemplaire n’a pas de code à barres.",
    scanAgain: "Prêt non enregistré. Choisissez l’usager, puis numérisez de nouveau l’exemplaire.",
    fileHasNoBarcodes: "Aucun code à barres trouvé dans le fichier.",
    fileDigitsLost:
      "Ligne %{row}\u00a0: un tableur a converti le code à barres en nombre (%{value}) et ses chiffres sont perdus. Réexportez la liste avec la colonne des codes au format texte.",
    fileBadRow:
      "Ligne %{row}\u00a0: «\u00a0%{value}\u00a0» n’est pas un code à barres lisible. Corrigez la ligne et choisissez de nouveau le fichier.",
    recipientsTooMany: "Un courriel peut avoir au plus %{limit} destinataires.",
    notLent:
      "La réponse s’est perdue et le prêt n’est pas enregistré. Numérisez de nouveau l’exemplaire.",
    inventoryMove:
      "Seules les numérisations modifient un inventaire\u00a0: aucune entrée ne peut y être déplacée ni en sortir.",
    patronCardUnchecked:
      "Cela ressemble à une carte d’usager et n’a pas été conservé. Si c’est un exemplaire, numérisez-le de nouveau une fois en ligne.",
  },
};
