import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import type { HandOver, MailDraft } from "@/email/mail-draft";
import { writeToOutbox } from "@/files/file-cache";

export async function handToMailApp(draft: MailDraft): Promise<HandOver> {
  if (!(await isAvailableAsync())) return "noMailApp";
  const { status } = await composeAsync({
    recipients: draft.recipients,
    subject: draft.subject,
    body: draft.body,
    isHtml: false,
    attachments: [writeToOutbox(draft.attachment)],
  });
  return status === MailComposerStatus.CANCELLED ? "cancelled" : "handedOver";
}
