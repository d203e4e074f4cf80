import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAllRows, useCarrel } from "@/carrel/use-carrel";
import { ActionNotice } from "@/components/action-log";
import { useResultSounds } from "@/components/use-result-sounds";
import { asItStands, type PageRow } from "@/paging/page";

/** Sounds and names what came of a scan made on the list itself, whose row may be out of sight. */
export function LatestPick({ rows }: { rows: PageRow[] }): ReactNode {
  const { results, lane } = useCarrel().paging;
  const { log } = useStore(results.state);
  const [seen, setSeen] = useState(log);
  useResultSounds(results, useAllRows(lane.table));
  const [newest] = log;
  const action = newest && !seen.includes(newest) && asItStands(newest, rows);
  return action && <ActionNotice action={action} onDismiss={() => setSeen(log)} />;
}
