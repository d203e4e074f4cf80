import type { ReactNode } from "react";
import { View } from "react-native";
import type { Item } from "@/catalog/item";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { ShelfMark } from "@/lists/shelf-check";
import type { Entry } from "@/lists/work-list";
import { layout } from "@/styles/layout";

export function FoundPill(): ReactNode {
  return <Pill tone="good" label={useWords().t("list.foundOne")} />;
}

/** What has become of an entry's item and its record. */
export function EntryPills({ entry }: { entry: Entry }): ReactNode {
  const { t } = useWords();
  return (
    <>
      {entry.checkedInAt && <Pill tone="good" label={t("list.checkedIn")} />}
      {entry.gone && <Pill tone="bad" label={t("list.gone")} />}
    </>
  );
}

function directionsFor(item: Item, mark: ShelfMark, { t }: Words): string {
  if (mark.kind === "elsewhere") return t("scanner.belongsAt", { place: item.location });
  if (!mark.neighbour) return t("list.goesFirst");
  return t("list.goesAfter", { callNumber: mark.neighbour.callNumber });
}

export function WhereItGoes({ item, mark }: { item: Item; mark: ShelfMark }): ReactNode {
  const words = useWords();
  return (
    <View style={layout.facts}>
      <Pill tone="warning" label={words.t("list.toMove")} />
      <Text size="small" tone="warning">
        {directionsFor(item, mark, words)}
      </Text>
    </View>
  );
}
