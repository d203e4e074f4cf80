import { useCarrel, useRows } from "@/carrel/use-carrel";
import { waitingOfList, type ListContents } from "@/lists/lines";

/** Null until the list has been read. */
export function useListContents(listId: string): ListContents | null {
  const { lists } = useCarrel();
  const entries = useRows(lists.entries(listId));
  const strays = useRows(lists.strays(listId));
  const jobs = useRows(lists.waiting.table);
  return entries && strays && jobs && { entries, strays, waiting: waitingOfList(jobs, listId) };
}
