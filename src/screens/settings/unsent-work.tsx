import type { ReactNode } from "react";
import { Card, Row } from "@/components/ui/card";
import { useUnfinished } from "@/components/use-unfinished";
import { useWords } from "@/i18n/use-words";

/** How much of each kind of work has not reached the server. Nothing when all has. */
export function UnsentWork({ label }: { label?: string }): ReactNode {
  const { t } = useWords();
  const kinds = useUnfinished();
  if (kinds.length === 0) return null;
  return (
    <Card label={label}>
      {kinds.map((kind) => (
        <Row
          key={kind.label}
          label={kind.label}
          detail={t("common.waiting", { count: kind.jobs.length })}
        />
      ))}
    </Card>
  );
}
