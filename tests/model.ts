import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import fc from "fast-check";
import { openCarrel, type Carrel } from "@/carrel/carrel";
import { createList } from "@/lists/list-edits";
import { problemOf } from "@/problems/problem";
import type { Settings } from "../simulator/state";
import { ModelClock } from "./model-clock";
import { Errands } from "./model-errands";
import { CALM, ModelServer } from "./model-server";
import { beliefIn, listDeeds, shownLists, stepsArbitrary, UNKNOWN } from "./model-steps";
import type { Belief, Deed, Step } from "./model-steps";
import { Disk, storedLayout } from "./support/disk";
import { rest } from "./support/rest";

const PREFIX = "staff/";
const WAITS_MS = [100, 400, 2500, 6000, 20_000, 90_000];
const LONG_ENOUGH_MS = 600_000;

/** What the runs went through, which shows that the faults did strike. */
function emptyTally() {
  const errands = { uses: 0, picks: 0, dates: 0, mails: 0, removals: 0, failedJobs: 0 };
  return { saves: 0, ...errands, failedSaves: 0, kills: 0, repliesLost: 0, tokensRefused: 0 };
}

type Tally = ReturnType<typeof emptyTally>;

function badDays({ id, barcode }: { id: string; barcode: string }): Partial<Settings>[] {
  return [
    { faultyItemIds: [id] },
    { blockedBarcodes: [barcode] },
    { readsFail: true },
    { msPerItem: 400 },
    { writeLimit: { writes: 2, windowMs: 20_000 } },
    { rateLimitEvery: 7 },
    { delayMs: 300 },
  ];
}

/** One shift on one phone, held against what its user believes after every step. */
class Shift {
  private readonly disk = new Disk();
  readonly clock = new ModelClock();
  readonly server = new ModelServer(() => this.disk.dead);
  private readonly errands = new Errands(this);
  carrel!: Carrel;
  private life = { hasEnded: false };
  private belief: Belief = {};
  /** A save that reported failure may have landed, and then shows after a restart. */
  private doubts: Belief[] = [];
  /** The records that the server has ever choked on. No other job may fail for a fault. */
  private readonly choked: string[] = [];

  constructor(private readonly tally: Tally) {}

  async play(steps: Step[]): Promise<void> {
    await this.open();
    try {
      await this.errands.begin();
      for (const [serial, step] of steps.entries()) {
        await this.take(step, serial);
        for (let turn = 0; turn < step.pause; turn += 1) await Promise.resolve();
      }
      await this.finish();
    } finally {
      await this.close();
    }
  }

  private async take(step: Step, serial: number): Promise<void> {
    const { disk, server, errands, tally } = this;
    const { kind, pick } = step;
    const shown = await this.look();
    const acts: Record<string, () => unknown> = {
      kill: () => disk.killAfter(pick % 30),
      failWrite: () => disk.failAfter(pick % 30),
      expireToken: () => server.state.tokens.clear(),
      dropWrite: () => (server.nextWrite = "dropped"),
      loseReply: () => (server.nextWrite = "replyLost"),
      goOffline: () => (server.online = false),
      goOnline: () => this.goOnline(),
      wait: () => this.clock.pass(WAITS_MS[pick % WAITS_MS.length]),
      serverChanges: () => this.changeServer(pick),
      colleagueWorks: () => this.letColleagueWork(pick),
      countUse: () => errands.countUse(pick, serial),
      pickPage: () => errands.pickPage(pick),
      scanStock: () => errands.scanStock(pick),
      sendDates: () => errands.sendDates(),
      undoStock: () => errands.undoStock(pick),
      sendMail: () => errands.sendMail(serial),
      removeJob: async () => (tally.removals += Number(await errands.removeJob(pick))),
      dealWithFailures: async () => (tally.failedJobs += await errands.dealWithFailures()),
    };
    if (kind in acts) await this.unlessKilled(async () => acts[kind]());
    else for (const deed of listDeeds(this.carrel, shown, step, serial)) await this.attempt(deed);
  }

  private goOnline(): void {
    this.server.online = true;
    this.carrel.queue.wake();
  }

  private changeServer(pick: number): void {
    const target = this.errands.target(pick);
    const day = badDays(target)[pick % 9] ?? {};
    if (day.faultyItemIds || day.blockedBarcodes) this.choked.push(target.barcode, target.id);
    this.server.behave({ ...CALM, ...day });
  }

