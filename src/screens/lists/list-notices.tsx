import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAllRows, useCarrel, useSignedIn } from "@/carrel/use-carrel";
import { barrierText } from "@/components/barrier-text";
import { holdUpText } from "@/components/hold-up-notice";
import type { OpenList } from "@/components/lists/with-list";
import { Failure, Notice } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import type { Task } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { barrierOf } from "@/lists/recent";
import { UnsavedScans } from "@/screens/lists/unsaved-scans";
import type { ListEdits, Outcome } from "@/screens/lists/use-list-edits";
import { radius, space, themed } from "@/styles/theme";

interface Props extends OpenList {
  edits: ListEdits;
  outcome: Outcome;
  refreshing: Task<void, { gone: number }>;
}

/** How the last edit and a refresh went, and whatever of the list waits for the server. */
export function ListNotices({ list, contents, edits, outcome, refreshing }: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const barrier = barrierOf(list, useSignedIn().profile.barriers);
  const waiting = contents.waiting.filter((job) => !job.problem).length;
  const gone = refreshing.result?.gone ?? 0;
  const { report } = outcome;
  const removed = report?.removed;
  const restore = removed && {
    testID: "restore",
    guard: report.text,
    label: t("scanner.putBack"),
    onPress: () => edits.restore(removed, report.text),
  };
  return (
    <>
      {report && (
        <Notice
          tone="neutral"
          text={report.text}
          action={restore}
          onDismiss={() => edits.tell(null)}
        />
      )}
      {barrier && <Notice tone="neutral" text={barrierText(barrier, words)} />}
      {/* One outage causes both, and one notice is enough. */}
      {waiting > 0 && !refreshing.problem && <HoldUp count={waiting} />}
      <UnsavedScans listId={list.id} />
      <WaitingMail listId={list.id} />
      {refreshing.running && (
        <View style={styles.progress}>
          <ProgressLine progress={refreshing.progress} onCancel={refreshing.cancel} />
        </View>
      )}
      <Failure
        problem={refreshing.problem}
        onRetry={() => refreshing.run()}
        onDismiss={refreshing.cancel}
      />
      {gone > 0 && (
        <Notice
          tone="neutral"
          text={t("list.goneReport", { count: gone })}
          onDismiss={refreshing.cancel}
        />
      )}
      <Failure problem={outcome.problem} onDismiss={outcome.dismissProblem} />
    </>
  );
}

/** An outage can last all day, so staff may put its notice away to see the rows under it. */
function HoldUp({ count }: { count: number }): ReactNode {
  const words = useWords();
  const lane = useCarrel().lists.waiting;
  const holdUp = useStore(lane.status, (status) => status.holdUp);
  const [dismissed, setDismissed] = useState(false);
  if (!holdUp || dismissed) return null;
  return (
    <Notice
      tone="info"
      text={holdUpText(holdUp, words)}
      detail={words.t("list.scansWaiting", { count })}
      action={{ label: words.t("common.retry"), onPress: () => lane.wake() }}
      onDismiss={() => setDismissed(true)}
    />
  );
}

/** One notice stands for all of a list's mails, since each more would cover another row. */
function WaitingMail({ listId }: { listId: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { outbox } = useCarrel();
  const mails = useAllRows(outbox.lane.table).filter(({ work }) => work.listId === listId);
  const mail = mails.find(({ problem }) => problem) ?? mails[0];
  if (!mail) return null;
  return (
    <Notice
      tone={mail.problem ? "bad" : "info"}
      text={t("common.labelled", { label: t("email.title"), value: mail.work.subject })}
      detail={mail.problem ? words.problem(mail.problem) : t("email.queued")}
      action={{ label: t("sync.title"), onPress: () => router.push("/waiting") }}
    />
  );
}

const useStyles = themed((colors) => ({
  progress: {
    paddingLeft: space.md,
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint.neutral,
  },
}));
