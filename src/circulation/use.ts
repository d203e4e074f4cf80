import { z } from "zod";
import { spellingsSchema, type Spellings } from "@/catalog/barcode";
import { itemSchema } from "@/catalog/item";
import { scanKey } from "@/catalog/same-barcode";
import type { Action } from "@/circulation/action";
import type { Job } from "@/sync/lane";

export const useSchema = z.object({
  spellings: spellingsSchema,
  /** The items with this barcode, once known. Staff narrow several down to one. */
  candidates: z.array(itemSchema),
  /** The count that this use raises by one. Saved before the write, so that a repeat can tell. */
  countBefore: z.number().nullable(),
  /** When that write went out, in ms. */
  sentAt: z.number().optional(),
  /** The server accepted that write, and only the read-back is missing. */
  accepted: z.boolean().optional(),
  /** How many scans of a shared barcode wait behind this one question. */
  scans: z.number().optional(),
});

export type Use = z.infer<typeof useSchema>;

/** What only staff can tell about a use. */
export function questionOf({ work, problem }: Job<Use>): "whichItem" | "wasCounted" | null {
  if (!problem) return null;
  if (work.candidates.length > 1) return "whichItem";
  return problem.code === "countUnknown" ? "wasCounted" : null;
}

export function asksWhichItem(job: Job<Use>, spellings: Spellings): boolean {
  return questionOf(job) === "whichItem" && scanKey(job.work.spellings) === scanKey(spellings);
}

export function isRepeatOf({ outcome }: Action, spellings: Spellings): boolean {
  return outcome.kind === "repeat" && scanKey(outcome.spellings) === scanKey(spellings);
}

export function isJobOf({ outcome }: Action, jobId: string | undefined): boolean {
  return outcome.kind === "queued" && outcome.jobId === jobId;
}

export type UseRow = Action | Job<Use>;

/** The newest result, then whatever needs staff, then the rest. A queued use shows as its job. */
export function rowsOfUses(log: readonly Action[], jobs: readonly Job<Use>[]): UseRow[] {
  const unlogged = new Map(jobs.map((job) => [job.id, job]));
  const logged = log.flatMap((action): UseRow[] => {
    if (action.outcome.kind !== "queued") return [action];
    const job = unlogged.get(action.outcome.jobId);
    unlogged.delete(action.outcome.jobId);
    return job ? [job] : [];
  });
  const rows = [...logged, ...[...unlogged.values()].reverse()];
  function leads(row: UseRow, place: number): boolean {
    return place === 0 || ("work" in row ? row.problem !== null : row.outcome.kind === "repeat");
  }
  return [...rows.filter(leads), ...rows.filter((row, place) => !leads(row, place))];
}
