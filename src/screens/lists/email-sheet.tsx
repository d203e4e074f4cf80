import { useState, type ReactNode } from "react";
import { JobState } from "@/components/job-state";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Failure, Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTask } from "@/components/use-task";
import { listPlainText } from "@/email/list-mail";
import { handToMailApp } from "@/email/mail-app";
import { mailContents } from "@/email/outbox";
import { parseRecipients } from "@/email/recipients";
import { shareFile } from "@/files/share-file";
import type { TextFile } from "@/files/text-file";
import { useWords } from "@/i18n/use-words";
import { ScansNotIncluded } from "@/components/lists/waiting-notices";
import type { OpenList } from "@/components/lists/with-list";
import { useAllRows, useSignedIn, useCarrel } from "@/carrel/use-carrel";

type Outcome =
  | { kind: "posted"; jobId: string | undefined }
  | { kind: "handedOver" | "cancelled" | "noMailApp"; attachment: TextFile };

export function EmailSheet({
  list,
  contents,
  onClose,
}: OpenList & { onClose: () => void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lists, library, outbox } = useCarrel();
  const [recipients, setRecipients] = useState("");
  const [subject, setSubject] = useState(list.name);
  const [note, setNote] = useState("");

  const sending = useTask(async (): Promise<Outcome> => {
    const headings = {
      title: t("email.titleHeading"),
      callNumber: t("email.callNumberHeading"),
      location: t("email.locationHeading"),
      barcode: t("email.barcodeHeading"),
    };
    const oneLine = subject.replace(/\s+/g, " ").trim() || list.name;
    const email = {
      listId: list.id,
      recipients: parseRecipients(recipients),
      subject: oneLine,
      note,
      headings,
    };
    if (library.sendMail) return { kind: "posted", jobId: await outbox.post(email) };

    const { rows, attachment } = await mailContents(lists, email);
    const body = listPlainText(rows, headings, note, (count) =>
      t("email.moreInAttachment", { count }),
    );
    return { kind: await handToMailApp({ ...email, body, attachment }), attachment };
  });

  const { result, problem } = sending;
  if (result && result.kind !== "cancelled")
    return <OutcomeSheet outcome={result} onClose={onClose} />;

  const isAboutRecipients = problem?.code.startsWith("recipients");
  const button = (
    <Button
      grow
      testID="email-submit"
      look="accent"
      label={t(library.sendMail ? "common.send" : "email.openMailApp")}
      busy={sending.running}
      onPress={() => sending.run()}
    />
  );
  return (
    <Sheet
      title={t("email.title")}
      onClose={onClose}
      holdsWork={recipients !== "" || note !== ""}
      buttons={button}
    >
      <ScansNotIncluded count={contents.waiting.length} />
      <Failure problem={isAboutRecipients ? null : problem} />
      <Field
        {...VERBATIM}
        testID="email-recipients"
        label={t("email.recipients")}
        help={t("email.recipientsHelp")}
        // The phones' address keyboards hide the comma.
        inputMode="text"
        value={recipients}
        error={problem && isAboutRecipients ? words.problem(problem) : null}
        onChangeText={setRecipients}
      />
      <Field
        testID="email-subject"
        label={t("email.subject")}
        value={subject}
        onChangeText={setSubject}
      />
      <Field
        testID="email-note"
        label={t("email.note")}
        multiline
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

function OutcomeSheet({ outcome, onClose }: { outcome: Outcome; onClose: () => void }): ReactNode {
  const { t } = useWords();
  const saving = useTask(shareFile);
  const button =
    outcome.kind === "noMailApp" ? (
      <Button
        grow
        testID="save-csv"
        look="accent"
        label={t("email.saveCsv")}
        onPress={() => saving.run(outcome.attachment)}
      />
    ) : (
      <Button grow label={t("common.done")} onPress={onClose} />
    );
  return (
    <Sheet title={t("email.title")} onClose={onClose} buttons={button}>
      {outcome.kind === "posted" && <PostedState jobId={outcome.jobId} onRemoved={onClose} />}
      {outcome.kind === "handedOver" && <Notice tone="good" text={t("email.handedOver")} />}
      {outcome.kind === "noMailApp" && <Notice tone="info" text={t("email.noMailApp")} />}
      <Failure problem={saving.problem} />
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
        />
      ) : (
        <Notice tone="good" text={t("email.sent")} />
      )}
      {job && !job.problem && <Text muted>{t("email.queuedHelp")}</Text>}
      {!server && <Text muted>{t("email.demoNote")}</Text>}
    </>
  );
}
