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

  // Switches for what the reference leaves open. No position is known to be Sierra's.
  tokenInfo: boolean;
  wrongPasswordStatus: 400 | 401 | 403;
  pageCeiling: number;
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
  tokenInfo: true,
  wrongPasswordStatus: 400,
  pageCeiling: 2000,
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
}

export function createState(settings: Partial<Settings>): State {
  return {
    settings: { ...DEFAULTS, ...settings },
    baseUrl: "",
    collection: new DemoCollection(),
    tokens: new Map(),
    extraItems: new Map(),
  };
}
