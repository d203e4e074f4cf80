import { NAMED, PATRONS } from "@/library/demo/demo-records";
import { CREDENTIALS } from "../simulator/state";
import {
  barcodesOf,
  breakMethod,
  byId,
  byText,
  expectRows,
  expectText,
  goBack,
  listMenu,
  listOf,
  newList,
  openDemo,
  openList,
  openPaging,
  PHONE,
  press,
  restart,
  rowOf,
  scan,
  signIn,
  startInventory,
  storedValues,
  tap,
} from "./support/app";
import { filmFlags, makeFilm } from "./support/film";
import { expect, test } from "./support/test";

const { plain, second, third, onLoan, shelfFirst } = NAMED;
const { clear, owing, blocked } = PATRONS;
const PATRON_DATA = Object.values(PATRONS).flatMap(({ barcode, name }) => [barcode, name]);

const filmed = test.extend({
  async context({ playwright, launchOptions, baseURL }, provide, info) {
    const file = info.outputPath("film.mjpeg");
    await makeFilm(file, [{ ms: 1000, label: { symbology: "codabar", text: plain.barcode } }]);
    const args = [...launchOptions.args, ...filmFlags(file)];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await provide(await browser.newContext({ ...PHONE, baseURL, permissions: ["camera"] }));
    await browser.close();
  },
});

/** Everything that the page ever writes to IndexedDB, however soon it is deleted again. */
async function recordWrites(page) {
  const written = [];
  await page.exposeFunction("noteWrite", (text) => written.push(text));
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...values) {
      void window.noteWrite(JSON.stringify(values));
      return put.apply(this, values);
    };
  });
  return written;
}

function foundIn(stored, texts) {
  const all = JSON.stringify(stored);
  return texts.filter((text) => all.includes(text));
}

filmed(
  "the whole app calls no other origin, and stores no patron data or secret",
  async ({ page, context, baseURL, sierra }) => {
    test.slow();
    const allowed = [new URL(baseURL).origin, sierra.address];
    const requested = [];
    context.on("request", (request) => requested.push(new URL(request.url())));
    page.on("websocket", (socket) => requested.push(new URL(socket.url())));
    await context.route(
      (url) => !allowed.includes(url.origin),
      (route) => route.abort(),
    );
    const written = await recordWrites(page);

    await signIn(page, sierra);
    await tap(page, "tile-lists");
    await tap(page, "new-list");
    await byId(page, "name-field").fill("Stacks");
    await tap(page, "name-submit");
    await expectRows(page, "scan-row", [plain]);
    await press(page, "Camera", "switch");
    await goBack(page);
    await listMenu(page, "Send to system");
    await tap(page, "name-submit");
    await tap(page, "share-query");
    await press(page, "Close");
    await listMenu(page, "Email");
    await byId(page, "email-recipients").fill("desk@example.org");
    await tap(page, "email-submit");
    await tap(page, "save-csv");
    await press(page, "Close");
    await goBack(page);
    await tap(page, "import-open");
    await rowOf(page, "review-file-row", "Display: classics").click();
    await expect(byId(page, "list-count")).toHaveText("5 items");
    await restart(page);
    await openPaging(page);
    await rowOf(page, "paging-row", NAMED.pagedSingle).getByTestId("paging-check-in").click();
    await expectText(page, "Synced");
    await goBack(page);
    for (const [tile, records, sign] of [
      ["check-in", [onLoan], /^Shelve at/],
      ["count-use", [second], "In-library uses: 8"],
      ["check-out", [owing, third, blocked], /Whose turn is it/],
    ]) {
      await tap(page, `tile-${tile}`);
      await scan(page, ...barcodesOf(...records));
      await expectText(page, sign);
      await goBack(page);
    }
    await startInventory(page);
    await scan(page, shelfFirst.barcode);
    await goBack(page);
    await tap(page, "inventory-send");
    await tap(page, "confirm");
    await expectText(page, "Inventory dates sent: 1 of 1");
    await restart(page);
    await tap(page, "tile-settings");
    await expectText(page, sierra.baseUrl);

    const overNetwork = requested.filter(({ protocol }) => protocol !== "data:");
    expect(new Set(overNetwork.map(({ origin }) => origin))).toEqual(new Set(allowed));
    expect(overNetwork.some(({ pathname }) => pathname.endsWith(".wasm"))).toBe(true);
    const { key, secret, password } = CREDENTIALS;
    const tokens = sierra.requests.flatMap(
      ({ authorization }) => authorization?.split(" ")[1] ?? [],
    );
    const lasting = [written, await storedValues(page), await context.storageState()];
    expect(
      foundIn(lasting, [plain.title, ...PATRON_DATA, key, secret, password, ...tokens]),
    ).toEqual([plain.title]);
    const forThisTab = await page.evaluate(() => ({ ...sessionStorage }));
    expect(foundIn(forThisTab, [secret, password, ...PATRON_DATA])).toEqual([secret]);
  },
);

