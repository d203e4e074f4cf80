import fc from "fast-check";
import { expect, it } from "vitest";
import { KeyedText } from "@/scanning/keyed-text";

type Platform = "ios" | "android" | "web";

/** A field whose clearing sends no change. Only Android reports that it moved the cursor. */
function fieldOn(platform: Platform) {
  const keyed = new KeyedText(platform !== "web");
  let text = "";
  return {
    keyed,
    type(keys: Iterable<string>, from = 0, msPerKey = 0) {
      let now = from;
      for (const key of keys) {
        text += key;
        keyed.changed(text, (now += msPerKey));
        keyed.cursorMoved(text.length);
      }
    },
    end(now = 0, cleared = true) {
      const taken = keyed.take(text, now);
      if (cleared) text = "";
      if (cleared && platform === "android") keyed.cursorMoved(0);
      return taken;
    },
  };
}

it.each<Platform>(["ios", "android"])("keeps barcodes apart on %s, cleared or not", (platform) => {
  // With so few characters, barcodes often repeat or begin with one another.
  const scans = fc.array(fc.tuple(fc.stringMatching(/^[01]{2,4}$/), fc.boolean()));
  fc.assert(
    fc.property(scans, (burst) => {
      const field = fieldOn(platform);
      for (const [barcode, cleared] of burst) {
        field.type(barcode);
        expect(field.end(0, cleared)).toBe(barcode);
      }
    }),
    { seed: 1 },
  );
});

it.each<Platform>(["ios", "android", "web"])("takes one pasted twice on %s", (platform) => {
  const field = fieldOn(platform);
  for (const now of [0, 1000]) {
    field.type(["T51840"]);
    expect(field.end(now)).toBe("T51840");
  }
});

it.each<Platform>(["android", "web"])("takes a longer one that comes whole on %s", (platform) => {
  const field = fieldOn(platform);
  field.type(["T518"]);
  field.end();
  field.type(["T51840"]);
  expect(field.end()).toBe("T51840");
});

it.each([true, false])("ignores a second ending, but not a later empty entry", (cleared) => {
  const field = fieldOn("ios");
  field.type("451");
  expect(field.end(0, cleared)).toBe("451");
  expect(field.end(20, cleared)).toBeNull();
  expect(field.end(1000, cleared)).toBe("");
});

it("takes what was typed since the last barcode when a button ends it", () => {
  const field = fieldOn("ios");
  field.type("451");
  field.end(0, false);
  expect(field.keyed.hasText).toBe(false);
  field.type("77");
  expect(field.keyed.hasText).toBe(true);
  expect(field.keyed.take(undefined, 1000)).toBe("77");
});

it.each<Platform>(["ios", "android", "web"])("keeps old keys out of a burst on %s", (platform) => {
  const field = fieldOn(platform);
  field.type("451");
  field.end(0, platform !== "ios");
  field.type("39", 2000, 10);
  field.type("39157000004419", 5000, 10);
  expect(field.end(5150)).toBe("39157000004419");
});

it.each([
  ["304253072042W", 100],
  ["39157000004419", 400],
])("keeps old keys out of %s from a scanner that takes %i ms a key", (label, pace) => {
  const field = fieldOn("web");
  field.type("39", 0, 10);
  field.type(label, 3000, pace);
  expect(field.end(3000 + label.length * pace)).toBe(label);
});

it("keeps all of a library label that a quick hand typed in two goes", () => {
  const field = fieldOn("web");
  field.type("3915", 0, 100);
  field.type("7000004427", 3000, 100);
  expect(field.end(4000)).toBe("39157000004427");
});

it("keeps all of a barcode that is typed by hand, with a pause to read the label", () => {
  const field = fieldOn("web");
  field.type("39157000", 0, 200);
  field.type("004419", 5000, 130);
  expect(field.end(5900)).toBe("39157000004419");
});
