import type { TextFile } from "@/files/text-file";

/** A download starts some time after its click, so the address has to outlive the call. */
const addresses = new Set<string>();

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  addresses.add(link.href);
  link.click();
}

export function clearSharedFiles(): void {
  addresses.forEach((address) => URL.revokeObjectURL(address));
  addresses.clear();
}
