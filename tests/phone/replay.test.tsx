import { writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { Platform } from "react-native";
import { useSession } from "@/carrel/session";
import { hasRightCheckDigit } from "@/catalog/barcode";
import { NAMED, NAMED_RECORDS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { ReadGate } from "@/scanning/read-gate";
import { newList, openDemo, pass, restart } from "./support/app";
import { looks, play, READERS } from "./support/stream";

/** Neighbours on a shelf differ in few digits, which makes their cut reads alike. */
function label(n) {
  const symbology = ["codabar", "code39", "code128"][n % 3];
  const checked = generatedBarcode(n);
  if (n % 4 < 2) return { symbology, text: checked };
  if (n % 4 === 2) return { symbology, text: checked.slice(0, 13) + ((+checked[13] + 1) % 10) };
  return { symbology, text: `${symbology === "codabar" ? "00" : "T"}${62480 + n}` };
}

const LABELS = Array.from({ length: 60 }, (_, n) => label(n));
const TEXTS = LABELS.map(({ text }) => text);

// The demo gets a record for each label that has no right check digit.
for (const [n, text] of TEXTS.entries()) {
  if (hasRightCheckDigit(text)) continue;
  NAMED_RECORDS.push({ ...NAMED.plain, id: String(4_200_000 + n), barcode: text });
}

const CUT = fc.record({ slot: fc.nat(59), from: fc.nat(5), lost: fc.nat(2), tail: fc.boolean() });
/** For each label, one for each of up to two readers. */
const CUTS = fc.sample(fc.noBias(fc.tuple(CUT, CUT)), { seed: 1, numRuns: LABELS.length });

function cutText(text, { from, lost, tail }) {
  return tail ? text.slice(0, -1 - lost) : text.slice(0, from) + text.slice(from + 1 + lost);
}

/**
 * What the readers report of the row. Each cuts one of its reads of a label, at any position; with
 * fewer than four reads, each has a chance of one in four. Code 128's check character stops cuts.
 * With every fifth label, one from the shelf above lies outside the preview, and is found first.
 */
function film(readers, shownMs) {
  const frames = looks(readers, LABELS.length * shownMs);
  return LABELS.flatMap((whole, n) => {
    const own = frames.filter(({ at }) => Math.floor(at / shownMs) === n);
    const above = { symbology: "codabar", text: generatedBarcode(100 + n), outside: true };
    return own.map((frame) => {
      const { reader, at } = frame;
      const reads = own.filter((other) => other.reader === reader);
      const cut = CUTS[n][readers.indexOf(reader)];
      const position = reads.indexOf(frame);
      const isCut =
        whole.symbology !== "code128" && position === cut.slot % Math.max(4, reads.length);
      const seen = isCut ? { ...whole, text: cutText(whole.text, cut) } : whole;
      const events = reader.events(n % 5 === 4 ? [above, seen] : [seen]);
      const reported = isCut && events.some(({ data }) => data.includes(seen.text));
      return { at, events, cut: reported, cutFirst: reported && position === 0 };
    });
  });
}

async function listedBarcodes(name) {
  const { lists, database } = useSession.getState().carrel;
  const { id } = lists.lists.saved.all.find((list) => list.name === name);
  const entries = await database.transact((transaction) => transaction.read(lists.entries(id)));
  return entries.all.map(({ item }) => item.barcode);
}

async function replay(build, shownMs) {
  await newList(build);
  const frames = film(READERS[build], shownMs);
  const admit = jest.spyOn(ReadGate.prototype, "admit");
  await play(frames, LABELS.length * shownMs);
  await pass(1000);
  const scans = admit.mock.results.map(({ value }) => value).filter(Boolean);
  admit.mockRestore();

  const barcodes = await listedBarcodes(build);
  const inOrder = TEXTS.filter((text) => barcodes.includes(text));
  expect(barcodes).toEqual(inOrder);
  return {
    listed: inOrder.length,
    wrongOrTwice: scans.length - inOrder.length,
    cut: frames.filter((frame) => frame.cut).length,
    cutFirst: frames.filter((frame) => frame.cutFirst).length,
  };
}

/** Of 60, patched. An Android phone looks at a label that shows for 125 ms only once or twice. */
const AT_LEAST = Platform.select({
  ios: { 400: 60, 250: 60, 125: 59 },
  android: { 400: 60, 250: 59, 125: 40 },
});

test.each([400, 250, 125])(
  "60 labels shown for %i ms each, cut reads among them, are listed once and in order",
  async (shownMs) => {
    await openDemo();
    const patched = await replay("patched", shownMs);
    await restart();
    const unpatched = await replay("unpatched", shownMs);

    const folder = process.env.REPLAY_COUNTS;
    const counts = JSON.stringify({ labels: LABELS.length, patched, unpatched });
    if (folder) writeFileSync(join(folder, `${Platform.OS}-${shownMs}.json`), counts);

    expect(patched.listed).toBeGreaterThanOrEqual(AT_LEAST[shownMs]);
    expect(unpatched.listed).toBeGreaterThan(LABELS.length / 3);
    const gain = Platform.OS === "ios" && shownMs === 125 ? 1.5 : 1;
    expect(patched.listed).toBeGreaterThanOrEqual(gain * unpatched.listed);
    expect([patched.wrongOrTwice, unpatched.wrongOrTwice]).toEqual([0, 0]);
    expect(patched.cutFirst).toBeGreaterThan(0);
    expect(patched.cut).toBeGreaterThan(patched.cutFirst);
  },
);
