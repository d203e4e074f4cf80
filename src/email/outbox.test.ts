import { expect, it, vi } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import type { Mail } from "@/library/library-api";
import { deleteList } from "@/lists/list-edits";
import { Disk } from "../../tests/support/disk";
import { failWith, openPhone, problem } from "../../tests/support/phone";
import { rest } from "../../tests/support/rest";

const EMAIL = {
  recipients: ["reader@example.org"],
  subject: "Books",
  note: "For you",
  headings: { title: "Nimeke", callNumber: "Luokka", location: "Sijainti", barcode: "Viivakoodi" },
};

it("sends again under the same id after a restart, and then forgets the addresses", async () => {
  const sendMail = vi
    .fn<(mail: Mail) => Promise<void>>()
    .mockImplementationOnce(failWith("outcomeUnknown"));
  const phone = await openPhone(new Disk(), { sendMail });
  const id = await phone.outbox.post({ ...EMAIL, listId: await phone.listOf("Cart", NAMED.third) });
  await rest();
  await phone.restart();
  const mail = {
    id,
    recipients: EMAIL.recipients,
    html: expect.stringMatching(/For you.*Nimeke.*Cien años/s),
    attachment: { name: "Cart.csv", text: expect.stringContaining(NAMED.third.barcode) },
  };
  expect(sendMail.mock.calls.flat()).toMatchObject([mail, mail]);
  expect(phone.disk.text()).not.toContain("example.org");
});

it("keeps a failed mail for retry, and mails no empty or deleted list", async () => {
  const phone = await openPhone();
  await expect(
    phone.outbox.post({ ...EMAIL, listId: await phone.listOf("Empty") }),
  ).rejects.toThrow("sendEmpty");
  const lists = [await phone.listOf("Kept", NAMED.plain), await phone.listOf("Gone", NAMED.plain)];
  phone.conditions.mailFails = true;
  for (const listId of lists) await phone.outbox.post({ ...EMAIL, listId }).then(rest);
  expect(await phone.rows(phone.outbox.lane.table)).toMatchObject([
    problem("refused"),
    problem("refused"),
  ]);
  phone.conditions.mailFails = false;
  await deleteList(phone.lists, lists[1]);
  await phone.outbox.lane.retry().then(rest);
  expect(await phone.rows(phone.outbox.lane.table)).toMatchObject([problem("listGone")]);
});
