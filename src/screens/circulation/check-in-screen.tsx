import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useCarrel } from "@/carrel/use-carrel";
import { ActionLog, cueOf } from "@/components/action-log";
import { Scanner } from "@/components/scanner/scanner";
import { useWords } from "@/i18n/use-words";
import { useFeedback } from "@/scanning/feedback/use-feedback";

export function CheckInScreen(): ReactNode {
  const { t } = useWords();
  const { checkIn } = useCarrel();
  const play = useFeedback();
  const { log } = useStore(checkIn.results.state);
  return (
    <Scanner
      title={t("home.checkIn")}
      onScan={(spellings) =>
        void checkIn.scan(spellings).then(({ outcome }) => play(cueOf(outcome)))
      }
      onRefuse={(refusal) => checkIn.results.refuse(refusal)}
    >
      <ActionLog log={log} empty={t("checkIn.empty")} />
    </Scanner>
  );
}
