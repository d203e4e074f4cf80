import type { ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { ScansHeldUp } from "@/components/lists/waiting-notices";
import type { OpenList } from "@/components/lists/with-list";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyLine, Failure, Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { removeScans, restoreScans, retryScans } from "@/lists/entry-edits";
import { needsAttention, unsettledLines } from "@/lists/lines";
import type { Removed } from "@/lists/work-list";
import { LineFacts } from "@/screens/lists/line-facts";
import { layout } from "@/styles/layout";

const MOST_SHOWN = 50;

interface Props extends OpenList {
  onTake: (lineId: string) => void;
  onClose: () => void;
}

/** The scans that are not entries yet. A tap brings one into the card. */
export function OpenScansSheet({ list, contents, onTake, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  const lines = unsettledLines(contents);
  const stuck = lines.filter(needsAttention);
  const dismissing = useTask(() =>
    removeScans(lists, list.id, new Set(stuck.map(({ scan }) => scan.id))),
  );
  const restoring = useTask(
    (removed: Removed) => restoreScans(lists, list.id, removed),
    dismissing.cancel,
  );
  const retrying = useTask(() => retryScans(lists, list.id));
  const dismissed = dismissing.result;

  const buttons = stuck.length > 0 && (
    <>
      {stuck.some(({ kind }) => kind === "waiting") && (
        <Button grow label={t("common.retry")} onPress={() => retrying.run()} />
      )}
      <Button
        grow
        guard={String(stuck.length)}
        testID="dismiss-all"
        label={t("scanner.dismissAll", { count: stuck.length })}
        onPress={() => dismissing.run()}
      />
    </>
  );
  return (
    <Sheet title={t("scanner.openScans")} onClose={onClose} buttons={buttons}>
      <Failure problem={dismissing.problem ?? restoring.problem ?? retrying.problem} />
      <ScansHeldUp count={lines.length - stuck.length} />
      {lines.length === 0 ? (
        <EmptyLine>{t("sync.empty")}</EmptyLine>
      ) : (
        <Card>
          {lines.slice(0, MOST_SHOWN).map((line) => (
            <Touchable
              key={line.scan.id}
              testID="open-scan"
              style={layout.listRow}
              onPress={() => onTake(line.scan.id)}
            >
              <LineFacts line={line} />
            </Touchable>
          ))}
        </Card>
      )}
      {lines.length > MOST_SHOWN && (
        <Text muted>{t("common.andMore", { count: lines.length - MOST_SHOWN })}</Text>
      )}
      {dismissed && (
        <Notice
          tone="neutral"
          text={t("scanner.removed")}
          action={{
            guard: true,
            label: t("scanner.putBack"),
            onPress: () => restoring.run(dismissed),
          }}
        />
      )}
    </Sheet>
  );
}
