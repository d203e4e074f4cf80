import { router, type Href } from "expo-router";

/** Two screens that open at once get one history entry, and the browser's Back would then leave the app early. */
export function pushOver(openFirst: () => void, top: Href): void {
  openFirst();
  setTimeout(() => router.push(top));
}
