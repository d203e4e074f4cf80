import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Failure } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useSaves } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { Problem } from "@/problems/problem";
import { layout } from "@/styles/layout";
import type { AnyLane } from "@/sync/queue";

interface Props {
  lane: AnyLane;
  jobId: string;
  problem: Problem | null;
  pendingLabel?: string;
  /** Offers removal under this name while the job is still pending. */
  removeLabel?: string;
  /** Called before the job goes, for a screen that would take its absence for success. */
  onRemove?: () => void;
}

/** A queued job: pending, or failed with its reason and the choice to retry or remove it. */
export function JobState(props: Props): ReactNode {
  const { lane, jobId, problem, pendingLabel, removeLabel, onRemove } = props;
  const words = useWords();
  const { t } = words;
  const saves = useSaves();

  function remove(): void {
    if (!lane.underWay.getState().ids.has(jobId)) onRemove?.();
    saves.save(lane.remove(jobId));
  }

  return (
    <View style={layout.tight}>
      {problem ? (
        <>
          <View style={layout.facts}>
            <Pill tone="bad" label={t("sync.failed")} />
            <Text tone="bad">{words.problem(problem)}</Text>
          </View>
          <View style={layout.wrap}>
            <Button
              guard
              label={t("common.retry")}
              onPress={() => saves.save(lane.retry(new Set([jobId])))}
            />
            <Button guard label={t("common.remove")} onPress={remove} />
          </View>
        </>
      ) : (
        <View style={layout.facts}>
          <Pill tone="info" label={pendingLabel ?? t("sync.pending")} />
          {removeLabel && <Button guard label={removeLabel} onPress={remove} />}
        </View>
      )}
      <Failure problem={saves.problem} onDismiss={saves.dismiss} />
    </View>
  );
}
