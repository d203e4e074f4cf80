import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { mainSpelling } from "@/catalog/barcode";
import type { Action } from "@/circulation/action";
import { questionOf, rowsOfUses, type Use } from "@/circulation/use";
import { ActionCard, CardFrame, LatestOutcome, Verdict } from "@/components/action-log";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { ItemFacts } from "@/components/item-facts";
import { JobState } from "@/components/job-state";
import { Scanner } from "@/components/scanner/scanner";
import { Button } from "@/components/ui/button";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { UnsavedNotice } from "@/components/unsaved-notice";
import { UseJobActions } from "@/components/use-job-actions";
import { useResultSounds } from "@/components/use-result-sounds";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import type { Job } from "@/sync/lane";

export function CountUseScreen(): ReactNode {
  const { t } = useWords();
  const { counter } = useCarrel();
  const { results, lane } = counter;
  const jobs = useAllRows(lane.table);
  const { log } = useStore(results.state);
  useResultSounds(results, jobs);

  return (
    <Scanner
      title={t("home.countUse")}
      notices={
        <>
          <UnsavedNotice results={results} />
          <HoldUpNotice lane={lane} />
        </>
      }
      onScan={(spellings) => void counter.scan(spellings)}
      onRefuse={(refusal) => results.refuse(refusal)}
    >
      <LatestOutcome log={log} />
      <LongList
        topKey={log[0]?.id}
        data={rowsOfUses(log, jobs)}
        empty={t("countUse.empty")}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ("work" in row ? "job" : "action")}
        renderItem={({ item: row }) =>
          "work" in row ? (
            <UseCard job={row} />
          ) : (
            <ActionCard action={row}>
              {row.outcome.kind === "repeat" && <RepeatAnswers action={row} />}
            </ActionCard>
          )
        }
      />
    </Scanner>
  );
}

function RepeatAnswers({ action }: { action: Action }): ReactNode {
  const { t } = useWords();
  const { counter } = useCarrel();
  return (
    <View style={layout.wrap}>
      <Button
        grow
        guard
        label={t("common.cancel")}
        onPress={() => void counter.answerRepeat(action, false)}
      />
      <Button
        grow
        guard
        testID="confirm"
        label={t("countUse.again")}
        onPress={() => void counter.answerRepeat(action, true)}
      />
    </View>
  );
}

function UseCard({ job }: { job: Job<Use> }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lane } = useCarrel().counter;
  const saves = useSaves();
  const { id, work, problem } = job;
  const question = questionOf(job);
  const isShared = question === "whichItem";
  const trouble = problem && (isShared ? t("list.sharedBarcode") : words.problem(problem));
  useAnnouncement(trouble, id);
  const [item = null, another] = work.candidates;
  return (
    <CardFrame>
      {question && trouble && <Verdict tone="warning" text={trouble} />}
      <ItemFacts item={another ? null : item} barcode={mainSpelling(work.spellings)} />
      {question ? (
        <UseJobActions job={job} />
      ) : (
        <JobState lane={lane} jobId={id} problem={problem} />
      )}
      {isShared && (
        <Button guard label={t("common.remove")} onPress={() => saves.save(lane.remove(id))} />
      )}
      <Failure problem={saves.problem} onDismiss={saves.dismiss} />
    </CardFrame>
  );
}
