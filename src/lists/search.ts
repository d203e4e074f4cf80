import { barcodeOf, type Line } from "@/lists/lines";

/** Spaces, accents and every kind of apostrophe, none of which counts in a search. */
const IGNORED = "[ '‘’ʼ´`\\u00a0\\u0300-\\u036f]";
const ANY_IGNORED = new RegExp(IGNORED, "g");

/** Characters that staff type one for another, and that Unicode does not split. */
const ALIKE = ["lł", "oø", "dđ", '"“”„', "-‐‑–—"];

function patternOf(letter: string): string {
  const alike = ALIKE.find((letters) => letters.includes(letter));
  return alike ? `[${alike}]` : letter.replace(/[$()*+.?[\\\]^{|}]/, "\\$&");
}

function textOf(line: Line): string {
  if (line.kind !== "entry") return barcodeOf(line);
  const { title, author, callNumber, barcode, otherBarcodes, location } = line.scan.item;
  return `${title}\n${author ?? ""}\n${callNumber}\n${barcode}\n${otherBarcodes ?? ""}\n${location}`;
}

/**
 * The lines that hold every word. The words match either case and step over what is ignored, since
 * preparing every item's text would cost a phone several times as much.
 */
export function searchLines(lines: readonly Line[], search: string): readonly Line[] {
  const words = search
    .toLowerCase()
    .normalize("NFD")
    .split(/\s+/)
    .map((word) => Array.from(word.replace(ANY_IGNORED, ""), patternOf).join(`${IGNORED}*`))
    .filter(Boolean)
    .map((pattern) => new RegExp(pattern, "i"));
  const [first, ...others] = words;
  if (!first) return lines;
  // A digit carries no accent, so a barcode is found without splitting any off.
  const hasLetters = /\D/.test(search);
  return lines.filter((line) => {
    const text = hasLetters ? textOf(line).normalize("NFD") : textOf(line);
    return first.test(text) && others.every((word) => word.test(text));
  });
}
