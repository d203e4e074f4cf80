import type { ListCells } from "@/files/list-csv";
import type { Words } from "@/i18n/words";

/** The reader in `files/` knows the barcode, star and found headings in every language. */
export function headingsOf({ t }: Words): ListCells {
  return {
    title: t("email.titleHeading"),
    callNumber: t("email.callNumberHeading"),
    location: t("email.locationHeading"),
    barcode: t("email.barcodeHeading"),
    author: t("share.authorHeading"),
    status: t("share.statusHeading"),
    star: t("share.starHeading"),
    found: t("share.foundHeading"),
  };
}
