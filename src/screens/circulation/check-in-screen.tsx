import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { CheckInSession } from "@/circulation/check-in";
import { Scanner } from "@/components/scanner/scanner";
import { useWords } from "@/i18n/use-words";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { ActionLog, cueOf } from "@/components/action-log";
import { useCarrel } from "@/carrel/use-carrel";

export function CheckInScreen(): ReactNode {
  const { t } = useWords();
  const { library } = useCarrel();
  const play = useFeedback();
  const [session] = useState(() => new CheckInSession(library));
  const { log } = useStore(session.state);
  return (
    <Scanner
      title={t("home.checkIn")}
      onScan={(spellings) =>
        void session.scan(spellings).then(({ outcome }) => play(cueOf(outcome)))
      }
    >
      <ActionLog log={log} empty={t("checkIn.empty")} />
    </Scanner>
  );
}
