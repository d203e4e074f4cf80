import { hasRightCheckDigit } from "@/catalog/barcode";

/** Some scanners end a barcode with two keys, which must not read as a second, empty one. */
const SECOND_ENDING_MS = 300;

/** Keys that came this long before a burst are not part of it. */
const LEFTOVER_MS = 1500;
/** A scanner's pace, Enter included, which no hand keeps up for so many keys. */
const BURSTS = [
  { keys: 4, msPerKey: 80 },
  { keys: 10, msPerKey: 120 },
];

/** Cuts what is typed into a field into barcodes, even where clearing the field can be lost. */
export class KeyedText {
  private text = "";
  /** Text that was taken and may still stand at the start of the field. */
  private taken = "";
  private takenAt = -Infinity;
  private changedAt = -Infinity;
  /** What stood in the field when typing last began again after a pause. */
  private resumed = { after: "", at: -Infinity };

  constructor(private readonly clearingCanFail: boolean) {}

  get hasText(): boolean {
    return this.text.length > this.taken.length;
  }

  changed(text: string, now: number): void {
    if (now - this.changedAt >= LEFTOVER_MS) this.resumed = { after: this.text, at: now };
    this.changedAt = now;
    if (text === this.taken || !text.startsWith(this.taken)) this.taken = "";
    this.text = text;
  }

  /** Clearing sends no change, but it does move the cursor to the start. */
  cursorMoved(position: number): void {
    if (position === 0 && !this.hasText) this.text = this.taken = "";
  }

  /** The barcode that has just ended; null for a second ending. The caller then clears the field. */
  take(fieldText: string | undefined, now: number): string | null {
    const text = fieldText ?? this.text;
    const fresh = text.startsWith(this.taken) ? text.slice(this.taken.length) : text;
    const burst = this.burstIn(text, now);
    this.resumed = { after: "", at: -Infinity };
    this.text = this.taken = this.clearingCanFail ? text : "";
    if (fresh === "" && now - this.takenAt < SECOND_ENDING_MS) return null;
    this.takenAt = now;
    const hasLeftovers =
      burst !== null && burst.length < fresh.length && !hasRightCheckDigit(fresh);
    return hasLeftovers ? burst : fresh;
  }

  private burstIn(text: string, now: number): string | null {
    const { after, at } = this.resumed;
    const keys = text.startsWith(after) ? text.slice(after.length) : "";
    const isBurst = BURSTS.some(
      (burst) => keys.length >= burst.keys && now - at < keys.length * burst.msPerKey,
    );
    // A whole library label needs nothing before it, at any pace.
    return isBurst || hasRightCheckDigit(keys) ? keys : null;
  }
}
