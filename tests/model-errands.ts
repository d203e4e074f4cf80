import assert from "node:assert/strict";
import type { Carrel } from "@/carrel/carrel";
import { generatedBarcode, generatedById, generatedId } from "@/library/demo/generated-records";
import type { Mail } from "@/library/library-api";
import { removeScans } from "@/lists/entry-edits";
import { saveScan } from "@/lists/scan";
import { isOpen, pageRows } from "@/paging/page";
import { problemOf } from "@/problems/problem";
import type { Job, Lane } from "@/sync/lane";
import type { LoggedRequest } from "../simulator/route";
import { Ledger } from "./model-ledger";
import type { ModelServer } from "./model-server";
import { contentsOf } from "./support/contents";

const USED_ITEMS = 3;
const FIRST_STOCKED = 200;
const BRANCH = { id: "1", name: "Main Library" };
const HEADINGS = { title: "Title", callNumber: "Call", location: "Place", barcode: "Barcode" };

interface Host {
  carrel: Carrel;
  server: ModelServer;
  /** Whether the save worked. It throws any failure but the disk's. */
  saved(save: Promise<unknown>): Promise<boolean>;
}

function named<Work>(lane: Lane<Work>, keyOf: (work: Work) => string) {
  return (lane.table.saved?.all ?? []).map((job: Job<Work>) => ({
    lane,
    job,
    key: keyOf(job.work),
  }));
}

/** The work that changes something on the server: uses, picks, inventory dates and mail. */
export class Errands {
  readonly ledger = new Ledger();
  /** Done by an earlier job that staff removed after a warning. A later one can be removed unwarned. */
  private readonly untraceable = new Set<string>();
  private readonly mailIds = new Map<string, string>();
  private readonly uses = Array<number>(USED_ITEMS).fill(0);
  private readonly takenByOthers = new Map<string, "onLoan" | "inTransit">();
  /** Their copy had left the shelf, so they must end as failed. */
  private readonly doomedPicks = new Set<string>();
  private inventoryId = "";

  constructor(private readonly host: Host) {
    host.server.onWrite = (request) => this.noteWrite(request);
    host.server.onMail = (mail) => this.noteMail(mail);
  }

  async begin(): Promise<void> {
    const { paging, inventories, library } = this.host.carrel;
    await paging.chooseBranch(BRANCH);
    await paging.reload(BRANCH.id, {});
    const ids = Array.from({ length: 40 }, (_, n) => generatedId(FIRST_STOCKED + n));
    const expected = (await library.readItems(ids)).map((item) => ({
      barcode: item.barcode,
      item,
    }));
    this.inventoryId = await inventories.start("Stock", expected);
  }

  /** Something that this shift writes to, for the server to choke on. */
  target(pick: number) {
    const paged = this.pages().flatMap(({ page }) => page.copies);
    const made = [0, 1, 2, FIRST_STOCKED, FIRST_STOCKED + 1, FIRST_STOCKED + 2].map((n) => ({
      id: generatedId(n),
      barcode: generatedBarcode(n),
    }));
    return [...paged, ...made][pick % (paged.length + made.length)];
  }

  /** The tag is a second spelling that no item has, and tells this use from the item's others. */
  countUse(pick: number, serial: number): Promise<void> {
    const tag = `USE${serial}`;
    return this.ask([tag], () =>
      this.host.carrel.counter.count([generatedBarcode(pick % USED_ITEMS), tag]),
    );
  }

  async pickPage(pick: number): Promise<void> {
    const open = this.pages().filter(
      ({ state, copies }) => state.kind === "open" && copies.length > 0,
    );
    const row = open[pick % open.length];
    if (!row) return;
    const [item] = row.copies;
    const key = `pick ${item.id}`;
    // Staff removed an earlier pick of it, although they were told that it might be done.
    if (this.ledger.done.has(key)) {
      this.doomedPicks.add(key);
      this.untraceable.add(key);
    }
    await this.ask([key], () => this.host.carrel.paging.pick(row.page.id, item));
  }

