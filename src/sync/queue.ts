import { createStore } from "zustand/vanilla";
import type { Problem } from "@/problems/problem";
import type { Database } from "@/storage/database";
import type { Probe } from "@/sync/courier";
import type { LaneRules } from "@/sync/job";
import { Lane } from "@/sync/lane";

export type AnyLane = Pick<
  Lane<unknown>,
  "table" | "status" | "backlog" | "underWay" | "retry" | "remove" | "load" | "wake" | "stop"
>;

interface QueueState {
  /** Whether a backlog is on its way to the server. */
  draining: boolean;
  /** Why the first lane that is held up is. */
  holdUp: Problem | null;
}

/**
 * All work that waits on the network. Each kind has a lane of its own, so that ten thousand
 * inventory dates never hold up the title of the book in hand.
 */
export class Queue {
  readonly state = createStore<QueueState>(() => ({ draining: false, holdUp: null }));
  private readonly lanes: AnyLane[] = [];

  constructor(
    private readonly database: Database,
    private readonly probe: Probe,
  ) {}

  addLane<Work>(rules: LaneRules<Work>): Lane<Work> {
    const lane = new Lane(this.database, rules, this.probe);
    this.lanes.push(lane);
    lane.backlog.subscribe(this.sumUp);
    lane.status.subscribe(this.sumUp);
    return lane;
  }

  async start(): Promise<void> {
    await Promise.all(this.lanes.map((lane) => lane.load()));
    this.wake();
  }

  /** Waiting and failed jobs of every kind. */
  size(): number {
    return this.lanes.reduce((size, lane) => size + this.database.count(lane.table), 0);
  }

  wake(): void {
    for (const lane of this.lanes) lane.wake();
  }

  stop(): void {
    for (const lane of this.lanes) lane.stop();
  }

  private readonly sumUp = (): void => {
    this.state.setState({
      draining: this.lanes.some(({ backlog }) => backlog.getState().draining),
      holdUp: this.lanes.map(({ status }) => status.getState().holdUp).find(Boolean) ?? null,
    });
  };
}
