import { useEffect, useRef, useState } from "react";
import type { Progress, Watch } from "@/library/library-api";
import { problemOf, type Problem } from "@/problems/problem";

interface TaskState<Result> {
  running: boolean;
  progress: Progress | null;
  problem: Problem | null;
  result: Result | undefined;
}

export interface Task<Input, Result> extends TaskState<Result> {
  run: (input: Input) => void;
  /** Stops the work where it can be stopped, and forgets how it went. */
  cancel: () => void;
}

const IDLE = { running: false, progress: null, problem: null, result: undefined };

/** Work that staff start and that can fail. It runs once at a time, and is cancelled with its screen. */
export function useTask<Result, Input = void>(
  work: (input: Input, watch: Required<Omit<Watch, "background">>) => Promise<Result>,
  onDone?: (result: Result) => void,
): Task<Input, Result> {
  const current = useRef<AbortController | null>(null);
  const [state, setState] = useState<TaskState<Result>>(IDLE);
  useEffect(() => () => current.current?.abort(), []);

  function run(input: Input): void {
    if (current.current) return;
    const { signal } = (current.current = new AbortController());
    function end(outcome: Partial<TaskState<Result>>): boolean {
      if (signal.aborted) return false;
      current.current = null;
      setState({ ...IDLE, ...outcome });
      return true;
    }
    function onProgress(progress: Progress): void {
      if (current.current?.signal === signal) setState({ ...IDLE, running: true, progress });
    }
    setState({ ...IDLE, running: true });
    new Promise<Result>((resolve) => resolve(work(input, { signal, onProgress }))).then(
      (result) => end({ result }) && onDone?.(result),
      (error: unknown) => end({ problem: problemOf(error) }),
    );
  }

  function cancel(): void {
    current.current?.abort();
    current.current = null;
    setState(IDLE);
  }

  return { ...state, run, cancel };
}

/** For taps that each save at once, such as stars: any number may run, and a failure stays shown. */
export function useSaves(): {
  save: (saving: Promise<unknown>) => void;
  problem: Problem | null;
  dismiss: () => void;
} {
  const [problem, setProblem] = useState<Problem | null>(null);
  return {
    problem,
    save: (saving) => void saving.catch((error) => setProblem(problemOf(error))),
    dismiss: () => setProblem(null),
  };
}
