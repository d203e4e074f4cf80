// Everything this client takes for granted that Sierra's public reference does not confirm.
// docs/sierra.md lists the same points for administrators.
import { z } from "zod";
import type { Routing } from "@/catalog/item";
import { FAULT, listOf, optional, textSchema, type SierraFault } from "@/library/sierra/shapes";
import type { Feature } from "@/library/server-profile";

/** Ids in one URL, and barcodes in one query. No ceiling is published; 251 ids are known to work. */
export const BATCH_SIZE = 200;
/** Rows asked for at a time. A lower ceiling loses nothing: long lists are read until they end. */
export const PAGE_SIZE = 2000;
/** Taken to exist on every supported release. */
export const API_VERSION = "v6";

/** The permission that shows a role, for sites that group permissions under names of their own. */
export const ROLE_PERMISSIONS = {
  Users_Write: "Users_Validate",
  Items_Read: "Items_Filter",
  Items_Write: "Items_Update",
  Bibs_Read: "Bibs_List",
  Patrons_Read: "Patrons_Find",
  Patrons_Write: "Patrons_Checkouts_Create",
  Branches_Read: "Branches_List",
  Title_Pages_Read: "Title_Pages_List",
};

export type Role = keyof typeof ROLE_PERMISSIONS;

/** That a check-in needs Patrons_Write is inferred from the names of its permissions. */
export const FEATURE_ROLES: [Feature, Role[]][] = [
  ["lists", ["Items_Read", "Bibs_Read"]],
  ["paging", ["Items_Read", "Bibs_Read", "Title_Pages_Read", "Branches_Read", "Patrons_Write"]],
  ["checkIn", ["Items_Read", "Bibs_Read", "Patrons_Write"]],
  ["checkOut", ["Items_Read", "Bibs_Read", "Patrons_Read", "Patrons_Write"]],
  ["countUse", ["Items_Read", "Bibs_Read", "Items_Write"]],
  ["inventory", ["Items_Read", "Bibs_Read", "Branches_Read", "Items_Write"]],
];

export function releaseIn(sierraVersion: string): string | undefined {
  const match = /(\d+)\.(\d+)/.exec(sierraVersion);
  return match ? `${Number(match[1])}.${Number(match[2])}` : undefined;
}

export function isMissingRole(fault: SierraFault | undefined): boolean {
  return fault?.code === 116;
}

export function isRateLimit(status: number, fault: SierraFault | undefined): boolean {
  return status === 429 || /rate exceeded/i.test(`${fault?.name} ${fault?.description}`);
}

/** A wrong, expired or disabled key. A firewall's web page is no such answer. */
export function isKeyRefusal(status: number, isPage: boolean, fault?: SierraFault): boolean {
  if (isRateLimit(status, fault)) return false;
  return status === 401 ? !isPage : fault !== undefined && (status === 400 || status === 403);
}

/** Only a 204 is known to mean a right password. Whatever else Sierra itself says means no. */
export function isLoginRefusal(status: number, isPage: boolean, fault?: SierraFault): boolean {
  if (isRateLimit(status, fault) || status > 500 || fault?.code === FAULT.internal) return false;
  return fault !== undefined || (!isPage && status >= 400 && status < 500);
}

export function lacksReviewFiles(status: number, fault: SierraFault | undefined): boolean {
  return status === 404 || (fault !== undefined && (status === 403 || status === 501));
}

/** Check-in and check-out refusals are taken to look like the recorded ones for holds. */
export function refusalWords({ code, name, description }: SierraFault): string {
  return (description ?? name ?? String(code)).replace(/^XCirc error\s*:\s*/, "");
}

/** Sierra's barcode search is taken to ignore case; spaces in a stored barcode may not count. */
export function barcodeKey(barcode: string): string {
  return barcode.replace(/\s/g, "").toLowerCase();
}

/** A record id that came as a number, behind its type letter, or at the end of a link. */
export const recordIdSchema = textSchema.transform((text) =>
  text.replace(/^.*\//, "").replace(/^\.?[a-z](?=\d)/i, ""),
);

/** The type letter for items and the name of the size field are guesses. */
export const itemReviewFileSchema = z
  .object({
    id: textSchema,
    name: optional(textSchema),
    recordType: textSchema.pipe(z.string().regex(/^i(tem)?$/i)),
    count: optional(z.number()),
    total: optional(z.number()),
  })
  .transform(({ id, name, count, total }) => ({
    id,
    name: name ?? id,
    size: count ?? total ?? null,
  }));

/** The patron's id is not in this shape, so parsing drops it. */
export const pagingEntrySchema = z.object({
  id: z.object({
    recordType: optional(textSchema),
    recordId: recordIdSchema,
    createdDate: optional(textSchema),
  }),
  pickup: optional(textSchema),
  availableItems: listOf(recordIdSchema),
});

export const USE_COUNT_FIELD = "93";

export function bodyForUseCount(label: string | undefined, count: number): object {
  return { fixedFields: { [USE_COUNT_FIELD]: { label, value: String(count) } } };
}

/** The staff login is taken to decide where a check-in or check-out happens. */
export function circulationDesk(staffLogin: string): { username: string } {
  return { username: staffLogin };
}

interface RoutingFacts {
  statusCode: string | undefined;
  dueDate: string | undefined;
  location: string;
  transit: { place: string | undefined; forHold: boolean } | undefined;
  messages: string[];
}

/** Sierra does not say where an item goes next; this reads it from the record. */
export function routingFrom(facts: RoutingFacts): Routing {
  const { statusCode, dueDate, location, transit, messages } = facts;
  if (dueDate) return { kind: "stillOnLoan" };
  if (statusCode === "!") return { kind: "holdShelf" };
  if (statusCode !== "t") return { kind: "shelve", place: location };
  const noted = messages.flatMap((note) => /IN TRANSIT from .+ to (.+)$/i.exec(note)?.[1] ?? []);
  const place = transit?.place ?? noted.pop() ?? null;
  return { kind: "transit", place, forHold: transit?.forHold ?? false };
}
