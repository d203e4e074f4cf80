import { expect, it, vi } from "vitest";
import { emailList } from "@/email/email-list";
import { handToMailApp } from "@/email/mail-app";
import { NAMED } from "@/library/demo/demo-records";
import { deleteList } from "@/lists/list-edits";
import { scopeOf } from "@/lists/send-scope";
import { Disk } from "../../tests/support/disk";
import { failWith, openPhone, problem } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

vi.mock("@/email/mail-app", () => ({ handToMailApp: vi.fn(async () => "handedOver") }));

const { plain, second, third } = NAMED;
const HEADINGS = {
  title: "Nimeke",
  callNumber: "Luokka",
  location: "Sijainti",
  barcode: "Viivakoodi",
};
const FORM = { recipients: "reader@example.org", subject: "Two\nlines", note: "For you" };
const WORDING = {
  headings: { ...HEADINGS, status: "Tila" },
  statusOf: () => "Hyllyssä",
  unknownStatus: "Tuntematon",
  moreInAttachment: String,
};

async function email(phone, id) {
  const contents = await phone.contents(id);
  const outgoing = scopeOf(contents, contents.entries.all);
  const list = { id, name: "Cart" };
  const emailed = await emailList(phone.outbox, { list, outgoing, form: FORM, wording: WORDING });
  await rest();
  return emailed;
}

it("sends the rows as they were at Send, under one id, and then forgets them and the addresses", async () => {
  const sendMail = vi.fn(failWith("outcomeUnknown"));
  const phone = await openPhone(new Disk(), { sendMail });
  const listId = await phone.listOf("Cart", third, "NOPE1");
  const { jobId } = await email(phone, listId);
  await phone.scan(listId, plain);
  await deleteList(phone.lists, listId);
  sendMail.mockImplementation(async () => {});
  await phone.restart();

  const [first] = sendMail.mock.calls[0];
  expect(sendMail.mock.calls.length).toBeGreaterThan(1);
  expect(sendMail.mock.lastCall).toEqual([first]);
  expect(first).toMatchObject({
    id: jobId,
    recipients: [FORM.recipients],
    subject: "Two lines",
    html: expect.stringMatching(/For you.*Nimeke.*Cien años/s),
    attachment: { name: "Cart.csv", text: expect.stringMatching(/Hyllyssä.*NOPE1.*Tuntematon/s) },
  });
  expect(first.html).not.toContain("NOPE1");
  expect(phone.disk.text()).not.toMatch(/example\.org|Hyllyssä/);
});

it("keeps a failed mail's rows out of the queue, and removes them with it", async () => {
  const phone = await openPhone();
  phone.conditions.mailFails = true;
  const { jobId } = await email(phone, await phone.listOf("Cart", plain));
  await phone.outbox.lane.retry().then(rest);
  const jobs = await phone.rows(phone.outbox.lane.table);
  expect(jobs).toMatchObject([problem("refused")]);
  expect(JSON.stringify(jobs)).not.toContain(plain.title);
  expect(phone.disk.text()).toContain("Hyllyssä");
  await phone.outbox.lane.remove(jobId);
  await rest();
  expect(phone.disk.text()).not.toContain("Hyllyssä");
});

it("mails unknown barcodes alone in the attachment", async () => {
  const phone = await openPhone();
  expect(await email(phone, await phone.listOf("Cart", "NOPE1"))).toMatchObject({ kind: "posted" });
});

it("mails no empty list", async () => {
  const phone = await openPhone();
  await expect(email(phone, await phone.listOf("Empty"))).rejects.toThrow("sendEmpty");
});

it("sends a mail that was queued without its rows from its list", async () => {
  const sendMail = vi.fn(async () => {});
  const phone = await openPhone(new Disk(), { sendMail });
  const listId = await phone.listOf("Cart", second);
  const work = { ...FORM, listId, recipients: [FORM.recipients], headings: HEADINGS };
  await phone.database.transact((transaction) => phone.outbox.lane.add(transaction, [work]));
  await rest();
  const [{ html, attachment }] = sendMail.mock.lastCall;
  expect(html).toContain(second.title);
  expect(attachment.text).toMatch(new RegExp(`"Viivakoodi"\r\n.*"${second.barcode}\t"\r\n$`));
});

it("hands the mail to the phone's mail app where the server sends none", async () => {
  const phone = await openPhone(new Disk(), { sendMail: null });
  expect(await email(phone, await phone.listOf("Cart", plain))).toEqual({ kind: "handedOver" });
  expect(handToMailApp.mock.lastCall).toMatchObject([
    { body: expect.stringContaining(plain.title), attachment: { name: "Cart.csv" } },
  ]);
  expect(await phone.rows(phone.outbox.lane.table)).toEqual([]);
});
