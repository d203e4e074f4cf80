import { z } from "zod";
import type { Item, ItemStatus, Routing } from "@/catalog/item";
import { recordIdSchema, routingFrom } from "@/library/sierra/assumptions";
import { listOf, optional, placeSchema, textSchema } from "@/library/sierra/shapes";

const MAX_TEXT = 300;

const varFieldsSchema = listOf(
  z.object({
    fieldTag: z.string(),
    content: optional(textSchema),
    subfields: listOf(z.object({ content: textSchema })),
  }),
);

export const itemRecordSchema = z.object({
  id: recordIdSchema,
  deleted: optional(z.boolean()),
  bibIds: listOf(recordIdSchema),
  barcode: optional(textSchema),
  callNumber: optional(textSchema),
  location: optional(placeSchema),
  status: optional(
    z.object({
      code: optional(textSchema),
      display: optional(textSchema),
      duedate: optional(textSchema),
    }),
  ),
  transitInfo: optional(z.object({ to: optional(placeSchema), forHold: optional(z.boolean()) })),
  varFields: varFieldsSchema,
});

export const bibRecordSchema = z.object({
  id: recordIdSchema,
  title: optional(textSchema),
  callNumber: optional(textSchema),
  varFields: varFieldsSchema,
});

export type ItemRecord = z.infer<typeof itemRecordSchema>;
export type BibRecord = z.infer<typeof bibRecordSchema>;

const STATUS_KINDS = new Map<string | undefined, ItemStatus["kind"]>([
  ["-", "available"],
  ["t", "inTransit"],
  ["!", "onHoldShelf"],
  ["m", "missing"],
]);

function fieldTexts(record: ItemRecord | BibRecord | undefined, tag: string): string[] {
  return (record?.varFields ?? [])
    .filter(({ fieldTag }) => fieldTag === tag)
    .map(({ content, subfields }) => content ?? subfields.map((part) => part.content).join(" "))
    .filter((text) => text !== "");
}

function tidy(text: string): string {
  const capped = text.replace(/\s+/g, " ").trim().slice(0, MAX_TEXT);
  // The cut must not leave half of a two-unit character.
  return capped.replace(/[\uD800-\uDBFF]$/, "");
}

function withoutMarks(text: string | undefined): string {
  return tidy((text ?? "").replace(/\|.?/g, " "));
}

function ownCallNumber(record: ItemRecord | BibRecord | undefined): string {
  return withoutMarks(record?.callNumber) || withoutMarks(fieldTexts(record, "c")[0]);
}

function callNumberOf(record: ItemRecord, bib: BibRecord | undefined): string {
  const base = ownCallNumber(record) || ownCallNumber(bib);
  const volume = withoutMarks(fieldTexts(record, "v")[0]);
  return base.endsWith(` ${volume}`) ? base : tidy(`${base} ${volume}`);
}

export function barcodesOf(record: ItemRecord): string[] {
  return [...(record.barcode ? [record.barcode] : []), ...fieldTexts(record, "b")];
}

export function titleOf(bib: BibRecord | undefined): string {
  return tidy(bib?.title ?? "");
}

/** The part of an item that circulation changes. */
export function standingOf({ location, status }: ItemRecord): Pick<Item, "location" | "status"> {
  return {
    location: location?.name ?? location?.code ?? "",
    // An item on loan keeps the code and the words of an available one.
    status: status?.duedate
      ? { kind: "onLoan", words: null }
      : { kind: STATUS_KINDS.get(status?.code) ?? "other", words: status?.display ?? null },
  };
}

export function toItem(record: ItemRecord, bib: BibRecord | undefined): Item {
  return {
    id: record.id,
    barcode: barcodesOf(record)[0] ?? "",
    title: titleOf(bib),
    callNumber: callNumberOf(record, bib),
    ...standingOf(record),
  };
}

export function routingOf(record: ItemRecord): Routing {
  const { status, transitInfo } = record;
  return routingFrom({
    statusCode: status?.code,
    dueDate: status?.duedate,
    location: standingOf(record).location,
    transit: transitInfo && {
      place: transitInfo.to?.name ?? transitInfo.to?.code,
      forHold: transitInfo.forHold ?? false,
    },
    messages: fieldTexts(record, "m"),
  });
}
