import { DemoCollection } from "@/library/demo/demo-collection";

export const CREDENTIALS = {
  key: "simulator-key",
  secret: "simulator-secret",
  staffLogin: "stacks",
  password: "stacks-password",
};

export const SECOND_LOGIN = { staffLogin: "desk", password: "desk-password" };

export const ALL_ROLES = [
  "Users_Write",
  "Items_Read",
  "Items_Write",
  "Bibs_Read",
  "Patrons_Read",
  "Patrons_Write",
  "Branches_Read",
  "Title_Pages_Read",
];

/** Every setting may be changed while the simulator runs. */
export interface Settings {
  version: string;
  roles: string[];
  secret: string;
  /** The key has been disabled. Tokens that were issued live on until `expireTokens`. */
  refuseKey: boolean;
  delayMs: number;
  tokenLifetimeS: number;

  // Servers that are having a bad day.
  /** A write to one of these items gives 500 with code 109. */
  faultyItemIds: string[];
  /** A firewall answers any request that names one of these with its 403 page. */
  blockedBarcodes: string[];
  /** Every read gives 500 with code 109. */
  readsFail: boolean;
  /** Added to `delayMs` for each item record in a reply. */
  msPerItem: number;
  /** Further writes in a window get a 429. */
  writeLimit: { writes: number; windowMs: number } | null;
  /** One request in this many gets a 429, or none for 0. */
  rateLimitEvery: number;
  /** What a 429 gives as `Retry-After`. */
  retryAfterS: number | null;

  // Switches for what the reference leaves open. No position is known to be Sierra's.
  about: "release" | "noRelease" | "absent";
  /** Names that give 400 in `fields`, such as `holdCount`. */
  rejectedFields: string[];
  itemsByBib: boolean;
  tokenInfo: boolean;
  wrongPasswordStatus: 400 | 401 | 403;
  pageCeiling: number;
  /** A lower one for barcode queries alone. */
  queryCeiling: number;
  emptyList: "404" | "200";
  barcodeSearchIgnoresCase: boolean;
  bibCallNumberField: boolean;
  transitInfo: "given" | "absent" | "rejected";
  checkInRole: string;
  checkInWithoutLoan: "accepted" | "refused";
  refusalIn: "description" | "name";
  dueDateInCheckOut: boolean;
  useCountWrite: "works" | "ignored" | "refused";
  reviewFiles: "paged" | "ignoresPaging" | "rejectsPaging" | "absent";
  reviewFileSizes: boolean;
  recordIds: "lettered" | "numbers" | "links";
}

const DEFAULTS: Settings = {
  version: "6.0",
  roles: ALL_ROLES,
  secret: CREDENTIALS.secret,
  refuseKey: false,
  delayMs: 0,
  tokenLifetimeS: 3600,
  faultyItemIds: [],
  blockedBarcodes: [],
  readsFail: false,
  msPerItem: 0,
  writeLimit: null,
  rateLimitEvery: 0,
  retryAfterS: null,
  about: "release",
  rejectedFields: [],
  itemsByBib: true,
  tokenInfo: true,
  wrongPasswordStatus: 400,
  pageCeiling: 2000,
  queryCeiling: 2000,
  emptyList: "404",
  barcodeSearchIgnoresCase: true,
  bibCallNumberField: true,
  transitInfo: "given",
  checkInRole: "Patrons_Write",
  checkInWithoutLoan: "accepted",
  refusalIn: "description",
  dueDateInCheckOut: true,
  useCountWrite: "works",
  reviewFiles: "paged",
  reviewFileSizes: true,
  recordIds: "lettered",
};

export type Json = Record<string, unknown>;

export interface State {
  settings: Settings;
  /** The API's root, for the links in replies. */
  baseUrl: string;
  collection: DemoCollection;
  /** When each token expires. */
  tokens: Map<string, number>;
  /** Item records that are served as given, with the barcodes that find them. */
  extraItems: Map<string, { barcodes: string[]; json: Json }>;
  /** What the rate limits go by. */
  traffic: { calls: number; writes: number; windowEndsAt: number };
}

export function createState(settings: Partial<Settings>): State {
  return {
    settings: { ...structuredClone(DEFAULTS), ...settings },
    baseUrl: "https://sierra.invalid/iii/sierra-api",
    collection: new DemoCollection(),
    tokens: new Map(),
    extraItems: new Map(),
    traffic: { calls: 0, writes: 0, windowEndsAt: 0 },
  };
}
