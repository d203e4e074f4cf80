export const codes = [] as const;

export const texts = {
  en: {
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
