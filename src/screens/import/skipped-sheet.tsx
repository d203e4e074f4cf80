import type { ReactNode } from "react";
import { recordOf } from "@/components/item-facts";
import { NamedRows } from "@/components/named-rows";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { Imported, Skipped } from "@/lists/import";

function describe(skipped: Skipped, words: Words): { name: string; detail: string } {
  const { t } = words;
  switch (skipped.why) {
    case "gone":
      return { name: recordOf(skipped.recordId, words), detail: t("importing.gone") };
    case "unreadable":
      return { name: t("file.row", { number: skipped.place }), detail: t("importing.unreadable") };
    case "noCopy":
      return { name: skipped.title || t("common.noTitle"), detail: t("paging.noCopy") };
  }
}

interface Props {
  imported: Imported;
  onClose: () => void;
}

export function SkippedSheet({ imported, onClose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { listId, count, skipped } = imported;
  const button = listId !== null && (
    <Button
      grow
      guard
      testID="import-open-list"
      look="accent"
      label={t("importing.openList")}
      onPress={onClose}
    />
  );
  return (
    <Sheet holdsWork title={t("importing.title")} onClose={onClose} buttons={button}>
      {listId === null ? (
        <Notice tone="bad" text={t("problem.importEmpty")} />
      ) : (
        <Text size="large">{t("importing.imported", { count })}</Text>
      )}
      <Notice tone="warning" text={t("importing.skipped", { count: skipped.length })} />
      <NamedRows rows={skipped} describe={(one) => describe(one, words)} />
    </Sheet>
  );
}
