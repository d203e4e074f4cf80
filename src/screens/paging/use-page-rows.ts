import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { useBranch } from "@/components/branch-choice";
import { pageRows, pagesOf, type PageRow } from "@/paging/page";

/** The chosen branch's requests, in walking order. */
export function usePageRows(): PageRow[] {
  const { paging } = useCarrel();
  const branch = useBranch();
  const pages = useAllRows(paging.pages);
  const jobs = useAllRows(paging.lane.table);
  return pageRows(pagesOf(pages, branch?.id), jobs);
}
