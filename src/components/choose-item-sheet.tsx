import type { ReactNode } from "react";
import type { Item } from "@/catalog/item";
import { ItemFacts } from "@/components/item-facts";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";

interface Props {
  title: string;
  items: readonly Item[];
  /** The ids of the items that the list holds already. */
  listed?: ReadonlySet<string>;
  onChoose: (item: Item) => Promise<unknown>;
  onClose: () => void;
}

export function ChooseItemSheet({ title, items, listed, onChoose, onClose }: Props): ReactNode {
  const { t } = useWords();
  const task = useTask(onChoose, onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Failure problem={task.problem} />
      <Card>
        {items.map((item) => (
          <Touchable
            key={item.id}
            guard
            testID="item-choice"
            style={layout.listRow}
            onPress={() => task.run(item)}
          >
            <ItemFacts item={item}>
              <Text size="small" muted>
                {t("list.record", { id: item.id })}
              </Text>
              {listed?.has(item.id) && <Pill tone="info" label={t("problem.alreadyInList")} />}
            </ItemFacts>
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}
