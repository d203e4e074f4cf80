import { NAMED } from "@/library/demo/demo-records";
import { startSimulator } from "../simulator/simulator";
import { ALL_ROLES, CREDENTIALS, SECOND_LOGIN } from "../simulator/state";
import {
  barcodesOf,
  byId,
  byText,
  connectFields,
  expectRows,
  expectText,
  fillConnect,
  goBack,
  inventoryGroup,
  listMenu,
  listOf,
  newList,
  openPaging,
  press,
  restart,
  rowOf,
  scan,
  signIn,
  startInventory,
  storedValues,
  submitName,
  tap,
} from "./support/app";
import { chooseFile, download } from "./support/files";
import { expect, test } from "./support/test";

const { plain, second, third, onLoan, shelfFirst, shelfSecond, shelfThird } = NAMED;
const STACKS = { username: CREDENTIALS.staffLogin, password: CREDENTIALS.password };
const DESK = { username: SECOND_LOGIN.staffLogin, password: SECOND_LOGIN.password };

async function switchUser(page) {
  await tap(page, "tile-settings");
  await tap(page, "switch-user");
  await expect(byId(page, "connect-submit")).toBeVisible();
}

test("Connect says what is wrong, and keeps what was typed", async ({ page, sierra }) => {
  async function expectRefusal(change, message) {
    await fillConnect(page, { ...connectFields(sierra), ...change });
    await expect(page.getByRole("alert")).toContainText([message]);
  }
  await page.goto("/");
  await tap(page, "connect-submit");
  await expect(byText(page, "Fill in this field.")).toHaveCount(5);
  await expectRefusal({ address: "not an address" }, "That is not a server address");
  await expectRefusal({ secret: "wrong" }, "Wrong credentials: check the API key and secret.");
  await expectRefusal({ password: "wrong" }, "check the staff username and password.");
  sierra.settings.version = "4.3";
  await expectRefusal({}, "Server version not supported");
  sierra.settings.version = "5.10";
  sierra.fail("wifiPage");
  await expectRefusal({}, "That address answers, but not as Sierra");
  sierra.recover();
  sierra.fail("drop");
  await expectRefusal({}, "Cannot reach server");
  sierra.recover();
  await press(page, "Retry");
  await expect(byId(page, "tile-inventory")).toBeEnabled();
});

test("an address leads to the same lists however it is pasted", async ({ page, sierra }) => {
  await signIn(page, sierra);
  await listOf(page, "Mine", []);
  const bare = sierra.address.replace("http://", "");
  for (const address of [
    bare,
    `  ${sierra.address}/ `,
    `${sierra.baseUrl}/v6/swagger/index.html`,
  ]) {
    await restart(page);
    await switchUser(page);
    await tap(page, "connect-change-server");
    await fillConnect(page, { address, ...STACKS });
    await expect(byId(page, "recent-list")).toHaveText(["Mine0 items"]);
  }
});

test("a tile that the key has no role for says so", async ({ page, sierra }) => {
  sierra.settings.roles = ALL_ROLES.filter((role) => role !== "Title_Pages_Read");
  await signIn(page, sierra);
  await expect(byId(page, "tile-paging")).toBeDisabled();
  await expect(byId(page, "tile-paging")).toContainText("The API key lacks the role Title");
  await expect(byId(page, "tile-check-in")).toBeEnabled();
});

