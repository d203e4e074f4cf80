import type { KeyValue } from "@/storage/key-value";

/** A phone's storage in memory. It writes key by key, and can fail or die between any two. */
export class Disk implements KeyValue {
  readonly values: Map<string, string>;
  bytesWritten = 0;
  /** The characters that fit. A write beyond them fails, and a removal always works. */
  capacity = Infinity;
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

  get size(): number {
    return [...this.values].reduce((size, [key, value]) => size + key.length + value.length, 0);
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
      // As on iOS, a new value needs its room before the old one goes.
      if (this.capacity < Infinity && this.size + key.length + value.length > this.capacity) {
        throw new Error("The storage is full.");
      }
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

/** Follows the head and its pages as formats 1 and 2 lay them out, apart from the code that wrote them. */
export function storedLayout({ values }: Disk, prefix: string) {
  function read(key: string) {
    return JSON.parse(values.get(key) ?? "null");
  }
  const head = `${prefix}head`;
  const { format, series, root, tables: listed } = read(head);
  function keyOf(slot: number): string {
    return `${prefix}${series}/${slot}`;
  }
  const listings: Record<string, { index: number; pages?: number[] }> =
    listed ?? read(keyOf(root))?.tables ?? {};
  const tables: Record<string, { pages: string[]; chunks: string[] }> = {};
  for (const [name, listing] of Object.entries(listings)) {
    const pages = (listing.pages ?? [listing.index]).map(keyOf);
    tables[name] = { pages, chunks: pages.flatMap(read).map((part) => keyOf(part.slot ?? part)) };
  }
  const parts = Object.values(tables).flatMap(({ pages, chunks }) => [...pages, ...chunks]);
  const used = new Set([head, keyOf(root), `${prefix}reserve`, ...parts]);
  const unused = [...values.keys()].filter((key) => !used.has(key));
  const spares = unused.filter((key) => values.get(key)?.trim() === "").slice(0, 8);
  return { format, head, tables, leftovers: unused.filter((key) => !spares.includes(key)) };
}
