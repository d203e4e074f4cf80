import { mainSpelling } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { inShelfOrder } from "@/catalog/shelf-order";
import { byPosition, type Entry, type Stray, type WaitingScan } from "@/lists/work-list";
import type { Problem } from "@/problems/problem";
import type { Rows } from "@/storage/rows";
import type { Job } from "@/sync/lane";

/** One scan, as a list shows it. */
export type Line =
  | { kind: "entry"; scan: Entry }
  | { kind: "waiting"; scan: WaitingScan; problem: Problem | null }
  | { kind: "stray"; scan: Stray };

export interface ListContents {
  entries: Rows<Entry>;
  strays: Rows<Stray>;
  waiting: Job<WaitingScan>[];
}

export interface ListView {
  starredOnly: boolean;
  search: string;
  order: "scan" | "shelf";
}

function entryLine(scan: Entry): Line {
  return { kind: "entry", scan };
}

function unsettledLines(strays: readonly Stray[], waiting: Job<WaitingScan>[]): Line[] {
  // A scan that was tried again stands at the back of the queue, and keeps its place in the list.
  return [
    strays.map((scan): Line => ({ kind: "stray", scan })),
    waiting.map(({ work, problem }): Line => ({ kind: "waiting", scan: work, problem })),
  ].flatMap((lines) => lines.sort((a, b) => byPosition(a.scan, b.scan)));
}

/** The newest scans first. It looks only at the end of the list. */
export function latestLines({ entries, strays, waiting }: ListContents, limit: number): Line[] {
  const lastEntries = entries.last(limit);
  return [...lastEntries.map(entryLine), ...unsettledLines(strays.all, waiting)]
    .sort((a, b) => byPosition(b.scan, a.scan))
    .slice(0, limit);
}

/** Case, accents and spacing do not count in a search. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f\s]/g, "");
}

const searchTexts = new WeakMap<Item, string>();

function searchText(line: Line): string {
  if (line.kind === "stray") return fold(line.scan.barcode);
  if (line.kind === "waiting") return fold(mainSpelling(line.scan.spellings));
  const { item } = line.scan;
  let text = searchTexts.get(item);
  if (text === undefined) {
    text = fold(`${item.title}|${item.callNumber}|${item.barcode}|${item.location}`);
    searchTexts.set(item, text);
  }
  return text;
}

/** What needs staff first, then what waits, then the entries. */
export function orderedLines(contents: ListContents, order: ListView["order"]): Line[] {
  const entries = contents.entries.all;
  const ordered =
    order === "scan"
      ? entries
      : inShelfOrder(entries.map((entry) => ({ entry, callNumber: entry.item.callNumber }))).map(
          ({ entry }) => entry,
        );
  return unsettledLines(contents.strays.all, contents.waiting).concat(ordered.map(entryLine));
}

export function filterLines(
  lines: Line[],
  { starredOnly, search }: Omit<ListView, "order">,
): Line[] {
  const words = search.split(/\s+/).map(fold).filter(Boolean);
  return lines.filter(
    (line) =>
      (!starredOnly || line.scan.starred) && words.every((word) => searchText(line).includes(word)),
  );
}
