import type { ReactNode } from "react";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { ProgressLine } from "@/components/ui/progress";
import { useWords } from "@/i18n/use-words";
import type { PageRow } from "@/paging/page";
import { useCarrel } from "@/carrel/use-carrel";

/** Titles with no copy on the shelf are left out, since nobody could pick them. */
export function PickedProgress({ rows }: { rows: PageRow[] }): ReactNode {
  const { t } = useWords();
  const { lane } = useCarrel().paging;
  const done = rows.filter(
    ({ state }) => state.kind === "pending" || state.kind === "synced",
  ).length;
  const total = rows.filter(({ copies }) => copies.length > 0).length;
  return (
    <>
      {total > 0 && (
        <ProgressLine progress={{ done, total }} label={t("paging.progress", { done, total })} />
      )}
      <HoldUpNotice lane={lane} />
    </>
  );
}
