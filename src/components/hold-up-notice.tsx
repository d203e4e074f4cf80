import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/ui/notice";
import { useWords } from "@/i18n/use-words";
import type { AnyLane } from "@/sync/queue";

/** Says why a lane's jobs are waiting, for as long as they are. */
export function HoldUpNotice({ lane, detail }: { lane: AnyLane; detail?: string }): ReactNode {
  const words = useWords();
  const holdUp = useStore(lane.status, (status) => status.holdUp);
  if (!holdUp) return null;
  // The queue finds out by itself what became of a lost reply, so for staff it is an outage.
  const text =
    holdUp.code === "outcomeUnknown" ? words.t("problem.unreachable") : words.problem(holdUp);
  const action = { label: words.t("common.retry"), onPress: () => lane.wake() };
  return <Notice tone="info" text={text} detail={detail} action={action} />;
}
