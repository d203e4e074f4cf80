import type { ReactNode } from "react";
import type { Item } from "@/catalog/item";
import { ItemFacts, recordOf } from "@/components/item-facts";
import type { Guard } from "@/components/ui/press-guard";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";

interface Props {
  item: Item;
  guard?: Guard;
  onPress: () => void;
  /** Pills that follow the record number. */
  children?: ReactNode;
}

/** One of several items to choose from. Copies may differ in nothing but their record numbers. */
export function ItemChoice({ item, guard = true, onPress, children }: Props): ReactNode {
  const words = useWords();
  return (
    <Touchable guard={guard} testID="item-choice" style={layout.listRow} onPress={onPress}>
      <ItemFacts item={item}>
        <Text size="small" muted>
          {recordOf(item.id, words)}
        </Text>
        {children}
      </ItemFacts>
    </Touchable>
  );
}
