import type { Item } from "@/catalog/item";
import { barcodesOf, soleHolder } from "@/catalog/sole-item";
import type { LibraryApi, Watch } from "@/library/library-api";
import { updateList, type ListTables } from "@/lists/list-tables";
import { checkName } from "@/lists/names";
import { ProblemError, type ProblemCode } from "@/problems/problem";

const MAX_SENT = 10_000;

export type Sent =
  | { kind: "created"; fileId: string }
  | {
      kind: "queryFile";
      name: string;
      /** Null when every entry was left out. */
      query: string | null;
      leftOut: { item: Item; why: ProblemCode }[];
    };

export async function sendList(
  tables: ListTables,
  library: LibraryApi,
  { listId, typedName }: { listId: string; typedName: string },
  watch: Watch,
): Promise<Sent> {
  const items = (await tables.database.load(tables.entries(listId))).all.map(({ item }) => item);
  if (items.length === 0) throw new ProblemError("sendEmpty");
  if (items.length > MAX_SENT) throw new ProblemError("sendTooLarge", { limit: MAX_SENT });
  const name = checkName(typedName);
  const route = library.reviewFileRoute;

  if (route.kind === "server") {
    const fileId = await route.create(
      name,
      items.map((item) => item.id),
    );
    await tables.database.transact((transaction) =>
      updateList(transaction, tables, listId, { serverReviewFileId: fileId }),
    );
    return { kind: "created", fileId };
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
  return { kind: "queryFile", name, query, leftOut };
}
