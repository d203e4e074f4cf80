// Read field by field, without zod: a phone parses ten thousand of these for one import.
import type { Item, ItemStatus, Routing } from "@/catalog/item";
import { barcodeKey } from "@/catalog/same-barcode";
import { isSystemNote, recordIdOf, routingFrom } from "@/library/sierra/assumptions";
import { authorOf, fieldTexts, tidy, withoutMarks } from "@/library/sierra/record-texts";
import { fieldsOf, rowsOf, textOf } from "@/library/sierra/shapes";

const TOTAL_LOANS = "76";
const LAST_LOAN = "78";

const STATUS_KINDS = new Map<string | undefined, ItemStatus["kind"]>([
  ["-", "available"],
  ["t", "inTransit"],
  ["!", "onHoldShelf"],
  ["m", "missing"],
  ["n", "billed"],
  ["z", "claimedReturned"],
  ["$", "lostAndPaid"],
  ["o", "libraryUseOnly"],
]);

/** All that is kept of an item record. Its other fixed fields and notes can name patrons. */
export interface ItemRecord {
  id: string;
  bibIds: string[];
  barcodes: string[];
  callNumber: string;
  volume: string;
  location: string;
  status: ItemStatus;
  dueDate: string | undefined;
  loans: number | undefined;
  lastLoanYear: number | undefined;
  holds: number | undefined;
  messages: string[];
  transitInfo: unknown;
}

export interface BibRecord {
  id: string;
  title: string;
  author: string;
  callNumber: string;
}

function callNumberOf({ callNumber, varFields }: Record<string, unknown>): string {
  return withoutMarks(textOf(callNumber)) || withoutMarks(fieldTexts(varFields, "c")[0]);
}

function barcodesOf({ barcode, varFields }: Record<string, unknown>): string[] {
  const first = textOf(barcode);
  const all = fieldTexts(varFields, "b");
  if (first !== undefined && first !== all[0]) all.unshift(first);
  if (all.length < 2) return all;
  const keys = all.map(barcodeKey);
  return all.filter((text, index) => keys.indexOf(barcodeKey(text)) === index);
}

function countOf(value: unknown): number | undefined {
  const count = Number(textOf(value));
  return Number.isInteger(count) && count >= 0 ? count : undefined;
}

/** An item on loan keeps the code and the words of an available one. Any other code outranks the loan. */
function statusOf(code: string | undefined, words: string | undefined, isDue: boolean): ItemStatus {
  if (isDue && (code ?? "-") === "-") return { kind: "onLoan", words: null };
  const kind = STATUS_KINDS.get(code);
  return kind ? { kind, words: null } : { kind: "other", words: words ?? null };
}

function placeName(place: unknown): string | undefined {
  const { name, code } = fieldsOf(place);
  return textOf(name) ?? textOf(code);
}

function toItemRecord(id: string, fields: Record<string, unknown>): ItemRecord {
  const status = fieldsOf(fields.status);
  const fixed = fieldsOf(fields.fixedFields);
  const due = textOf(status.duedate);
  const lastLoan = textOf(fieldsOf(fixed[LAST_LOAN]).value);
  return {
    id,
    bibIds: rowsOf(fields.bibIds)
      .map(recordIdOf)
      .filter((bibId) => bibId !== undefined),
    barcodes: barcodesOf(fields),
    callNumber: callNumberOf(fields),
    volume: withoutMarks(fieldTexts(fields.varFields, "v")[0]),
    location: placeName(fields.location) ?? "",
    status: statusOf(textOf(status.code), textOf(status.display), due !== undefined),
    dueDate: due !== undefined && isIsoDate(due) ? due : undefined,
    loans: countOf(fieldsOf(fixed[TOTAL_LOANS]).value),
    lastLoanYear: lastLoan && isIsoDate(lastLoan) ? Number(lastLoan.slice(0, 4)) : undefined,
    holds: countOf(fields.holdCount),
    messages: fieldTexts(fields.varFields, "m"),
    transitInfo: fields.transitInfo,
  };
}

function isIsoDate(text: string): boolean {
  return text[4] === "-" && !Number.isNaN(Date.parse(text));
}

function toBibRecord(id: string, fields: Record<string, unknown>): BibRecord {
  const title = tidy(textOf(fields.title) ?? "");
  return { id, title, author: authorOf(fields.author), callNumber: callNumberOf(fields) };
}

function liveRecords<T>(
  entries: unknown[],
  read: (id: string, fields: Record<string, unknown>) => T,
) {
  const records: T[] = [];
  for (const entry of entries) {
    const fields = fieldsOf(entry);
    const id = recordIdOf(fields.id);
    if (id !== undefined && fields.deleted !== true) records.push(read(id, fields));
  }
  return records;
}

/** A field that is null, blank or of another type counts as absent, and spares its record. */
export function itemsIn(entries: unknown[]): ItemRecord[] {
  return liveRecords(entries, toItemRecord);
}

export function bibsIn(entries: unknown[]): BibRecord[] {
  return liveRecords(entries, toBibRecord);
}

type TitleFacts = Pick<Item, "title" | "author" | "callNumber">;

export function toItem(record: ItemRecord, bib: TitleFacts | undefined): Item {
  const { id, barcodes, bibIds, volume, location, status, messages } = record;
  const base = record.callNumber || (bib?.callNumber ?? "");
  const hasVolume = volume === "" || base === volume || base.endsWith(` ${volume}`);
  const item: Item = {
    id,
    barcode: barcodes[0] ?? "",
    title: bib?.title ?? "",
    callNumber: hasVolume ? base : tidy(`${base} ${volume}`),
    location,
    status,
  };
  const message = messages.length > 0 && tidy(messages.filter(isForStaff).join(" · "));
  if (barcodes.length > 1) item.otherBarcodes = barcodes.slice(1);
  if (bib?.author) item.author = bib.author;
  if (record.dueDate) item.dueDate = record.dueDate;
  if (record.loans !== undefined) item.loans = record.loans;
  if (record.lastLoanYear) item.lastLoanYear = record.lastLoanYear;
  if (record.holds) item.holds = record.holds;
  if (message) item.message = message;
  if (bibIds.length > 1) item.moreTitles = bibIds.length - 1;
  return item;
}

function isForStaff(message: string): boolean {
  return !isSystemNote(message);
}

export function routingOf({ status, location, transitInfo, messages }: ItemRecord): Routing {
  const { to, forHold } = fieldsOf(transitInfo);
  const transit = { place: placeName(to), forHold: forHold === true };
  return routingFrom({ status: status.kind, location, transit, messages });
}
