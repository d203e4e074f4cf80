import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { EmptyLine, Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { Text } from "@/components/ui/text";
import { useServerRead } from "@/components/use-server-read";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import type { Watch } from "@/library/library-api";
import { importReviewFile, type Imported } from "@/lists/import";
import { importPagingList } from "@/paging/import";
import { barrierText } from "@/components/barrier-text";
import { WithBranch } from "@/components/branch-choice";
import { layout } from "@/styles/layout";
import { useSignedIn, useCarrel } from "@/carrel/use-carrel";

type Importer = (watch: Watch) => Promise<Imported>;

export function ImportScreen(): ReactNode {
  const { t } = useWords();
  const [tab, setTab] = useState<"files" | "paging">("files");
  const task = useTask(
    (importer: Importer, watch) => importer(watch),
    ({ listId, skipped }) =>
      router.replace(skipped ? `/lists/${listId}?skipped=${skipped}` : `/lists/${listId}`),
  );
  const Source = tab === "files" ? ReviewFiles : PagingList;

  const footer = (task.running || task.problem) && (
    <View style={layout.fill}>
      {task.running && <ProgressLine progress={task.progress} onCancel={task.cancel} />}
      <Failure problem={task.problem} onDismiss={task.cancel} />
    </View>
  );
  return (
    <Screen scroll title={t("importing.title")} footer={footer}>
      <View style={layout.row}>
        <Tabs
          options={[
            { value: "files", label: t("importing.reviewFiles") },
            { value: "paging", label: t("home.paging") },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <Source busy={task.running} onImport={task.run} />
    </Screen>
  );
}

interface SourceProps {
  busy: boolean;
  onImport: (importer: Importer) => void;
}

function ReviewFiles({ busy, onImport }: SourceProps): ReactNode {
  const { t } = useWords();
  const { library, lists } = useCarrel();
  const { result: files, state } = useServerRead(["review files"], () => library.listReviewFiles());
  if (!files) return state;
  if (files.length === 0) return <EmptyLine>{t("importing.none")}</EmptyLine>;
  return (
    <Card>
      {files.map((file) => (
        <Row
          key={file.id}
          testID="review-file-row"
          label={file.name}
          detail={file.size === null ? undefined : t("common.items", { count: file.size })}
          disabled={busy}
          onPress={() => onImport((watch) => importReviewFile(lists, library, file, watch))}
        />
      ))}
    </Card>
  );
}

function PagingList({ busy, onImport }: SourceProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { profile, carrel } = useSignedIn();
  const { paging, lists } = carrel;
  if (profile.barriers.paging)
    return <EmptyLine>{barrierText(profile.barriers.paging, words)}</EmptyLine>;
  return (
    <WithBranch>
      {(branch) => {
        const name = `${t("home.paging")} ${words.date(new Date().toISOString())}`;
        return (
          <View style={layout.stack}>
            <Text size="large">{branch.name}</Text>
            <Text muted>{t("importing.pagingHelp")}</Text>
            <Button
              testID="import-paging"
              look="accent"
              label={t("importing.importPaging")}
              disabled={busy}
              onPress={() =>
                onImport(async (watch) =>
                  importPagingList(lists, name, await paging.reload(branch.id, watch)),
                )
              }
            />
          </View>
        );
      }}
    </WithBranch>
  );
}
