import { createStore } from "zustand/vanilla";
import { mainSpelling, type Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { scanKey } from "@/catalog/same-barcode";
import { setStar } from "@/lists/entry-edits";
import { latestLines, waitingOfList, type Line, type ListContents } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { entriesWithBarcode } from "@/lists/list-tables";
import type { Purpose } from "@/lists/purpose";
import { cardOf, type Scan, type Scene } from "@/lists/scan-card";
import { lineWithId } from "@/lists/scan-index";
import { LATEST_SHOWN, lineIdOf, rowKey, ScanLog } from "@/lists/scan-log";
import { steadyView, type ScanView } from "@/lists/scan-view";
import { isPassing, type Card, type Signal } from "@/lists/verdict";
import { problemOf, type Problem } from "@/problems/problem";

const SLOW_SAVE_MS = 80;

interface Audience {
  language: string;
  onSignal: (signal: Signal) => void;
}

/** Told of each scan once it is stored, with null, or of why it could not be. */
type SaveListener = (spellings: Spellings, problem: Problem | null) => void;

/** The scans into or against one list, each followed by its id from the read to the verdict. */
export class ScanSession {
  readonly state = createStore<ScanView>(() => ({ hand: null, latest: [], hunt: null }));
  private readonly log = new ScanLog();
  private audience: Audience | null = null;

  constructor(
    private readonly store: ListStore,
    private readonly listId: string,
    private readonly purpose: Purpose,
    private readonly onSave: SaveListener,
  ) {
    store.lookUps.listeners.add({
      onDuplicate: (scanId, listed) =>
        this.log.retell(
          scanId,
          Array.isArray(listed)
            ? { kind: "told", verdict: "duplicate", choices: listed }
            : { kind: "line", lineId: listed.id, met: "again" },
        ),
      onNotable: (scan) => scan.listId === listId && purpose.addsLines && this.log.revive(scan.id),
    });
  }

  /** Shows and sounds verdicts until the returned function is called. Scans under way go on after it. */
  open(audience: Audience): () => void {
    // A verdict that staff left with would pass for that of the book that they hold now.
    const { hand } = this.state.getState();
    if (hand?.id === this.log.handId && !isUnsettled(hand)) {
      this.log.handId = null;
      this.state.setState({ hand: null });
    }
    this.log.hush();
    this.audience = audience;
    this.refresh();
    const stops = [
      this.store.database.follow(this.store.entries(this.listId)),
      this.store.database.follow(this.store.strays(this.listId)),
      this.store.database.subscribe(this.refresh),
      this.store.waiting.status.subscribe(this.refresh),
    ];
    // The screen tells of a table that cannot be read.
    this.purpose.prepare?.(audience.language).then(this.refresh, () => {});
    return () => {
      this.audience = null;
      for (const stop of stops) stop();
    };
  }

  async scan(spellings: Spellings): Promise<void> {
    const scan = this.log.begin(mainSpelling(spellings), { kind: "saving" });
    const entries = this.store.entries(this.listId).saved;
    const isListed = entries && entriesWithBarcode(entries, scanKey(spellings)).length > 0;
    // A new book's verdict waits for the server, so its barcode shows first.
    if (this.purpose.addsLines && !isListed) this.show(scan);
    const slow = setTimeout(() => this.show(scan), SLOW_SAVE_MS);
    try {
      const outcome = await this.purpose.take(scan.id, spellings);
      if (outcome.kind === "line") scan.turn = outcome.turn;
      if (scan.outcome.kind === "saving") scan.outcome = outcome;
      if (outcome.kind === "told") this.log.standAlone(scan);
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
    // An Enter with no text is no scan, and must not take Star and Undo from the book in hand.
    if (barcode === "" && this.state.getState().hand?.lineId) return;
    const scan = this.log.begin(barcode, { kind: "failed", problem });
    // The scanner has sounded it.
    scan.sounded = "failed";
    this.show(scan);
  }

  /** Brings an earlier scan, or a line of the list, into the card. */
  recall(id: string): void {
    this.log.handId = id;
    this.refresh();
  }

  async setStar(id: string, starred: boolean): Promise<void> {
    const line = this.lineOf(id);
    if (line) await setStar(this.store, this.listId, line.scan.id, starred);
  }

  async undo(id: string): Promise<void> {
    const line = this.lineOf(id);
    if (!line) return;
    // It takes the card at the press, so that a scan which lands during the save comes after it.
    const scan = this.log.takeUp(id);
    const undone = await this.purpose.undo(line);
    if (!undone) return;
    scan.outcome = { kind: "undone", lineId: line.scan.id, line, ...undone };
    this.log.standAlone(scan);
    this.refresh();
  }

  async restore(id: string): Promise<void> {
    const { outcome } = this.log.scanWith(id);
    if (outcome.kind === "undone") await outcome.restore();
  }

  async choose(id: string, item: Item): Promise<void> {
    const scan = this.log.scanWith(id);
    const outcome = await this.purpose.choose(this.lineOf(id)?.scan.id ?? null, item);
    if (outcome.kind === "line") scan.turn ??= outcome.turn;
    this.log.standAlone(scan);
    scan.outcome = outcome;
    this.refresh();
  }

  private show(scan: Scan): void {
    this.log.show(scan);
    this.refresh();
  }

  private lineOf(id: string): Line | undefined {
    const [scene, lineId] = [this.scene(), lineIdOf(this.log.scanWith(id))];
    return scene && lineId ? lineWithId(scene, lineId) : undefined;
  }

  private scene(): Scene | null {
    const { store, listId, purpose, audience } = this;
    const [entries, strays] = [store.entries(listId).saved, store.strays(listId).saved];
    const jobs = store.waiting.table.saved;
    if (!audience || !entries || !strays || !jobs) return null;
    const isHeldUp = store.waiting.status.getState().holdUp !== null;
    return { listId, entries, strays, jobs, purpose, isHeldUp, language: audience.language };
  }

  private readonly refresh = (): void => {
    const scene = this.scene();
    if (!scene) return;
    const { hand, latest, overtaken, signal } = this.log.review(scene);
    if (signal) this.audience?.onSignal(signal);

    const contents = { ...scene, waiting: waitingOfList(scene.jobs, this.listId) };
    const rows = oneEach([...this.rowsOf(latest, contents, scene), ...overtaken]);
    const hunt = this.purpose.hunt?.(contents) ?? null;
    this.state.setState((before) => steadyView({ hand, latest: rows, hunt }, before));
  };

  /** The list's last lines fill up the rows. In Find items a find that was cleared has none. */
  private rowsOf(scanned: Card[], contents: ListContents, scene: Scene): Card[] {
    if (!this.purpose.addsLines) return scanned.filter(({ verdict }) => verdict !== "listed");
    const listed = latestLines(contents, LATEST_SHOWN).flatMap(
      ({ scan }) => cardOf(this.log.scanWith(scan.id), scene) ?? [],
    );
    return oneEach([...scanned, ...listed]).slice(0, LATEST_SHOWN);
  }
}

function isUnsettled(card: Card): boolean {
  return isPassing(card) || card.verdict === "waiting" || card.verdict === "shared";
}

function oneEach(cards: Card[]): Card[] {
  const keys = cards.map(rowKey);
  return cards.filter((card, at) => keys.indexOf(rowKey(card)) === at);
}
