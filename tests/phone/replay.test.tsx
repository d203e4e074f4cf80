import { writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { Platform } from "react-native";
import { hasRightCheckDigit } from "@/catalog/barcode";
import { NAMED, NAMED_RECORDS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { useSession } from "@/carrel/session";
import { find, newList, openDemo, pass } from "./support/app";
import { device } from "./support/device";
import { frame, phone } from "./support/stream";

const SHOWN_MS = 400;

/** Neighbours on a shelf differ in few digits, which makes their cut reads alike. */
function label(n) {
  const symbology = ["codabar", "code39", "code128"][n % 3];
  const checked = generatedBarcode(n);
  if (n % 4 < 2) return { symbology, text: checked };
  if (n % 4 === 2) return { symbology, text: checked.slice(0, 13) + ((+checked[13] + 1) % 10) };
  return { symbology, text: `${symbology === "codabar" ? "00" : "T"}${62480 + n}` };
}

const LABELS = Array.from({ length: 60 }, (_, n) => label(n));

// The demo gets a record for each label that has no right check digit.
for (const [n, { text }] of LABELS.entries()) {
  if (hasRightCheckDigit(text)) continue;
  NAMED_RECORDS.push({ ...NAMED.plain, id: String(4_200_000 + n), barcode: text });
}

/**
 * Each frame of a row of labels. A label loses characters in its first or last frame, as it enters
 * or leaves, but keeps the two whole reads that it may need. Code 128's check character stops cuts.
 */
function film() {
  const cut = fc.record({
    entering: fc.boolean(),
    at: fc.nat(5),
    lost: fc.nat(2),
    tail: fc.boolean(),
  });
  const cuts = fc.sample(fc.noBias(cut), { seed: 1, numRuns: LABELS.length });
  let now = 0;
  return LABELS.flatMap(({ symbology, text }, n) => {
    const frameMs = phone.frameMs(symbology);
    const frames = [];
    for (; now < (n + 1) * SHOWN_MS; now += frameMs) frames.push({ symbology, text, frameMs });
    if (symbology !== "code128" && frames.length > (hasRightCheckDigit(text) ? 1 : 2)) {
      const { entering, at, lost, tail } = cuts[n];
      const part = tail ? text.slice(0, -1 - lost) : text.slice(0, at) + text.slice(at + 1 + lost);
      Object.assign(frames.at(entering ? 0 : -1), { text: part, isCut: true });
    }
    return frames;
  });
}

function beeps() {
  return device.sounds.filter((sound) => sound === "read").length;
}

async function listedBarcodes() {
  const { lists, database } = useSession.getState().carrel;
  const [{ id }] = lists.lists.saved.all;
  const entries = await database.transact((transaction) => transaction.read(lists.entries(id)));
  return entries.all.map(({ item }) => item.barcode);
}

test("a row of 60 labels, cut reads among them, is listed once each and in order", async () => {
  await openDemo();
  await newList("Shelf");

  const frames = film();
  const onFirstEvent = new Map();
  for (const { symbology, text, frameMs } of frames) {
    const before = beeps();
    await frame(symbology, text);
    if (hasRightCheckDigit(text) && !onFirstEvent.has(text)) {
      onFirstEvent.set(text, beeps() > before);
    }
    await pass(frameMs);
  }
  await pass(1000);

  const texts = LABELS.map(({ text }) => text);
  const barcodes = await listedBarcodes();
  const listed = texts.filter((text) => barcodes.includes(text)).length;
  const counts = {
    labels: texts.length,
    events: frames.length,
    cut: frames.filter(({ isCut }) => isCut).length,
    listed,
    wrongOrTwice: beeps() - listed,
    checked: onFirstEvent.size,
    onFirstEvent: [...onFirstEvent.values()].filter(Boolean).length,
  };
  const folder = process.env.REPLAY_COUNTS;
  if (folder) writeFileSync(join(folder, `${Platform.OS}.json`), JSON.stringify(counts));

  expect(barcodes).toEqual(texts);
  expect(await find("scan-count")).toHaveTextContent("60");
  expect(counts).toMatchObject({ wrongOrTwice: 0, checked: 30, onFirstEvent: 30 });
  expect(counts.cut).toBeGreaterThan(20);
});
