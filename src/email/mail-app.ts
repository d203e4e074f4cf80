import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import type { HandOver, MailDraft } from "@/email/mail-draft";
import { writeToOutbox } from "@/files/file-cache";

export async function handToMailApp(draft: MailDraft): Promise<HandOver> {
  if (!(await isAvailableAsync())) return "noMailApp";
  const { status } = await composeAsync({
    recipients: draft.recipients,
    // A subject is a mail header, which a line break would end.
    subject: draft.subject.replace(/\s+/g, " "),
    body: draft.body,
    isHtml: false,
    attachments: [writeToOutbox(draft.attachment)],
  });
  return status === MailComposerStatus.CANCELLED ? "cancelled" : "handedOver";
}
