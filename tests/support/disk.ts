import type { KeyValue } from "@/storage/key-value";

/** A phone's storage in memory. It writes key by key, and can fail or die between any two. */
export class Disk implements KeyValue {
  readonly values: Map<string, string>;
  bytesWritten = 0;
  dead = false;
  private trouble: { kind: "fail" | "kill"; keysLeft: number } | null = null;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  /** One call fails once `keys` more keys are changed, even when that key was its last. */
  failAfter(keys: number): void {
    this.trouble = { kind: "fail", keysLeft: keys };
  }

  /** As `failAfter`, but every later call fails too, until `recover`. */
  killAfter(keys: number): void {
    this.trouble = { kind: "kill", keysLeft: keys };
  }

  recover(): void {
    this.dead = false;
    this.trouble = null;
  }

  text(): string {
    return JSON.stringify([...this.values]);
  }

  async getMany(keys: string[]): Promise<(string | null)[]> {
    this.requireAlive();
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async keys(): Promise<string[]> {
    this.requireAlive();
    return [...this.values.keys()];
  }

  async setMany(pairs: [string, string][]): Promise<void> {
    for (const [key, value] of pairs) {
      this.change(() => {
        this.values.set(key, value);
        this.bytesWritten += Buffer.byteLength(key + value);
      });
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.change(() => this.values.delete(key));
  }

  private requireAlive(): void {
    if (this.dead) throw new Error("The app was killed.");
  }

  private change(act: () => void): void {
    this.requireAlive();
    this.strikeIfDue();
    act();
    if (this.trouble) this.trouble.keysLeft -= 1;
    this.strikeIfDue();
  }

  private strikeIfDue(): void {
    if (this.trouble?.keysLeft !== 0) return;
    this.dead = this.trouble.kind === "kill";
    this.trouble = null;
    throw new Error("The write failed.");
  }
}

/** Follows head, root and indexes as format 1 lays them out, apart from the code that wrote them. */
export function storedLayout({ values }: Disk, prefix: string) {
  function read(key: string) {
    return JSON.parse(values.get(key) ?? "null");
  }
  const head = `${prefix}head`;
  const { series, root: rootNumber } = read(head);
  function keyOf(number: number): string {
    return `${prefix}${series}/${number}`;
  }
  const root = keyOf(rootNumber);
  const tables: Record<string, { index: string; chunks: string[] }> = {};
  for (const [name, { index }] of Object.entries<{ index: number }>(read(root)?.tables ?? {})) {
    tables[name] = { index: keyOf(index), chunks: read(keyOf(index)).map(keyOf) };
  }
  const parts = Object.values(tables).flatMap(({ index, chunks }) => [index, ...chunks]);
  const used = new Set([head, root, ...parts]);
  return { head, root, tables, leftovers: [...values.keys()].filter((key) => !used.has(key)) };
}
