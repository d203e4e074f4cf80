import { z } from "zod";
import { listHtml } from "@/email/list-mail";
import { listCellsSchema, listCsv, type ListCells } from "@/files/list-csv";
import type { LibraryApi, Mail } from "@/library/library-api";
import { readList, type ListTables } from "@/lists/list-tables";
import { requireSome } from "@/lists/send-scope";
import { ProblemError } from "@/problems/problem";
import type { Table, Transaction } from "@/storage/database";
import { newId } from "@/storage/id";
import type { Job, Lane } from "@/sync/lane";
import type { Queue } from "@/sync/queue";

const letterSchema = z.object({
  listId: z.string(),
  recipients: z.array(z.string()),
  subject: z.string(),
  note: z.string(),
  /** In the language that the sender was using. */
  headings: listCellsSchema,
});

const emailSchema = letterSchema.extend({
  /** Names the rows as they were at Send. A mail from version 1.0 has none, and reads its list. */
  copy: z.object({ id: z.string(), listName: z.string(), entryCount: z.number() }).optional(),
});

export type Letter = z.infer<typeof letterSchema>;
type Email = z.infer<typeof emailSchema>;

export interface Enclosure {
  listName: string;
  rows: readonly ListCells[];
  /** The first rows are entries, and make the table. The attachment has the rest too. */
  entryCount: number;
}

/** Mail that the library system sends. A sent mail leaves the queue, and its addresses with it. */
export class Outbox {
  readonly lane: Lane<Email>;
  readonly isOffered: boolean;
  /** Apart from the queue, which is read at every start. */
  private readonly copies: (id: string) => Table<ListCells>;

  constructor(
    private readonly tables: ListTables,
    queue: Queue,
    { sendMail }: LibraryApi,
  ) {
    this.isOffered = sendMail !== null;
    this.copies = tables.database.tablesOf((id) => `mail/${id}/rows`, listCellsSchema);
    this.lane = queue.addLane({
      name: "emails",
      schema: emailSchema,
      batchSize: 1,
      onRemove: (transaction, jobs) => this.dropCopies(transaction, jobs),
      send: async ([job]) => {
        if (!sendMail) throw new ProblemError("notOffered");
        await sendMail(await this.compose(job));
        return async (transaction, jobs) => this.dropCopies(transaction, jobs);
      },
    });
  }

  /** Returns the job's id. */
  post(letter: Letter, { rows, ...about }: Enclosure): Promise<string | undefined> {
    return this.tables.database.transact(async (transaction) => {
      const copy = { id: newId(), ...about };
      await transaction.append(this.copies(copy.id), rows);
      const [job] = await this.lane.add(transaction, [{ ...letter, copy }]);
      return job?.id;
    });
  }

  private async compose({ id, work }: Job<Email>): Promise<Mail> {
    const { recipients, subject, headings, note } = work;
    const { listName, rows, entryCount } = await this.enclosureOf(work);
    requireSome(rows.length);
    const html = await listHtml(rows.slice(0, entryCount), headings, note);
    return { id, recipients, subject, html, attachment: await listCsv(listName, headings, rows) };
  }

  private async enclosureOf({ listId, copy }: Email): Promise<Enclosure> {
    const { database, entries } = this.tables;
    if (copy) return { ...copy, rows: (await database.load(this.copies(copy.id))).all };
    const { name } = await database.transact((transaction) =>
      readList(transaction, this.tables, listId),
    );
    const rows = (await database.load(entries(listId))).all.map(({ item }): ListCells => {
      const { title, callNumber, location, barcode } = item;
      return { title, callNumber, location, barcode };
    });
    return { listName: name, rows, entryCount: rows.length };
  }

  private dropCopies(transaction: Transaction, jobs: Job<Email>[]): void {
    for (const { work } of jobs) if (work.copy) transaction.drop(this.copies(work.copy.id).name);
  }
}
