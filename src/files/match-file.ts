import { looksLikePatronCard, typedSpellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { matchScans, type Match } from "@/catalog/match-scans";
import { barcodeKey } from "@/catalog/same-barcode";
import { readColumn } from "@/files/barcode-file";
import type { BarcodeFile, Column, FileRow, SkippedRow } from "@/files/barcode-file";
import { plainText } from "@/files/cells";
import type { LibraryApi, Watch } from "@/library/library-api";
import { breathe } from "@/pacing/slices";
import { ProblemError } from "@/problems/problem";

const ROWS_AT_ONCE = 1200;

/** `items` is empty for a barcode that the library does not know, and has several for a shared one. */
export interface MatchedRow extends Match, Pick<FileRow, "number" | "starred" | "found"> {
  /** Also where the row names one of the items by its title. */
  isShared: boolean;
}

export interface MatchedFile {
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

/** Asks the library for the barcodes in one column of a file. */
export async function matchFile(
  library: Pick<LibraryApi, "findItems">,
  file: BarcodeFile,
  column: Column,
  { signal, onProgress }: Watch,
): Promise<MatchedFile> {
  const { rows, skipped } = await readColumn(file, column);
  const distinct = new Map<string, MatchedRow>();

  function add(row: FileRow, match: Match): void {
    const { number, starred, found } = row;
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
      part.map(({ barcode }) => typedSpellings(barcode)),
      (barcodes) => library.findItems(barcodes, { signal, background: true }),
    );
    part.forEach((row, at) => add(row, matches[at] ?? { barcode: row.barcode, items: [] }));
  }
  return { name: file.name, rows: [...distinct.values()], skipped };
}
