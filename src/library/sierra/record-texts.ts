// The usual text meets no regular expression here: on Hermes they took a third of a record's time.
import { fieldsOf, rowsOf, textOf } from "@/library/sierra/shapes";

const MAX_TEXT = 300;

/** One line with single spaces, of a length that a row can hold. */
export function tidy(text: string): string {
  const isUneven =
    text.includes("  ") || text.includes("\n") || text.includes("\t") || text.includes("\u00a0");
  const spaced = (isUneven ? text.replace(/\s+/g, " ") : text).trim();
  if (spaced.length <= MAX_TEXT) return spaced;
  // The cut must not leave half of a two-unit character.
  return spaced.slice(0, MAX_TEXT).replace(/[\uD800-\uDBFF]$/, "");
}

/** A bar and the character after it mark a subfield. */
export function withoutMarks(text: string | undefined): string {
  if (text === undefined) return "";
  let plain = "";
  let from = 0;
  for (let bar = text.indexOf("|"); bar >= 0; bar = text.indexOf("|", from)) {
    plain += `${text.slice(from, bar)} `;
    from = bar + 2;
  }
  return tidy(plain + text.slice(from));
}

function joined(subfields: unknown): string {
  return rowsOf(subfields)
    .flatMap((part) => textOf(fieldsOf(part).content) ?? [])
    .join(" ");
}

export function fieldTexts(varFields: unknown, tag: string): string[] {
  const texts: string[] = [];
  for (const row of rowsOf(varFields)) {
    const field = fieldsOf(row);
    const text = field.fieldTag === tag && (textOf(field.content) ?? joined(field.subfields));
    if (text) texts.push(text);
  }
  return texts;
}

/** MARC leaves a comma or a full stop at the end of a name. An initial keeps its own. */
export function authorOf(value: unknown): string {
  const name = tidy(textOf(value) ?? "");
  const isClosed = name.endsWith(",") || (name.endsWith(".") && !" .".includes(name.at(-3) ?? " "));
  return isClosed ? name.slice(0, -1) : name;
}
