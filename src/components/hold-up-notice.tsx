import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/ui/notice";
import { useWords } from "@/i18n/use-words";
import type { Words } from "@/i18n/words";
import type { Problem } from "@/problems/problem";
import type { AnyLane } from "@/sync/queue";

export function holdUpText(holdUp: Problem, words: Words): string {
  // The queue finds out by itself what became of a lost reply, so staff are not asked to.
  if (holdUp.code === "outcomeUnknown") return words.t("sync.replyLost");
  return words.problem(holdUp);
}

/** What lies behind "Cannot reach server", where that is known. */
export function holdUpCause({ values: { cause } }: Problem, { t }: Words): string | undefined {
  return cause === "rateLimit" || cause === "timeout" ? t(`sync.${cause}`) : undefined;
}

/** Says why a lane's jobs are waiting, for as long as they are. */
export function HoldUpNotice({ lane, detail }: { lane: AnyLane; detail?: string }): ReactNode {
  const words = useWords();
  const holdUp = useStore(lane.status, (status) => status.holdUp);
  if (!holdUp) return null;
  const details = [holdUpCause(holdUp, words), detail];
  const action = { label: words.t("common.retry"), onPress: () => lane.wake() };
  return (
    <Notice
      tone="info"
      text={holdUpText(holdUp, words)}
      detail={details.filter(Boolean).join(" ") || undefined}
      action={action}
    />
  );
}
