import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ChooseItemSheet } from "@/components/choose-item-sheet";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { useServerRead } from "@/components/use-server-read";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { PageRow } from "@/paging/page";
import type { PagingBranch } from "@/paging/paging";
import { BranchChoice, useBranch } from "@/components/branch-choice";
import { PageRowView, usePageRows } from "@/screens/paging/page-row";
import { PickedProgress } from "@/screens/paging/picked-progress";
import { layout } from "@/styles/layout";
import { useCarrel } from "@/carrel/use-carrel";

export function PagingScreen(): ReactNode {
  const { t } = useWords();
  const branch = useBranch();
  if (branch) return <PagingList branch={branch} />;
  return (
    <Screen scroll title={t("home.paging")}>
      {branch === null && <BranchChoice />}
    </Screen>
  );
}

function PagingList({ branch }: { branch: PagingBranch }): ReactNode {
  const { t } = useWords();
  const { paging } = useCarrel();
  const rows = usePageRows();
  const saves = useSaves();
  const report = useServerRead(["paging", branch.id], (watch) =>
    paging.reload(branch.id, watch).then(() => true),
  );
  const [open, setOpen] = useState<PageRow | "branch" | null>(null);

  function close(): void {
    setOpen(null);
  }

  function pick(row: PageRow): void {
    const [copy, another] = row.copies;
    if (another) setOpen(row);
    else if (copy) saves.save(paging.pick(row.page.id, copy));
  }

  function placeOf(row: PageRow | undefined): string | undefined {
    return row && (row.page.copies[0]?.location ?? t("paging.noCopy"));
  }

  const sheet =
    open === "branch" ? (
      <Sheet title={t("paging.changeBranch")} onClose={close}>
        <BranchChoice
          onChosen={() => {
            close();
            report.reread();
          }}
        />
      </Sheet>
    ) : (
      open && (
        <ChooseItemSheet
          title={t("paging.chooseCopy")}
          items={open.copies}
          onChoose={(copy) => paging.pick(open.page.id, copy)}
          onClose={close}
        />
      )
    );

  return (
    <Screen
      title={`${t("home.paging")} · ${branch.name}`}
      actions={[
        { icon: MapPin, label: t("paging.changeBranch"), onPress: () => setOpen("branch") },
        { icon: RefreshCw, label: t("paging.reload"), onPress: report.reread },
      ]}
      footer={
        <Button
          grow
          testID="paging-scan"
          look="accent"
          icon={ScanBarcode}
          label={t("paging.scan")}
          onPress={() => router.push("/paging/scan")}
        />
      }
      sheet={sheet}
    >
      <View style={layout.toolbar}>
        {report.reading ? report.state : <PickedProgress rows={rows} />}
        {!report.reading && report.state}
        <Failure problem={saves.problem} onDismiss={saves.dismiss} />
      </View>
      <LongList
        data={rows}
        empty={report.result ? t("paging.empty") : undefined}
        keyExtractor={({ page }) => page.id}
        renderItem={({ item: row, index }) => (
          <>
            {placeOf(row) !== placeOf(rows[index - 1]) && (
              <View style={layout.toolbar}>
                <GroupLabel>{placeOf(row) ?? ""}</GroupLabel>
              </View>
            )}
            <PageRowView row={row} onPick={() => pick(row)} />
          </>
        )}
      />
    </Screen>
  );
}
