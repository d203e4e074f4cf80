import { useState, type ReactNode } from "react";
import { useAllRows, useCarrel, useSignedIn } from "@/carrel/use-carrel";
import { JobState } from "@/components/job-state";
import { ScopeChoice, type OutgoingProps } from "@/components/outgoing/scope-choice";
import { wordingOf } from "@/components/outgoing/wording";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure, Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { emailList, type EmailForm } from "@/email/email-list";
import { shareFile } from "@/files/share-file";
import { useWords } from "@/i18n/use-words";
import { csvFile } from "@/lists/send-file";

export function EmailSheet({ list, choice, onClose }: OutgoingProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { outbox } = useCarrel();
  const { name } = choice;
  const [typed, setTyped] = useState<Partial<EmailForm>>({});
  const form = { recipients: "", subject: name, note: "", ...typed };
  const outgoing = choice.scope;
  const wording = {
    ...wordingOf(words),
    moreInAttachment: (count: number) => t("email.moreInAttachment", { count }),
  };
  const sending = useTask(() =>
    emailList(outbox, { list: { id: list.id, name }, outgoing, form, wording }),
  );
  const saving = useTask(async () => shareFile(await csvFile(name, outgoing, wording)));
  const { result, problem } = sending;

  // Android says that it has a mail app even where none will take the file.
  const saveButton = (
    <Button
      grow
      guard={result?.kind ?? true}
      testID="save-csv"
      look={result?.kind === "noMailApp" ? "accent" : "outline"}
      label={t("email.saveCsv")}
      busy={saving.running}
      disabled={sending.running}
      onPress={() => saving.run()}
    />
  );

  if (result && result.kind !== "cancelled") {
    const buttons = (
      <>
        {saveButton}
        <Button grow guard="done" label={t("common.done")} onPress={onClose} />
      </>
    );
    return (
      <Sheet title={t("email.title")} onClose={onClose} buttons={buttons}>
        {result.kind === "posted" && <PostedState jobId={result.jobId} onRemoved={onClose} />}
        {result.kind === "handedOver" && <Notice tone="good" text={t("email.handedOver")} />}
        {result.kind === "noMailApp" && <Notice tone="info" text={t("email.noMailApp")} />}
        <Failure problem={saving.problem} />
      </Sheet>
    );
  }

  const recipientsProblem = problem?.code.startsWith("recipients") ? problem : null;
  const buttons = (
    <>
      {saveButton}
      <Button
        grow
        guard
        testID="email-submit"
        look="accent"
        label={t(outbox.isOffered ? "common.send" : "email.openMailApp")}
        busy={sending.running}
        onPress={() => sending.run()}
      />
    </>
  );
  return (
    <Sheet
      title={t("email.title")}
      onClose={onClose}
      holdsWork={form.recipients !== "" || form.note !== "" || form.subject !== name}
      buttons={buttons}
    >
      <Failure problem={(recipientsProblem ? null : problem) ?? saving.problem} />
      <ScopeChoice
        hasCsv
        list={list}
        choice={choice}
        disabled={sending.running || saving.running}
      />
      <Field
        {...VERBATIM}
        testID="email-recipients"
        label={t("email.recipients")}
        help={t("email.recipientsHelp")}
        // The phones' address keyboards hide the comma.
        inputMode="text"
        value={form.recipients}
        error={recipientsProblem && words.problem(recipientsProblem)}
        refusal={recipientsProblem}
        onChangeText={(recipients) => {
          if (recipientsProblem) sending.cancel();
          setTyped({ ...typed, recipients });
        }}
      />
      <Field
        testID="email-subject"
        label={t("email.subject")}
        value={form.subject}
        onChangeText={(subject) => setTyped({ ...typed, subject })}
      />
      <Field
        testID="email-note"
        label={t("email.note")}
        multiline
        value={form.note}
        onChangeText={(note) => setTyped({ ...typed, note })}
      />
    </Sheet>
  );
}

function PostedState({
  jobId,
  onRemoved,
}: {
  jobId: string | undefined;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useWords();
  const { server, carrel } = useSignedIn();
  const { lane } = carrel.outbox;
  const job = useAllRows(lane.table).find(({ id }) => id === jobId);
  return (
    <>
      {job ? (
        <JobState
          lane={lane}
          onRemove={onRemoved}
          jobId={job.id}
          problem={job.problem}
          pendingLabel={t("email.queued")}
          removeLabel={t("common.remove")}
        />
      ) : (
        <Notice tone="good" text={t("email.sent")} />
      )}
      {job && !job.problem && <Text muted>{t("email.queuedHelp")}</Text>}
      {!server && <Text muted>{t("email.demoNote")}</Text>}
    </>
  );
}
