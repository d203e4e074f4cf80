import { createStore } from "zustand/vanilla";
import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { setStar } from "@/lists/entry-edits";
import { barcodeOf, latestLines, waitingOfList, type Line } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import type { Hunt, Outcome, Purpose } from "@/lists/purpose";
import { cardOf, type Scan, type Scene } from "@/lists/scan-card";
import { lineWithId } from "@/lists/scan-index";
import { SIGNALS_BY_URGENCY, signalOf, type Card, type Signal } from "@/lists/verdict";
import { problemOf, type Problem } from "@/problems/problem";
import { newId } from "@/storage/id";

const LATEST_SHOWN = 10;
const SLOW_SAVE_MS = 80;

export interface ScanView {
  /** The book in hand. */
  hand: Card | null;
  /** Newest first. */
  latest: Card[];
  hunt: Hunt | null;
}

interface Audience {
  language: string;
  onSignal: (signal: Signal) => void;
}

/** Told of each scan once it is stored, with null, or of why it could not be. */
type SaveListener = (spellings: Spellings, problem: Problem | null) => void;

/** The scans into or against one list, each followed by its id from the read to the verdict. */
export class ScanSession {
  readonly state = createStore<ScanView>(() => ({ hand: null, latest: [], hunt: null }));
  /** Newest first. */
  private scans: Scan[] = [];
  private handId: string | null = null;
  private audience: Audience | null = null;

  constructor(
    private readonly store: ListStore,
    private readonly listId: string,
    private readonly purpose: Purpose,
    private readonly onSave: SaveListener,
  ) {
    store.lookUps.duplicateListeners.add((scanId, lineId) =>
      this.retell(
        scanId,
        lineId ? { kind: "line", lineId, met: "again" } : { kind: "told", verdict: "duplicate" },
      ),
    );
  }

  /** Shows and sounds verdicts until the returned function is called. Scans under way go on after it. */
  open({ language, onSignal }: Audience): () => void {
    // What was settled while nobody watched makes no sound now.
    this.audience = { language, onSignal() {} };
    this.refresh();
    this.audience = { language, onSignal };
    const stops = [
      this.store.database.follow(this.store.entries(this.listId)),
      this.store.database.follow(this.store.strays(this.listId)),
      this.store.database.subscribe(this.refresh),
      this.store.waiting.status.subscribe(this.refresh),
    ];
    // The screen tells of a table that cannot be read.
    this.purpose.prepare?.(language).then(this.refresh, () => {});
    return () => {
      this.audience = null;
      for (const stop of stops) stop();
    };
  }

  async scan(spellings: Spellings): Promise<void> {
    const scan = this.begin(mainSpelling(spellings), { kind: "saving" });
    const slow = setTimeout(() => this.show(scan), SLOW_SAVE_MS);
    try {
      const outcome = await this.purpose.take(scan.id, spellings);
      if (outcome.kind === "line") scan.turn = outcome.turn;
      if (scan.outcome.kind === "saving") scan.outcome = outcome;
      this.onSave(spellings, null);
    } catch (error) {
      scan.outcome = { kind: "failed", problem: problemOf(error) };
      this.onSave(spellings, scan.outcome.problem);
    }
    clearTimeout(slow);
    this.show(scan);
  }

  /** Text that is no barcode takes the card like any scan, so that no older verdict stands for it. */
  refuse(barcode: string, problem: Problem): void {
    this.show(this.begin(barcode, { kind: "failed", problem }));
  }

  /** Brings an earlier scan into the card. A line of the list goes by its own id. */
  recall(id: string): void {
    this.handId = id;
    this.refresh();
  }

  async setStar(id: string, starred: boolean): Promise<void> {
    const line = this.lineOf(id);
    if (line) await setStar(this.store, this.listId, line.scan.id, starred);
  }

  async undo(id: string): Promise<void> {
    const [scan, line] = [this.scanWith(id), this.lineOf(id)];
    const undone = line && (await this.purpose.undo(line));
    if (!undone) return;
    const lineId = line.scan.id;
    const others = this.scans.filter((one) => one.id !== id && lineIdOf(one) !== lineId);
    const item = line.kind === "entry" ? line.scan.item : null;
    const outcome = { kind: "undone", lineId, item, ...undone } as const;
    this.scans = [{ ...scan, barcode: barcodeOf(line), outcome }, ...others];
    this.recall(id);
  }

  async restore(id: string): Promise<void> {
    const scan = this.scanWith(id);
    const { outcome } = scan;
    if (outcome.kind !== "undone") return;
    await outcome.restore();
    scan.outcome = { kind: "line", lineId: outcome.lineId, met: "tapped" };
    this.refresh();
  }

