import type { Words } from "@/i18n/words";
import type { Barrier } from "@/library/server-profile";

export function barrierText(barrier: Barrier, { t }: Words): string {
  return t(barrier.kind === "version" ? "home.needsVersion" : "home.needsRole", barrier);
}
