import { router } from "expo-router";
import type { ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { useListSummaries } from "@/components/lists/use-list-summaries";
import { ScansHeldUp } from "@/components/lists/waiting-notices";
import { useShelfMarks } from "@/components/lists/use-shelf-work";
import type { OpenList } from "@/components/lists/with-list";
import { Notice } from "@/components/ui/notice";
import { useWords } from "@/i18n/use-words";
import type { Dates } from "@/inventory/dates";

/** What waits for the server, and what staff settle among the scans themselves. */
export function ResultNotices({ list, contents, dates }: OpenList & { dates: Dates }): ReactNode {
  const { t } = useWords();
  const { inventories } = useCarrel();
  const { waitingCount = 0, attentionCount = 0 } =
    useListSummaries().find(({ id }) => id === list.id) ?? {};
  const toMove = useShelfMarks(list, contents.entries.all)?.size ?? 0;
  const todo = [
    attentionCount > 0 && t("home.attention", { count: attentionCount }),
    toMove > 0 && t("inventory.toMove", { count: toMove }),
  ].filter(Boolean);
  return (
    <>
      {todo.length > 0 && (
        <Notice
          tone="warning"
          text={todo.join(" · ")}
          action={{
            testID: "show-scans",
            label: t("home.show"),
            onPress: () => router.push(`/lists/${list.id}`),
          }}
        />
      )}
      <ScansHeldUp count={waitingCount} />
      {dates.waiting > 0 && waitingCount === 0 && <HoldUpNotice lane={inventories.lane} />}
      {dates.failed > 0 && (
        <Notice
          tone="bad"
          text={t("inventory.datesFailed", { count: dates.failed })}
          action={{ label: t("home.show"), onPress: () => router.push("/waiting") }}
        />
      )}
    </>
  );
}
