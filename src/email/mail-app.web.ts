import type { HandOver, MailDraft } from "@/email/mail-draft";

/** A browser reaches a mail app only through a `mailto:` link, which cannot carry the file. */
export async function handToMailApp(_draft: MailDraft): Promise<HandOver> {
  return "noMailApp";
}
