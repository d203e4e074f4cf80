import type { ReactNode } from "react";
import { View } from "react-native";
import type { Item } from "@/catalog/item";
import { titleOf } from "@/components/item-facts";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import { layout } from "@/styles/layout";

/** Who wrote it, and what decides whether to weed it. */
function weedingLine({ author, loans, lastLoanYear, holds }: Item, { t }: Words): string {
  const facts = [
    author,
    loans !== undefined && t("book.loans", { count: loans }),
    // As text, since a year takes no thousands separator.
    lastLoanYear && t("book.lastLoan", { year: String(lastLoanYear) }),
    holds && t("book.holds", { count: holds }),
  ];
  return facts.filter(Boolean).join(" · ");
}

interface Props {
  item: Item;
  /** Where room is fixed. Otherwise the title shows whole. */
  titleLines?: number;
}

/** What staff need in order to decide about a book that they hold. */
export function BookFacts({ item, titleLines }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const weeding = weedingLine(item, words);
  return (
    <View style={layout.lines}>
      {item.callNumber ? (
        <Text size="result" face="mono">
          {item.callNumber}
        </Text>
      ) : null}
      <Text size="large" numberOfLines={titleLines}>
        {titleOf(item, words)}
      </Text>
      {weeding ? (
        <Text size="small" muted>
          {weeding}
        </Text>
      ) : null}
      {item.message ? (
        <Text size="small" face="medium">
          {t("book.message", { message: item.message })}
        </Text>
      ) : null}
      {item.moreTitles ? (
        <Text size="small" face="medium">
          {t("book.boundWith", { count: item.moreTitles })}
        </Text>
      ) : null}
    </View>
  );
}
