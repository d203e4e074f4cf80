import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { Progress, Watch } from "@/library/library-api";
import { problemOf, type Problem } from "@/problems/problem";

export interface Task<Input, Result> {
  run: (input: Input) => void;
  /** Stops the work where it can be stopped, and forgets how it went. */
  cancel: () => void;
  running: boolean;
  progress: Progress | null;
  problem: Problem | null;
  result: Result | undefined;
}

/** Work that staff start and that can fail. It runs once at a time, and is cancelled with its screen. */
export function useTask<Result, Input = void>(
  work: (input: Input, watch: Required<Watch>) => Promise<Result>,
  onDone?: (result: Result) => void,
): Task<Input, Result> {
  const current = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const mutation = useMutation({
    async mutationFn({ input, controller }: { input: Input; controller: AbortController }) {
      try {
        return await work(input, { signal: controller.signal, onProgress: setProgress });
      } finally {
        if (current.current === controller) current.current = null;
      }
    },
  });
  useEffect(() => () => current.current?.abort(), []);

  return {
    run(input) {
      if (current.current) return;
      current.current = new AbortController();
      setProgress(null);
      mutation.mutate(
        { input, controller: current.current },
        { onSuccess: (result) => onDone?.(result) },
      );
    },
    cancel() {
      current.current?.abort();
      current.current = null;
      mutation.reset();
    },
    running: mutation.isPending,
    progress,
    problem: mutation.error && problemOf(mutation.error),
    result: mutation.data,
  };
}

/** For taps that each save at once, such as stars: any number may run, and a failure stays shown. */
export function useSaves(): {
  save: (saving: Promise<unknown>) => void;
  problem: Problem | null;
  dismiss: () => void;
} {
  const [problem, setProblem] = useState<Problem | null>(null);
  const [actions] = useState(() => ({
    save: (saving: Promise<unknown>) => void saving.catch((error) => setProblem(problemOf(error))),
    dismiss: () => setProblem(null),
  }));
  return { ...actions, problem };
}
