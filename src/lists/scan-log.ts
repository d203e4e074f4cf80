import type { Outcome } from "@/lists/purpose";
import { cardOf, type Scan, type Scene } from "@/lists/scan-card";
import { isPassing, SIGNALS_BY_URGENCY, signalOf, type Card, type Signal } from "@/lists/verdict";
import { newId } from "@/storage/id";

export const LATEST_SHOWN = 10;
/** Older scans are followed while staff have yet to see their verdict, up to this many in all. */
const MOST_KEPT = 60;

/** What nothing but the scanner tells. An unknown or unchosen scan is counted in its list. */
const FINDINGS: ReadonlySet<Signal | undefined> = new Set([
  "failed",
  "attention",
  "misplaced",
  "miss",
]);

interface Review {
  hand: Card | null;
  /** Newest first. */
  latest: Card[];
  /** Older scans with a finding that was never in the card. */
  overtaken: Card[];
  /** The sound of the verdicts that are new. */
  signal: Signal | undefined;
}

/** A session's recent scans: which one is in hand, and what staff have seen and heard of each. */
export class ScanLog {
  /** Newest first. */
  private scans: Scan[] = [];
  handId: string | null = null;

  begin(barcode: string, outcome: Scan["outcome"]): Scan {
    const scan = { id: newId(), barcode, outcome, isShown: false };
    this.scans.unshift(scan);
    return scan;
  }

  /** A scan takes the card when it first shows, unless a later one has overtaken it. */
  show(scan: Scan): void {
    if (scan.isShown) return;
    scan.isShown = true;
    if (this.scans.find(({ isShown }) => isShown) === scan) this.handId = scan.id;
  }

  /** Makes a scan the newest and the one in hand. A line of the list becomes a scan by this. */
  takeUp(id: string): Scan {
    const scan = this.scanWith(id);
    this.scans = [scan, ...this.scans.filter((other) => other !== scan)];
    this.handId = id;
    return scan;
  }

  /** A line of the list goes by its own id. */
  scanWith(id: string): Scan {
    const outcome = { kind: "line", lineId: id, met: "tapped" } as const;
    return this.scans.find((scan) => scan.id === id) ?? { id, barcode: "", outcome, isShown: true };
  }

  /** What was settled while nobody watched makes no sound when it is next reviewed. */
  hush(): void {
    for (const scan of this.scans) scan.isHushed = scan.outcome.kind !== "saving";
  }

  /** Follows again a scan that waited for longer than it was remembered. */
  revive(lineId: string): void {
    if (this.scans.some((scan) => scan.id === lineId || lineIdOf(scan) === lineId)) return;
    const outcome = { kind: "line", lineId, met: "new" } as const;
    this.scans.push({ id: lineId, barcode: "", outcome, isShown: true });
  }

  retell(lineId: string, outcome: Outcome): void {
    for (const scan of this.scans) {
      if (scan.id === lineId || lineIdOf(scan) === lineId) scan.outcome = outcome;
    }
  }

  /** Drops the other scans of a line, or of a question, that this one now stands for. */
  standAlone(scan: Scan): void {
    const subject = subjectOf(scan);
    this.scans = this.scans.filter((other) => other === scan || subjectOf(other) !== subject);
    if (!this.scans.includes(scan)) this.scans.push(scan);
  }

  /** Judges every scan as things stand, and forgets those that have nothing more to tell. */
  review(scene: Scene): Review {
    const hand = this.handId === null ? null : cardOf(this.scanWith(this.handId), scene);
    const [latest, overtaken, kept]: [Card[], Card[], Scan[]] = [[], [], []];
    const signals = new Set<Signal | undefined>();
    for (const [age, scan] of this.scans.entries()) {
      const card = scan.isShown ? cardOf(scan, scene) : null;
      if (card) signals.add(newSignal(scan, card));
      if (card && hand && rowKey(card) === rowKey(hand)) scan.seen = signalOf(card);

      const hasRoom = kept.length < MOST_KEPT;
      const isRecent = age < LATEST_SHOWN;
      const isRow = isRecent || scan.id === this.handId || (hasRoom && hasNews(scan, card));
      if (card && isRow) (isRecent ? latest : overtaken).push(card);
      const isSaving = !scan.isShown || scan.outcome.kind === "saving";
      if (isRow || isSaving || (hasRoom && isPassing(card))) kept.push(scan);
    }
    this.scans = kept;
    return { hand, latest, overtaken, signal: SIGNALS_BY_URGENCY.find((one) => signals.has(one)) };
  }
}

/** The signal that the scan has not made yet. A line that was only tapped makes none. */
function newSignal(scan: Scan, card: Card): Signal | undefined {
  const signal = signalOf(card);
  const before = scan.isHushed ? signal : scan.sounded;
  scan.sounded = signal ?? scan.sounded;
  scan.isHushed = false;
  const isTapped = scan.outcome.kind === "line" && scan.outcome.met === "tapped";
  return signal === before || isTapped ? undefined : signal;
}

function hasNews({ seen }: Scan, card: Card | null): boolean {
  if (!card || card.stray) return false;
  const signal = signalOf(card);
  return FINDINGS.has(signal) && signal !== seen;
}

/** All scans of one line make one row. */
export function rowKey({ id, lineId }: Card): string {
  return lineId ?? id;
}

export function lineIdOf({ outcome }: Scan): string | null {
  return outcome.kind === "line" ? outcome.lineId : null;
}

function subjectOf({ id, outcome }: Scan): string {
  if ("lineId" in outcome) return outcome.lineId;
  return (outcome.kind === "told" && outcome.choices?.map((item) => item.id).join()) || id;
}
