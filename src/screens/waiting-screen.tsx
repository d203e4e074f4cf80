import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useCarrel, useSaved } from "@/carrel/use-carrel";
import { questionOf } from "@/circulation/use";
import { holdUpCause, holdUpText } from "@/components/hold-up-notice";
import { Button, IconButton } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/card";
import { LongList } from "@/components/ui/long-list";
import { Failure, Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { UseJobActions } from "@/components/use-job-actions";
import { useSaves, useTask } from "@/components/use-task";
import { useUnfinished, type UnfinishedKind } from "@/components/use-unfinished";
import { useWords } from "@/i18n/use-words";
import { layout } from "@/styles/layout";
import { space, themed } from "@/styles/theme";
import type { Job } from "@/sync/lane";

interface JobLine {
  kind: UnfinishedKind;
  job: Job<unknown>;
  index: number;
}

export function WaitingScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { queue, counter } = useCarrel();
  const kinds = useUnfinished();
  const holdUp = useStore(queue.state, (state) => state.holdUp);
  const saves = useSaves();
  const retrying = useTask(() =>
    Promise.all(
      kinds.map(({ lane }) =>
        lane === counter.lane ? counter.lane.retry((use) => !questionOf(use)) : lane.retry(),
      ),
    ),
  );
  const lines = kinds.flatMap((kind) => kind.jobs.map((job, index) => ({ kind, job, index })));

  const notices = (
    <>
      {holdUp && (
        <Notice tone="info" text={holdUpText(holdUp, words)} detail={holdUpCause(holdUp, words)} />
      )}
      <Failure problem={saves.problem} onDismiss={saves.dismiss} />
      <Failure problem={retrying.problem} onDismiss={retrying.cancel} />
    </>
  );
  const footer = lines.length > 0 && (
    <Button
      grow
      look="accent"
      label={t("common.retry")}
      busy={retrying.running}
      onPress={() => retrying.run()}
    />
  );
  return (
    <Screen title={t("sync.title")} notices={notices} footer={footer}>
      <LongList
        data={lines}
        empty={t("sync.empty")}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <JobRow {...item} save={saves.save} />}
      />
    </Screen>
  );
}

function JobRow(props: JobLine & { save: (saving: Promise<unknown>) => void }): ReactNode {
  const { kind, job, index, save } = props;
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const { lists } = useCarrel();
  const { title, barcode, listId, use } = kind.subjectAt(index);
  const listName = useSaved(() => lists.lists.saved?.find(({ id }) => id === listId)?.name);
  const question = use ? questionOf(use) : null;
  const { id, problem } = job;
  const facts = [!problem && kind.state, title && barcode, listName].filter(Boolean).join(" · ");

  return (
    <>
      {index === 0 && (
        <View style={layout.toolbar}>
          <GroupLabel>{`${kind.label} · ${words.number(kind.jobs.length)}`}</GroupLabel>
        </View>
      )}
      <View testID="job-row" style={styles.job}>
        <View style={styles.line}>
          <View style={[layout.fill, layout.lines]}>
            <Text size="large" face={title ? "regular" : "mono"}>
              {title || barcode}
            </Text>
            <View style={layout.facts}>
              {problem && !question && <Pill tone="bad" label={t("sync.failed")} />}
              {facts !== "" && <Text muted>{facts}</Text>}
            </View>
          </View>
          {problem && !question && (
            <IconButton
              guard
              icon={RotateCw}
              label={t("common.retry")}
              onPress={() => save(kind.lane.retry(new Set([id])))}
            />
          )}
          <IconButton
            guard={problem?.code ?? true}
            icon={Trash}
            label={t("common.remove")}
            onPress={() => save(kind.lane.remove(id))}
          />
        </View>
        {problem && (
          <View style={styles.outcome}>
            <Text tone={question ? "warning" : "bad"}>
              {question === "whichItem" ? t("list.sharedBarcode") : words.problem(problem)}
            </Text>
            {use && <UseJobActions job={use} />}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themed(() => ({
  job: { paddingLeft: space.lg, paddingVertical: space.sm, gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  outcome: { paddingRight: space.lg, gap: space.sm },
}));
