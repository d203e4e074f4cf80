import { statusOf } from "@/components/item-facts";
import { headingsOf } from "@/components/outgoing/headings";
import type { Words } from "@/i18n/words";
import type { Wording } from "@/lists/send-file";

export function wordingOf(words: Words): Wording {
  return {
    headings: headingsOf(words),
    statusOf: (item) => statusOf(item, words),
    goneStatus: words.t("list.gone"),
    unknownStatus: words.t("problem.itemNotFound"),
  };
}
