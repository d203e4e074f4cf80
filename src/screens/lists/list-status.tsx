import type { ReactNode } from "react";
import { View } from "react-native";
import { JobState } from "@/components/job-state";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { ScansHeldUp } from "@/components/lists/waiting-notices";
import type { OpenList } from "@/components/lists/with-list";
import { layout } from "@/styles/layout";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";

/** The list's counts, and whatever of it waits for the server. */
export function ListStatus({ list, contents }: OpenList): ReactNode {
  const { t } = useWords();
  const { outbox } = useCarrel();
  const emails = useAllRows(outbox.lane.table).filter(({ work }) => work.listId === list.id);
  const facts = [
    t("common.items", { count: contents.entries.size }),
    contents.waiting.length > 0 && t("common.waiting", { count: contents.waiting.length }),
    list.serverReviewFileId && t("send.fileId", { id: list.serverReviewFileId }),
  ];
  return (
    <View style={layout.toolbar}>
      <ScansHeldUp count={contents.waiting.length} />
      {emails.map(({ id, work, problem }) => (
        <View key={id} style={layout.tight}>
          <Text>{`${t("email.title")}: ${work.recipients.join(", ")}`}</Text>
          <JobState
            lane={outbox.lane}
            jobId={id}
            problem={problem}
            pendingLabel={t("email.queued")}
          />
        </View>
      ))}
      <Text testID="list-count" size="small" muted>
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
