import type { ReactNode } from "react";
import { ReadState } from "@/components/read-state";
import { Card, Row } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useServerRead } from "@/components/use-server-read";
import { useWords } from "@/i18n/use-words";
import type { Place } from "@/library/library-api";
import { useCarrel } from "@/carrel/use-carrel";

interface Props {
  onChoose: (place: Place) => void;
  onClose: () => void;
}

export function LocationSheet({ onChoose, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { library } = useCarrel();
  const read = useServerRead(["branches"], () => library.listBranches());
  return (
    <Sheet title={t("inventory.chooseLocation")} onClose={onClose}>
      <ReadState read={read} />
      {read.result
        ?.filter(({ locations }) => locations.length > 0)
        .map(({ id, name, locations }) => (
          <Card key={id} label={name}>
            {locations.map((place) => (
              <Row
                guard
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
