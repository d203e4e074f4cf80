import type { ClaimObstacle } from "./claim";

const LOCK = "library-inventory-worklist";

/** After a reload, the page before this one may hold the lock for a moment longer. */
const GRACE_MS = 500;

export function claimStorage(onObstacle: (obstacle: ClaimObstacle) => void): Promise<void> {
  return new Promise((resolve) => {
    if (!isSecureContext) return onObstacle("insecurePage");
    const waiting = setTimeout(() => onObstacle("otherTab"), GRACE_MS);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(waiting);
      // Asks the browser not to clear the lists when its disk runs low.
      void navigator.storage.persist();
      resolve();
      return new Promise<never>(() => {});
    });
  });
}
