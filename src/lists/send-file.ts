import type { Item } from "@/catalog/item";
import { listCsv, MARK, type ListCells } from "@/files/list-csv";
import { fileName, type TextFile } from "@/files/text-file";
import { requireSome, type Outgoing } from "@/lists/send-scope";
import { mapInSlices } from "@/pacing/slices";

const ROWS_AT_ONCE = 2000;

/** The words of a list's file, in the language that the sender is using. */
export interface Wording {
  headings: ListCells;
  statusOf: (item: Item) => string;
  unknownStatus: string;
  goneStatus: string;
}

function tick(isSo: boolean | string | undefined): string {
  return isSo ? MARK : "";
}

/** A row for each entry, and then one for each unknown barcode. */
export async function listRows(
  { entries, unknown }: Outgoing,
  { statusOf, unknownStatus, goneStatus }: Wording,
): Promise<ListCells[]> {
  const statuses = new Map<string, string>();
  const rows = await mapInSlices(
    entries,
    ROWS_AT_ONCE,
    ({ item, starred, foundAt, gone }): ListCells => {
      // Translating a status costs more than all the rest of a row.
      const key = `${item.status.kind} ${item.status.words}`;
      const status = statuses.get(key) ?? statusOf(item);
      statuses.set(key, status);
      const { title, callNumber, location, barcode, author } = item;
      return {
        title,
        callNumber,
        location,
        barcode,
        author,
        status: gone ? goneStatus : status,
        star: tick(starred),
        found: tick(foundAt),
      };
    },
  );
  const nothing = { title: "", callNumber: "", location: "", status: unknownStatus };
  return rows.concat(
    unknown.map(({ barcode, starred, foundAt }) => ({
      ...nothing,
      barcode,
      star: tick(starred),
      found: tick(foundAt),
    })),
  );
}

export async function csvFile(
  listName: string,
  outgoing: Outgoing,
  wording: Wording,
): Promise<TextFile> {
  const rows = await listRows(outgoing, wording);
  requireSome(rows.length);
  return listCsv(listName, wording.headings, rows);
}

/** For another program to read, so it holds the entries' barcodes and nothing else. */
export function barcodeFile(listName: string, { entries }: Outgoing): TextFile {
  const barcodes = entries.map(({ item }) => item.barcode).filter(Boolean);
  requireSome(barcodes.length);
  const text = `${barcodes.join("\r\n")}\r\n`;
  return { name: fileName(listName, "txt"), mimeType: "text/plain", text };
}
