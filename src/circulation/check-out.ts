import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { beginAction, failed, withAction, type Action, type Outcome } from "@/circulation/action";
import { identifyItem } from "@/circulation/identify";
import type { LibraryApi, Patron } from "@/library/library-api";
import { problemOf, ProblemError } from "@/problems/problem";

const IDLE_MS = 2 * 60_000;

interface CheckOutState {
  patron: (Patron & { barcode: string }) | null;
  /** A scan that was no item. It may be the next patron's card, so nothing is lent until staff say. */
  doubt: Spellings | null;
  /** Newest first. */
  log: Action[];
}

const NOBODY: CheckOutState = { patron: null, doubt: null, log: [] };

/** Everything here is about a patron, so it stays in memory, and only until they are done. */
export class CheckOutSession {
  readonly state = createStore<CheckOutState>(() => NOBODY);
  private readonly inTurn = pLimit(1);
  /** Rises when a patron is done, so that what was scanned for them reaches nobody else. */
  private visit = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private activeAt = 0;

  constructor(private readonly library: LibraryApi) {}

  /** Resolves with how it went, or with null when the scan was a patron's card or came too late. */
  async scan(spellings: Spellings): Promise<Outcome | null> {
    this.finishIfIdle();
    this.noteActivity();
    const { visit } = this;
    const begun = beginAction(spellings);
    this.state.setState(({ log }) => ({ log: [begun, ...log] }));

    return this.inTurn(async () => {
      if (visit !== this.visit) return null;
      const result = await this.handle(spellings, () => visit === this.visit).catch(
        (error: unknown) => ({ outcome: failed(error) }),
      );
      this.state.setState(({ log }) => ({
        log: result ? withAction(log, { ...begun, ...result }) : log.filter((old) => old !== begun),
      }));
      return result?.outcome ?? null;
    });
  }

  keepPatron(): void {
    this.finishIfIdle();
    this.noteActivity();
    this.state.setState({ doubt: null });
  }

  /** Ends this visit and tries the doubtful barcode as the next patron's card. */
  async nextPatron(): Promise<Outcome | null> {
    this.finishIfIdle();
    const { doubt } = this.state.getState();
    this.finish();
    return doubt && this.scan(doubt);
  }

  finish(): void {
    clearTimeout(this.idleTimer);
    this.visit += 1;
    this.state.setState(NOBODY);
  }

  /** Timers stand still while a phone sleeps, so the clock is asked as well. */
  finishIfIdle(): void {
    if (Date.now() - this.activeAt >= IDLE_MS) this.finish();
  }

  private noteActivity(): void {
    this.activeAt = Date.now();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.finish(), IDLE_MS);
  }

  private async handle(
    spellings: Spellings,
    isCurrent: () => boolean,
  ): Promise<Pick<Action, "item" | "outcome"> | null> {
    const { patron, doubt } = this.state.getState();
    if (doubt) throw new ProblemError("scanAgain");
    if (!patron) {
      const found = await this.findPatron(spellings);
      if (isCurrent()) this.state.setState({ patron: found });
      return null;
    }
    if (spellings.includes(patron.barcode)) return null;

    let item: Item;
    try {
      item = await identifyItem(this.library, spellings);
    } catch (error) {
      const isItem = problemOf(error).code === "barcodeShared";
      if (!isItem && isCurrent()) this.state.setState({ doubt: spellings });
      throw error;
    }
    if (!isCurrent()) return null;
    const outcome = await this.library
      .checkOut(patron.barcode, item)
      .then(({ dueDate }): Outcome => ({ kind: "checkedOut", dueDate }), failed);
    return { item, outcome };
  }

  private async findPatron(spellings: Spellings): Promise<CheckOutState["patron"]> {
    for (const barcode of spellings) {
      const patron = await this.library.findPatron(barcode);
      if (patron) return { ...patron, barcode };
    }
    throw new ProblemError("patronNotFound");
  }
}
