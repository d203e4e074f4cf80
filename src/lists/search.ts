import type { Item } from "@/catalog/item";
import { barcodeOf, type Line } from "@/lists/lines";

/** Accents, spaces and every kind of apostrophe, none of which counts in a search. */
const IGNORED = "[\\u0300-\\u036f\\s'‘’ʼ´`]";
const ANY_IGNORED = new RegExp(IGNORED, "g");

/** Characters that staff type one for another, and that Unicode does not split. */
const ALIKE = ["lł", "oø", "dđ", '"“”„', "-‐‑–—"];

function lowered(text: string): string {
  const lower = text.toLowerCase();
  return /[^ -~]/.test(lower) ? lower.normalize("NFD") : lower;
}

function patternOf(letter: string): string {
  const alike = ALIKE.find((letters) => letters.includes(letter));
  return alike ? `[${alike}]` : letter.replace(/[$()*+.?[\\\]^{|}]/, "\\$&");
}

const itemTexts = new WeakMap<Item, string>();

function textOf(line: Line): string {
  if (line.kind !== "entry") return lowered(barcodeOf(line));
  const { item } = line.scan;
  let text = itemTexts.get(item);
  if (text === undefined) {
    const { title, author = "", callNumber, barcode, otherBarcodes = "", location } = item;
    text = lowered(`${title}\0${author}\0${callNumber}\0${barcode}\0${otherBarcodes}\0${location}`);
    itemTexts.set(item, text);
  }
  return text;
}

/**
 * The lines that hold every word. The words step over what is ignored, since taking it out of
 * every item's text would cost a phone several times as much.
 */
export function searchLines(lines: readonly Line[], search: string): readonly Line[] {
  return lowered(search)
    .split(/\s+/)
    .map((word) => Array.from(word.replace(ANY_IGNORED, ""), patternOf).join(`${IGNORED}*`))
    .filter(Boolean)
    .map((pattern) => new RegExp(pattern))
    .reduce((left, word) => left.filter((line) => word.test(textOf(line))), lines);
}
