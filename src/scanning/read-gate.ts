import { hasRightCheckDigit, withoutCodabarLetters } from "@/catalog/barcode";
import type { CameraRead, Symbology } from "@/scanning/symbology";

/** A label that was out of view for this long is a new scan when it comes back. */
const OUT_OF_VIEW_MS = 2000;

/** For this long after a text was read, a text that it contains counts as a misread of it. */
const FRAGMENT_MS = 1000;

/** These carry a check character that the decoder has verified. */
const SELF_CHECKING: ReadonlySet<Symbology> = new Set(["code128", "code93", "ean"]);

interface Sighting {
  lastSeen: number;
  reads: number;
  accepted: boolean;
}

/** Whether `whole` becomes `part` when characters are lost, at its ends or inside it. */
function isFragment(part: string, whole: string): boolean {
  if (part.length >= whole.length) return false;
  let matched = 0;
  for (const character of whole) if (character === part[matched]) matched += 1;
  return matched === part.length;
}

/** Turns the camera's stream of reads, repeats and misreads into one scan for each label shown. */
export class ReadGate {
  private readonly inView = new Map<string, Sighting>();

  /** Returns the label's text when this read makes it a scan. */
  admit(read: CameraRead, now: number): string | null {
    const [text, sighting] = this.watch(read, now);
    if (sighting.accepted) return null;

    const vouchedFor = SELF_CHECKING.has(read.symbology) || hasRightCheckDigit(text);
    if (!vouchedFor) {
      sighting.reads = this.isLikelyFragment(text, now) ? 0 : sighting.reads + 1;
      if (sighting.reads < 2) return null;
    }
    sighting.accepted = true;
    return text;
  }

  /** Notes that a label is in view without scanning it, so that a pause does not repeat a scan. */
  watch(read: CameraRead, now: number): [string, Sighting] {
    for (const [text, { lastSeen }] of this.inView) {
      if (now - lastSeen >= OUT_OF_VIEW_MS) this.inView.delete(text);
    }
    const bare = read.symbology === "codabar" ? withoutCodabarLetters(read.text) : read.text;
    const text = bare.trim();
    const sighting = this.inView.get(text) ?? { lastSeen: now, reads: 0, accepted: false };
    sighting.lastSeen = now;
    this.inView.set(text, sighting);
    return [text, sighting];
  }

  private isLikelyFragment(text: string, now: number): boolean {
    return [...this.inView].some(
      ([other, { lastSeen }]) => now - lastSeen < FRAGMENT_MS && isFragment(text, other),
    );
  }
}
