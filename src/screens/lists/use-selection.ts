import { useState } from "react";
import { Ticks } from "@/lists/ticks";
import type { Entry } from "@/lists/work-list";
import type { ShownList } from "@/screens/lists/use-list-view";

export interface Selection {
  /** Null outside select mode. */
  isTicked: ((entry: Entry) => boolean) | null;
  /** In the list's order, with those that the filter or the search hides. */
  entries: readonly Entry[];
  hasAllShown: boolean;
  toggle: (entry: Entry) => void;
  addShown: () => void;
  /** Enters select mode, or stays in it, with nothing ticked. */
  clear: () => void;
  end: () => void;
}

export function useSelection({ whole, shown }: ShownList): Selection {
  const [ticks, setTicks] = useState<Ticks | null>(null);
  const entries = ticks?.among(whole) ?? [];
  const hasAll = entries.length === whole.length;
  return {
    isTicked: ticks && ((entry) => hasAll || ticks.has(entry)),
    entries,
    hasAllShown: entries.length > 0 && (hasAll || shown.every((entry) => ticks?.has(entry))),
    toggle: (entry) => setTicks((before) => before && before.toggling(entry)),
    addShown: () => setTicks((before) => before && before.adding(shown)),
    clear: () => setTicks(new Ticks()),
    end: () => setTicks(null),
  };
}
