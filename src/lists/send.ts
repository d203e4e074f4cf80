import type { Item } from "@/catalog/item";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import type { LibraryApi, Watch } from "@/library/library-api";
import { markSent, type ListTables } from "@/lists/list-tables";
import { checkName } from "@/lists/names";
import { requireSome, type Outgoing } from "@/lists/send-scope";
import { ProblemError, problemOf, type Problem, type ProblemCode } from "@/problems/problem";

const MAX_SENT = 10_000;

export type Sent =
  | {
      kind: "created";
      fileId: string;
      count: number;
      /** Why the list could not remember the file, which exists all the same. */
      unsaved: Problem | null;
    }
  | {
      kind: "queryFile";
      name: string;
      /** Null when every entry was left out. */
      query: string | null;
      count: number;
      leftOut: { item: Item; why: ProblemCode }[];
    };

interface Sending {
  /** The list that is to remember the file. Null where these are not its entries. */
  listId: string | null;
  entries: Outgoing["entries"];
  typedName: string;
}

export async function sendList(
  tables: ListTables,
  library: LibraryApi,
  { listId, entries, typedName }: Sending,
  watch: Watch,
): Promise<Sent> {
  const items = entries.map(({ item }) => item);
  requireSome(items.length);
  if (items.length > MAX_SENT) throw new ProblemError("sendTooLarge", { limit: MAX_SENT });
  const name = checkName(typedName);
  const route = library.reviewFileRoute;

  if (route.kind === "server") {
    const fileId = await route.create(
      name,
      items.map((item) => item.id),
    );
    const unsaved =
      listId === null
        ? null
        : await tables.database
            .transact((transaction) => markSent(transaction, tables, listId, fileId, items.length))
            .then(() => null, problemOf);
    return { kind: "created", fileId, count: items.length, unsaved };
  }

  // The file feeds bulk edits, so each barcode must lead to its own item today, not just when scanned.
  const found = await library.findItems(barcodesOf(items), watch);
  const barcodes: string[] = [];
  const leftOut = [];
  for (const item of items) {
    const holder = soleHolder(item, found);
    if (typeof holder === "string") leftOut.push({ item, why: holder });
    else barcodes.push(item.barcode);
  }
  const query = barcodes.length > 0 ? route.compose(barcodes) : null;
  return { kind: "queryFile", name, query, count: barcodes.length, leftOut };
}
