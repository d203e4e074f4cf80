import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { mainSpelling } from "@/catalog/barcode";
import { recordNumber } from "@/catalog/record-number";
import type { Use } from "@/circulation/use";
import { useWords } from "@/i18n/use-words";
import type { Job, Lane } from "@/sync/lane";
import type { AnyLane } from "@/sync/queue";

/** What a job is about, as far as that is known. */
interface Subject {
  title?: string;
  barcode?: string;
  listId?: string;
  /** A use may have a question for staff. */
  use?: Job<Use>;
}

export interface UnfinishedKind {
  label: string;
  /** What a job of this kind is called until it is done. */
  state: string;
  lane: AnyLane;
  jobs: readonly Job<unknown>[];
  /** Worked out only for the rows in view. */
  subjectAt: (index: number) => Subject;
}

function useKind<Work>(
  label: string,
  state: string,
  lane: Lane<Work>,
  subjectOf: (job: Job<Work>) => Subject,
): UnfinishedKind {
  const jobs = useAllRows(lane.table);
  return {
    label,
    state,
    lane,
    jobs,
    subjectAt: (index) => (jobs[index] ? subjectOf(jobs[index]) : {}),
  };
}

/** The queue in staff's words: each kind of work that has jobs left. Those that run to thousands come last. */
export function useUnfinished(): UnfinishedKind[] {
  const { t } = useWords();
  const { lists, paging, counter, inventories, outbox } = useCarrel();
  return [
    useKind(t("home.paging"), t("sync.pending"), paging.lane, ({ work }) => work.item),
    useKind(t("home.countUse"), t("sync.pending"), counter.lane, (use) => {
      const [item, another] = use.work.candidates;
      return { title: another ? "" : item?.title, barcode: mainSpelling(use.work.spellings), use };
    }),
    useKind(t("email.title"), t("email.queued"), outbox.lane, ({ work }) => ({
      title: work.subject,
      listId: work.listId,
    })),
    useKind(t("sync.lookUps"), t("scanner.waiting"), lists.waiting, ({ work }) => ({
      barcode: mainSpelling(work.spellings),
      listId: work.listId,
    })),
    useKind(t("home.inventory"), t("scanner.waiting"), inventories.lane, ({ work }) => ({
      title: work.title || recordNumber(work.itemId),
      listId: work.listId,
    })),
  ].filter(({ jobs }) => jobs.length > 0);
}
