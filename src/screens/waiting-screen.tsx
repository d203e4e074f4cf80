import type { ReactNode } from "react";
import { View } from "react-native";
import { HoldUpNotice } from "@/components/hold-up-notice";
import { JobState } from "@/components/job-state";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { useUnfinished } from "@/components/use-unfinished";
import { layout } from "@/styles/layout";

export function WaitingScreen(): ReactNode {
  const { t, number } = useWords();
  const kinds = useUnfinished();
  const retrying = useTask(() => Promise.all(kinds.map(({ lane }) => lane.retry())));
  const rows = kinds.flatMap((kind) =>
    kind.jobs.map((job, index) => ({ kind, job, isFirst: index === 0 })),
  );
  const footer = rows.length > 0 && (
    <View style={[layout.fill, layout.stack]}>
      <Failure problem={retrying.problem} />
      <Button
        look="accent"
        label={t("common.retry")}
        busy={retrying.running}
        onPress={() => retrying.run()}
      />
    </View>
  );
  return (
    <Screen title={t("sync.title")} footer={footer}>
      <LongList
        data={rows}
        empty={t("sync.empty")}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item: { kind, job, isFirst } }) => (
          <>
            {isFirst && (
              <View style={layout.toolbar}>
                <GroupLabel>{`${kind.label} · ${number(kind.jobs.length)}`}</GroupLabel>
                <HoldUpNotice lane={kind.lane} />
              </View>
            )}
            <View testID="job-row" style={[layout.listRow, layout.tight]}>
              <Text size="large">{job.subject}</Text>
              <JobState lane={kind.lane} jobId={job.id} problem={job.problem} />
            </View>
          </>
        )}
      />
    </Screen>
  );
}
