import type { ReactNode } from "react";
import type { Item } from "@/catalog/item";
import { ItemChoice } from "@/components/item-choice";
import { Card } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";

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
          <ItemChoice key={item.id} item={item} onPress={() => task.run(item)}>
            {listed?.has(item.id) && <Pill tone="info" label={t("problem.alreadyInList")} />}
          </ItemChoice>
        ))}
      </Card>
    </Sheet>
  );
}
