import { withoutCodabarLetters } from "@/catalog/barcode";

export type Symbology = "codabar" | "code39" | "code128" | "code93" | "ean" | "itf";

/** One decoder result. Codabar's start and stop letters may or may not be in `text`. */
export interface CameraRead {
  /** `ean` stands for EAN-8, EAN-13, UPC-A and UPC-E. */
  symbology: Symbology;
  text: string;
}

/** The label's text, the same whichever decoder read it. */
export function labelKey({ symbology, text }: CameraRead): string {
  return (symbology === "codabar" ? withoutCodabarLetters(text) : text).trim();
}
