import type { Barrier, ServerProfile } from "@/library/server-profile";
import type { WorkList } from "@/lists/work-list";

type Barriers = ServerProfile["barriers"];

/** Why this server does not let staff work on the list. */
export function barrierOf({ source }: WorkList, barriers: Barriers): Barrier | undefined {
  return barriers[source === "inventory" ? "inventory" : "lists"];
}

/** It came with its items, which staff are more likely to look for than to add to. */
export function isImported({ source }: WorkList): boolean {
  return source !== "scanned" && source !== "inventory";
}

function newestFirst<List>(lists: readonly List[], timeOf: (list: List) => string): List[] {
  return [...lists].sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));
}

/**
 * The lists that staff may work on, the latest first, but led by the one to go on scanning into.
 * That is the one last scanned into, or before any scan the newest that was made for scanning.
 */
export function recentLists<List extends WorkList>(
  lists: readonly List[],
  barriers: Barriers,
): { recent: List[]; toContinue: List | undefined } {
  const open = lists.filter((list) => !barrierOf(list, barriers));
  const scanned = open.filter((list) => list.scannedAt);
  const [toContinue] = newestFirst(
    scanned.length > 0 ? scanned : open.filter((list) => !isImported(list)),
    (list) => list.scannedAt ?? list.createdAt,
  );
  const others = newestFirst(open, (list) => list.updatedAt).filter((list) => list !== toContinue);
  return { recent: toContinue ? [toContinue, ...others] : others, toContinue };
}
