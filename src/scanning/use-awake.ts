import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen on. A browser may refuse, and scanning works without it. */
export function useAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return undefined;
    const activated = activateKeepAwakeAsync(tag);
    activated.catch(() => {});
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag, wanted]);
}
