import { useEffect, useRef } from "react";
import type { Results } from "@/circulation/results";
import { cueOf } from "@/components/action-log";
import { useFeedback } from "@/scanning/feedback/use-feedback";
import type { Job } from "@/sync/lane";

/** For a scanner whose work is queued: sounds each result, and each job that fails later. */
export function useResultSounds(results: Results, jobs: readonly Job<unknown>[]): void {
  const play = useFeedback();
  useEffect(() => results.onTold(({ outcome }) => play(cueOf(outcome))), [results, play]);

  const heard = useRef<ReadonlySet<string> | null>(null);
  useEffect(() => {
    const before = heard.current;
    const failed = jobs.filter((job) => job.problem);
    heard.current = new Set(failed.map(({ id }) => id));
    const news = before && failed.find(({ id }) => !before.has(id));
    if (news) play(news.problem?.code === "barcodeShared" ? "attention" : "failed");
  }, [jobs, play]);
}
