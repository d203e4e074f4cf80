import { hasRightCheckDigit } from "@/catalog/barcode";
import { labelKey, type CameraRead, type Symbology } from "@/scanning/symbology";

/** A label that was out of view for this long is a new scan when it comes back. */
const OUT_OF_VIEW_MS = 2000;

const AGREEING_READS = 2;
/** What a text needs when it may be a cut read of a longer one in view. */
const STEADY_READS = 3;

/** Two labels that were in view together break each other's runs without end. */
const SURE_READS = 8;

/** These carry a check character that the decoder has verified. */
const SELF_CHECKING: ReadonlySet<Symbology> = new Set(["code128", "code93", "ean"]);

interface Sighting {
  lastSeen: number;
  /** Reads since a longer text that holds this one was last read. */
  run: number;
  /** Cut reads take turns with whole ones, so each run that was broken asks for a longer one. */
  brokenRuns: number;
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
    const text = labelKey(read);
    const sighting = this.see(text, now);
    if (sighting.accepted) return null;

    const vouchedFor = SELF_CHECKING.has(read.symbology) || hasRightCheckDigit(text);
    const mayBeCut = [...this.inView.keys()].some((other) => isFragment(text, other));
    const needed = mayBeCut
      ? Math.min(STEADY_READS + sighting.brokenRuns, SURE_READS)
      : AGREEING_READS;
    sighting.accepted = vouchedFor || sighting.run >= needed;
    return sighting.accepted ? text : null;
  }

  private see(text: string, now: number): Sighting {
    for (const [other, sighting] of this.inView) {
      if (now - sighting.lastSeen >= OUT_OF_VIEW_MS) {
        this.inView.delete(other);
      } else if (sighting.run > 0 && isFragment(other, text)) {
        sighting.run = 0;
        sighting.brokenRuns += 1;
      }
    }
    const before = this.inView.get(text) ?? { run: 0, brokenRuns: 0, accepted: false };
    const sighting = { ...before, lastSeen: now, run: before.run + 1 };
    this.inView.set(text, sighting);
    return sighting;
  }
}
