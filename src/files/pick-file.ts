import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "@/files/picked-file";

/** Null when staff cancel. Any kind may be picked, since file apps disagree on a CSV's type. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;
  // Android's file providers may leave the size out, but the copy always has one.
  const copy = new File(picked.uri);
  return { name: picked.name, size: copy.size, bytes: () => copy.bytes() };
}