  async scanStock(pick: number): Promise<void> {
    for (const n of [pick % 4, pick % 39, (pick % 39) + 1]) {
      const spellings: [string] = [generatedBarcode(FIRST_STOCKED + n)];
      await this.host.saved(saveScan(this.host.carrel.lists, this.inventoryId, spellings));
    }
  }

  async sendDates(): Promise<void> {
    const { entries, waiting } = await contentsOf(this.host.carrel.lists, this.inventoryId);
    const stillWaiting = waiting.map(({ work }) => this.byBarcode(work.spellings[0]).id);
    for (const id of stillWaiting) this.ledger.promised.set(`date ${id}`, "either");
    const keys = entries.all.map(({ item }) => `date ${item.id}`);
    await this.ask(keys, () => this.host.carrel.inventories.send(this.inventoryId));
  }

  /** A date that is under way arrives all the same. No other may, once its scan is undone. */
  async undoStock(pick: number): Promise<void> {
    const { lists, inventories } = this.host.carrel;
    const { entries } = await contentsOf(lists, this.inventoryId);
    const entry = entries.all[pick % entries.size];
    if (!entry) return;
    const key = `date ${entry.item.id}`;
    const job = this.jobs().find((one) => one.key === key)?.job;
    this.ledger.promised.set(key, "either");
    this.ledger.shownAsDone.delete(key);
    const saved = await this.host.saved(removeScans(lists, this.inventoryId, new Set([entry.id])));
    const isUnderWay = job && inventories.lane.underWay.getState().ids.has(job.id);
    if (saved && !isUnderWay && !this.ledger.done.has(key))
      this.ledger.promised.set(key, "withdrawn");
  }

  sendMail(serial: number): Promise<void> {
    const subject = `mail ${serial}`;
    const letter = { listId: "gone", recipients: ["desk@example.org"], subject, note: "" };
    const enclosure = { listName: "A", rows: [{ ...HEADINGS, title: subject }], entryCount: 1 };
    return this.ask([subject], () =>
      this.host.carrel.outbox.post({ ...letter, headings: HEADINGS }, enclosure),
    );
  }

  /** Returns whether a job was removed. */
  async removeJob(pick: number): Promise<boolean> {
    const jobs = this.jobs();
    if (jobs.length === 0) return false;
    const { lane, job, key } = jobs[pick % jobs.length];
    const removal = lane.remove(job.id);
    const before = this.ledger.promised.get(key);
    this.ledger.promised.set(key, "either");
    if ((await removal.then(() => null, problemOf))?.code === "beingSent") {
      this.ledger.promised.set(key, before ?? "either");
      return false;
    }
    if (!(await this.host.saved(removal))) return false;
    if (this.jobs().some((one) => one.job.id === job.id)) return false;
    // Only of a job that had failed were staff told what may have become of it.
    const mayBeDone =
      job.problem !== null ||
      this.untraceable.has(key) ||
      (key.startsWith("date") && before !== "owed");
    if (!mayBeDone) assert.ok(!this.ledger.done.has(key), `${key} was removed, but is done`);
    if (this.ledger.done.has(key)) this.untraceable.add(key);
    else this.ledger.promised.set(key, "withdrawn");
    return true;
  }

  /** Staff retry what failed, and answer truthfully whether a use was counted. */
  async dealWithFailures(): Promise<number> {
    const { counter } = this.host.carrel;
    const failed = this.jobs().filter(({ job }) => job.problem);
    for (const { lane, job, key } of failed) {
      if (job.problem?.code !== "countUnknown")
        await this.host.saved(lane.retry(new Set([job.id])));
      else
        await this.host.saved(
          this.ledger.done.has(key) ? lane.remove(job.id) : counter.countAnyway(job.id),
        );
    }
    return failed.length;
  }

