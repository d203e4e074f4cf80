import { writeFileSync } from "node:fs";
import { toSVG } from "bwip-js/node";
import { DEMO_ITEM_SAMPLES, DEMO_PATRON_SAMPLES } from "@/library/demo/demo-samples";

const OUTPUT = "public/demo-labels.html";

const CODABAR = { name: "Codabar", bcid: "rationalizedCodabar" };
const CODE_39 = { name: "Code 39", bcid: "code39" };
const CODE_128 = { name: "Code 128", bcid: "code128" };

const STYLE = `
body { margin: 12mm; font: 10pt sans-serif; color: #000; background: #fff }
section { display: grid; grid-template-columns: repeat(auto-fill, minmax(80mm, 1fr)); gap: 14mm 8mm }
figure { margin: 0; padding: 3mm 7mm; border: 1px dashed #999; text-align: center; break-inside: avoid }
figcaption { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
svg { display: block; max-width: 100%; height: 14mm; margin: 2mm auto }
h2 { margin-top: 10mm; break-after: avoid }
@media print { body { margin: 0 } }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function figure({ barcode, label }: { barcode: string; label: string }, index: number): string {
  const turn = [CODABAR, CODE_39, CODE_128][index % 3] ?? CODE_128;
  // Codabar has no letters but its start and stop.
  const { name, bcid } = turn === CODABAR && /\D/.test(barcode) ? CODE_39 : turn;
  const text = bcid === CODABAR.bcid ? `A${barcode}B` : barcode;
  const bars = toSVG({ bcid, text, height: 14, scale: 1 })
    .replace("<svg", '<svg aria-hidden="true" preserveAspectRatio="none"')
    .replaceAll("\n", "");
  const caption = `<figcaption>${escapeHtml(label)}</figcaption>`;
  return `<figure>${caption}${bars}<code>${barcode}</code> · ${name}</figure>`;
}

writeFileSync(
  OUTPUT,
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Demo library labels</title>
<style>${STYLE}
</style>
<h1>Demo library labels</h1>
<p>Print this sheet, or scan it from a screen. The camera reads every label that it sees, so hold it close to one.</p>
<h2>Items</h2>
<section>
${DEMO_ITEM_SAMPLES.map(figure).join("\n")}
</section>
<h2>Patron cards</h2>
<section>
${DEMO_PATRON_SAMPLES.map(figure).join("\n")}
</section>
</html>
`,
);
console.log(`Wrote ${OUTPUT}`);
