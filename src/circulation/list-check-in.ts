import { isAway, type Item } from "@/catalog/item";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import type { Action } from "@/circulation/action";
import { checkInItem } from "@/circulation/check-in";
import type { LibraryApi, Watch } from "@/library/library-api";
import type { ListTables } from "@/lists/list-tables";
import type { Entry } from "@/lists/work-list";
import type { ProblemCode } from "@/problems/problem";

/** Saving an entry means a pass over the list, so results are saved in groups. */
const SAVE_EVERY = 20;

const SERVER_GONE: ReadonlySet<ProblemCode> = new Set([
  "unreachable",
  "outcomeUnknown",
  "signedOut",
]);

export interface Candidate {
  entryId: string;
  /** As the library has it now. */
  item: Item;
}

export interface CheckInPlan {
  ready: Candidate[];
  /** On loan, in transit or on the hold shelf. A check-in would end that. */
  away: Candidate[];
  impossible: Action[];
}

/** A list can be old, so its items are read again before anything is changed. */
export async function planCheckIn(
  library: LibraryApi,
  entries: Entry[],
  watch: Watch,
): Promise<CheckInPlan> {
  const found = await library.findItems(barcodesOf(entries.map(({ item }) => item)), watch);
  const plan: CheckInPlan = { ready: [], away: [], impossible: [] };
  for (const { id, item } of entries) {
    const now = soleHolder(item, found);
    if (typeof now === "string") {
      const problem = { code: now, values: {} };
      plan.impossible.push({
        id,
        barcode: item.barcode,
        item,
        outcome: { kind: "failed", problem },
      });
    } else {
      plan[isAway(now) ? "away" : "ready"].push({ entryId: id, item: now });
    }
  }
  return plan;
}

function saveCheckIns(tables: ListTables, listId: string, done: Map<string, Item>): Promise<void> {
  const checkedInAt = new Date().toISOString();
  return tables.database.transact((transaction) =>
    transaction.edit(tables.entries(listId), (entry) => {
      const item = done.get(entry.id);
      return item ? { ...entry, item, checkedInAt } : entry;
    }),
  );
}

/** Goes one by one. It stops when cancelled or when the server is gone, and leaves the rest alone. */
export async function checkInCandidates(
  tables: ListTables,
  library: LibraryApi,
  { listId, candidates }: { listId: string; candidates: Candidate[] },
  { signal, onAction }: { signal?: AbortSignal; onAction: (action: Action) => void },
): Promise<void> {
  const unsaved = new Map<string, Item>();
  for (const { entryId, item } of candidates) {
    if (signal?.aborted) break;
    const { item: after, outcome } = await checkInItem(library, item);
    onAction({ id: entryId, barcode: item.barcode, item: after, outcome });
    if (outcome.kind === "failed" && SERVER_GONE.has(outcome.problem.code)) break;
    if (after && outcome.kind === "checkedIn" && outcome.routing.kind !== "stillOnLoan") {
      unsaved.set(entryId, after);
    }
    if (unsaved.size >= SAVE_EVERY) {
      await saveCheckIns(tables, listId, unsaved);
      unsaved.clear();
    }
  }
  await saveCheckIns(tables, listId, unsaved);
}
