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
    type(keys: Iterable<string>) {
      for (const key of keys) {
        text += key;
        keyed.changed(text);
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
