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
      part: "Only these %{shown} of %{total}",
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
  ca: {},
  es: {},
  fr: {},
  "fr-CA": {},
  fi: {},
  pl: {},
  et: {},
  sv: {},
};
