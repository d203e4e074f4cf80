import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { looksLikePatronCard, mainSpelling, type Spellings } from "@/catalog/barcode";
import { barcodeKey, scanKeys } from "@/catalog/same-barcode";
import { beginAction, failed, type Action, type Refusal } from "@/circulation/action";
import { identifyItem } from "@/circulation/identify";
import { lendItem } from "@/circulation/lend";
import { Results } from "@/circulation/results";
import type { LibraryApi, Patron } from "@/library/library-api";
import { problemOf, ProblemError, type ProblemCode } from "@/problems/problem";

const IDLE_MS = 2 * 60_000;

const NO_ITEM: ReadonlySet<ProblemCode> = new Set(["itemNotFound", "patronCard", "isbn"]);

type Borrower = Patron & { barcode: string };
type Result = Pick<Action, "outcome"> & Partial<Action>;

interface CheckOutState {
  patron: Borrower | null;
  /** A scan that was no item. It may be the next patron's card, so nothing is lent until staff say. */
  doubt: Spellings | null;
  /** The visit ends as soon as its last scans are through. */
  finishing: boolean;
  /** What failed after staff had ended its visit. It names no patron, and stays until dismissed. */
  lateFailures: Action[];
}

/** Cards have no fixed form, but one library's are as long as each other and start alike. */
function resemblesCard(barcode: string, card: string): boolean {
  return looksLikePatronCard(barcode) || (barcode.length === card.length && barcode[0] === card[0]);
}

/** Names a scan that matched no item, but only one that has the form of an item's label. */
function shownBarcode(barcode: string, card: string): string {
  return /^3\d{13}$/.test(barcode) && !resemblesCard(barcode, card) ? barcode : "";
}

/** Everything here is about a patron, so it stays in memory, and only until they are done. */
export class CheckOutSession {
  readonly state = createStore<CheckOutState>(() => ({
    patron: null,
    doubt: null,
    finishing: false,
    lateFailures: [],
  }));
  readonly results = new Results();
  /** Scans and the ends of visits share one line, so each scan reaches the patron it was made for. */
  private readonly inTurn = pLimit(1);
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private activeAt: number | null = null;

  constructor(private readonly library: LibraryApi) {}

  /** Resolves with how it went, or with the patron whose card it was. */
  scan(spellings: Spellings): Promise<Action | Patron> {
    this.finishIfIdle();
    this.noteActivity();
    const begun = beginAction([""]);
    this.results.put(begun);

    return this.inTurn(async () => {
      const result = await this.handle(spellings).catch((error) => ({ outcome: failed(error) }));
      if (!("outcome" in result)) {
        this.results.drop(({ id }) => id === begun.id);
        return result;
      }
      const action = { ...begun, ...result };
      this.results.put(action);
      return action;
    });
  }

  refuse({ problem }: Refusal): void {
    this.results.refuse({ barcode: "", problem });
  }

  keepPatron(): void {
    this.finishIfIdle();
    this.noteActivity();
    this.state.setState({ doubt: null });
  }

  /** Ends this visit and tries the doubtful barcode as the next patron's card. */
  async nextPatron(): Promise<Action | Patron | null> {
    this.finishIfIdle();
    const { doubt, finishing } = this.state.getState();
    if (!doubt || finishing) return null;
    void this.finish();
    return this.scan(doubt);
  }

  /** Lets the scans under way finish, then forgets the patron. */
  finish(): Promise<void> {
    clearTimeout(this.idleTimer);
    this.activeAt = null;
    const { log } = this.results;
    const ofVisit = new Set(log.map(({ id }) => id));
    const underWay = new Set(
      log.filter(({ outcome }) => outcome.kind === "pending").map(({ id }) => id),
    );
    this.state.setState({ finishing: true });

    return this.inTurn(() => {
      const unseen = this.results.log.filter(
        ({ id, outcome }) => underWay.has(id) && outcome.kind === "failed",
      );
      this.results.drop(({ id }) => ofVisit.has(id));
      this.state.setState(({ lateFailures }) => ({
        patron: null,
        doubt: null,
        finishing: false,
        lateFailures: [...unseen, ...lateFailures],
      }));
    });
  }

  /** Ends the visit. Resolves with false if something came up meanwhile that staff have to see. */
  async leave(): Promise<boolean> {
    const seen = this.state.getState().lateFailures;
    await this.finish();
    const { lateFailures } = this.state.getState();
    return this.results.log.length === 0 && lateFailures.every((action) => seen.includes(action));
  }

  dismissLateFailures(): void {
    this.state.setState({ lateFailures: [] });
  }

  /** Timers stand still while a phone sleeps, so the clock is asked as well. */
  finishIfIdle(): void {
    if (this.activeAt !== null && Date.now() - this.activeAt >= IDLE_MS) void this.finish();
  }

  private noteActivity(): void {
    this.activeAt = Date.now();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => void this.finish(), IDLE_MS);
  }

  private async handle(spellings: Spellings): Promise<Result | Patron> {
    const { patron, doubt } = this.state.getState();
    if (!patron) return this.admit(spellings);
    const card = patron.barcode;
    if (scanKeys(spellings).includes(barcodeKey(card))) return patron;

    const scanned = mainSpelling(spellings);
    const found = await identifyItem(this.library, spellings).catch(problemOf);
    if (doubt) {
      const named =
        "item" in found ? { item: found.item } : { barcode: shownBarcode(scanned, card) };
      return { ...named, outcome: failed(new ProblemError("scanAgain")) };
    }
    if ("item" in found) {
      return { item: found.item, outcome: await lendItem(this.library, card, found) };
    }
    // An outage says nothing about a barcode, but a card that it hid must not be passed over.
    const mayBeCard =
      NO_ITEM.has(found.code) || (found.code !== "barcodeShared" && resemblesCard(scanned, card));
    if (mayBeCard) this.state.setState({ doubt: spellings });
    return { barcode: shownBarcode(scanned, card), outcome: { kind: "failed", problem: found } };
  }

  private async admit(spellings: Spellings): Promise<Patron> {
    for (const barcode of spellings) {
      const patron = await this.library.findPatron(barcode);
      if (!patron) continue;
      this.state.setState({ patron: { ...patron, barcode } });
      return patron;
    }
    throw new ProblemError("patronNotFound");
  }
}
