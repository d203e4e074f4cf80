import {
  barcodesOf,
  branchName,
  dueDateOf,
  shelfOf,
  type DemoRecord,
} from "@/library/demo/demo-record";
import { DELETED_ITEM_ID } from "@/library/demo/demo-records";
import type { Json, State } from "./state";

export const USE_COUNT_LABEL = "INTL USE ";
const CREATED = "2019-08-14T09:30:00Z";

const BILL_NOTE = "Mon Oct 13 2025: Bill $28.00, lost by .p15003218";

const STATUSES = {
  available: { code: "-", display: "AVAILABLE" },
  onLoan: { code: "-", display: "AVAILABLE" },
  inTransit: { code: "t", display: "IN TRANSIT" },
  onHoldShelf: { code: "!", display: "ON HOLDSHELF" },
  missing: { code: "m", display: "MISSING " },
  billed: { code: "n", display: "BILLED" },
  claimedReturned: { code: "z", display: "CLMS RETD" },
  lostAndPaid: { code: "$", display: "LOST AND PAID" },
  libraryUseOnly: { code: "o", display: "LIB USE ONLY" },
};

export function branchCode(branchId: string): string {
  return branchName(branchId).slice(0, 3).toLowerCase();
}

function marked(callNumber: string): string {
  return `|a${callNumber.replace(" ", "|b")}`;
}

function itemJson({ settings }: State, record: DemoRecord): Json {
  const { id, barcode, volume, status, holdAt } = record;
  const shelf = shelfOf(record);
  const goal = holdAt ?? shelf.branchId;
  const to = { code: branchCode(goal), name: branchName(goal) };
  const isMoving = status === "inTransit";
  const note = `Tue Mar 03 2026 10:15AM: IN TRANSIT from maincirc to ${to.code}`;
  return {
    id,
    updatedDate: CREATED,
    createdDate: CREATED,
    deleted: false,
    suppressed: false,
    bibIds: [record.bibId, ...(record.moreBibIds ?? [])],
    location: { code: record.locationCode, name: `${shelf.name} ` },
    status: { ...STATUSES[status], duedate: dueDateOf(record) },
    volumes: [],
    barcode: barcode || undefined,
    // Every third item leaves its call number to the bib.
    callNumber: Number(id) % 3 === 0 ? undefined : marked(record.callNumber),
    copyNo: 1,
    holdCount: holdAt ? 1 : 0,
    transitInfo:
      isMoving && settings.transitInfo === "given" ? { to, forHold: Boolean(holdAt) } : undefined,
    varFields: [
      ...barcodesOf(record).map((content) => ({ fieldTag: "b", content })),
      { fieldTag: "v", content: volume },
      { fieldTag: "m", content: isMoving ? note : undefined },
      { fieldTag: "m", content: status === "billed" ? BILL_NOTE : record.message },
    ].filter(({ content }) => content),
    fixedFields: {
      66: { label: "PATRON#", value: status === "onLoan" ? "1500321" : "0" },
      67: { label: "LPATRON", value: record.loans ? "1500322" : "0" },
      69: record.inventoryDate && { label: "INVDA", value: record.inventoryDate },
      76: { label: "TOT CHKOUT", value: String(record.loans ?? 0) },
      78: record.lastLoanYear && {
        label: "LOUTDATE",
        value: `${record.lastLoanYear}-06-15T14:20:00Z`,
      },
      93: { label: USE_COUNT_LABEL, value: String(record.uses) },
    },
  };
}

export function hasItem({ extraItems, collection }: State, id: string): boolean {
  return id === DELETED_ITEM_ID || extraItems.has(id) || collection.byId(id) !== undefined;
}

export function itemById(state: State, id: string): Json | undefined {
  if (id === DELETED_ITEM_ID) return { id, deleted: true, deletedDate: "2025-11-04" };
  const record = state.collection.byId(id);
  return state.extraItems.get(id)?.json ?? (record && itemJson(state, record));
}

export function bibById({ collection }: State, id: string): Json | undefined {
  const [record] = collection.copiesOf(id);
  if (!record) return undefined;
  const { title, callNumber } = record;
  const subfields = callNumber.split(" ").map((content, n) => ({ tag: n ? "b" : "a", content }));
  // MARC closes a name with a comma where the author's dates follow.
  const author = record.author ? `${record.author},` : undefined;
  return {
    id,
    title,
    author,
    callNumber,
    varFields: [{ fieldTag: "c", marcTag: "090", subfields }],
  };
}