test.describe("signed in", () => {
  test.beforeEach(({ page, sierra }) => signIn(page, sierra));

  test("an expired token is renewed once, silently", async ({ page, sierra }) => {
    await newList(page, "Stacks");
    sierra.expireTokens();
    await scan(page, ...barcodesOf(plain, second, third));
    await expectRows(page, "scan-row", [third, second, plain]);
    expect(sierra.sent(/^POST token/)).toHaveLength(2);
  });

  test("a refused renewal returns to Connect, and the work waits for its owner alone", async ({
    page,
    sierra,
  }) => {
    await listOf(page, "Mine", [plain.barcode]);
    await tap(page, "scan-more");
    sierra.settings.refuseKey = true;
    sierra.expireTokens();
    await scan(page, second.barcode);
    await expectText(page, /^The server no longer accepts the sign-in/);
    sierra.settings.refuseKey = false;
    const lookUps = sierra.sent(/items\/query/).length;

    await fillConnect(page, { ...connectFields(sierra), ...DESK });
    await tap(page, "tile-lists");
    await expectText(page, /^No lists yet/);
    await goBack(page);
    await switchUser(page);
    expect(sierra.sent(/items\/query/)).toHaveLength(lookUps);
    await fillConnect(page, { ...STACKS, username: "Stacks" });
    await expect(byId(page, "recent-list")).toHaveText(["Mine2 items"]);
  });

  test("Switch user keeps the secret unseen, and for its own address only", async ({
    page,
    sierra,
  }) => {
    await switchUser(page);
    await tap(page, "connect-change-server");
    await expect(byId(page, "connect-address")).toHaveValue(sierra.baseUrl);
    await expectText(page, /^The key and the secret are saved on this device/);
    for (const name of ["username", "password", "key", "secret"])
      await expect(byId(page, `connect-${name}`)).toHaveValue("");

    const other = await startSimulator();
    try {
      await fillConnect(page, { address: other.address, ...DESK });
      await expect(byText(page, "Fill in this field.")).toHaveCount(2);
      expect(other.requests).toEqual([]);
      await fillConnect(page, { key: "another", secret: "another" });
      await expectText(page, /^Wrong credentials/);
      expect(await page.evaluate(() => JSON.stringify(sessionStorage))).toContain(
        CREDENTIALS.secret,
      );
      const sent = other.requests.map(({ authorization = "" }) =>
        atob(authorization.replace("Basic ", "")),
      );
      expect(sent.join()).not.toContain(CREDENTIALS.secret);
    } finally {
      await other.close();
    }
  });

  test("Sign out names what it deletes, and leaves other people's lists", async ({
    page,
    sierra,
  }) => {
    await listOf(page, "Kept", [second.barcode]);
    await restart(page);
    await switchUser(page);
    await fillConnect(page, DESK);
    await listOf(page, "Doomed", [plain.barcode]);
    sierra.fail("drop");
    await tap(page, "scan-more");
    await scan(page, third.barcode);
    await expectText(page, "1 scan is saved and waiting.");
    await restart(page);
    await tap(page, "tile-settings");
    await tap(page, "sign-out");
    await expect(page.getByRole("dialog")).toContainText("Scans1 waiting");
    await expect(page.getByRole("dialog")).toContainText("1 list will be deleted:Doomed");
    await tap(page, "confirm");
    await expect(byId(page, "connect-address")).toHaveValue("");
    const left = JSON.stringify([
      await storedValues(page),
      await page.evaluate(() => ({ ...sessionStorage })),
    ]);
    for (const gone of ["Doomed", plain.title, third.barcode, CREDENTIALS.secret])
      expect(left).not.toContain(gone);
    sierra.recover();
    await fillConnect(page, connectFields(sierra));
    await expect(byId(page, "recent-list")).toHaveText(["Kept1 item"]);
  });

  test("the app opens and scans while the server is away, but checks nothing in", async ({
    page,
    sierra,
  }) => {
    await listOf(page, "Mine", [plain.barcode]);
    sierra.fail("drop");
    await restart(page);
    await tap(page, "tile-check-in");
    await scan(page, onLoan.barcode);
    await expect(byId(page, "action-card")).toContainText("Cannot reach server");
    await goBack(page);
    await tap(page, "continue-list");
    await scan(page, second.barcode);
    await expectText(page, "1 scan is saved and waiting.");
    sierra.recover();
    await expectRows(page, "scan-row", [second, plain]);
    expect(sierra.sent(/^DELETE/)).toEqual([]);
  });

  test("Send to system gives a query file, and names the entries left out", async ({
    page,
    sierra,
  }) => {
    await listOf(page, "Cart", barcodesOf(plain, second, NAMED.shortBarcode));
    sierra.addItem({ id: 4999001, barcode: second.barcode, bibIds: [second.bibId] }, [
      second.barcode,
    ]);
    await listMenu(page, "Send to system");
    await submitName(page, "Weeding");
    await expect(page.getByRole("dialog")).toContainText(`1 entry was left out:${second.title}`);
    await expect(byText(page, /Review file id/)).toHaveCount(0);
    const { name, text } = await download(page, "share-query");
    expect(name).toBe("Weeding.json");
    expect(JSON.parse(text).queries[0].expr.operands).toEqual([plain.barcode, "0000451"]);
  });

  test("a check-in whose reply is lost is told as unknown, and not repeated", async ({
    page,
    sierra,
  }) => {
    sierra.fail("loseReply", { match: /^DELETE/, times: 1 });
    await tap(page, "tile-check-in");
    await scan(page, ...barcodesOf(onLoan, plain));
    await expectRows(page, "action-card", ["Shelve at Main 2nd floor", "the outcome is unknown"]);
    const sent = sierra
      .sent(/^DELETE/)
      .map(({ path, query }) => `${path} ${query.get("username")}`);
    expect(sent).toEqual([onLoan, plain].map(({ barcode }) => `items/checkouts/${barcode} stacks`));
  });

  test("a use counts once through a lost reply and a restart, and a repeat asks first", async ({
    page,
    sierra,
  }) => {
    sierra.fail("loseReply", { match: /^PUT/, times: 1 });
    await tap(page, "tile-count-use");
    await scan(page, second.barcode);
    await expect.poll(() => sierra.item(second.barcode).uses).toBe(8);
    await restart(page);
    await tap(page, "tile-count-use");
    await scan(page, ...barcodesOf(plain, second));
    await expectText(page, "In-library uses: 9");
    await scan(page, second.barcode);
    await expectText(page, "Count this item again?");
    await tap(page, "confirm");
    await expectText(page, "In-library uses: 10");
    expect(sierra.item(second.barcode).uses).toBe(10);
  });

  test("a waiting pick does not end a loan that was made meanwhile", async ({
    page,
    context,
    sierra,
  }) => {
    const { pagedSingle, pagedSecondCopy } = NAMED;
    await openPaging(page);
    await context.setOffline(true);
    const lent = rowOf(page, "paging-row", pagedSingle);
    const prince = rowOf(page, "paging-row", pagedSecondCopy);
    await lent.getByTestId("paging-check-in").click();
    await prince.getByTestId("paging-check-in").click();
    await rowOf(page, "item-choice", pagedSecondCopy.barcode).click();
    await expect(prince).toContainText("Pending");
    sierra.changeItem(pagedSingle.barcode, { status: "onLoan" });
    await context.setOffline(false);
    await expect(lent).toContainText("FailedThis copy has been lent since");
    await expect(prince).toContainText("SyncedHold for patron: put on the hold shelf");
    expect(sierra.sent(/^DELETE/).map(({ path }) => path)).toEqual([
      `items/checkouts/${pagedSecondCopy.barcode}`,
    ]);
  });

  test("sending an inventory stamps the found items and changes nothing else", async ({
    page,
    sierra,
  }) => {
    await startInventory(page);
    await scan(page, ...barcodesOf(shelfFirst, shelfThird, plain));
    await expect(byId(page, "scan-count")).toHaveText("3");
    await goBack(page);
    await tap(page, "inventory-send");
    await tap(page, "confirm");
    await expectText(page, "Inventory dates sent: 2 of 2");
    const writes = sierra.sent(/^PUT/).map(({ path, body }) => [path, JSON.parse(body)]);
    expect(writes).toEqual(
      [shelfFirst, shelfThird].map(({ id }) => [
        `items/${id}`,
        { inventoryDate: expect.any(String) },
      ]),
    );
  });

  test("a shelf list refuses a workbook, and asks for an unclear column", async ({ page }) => {
    await tap(page, "tile-inventory");
    await tap(page, "new-inventory");
    await chooseFile(
      page,
      "shelf-list",
      "shelf.xlsx",
      "PK\x03\x04\x14\0\0\0[Content_Types].xml xl/workbook.xml",
    );
    await expectText(page, /^That is a workbook/);
    const rows = [["Old", "New"], barcodesOf(plain, shelfFirst), barcodesOf(second, shelfSecond)];
    await chooseFile(page, "shelf-list", "shelf.csv", rows.join("\r\n"));
    await expectText(page, "Which column holds the barcodes?");
    await rowOf(page, "column-row", shelfFirst.barcode).click();
    await tap(page, "file-confirm");
    await scan(page, shelfFirst.barcode);
    await expect(byId(page, "scan-count")).toHaveText("1");
    await goBack(page);
    await expectRows(page, "missing-row", [shelfSecond]);
    await inventoryGroup(page, "Found");
    await expectRows(page, "found-row", [shelfFirst]);
  });
});
