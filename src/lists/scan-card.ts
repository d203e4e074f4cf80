import { looksLikePatronCard } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { barcodeOf, type Line } from "@/lists/lines";
import type { Outcome, Purpose, Undone } from "@/lists/purpose";
import { lineAt, lineWithId, type ScanTables, type ShelfSpot } from "@/lists/scan-index";
import { misplacementOf, type Misplacement } from "@/lists/scan-place";
import type { Card, Signal } from "@/lists/verdict";
import type { Problem } from "@/problems/problem";

/** What a session knows of one scan beyond what is stored. */
export interface Scan {
  readonly id: string;
  readonly barcode: string;
  outcome:
    | Outcome
    | { kind: "saving" }
    | { kind: "failed"; problem: Problem }
    | ({ kind: "undone"; lineId: string; line: Line } & Undone);
  /** A quick save goes straight to its verdict, without a flash of "Saving". */
  isShown: boolean;
  turn?: number;
  sounded?: Signal;
  isHushed?: boolean;
  /** What it signalled when it was last in the card. */
  seen?: Signal;
  /** Worked out once, when its item is first known. */
  misplaced?: Misplacement | null;
}

export interface Scene extends ScanTables {
  purpose: Purpose;
  language: string;
  isHeldUp: boolean;
}

const DIGITS_SHOWN = 4;

const NONE: readonly never[] = [];

const BLANK = {
  item: null,
  problem: null,
  lineId: null,
  starred: false,
  notable: false,
  misplaced: null,
  stray: null,
  choices: NONE,
};

/** A book that an inventory did not expect has had its warning, and says nothing of the next. */
function bookAt(spot: ShelfSpot, scene: Scene): Item | null {
  const line = lineAt(scene, spot);
  const judged = line && scene.purpose.judge(line, "new", scene.isHeldUp);
  return judged && judged.verdict !== "notExpected" ? judged.item : null;
}

/** A scan as things stand now. Null when its line has left the list in another way than by Undo. */
export function cardOf(scan: Scan, scene: Scene): Card | null {
  // Once its book is back, by Restore or by another scan, an undone scan shows that line.
  const back = scan.outcome.kind === "undone" && scan.outcome.returned(scene);
  if (back) scan.outcome = { kind: "line", lineId: back, met: "tapped" };

  const { id, outcome } = scan;
  const bare = { ...BLANK, id, barcode: looksLikePatronCard(scan.barcode) ? "" : scan.barcode };
  if (outcome.kind === "saving") return { ...bare, verdict: "saving" };
  if (outcome.kind === "failed") return { ...bare, verdict: "failed", problem: outcome.problem };
  if (outcome.kind === "undone") {
    const { verdict, line } = outcome;
    const item = line.kind === "entry" ? line.scan.item : null;
    return { ...bare, verdict, barcode: barcodeOf(line), item };
  }
  if (outcome.kind === "told") {
    // It may as well be a book's label, and its last digits tell which.
    const barcode = bare.barcode || `…${scan.barcode.slice(-DIGITS_SHOWN)}`;
    return { ...bare, barcode, verdict: outcome.verdict, choices: outcome.choices ?? NONE };
  }

  const line = lineWithId(scene, outcome.lineId);
  if (!line) return null;
  const judged = scene.purpose.judge(line, outcome.met, scene.isHeldUp);
  const { shelfSpot } = line.scan;
  // Only the scan that gave the book its spot on the shelf says anything of that.
  if (judged.item && shelfSpot && shelfSpot.turn === scan.turn && scan.misplaced === undefined) {
    scan.misplaced = misplacementOf(
      judged.item,
      shelfSpot,
      (spot) => bookAt(spot, scene),
      scene.language,
    );
  }
  return {
    ...bare,
    ...judged,
    barcode: barcodeOf(line),
    problem: line.kind === "waiting" ? line.problem : null,
    lineId: outcome.lineId,
    starred: line.scan.starred,
    misplaced: scan.misplaced ?? null,
    stray: line.kind === "stray" ? line.scan : null,
    choices: line.kind === "stray" ? line.scan.candidates : NONE,
  };
}
