import type { ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { titleOf } from "@/components/item-facts";
import { NameSheet } from "@/components/lists/name-sheet";
import { NamedRows } from "@/components/named-rows";
import { ScopeChoice, type OutgoingProps } from "@/components/outgoing/scope-choice";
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
import { layout } from "@/styles/layout";

export function SendSheet({ list, choice, onClose }: OutgoingProps): ReactNode {
  const { t } = useWords();
  const { lists, library } = useCarrel();
  const { entries } = choice.scope;
  const sending = useTask((typedName: string, watch) =>
    sendList(
      lists,
      library,
      { listId: choice.isGroup ? null : list.id, entries, typedName },
      watch,
    ),
  );
  const sent = sending.result;

  if (sent?.kind === "queryFile") return <QueryFileSheet sent={sent} onClose={onClose} />;
  if (sent) {
    return (
      <Sheet
        title={t("send.title")}
        onClose={onClose}
        buttons={<Button grow guard label={t("common.done")} onPress={onClose} />}
      >
        <Notice tone="good" text={t("send.fileId", { id: sent.fileId })} />
        <Text muted>{t("send.holds", { count: sent.count })}</Text>
        <Failure problem={sent.unsaved} />
      </Sheet>
    );
  }
  return (
    <NameSheet
      title={t("send.title")}
      label={t("send.name")}
      submitLabel={t(sending.problem?.code === "unreachable" ? "common.retry" : "common.send")}
      initial={choice.name}
      // The keyboard would cover what is about to be sent.
      autoFocus={false}
      task={sending}
      onClose={onClose}
    >
      <ScopeChoice hasCsv={false} list={list} choice={choice} disabled={sending.running} />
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
      guard
      testID="share-query"
      look="accent"
      label={t("send.shareFile")}
      busy={sharing.running}
      onPress={() => sharing.run(query)}
    />
  );
  return (
    <Sheet holdsWork title={t("send.title")} onClose={onClose} buttons={button}>
      {query === null ? (
        <Notice tone="bad" text={t("send.nothingLeft")} />
      ) : (
        <View style={layout.tight}>
          <Text>{t("send.fileReady", { name })}</Text>
          <Text>{t("send.holds", { count: sent.count })}</Text>
          <Text muted>{t("send.stepOne")}</Text>
          <Text muted>{t("send.stepTwo")}</Text>
        </View>
      )}
      <Failure problem={sharing.problem} />
      {leftOut.length > 0 && (
        <Notice tone="warning" text={t("send.leftOut", { count: leftOut.length })} />
      )}
      <NamedRows
        rows={leftOut}
        describe={({ item, why }) => ({
          name: titleOf(item, words),
          detail: `${item.callNumber} · ${t(why === "barcodeShared" ? "list.sharedBarcode" : `problem.${why}`)}`,
        })}
      />
    </Sheet>
  );
}
