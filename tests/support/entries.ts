import { newEntry, type Entry } from "@/lists/work-list";
import { madeUpItem } from "./phone";

export function markAt(position: number) {
  return { id: `scan ${position}`, position, addedAt: "2027-01-01", starred: false };
}

export function entryAt(position: number, facts = {}, rest: Partial<Entry> = {}): Entry {
  const item = { ...madeUpItem(String(position)), ...facts };
  return { ...newEntry(markAt(position), item, false), ...rest };
}
