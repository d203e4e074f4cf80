import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import fc from "fast-check";
import { generatedBarcode, generatedById, generatedId } from "@/library/demo/generated-records";
import { createList } from "@/lists/list-edits";
import { problemOf } from "@/problems/problem";
import { openCarrel, type Carrel } from "@/carrel/carrel";
import { ModelServer } from "./model-server";
import { beliefIn, listDeeds, shownLists, stepsArbitrary, UNKNOWN } from "./model-steps";
import type { Belief, Deed, Step } from "./model-steps";
import { Disk, storedLayout } from "./support/disk";
import { rest } from "./support/rest";

const PREFIX = "staff/";
const USED_ITEMS = 3;

/** What the runs went through, which shows that the faults did strike. */
function emptyTally() {
  return { saves: 0, uses: 0, failedSaves: 0, kills: 0, repliesLost: 0, tokensRefused: 0 };
}

type Tally = ReturnType<typeof emptyTally>;

/** One shift on one phone, held against what its user believes after every step. */
class Shift {
  private readonly disk = new Disk();
  readonly server = new ModelServer(() => this.disk.dead);
  private carrel!: Carrel;
  private belief: Belief = {};
  /** A save that reported failure may have landed, and then shows after a restart. */
  private doubts: Belief[] = [];
  private readonly uses = Array<number>(USED_ITEMS).fill(0);
  private doubtfulUses = new Map<string, number>();

  constructor(private readonly tally: Tally) {}

  async play(steps: Step[]): Promise<void> {
    this.carrel = await openCarrel(this.disk, PREFIX, this.server.client());
    try {
      for (const [serial, step] of steps.entries()) {
        await this.take(step, serial);
        for (let turn = 0; turn < step.pause; turn += 1) await Promise.resolve();
      }
      await this.finish();
    } finally {
      await this.carrel.close();
      await rest();
    }
  }

  private async take(step: Step, serial: number): Promise<void> {
    const { disk, server } = this;
    const { kind, pick } = step;
    const shown = await this.look();
    if (kind === "kill") disk.killAfter(pick % 30);
    else if (kind === "failWrite") disk.failAfter(pick % 30);
    else if (kind === "expireToken") server.state.tokens.clear();
    else if (kind === "dropWrite") server.nextWrite = "dropped";
    else if (kind === "loseReply") server.nextWrite = "replyLost";
    else if (kind === "goOffline") server.online = false;
    else if (kind === "goOnline") this.goOnline();
    else if (kind === "countUse") await this.countUse(pick % USED_ITEMS, `USE${serial}`);
    else for (const deed of listDeeds(this.carrel, shown, step, serial)) await this.attempt(deed);
  }

  private goOnline(): void {
    this.server.online = true;
    this.carrel.queue.wake();
  }

  /** Starts the app again if it was killed, and checks every list. */
  private async look(): ReturnType<typeof shownLists> {
    const shown = await shownLists(this.carrel).catch((error: unknown) => {
      if (!this.disk.dead) throw error;
    });
    if (!shown || this.disk.dead) {
      this.tally.kills += 1;
      await this.restart();
      return this.look();
    }
    assert.deepEqual(beliefIn(shown), this.belief);
    return shown;
  }

  private async saved(save: Promise<unknown>): Promise<boolean> {
    try {
      await save;
      this.tally.saves += 1;
      return true;
    } catch (error) {
      if (!this.disk.dead && problemOf(error).code !== "saveFailed") throw error;
      this.tally.failedSaves += 1;
      return false;
    }
  }

  private async attempt({ run, expect }: Deed): Promise<void> {
    if (this.disk.dead) return;
    const after = Object.fromEntries(
      Object.entries(this.belief).map(([name, scans]) => [
        name,
        scans.map((scan) => ({ ...scan })),
      ]),
    );
    expect(after);
    if (!(await this.saved(run()))) this.doubts.push(after);
    else {
      if (this.doubts.length > 0 && !isDeepStrictEqual(after, this.belief)) this.doubts = [];
      this.belief = after;
    }
  }

  /** The tag is a second spelling that no item has. It finds this use again after a restart. */
  private async countUse(item: number, tag: string): Promise<void> {
    const counted = this.carrel.counter.count([generatedBarcode(item), tag]);
    if (await this.saved(counted)) this.uses[item] += 1;
    else this.doubtfulUses.set(tag, item);
  }

  private async restart(): Promise<void> {
    const { disk, server } = this;
    await this.carrel.close();
    await rest();
    disk.recover();
    const wasOnline = server.online;
    server.online = false;
    this.carrel = await openCarrel(disk, PREFIX, server.client());

    const found = beliefIn(await shownLists(this.carrel));
    this.belief = this.doubts.find((doubt) => isDeepStrictEqual(doubt, found)) ?? this.belief;
    for (const { work } of this.carrel.counter.lane.table.saved?.all ?? []) {
      const item = this.doubtfulUses.get(work.spellings[1]);
      if (item !== undefined) this.uses[item] += 1;
    }
    this.doubts = [];
    this.doubtfulUses = new Map();
    if (wasOnline) this.goOnline();
  }

  /** With the faults over, everything must arrive, once, and stay. */
  private async finish(): Promise<void> {
    const { disk, server, tally } = this;
    await this.restart();
    server.nextWrite = "answered";
    await rest();
    this.goOnline();
    await rest();
    await this.attempt({
      run: () => createList(this.carrel.lists, "Last"),
      expect: (belief) => void (belief.Last = []),
    });
    await this.restart();

    assert.equal(this.carrel.queue.size(), 0, "jobs left in the queue");
    for (const { kind, barcode } of (await this.look()).flatMap(({ scans }) => scans)) {
      assert.equal(kind, barcode.startsWith(UNKNOWN) ? "stray" : "entry");
    }
    const counted = this.uses.map((_, n) => {
      const id = generatedId(n);
      return Number(server.state.collection.byId(id)?.uses) - Number(generatedById(id)?.uses);
    });
    assert.deepEqual(counted, this.uses, "uses counted");
    assert.deepEqual(storedLayout(disk, PREFIX).leftovers, [], "leftover keys");
    tally.uses += counted.reduce((sum, count) => sum + count);
    tally.repliesLost += server.repliesLost;
    tally.tokensRefused += server.tokensRefused;
  }
}

/** Plays shifts from a fixed seed. `failure` tells the first that went wrong, with its steps. */
export async function playShifts(runs: number) {
  const tally = emptyTally();
  const realFetch = globalThis.fetch;
  const property = fc.asyncProperty(stepsArbitrary, (steps) => {
    const shift = new Shift(tally);
    Object.assign(globalThis, { fetch: shift.server.fetch });
    return shift.play(steps);
  });
  try {
    const details = await fc.check(property, { seed: 1, numRuns: runs, endOnFailure: true });
    const failure = details.failed
      ? `${String(details.errorInstance)}\n${fc.defaultReportMessage(details)}`
      : null;
    return { runs: details.numRuns, failure, tally };
  } finally {
    globalThis.fetch = realFetch;
  }
}
