import { mkdir } from "node:fs/promises";
import { chromium, expect } from "@playwright/test";
import { chromiumPath, QUIET_FLAGS } from "../scripts/chromium";
import { serveBuild } from "../scripts/static-host";
import { NAMED } from "../src/library/demo/demo-records";
import { byId, goBack, newList, openDemo, PHONE, press, rowOf, scan, tap } from "./support/app";
import { filmFlags, makeFilm, UPRIGHT } from "./support/film";
import { doubleText, tour } from "./support/tour";

const FILM = ".scratch/screenshots.mjpeg";
const SETTLE_MS = 350;

async function launch(label) {
  await mkdir(".scratch", { recursive: true });
  await makeFilm(FILM, [{ ms: 300, label, tilt: 3 }], UPRIGHT);
  return chromium.launch({
    executablePath: chromiumPath(),
    args: [...QUIET_FLAGS, ...filmFlags(FILM)],
  });
}

async function shoot(page, path) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
}

async function forReadme(url) {
  const browser = await launch({ symbology: "codabar", text: NAMED.secondVolume.barcode });
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  await openDemo(page, url);
  await tap(page, "tile-lists");
  await tap(page, "import-open");
  await rowOf(page, "review-file-row", "Display: classics").click();
  await expect(byId(page, "find-items")).toBeVisible();
  await goBack(page);
  await newList(page, "Weeding, 2nd floor");
  await press(page, "Camera", "switch");
  const records = [
    NAMED.letteredBarcode,
    NAMED.plain,
    NAMED.missing,
    NAMED.second,
    NAMED.onLoan,
    NAMED.billed,
    NAMED.firstVolume,
  ];
  await scan(page, ...records.map(({ barcode }) => barcode));
  await press(page, `Star ${NAMED.firstVolume.title}`);
  await page.context().grantPermissions(["camera"]);
  await press(page, "Camera", "switch");
  await expect(byId(page, "scan-count")).toHaveText(String(records.length + 1));
  await byId(page, "barcode-field").focus();
  await shoot(page, "docs/images/scanner.png");
  await goBack(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await shoot(page, "docs/images/list.png");
  await goBack(page);
  await goBack(page);
  await page.emulateMedia({ colorScheme: "light" });
  await shoot(page, "docs/images/home.png");
  await browser.close();
}

/** A look is written as `fi-360-dark`, with `-large` for text at 200%. */
async function everyScreen(url, looks) {
  // The camera is shown an ISBN, which it leaves alone.
  const browser = await launch({ symbology: "ean", text: "9780140013993" });
  for (const look of looks) {
    const [locale, width, colorScheme, large] = look.split("-");
    const viewport = { width: Number(width), height: width === "360" ? 640 : 844 };
    const page = await browser.newPage({
      ...PHONE,
      locale,
      viewport,
      colorScheme,
      permissions: ["camera"],
    });
    if (large) await doubleText(page);
    let count = 0;
    await tour(page, url, locale, (name) => {
      count += 1;
      return shoot(page, `.scratch/screens/${look}/${String(count).padStart(2, "0")}-${name}.png`);
    });
    await page.close();
  }
  await browser.close();
}

async function main(looks) {
  const host = await serveBuild();
  await (looks.length > 0 ? everyScreen(host.url, looks) : forReadme(host.url));
  host.close();
}

void main(process.argv.slice(2));
