import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { ActionCard, LatestOutcome } from "@/components/action-log";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { Scanner } from "@/components/scanner/scanner";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { UnsavedNotice } from "@/components/unsaved-notice";
import { useResultSounds } from "@/components/use-result-sounds";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { rowsOfScans } from "@/paging/page";
import { PageRowView } from "@/screens/paging/page-row";
import { PickedProgress } from "@/screens/paging/picked-progress";
import { usePageRows } from "@/screens/paging/use-page-rows";
import { layout } from "@/styles/layout";

export function PagingScannerScreen(): ReactNode {
  const { t } = useWords();
  const { paging } = useCarrel();
  const { results, lane } = paging;
  const rows = usePageRows();
  const saves = useSaves();
  const { log } = useStore(results.state);
  useResultSounds(results, useAllRows(lane.table));

  const copies = new Map(
    rows.flatMap((row) => row.page.copies).map(({ barcode, title }) => [barcode, title]),
  );
  return (
    <Scanner
      title={t("home.paging")}
      samples={[...copies].map(([barcode, label]) => ({ barcode, label }))}
      notices={
        <>
          <Failure problem={saves.problem} onDismiss={saves.dismiss} />
          <UnsavedNotice results={results} />
          <HoldUpNotice lane={lane} />
        </>
      }
      onScan={(spellings) => void paging.scan(spellings)}
      onRefuse={(refusal) => results.refuse(refusal)}
    >
      <View style={layout.toolbar}>
        <PickedProgress rows={rows} />
      </View>
      <LatestOutcome log={log} />
      <LongList
        topKey={log[0]?.id}
        data={rowsOfScans(log, rows)}
        empty={t("paging.scanHint")}
        keyExtractor={(row) => ("page" in row ? row.page.id : row.id)}
        getItemType={(row) => ("page" in row ? "page" : "action")}
        renderItem={({ item: row }) =>
          "page" in row ? (
            <PageRowView row={row} onTakeBack={(jobId) => saves.save(lane.remove(jobId))} />
          ) : (
            <ActionCard action={row} />
          )
        }
      />
    </Scanner>
  );
}
