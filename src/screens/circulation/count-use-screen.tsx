import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Use } from "@/circulation/count-use";
import { ChooseItemSheet } from "@/components/choose-item-sheet";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { ItemFacts } from "@/components/item-facts";
import { JobState } from "@/components/job-state";
import { Scanner } from "@/components/scanner/scanner";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import { ActionCard, CardFrame, cueOf, LatestOutcome } from "@/components/action-log";
import { layout } from "@/styles/layout";
import type { Job } from "@/sync/lane";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";

export function CountUseScreen(): ReactNode {
  const { t } = useWords();
  const { counter } = useCarrel();
  const play = useFeedback();
  const saves = useSaves();
  const jobs = useAllRows(counter.lane.table);
  const { log } = useStore(counter.settled);
  const lastBarcode = log[0]?.barcode;
  const last = useRef<Spellings | null>(
    jobs.at(-1)?.work.spellings ?? (lastBarcode ? [lastBarcode] : null),
  );
  const [repeat, setRepeat] = useState<Spellings | null>(null);
  const [choosing, setChoosing] = useState<Job<Use> | null>(null);

  useEffect(
    () => counter.settled.subscribe(({ log: [newest] }) => newest && play(cueOf(newest.outcome))),
    [counter, play],
  );
  const failures = jobs.filter((job) => job.problem).length;
  const failuresHeard = useRef(failures);
  useEffect(() => {
    if (failures > failuresHeard.current) play("failed");
    failuresHeard.current = failures;
  }, [failures, play]);

  async function count(spellings: Spellings): Promise<void> {
    last.current = spellings;
    try {
      await counter.count(spellings);
      if (counter.lane.status.getState().holdUp) play("waiting");
    } catch (error) {
      last.current = null;
      play("failed");
      throw error;
    }
  }

  function scan(spellings: Spellings): void {
    const before = (last.current ?? []).map((spelling) => spelling.toUpperCase());
    if (!spellings.some((spelling) => before.includes(spelling.toUpperCase())))
      return saves.save(count(spellings));
    play("duplicate");
    setRepeat(spellings);
  }

  const repeatSheet = repeat && (
    <ConfirmSheet
      look="accent"
      title={t("countUse.againTitle")}
      body={t("countUse.againBody", { barcode: mainSpelling(repeat) })}
      confirmLabel={t("countUse.again")}
      onConfirm={() => count(repeat)}
      onClose={() => setRepeat(null)}
    />
  );
  const choiceSheet = choosing && (
    <ChooseItemSheet
      title={t("list.sharedBarcode")}
      items={choosing.work.candidates}
      onChoose={(item) => counter.choose(choosing.id, item)}
      onClose={() => setChoosing(null)}
    />
  );

  return (
    <Scanner title={t("home.countUse")} onScan={scan} sheet={repeatSheet ?? choiceSheet}>
      <LatestOutcome log={log} />
      <View style={[layout.inset, layout.tight]}>
        <Failure problem={saves.problem} onDismiss={saves.dismiss} />
        <HoldUpNotice lane={counter.lane} />
      </View>
      <LongList
        topKey={jobs.at(-1)?.id}
        data={[...[...jobs].reverse(), ...log]}
        empty={t("countUse.empty")}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ("work" in row ? "job" : "action")}
        renderItem={({ item: row }) =>
          "work" in row ? (
            <UseCard job={row} onChoose={() => setChoosing(row)} />
          ) : (
            <ActionCard action={row} />
          )
        }
      />
    </Scanner>
  );
}

function UseCard({
  job: { id, work, problem },
  onChoose,
}: {
  job: Job<Use>;
  onChoose: () => void;
}): ReactNode {
  const { t } = useWords();
  const { counter } = useCarrel();
  const [item = null, another] = work.candidates;
  return (
    <CardFrame>
      <ItemFacts item={another ? null : item} barcode={mainSpelling(work.spellings)} />
      <JobState lane={counter.lane} jobId={id} problem={problem} />
      {another && <Button label={t("list.choose")} onPress={onChoose} />}
    </CardFrame>
  );
}