for (const target of ["a list", "Count Use"]) {
  test(`a patron's card that is scanned into ${target} by mistake is not kept`, async ({
    page,
  }) => {
    await openDemo(page);
    await (target === "a list" ? newList(page, "Stacks") : tap(page, "tile-count-use"));
    await scan(page, clear.barcode);
    await expectText(page, "That looks like a patron's card. It was not kept.");
    await expect.poll(async () => foundIn(await storedValues(page), PATRON_DATA)).toEqual([]);
  });
}

test.describe("Check Out", () => {
  test.beforeEach(async ({ page, sierra }) => {
    await page.clock.install();
    await signIn(page, sierra);
    await tap(page, "tile-check-out");
    await scan(page, ...barcodesOf(clear, plain));
    await expect(rowOf(page, "action-card", plain)).toContainText("Due");
  });

  test("lends nothing after an unknown barcode until staff choose the patron", async ({
    page,
    sierra,
  }) => {
    await scan(page, ...barcodesOf(owing, second));
    await expectText(page, "Not checked out. Choose the patron, then scan it again.");
    await press(page, "Next patron");
    await expect(byId(page, "patron")).toContainText(owing.name);
    await expectRows(page, "action-card", []);
    await scan(page, "39157999999990");
    await press(page, "Same patron");
    await scan(page, second.barcode);
    await expect(rowOf(page, "action-card", second)).toContainText("Due");
    expect(sierra.sent(/patrons\/checkout/).map(({ body }) => JSON.parse(body))).toEqual([
      { patronBarcode: clear.barcode, itemBarcode: plain.barcode, username: "stacks" },
      { patronBarcode: owing.barcode, itemBarcode: second.barcode, username: "stacks" },
    ]);
  });

  test("forgets the patron after two idle minutes", async ({ page, sierra }) => {
    await page.clock.fastForward("01:00");
    await scan(page, second.barcode);
    await expect(rowOf(page, "action-card", second)).toContainText("Due");
    await page.clock.fastForward("01:00");
    await expect(byId(page, "patron")).toContainText(clear.name);
    await page.clock.fastForward("01:00");
    await expectText(page, "Scan the patron's card.");
    await expect(page.getByText(clear.name)).toHaveCount(0);
    await scan(page, third.barcode);
    await expectText(page, "Patron not found");
    expect(sierra.item(third.barcode).status).toBe("available");
  });

  test("forgets the patron when the screen is left", async ({ page }) => {
    await goBack(page);
    await tap(page, "tile-check-out");
    await expectText(page, "Scan the patron's card.");
    await expect(page.getByText(clear.name)).toHaveCount(0);
  });
});

test("a second tab waits for the first, and then has its work", async ({ page, context }) => {
  await openDemo(page);
  await newList(page, "Stacks");
  const other = await context.newPage();
  await other.goto("/");
  await expectText(other, /^The app is open in another tab/);
  await page.bringToFront();
  await scan(page, ...barcodesOf(plain, second));
  await expect(byId(page, "scan-count")).toHaveText("2");
  await page.close();
  await tap(other, "continue-list");
  await scan(other, third.barcode);
  await expectRows(other, "scan-row", [third, second, plain]);
});

test("a crash in a screen shows a way back, with the data intact", async ({ page }) => {
  await openDemo(page);
  await listOf(page, "Stacks", barcodesOf(plain, second));
  await restart(page);
  await tap(page, "tile-check-out");
  // Check Out formats what a patron owes while it draws.
  const mend = await breakMethod(page, "Number", "toLocaleString");
  await scan(page, owing.barcode);
  await expectText(page, /^This screen stopped working/);
  await mend();
  await press(page, "Go to Home");
  await tap(page, "continue-list");
  await scan(page, third.barcode);
  await expectRows(page, "scan-row", [third, second, plain]);
  await expect(byText(page, /^This screen stopped working/)).toHaveCount(0);
  await openList(page, "Stacks");
  await expectRows(page, "entry-row", [plain, second, third]);
});
