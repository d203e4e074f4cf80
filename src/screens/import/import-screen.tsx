import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useCarrel } from "@/carrel/use-carrel";
import { BranchChoice } from "@/components/branch-choice";
import { FileImportSheet, useFileImport } from "@/components/file-import";
import { Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Tabs } from "@/components/ui/tabs";
import { useTask } from "@/components/use-task";
import { useWords } from "@/i18n/use-words";
import { importFile } from "@/lists/import";
import { useAwake } from "@/scanning/use-awake";
import { SkippedSheet } from "@/screens/import/skipped-sheet";
import { FileSource, PagingList, ReviewFiles, type Importer } from "@/screens/import/sources";
import { layout } from "@/styles/layout";

function openList(listId: string): void {
  router.replace(`/lists/${listId}`);
}

export function ImportScreen(): ReactNode {
  const { t } = useWords();
  const { lists } = useCarrel();
  const [tab, setTab] = useState<"reviewFiles" | "paging" | "file">("reviewFiles");
  const [choosingBranch, setChoosingBranch] = useState(false);
  const file = useFileImport((matched) => importFile(lists, matched), openList);
  const task = useTask(
    (importer: Importer, watch) => importer(watch),
    ({ listId, skipped }) => listId !== null && skipped.length === 0 && openList(listId),
  );
  useAwake(task.running);

  function sheet(): ReactNode {
    if (file.isOpen) return <FileImportSheet file={file} />;
    if (choosingBranch) {
      return (
        <Sheet title={t("paging.changeBranch")} onClose={() => setChoosingBranch(false)}>
          <BranchChoice onChosen={() => setChoosingBranch(false)} />
        </Sheet>
      );
    }
    const imported = task.result;
    if (!imported?.skipped.length) return null;
    const { listId } = imported;
    const goOn = listId === null ? task.cancel : () => openList(listId);
    return <SkippedSheet imported={imported} onClose={goOn} />;
  }

  // An import that has made its list stays busy until the list is on the screen.
  const source = { busy: task.running || task.result !== undefined, onImport: task.run };
  const footer = (task.running || task.problem) && (
    <View style={layout.fill}>
      {task.running && <ProgressLine progress={task.progress} onCancel={task.cancel} />}
      <Failure problem={task.problem} onDismiss={task.cancel} />
    </View>
  );
  return (
    <Screen scroll title={t("importing.title")} footer={footer} sheet={sheet()}>
      <View style={layout.row}>
        <Tabs
          options={[
            { value: "reviewFiles", label: t("importing.reviewFiles") },
            { value: "paging", label: t("home.paging") },
            { value: "file", label: t("file.tab") },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "reviewFiles" && <ReviewFiles {...source} />}
      {tab === "paging" && (
        <PagingList {...source} onChangeBranch={() => setChoosingBranch(true)} />
      )}
      {tab === "file" && <FileSource file={file} busy={source.busy} />}
    </Screen>
  );
}
