import type { ReactNode } from "react";
import { ChoiceCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import type { Scope } from "@/lists/send-scope";
import type { WorkList } from "@/lists/work-list";

/** What a screen shows of a list. An inventory's groups have names. */
export interface Part {
  scope: Scope;
  name?: string;
}

interface Choice {
  scope: Scope;
  /** What a file of it is called. */
  name: string;
  /** A group is not the list's own entries. */
  isGroup: boolean;
  part: Part | undefined;
  total: number;
  wantsWhole: boolean;
  onWantsWhole: (wantsWhole: boolean) => void;
}

export interface OutgoingProps {
  list: WorkList;
  choice: Choice;
  onClose: () => void;
}

interface Props extends Pick<OutgoingProps, "list" | "choice"> {
  /** Whether unknown barcodes can go along. */
  hasCsv: boolean;
  /** While what was chosen is on its way. */
  disabled?: boolean;
}

/** Says what leaves the list and what does not. */
export function ScopeChoice({ list, choice, hasCsv, disabled }: Props): ReactNode {
  const { t } = useWords();
  const { scope, part, total } = choice;
  const shown = part?.scope.entries.length ?? total;
  function counted(label: string, count: number): string {
    return t("common.labelled", { label, value: t("common.items", { count }) });
  }
  const whole =
    list.source === "inventory"
      ? counted(t("sync.lookUps"), total)
      : t("share.whole", { count: total });
  const lacksUnknown = hasCsv && part && part.scope.unknown.length < part.scope.unsettled.unknown;
  const partLabel = part?.name
    ? counted(part.name, shown)
    : (shown < total || lacksUnknown) && t("share.part", { shown, total });
  const { waiting, unknown, unchosen } = scope.unsettled;
  const inCsv = hasCsv ? scope.unknown.length : 0;
  const leftOut = [
    waiting > 0 && t("list.notIncluded", { count: waiting }),
    unknown > inCsv && t("share.unknownLeftOut", { count: unknown }),
    unchosen > 0 && t("share.unchosenLeftOut", { count: unchosen }),
  ].filter(Boolean);
  return (
    <>
      {partLabel ? (
        <ChoiceCard
          options={[
            { value: false, label: partLabel },
            { value: true, label: whole },
          ]}
          value={choice.wantsWhole}
          disabled={disabled}
          onChange={choice.onWantsWhole}
        />
      ) : (
        <Text>{whole}</Text>
      )}
      {leftOut.length > 0 && <Notice tone="warning" text={leftOut.join("\n")} />}
      {inCsv > 0 && <Text muted>{t("share.unknownInCsv", { count: inCsv })}</Text>}
    </>
  );
}
