import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { beginAction, failed, type Action } from "@/circulation/action";
import { isLent } from "@/circulation/check-in-guard";
import { identifyItem, type Identified } from "@/circulation/identify";
import { Results } from "@/circulation/results";
import type { LibraryApi } from "@/library/library-api";

/** After this long, the same item again is a new errand, such as the end of its transit. */
const IN_A_ROW_MS = 10 * 60_000;

type Result = Pick<Action, "item" | "outcome">;

/** Never throws, and never tries twice: a repeated check-in could end a new loan. */
export async function checkInItem(
  library: LibraryApi,
  item: Item,
  barcode?: string,
): Promise<Result> {
  try {
    const { item: after, routing } = await library.checkIn(item, barcode);
    return { item: after, outcome: { kind: "checkedIn", routing } };
  } catch (error) {
    return { item, outcome: failed(error) };
  }
}

interface Turn {
  id: string;
  at: number;
  itemId: Promise<string | null>;
  result: Promise<Result>;
}

export class CheckInSession {
  readonly results = new Results();
  private last: Turn | null = null;

  constructor(private readonly library: LibraryApi) {}

  /** Scans run side by side. Only one of the same item as the last waits for that one's result. */
  async scan(spellings: Spellings): Promise<Action> {
    const begun = beginAction(spellings);
    const before = this.last && Date.now() - this.last.at < IN_A_ROW_MS ? this.last : null;
    const overlaps = this.results.log.some(
      ({ id, outcome }) => id === before?.id && outcome.kind === "pending",
    );
    this.results.put(begun);

    const identified = identifyItem(this.library, spellings);
    const result = identified.then(
      async (found) =>
        (before && (await this.repeatOf(before, found, overlaps))) ??
        checkInItem(this.library, found.item, found.barcode),
      (error: unknown) => ({ item: null, outcome: failed(error) }),
    );
    const itemId = identified.then(
      ({ item }) => item.id,
      () => null,
    );
    this.last = { id: begun.id, at: Date.now(), itemId, result };

    const action = { ...begun, ...(await result) };
    this.results.put(action);
    return action;
  }

  /** The last scan's result where it stands for this scan too. Its card then gives way to the new one. */
  private async repeatOf(
    before: Turn,
    { item }: Identified,
    overlaps: boolean,
  ): Promise<Result | null> {
    if ((await before.itemId) !== item.id) return null;
    const earlier = await before.result;
    const { outcome } = earlier;
    if (!overlaps) {
      // Staff saw a failure and try again, or the item has been lent again since.
      if (outcome.kind !== "checkedIn") return null;
      if (isLent(item) && outcome.routing.kind !== "stillOnLoan") return null;
    }
    this.results.drop(({ id }) => id === before.id);
    if (outcome.kind !== "checkedIn") return earlier;
    const located =
      outcome.routing.kind === "unread"
        ? await this.library.locate(item.id).catch(() => null)
        : null;
    return {
      item: located?.item ?? earlier.item,
      outcome: { kind: "checkedIn", routing: located?.routing ?? outcome.routing, repeated: true },
    };
  }
}
