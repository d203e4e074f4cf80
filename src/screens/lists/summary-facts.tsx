import type { ReactNode } from "react";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { ListSummary } from "@/lists/sort";
import { layout } from "@/styles/layout";

export function SummaryFacts({ list }: { list: ListSummary }): ReactNode {
  const { t, date } = useWords();
  const facts = [
    t("common.items", { count: list.itemCount }),
    t(`lists.${list.source}`),
    date(list.updatedAt),
  ];
  return (
    <View style={layout.lines}>
      <Text size="large">{list.name}</Text>
      <View style={layout.facts}>
        <Text muted>{facts.join(" · ")}</Text>
        {list.waitingCount > 0 && (
          <Pill tone="info" label={t("common.waiting", { count: list.waitingCount })} />
        )}
      </View>
    </View>
  );
}
