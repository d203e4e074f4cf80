import { obstacleToCheckIn, isLent, rereadItem } from "@/circulation/check-in-guard";
import { mayHaveLanded, type LibraryApi, type Whereabouts } from "@/library/library-api";
import type { PagePick } from "@/paging/page";
import { problemOf, ProblemError } from "@/problems/problem";

/**
 * Checks the picked copy in. `saveTried` comes before the check-in, so that after a lost reply or a
 * kill the pick can tell its own work from a transit that somebody else began.
 */
export async function sendPick(
  library: LibraryApi,
  pick: PagePick,
  saveTried: (tried: boolean) => Promise<void>,
): Promise<Whereabouts> {
  const item = await rereadItem(library, pick.item);
  const obstacle = obstacleToCheckIn(item);
  if (obstacle) {
    if (!pick.tried || isLent(item)) throw new ProblemError(obstacle);
    return library.locate(item.id);
  }
  await saveTried(true);
  return library.checkIn(item).catch(async (error: unknown) => {
    if (!mayHaveLanded(problemOf(error))) await saveTried(false);
    throw error;
  });
}
