import type { Hunt } from "@/lists/purpose";
import type { Card } from "@/lists/verdict";

export interface ScanView {
  /** The book in hand. */
  hand: Card | null;
  /** Newest first. */
  latest: Card[];
  hunt: Hunt | null;
}

/** For two arrays, or two objects made with the same fields in the same order. */
function isAlike(one: object | null, other: object | null): boolean {
  if (!one || !other) return one === other;
  const [these, those] = [Object.values(one), Object.values(other)];
  return these.length === those.length && these.every((value, at) => value === those[at]);
}

function unlessAlike<Value extends object | null>(next: Value, before: Value): Value {
  return isAlike(next, before) ? before : next;
}

/** What says the same as before stays the same object, so that only what changed is drawn again. */
export function steadyView({ hand, latest, hunt }: ScanView, before: ScanView): ScanView {
  const known = [before.hand, ...before.latest];
  function steady(card: Card): Card {
    return known.find((old) => old?.id === card.id && isAlike(old, card)) ?? card;
  }
  const view = {
    hand: hand && steady(hand),
    latest: unlessAlike(latest.map(steady), before.latest),
    hunt: unlessAlike(hunt, before.hunt),
  };
  return unlessAlike(view, before);
}
