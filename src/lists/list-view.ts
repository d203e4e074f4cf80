import { needsAttention, type Line, type ListContents } from "@/lists/lines";
import { searchLines } from "@/lists/search";
import type { ShelfMarks } from "@/lists/shelf-check";
import type { Entry, ListView, WorkList } from "@/lists/work-list";
import { rowCount } from "@/storage/rows";

export type Filter = ListView["filter"];

/** How a list opens. It takes the usual order until staff choose one for it. */
export function viewOf({ view }: WorkList, usualOrder: ListView["order"]): ListView {
  return { order: usualOrder, filter: "all", place: null, ...view };
}

/** What the list screen draws, from the top. */
export type ListRow =
  | Line
  | { kind: "attention"; scanIds: string[] }
  | { kind: "location"; name: string };

const countFound = rowCount<Entry>((entry) => entry.foundAt !== undefined);
const countGone = rowCount<Entry>((entry) => entry.gone === true);

/** The filters that would tell this list's entries apart. */
export function filtersFor({ entries }: ListContents, marks: ShelfMarks): Filter[] {
  const filters: Filter[] = ["all", "starred"];
  if (countFound(entries) > 0) filters.push("remaining", "found");
  if (marks.size > 0) filters.push("toMove");
  if (countGone(entries) > 0) filters.push("gone");
  return filters;
}

export function filterLines(
  lines: readonly Line[],
  { filter, search, marks }: { filter: Filter; search: string; marks?: ShelfMarks },
): readonly Line[] {
  if (filter === "all") return searchLines(lines, search);
  const tests: Record<typeof filter, (line: Line) => boolean | undefined> = {
    starred: ({ scan }) => scan.starred,
    remaining: ({ kind, scan }) => kind === "entry" && !scan.foundAt,
    found: ({ kind, scan }) => kind === "entry" && Boolean(scan.foundAt),
    toMove: ({ scan }) => marks?.has(scan.id),
    gone: ({ kind, scan }) => kind === "entry" && scan.gone,
  };
  return searchLines(lines.filter(tests[filter]), search);
}

/** Where the run ends that begins at `start`. No line beyond it may belong to it. */
function endOfRun(lines: readonly Line[], start: number, belongs: (line: Line) => boolean): number {
  let [low, high] = [start, lines.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const line = lines[middle];
    if (line && belongs(line)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function locationOf(line: Line | undefined): string | null {
  return line?.kind === "entry" ? line.scan.item.location : null;
}

/** Ordered lines under their headings. Every change asks for them, so it visits only a few. */
export function withHeadings(lines: readonly Line[], order: ListView["order"]): ListRow[] {
  const scanIds = lines.slice(0, endOfRun(lines, 0, needsAttention)).map(({ scan }) => scan.id);
  const rows: ListRow[] = scanIds.length > 0 ? [{ kind: "attention", scanIds }] : [];
  if (order === "scan") return rows.concat(lines);
  const groups: (ListRow | Line[])[] = [];
  for (let start = 0; start < lines.length;) {
    const name = locationOf(lines[start]);
    const end = endOfRun(lines, start, (line) => locationOf(line) === name);
    if (name !== null) groups.push({ kind: "location", name });
    groups.push(lines.slice(start, end));
    start = end;
  }
  return rows.concat(...groups);
}

export function rowKey(row: ListRow): string {
  if (row.kind === "attention") return row.kind;
  return row.kind === "location" ? `location/${row.name}` : row.scan.id;
}
