import { mainSpelling } from "@/catalog/barcode";
import { useWords } from "@/i18n/use-words";
import type { Problem } from "@/problems/problem";
import type { Job, Lane } from "@/sync/lane";
import type { AnyLane } from "@/sync/queue";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";

interface UnfinishedJob {
  id: string;
  subject: string;
  problem: Problem | null;
}

export interface UnfinishedKind {
  label: string;
  lane: AnyLane;
  jobs: UnfinishedJob[];
}

function useKind<Work>(
  label: string,
  lane: Lane<Work>,
  subjectOf: (work: Work) => string,
): UnfinishedKind {
  const jobs = useAllRows(lane.table).map(({ id, work, problem }: Job<Work>) => ({
    id,
    subject: subjectOf(work),
    problem,
  }));
  return { label, lane, jobs };
}

/** The queue in staff's words: each kind of work that has jobs left. */
export function useUnfinished(): UnfinishedKind[] {
  const { t } = useWords();
  const { lists, paging, counter, inventories, outbox } = useCarrel();
  return [
    useKind(t("sync.lookUps"), lists.waiting, ({ spellings }) => mainSpelling(spellings)),
    useKind(t("home.paging"), paging.lane, ({ item }) => item.title || item.barcode),
    useKind(t("home.countUse"), counter.lane, ({ spellings }) => mainSpelling(spellings)),
    useKind(t("home.inventory"), inventories.lane, ({ title, itemId }) => title || itemId),
    useKind(t("email.title"), outbox.lane, ({ subject }) => subject),
  ].filter(({ jobs }) => jobs.length > 0);
}
