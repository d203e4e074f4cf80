import { statusOf } from "@/components/item-facts";
import type { Words } from "@/i18n/words";
import type { Wording } from "@/lists/send-file";

export function wordingOf(words: Words): Wording {
  const { t } = words;
  return {
    headings: {
      title: t("email.titleHeading"),
      callNumber: t("email.callNumberHeading"),
      location: t("email.locationHeading"),
      barcode: t("email.barcodeHeading"),
      author: t("share.authorHeading"),
      status: t("share.statusHeading"),
      star: t("share.starHeading"),
      found: t("share.foundHeading"),
    },
    statusOf: (item) => statusOf(item, words),
    unknownStatus: t("problem.itemNotFound"),
  };
}