  /** Somebody at the desk counts a use, and lends or sends off a copy that is on the paging list. */
  colleagueWorks(pick: number): void {
    const { collection } = this.host.server.state;
    const used = this.byBarcode(generatedBarcode(pick % USED_ITEMS));
    collection.changes.set(used.id, { ...used, uses: used.uses + 1 });
    this.uses[pick % USED_ITEMS] += 1;

    const paged = this.byBarcode(this.pages().flatMap(({ page }) => page.copies)[pick % 4].barcode);
    const tried = this.host.carrel.paging.lane.table.saved?.find(
      ({ work }) => work.item.id === paged.id && !!work.tried,
    );
    if (paged.status !== "available") return;
    // A pick whose check-in may have landed cannot tell somebody else's transit from its own.
    const status = tried || pick % 3 > 0 ? "onLoan" : "inTransit";
    collection.changes.set(paged.id, { ...paged, status });
    this.takenByOthers.set(paged.id, status);
    this.doomedPicks.add(`pick ${paged.id}`);
  }

  /** Nothing is shown as done that is not. */
  async check(): Promise<void> {
    const { inventories, database } = this.host.carrel;
    const stamped = (await database.load(inventories.stamped(this.inventoryId))).all;
    const picked = this.pages().flatMap(({ page }) => page.picked?.item.id ?? []);
    this.ledger.check([...stamped.map((id) => `date ${id}`), ...picked.map((id) => `pick ${id}`)]);
  }

  /** With the faults over, all that is owed has been done, and all that is left says why. */
  async checkEnd(): Promise<void> {
    await this.check();
    const { collection } = this.host.server.state;
    const left = this.jobs();
    for (const { key, job } of left) {
      assert.ok(
        job.problem && this.doomedPicks.has(key),
        `${key} is stuck with ${job.problem?.code}`,
      );
    }
    this.ledger.checkEnd(left.map(({ key }) => key));
    for (const [id, status] of this.takenByOthers)
      assert.equal(collection.byId(id)?.status, status);
    const counted = this.uses.map((_, n) => {
      const id = generatedId(n);
      return Number(collection.byId(id)?.uses) - Number(generatedById(id)?.uses);
    });
    assert.deepEqual(counted, this.uses, "uses counted");
    assert.ok(this.pages().every((row) => row.state.kind === "synced" || isOpen(row)));
  }

  jobs() {
    const { counter, paging, inventories, outbox } = this.host.carrel;
    return [
      ...named(counter.lane, (use) => use.spellings[1] ?? ""),
      ...named(paging.lane, (pick) => `pick ${pick.item.id}`),
      ...named(inventories.lane, (stamp) => `date ${stamp.itemId}`),
      ...named(outbox.lane, (mail) => mail.subject),
    ];
  }

  private async ask(keys: string[], save: () => Promise<unknown>): Promise<void> {
    const fresh = keys.filter((key) => this.ledger.promised.get(key) !== "owed");
    for (const key of fresh) this.ledger.promised.set(key, "either");
    if (await this.host.saved(save()))
      for (const key of fresh) this.ledger.promised.set(key, "owed");
  }

  private pages() {
    const { paging } = this.host.carrel;
    return pageRows(paging.pages.saved?.all ?? [], paging.lane.table.saved?.all ?? []);
  }

  private byBarcode(barcode: string) {
    return this.host.server.state.collection.byBarcode(barcode)[0];
  }

  private noteWrite({ method, path, body }: LoggedRequest): void {
    const name = path.slice(path.lastIndexOf("/") + 1);
    if (method === "DELETE") return this.ledger.noteDone(`pick ${this.byBarcode(name).id}`, "once");
    if (body.includes("inventoryDate")) return this.ledger.noteDone(`date ${name}`, "untilShown");
    this.uses[Number(name) - Number(generatedId(0))] += 1;
    const use = this.host.carrel.counter.lane.table.saved?.find(({ problem }) => !problem);
    this.ledger.noteDone(use?.work.spellings[1] ?? "", "once");
  }

  /** The server sends a mail once for each id. */
  private noteMail({ id, subject, html }: Mail): void {
    if (!html.includes(subject)) this.ledger.wrongs.push(`${subject} has lost its rows`);
    if (this.mailIds.get(subject) !== id) this.ledger.noteDone(subject, "once");
    this.mailIds.set(subject, id);
  }
}
