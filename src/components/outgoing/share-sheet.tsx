import type { ReactNode } from "react";
import { ScopeChoice, type OutgoingProps } from "@/components/outgoing/scope-choice";
import { usePreparedCsv } from "@/components/outgoing/use-prepared-csv";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { shareFile } from "@/files/share-file";
import { useWords } from "@/i18n/use-words";
import { barcodeFile } from "@/lists/send-file";

export function ShareSheet({ list, choice, onClose }: OutgoingProps): ReactNode {
  const { t } = useWords();
  const { scope, name } = choice;
  const preparedCsv = usePreparedCsv(name, scope);
  const csv = useTask(async () => shareFile(await preparedCsv()));
  const plain = useTask(() => shareFile(barcodeFile(name, scope)));
  const withoutBarcode = scope.entries.filter(({ item }) => item.barcode === "").length;

  const buttons = (
    <>
      <Button
        grow
        guard
        testID="save-barcodes"
        label={t("share.barcodes")}
        busy={plain.running}
        disabled={csv.running}
        onPress={() => plain.run()}
      />
      <Button
        grow
        guard
        testID="save-csv"
        look="accent"
        label={t("share.csv")}
        busy={csv.running}
        disabled={plain.running}
        onPress={() => csv.run()}
      />
    </>
  );
  return (
    <Sheet title={t("share.title")} onClose={onClose} buttons={buttons}>
      <Failure problem={csv.problem ?? plain.problem} />
      <ScopeChoice hasCsv list={list} choice={choice} disabled={csv.running || plain.running} />
      {withoutBarcode > 0 && (
        <Text muted>{t("share.withoutBarcode", { count: withoutBarcode })}</Text>
      )}
      <Text muted>{t("share.help")}</Text>
    </Sheet>
  );
}
