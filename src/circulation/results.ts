import { createStore } from "zustand/vanilla";
import { beginAction, redoOf, type Action, type Refusal } from "@/circulation/action";

const LOG_LENGTH = 500;

function needsStaff(action: Action): boolean {
  return action.outcome.kind === "repeat" || redoOf(action) !== undefined;
}

/** What came of a scanner's scans. It outlives the screen, so that a late result is still there. */
export class Results {
  /** Newest first. */
  readonly state = createStore<{ log: Action[] }>(() => ({ log: [] }));
  private readonly listeners = new Set<(action: Action) => void>();

  get log(): Action[] {
    return this.state.getState().log;
  }

  /** Replaces the action with this id where it stands. A new one goes on top. */
  put(action: Action): void {
    const { log } = this;
    this.state.setState({
      log: log.some(({ id }) => id === action.id)
        ? log.map((old) => (old.id === action.id ? action : old))
        : [action, ...log.filter((old, age) => age < LOG_LENGTH || needsStaff(old))],
    });
  }

  /** Puts it, and has it heard. */
  tell(action: Action): void {
    this.put(action);
    for (const listener of this.listeners) listener(action);
  }

  onTold(listener: (action: Action) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  drop(test: (action: Action) => boolean): void {
    this.state.setState({ log: this.log.filter((action) => !test(action)) });
  }

  /** The scanner has sounded it already. */
  refuse({ barcode, problem }: Refusal): void {
    this.put({ ...beginAction([barcode]), outcome: { kind: "failed", problem } });
  }

  /** Tries again, oldest first, what could not be saved. Each try logs its own result. */
  async redoUnsaved(): Promise<void> {
    const redos = this.log.flatMap((action) => redoOf(action) ?? []).reverse();
    this.dropUnsaved();
    await Promise.all(redos.map((redo) => redo()));
  }

  dropUnsaved(): void {
    this.drop((action) => redoOf(action) !== undefined);
  }
}
