import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { Progress, Watch } from "@/library/library-api";
import { problemOf, type Problem } from "@/problems/problem";

export interface ServerRead<Result> {
  result: Result | undefined;
  reading: boolean;
  progress: Progress | null;
  problem: Problem | null;
  reread: () => void;
}

/** Something that a screen reads from the library when it opens. Null reads nothing yet. */
export function useServerRead<Result>(
  key: unknown[],
  read: ((watch: Watch) => Promise<Result>) | null,
): ServerRead<Result> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const query = useQuery({
    queryKey: key,
    queryFn: read ? ({ signal }) => read({ signal, onProgress: setProgress }) : skipToken,
  });
  function reread(): void {
    void query.refetch();
  }
  return {
    result: query.data,
    reading: query.isFetching,
    progress,
    problem: query.error && problemOf(query.error),
    reread,
  };
}
