import type { PickedFile } from "@/files/picked-file";

export function fileOf(content: string | Buffer, name = "shelf.csv"): PickedFile {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}
