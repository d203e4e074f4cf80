import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "@/files/picked-file";

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked?.file) return null;
  const { file, uri } = picked;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
