import fc from "fast-check";
import { expect, it } from "vitest";
import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import { barcodeOf, unsettledLines } from "@/lists/lines";
import { openPhone, spelt } from "./support/phone";
import { rest } from "./support/rest";
import { openScanner } from "./support/scanner";

const LABELS = [
  ...Array.from({ length: 14 }, (_, n) => generatedBarcode(n)),
  NAMED.sharedFirst.barcode,
  "NOPE1",
  "NOPE2",
  PATRONS.clear.barcode,
];
const DEEDS = "scan scan scan scan scan star undo restore tap choose leave outage mend full".split(
  " ",
);

/** `pause` is how far the app gets before the next deed, in promise turns. */
const deeds = fc.array(
  fc.record({
    deed: fc.constantFrom(...DEEDS),
    pick: fc.noBias(fc.nat(999)),
    pause: fc.oneof(fc.nat(10), fc.noBias(fc.nat(400))),
  }),
  { minLength: 30, maxLength: 60 },
);

it("ends every scan as an entry, a verdict that was shown, or something that needs attention", async () => {
  const property = fc.asyncProperty(deeds, async (steps) => {
    const phone = await openPhone();
    const list = await phone.listOf("Cart");
    const { session, hand, view, leave, comeBack } = await openScanner(phone, list);
    const scanned = new Set<string>();
    const undoPressed = new Set<string>();
    const starPressed = new Set<string>();
    const shown = new Set<string>();
    session.state.subscribe(({ hand: card, latest }) => {
      for (const one of [card, ...latest])
        shown.add(`${one?.problem?.code ?? one?.verdict} ${one?.barcode}`);
    });

    const presses: Promise<unknown>[] = [];
    for (const { deed, pick, pause } of steps) {
      const card = hand();
      const label = LABELS[pick % LABELS.length];
      if (deed === "scan") {
        scanned.add(label);
        presses.push(
          session.scan(spelt(pick % 3 || label.startsWith("NOPE") ? label : `A${label}B`)),
        );
      } else if (deed === "star" && card) {
        starPressed.add(card.barcode);
        presses.push(session.setStar(card.id, true));
      } else if (deed === "undo" && card) {
        undoPressed.add(card.barcode);
        presses.push(session.undo(card.id));
      } else if (deed === "restore" && card) presses.push(session.restore(card.id));
      else if (deed === "tap" && view().latest.length > 0)
        session.recall(view().latest[pick % view().latest.length].id);
      else if (deed === "choose" && card?.choices.length)
        presses.push(session.choose(card.id, card.choices[pick % 2]));
      else if (deed === "leave") {
        leave();
        comeBack();
      } else if (deed === "outage") phone.conditions.reachable = false;
      else if (deed === "full") phone.disk.failAfter(pick % 8);
      else if (deed === "mend") void phone.reconnect();
      presses.at(-1)?.catch(() => {});
      for (let turn = 0; turn < pause; turn += 1) await Promise.resolve();
    }
    await Promise.allSettled(presses);
    phone.disk.recover();
    await phone.reconnect();
    await rest();

    const contents = await phone.contents(list);
    const entries = contents.entries.all;
    const kept = [
      ...entries.map(({ item }) => item.barcode),
      ...unsettledLines(contents).map(barcodeOf),
    ];
    const unsaved = phone.scanning.state.getState().unsaved.flatMap(({ spellings }) => spellings);
    expect(contents.waiting).toEqual([]);
    expect(new Set(entries.map(({ item }) => item.id)).size).toBe(entries.length);
    expect(new Set(contents.strays.all.map(({ barcode }) => barcode)).size).toBe(
      contents.strays.size,
    );
    expect(phone.disk.text()).not.toContain(PATRONS.clear.barcode);
    for (const label of scanned) {
      if (label === PATRONS.clear.barcode) {
        expect(
          shown.has("patronCard ") || shown.has("patronCardUnchecked "),
          "a card's refusal",
        ).toBe(true);
      } else if (!kept.includes(label) && !unsaved.includes(label)) {
        expect([undoPressed.has(label), shown.has(`removed ${label}`)], label).toEqual([
          true,
          true,
        ]);
      }
    }
    for (const { item } of entries.filter(({ starred }) => starred))
      expect(starPressed).toContain(item.barcode);
    await phone.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
