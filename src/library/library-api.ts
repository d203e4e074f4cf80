import type { Item, Routing } from "@/catalog/item";
import type { ServerProfile } from "@/library/server-profile";
import type { Problem } from "@/problems/problem";

export interface Progress {
  done: number;
  /** Null while the server has not said how much there is. */
  total: number | null;
}

/**
 * Lets staff watch and cancel a long read. A cancelled call throws `cancelled`. A read that is long or
 * watched waits out a rate limit or a passing fault, and goes on where it was.
 */
export interface Watch {
  signal?: AbortSignal;
  /** Nobody holds a book and waits for this, so it leaves scans their share of the requests. */
  background?: boolean;
  onProgress?: (progress: Progress) => void;
}

export interface Place {
  code: string;
  name: string;
}

export interface Branch {
  id: string;
  name: string;
  locations: Place[];
}

export interface Whereabouts {
  item: Item;
  routing: Routing;
}

/** Whether a write that ended in this problem may have been carried out all the same. */
export function mayHaveLanded({ code }: Problem): boolean {
  return code === "outcomeUnknown" || code === "serverFault";
}

export type PatronBlock = { kind: "blocked"; words: string } | { kind: "expired"; on: string };

export interface Patron {
  name: string;
  blocks: PatronBlock[];
  moneyOwed: number;
}

export interface ReviewFile {
  id: string;
  name: string;
  size: number | null;
}

export interface PagedTitle {
  /** The same on every read of the list. Requests that differ only by patron share it. */
  key: string;
  title: string;
  /** The copies that are on the shelf now. Any one of them fills the request. */
  copies: Item[];
  /** Its further copies, mostly away or missing. One that turns up fills the request too. */
  otherCopies: Item[];
}

export interface Mail {
  /** A mail that is sent again with the same id goes out once. */
  id: string;
  recipients: string[];
  subject: string;
  html: string;
  attachment: { name: string; text: string };
}

/** How a list becomes a review file. */
type ReviewFileRoute =
  | { kind: "server"; create: (name: string, itemIds: string[]) => Promise<string> }
  | { kind: "queryFile"; compose: (barcodes: string[]) => string };

/**
 * One library system, as one signed-in member of staff.
 *
 * Calls throw `ProblemError`:
 * - `unreachable` when nothing was changed. Its `cause` is `timeout`, `certificate` or `rateLimit` where
 *   that is why, the last with `retryAfterMs` where the server says.
 * - `outcomeUnknown` when a write got no answer, and may have been carried out.
 * - `serverFault`, with `words`, when the server or its firewall answered with an error that may pass
 *   or may be about this very request. A write may have been carried out.
 * - `refused` with the server's `words`, and `signedOut` when the credentials no longer work.
 *
 * Dates are ISO 8601, with or without a time.
 */
export interface LibraryApi {
  readProfile(): Promise<ServerProfile>;
  /** Changes nothing, and throws unless every step of a look-up works just now. */
  probe(): Promise<void>;
  /** Maps each barcode, as asked, to the items that carry it. Unknown barcodes are left out. */
  findItems(barcodes: string[], watch?: Watch): Promise<Map<string, Item[]>>;
  /** In the order asked. Deleted and unreadable records are left out. */
  readItems(itemIds: string[], watch?: Watch): Promise<Item[]>;
  listBranches(): Promise<Branch[]>;
  listItemsAt(locationCode: string, watch?: Watch): Promise<Item[]>;
  /** Always background work. */
  stampInventory(itemId: string, at: string): Promise<void>;

  /**
   * Goes by a barcode, the item's first unless one is named, so the caller makes sure that no other
   * item shares it. Gives the record as read afterwards, or else the routing `unread`.
   */
  checkIn(item: Item, barcode?: string): Promise<Whereabouts>;
  locate(itemId: string): Promise<Whereabouts>;
  findPatron(barcode: string): Promise<Patron | null>;
  /** The due date is null when the loan was made but its date could not be read. */
  checkOut(
    patronBarcode: string,
    item: Item,
    barcode?: string,
  ): Promise<{ dueDate: string | null }>;

  readUseCount(itemId: string): Promise<number>;
  /** Only reading the count back shows that this worked. */
  writeUseCount(itemId: string, count: number): Promise<void>;

  /** Files of items only. Throws `notOffered` where the server has no such call. */
  listReviewFiles(): Promise<ReviewFile[]>;
  readReviewFile(id: string, watch?: Watch): Promise<string[]>;
  readPagingList(branchId: string, watch?: Watch): Promise<PagedTitle[]>;

  readonly reviewFileRoute: ReviewFileRoute;
  /** Null where the server sends no mail. */
  readonly sendMail: ((mail: Mail) => Promise<void>) | null;
}
