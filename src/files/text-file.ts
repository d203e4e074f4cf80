export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** A name may take 255 bytes, and a character up to four. */
const MAX_CHARACTERS = 60;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|com\d|lpt\d)(?= *(?:\.|$))/i;

/** A name that every system takes. Brackets and carets go too: Android's file URIs refuse them. */
export function fileName(base: string, extension: string): string {
  const clean = base
    .normalize("NFC")
    .replace(/[\s<>:"/\\|?*%#^`[\]{}\p{Cc}\p{Cf}\p{Cs}]+/gu, " ")
    .replace(/^[. ]+/, "");
  const name = [...clean]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/[. ]+$/, "")
    .replace(WINDOWS_DEVICE, "$&_");
  return `${name || "list"}.${extension}`;
}
