import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { TextFile } from "@/files/text-file";

const OUTBOX = "outbox";
/** Where expo-document-picker puts its copies, on both phones. */
const PICKED = "DocumentPicker";

/**
 * Returns the file's URI. Another app may read it long after the hand-over, so it stays, in a folder
 * of its own where a later file of the same name cannot replace it.
 */
export function writeToOutbox({ name, text }: TextFile): string {
  const folder = new Directory(Paths.cache, OUTBOX, randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  // As bytes, so that no native string conversion can drop a CSV's byte order mark.
  file.create();
  file.write(new TextEncoder().encode(text));
  return file.uri;
}

export function clearFileCache(): void {
  for (const name of [OUTBOX, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
