import type { Symbology } from "@/scanning/symbology";

/** Removes what only some decoders add, so that one label is one text on every platform. */
export function labelText(symbology: Symbology, decoded: string): string {
  // A UPC-A is an EAN-13 that starts with 0. iOS always drops that 0, so all platforms must.
  if (symbology === "ean") return decoded.replace(/^0(?=\d{12}$)/, "");
  // GS1-128's function character comes as "]C1" at the start, as a group separator, or not at all.
  if (symbology === "code128") return decoded.replace(/^\]C1/, "").replaceAll("\u001d", "");
  return decoded;
}
