import { NAMED } from "@/library/demo/demo-records";
import { generatedBarcode } from "@/library/demo/generated-records";
import {
  barcodesOf,
  byId,
  byText,
  expectCard,
  goBack,
  newList,
  openDemo,
  PHONE,
  press,
  scan,
  tap,
} from "./support/app";
import { filmFlags, makeFilm, UPRIGHT } from "./support/film";
import { test as base, expect } from "./support/test";

/** Each test has a browser of its own, whose camera shows its film. With no film it has no camera. */
const test = base.extend({
  async context({ playwright, launchOptions, baseURL }, provide, info) {
    const args = [...launchOptions.args, ...filmFlags(info.outputPath("film.mjpeg"))];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await provide(await browser.newContext({ ...PHONE, baseURL, permissions: ["camera"] }));
    await browser.close();
  },
});

function film(...shots) {
  return makeFilm(test.info().outputPath("film.mjpeg"), shots);
}

function uprightFilm(...shots) {
  return makeFilm(test.info().outputPath("film.mjpeg"), shots, UPRIGHT);
}

const CODABAR = { symbology: "codabar", text: generatedBarcode(1) };
const CODE_39 = { symbology: "code39", text: "T51840" };
const CODE_128 = { symbology: "code128", text: generatedBarcode(3) };
const ISBN = { symbology: "ean", text: "9780140013993" };

async function openScanner(page) {
  await openDemo(page);
  await newList(page, "Stacks");
}

async function keepFilming(page, seconds) {
  const video = page.locator("video");
  const start = await video.evaluate((element) => element.currentTime);
  await expect
    .poll(() => video.evaluate((element) => element.currentTime))
    .toBeGreaterThan(start + seconds);
}

async function expectTypingWorks(page) {
  await scan(page, generatedBarcode(9));
  await expect(byId(page, "scan-count")).toHaveText("1");
}

/** Returns a function that gives the state of every camera track that the page has opened. */
async function watchTracks(page) {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      window.tracks.push(...stream.getTracks());
      await window.slowStart;
      return stream;
    };
  });
  return () => page.evaluate(() => window.tracks.map((track) => track.readyState));
}

test("check 2: Scanning into a list, through the camera", async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on("request", (request) => origins.add(new URL(request.url()).origin));
  const labels = [CODABAR, CODE_39, CODE_128].map((label) => ({ label, ms: 1000 }));
  await film({ ms: 2000 }, ...labels, { ms: 1000 }, { label: CODABAR, ms: 5000 });
  await openScanner(page);

  await expect(byId(page, "scan-count")).toHaveText("3");
  await expect(byId(page, "scan-result")).toContainText("Already in list");
  await goBack(page);
  await expect(byId(page, "entry-row")).toHaveCount(3);
  for (const { label } of labels) {
    await expect(byId(page, "entry-row").filter({ hasText: label.text })).toHaveCount(1);
  }
  expect([...origins]).toEqual([baseURL]);
});

test("a label held in view is one scan", async ({ page }) => {
  await film({ label: CODE_39, ms: 1000 });
  await openScanner(page);
  await expect(byId(page, "scan-count")).toHaveText("1");
  await keepFilming(page, 3);
  await expect(byId(page, "scan-result")).toContainText("Added");
  await expect(byId(page, "scan-row")).toHaveCount(1);
});

test("tilted labels are read at the preview's sides", async ({ page }) => {
  await film(
    { label: CODABAR, ms: 700, tilt: 25, at: { x: 0, y: 0.3 } },
    { label: CODE_39, ms: 700, tilt: -45, at: { x: 1, y: 0.7 } },
    { label: CODE_128, ms: 700, tilt: 38, at: { x: 1, y: 0.3 } },
  );
  await openScanner(page);
  await expect(byId(page, "scan-count")).toHaveText("3");
});

for (const [device, viewport] of Object.entries({
  "a small phone": { width: 360, height: 640 },
  "a tablet on its side": { width: 1024, height: 768 },
})) {
  test(`on ${device} the picture's middle fills the preview, and only that is scanned`, async ({
    page,
  }) => {
    const above = { symbology: "code128", text: generatedBarcode(4) };
    const below = { symbology: "codabar", text: generatedBarcode(5) };
    await uprightFilm(
      { label: above, ms: 500, at: { x: 0.5, y: 0.1 } },
      { label: CODABAR, ms: 500 },
      { label: below, ms: 500, at: { x: 0.5, y: 0.9 } },
      { label: CODE_128, ms: 500, tilt: 40 },
    );
    await page.setViewportSize(viewport);
    await openScanner(page);
    await expect(byId(page, "scan-count")).toHaveText("2");

    const video = page.locator("video");
    expect(await video.evaluate((each) => [each.videoWidth, each.videoHeight])).toEqual([
      720, 1280,
    ]);
    await expect(video).toHaveCSS("object-fit", "cover");
    const { width } = await video.boundingBox();
    expect(width).toBeGreaterThanOrEqual(Math.min(viewport.width, 720) - 32);

    await keepFilming(page, 2);
    await goBack(page);
    await expect(byId(page, "entry-row")).toHaveCount(2);
    for (const { text } of [CODABAR, CODE_128]) {
      await expect(byId(page, "entry-row").filter({ hasText: text })).toHaveCount(1);
    }
  });
}

