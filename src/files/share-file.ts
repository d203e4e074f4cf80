import { shareAsync } from "expo-sharing";
import { clearFileCache, writeToOutbox } from "@/files/file-cache";
import type { TextFile } from "@/files/text-file";

/** Resolves when the share sheet closes. Neither phone says whether anything was shared. */
export async function shareFile(file: TextFile): Promise<void> {
  await shareAsync(writeToOutbox(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

/** Deletes the app's copies of the files that were picked, shared or mailed. */
export function clearSharedFiles(): void {
  clearFileCache();
}
