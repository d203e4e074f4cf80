import type { KeyValue } from "@/storage/key-value";
import { get, put, saveFailed } from "@/storage/slots";

const LENGTH = 50_000;

/** It spells no word or number, so that no search of the storage finds one in it. */
const SIGNS = "!#$%&'()*+,.:;<=>?@[]^_`{|}~";

/** A browser compresses what it stores, so blanks would hold no room. */
function ballast(): string {
  return Array.from({ length: LENGTH }, () => SIGNS[Math.floor(Math.random() * SIGNS.length)]).join(
    "",
  );
}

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
      await put(this.storage, [[this.key, ballast()]]);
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
