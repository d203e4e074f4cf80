import type { ReactNode } from "react";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { useWords } from "@/i18n/use-words";
import { useCarrel } from "@/carrel/use-carrel";

export function ScansHeldUp({ count }: { count: number }): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  return (
    count > 0 && <HoldUpNotice lane={lists.waiting} detail={t("list.scansWaiting", { count })} />
  );
}
