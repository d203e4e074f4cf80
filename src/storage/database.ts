import pLimit from "p-limit";
import type { z } from "zod";
import { ProblemError } from "@/problems/problem";
import { ChunkStore } from "@/storage/chunk-store";
import type { KeyValue } from "@/storage/key-value";
import { appendRows, editRows, insertRow, type Chunks } from "@/storage/chunks";
import { Rows } from "@/storage/rows";

/** What can be known of a table's rows without reading them all. */
export interface Digest<Row> {
  /** Names a row for `holds` and `editByKey`. */
  keyOf?(row: Row): string;
  /** The names of the tallies that a row counts in, for `count`. */
  talliesOf?(row: Row): readonly string[];
}

export interface Table<Row> extends Digest<Row> {
  readonly name: string;
  readonly schema: z.ZodType<Row>;
  /** What is safely stored. Null until the table has been read. */
  saved: Rows<Row> | null;
  /** What the running transaction has made of it. */
  draft: Rows<Row> | null;
}

/** Changes to any tables that are saved together or not at all. */
export class Transaction {
  readonly changes = new Map<string, Rows<unknown>>();
  readonly whenSaved: (() => void)[] = [];

  constructor(private readonly chunks: ChunkStore) {}

  async read<Row>(table: Table<Row>): Promise<Rows<Row>> {
    table.saved ??= new Rows(await this.chunks.read(table.name, table.schema));
    return table.draft ?? table.saved;
  }

  private async change<Row>(
    table: Table<Row>,
    change: (rows: Chunks<Row>) => Chunks<Row>,
  ): Promise<void> {
    const before = (await this.read(table)).chunks;
    const after = change(before);
    if (after === before) return;
    table.draft = new Rows(after);
    this.changes.set(table.name, table.draft);
  }

  /** Puts a row into a sorted table, after the last one that `isEarlier`. */
  insert<Row>(table: Table<Row>, added: Row, isEarlier: (row: Row) => boolean): Promise<void> {
    return this.change(table, (rows) => insertRow(rows, added, isEarlier));
  }

  /** Edits only the rows with these keys. */
  editByKey<Row>(
    table: Table<Row>,
    keys: ReadonlySet<string>,
    edit: (row: Row) => Row | null,
  ): Promise<void> {
    return this.edit(table, (row) => (keys.has(table.keyOf?.(row) ?? "") ? edit(row) : row));
  }

  append<Row>(table: Table<Row>, added: readonly Row[]): Promise<void> {
    return this.change(table, (rows) => appendRows(rows, added));
  }

  edit<Row>(table: Table<Row>, edit: (row: Row) => Row | null): Promise<void> {
    return this.change(table, (rows) => editRows(rows, edit));
  }

  replace<Row>(table: Table<Row>, rows: readonly Row[]): Promise<void> {
    return this.change(table, () => appendRows([], rows));
  }

  /** Empties every table whose name starts with `prefix`, without reading them. */
  drop(prefix: string): void {
    for (const name of this.chunks.tableNames()) {
      if (name.startsWith(prefix)) this.changes.set(name, new Rows([]));
    }
  }
}

/** One person's tables. Screens see only saved rows, so whatever they show survives a kill. */
export class Database {
  private readonly inTurn = pLimit(1);
  private readonly tables = new Map<string, Table<unknown>>();
  private readonly listeners = new Set<() => void>();
  private closed = false;
  /** Rises with every change that screens can see. */
  revision = 0;

  private constructor(private readonly chunks: ChunkStore) {}

  static async open(storage: KeyValue, prefix: string): Promise<Database> {
    return new Database(await ChunkStore.open(storage, prefix));
  }

  table<Row>(name: string, schema: z.ZodType<Row>, digest: Digest<Row> = {}): Table<Row> {
    const table: Table<Row> = { ...digest, name, schema, saved: null, draft: null };
    this.tables.set(name, table);
    return table;
  }

  /** Tables of one kind, such as each list's entries. */
  tablesOf<Row>(
    nameOf: (id: string) => string,
    schema: z.ZodType<Row>,
    digest: Digest<Row> = {},
  ): (id: string) => Table<Row> {
    const made = new Map<string, Table<Row>>();
    return (id) => {
      const table = made.get(id) ?? this.table(nameOf(id), schema, digest);
      made.set(id, table);
      return table;
    };
  }

  /** All rows, or those in one tally. */
  count(table: Table<unknown>, tally?: string): number {
    if (tally === undefined) return table.saved?.size ?? this.chunks.count(table.name);
    return table.saved?.all.filter((row) => table.talliesOf?.(row).includes(tally)).length ?? 0;
  }

  async holds<Row>(table: Table<Row>, key: string): Promise<boolean> {
    return (await this.load(table)).find((row) => table.keyOf?.(row) === key) !== undefined;
  }

  async load<Row>(table: Table<Row>): Promise<Rows<Row>> {
    return table.saved ?? this.transact((transaction) => transaction.read(table));
  }

  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    if (this.closed) return Promise.reject(new ProblemError("signedOut"));
    return this.inTurn(async () => {
      const transaction = new Transaction(this.chunks);
      const { changes, whenSaved } = transaction;
      try {
        const result = await work(transaction);
        if (changes.size > 0) {
          await this.chunks.commit(
            new Map([...changes].map(([name, rows]) => [name, rows.chunks])),
          );
        }
        for (const [name, rows] of changes) {
          const table = this.tables.get(name);
          if (table) table.saved = rows;
        }
        for (const effect of whenSaved) effect();
        return result;
      } finally {
        for (const table of this.tables.values()) table.draft = null;
        this.announce();
      }
    });
  }

  /** Whether unreadable data was set aside that staff have not been told of. */
  get damageUnseen(): boolean {
    return this.chunks.damageUnseen;
  }

  acknowledgeDamage(): Promise<void> {
    return this.transact(() => this.chunks.commit(new Map(), { damageUnseen: false }));
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Lets the transactions that were asked for finish, and refuses later ones. */
  close(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => {});
  }

  private announce(): void {
    this.revision += 1;
    for (const listener of this.listeners) listener();
  }
}

/** The head goes first, so that a kill halfway leaves no half list. */
export async function eraseDatabase(storage: KeyValue, prefix: string): Promise<void> {
  try {
    await storage.removeMany([`${prefix}head`]);
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await storage.removeMany(keys);
  } catch {
    throw new ProblemError("saveFailed");
  }
}