test("Find items and the shelf check are one pass along the shelf", async ({ page, context }) => {
  const { shelfFirst, shelfSecond, shelfThird, plain } = NAMED;
  const shelf = [shelfFirst, plain, shelfThird, shelfSecond].map(({ barcode }) => ({
    label: { symbology: "codabar", text: barcode },
    ms: 700,
  }));
  await uprightFilm({ ms: 2000 }, ...shelf, { ms: 10_000 });
  await context.clearPermissions();
  await openScanner(page);
  await scan(page, ...barcodesOf(shelfSecond, shelfThird, shelfFirst));
  await expect(byId(page, "scan-count")).toHaveText("3");
  await tap(page, "shelf-check");
  await goBack(page);
  await context.grantPermissions(["camera"]);
  await tap(page, "find-items");

  const verdict = `Found, 3 of 3 · MisplacedFiles before ${shelfThird.callNumber}`;
  await expectCard(page, verdict, shelfSecond);
  await expect(byId(page, "scan-note")).toHaveText(`${plain.barcode}Not on this list`);
  await expect(byId(page, "scan-count")).toHaveText("3");
  await tap(page, "scan-done");
  await expect(byId(page, "entry-row").filter({ hasText: "Goes after" })).toContainText(
    shelfSecond.title,
  );
});

test("labels are read in a browser that cannot stream frames to a worker", async ({ page }) => {
  await film({ label: CODABAR, ms: 700 }, { label: CODE_39, ms: 700 });
  await page.addInitScript(() => delete window.MediaStreamTrackProcessor);
  await openScanner(page);
  await expect(byId(page, "scan-count")).toHaveText("2");
  await goBack(page);
  await expect(byId(page, "entry-row")).toHaveCount(2);
});

test("an ISBN adds nothing until EAN/UPC is switched on", async ({ page }) => {
  await film({ label: ISBN, ms: 500 }, { label: CODABAR, ms: 500 });
  await openScanner(page);
  await expect(byId(page, "scan-count")).toHaveText("1");
  await keepFilming(page, 2);
  await expect(byId(page, "scan-row")).toHaveCount(1);

  await page.goto("/");
  await byId(page, "tile-settings").click();
  await press(page, "EAN/UPC", "switch");
  await goBack(page);
  await newList(page, "With ISBNs");
  await expect(byId(page, "scan-row").filter({ hasText: ISBN.text })).toContainText("an ISBN");
});

test("with the camera refused typing works, and allowing it starts it", async ({
  page,
  context,
}) => {
  await film({ label: CODABAR, ms: 1000 });
  await context.clearPermissions();
  await openScanner(page);
  await expect(byText(page, /may not use the camera/)).toBeVisible();
  await expectTypingWorks(page);

  await context.grantPermissions(["camera"]);
  await expect(byId(page, "scan-count")).toHaveText("2");
});

test("with no camera the scanner says so, and typing works", async ({ page }) => {
  await openScanner(page);
  await expect(byText(page, /No camera was found/)).toBeVisible();
  await expectTypingWorks(page);
});

for (const part of ["*.wasm", "decoder-worker*"]) {
  test(`a decoder whose ${part} does not load is shown, and can be tried again`, async ({
    page,
    context,
  }) => {
    await film({ label: CODABAR, ms: 1000 });
    const tracks = await watchTracks(page);
    await context.route(`**/${part}`, (route) => route.abort());
    await openScanner(page);
    await expect(byText(page, /The camera did not start/)).toBeVisible();
    await expect.poll(tracks).toEqual(["ended"]);

    await context.unrouteAll();
    await press(page, "Retry");
    await expect(byId(page, "scan-count")).toHaveText("1");
  });
}

test("a camera that is unplugged is shown as failed", async ({ page }) => {
  await film({ label: CODABAR, ms: 1000 });
  await watchTracks(page);
  await openScanner(page);
  await expect(byId(page, "scan-count")).toHaveText("1");
  await page.evaluate(() => window.tracks[0].dispatchEvent(new Event("ended")));
  await expect(byText(page, /The camera did not start/)).toBeVisible();
});

test("the camera stops when it is switched off and when the screen is left", async ({ page }) => {
  await film({ ms: 1000 });
  const tracks = await watchTracks(page);
  await openScanner(page);
  await expect.poll(tracks).toEqual(["live"]);
  await page.getByLabel("Camera", { exact: true }).click();
  await expect.poll(tracks).toEqual(["ended"]);
  await page.getByLabel("Camera", { exact: true }).click();
  await expect.poll(tracks).toEqual(["ended", "live"]);
  await goBack(page);
  await expect.poll(tracks).toEqual(["ended", "ended"]);
});

test("a camera that opens after the screen was left is stopped", async ({ page }) => {
  await film({ ms: 1000 });
  const tracks = await watchTracks(page);
  await openDemo(page);
  await page.evaluate(() => {
    window.slowStart = new Promise((resolve) => (window.finishStart = resolve));
  });
  await newList(page, "Stacks");
  await expect.poll(tracks).toEqual(["live"]);
  await goBack(page);
  await expect(byId(page, "scan-more")).toBeVisible();
  await page.evaluate(() => window.finishStart());
  await expect.poll(tracks).toEqual(["ended"]);
});
