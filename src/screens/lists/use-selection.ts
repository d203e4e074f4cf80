import { useState } from "react";
import type { Entry } from "@/lists/work-list";
import type { ShownList } from "@/screens/lists/use-list-view";

export interface Selection {
  /** Null outside select mode. */
  ticked: ReadonlySet<string> | null;
  /** In the list's order, with those that the filter or the search hides. */
  entries: Entry[];
  hasAllShown: boolean;
  toggle: (entry: Entry) => void;
  addShown: () => void;
  /** Enters select mode, or stays in it, with nothing ticked. */
  clear: () => void;
  end: () => void;
}

export function useSelection({ whole, shown }: ShownList): Selection {
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  return {
    ticked,
    entries: ticked?.size ? whole.filter(({ id }) => ticked.has(id)) : [],
    hasAllShown: Boolean(ticked?.size) && shown.every(({ id }) => ticked?.has(id)),
    toggle: ({ id }) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    addShown: () => setTicked(new Set([...(ticked ?? []), ...shown.map(({ id }) => id)])),
    clear: () => setTicked(new Set()),
    end: () => setTicked(null),
  };
}
