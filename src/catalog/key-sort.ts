/** A pile this small is quicker to order one by one than to deal out. */
const HANDFUL = 32;
/** How many further characters each dealing goes by. */
const STRIDE = 2;
const SAMPLES = 4;

interface Pile {
  /** Indexes into the keys, rising. */
  places: number[];
  /** How many characters their keys are known to share. Null when the keys are equal. */
  shared: number | null;
}

/**
 * A stable sort by string keys that can stop between steps. As at a sorting desk, it deals the rows
 * into piles by the start of their keys, and then each pile again. On a phone's engine that is quicker
 * than comparing them.
 */
export class KeySort {
  /** Indexes into the keys, in order, as far as it has come. */
  readonly order: number[] = [];
  private readonly piles: Pile[];

  constructor(private readonly keys: readonly string[]) {
    this.piles = [{ places: keys.map((_, place) => place), shared: 0 }];
  }

  /** Goes on until it has handled about this many rows. Returns whether the order is complete. */
  advance(rows = Infinity): boolean {
    for (let left = rows; left > 0;) {
      const pile = this.piles.pop();
      if (!pile) return true;
      if (pile.shared === null) pile.places.forEach((place) => this.order.push(place));
      else if (pile.places.length <= HANDFUL) this.shelve(pile.places);
      else this.deal(pile.places, pile.shared);
      left -= pile.places.length;
    }
    return this.piles.length === 0;
  }

  private shelve(places: readonly number[]): void {
    const { keys, order } = this;
    const start = order.length;
    for (let next = 0; next < places.length; next += 1) {
      const place = places[next] ?? 0;
      const key = keys[place] ?? "";
      let low = start;
      for (let high = start + next; low < high;) {
        const middle = (low + high) >> 1;
        if ((keys[order[middle] ?? 0] ?? "") > key) high = middle;
        else low = middle + 1;
      }
      for (let at = start + next; at > low; at -= 1) order[at] = order[at - 1] ?? 0;
      order[low] = place;
    }
  }

  /** Dealing by a start that all keys share would be wasted. A wrong guess only makes more piles. */
  private likelyShared(places: readonly number[], shared: number): number {
    const { keys } = this;
    const first = keys[places[0] ?? 0] ?? "";
    let length = first.length;
    for (let sample = 1; sample <= SAMPLES; sample += 1) {
      const key = keys[places[Math.floor((sample * (places.length - 1)) / SAMPLES)] ?? 0] ?? "";
      let same = shared;
      while (same < length && key[same] === first[same]) same += 1;
      length = same;
    }
    return length;
  }

  private deal(places: readonly number[], shared: number): void {
    const { keys, piles } = this;
    const depth = this.likelyShared(places, shared) + STRIDE;
    const dealt = new Map<string, number[]>();
    for (let next = 0; next < places.length; next += 1) {
      const place = places[next] ?? 0;
      const start = (keys[place] ?? "").substring(0, depth);
      const pile = dealt.get(start);
      if (pile) pile.push(place);
      else dealt.set(start, [place]);
    }
    for (const start of Array.from(dealt.keys()).sort().reverse()) {
      piles.push({ places: dealt.get(start) ?? [], shared: start.length < depth ? null : depth });
    }
  }
}
