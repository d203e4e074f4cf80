import { router, type Href } from "expo-router";

/** Opens a screen and another on top of it, so that back leads to the first. */
export function pushOver(openFirst: () => void, top: Href): void {
  openFirst();
  router.push(top);
}
