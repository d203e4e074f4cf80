import { useState, type ReactNode } from "react";
import { useCarrel } from "@/carrel/use-carrel";
import { FileSummary } from "@/components/file-summary";
import { Button } from "@/components/ui/button";
import { Card, Row } from "@/components/ui/card";
import { Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { useTask, type Task } from "@/components/use-task";
import { openBarcodeFile, type BarcodeFile, type Column } from "@/files/barcode-file";
import { matchFile, type MatchedFile } from "@/files/match-file";
import { pickFile } from "@/files/pick-file";
import { useWords } from "@/i18n/use-words";
import type { Problem } from "@/problems/problem";
import { useAwake } from "@/scanning/use-awake";

export interface FileImport {
  pick: () => void;
  /** While the file is being picked and read. */
  busy: boolean;
  /** Why the file was refused. The screen shows it, beside its button. */
  problem: Problem | null;
  /** Whether the screen should show `FileImportSheet`. */
  isOpen: boolean;
  close: () => void;
  opened: BarcodeFile | null;
  /** Null while staff choose. */
  column: Column | null;
  choose: (column: Column | null) => void;
  matching: Task<Choice, MatchedFile>;
  accepting: Task<MatchedFile, unknown>;
}

interface Choice {
  file: BarcodeFile;
  column: Column;
}

/**
 * From picking a file of barcodes to accepting its summary. What `onAccept` throws shows in the
 * sheet. `onDone` follows it, unless staff have left meanwhile.
 */
export function useFileImport<Result>(
  onAccept: (file: MatchedFile) => Promise<Result>,
  onDone?: (result: Result) => void,
): FileImport {
  const { library } = useCarrel();
  const [column, setColumn] = useState<Column | null>(null);
  const matching = useTask((choice: Choice, watch) =>
    matchFile(library, choice.file, choice.column, watch),
  );
  const opening = useTask(
    async () => {
      const file = await pickFile();
      return file && openBarcodeFile(file);
    },
    (file) => chooseIn(file, file?.column ?? null),
  );
  const accepting = useTask(
    (file: MatchedFile) => onAccept(file),
    (result) => {
      close();
      onDone?.(result);
    },
  );
  useAwake(matching.running || accepting.running);

  function chooseIn(file: BarcodeFile | null, chosen: Column | null): void {
    matching.cancel();
    accepting.cancel();
    setColumn(chosen);
    if (file && chosen) matching.run({ file, column: chosen });
  }

  function close(): void {
    opening.cancel();
    chooseIn(null, null);
  }

  const opened = opening.result ?? null;
  // There is nothing left to do in a sheet for a file that is damaged or has no barcodes.
  const isRefused = opened?.column === column && matching.problem?.code.startsWith("file");
  return {
    pick: () => opening.run(),
    busy: opening.running,
    problem: isRefused ? matching.problem : opening.problem,
    isOpen: opened !== null && !isRefused,
    close,
    opened,
    column,
    choose: (chosen) => chooseIn(opened, chosen),
    matching,
    accepting,
  };
}

export function FileImportSheet({ file }: { file: FileImport }): ReactNode {
  const { t } = useWords();
  const { opened, column, matching, accepting } = file;
  if (!opened) return null;

  function nameOf({ heading, index }: Column): string {
    return heading.slice(0, 60) || t("inventory.column", { number: index + 1 });
  }

  if (!column) {
    return (
      <Sheet title={t("inventory.whichColumn")} onClose={file.close}>
        <Card>
          {opened.columns.map((one) => (
            <Row
              guard
              key={one.index}
              testID="column-row"
              label={nameOf(one)}
              detail={one.samples.map((sample) => sample.slice(0, 40)).join(", ")}
              onPress={() => file.choose(one)}
            />
          ))}
        </Card>
      </Sheet>
    );
  }

  const matched = matching.result;
  const button = matched && (
    <Button
      grow
      guard
      testID="file-confirm"
      look="accent"
      label={t("file.accept")}
      busy={accepting.running}
      onPress={() => accepting.run(matched)}
    />
  );
  return (
    <Sheet holdsWork title={opened.name} onClose={file.close} buttons={button}>
      <Failure problem={accepting.problem} />
      <Failure problem={matching.problem} onRetry={() => file.choose(column)} />
      {matching.running && <ProgressLine progress={matching.progress} onCancel={file.close} />}
      {!matching.running && opened.columns.length > 1 && (
        <Card>
          <Row
            guard
            testID="change-column"
            label={t("file.column")}
            detail={nameOf(column)}
            mark="opens"
            disabled={accepting.running}
            onPress={() => file.choose(null)}
          />
        </Card>
      )}
      {matched && <FileSummary file={matched} />}
    </Sheet>
  );
}
