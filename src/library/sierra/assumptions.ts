// Everything this client takes for granted that Sierra's public reference does not confirm.
// docs/sierra.md lists the same points for administrators.
import { z } from "zod";
import type { ItemStatus, Routing } from "@/catalog/item";
import type { Feature } from "@/library/server-profile";
import {
  FAULT,
  listOf,
  optional,
  textOf,
  textSchema,
  type SierraFault,
} from "@/library/sierra/shapes";
import type { Reply } from "@/library/sierra/transport";

/** Ids in one URL. No ceiling is published; 251 are known to work. */
export const BATCH_SIZE = 200;
/** Barcodes in one query: the most that is known to work. Its search is taken to ignore case. */
export const QUERY_SIZE = 100;
/** Rows asked for at a time. A lower ceiling loses nothing: long lists are read until they end. */
export const PAGE_SIZE = 2000;
/** The same for item records and paging entries, which are slow to serve and to parse. */
export const ITEM_PAGE_SIZE = 500;
/** No server is taken to cut a page below Sierra's default, so a single scan needs no second page. */
export const LEAST_PAGE_CEILING = 50;

/** A server that has answered a full query whole is taken to cut queries no sooner than items. */
export function queryCeiling(mostLinks: number, mostItems: number): number {
  return mostLinks >= QUERY_SIZE ? Math.max(mostLinks, mostItems) : mostLinks;
}

/**
 * What is asked for to see whether the server works. A barcode that no item has, and a record that
 * may or may not exist, are taken to be answered without an internal error.
 */
export const PROBE = { barcode: "NOSUCHITEM", recordId: "1000001" };

/** Taken to exist on every supported release. */
export const API_VERSION = "v6";
/** For a token that comes without one. A call that then gets 401 is taken to have done nothing. */
export const USUAL_LIFETIME_S = 3600;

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

/** `about` is taken to name the installed release, if it names any. */
export function releaseIn(sierraVersion: string): string | undefined {
  const match = /(\d+)\.(\d+)/.exec(sierraVersion);
  return match ? `${Number(match[1])}.${Number(match[2])}` : undefined;
}

/** How Sierra, and nothing else, is taken to answer a call that has no token. */
export function isSierrasChallenge({ status, fault }: Reply): boolean {
  return status === 401 && fault?.code === FAULT.noAuthorization;
}

export function isMissingRole({ fault }: Reply): boolean {
  return fault?.code === FAULT.missingRole;
}

/** Nothing is taken to have been done behind it. */
export function isRateLimit({ status, fault }: Reply): boolean {
  return status === 429 || /rate exceeded/i.test(`${fault?.name} ${fault?.description}`);
}

/** A firewall or the web server itself objected, perhaps to this very request. */
export function isRequestBlocked({ status, fault }: Reply): boolean {
  return !fault && [400, 403, 406, 413, 414, 500].includes(status);
}

/** A wrong, expired or disabled key. A firewall's web page is no such answer. */
export function isKeyRefusal(reply: Reply): boolean {
  const { status, page, fault } = reply;
  if (isRateLimit(reply)) return false;
  return status === 401 ? !page : fault !== undefined && (status === 400 || status === 403);
}

/**
 * Only a 204 is known to mean a right password. Whatever else Sierra itself says means no. Logins
 * are taken to ignore case, so one person's lists open however the login is typed.
 */
export function isLoginRefusal(reply: Reply): boolean {
  const { status, page, fault } = reply;
  if (isRateLimit(reply) || status > 500 || fault?.code === FAULT.internal) return false;
  return fault !== undefined || (!page && status >= 400 && status < 500);
}

export function lacksReviewFiles({ status, fault }: Reply): boolean {
  return status === 404 || (fault !== undefined && (status === 403 || status === 501));
}

/** Check-in and check-out refusals are taken to look like the recorded ones for holds. */
export function refusalWords({ code, name, description }: SierraFault): string {
  return (description ?? name ?? String(code)).replace(/^XCirc error\s*:\s*/, "");
}

/**
 * Sierra is taken to begin its own messages with a time. Those that hold a patron's record or card
 * number are dropped with them, whoever wrote them.
 */
export function isSystemNote(message: string): boolean {
  return /^\w{3} \w{3} +\d\d? \d{4}\b|IN TRANSIT from |\bp\d{6}|\b2\d{13}\b/i.test(message);
}

/** A record id that came as a number, behind its type letter, or at the end of a link. */
export function recordIdOf(value: unknown): string | undefined {
  const text = textOf(value);
  if (text === undefined || Number(text) > 0) return text;
  return text.slice(text.lastIndexOf("/") + 1).replace(/^\.?[a-z](?=\d)/i, "");
}

export const recordIdSchema = z.preprocess(recordIdOf, z.string());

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

/** A report's `locationgroup` is taken to be a branch's id. */
export function pagingReportQuery(branchId: string): Record<string, string> {
  return { locationgroup: branchId, deleted: "false" };
}

/** The item list's filters are taken to accept lists, and to combine. */
export function holdingsFilter(bibIds: string[], locationCodes: string[]): Record<string, string> {
  return { bibIds: bibIds.join(","), locations: locationCodes.join(",") };
}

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

/** Taken to be writable like field 71, and to be absent only when it is 0. */
export const USE_COUNT_FIELD = "93";

export function bodyForUseCount(label: string | undefined, count: number): object {
  return { fixedFields: { [USE_COUNT_FIELD]: { label, value: String(count) } } };
}

/**
 * The staff login is taken to decide where a check-in or check-out happens, and a check-out to need
 * no PIN. A check-in is taken to work from 5.0, also without a loan, and to fill holds as the desk does.
 */
export function circulationDesk(staffLogin: string): { username: string } {
  return { username: staffLogin };
}

interface RoutingFacts {
  status: ItemStatus["kind"];
  location: string;
  transit: { place: string | undefined; forHold: boolean };
  messages: string[];
}

/** Sierra does not say where an item goes next; this reads it from the record. */
export function routingFrom({ status, location, transit, messages }: RoutingFacts): Routing {
  if (status === "onLoan") return { kind: "stillOnLoan" };
  if (status === "onHoldShelf") return { kind: "holdShelf" };
  if (status !== "inTransit") return { kind: "shelve", place: location };
  const noted = messages.flatMap((note) => /IN TRANSIT from .+ to (.+)$/i.exec(note)?.[1] ?? []);
  return { kind: "transit", place: transit.place ?? noted.pop() ?? null, forHold: transit.forHold };
}
