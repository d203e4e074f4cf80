import type { ReactNode } from "react";
import { ProgressLine } from "@/components/ui/progress";
import { useWords } from "@/i18n/use-words";
import { isOpen, type PageRow } from "@/paging/page";

/** Titles with no copy on the shelf are left out, since nobody could pick them. */
export function PickedProgress({ rows }: { rows: PageRow[] }): ReactNode {
  const { t } = useWords();
  const done = rows.filter((row) => !isOpen(row)).length;
  const total = rows.filter(({ copies, state }) => copies[0] || state.kind === "failed").length;
  if (total === 0) return null;
  return <ProgressLine progress={{ done, total }} label={t("paging.progress", { done, total })} />;
}