  async choose(id: string, item: Item): Promise<void> {
    const scan = this.scanWith(id);
    const outcome = await this.purpose.choose(this.lineOf(id)?.scan.id ?? null, item);
    if (outcome.kind === "line") scan.turn ??= outcome.turn;
    scan.outcome = outcome;
    this.refresh();
  }

  private begin(barcode: string, outcome: Scan["outcome"]): Scan {
    const scan = { id: newId(), barcode, outcome, isShown: false };
    this.scans.unshift(scan);
    return scan;
  }

  /** A scan takes the card when it first shows, unless a later one has overtaken it. */
  private show(scan: Scan): void {
    if (!scan.isShown) {
      scan.isShown = true;
      if (this.scans.find(({ isShown }) => isShown) === scan) this.handId = scan.id;
    }
    this.refresh();
  }

  private retell(lineId: string, outcome: Outcome): void {
    for (const scan of this.scans) {
      if (scan.id === lineId || lineIdOf(scan) === lineId) scan.outcome = outcome;
    }
  }

  private scanWith(id: string): Scan {
    const outcome = { kind: "line", lineId: id, met: "tapped" } as const;
    return this.scans.find((scan) => scan.id === id) ?? { id, barcode: "", outcome, isShown: true };
  }

  private lineOf(id: string): Line | undefined {
    const [scene, lineId] = [this.scene(), lineIdOf(this.scanWith(id))];
    return scene && lineId ? lineWithId(scene, lineId) : undefined;
  }

  private scene(): Scene | null {
    const { store, listId, purpose, audience } = this;
    const [entries, strays] = [store.entries(listId).saved, store.strays(listId).saved];
    const jobs = store.waiting.table.saved;
    if (!audience || !entries || !strays || !jobs) return null;
    const isHeldUp = store.waiting.status.getState().holdUp !== null;
    return { entries, strays, jobs, purpose, isHeldUp, language: audience.language };
  }

  private readonly refresh = (): void => {
    const scene = this.scene();
    if (!scene) return;
    const before = this.state.getState();
    // A card that says the same stays the same object, so that only what changed is drawn again.
    function kept(card: Card): Card {
      return (
        [before.hand, ...before.latest].find((old) => old?.id === card.id && isAlike(old, card)) ??
        card
      );
    }

    const contents = { ...scene, waiting: waitingOfList(scene.jobs, this.listId) };
    const listed = this.purpose.addsLines ? latestLines(contents, LATEST_SHOWN) : [];
    const byLine = new Map<string, Card>();
    for (const card of [
      ...this.judgeScans(scene),
      ...listed.map(({ scan }) => cardOf(this.scanWith(scan.id), scene)),
    ]) {
      if (card && !byLine.has(card.lineId ?? card.id)) byLine.set(card.lineId ?? card.id, card);
    }
    const latest = [...byLine.values()].slice(0, LATEST_SHOWN).map(kept);
    const hand = this.handId === null ? null : cardOf(this.scanWith(this.handId), scene);
    const hunt = this.purpose.hunt?.(contents) ?? null;
    const view = {
      hand: hand && kept(hand),
      latest: isAlike(latest, before.latest) ? before.latest : latest,
      hunt: isAlike(hunt, before.hunt) ? before.hunt : hunt,
    };
    if (!isAlike(view, before)) this.state.setState(view);
  };

  /** The cards of this session's own scans. A verdict that is new makes its sound. */
  private judgeScans(scene: Scene): Card[] {
    const signals = new Set<Signal | undefined>();
    const cards = this.scans.flatMap((scan) => {
      const card = scan.isShown ? cardOf(scan, scene) : null;
      if (!card) return [];
      const signal = signalOf(card);
      const isTapped = scan.outcome.kind === "line" && scan.outcome.met === "tapped";
      if (signal !== scan.sounded && !isTapped) signals.add(signal);
      scan.sounded = signal ?? scan.sounded;
      return [card];
    });
    const signal = SIGNALS_BY_URGENCY.find((one) => signals.has(one));
    if (signal) this.audience?.onSignal(signal);
    this.scans = this.scans.filter(
      (scan, age) =>
        age < LATEST_SHOWN ||
        scan.id === this.handId ||
        !scan.isShown ||
        scan.outcome.kind === "saving",
    );
    return cards;
  }
}

function lineIdOf({ outcome }: Scan): string | null {
  return outcome.kind === "line" ? outcome.lineId : null;
}

/** For two arrays, or two objects made with the same fields in the same order. */
function isAlike(one: object | null, other: object | null): boolean {
  if (!one || !other) return one === other;
  const [these, those] = [Object.values(one), Object.values(other)];
  return these.length === those.length && these.every((value, at) => value === those[at]);
}
