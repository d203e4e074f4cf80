import type { TextFile } from "@/files/text-file";

export interface MailDraft {
  recipients: string[];
  /** One line. */
  subject: string;
  /** Plain text. */
  body: string;
  attachment: TextFile;
}

/** Never "sent": Android reports that even when staff throw the draft away. */
export type HandOver = "handedOver" | "cancelled" | "noMailApp";
