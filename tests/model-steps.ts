import assert from "node:assert/strict";
import fc from "fast-check";
import { typedSpellings } from "@/catalog/barcode";
import { generatedBarcode } from "@/library/demo/generated-records";
import { removeScans, setStar } from "@/lists/entry-edits";
import { barcodeOf, entryLine, unsettledLines } from "@/lists/lines";
import { createList, deleteList } from "@/lists/list-edits";
import { moveEntries } from "@/lists/move";
import { saveScan } from "@/lists/scan";
import type { Carrel } from "@/carrel/carrel";
import { contentsOf } from "./support/contents";

/** What staff believe: each list's scans by its name, in scan order. */
export type Belief = Record<string, { barcode: string; starred: boolean }[]>;

/** One thing that staff do: to the app, and to what they believe once the app has said yes. */
export interface Deed {
  run: () => Promise<unknown>;
  expect: (belief: Belief) => void;
}

const WEIGHTS = {
  scan: 10,
  scanCartload: 1,
  scanUnknown: 2,
  undo: 2,
  star: 3,
  move: 3,
  deleteEntries: 1,
  deleteList: 1,
  countUse: 6,
  pickPage: 2,
  scanStock: 3,
  sendDates: 3,
  undoStock: 2,
  sendMail: 2,
  removeJob: 3,
  dealWithFailures: 1,
  colleagueWorks: 1,
  wait: 6,
  serverChanges: 4,
  goOffline: 1,
  goOnline: 3,
  expireToken: 2,
  dropWrite: 1,
  loseReply: 2,
  failWrite: 3,
  kill: 3,
};

const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array<string>(weight).fill(kind));

/** `pause` is how far the queue gets before the next step, in promise turns. */
export const stepsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...kinds),
    list: fc.constantFrom("A", "B", "C"),
    pick: fc.noBias(fc.nat(9999)),
    pause: fc.oneof(fc.nat(20), fc.noBias(fc.nat(600))),
  }),
  { minLength: 100, maxLength: 150 },
);

export type Step = { kind: string; list: string; pick: number; pause: number };

export const UNKNOWN = "NOWHERE";

/** Each list as the app shows it. Entries must be stored in scan order. */
export async function shownLists({ lists, database }: Carrel) {
  const shown = [];
  for (const { id, name, source } of (await database.load(lists.lists)).all) {
    if (source === "inventory") continue;
    const contents = await contentsOf(lists, id);
    const positions = contents.entries.all.map(({ position }) => position);
    assert.deepEqual(
      positions,
      [...new Set(positions)].sort((a, b) => a - b),
      "entry order",
    );
    const scans = [...contents.entries.all.map(entryLine), ...unsettledLines(contents)]
      .map((line) => ({ ...line.scan, kind: line.kind, barcode: barcodeOf(line) }))
      .sort((a, b) => a.position - b.position);
    shown.push({ id, name, scans });
  }
  return shown;
}

export type Shown = Awaited<ReturnType<typeof shownLists>>;

export function beliefIn(shown: Shown): Belief {
  return Object.fromEntries(
    shown.map(({ name, scans }) => [
      name,
      scans.map(({ barcode, starred }) => ({ barcode, starred })),
    ]),
  );
}

function has(scans: { barcode: string }[], barcode: string): boolean {
  return scans.some((scan) => scan.barcode === barcode);
}

/** What a step asks of the lists as they are shown. `serial` is unique to the step. */
export function listDeeds({ lists }: Carrel, shown: Shown, step: Step, serial: number): Deed[] {
  const { kind, list: name, pick } = step;
  const list = shown.find((candidate) => candidate.name === name);
  if (!list) return [{ run: () => createList(lists, name), expect: (b) => void (b[name] = []) }];
  const { id, scans } = list;

  function scan(barcode: string, typed = barcode): Deed {
    return {
      run: () => saveScan(lists, id, typedSpellings(typed)),
      expect: (b) => void (has(b[name], barcode) || b[name].push({ barcode, starred: false })),
    };
  }
  function remove(gone: typeof scans): Deed {
    return {
      run: () => removeScans(lists, id, new Set(gone.map((line) => line.id))),
      expect: (b) => void (b[name] = b[name].filter(({ barcode }) => !has(gone, barcode))),
    };
  }
  const some = scans.filter((_, index) => (pick >> (index % 13)) % 2 === 1);

  if (kind === "scan") {
    const barcode = generatedBarcode(pick % 25);
    return [scan(barcode, [barcode, `a${barcode}b`, `]F0${barcode}`][pick % 3])];
  }
  if (kind === "scanCartload") {
    return Array.from({ length: 45 }, (_, n) => scan(generatedBarcode((pick % 100) + n)));
  }
  if (kind === "scanUnknown") return [scan(`${UNKNOWN}${serial}`)];
  if (kind === "undo") return [remove(scans.slice(-1))];
  if (kind === "deleteEntries") return [remove(some)];
  if (kind === "deleteList")
    return [{ run: () => deleteList(lists, id), expect: (b) => void delete b[name] }];
  if (kind === "star" && scans.length > 0) {
    const at = pick % scans.length;
    const starred = !scans[at].starred;
    return [
      {
        run: () => setStar(lists, id, scans[at].id, starred),
        expect: (b) => void (b[name][at].starred = starred),
      },
    ];
  }
  if (kind !== "move") return [];

  const to = ["A", "B", "C"].filter((other) => other !== name)[serial % 2];
  const target = shown.find((candidate) => candidate.name === to);
  // Whether an item that waits in the target is skipped depends on when its answer comes.
  const waiting = target?.scans.filter((line) => line.kind === "waiting") ?? [];
  const chosen = some.filter((line) => line.kind === "entry" && !has(waiting, line.barcode));
  const ids = new Set(chosen.map((line) => line.id));
  return [
    {
      run: () =>
        moveEntries(
          lists,
          id,
          ids,
          target ? { kind: "existing", listId: target.id } : { kind: "new", name: to },
        ),
      expect(b) {
        const there = b[to] ?? [];
        const moved = b[name].filter(({ barcode }) => has(chosen, barcode) && !has(there, barcode));
        b[name] = b[name].filter((line) => !moved.includes(line));
        b[to] = [...there, ...moved];
      },
    },
  ];
}
