import { breathe } from "@/pacing/slices";
import { emptyHead, parseHead } from "@/storage/head";
import type { FoundHead, Head, Listing } from "@/storage/head";
import { newId } from "@/storage/id";
import type { KeyValue } from "@/storage/key-value";
import { Reserve } from "@/storage/reserve";
import { get, put, Slots } from "@/storage/slots";

/** A long commit is written this many characters at a time, and breathes between. */
const BATCH_LENGTH = 400_000;

/** Stores a text under a key that nothing leads to yet, and gives its slot. One call at a time. */
export type Write = (text: string) => Promise<number>;

/** One table's share of a commit, with all its values written. */
export interface Revision {
  name: string;
  /** Null when it has no rows left. */
  listing: Listing | null;
  replaced: number[];
  /** Called the moment that the commit has happened, before the replaced slots are cleared. */
  adopt: () => void;
}

/**
 * Tables on a key-value store that can stop between any two keys: head -> pages -> chunks.
 * Nothing that the head leads to is ever overwritten. A commit writes its values to free slots and
 * then replaces the head, so it happens whole or not at all. Those who commit take turns.
 */
export class ChunkStore {
  readonly slots: Slots;
  readonly reserve: Reserve;
  readonly openedAsFormat1: boolean;
  /** The clearing up after the last commit. It never fails. */
  tidying: Promise<void>;
  private head: Head;
  /** Slots that the stored head may or may not lead to. They fall free with the next commit. */
  private doubtful: number[];

  private constructor(
    private readonly storage: KeyValue,
    private readonly prefix: string,
    { head, oldRoot }: FoundHead,
  ) {
    this.head = head;
    this.openedAsFormat1 = oldRoot !== undefined;
    this.doubtful = oldRoot ? [oldRoot] : [];
    this.slots = new Slots(storage, `${prefix}${head.series}/`, head.next);
    this.reserve = new Reserve(storage, `${prefix}reserve`);
    this.tidying = this.slots.resume(head.garbage);
  }

  static async open(storage: KeyValue, prefix: string): Promise<ChunkStore> {
    const [text = null] = await get(storage, [`${prefix}head`]);
    const found = text === null ? null : await parseHead(storage, prefix, text);
    if (found) return new ChunkStore(storage, prefix, found);

    // A new series of keys leaves every value of an unreadable one as it is.
    const head = emptyHead(newId());
    if (text !== null) {
      const copyKey = `${prefix}set-aside/${head.series}`;
      await put(storage, [[copyKey, text]]);
      Object.assign(head, { setAside: [copyKey], damageUnseen: true });
    }
    // The series is named before it has values, so that a first commit cut short can be cleared.
    await put(storage, [[`${prefix}head`, JSON.stringify(head)]]);
    return new ChunkStore(storage, prefix, { head });
  }

  get listings(): Readonly<Head["tables"]> {
    return this.head.tables;
  }

  get damageUnseen(): boolean {
    return this.head.damageUnseen;
  }

  /** Keeps a slot that cannot be read from ever being cleared. The next commit records it. */
  setAside(slot: number): void {
    const setAside = [...this.head.setAside, this.slots.keyOf(slot)];
    this.head = { ...this.head, setAside, damageUnseen: true };
  }

  async commit(
    revise: (write: Write) => Promise<Revision[]>,
    notes: Partial<Pick<Head, "damageUnseen">> = {},
  ): Promise<void> {
    await this.tidying;
    await this.slots.clearLeftovers();
    const { revisions, written } = await this.writeValues(revise);

    const tables = { ...this.head.tables };
    for (const { name, listing } of revisions) {
      if (listing) tables[name] = listing;
      else delete tables[name];
    }
    const setAside = new Set(this.head.setAside);
    const freed = this.doubtful
      .concat(...revisions.map(({ replaced }) => replaced))
      .filter((slot) => !setAside.has(this.slots.keyOf(slot)));
    const garbage = [...this.slots.free, ...freed];
    const changes = { ...notes, tables, garbage, next: this.slots.next };
    try {
      await put(this.storage, [
        [`${this.prefix}head`, JSON.stringify({ ...this.head, ...changes })],
      ]);
    } catch (error) {
      this.doubtful = this.doubtful.concat(written);
      throw error;
    }

    this.head = { ...this.head, ...changes };
    this.doubtful = [];
    for (const { adopt } of revisions) adopt();
    this.tidying = this.slots.recycle(freed).then(() => this.reserve.fill());
  }

  private async writeValues(revise: (write: Write) => Promise<Revision[]>) {
    const written: number[] = [];
    const batch: [number, string][] = [];
    let length = 0;
    // The storage works on one batch while the next is made. A failure is thrown when it is awaited.
    let underWay = Promise.resolve();
    try {
      const revisions = await revise(async (text) => {
        const slot = this.slots.take();
        written.push(slot);
        batch.push([slot, text]);
        length += text.length;
        if (length > BATCH_LENGTH) {
          length = 0;
          await underWay;
          underWay = this.slots.write(batch.splice(0));
          underWay.catch(() => {});
          await breathe();
        }
        return slot;
      });
      await underWay;
      await this.slots.write(batch);
      return { revisions, written };
    } catch (error) {
      // What did fit must not keep a full storage full.
      await Promise.allSettled([underWay]);
      await this.slots.discard(written);
      throw error;
    }
  }
}
