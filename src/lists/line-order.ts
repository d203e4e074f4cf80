import { byShelf } from "@/catalog/shelf-order";
import { entryLine, unsettledLines, type Line, type ListContents } from "@/lists/lines";
import { shelfMarks, type ShelfMark } from "@/lists/shelf-check";
import type { Entry, ListView } from "@/lists/work-list";

function standsAlike(one: Entry, other: Entry | undefined): boolean {
  return (
    one === other ||
    (one.id === other?.id &&
      one.item.callNumber === other.item.callNumber &&
      one.item.location === other.item.location &&
      one.shelfSpot === other.shelfSpot)
  );
}

type Placing<Result> = (entries: readonly Entry[], language: string, shelfPass?: number) => Result;

/** Does its work again only when a book has come, gone or changed its place: never for a star. */
function whileInPlace<Result>(work: Placing<Result>): Placing<Result> {
  let last: { entries: readonly Entry[]; setting: string; result: Result } | undefined;
  return (entries, language, shelfPass) => {
    const setting = `${language}/${shelfPass}`;
    const known =
      last?.setting === setting &&
      last.entries.length === entries.length &&
      last.entries.every((entry, at) => standsAlike(entry, entries[at]))
        ? last
        : undefined;
    last = { entries, setting, result: known ? known.result : work(entries, language, shelfPass) };
    return last.result;
  };
}

/** The entries' indexes, location by location and along the shelves. */
function shelfIndexes(entries: readonly Entry[], language: string): number[] {
  const locations = new Map<string, number[]>();
  entries.forEach(({ item }, at) => {
    const indexes = locations.get(item.location);
    if (indexes) indexes.push(at);
    else locations.set(item.location, [at]);
  });
  const { compare } = new Intl.Collator(language, { numeric: true });
  return [...locations]
    .sort(([one], [other]) => compare(one, other))
    .flatMap(([, indexes]) =>
      byShelf(indexes, (at) => entries[at]?.item.callNumber ?? "", language),
    );
}

/** Makes the ordering of one open list: what needs attention, then what waits, then the entries. */
export function lineOrder(): (
  contents: ListContents,
  order: ListView["order"],
  language: string,
) => Line[] {
  const indexesOf = whileInPlace(shelfIndexes);
  return (contents, order, language) => {
    const entries = contents.entries.all;
    const ordered =
      order === "scan"
        ? entries
        : indexesOf(entries, language)
            .map((at) => entries[at])
            .filter((entry) => entry !== undefined);
    return unsettledLines(contents).concat(ordered.map(entryLine));
  };
}

export type ShelfMarks = ReadonlyMap<string, ShelfMark>;

/** Makes the marking of one open list's books that must move. */
export function shelfMarking(): Placing<ShelfMarks> {
  return whileInPlace((entries, language, shelfPass) =>
    shelfMarks({ shelfPass }, entries, language),
  );
}
