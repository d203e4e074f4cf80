import { looksLikePatronCard, typedSpellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScans, type Match } from "@/catalog/match-scans";
import { barcodeKey } from "@/catalog/same-barcode";
import { readColumn, type BarcodeFile, type Column, type FileRow } from "@/files/barcode-file";
import { isFilled, plainText } from "@/files/cells";
import type { LibraryApi, Watch } from "@/library/library-api";
import { breathe } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const ROWS_AT_ONCE = 1200;

/** The headings of the app's own CSV. A dot stands for a letter that an old encoding garbles. */
const STAR = /^(?:star|starred|estrella|.toile|t.hti|gwiazdka|t.rn|stj.rna)$/i;
const FOUND = /^(?:found|trobat|encontrado|trouv.|l.ytynyt|znaleziono|leitud|hittad)$/i;
const NOT_MARKED = /^(?:|0|-|false|n|no|non|ei|nie|nej)$/i;

/** `items` is empty for a barcode that the library does not know, and has several for a shared one. */
interface MatchedRow extends Match {
  number: number;
  starred: boolean;
  found: boolean;
  /** Also where the row names one of the items by its title. */
  isShared: boolean;
}

interface SkippedRow {
  number: number;
  text: string;
  why: "noBarcode" | "repeated" | "patronCard";
}

export interface MatchedFile {
  /** Without its extension, as a list or an inventory is called after it. */
  name: string;
  /** Distinct, and in the file's order. */
  rows: MatchedRow[];
  skipped: SkippedRow[];
}

/** Of the items that share a barcode, a row may name one by its title. */
function namedIn({ cells }: FileRow, items: Item[]): Item[] {
  if (items.length < 2) return items;
  const texts = cells.map((cell) => plainText(cell));
  const named = items.filter(({ title }) => title !== "" && texts.includes(title));
  return named.length === 1 ? named : items;
}

function markUnder(words: RegExp, { headings }: BarcodeFile): (row: FileRow) => boolean {
  const index = headings?.cells.findIndex((heading) => words.test(heading)) ?? -1;
  return ({ cells }) => index >= 0 && !NOT_MARKED.test(plainText(cells[index]));
}

/** Asks the library for the barcodes in one column of a file. */
export async function matchFile(
  library: Pick<LibraryApi, "findItems">,
  file: BarcodeFile,
  column: Column,
  { signal, onProgress }: Watch,
): Promise<MatchedFile> {
  const rows = await readColumn(file, column);
  const isStarred = markUnder(STAR, file);
  const isFound = markUnder(FOUND, file);
  const skipped: SkippedRow[] = [];
  const distinct = new Map<string, MatchedRow>();

  function add(row: FileRow, match: Match): void {
    const { number } = row;
    const starred = isStarred(row);
    const found = isFound(row);
    const { barcode } = match;
    const items = namedIn(row, match.items);
    const key = items.map(({ id }) => id).join() || `? ${barcodeKey(barcode)}`;
    const first = distinct.get(key);
    if (items.length === 0 && looksLikePatronCard(barcode)) {
      skipped.push({ number, text: "", why: "patronCard" });
    } else if (first) {
      skipped.push({ number, text: barcode, why: "repeated" });
      distinct.set(key, {
        ...first,
        starred: first.starred || starred,
        found: first.found || found,
      });
    } else {
      distinct.set(key, {
        number,
        barcode,
        items,
        starred,
        found,
        isShared: match.items.length > 1,
      });
    }
  }

  for (let done = 0; done < rows.length; done += ROWS_AT_ONCE) {
    onProgress?.({ done, total: rows.length });
    if (done > 0) await breathe();
    if (signal?.aborted) throw new ProblemError("cancelled");
    const part = rows.slice(done, done + ROWS_AT_ONCE);
    const matches = await matchScans(
      part.flatMap(({ barcodes }) => barcodes.map(typedSpellings)),
      (barcodes) => library.findItems(barcodes, { signal, background: true }),
    );
    let next = 0;
    for (const row of part) {
      const { number, cells, barcodes } = row;
      for (const match of matches.slice(next, next + barcodes.length)) add(row, match);
      next += barcodes.length;
      if (barcodes.length > 0) continue;
      const text = cells.filter(isFilled).join(" · ").replace(/\s+/g, " ").slice(0, 80);
      skipped.push({ number, text, why: "noBarcode" });
    }
  }
  const name = file.name.replace(/(.)\.\w{1,4}$/, "$1");
  return { name, rows: [...distinct.values()], skipped };
}
