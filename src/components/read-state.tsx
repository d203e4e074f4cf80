import type { ReactNode } from "react";
import { Failure } from "@/components/ui/notice";
import { ProgressLine } from "@/components/ui/progress";
import type { ServerRead } from "@/components/use-server-read";

/** A read's progress while it runs, or its failure with a retry button. */
export function ReadState({ read }: { read: ServerRead<unknown> }): ReactNode {
  if (read.reading) return <ProgressLine progress={read.progress} />;
  return <Failure problem={read.problem} onRetry={read.reread} />;
}
