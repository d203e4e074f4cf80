import type { ReactNode } from "react";
import { View } from "react-native";
import { titleOf } from "@/components/item-facts";
import { Button } from "@/components/ui/button";
import { Failure, Notice } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { shareFile } from "@/files/share-file";
import { fileName } from "@/files/text-file";
import { useWords } from "@/i18n/use-words";
import { sendList, type Sent } from "@/lists/send";
import { ScansNotIncluded } from "@/components/lists/waiting-notices";
import type { OpenList } from "@/components/lists/with-list";
import { NameSheet } from "@/screens/lists/name-sheet";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

const MOST_NAMED = 200;

export function SendSheet({
  list,
  contents,
  onClose,
}: OpenList & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const { lists, library } = useCarrel();
  const sending = useTask((typedName: string, watch) =>
    sendList(lists, library, { listId: list.id, typedName }, watch),
  );
  const sent = sending.result;

  if (sent?.kind === "queryFile") return <QueryFileSheet sent={sent} onClose={onClose} />;
  if (sent) {
    return (
      <Sheet
        title={t("send.title")}
        onClose={onClose}
        buttons={<Button grow label={t("common.done")} onPress={onClose} />}
      >
        <Notice tone="good" text={t("send.fileId", { id: sent.fileId })} />
      </Sheet>
    );
  }
  return (
    <NameSheet
      title={t("send.title")}
      label={t("send.name")}
      submitLabel={t(sending.problem?.code === "unreachable" ? "common.retry" : "common.send")}
      initial={list.name}
      task={sending}
      onClose={onClose}
    >
      <ScansNotIncluded count={contents.waiting.length} />
      {sending.running && sending.progress && <ProgressLine progress={sending.progress} />}
    </NameSheet>
  );
}

function QueryFileSheet({
  sent,
  onClose,
}: {
  sent: Extract<Sent, { kind: "queryFile" }>;
  onClose: () => void;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { query, leftOut } = sent;
  const name = fileName(sent.name, "json");
  const sharing = useTask((text: string) =>
    shareFile({ name, mimeType: "application/json", text }),
  );
  const button = query !== null && (
    <Button
      grow
      testID="share-query"
      look="accent"
      label={t("send.shareFile")}
      busy={sharing.running}
      onPress={() => sharing.run(query)}
    />
  );
  return (
    <Sheet title={t("send.title")} onClose={onClose} buttons={button}>
      {query === null ? (
        <Notice tone="bad" text={t("send.nothingLeft")} />
      ) : (
        <View style={layout.tight}>
          <Text>{t("send.fileReady", { name })}</Text>
          <Text muted>{t("send.stepOne")}</Text>
          <Text muted>{t("send.stepTwo")}</Text>
        </View>
      )}
      <Failure problem={sharing.problem} />
      {leftOut.length > 0 && (
        <Notice tone="warning" text={t("send.leftOut", { count: leftOut.length })} />
      )}
      {leftOut.slice(0, MOST_NAMED).map(({ item, why }) => (
        <View key={item.id} style={layout.lines}>
          <Text>{titleOf(item, words)}</Text>
          <Text size="small" muted>
            {`${item.callNumber} · ${t(why === "barcodeShared" ? "list.sharedBarcode" : `problem.${why}`)}`}
          </Text>
        </View>
      ))}
      {leftOut.length > MOST_NAMED && (
        <Text muted>{t("common.andMore", { count: leftOut.length - MOST_NAMED })}</Text>
      )}
    </Sheet>
  );
}
