import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Whether this screen is the one in front, in an app that is in front. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
  return useIsFocused() && inFront;
}
