import type { KeyValue } from "@/storage/key-value";
import { get, put, saveFailed } from "@/storage/slots";

/** About 50 KB. A browser compresses what it stores, so blanks would hold no room. */
const RANDOM_NUMBERS = 2600;

/** Room that is kept taken, so that it can be given up when a deletion needs some to be saved. */
export class Reserve {
  private held: boolean | undefined;

  constructor(
    private readonly storage: KeyValue,
    private readonly key: string,
  ) {}

  async isHeld(): Promise<boolean> {
    this.held ??= (await get(this.storage, [this.key]))[0] !== null;
    return this.held;
  }

  /** Where there is no room for it yet, the next commit tries again. */
  async fill(): Promise<void> {
    try {
      if (await this.isHeld()) return;
      const ballast = Array.from({ length: RANDOM_NUMBERS }, Math.random);
      await put(this.storage, [[this.key, JSON.stringify(ballast)]]);
      this.held = true;
    } catch {
      this.held = undefined;
    }
  }

  async spend(): Promise<void> {
    this.held = undefined;
    await this.storage.removeMany([this.key]).catch(saveFailed);
  }
}
