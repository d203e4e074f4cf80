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
  },
  lists: {
    ...fr.lists,
    empty: "Aucune liste. Touchez + pour numériser des exemplaires.",
    create: "Créer et numériser",
    deleteTitle: "Supprimer « %{name} »?",
    deleteBody:
      "La liste est supprimée de cet appareil avec ses numérisations. Rien ne change dans le SIGB.",
    scanned: "Numérisée",
    inventory: "Inventaire",
  },
  list: {
    ...fr.list,
    empty: "Aucun exemplaire. Touchez Numériser.",
    scanOrder: "Ordre de lecture",
    scanMore: "Numériser",
    checkedIn: "Retourné",
    after: "Numérisé après « %{title} »",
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
  },
  scanner: {
    ...fr.scanner,
    field: "Code à barres",
    submit: "Valider le code à barres",
    ready: "Présentez un code à barres à la caméra ou saisissez-le.",
  },
  routing: {
    ...fr.routing,
    holdTransit: "Réservé pour un usager : en transit",
    holdTransitTo: "Réservé pour un usager : transit vers %{place}",
    holdShelf: "Réservé pour un usager : à placer sur l’étagère des réservations",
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
    due: "Échéance : %{date}",
    noDueDate: "Prêt enregistré. La date d’échéance n’a pas pu être lue.",
    doubt: "Le dernier code à barres n’a pas été reconnu comme un exemplaire. À qui le tour?",
    samePatron: "Même usager",
    nextPatron: "Usager suivant",
  },
  countUse: {
    ...fr.countUse,
    empty: "Numérisez un exemplaire pour compter une consultation.",
    againTitle: "Recompter cet exemplaire?",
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
    counts: "Numérisés : %{scanned}, attendus : %{expected}",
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
  problem: {
    ...fr.problem,
    wrongLogin: "Identifiants incorrects : vérifiez le nom d’utilisateur et le mot de passe.",
    barcodeEmpty: "Saisissez ou numérisez un code à barres.",
    barcodeTooLong: "Un code à barres compte au plus %{limit} caractères.",
    isbn: "Exemplaire introuvable. C’est un ISBN : numérisez l’étiquette de la bibliothèque.",
    patronCard: "Cela ressemble à une carte d’usager. Elle n’a pas été conservée.",
    patronNotFound: "Usager introuvable",
    barcodeShared:
      "Plusieurs exemplaires ont ce code à barres. Apportez l’exemplaire au comptoir de prêt.",
    barcodeAbsent: "Cet exemplaire n’a pas de code à barres.",
    scanAgain: "Prêt non enregistré. Choisissez l’usager, puis numérisez de nouveau l’exemplaire.",
    fileHasNoBarcodes: "Aucun code à barres trouvé dans le fichier.",
    fileDigitsLost:
      "Ligne %{row} : un tableur a converti le code à barres en nombre (%{value}) et ses chiffres sont perdus. Réexportez la liste avec la colonne des codes au format texte.",
    fileBadRow:
      "Ligne %{row} : « %{value} » n’est pas un code à barres lisible. Corrigez la ligne et choisissez de nouveau le fichier.",
    recipientsTooMany: "Un courriel peut avoir au plus %{limit} destinataires.",
  },
};
