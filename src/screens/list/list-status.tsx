import type { ReactNode } from "react";
import { View } from "react-native";
import { JobState } from "@/components/job-state";
import { Text } from "@/components/ui/text";
import { useWords } from "@/i18n/use-words";
import { ScansHeldUp } from "@/screens/list/waiting-notices";
import type { OpenList } from "@/screens/list/with-list";
import { countRows } from "@/storage/rows";
import { layout } from "@/styles/layout";
import { useAllRows, useWorkspace } from "@/workspace/use-workspace";

/** The list's counts, and whatever of it waits for the server. */
export function ListStatus({ list, contents }: OpenList): ReactNode {
  const { t } = useWords();
  const { outbox } = useWorkspace();
  const emails = useAllRows(outbox.lane.table).filter(({ work }) => work.listId === list.id);
  const facts = [
    t("common.items", { count: countRows(contents.entries) }),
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
