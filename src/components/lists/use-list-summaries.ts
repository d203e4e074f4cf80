import { useStore } from "zustand";
import { useCarrel, useSaved } from "@/carrel/use-carrel";
import type { ListSummary } from "@/lists/sort";
import { summariesOf, withUnsaved } from "@/lists/summaries";

export function useListSummaries(): ListSummary[] {
  const { lists, scanning } = useCarrel();
  const unsaved = useStore(scanning.state, (state) => state.unsaved);
  return withUnsaved(
    useSaved(() => summariesOf(lists)),
    unsaved,
  );
}
