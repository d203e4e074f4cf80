import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { chooseItem } from "@/lists/choose";
import { removeScans, restoreScans } from "@/lists/entry-edits";
import type { Line, ListContents } from "@/lists/lines";
import type { ListStore } from "@/lists/list-store";
import { saveScan } from "@/lists/scan";
import { lineLike, type ScanTables } from "@/lists/scan-index";
import { isNotable, type Card, type Verdict } from "@/lists/verdict";

/** How a line came into hand: by its first scan, by another, or by a tap. */
type Meeting = "new" | "again" | "tapped";

/** What came of a scan. */
export type Outcome =
  | { kind: "line"; lineId: string; met: Meeting; turn?: number }
  | { kind: "told"; verdict: Verdict; choices?: readonly Item[] };

export interface Hunt {
  found: number;
  total: number;
  /** The book to look for now. */
  next?: Item | null;
}

export interface Undone {
  verdict: "removed" | "unfound";
  restore: () => Promise<void>;
  /** The id of the line that stands for the book again, if one does. */
  returned: (tables: ScanTables) => string | undefined;
}

/** What sets adding, finding and inventory apart. All else is the one scan session. */
export interface Purpose {
  /** Whether the list's last lines were scans for this purpose. */
  readonly addsLines: boolean;
  /** Gets ready for scanning, in a language's alphabet. */
  prepare?(language: string): Promise<void>;
  take(scanId: string, spellings: Spellings): Promise<Outcome>;
  choose(lineId: string | null, item: Item): Promise<Outcome>;
  /** Null when the line had gone already. */
  undo(line: Line): Promise<Undone | null>;
  judge(line: Line, met: Meeting, isHeldUp: boolean): Pick<Card, "verdict" | "item" | "notable">;
  hunt?(contents: ListContents): Hunt | null;
}

const ENTRY_VERDICTS = { new: "added", again: "duplicate", tapped: "listed" } as const;

function addingVerdict(line: Line, met: Meeting, isHeldUp: boolean): Verdict {
  if (line.kind === "entry") return ENTRY_VERDICTS[met];
  if (line.kind === "stray") return line.scan.candidates.length > 0 ? "shared" : "unknown";
  if (line.problem) return "failed";
  if (met === "again") return "duplicate";
  return isHeldUp ? "waiting" : "lookingUp";
}

export function adding(store: ListStore, listId: string): Purpose {
  return {
    addsLines: true,
    async take(scanId, spellings) {
      const { kind, ...saved } = await saveScan(store, listId, spellings, scanId);
      return { kind: "line", ...saved, met: kind === "duplicate" ? "again" : "new" };
    },
    async choose(strayId, item) {
      const { lineId, before } = await chooseItem(store, listId, strayId, item);
      return { kind: "line", lineId, met: before ? "again" : "new" };
    },
    async undo(line) {
      const removed = await removeScans(store, listId, new Set([line.scan.id]));
      if (removed.entries.length + removed.strays.length + removed.waiting.length === 0)
        return null;
      return {
        verdict: "removed",
        restore: () => restoreScans(store, listId, removed),
        returned: (tables) => lineLike(tables, line),
      };
    },
    judge(line, met, isHeldUp) {
      const item = line.kind === "entry" ? line.scan.item : null;
      return { verdict: addingVerdict(line, met, isHeldUp), item, notable: isNotable(item) };
    },
  };
}
