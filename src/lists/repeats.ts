import { barcodeKey } from "@/catalog/same-barcode";
import type { Stray, WorkList } from "@/lists/work-list";

// A shared barcode has one question, but a further scan of it may be a second book. Those scans are
// counted, so that the question is asked for that book too.

/** Time enough to take up the next book. */
const NEXT_BOOK_MS = 1000;

function wasLastScanned({ lastBarcode = "" }: WorkList, key: string): boolean {
  return barcodeKey(lastBarcode) === key;
}

export function mayBeAnotherBook(list: WorkList, key: string): boolean {
  return (
    !wasLastScanned(list, key) || Date.now() - Date.parse(list.scannedAt ?? "") >= NEXT_BOOK_MS
  );
}

function isInHand({ wasRecalled, barcode }: Stray, list: WorkList): boolean {
  return Boolean(wasRecalled) && wasLastScanned(list, barcodeKey(barcode));
}

/** The question after a scan that put it back in the card. Several such scans in a row count once. */
export function recalled(question: Stray, list: WorkList): Stray {
  if (isInHand(question, list) || !mayBeAnotherBook(list, barcodeKey(question.barcode)))
    return question;
  return { ...question, repeats: (question.repeats ?? 0) + 1, wasRecalled: true };
}

/** How many more books it may stand for, once it is answered now. A scan made to answer it is none. */
export function repeatsLeft(question: Stray, list: WorkList): number {
  return (question.repeats ?? 0) - (isInHand(question, list) ? 1 : 0);
}
