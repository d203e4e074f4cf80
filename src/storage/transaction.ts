import { appendRows, editChunk, editRows, insertRow, type Chunks } from "@/storage/chunks";
import { Rows } from "@/storage/rows";
import type { Table } from "@/storage/table";

/** Returns the row itself to keep it, another to replace it, or null to remove it. */
export type Edit<Row> = (row: Row) => Row | null;

export function onlyKeys<Row>(
  { digest }: Table<Row>,
  keys: ReadonlySet<string>,
  edit: Edit<Row>,
): Edit<Row> {
  return (row) => (digest?.keyOf && keys.has(digest.keyOf(row)) ? edit(row) : row);
}

/** Changes to any tables that are saved together or not at all. */
export class Transaction {
  readonly changed = new Set<Table<unknown>>();
  readonly purged = new Set<Table<unknown>>();
  readonly whenSaved: (() => void)[] = [];
  /** How many more rows it leaves than it found. */
  growth = 0;

  constructor(
    private readonly tablesUnder: (prefix: string) => Table<unknown>[],
    private readonly onUse: (table: Table<unknown>) => void,
  ) {}

  read<Row>(table: Table<Row>): Promise<Rows<Row>> {
    this.onUse(table);
    return table.drafted();
  }

  /** Puts a row into a sorted table, after the last one that `isEarlier`. */
  insert<Row>(table: Table<Row>, added: Row, isEarlier: (row: Row) => boolean): Promise<void> {
    return this.change(table, (rows) => insertRow(rows, added, isEarlier));
  }

  append<Row>(table: Table<Row>, added: readonly Row[]): Promise<void> {
    return this.change(table, (rows) => appendRows(rows, added));
  }

  edit<Row>(table: Table<Row>, edit: Edit<Row>): Promise<void> {
    return this.change(table, (rows) => editRows(rows, edit));
  }

  /** Edits only the rows with these keys, and reads no chunk that holds none of them. */
  async editByKey<Row>(
    table: Table<Row>,
    keys: ReadonlySet<string>,
    edit: Edit<Row>,
  ): Promise<void> {
    const { draft } = table;
    const keyed = onlyKeys(table, keys, edit);
    if (draft instanceof Rows) return this.edit(table, keyed);
    const patches = new Map(draft);
    for (const part of await table.holders(keys)) {
      this.onUse(table);
      const before = patches.get(part) ?? part.rows ?? [];
      const after = editChunk(before, keyed);
      if (after !== before) patches.set(part, after);
      this.growth += after.length - before.length;
    }
    if (patches.size === 0) return;
    table.draft = patches;
    this.changed.add(table);
  }

  replace<Row>(table: Table<Row>, rows: readonly Row[]): Promise<void> {
    return this.change(table, () => appendRows([], rows));
  }

  /** Empties every table whose name starts with `prefix`, without reading them. */
  drop(prefix: string): void {
    for (const table of this.tablesUnder(prefix)) {
      this.growth -= table.count();
      table.draft = new Rows([]);
      this.changed.add(table);
    }
  }

  /**
   * As `drop`, but with storage full the tables' own room is freed first. After a restart the rest
   * of the transaction may then be missing, so its caller must ask `wasHalfPurged` at every start.
   */
  purge(prefix: string): void {
    for (const table of this.tablesUnder(prefix)) this.purged.add(table);
    this.drop(prefix);
  }

  private async change<Row>(
    table: Table<Row>,
    change: (rows: Chunks<Row>) => Chunks<Row> | Promise<Chunks<Row>>,
  ): Promise<void> {
    const before = await this.read(table);
    const after = await change(before.chunks);
    if (after === before.chunks) return;
    table.draft = new Rows(after, before.lineage);
    this.growth += table.draft.size - before.size;
    this.changed.add(table);
  }
}
