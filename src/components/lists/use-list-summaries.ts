import { useCarrel, useSaved } from "@/carrel/use-carrel";
import type { ListSummary } from "@/lists/sort";
import { summariesOf } from "@/lists/summaries";

export function useListSummaries(): ListSummary[] {
  const { lists } = useCarrel();
  return useSaved(() => summariesOf(lists));
}
