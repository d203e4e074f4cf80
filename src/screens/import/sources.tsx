import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCarrel, useSignedIn } from "@/carrel/use-carrel";
import { barrierText } from "@/components/barrier-text";
import { WithBranch } from "@/components/branch-choice";
import type { FileImport } from "@/components/file-import";
import { ReadState } from "@/components/read-state";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { EmptyLine, Failure } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useServerRead } from "@/components/use-server-read";
import { useWords } from "@/i18n/use-words";
import type { Watch } from "@/library/library-api";
import { importReviewFile, type Imported } from "@/lists/import";
import { importPagingList } from "@/paging/import";
import { layout } from "@/styles/layout";

export type Importer = (watch: Watch) => Promise<Imported>;

interface SourceProps {
  busy: boolean;
  onImport: (importer: Importer) => void;
}

export function ReviewFiles({ busy, onImport }: SourceProps): ReactNode {
  const { t } = useWords();
  const { library, lists } = useCarrel();
  const read = useServerRead(["review files"], () => library.listReviewFiles());
  const files = read.result;
  if (!files) return <ReadState read={read} />;
  if (files.length === 0) return <EmptyLine>{t("importing.none")}</EmptyLine>;
  return (
    <Card>
      {files.map((file) => {
        const number = t("importing.number", { id: file.id });
        return (
          <Row
            guard
            key={file.id}
            testID="review-file-row"
            label={file.name}
            detail={
              file.size === null ? number : `${t("common.items", { count: file.size })} · ${number}`
            }
            disabled={busy}
            onPress={() => onImport((watch) => importReviewFile(lists, library, file, watch))}
          />
        );
      })}
    </Card>
  );
}

export function PagingList(props: SourceProps & { onChangeBranch: () => void }): ReactNode {
  const { busy, onImport, onChangeBranch } = props;
  const words = useWords();
  const { t } = words;
  const { profile, carrel } = useSignedIn();
  const { paging, lists } = carrel;
  if (profile.barriers.paging)
    return <EmptyLine>{barrierText(profile.barriers.paging, words)}</EmptyLine>;

  function importFrom(branchId: string): void {
    const name = `${t("home.paging")} ${words.date(new Date().toISOString())}`;
    onImport(async (watch) =>
      importPagingList(lists, name, await paging.reload(branchId, watch, words.language)),
    );
  }
  return (
    <WithBranch>
      {(branch) => (
        <View style={layout.stack}>
          <Card help={t("importing.pagingHelp")}>
            <Row
              testID="import-branch"
              label={branch.name}
              detail={t("paging.changeBranch")}
              mark="opens"
              disabled={busy}
              onPress={onChangeBranch}
            />
          </Card>
          <Button
            guard={branch.id}
            testID="import-paging"
            look="accent"
            label={t("importing.importPaging")}
            disabled={busy}
            onPress={() => importFrom(branch.id)}
          />
        </View>
      )}
    </WithBranch>
  );
}

export function FileSource({ file, busy }: { file: FileImport; busy: boolean }): ReactNode {
  const { t } = useWords();
  return (
    <View style={layout.stack}>
      <Text muted>{t("file.help")}</Text>
      <Button
        testID="import-file"
        look="accent"
        icon={FileText}
        label={t("file.choose")}
        busy={file.busy}
        disabled={busy}
        onPress={file.pick}
      />
      <Failure problem={file.problem} />
    </View>
  );
}
