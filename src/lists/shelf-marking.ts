import { shelfMarksInSlices, type ShelfMarks } from "@/lists/shelf-check";
import { standsAlike } from "@/lists/shelf-sorting";
import type { Entry } from "@/lists/work-list";

type Marking = (entries: readonly Entry[], language: string, pass: number) => Promise<ShelfMarks>;

/**
 * Makes the marking of one open list's books that must move. It does its work again only when a book
 * has come, gone or changed its place: never for a star.
 */
export function shelfMarking(locations?: string[]): Marking {
  let last: { entries: readonly Entry[]; setting: string; marks: Promise<ShelfMarks> } | undefined;
  return (entries, language, shelfPass) => {
    const setting = `${language}/${shelfPass}`;
    const known =
      last?.setting === setting &&
      last.entries.length === entries.length &&
      last.entries.every((entry, at) => standsAlike(entry, entries[at]))
        ? last.marks
        : undefined;
    const marks = known ?? shelfMarksInSlices({ shelfPass, locations }, entries, language);
    last = { entries, setting, marks };
    return marks;
  };
}
