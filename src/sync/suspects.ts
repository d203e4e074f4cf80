import type { Problem } from "@/problems/problem";

const STRIKES = 3;
const FAULTS_THAT_MEAN_OUTAGE = 2;

interface Suspect {
  strikes: number;
  /** The two counters as they stood at its last fault. */
  answers: number;
  turn: number;
}

/**
 * Tells a job that the server chokes on from a server that chokes on everything. A fault is a strike
 * against a job only if the server has answered something else since that job's last fault.
 */
export class Suspects {
  private readonly suspects = new Map<string, Suspect>();
  private answers = 0;
  private turn = 0;
  private faultsInARow = 0;
  private lastFault: Problem | null = null;

  /** What the suspects are waiting on. Null when there are none. */
  get fault(): Problem | null {
    return this.suspects.size > 0 ? this.lastFault : null;
  }

  get looksLikeOutage(): boolean {
    return this.faultsInARow >= FAULTS_THAT_MEAN_OUTAGE;
  }

  /** Whether the last thing heard of the server was a fault that may be anybody's. */
  get needsWitness(): boolean {
    return [...this.suspects.values()].some(({ answers }) => answers === this.answers);
  }

  /** Each suspect has one try a turn. */
  nextTurn(): void {
    this.turn += 1;
  }

  hasTurn(id: string): boolean {
    return this.suspects.get(id)?.turn !== this.turn;
  }

  /** Whether a try of this job would tell something new. */
  isWorthTrying(id: string): boolean {
    return this.hasTurn(id) && this.suspects.get(id)?.answers !== this.answers;
  }

  serverAnswered(): void {
    this.answers += 1;
    this.faultsInARow = 0;
  }

  /** Notes the fault of a job that was sent alone, and returns whether the job is to blame. */
  accuse(id: string, fault: Problem): boolean {
    const before = this.suspects.get(id);
    const isStrike = before !== undefined && before.answers < this.answers;
    const strikes = (before?.strikes ?? 0) + (isStrike ? 1 : 0);
    if (!isStrike) this.faultsInARow += 1;
    this.lastFault = fault;
    this.suspects.set(id, { strikes, answers: this.answers, turn: this.turn });
    return strikes >= STRIKES;
  }

  forget(id: string): void {
    this.suspects.delete(id);
  }
}
