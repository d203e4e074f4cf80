import pLimit from "p-limit";
import { z } from "zod";
import { ProblemError } from "@/problems/problem";
import { ChunkStore } from "@/storage/chunk-store";
import { editChunk } from "@/storage/chunks";
import type { KeyValue } from "@/storage/key-value";
import type { Digest } from "@/storage/pages";
import type { Rows } from "@/storage/rows";
import { halfPurged, save } from "@/storage/save";
import { get } from "@/storage/slots";
import { Table } from "@/storage/table";
import { onlyKeys, Transaction, type Edit } from "@/storage/transaction";
import { Unloader } from "@/storage/unloader";

export type { Table, Transaction };

/** One person's tables. Screens see only saved rows, so whatever they show survives a kill. */
export class Database {
  private readonly inTurn = pLimit(1);
  private readonly oneUpgrade = pLimit(1);
  private readonly tables = new Map<string, Table<unknown>>();
  /** Tables that hold something which has yet to be written. Each commit takes them along. */
  private readonly ahead = new Set<Table<unknown>>();
  private readonly unloader = new Unloader();
  private readonly listeners = new Set<() => void>();
  private closed = false;
  /** Rises with every change that screens can see. */
  revision = 0;

  private constructor(
    private readonly store: ChunkStore,
    private readonly halfPurgedNames: string[],
  ) {}

  static async open(storage: KeyValue, prefix: string): Promise<Database> {
    const store = await ChunkStore.open(storage, prefix);
    return new Database(store, await halfPurged(store));
  }

  /** Once read, it stays loaded, so its keys alone are not worth storing. */
  table<Row>(name: string, schema: z.ZodType<Row>, digest?: Digest<Row>): Table<Row> {
    const table = this.addTable(name, schema, digest, Boolean(digest?.talliesOf));
    table.users += 1;
    return table;
  }

  /** Tables of one kind, such as each list's entries. A big one that nobody follows may be unloaded. */
  tablesOf<Row>(
    nameOf: (id: string) => string,
    schema: z.ZodType<Row>,
    digest?: Digest<Row>,
  ): (id: string) => Table<Row> {
    const made = new Map<string, Table<Row>>();
    return (id) => {
      const table = made.get(id) ?? this.addTable(nameOf(id), schema, digest, Boolean(digest));
      made.set(id, table);
      return table;
    };
  }

  /** All rows, or those in one tally. It reads nothing. */
  count(table: Table<unknown>, tally?: string): number {
    return table.count(tally);
  }

  /** It reads no rows, and neither waits for a transaction nor holds one up. */
  async holds<Row>(table: Table<Row>, key: string): Promise<boolean> {
    await this.upgrade(table);
    return table.holds(key);
  }

  /**
   * As the transaction's `editByKey`, but it tries `edit` beforehand and takes a turn only if a row
   * would change. So `edit` must do nothing but return its row.
   */
  async editByKey<Row>(
    table: Table<Row>,
    keys: ReadonlySet<string>,
    edit: Edit<Row>,
  ): Promise<void> {
    await this.upgrade(table);
    const parts = await table.holders(keys);
    const keyed = onlyKeys(table, keys, edit);
    if (parts.some(({ rows = [] }) => editChunk(rows, keyed) !== rows)) {
      await this.transact((transaction) => transaction.editByKey(table, keys, edit));
    } else if (parts.length > 0) {
      this.unloader.touch(table);
      this.unloadSoon();
    }
  }

  /** Transactions on other tables go on while it reads. */
  async load<Row>(table: Table<Row>): Promise<Rows<Row>> {
    this.unloader.touch(table);
    if (table.saved) return table.saved;
    this.requireOpen();
    const rows = await table.load();
    this.unloadSoon();
    return rows;
  }

  /** Keeps a table from being unloaded, until the function that it returns is called. */
  follow(table: Table<unknown>): () => void {
    table.users += 1;
    return () => {
      table.users -= 1;
      this.unloader.touch(table);
      this.unloadSoon();
    };
  }

  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.turn(async () => {
      const transaction = new Transaction(
        (prefix) => this.tablesUnder(prefix),
        (table) => this.unloader.touch(table),
      );
      const { changed, whenSaved } = transaction;
      let saved = false;
      try {
        const result = await work(transaction);
        if (changed.size > 0) {
          await save(this.store, this.ahead, transaction);
          saved = true;
        }
        for (const effect of whenSaved) effect();
        return result;
      } finally {
        for (const table of changed) table.draft = null;
        if (this.unloader.trim() || saved) this.announce();
      }
    });
  }

  /** Whether a `purge` of this prefix began with storage full and was never recorded. Do it again. */
  wasHalfPurged(prefix: string): boolean {
    return this.halfPurgedNames.some((name) => name.startsWith(prefix));
  }

  /** Whether unreadable data was set aside that staff have not been told of. */
  get damageUnseen(): boolean {
    return this.store.damageUnseen;
  }

  acknowledgeDamage(): Promise<void> {
    return this.turn(async () => {
      await save(this.store, this.ahead, null, { damageUnseen: false });
      this.announce();
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Lets the transactions that were asked for finish, and refuses later ones. */
  close(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => this.store.tidying);
  }

  private requireOpen(): void {
    if (this.closed) throw new ProblemError("signedOut");
  }

  private async turn<Result>(work: () => Promise<Result>): Promise<Result> {
    this.requireOpen();
    return this.inTurn(work);
  }

  private addTable<Row>(
    name: string,
    schema: z.ZodType<Row>,
    digest?: Digest<Row>,
    summarised = false,
  ): Table<Row> {
    const table: Table<Row> = new Table(this.store, name, schema, digest, summarised, () =>
      this.loaded(table),
    );
    this.tables.set(name, table);
    // If this fails, the next read tries again.
    this.upgrade(table).catch(() => {});
    return table;
  }

  /** Format 1 kept no tallies or keys. They come from reading each table once, one table at a time. */
  private async upgrade(table: Table<unknown>): Promise<void> {
    this.requireOpen();
    if (!table.needsWholeRead) return;
    await this.oneUpgrade(async () => {
      if (table.needsWholeRead) await this.load(table);
    });
  }

  private tablesUnder(prefix: string): Table<unknown>[] {
    const names = new Set([...Object.keys(this.store.listings), ...this.tables.keys()]);
    return [...names]
      .filter((name) => name.startsWith(prefix))
      .map((name) => this.tables.get(name) ?? this.addTable(name, z.unknown()))
      .filter((table) => table.count() > 0 || table.draft);
  }

  private loaded(table: Table<unknown>): void {
    if (table.isAhead) {
      this.ahead.add(table);
      // If it cannot be written now, it goes with the next commit.
      this.turn(() => save(this.store, this.ahead, null)).catch(() => {});
    }
    this.unloader.touch(table);
    this.announce();
  }

  /** A running transaction may count on what it has read. */
  private unloadSoon(): void {
    void this.inTurn(() => this.unloader.trim() && this.announce());
  }

  private announce(): void {
    this.revision += 1;
    for (const listener of this.listeners) listener();
  }
}

/** False from the moment that `eraseDatabase` has begun. */
export async function hasDatabase(storage: KeyValue, prefix: string): Promise<boolean> {
  return (await get(storage, [`${prefix}head`]))[0] !== null;
}

/** The head goes first, so that a kill halfway leaves no half list. Calling it again finishes the job. */
export async function eraseDatabase(storage: KeyValue, prefix: string): Promise<void> {
  try {
    await storage.removeMany([`${prefix}head`]);
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) await storage.removeMany(keys);
  } catch {
    throw new ProblemError("saveFailed");
  }
}
