import { createStore } from "zustand/vanilla";
import type { Spellings } from "@/catalog/barcode";
import { scanKey } from "@/catalog/same-barcode";
import { finding } from "@/lists/finding";
import type { ListStore } from "@/lists/list-store";
import type { Purpose } from "@/lists/purpose";
import { ScanSession } from "@/lists/scan-session";
import type { WorkList } from "@/lists/work-list";
import type { Problem, ProblemCode } from "@/problems/problem";

export type ScanMode = "add" | "find";

export interface UnsavedScan {
  listId: string;
  spellings: Spellings;
  problem: Problem;
  retry: () => Promise<void>;
}

/** These scans were turned away for good, and a card's number is not to be kept even in memory. */
const FINAL: ReadonlySet<ProblemCode> = new Set(["patronCard", "patronCardUnchecked", "listGone"]);

/** Every list's scan session. They outlive their screens, and so do scans that could not be stored. */
export class Scanning {
  readonly state = createStore<{ unsaved: UnsavedScan[] }>(() => ({ unsaved: [] }));
  private readonly sessions = new Map<string, ScanSession>();

  constructor(
    private readonly store: ListStore,
    private readonly addingTo: (list: Pick<WorkList, "id" | "source">) => Purpose,
  ) {
    store.removalListeners.add(async (transaction, listId, removed) => {
      if (removed === null) transaction.whenSaved.push(() => this.dismissUnsaved(listId));
    });
  }

  sessionFor(list: Pick<WorkList, "id" | "source">, mode: ScanMode): ScanSession {
    const listId = list.id;
    const known = this.sessions.get(`${mode}/${listId}`);
    if (known) return known;
    const purpose = mode === "find" ? finding(this.store, listId) : this.addingTo(list);
    const session = new ScanSession(this.store, listId, purpose, (spellings, problem) => {
      this.forget((old) => old.listId === listId && scanKey(old.spellings) === scanKey(spellings));
      if (!problem || FINAL.has(problem.code)) return;
      const scan = { listId, spellings, problem, retry: () => session.scan(spellings) };
      this.state.setState(({ unsaved }) => ({ unsaved: [...unsaved, scan] }));
    });
    this.sessions.set(`${mode}/${listId}`, session);
    return session;
  }

  async retryUnsaved(listId: string): Promise<void> {
    const { unsaved } = this.state.getState();
    await Promise.all(unsaved.filter((scan) => scan.listId === listId).map(({ retry }) => retry()));
  }

  dismissUnsaved(listId: string): void {
    this.forget((scan) => scan.listId === listId);
  }

  private forget(test: (scan: UnsavedScan) => boolean): void {
    const { unsaved } = this.state.getState();
    if (unsaved.some(test)) this.state.setState({ unsaved: unsaved.filter((scan) => !test(scan)) });
  }
}
