import { LEAST_PAGE_CEILING, queryCeiling } from "@/library/sierra/assumptions";

export type ListPath = "items" | "bibs" | "items/query";

/**
 * Sierra cuts a page at its ceiling without a word, and `total` counts only the page. So a page is
 * known to be whole only when it is smaller than one that the server has given before.
 */
export class PageCeilings {
  private readonly largest = {
    items: LEAST_PAGE_CEILING,
    bibs: LEAST_PAGE_CEILING,
    "items/query": LEAST_PAGE_CEILING,
  };

  note(path: ListPath, rows: number): void {
    this.largest[path] = Math.max(this.largest[path], rows);
  }

  mayBeCut(path: ListPath, rows: number): boolean {
    const { [path]: own, items } = this.largest;
    return rows >= (path === "items/query" ? queryCeiling(own, items) : own);
  }
}
