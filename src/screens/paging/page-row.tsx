import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { ItemFacts } from "@/components/item-facts";
import { JobState } from "@/components/job-state";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { pageRows, type PageRow } from "@/paging/page";
import { routingText } from "@/components/action-log";
import { layout } from "@/styles/layout";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";

export function usePageRows(): PageRow[] {
  const { paging } = useCarrel();
  const pages = useAllRows(paging.pages);
  const jobs = useAllRows(paging.lane.table);
  return useMemo(() => pageRows(pages, jobs), [pages, jobs]);
}

export function PageRowView({ row, onPick }: { row: PageRow; onPick?: () => void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lane } = useCarrel().paging;
  const { page, copies, state } = row;
  const [copy, ...others] = copies;

  return (
    <View testID="paging-row" style={[layout.listRow, layout.tight]}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.lines]}>
          {copy ? (
            <ItemFacts item={copy} withStatus={false}>
              {others.length > 0 && (
                <Pill tone="neutral" label={t("paging.copies", { count: copies.length })} />
              )}
              {(state.kind === "pending" || state.kind === "synced") && (
                <Pill tone="good" label={t("paging.picked")} />
              )}
              {state.kind === "pending" && <Pill tone="info" label={t("sync.pending")} />}
              {state.kind === "synced" && <Pill tone="good" label={t("sync.synced")} />}
            </ItemFacts>
          ) : (
            <>
              <Text size="large">{page.title || t("common.noTitle")}</Text>
              <Text size="small" muted>
                {t("paging.noCopy")}
              </Text>
            </>
          )}
        </View>
        {state.kind === "open" && copy && onPick && (
          <View style={{ maxWidth: "45%" }}>
            <Button testID="paging-check-in" label={t("list.checkIn")} onPress={onPick} />
          </View>
        )}
      </View>
      {state.kind === "synced" && <Text face="medium">{routingText(state.routing, words)}</Text>}
      {state.kind === "failed" && (
        <JobState lane={lane} jobId={state.jobId} problem={state.problem} />
      )}
    </View>
  );
}
