import { listPlainText } from "@/email/list-mail";
import { handToMailApp } from "@/email/mail-app";
import type { HandOver } from "@/email/mail-draft";
import type { Outbox } from "@/email/outbox";
import { parseRecipients } from "@/email/recipients";
import { listCsv } from "@/files/list-csv";
import { listRows, type Wording } from "@/lists/send-file";
import { requireSome, type Outgoing } from "@/lists/send-scope";
import type { WorkList } from "@/lists/work-list";

/** As typed. */
export interface EmailForm {
  recipients: string;
  subject: string;
  note: string;
}

export type Emailed = { kind: "posted"; jobId: string | undefined } | { kind: HandOver };

interface Request {
  list: Pick<WorkList, "id" | "name">;
  outgoing: Outgoing;
  form: EmailForm;
  wording: Wording & { moreInAttachment: (count: number) => string };
}

/** Through the library system where it sends mail, and otherwise through the phone's mail app. */
export async function emailList(
  outbox: Outbox,
  { list, outgoing, form, wording }: Request,
): Promise<Emailed> {
  const { headings } = wording;
  const { note } = form;
  const recipients = parseRecipients(form.recipients);
  // A subject is a mail header, which a line break would end.
  const subject = form.subject.replace(/\s+/g, " ").trim() || list.name;
  const entryCount = outgoing.entries.length;
  const rows = await listRows(outgoing, wording);
  requireSome(rows.length);

  if (outbox.isOffered) {
    const letter = { listId: list.id, recipients, subject, note, headings };
    const jobId = await outbox.post(letter, { listName: list.name, rows, entryCount });
    return { kind: "posted", jobId };
  }
  const body = listPlainText(rows.slice(0, entryCount), headings, note, wording.moreInAttachment);
  const attachment = await listCsv(list.name, headings, rows);
  return { kind: await handToMailApp({ recipients, subject, body, attachment }) };
}
