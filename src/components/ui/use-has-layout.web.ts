import { useIsFocused } from "expo-router";

/** A covered screen is not displayed, so its rows have no height, and a list would draw them all. */
export function useHasLayout(): boolean {
  return useIsFocused();
}
