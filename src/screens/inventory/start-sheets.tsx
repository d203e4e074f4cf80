import type { ReactNode } from "react";
import { Card, Row } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useServerRead } from "@/components/use-server-read";
import { useWords } from "@/i18n/use-words";
import type { ShelfColumn } from "@/inventory/shelf-list";
import type { Place } from "@/library/library-api";
import { useCarrel } from "@/carrel/use-carrel";

interface Props<Choice> {
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

export function LocationSheet({ onChoose, onClose }: Props<Place>): ReactNode {
  const { t } = useWords();
  const { library } = useCarrel();
  const { result: branches, state } = useServerRead(["branches"], () => library.listBranches());
  return (
    <Sheet title={t("inventory.chooseLocation")} onClose={onClose}>
      {state}
      {branches
        ?.filter(({ locations }) => locations.length > 0)
        .map(({ id, name, locations }) => (
          <Card key={id} label={name}>
            {locations.map((place) => (
              <Row
                key={place.code}
                label={place.name}
                detail={place.code}
                onPress={() => {
                  onChoose(place);
                  onClose();
                }}
              />
            ))}
          </Card>
        ))}
    </Sheet>
  );
}

export function ColumnSheet({
  columns,
  onChoose,
  onClose,
}: Props<ShelfColumn> & { columns: ShelfColumn[] }): ReactNode {
  const { t } = useWords();
  return (
    <Sheet title={t("inventory.whichColumn")} onClose={onClose}>
      <Card>
        {columns.map((column) => (
          <Row
            key={column.number}
            testID="column-row"
            label={column.heading || t("inventory.column", { number: column.number })}
            detail={column.samples.join(", ")}
            onPress={() => onChoose(column)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
