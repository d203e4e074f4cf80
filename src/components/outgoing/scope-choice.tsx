import type { ReactNode } from "react";
import { ChoiceCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Scope } from "@/lists/send-scope";
import type { WorkList } from "@/lists/work-list";

interface Choice {
  scope: Scope;
  shown: number;
  total: number;
  wantsWhole: boolean;
  onWantsWhole: (wantsWhole: boolean) => void;
}

export interface OutgoingProps {
  list: WorkList;
  choice: Choice;
  onClose: () => void;
}

/** Says what leaves the list and what does not. With `hasCsv`, unknown barcodes can go along. */
export function ScopeChoice({ choice, hasCsv }: { choice: Choice; hasCsv: boolean }): ReactNode {
  const { t } = useWords();
  const { scope, shown, total } = choice;
  const { waiting, unknown, unchosen } = scope.unsettled;
  const inCsv = hasCsv ? scope.unknown.length : 0;
  const leftOut = [
    waiting > 0 && t("list.notIncluded", { count: waiting }),
    unknown > inCsv && t("share.unknownLeftOut", { count: unknown }),
    unchosen > 0 && t("share.unchosenLeftOut", { count: unchosen }),
  ].filter(Boolean);
  return (
    <>
      {shown < total ? (
        <ChoiceCard
          options={[
            { value: false, label: t("share.part", { shown, total }) },
            { value: true, label: t("share.whole", { count: total }) },
          ]}
          value={choice.wantsWhole}
          onChange={choice.onWantsWhole}
        />
      ) : (
        <Text>{t("share.whole", { count: total })}</Text>
      )}
      {leftOut.length > 0 && <Notice tone="warning" text={leftOut.join("\n")} />}
      {inCsv > 0 && <Text muted>{t("share.unknownInCsv", { count: inCsv })}</Text>}
    </>
  );
}
