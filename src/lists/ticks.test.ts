import fc from "fast-check";
import { expect, it } from "vitest";
import { Ticks } from "@/lists/ticks";
import { entryAt } from "../../tests/support/entries";

const PLACES = [0, 1, 2, 3, 4, 5];

function entries() {
  return PLACES.map((position) => entryAt(position));
}

it("keeps each tick with its entry, whatever is toggled, added or changed meanwhile", () => {
  const step = fc.oneof(fc.constantFrom("all", "refresh", ...PLACES), fc.subarray(PLACES));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [whole, ticks] = [entries(), new Ticks()];
      const expected = new Set();
      for (const taken of steps) {
        if (taken === "refresh") {
          whole = entries();
        } else if (typeof taken === "number") {
          ticks = ticks.toggling(whole[taken]);
          if (!expected.delete(taken)) expected.add(taken);
        } else {
          const shown = taken === "all" ? whole : taken.map((place) => whole[place]);
          ticks = ticks.adding(shown);
          for (const { position } of shown) expected.add(position);
        }
        const ticked = whole.filter(({ position }) => expected.has(position));
        expect(ticks.among(whole).map((entry) => whole.indexOf(entry))).toEqual(
          ticked.map(({ position }) => position),
        );
        expect(whole.filter((entry) => ticks.has(entry))).toEqual(ticked);
      }
    }),
    { seed: 1 },
  );
});

it("does not tick an entry that arrives after all were ticked", () => {
  const whole = entries();
  const before = whole.slice(1);
  expect(new Ticks().adding(before).among(whole)).toEqual(before);
});
