import { createStore } from "zustand/vanilla";
import type { Spellings } from "@/catalog/barcode";
import type { Item } from "@/catalog/item";
import { beginAction, failed, withAction, type Action } from "@/circulation/action";
import { identifyItem } from "@/circulation/identify";
import type { LibraryApi } from "@/library/library-api";

/** Never throws, and never tries twice: a repeated check-in could end a new loan. */
export async function checkInItem(
  library: LibraryApi,
  item: Item,
): Promise<Pick<Action, "item" | "outcome">> {
  try {
    const { item: after, routing } = await library.checkIn(item);
    return { item: after, outcome: { kind: "checkedIn", routing } };
  } catch (error) {
    return { item, outcome: failed(error) };
  }
}

export class CheckInSession {
  /** Newest first. */
  readonly state = createStore<{ log: Action[] }>(() => ({ log: [] }));

  constructor(private readonly library: LibraryApi) {}

  async scan(spellings: Spellings): Promise<Action> {
    const begun = beginAction(spellings);
    this.state.setState(({ log }) => ({ log: [begun, ...log] }));
    const result = await identifyItem(this.library, spellings).then(
      (item) => checkInItem(this.library, item),
      (error: unknown) => ({ outcome: failed(error) }),
    );
    const action = { ...begun, ...result };
    this.state.setState(({ log }) => ({ log: withAction(log, action) }));
    return action;
  }
}