  /** Within a minute of a lost write, no app could tell a colleague's use from its own. */
  private async letColleagueWork(pick: number): Promise<void> {
    const wasOnline = this.server.online;
    this.server.online = false;
    await this.clock.pass(80_000);
    this.errands.colleagueWorks(pick);
    if (wasOnline) this.goOnline();
  }

  private unlessKilled<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
    return work().catch((error: unknown) => {
      if (!this.disk.dead || error instanceof assert.AssertionError) throw error;
      return undefined;
    });
  }

  /** Starts the app again if it was killed, and checks all that it shows. */
  private async look(): ReturnType<typeof shownLists> {
    const shown = await this.unlessKilled(() =>
      this.errands.check().then(() => shownLists(this.carrel)),
    );
    if (!shown || this.disk.dead) {
      this.tally.kills += 1;
      await this.restart();
      return this.look();
    }
    assert.deepEqual(beliefIn(shown), this.belief);
    const jobs = [
      ...this.errands.jobs().map(({ job }) => job),
      ...(this.carrel.lists.waiting.table.saved?.all ?? []),
    ];
    for (const { work } of jobs.filter(({ problem }) => problem?.code === "serverFault")) {
      const text = JSON.stringify(work);
      assert.ok(
        this.choked.some((name) => text.includes(name)),
        `gave up on ${text}`,
      );
    }
    return shown;
  }

  async saved(save: Promise<unknown>): Promise<boolean> {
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

  private async open(): Promise<void> {
    const life = (this.life = { hasEnded: false });
    this.carrel = await openCarrel(
      this.disk,
      PREFIX,
      this.server.client(() => life.hasEnded),
    );
    await this.carrel.database.load(this.carrel.paging.pages);
  }

  private async close(): Promise<void> {
    this.life.hasEnded = true;
    await this.carrel.close();
    await rest();
  }

  private async restart(): Promise<void> {
    const { disk, server } = this;
    await this.close();
    disk.recover();
    const wasOnline = server.online;
    server.online = false;
    await this.open();

    const found = beliefIn(await shownLists(this.carrel));
    this.belief = this.doubts.find((doubt) => isDeepStrictEqual(doubt, found)) ?? this.belief;
    this.doubts = [];
    if (wasOnline) this.goOnline();
  }

  /** With the faults over, everything must go by itself or say why not, arrive once, and stay. */
  private async finish(): Promise<void> {
    const { disk, server, errands, clock, tally } = this;
    await this.look();
    if (disk.dead) await this.restart();
    disk.recover();
    server.behave(CALM);
    server.nextWrite = "answered";
    server.online = true;
    await clock.pass(LONG_ENOUGH_MS);
    const stuck = errands.jobs().filter(({ job }) => !job.problem);
    assert.deepEqual(
      stuck.map(({ key }) => key),
      [],
      "jobs that wait for nothing",
    );
    assert.equal(
      this.carrel.lists.waiting.table.saved?.find(({ problem }) => !problem),
      undefined,
    );

    await this.carrel.lists.waiting.retry();
    // A retried use may come back with a question.
    for (const _ of [1, 2]) {
      tally.failedJobs += await errands.dealWithFailures();
      await clock.pass(LONG_ENOUGH_MS);
    }
    await this.attempt({
      run: () => createList(this.carrel.lists, "Last"),
      expect: (belief) => void (belief.Last = []),
    });
    await this.restart();

    await errands.checkEnd();
    for (const { kind, barcode } of (await this.look()).flatMap(({ scans }) => scans)) {
      assert.equal(kind, barcode.startsWith(UNKNOWN) ? "stray" : "entry");
    }
    const { leftovers, tables } = storedLayout(disk, PREFIX);
    assert.deepEqual(leftovers, [], "leftover keys");
    assert.deepEqual(
      Object.keys(tables).filter((name) => name.startsWith("mail/")),
      [],
      "leftover mail",
    );

    const done = [...errands.ledger.done];
    for (const [kind, start] of [
      ["uses", "USE"],
      ["picks", "pick"],
      ["dates", "date"],
      ["mails", "mail"],
    ] as const) {
      tally[kind] += done.filter((key) => key.startsWith(start)).length;
    }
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
    const uninstall = shift.clock.install();
    Object.assign(globalThis, { fetch: shift.server.fetch });
    return shift.play(steps).finally(uninstall);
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
