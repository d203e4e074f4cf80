import { z } from "zod";
import { listCsv, listHtml, type MailRow } from "@/email/list-mail";
import { fileName, type TextFile } from "@/files/text-file";
import type { LibraryApi } from "@/library/library-api";
import { readList, type ListTables } from "@/lists/list-tables";
import { ProblemError } from "@/problems/problem";
import type { Lane } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const emailSchema = z.object({
  listId: z.string(),
  recipients: z.array(z.string()),
  subject: z.string(),
  note: z.string(),
  /** In the language that the sender was using. */
  headings: z.object({
    title: z.string(),
    callNumber: z.string(),
    location: z.string(),
    barcode: z.string(),
  }),
});

export type Email = z.infer<typeof emailSchema>;

export async function mailContents(
  tables: ListTables,
  { listId, headings }: Email,
): Promise<{ rows: MailRow[]; attachment: TextFile }> {
  const { name, rows } = await tables.database.transact(async (transaction) => ({
    name: (await readList(transaction, tables, listId)).name,
    rows: (await transaction.read(tables.entries(listId))).all.map(({ item }) => item),
  }));
  if (rows.length === 0) throw new ProblemError("sendEmpty");
  const text = listCsv(rows, headings);
  return { rows, attachment: { name: fileName(name, "csv"), mimeType: "text/csv", text } };
}

/** Mail that the library system sends. A sent mail leaves the queue, and its addresses with it. */
export class Outbox {
  readonly lane: Lane<Email>;

  constructor(
    private readonly tables: ListTables,
    queue: Queue,
    { sendMail }: LibraryApi,
  ) {
    this.lane = queue.addLane({
      name: "emails",
      schema: emailSchema,
      batchSize: 1,
      async send([{ id, work }]) {
        if (!sendMail) throw new ProblemError("notOffered");
        const { recipients, subject, headings, note } = work;
        const { rows, attachment } = await mailContents(tables, work);
        await sendMail({
          id,
          recipients,
          subject,
          html: listHtml(rows, headings, note),
          attachment,
        });
        return async () => {};
      },
    });
  }

  /** Returns the job's id. */
  post(email: Email): Promise<string | undefined> {
    const { database, entries } = this.tables;
    return database.transact(async (transaction) => {
      if (database.count(entries(email.listId)) === 0) throw new ProblemError("sendEmpty");
      const [job] = await this.lane.add(transaction, [email]);
      return job?.id;
    });
  }
}
