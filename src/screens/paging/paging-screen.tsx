import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { BranchChoice, useBranch } from "@/components/branch-choice";
import { ChooseItemSheet } from "@/components/choose-item-sheet";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { BarcodeField } from "@/components/scanner/barcode-field";
import { useIntake } from "@/components/scanner/use-intake";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { GuardPlace } from "@/components/ui/press-guard";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { KeysStayBelow, Sheet } from "@/components/ui/sheet";
import { UnsavedNotice } from "@/components/unsaved-notice";
import { useSaves, useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { PageRow } from "@/paging/page";
import type { PagingBranch } from "@/paging/paging";
import { useAwake } from "@/scanning/use-awake";
import { useInView } from "@/scanning/use-in-view";
import { LatestPick } from "@/screens/paging/latest-pick";
import { PageRowView } from "@/screens/paging/page-row";
import { PickedProgress } from "@/screens/paging/picked-progress";
import { usePageRows } from "@/screens/paging/use-page-rows";
import { layout } from "@/styles/layout";

export function PagingScreen(): ReactNode {
  const { t } = useWords();
  const branch = useBranch();
  if (branch) return <PagingList key={branch.id} branch={branch} />;
  return (
    <Screen scroll title={t("home.paging")}>
      {branch === null && <BranchChoice />}
    </Screen>
  );
}

function PagingList({ branch }: { branch: PagingBranch }): ReactNode {
  const { t, language } = useWords();
  const { paging } = useCarrel();
  const rows = usePageRows();
  const saves = useSaves();
  const report = useTask((_: void, watch) => paging.reload(branch.id, watch, language));
  const reload = useEffectEvent(() => report.run());
  useEffect(() => reload(), []);
  const [open, setOpen] = useState<PageRow | "branch" | null>(null);
  const [shifts, setShifts] = useState(0);
  const inView = useInView();
  useAwake(inView);
  const { takeKeys } = useIntake({
    onScan: (spellings) => void paging.scan(spellings),
    onRefuse: (refusal) => paging.results.refuse(refusal),
  });

  function close(): void {
    setOpen(null);
  }

  function retry(): void {
    report.run();
    paging.lane.wake();
  }

  function pick(row: PageRow): void {
    const [copy, another] = row.copies;
    // A failed row shows the copy that failed, so staff are shown the one that they would take.
    if (another || row.state.kind === "failed") setOpen(row);
    else if (copy) void paging.tap(row.page.id, copy);
  }

  function placeOf(row: PageRow | undefined): string | undefined {
    return row && (row.page.copies[0]?.location ?? t("paging.noCopy"));
  }

  const sheet =
    open === "branch" ? (
      <Sheet title={t("paging.changeBranch")} onClose={close}>
        <BranchChoice onChosen={close} />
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
        { icon: RefreshCw, label: t("paging.reload"), onPress: () => report.run() },
      ]}
      notices={
        <>
          <Failure problem={saves.problem} onDismiss={saves.dismiss} />
          <UnsavedNotice results={paging.results} />
          {/* One outage causes both, and one notice is enough. */}
          {report.problem ? (
            <Failure problem={report.problem} onRetry={retry} onDismiss={report.cancel} />
          ) : (
            <HoldUpNotice lane={paging.lane} />
          )}
          {inView && <LatestPick rows={rows} />}
        </>
      }
      footer={
        <View style={[layout.fill, layout.stack]}>
          <BarcodeField
            testID="paging-field"
            listening={inView}
            covered={Boolean(sheet)}
            onText={takeKeys}
          />
          <Button
            testID="paging-scan"
            look="accent"
            icon={ScanBarcode}
            label={t("paging.scan")}
            onPress={() => router.push("/paging/scan")}
          />
        </View>
      }
      sheet={sheet && <KeysStayBelow value>{sheet}</KeysStayBelow>}
    >
      <View style={layout.toolbar}>
        {report.running ? (
          <ProgressLine progress={report.progress} />
        ) : (
          <PickedProgress rows={rows} />
        )}
      </View>
      <LongList
        data={rows}
        empty={report.result ? t("paging.empty") : undefined}
        keyExtractor={({ page }) => page.id}
        renderItem={({ item: row, index }) => (
          <Shifting row={row} shifts={shifts} onShift={() => setShifts((count) => count + 1)}>
            {placeOf(row) !== placeOf(rows[index - 1]) && (
              <View style={layout.toolbar}>
                <GroupLabel>{placeOf(row) ?? ""}</GroupLabel>
              </View>
            )}
            <PageRowView
              row={row}
              place={placeOf(row)}
              onPick={() => pick(row)}
              onTakeBack={(jobId) => saves.save(paging.lane.remove(jobId))}
            />
          </Shifting>
        )}
      />
    </Screen>
  );
}

interface ShiftProps {
  row: PageRow;
  shifts: number;
  onShift: () => void;
  children: ReactNode;
}

/** A failure or a long routing makes its row higher. That moves the others, so their buttons rest. */
function Shifting({ row, shifts, onShift, children }: ShiftProps): ReactNode {
  const drawn = useRef<string | null>(null);
  function onLayout(): void {
    // The list also reuses a view for another row, which moves nothing.
    if (drawn.current === row.page.id || (drawn.current && row.state.kind !== "open")) onShift();
    drawn.current = row.page.id;
  }
  return (
    <GuardPlace value={`${use(GuardPlace)}/${shifts}`}>
      <View onLayout={onLayout}>{children}</View>
    </GuardPlace>
  );
}
