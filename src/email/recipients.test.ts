import { expect, test } from "vitest";
import { parseRecipients } from "@/email/recipients";

const BOTH = ["desk@example.org", "stacks@example.org"];

function refusal(code, values = {}) {
  return expect.objectContaining({ problem: { code, values } });
}

test.each([
  "desk@example.org,stacks@example.org",
  " desk@example.org ; stacks@example.org; ",
  "desk@example.org stacks@example.org DESK@example.org",
  "desk@example.org\r\n\tmailto:stacks@example.org\u200b",
  "Front Desk <desk@example.org>, Stacks <stacks@example.org>",
  "Desk, Front <desk@example.org>; Équipe, Stacks <stacks@example.org>",
  '"Desk; Front @ Main" <desk@example.org>,"stacks@example.org"<stacks@example.org>',
  "desk@example.org, Stacks Team <stacks@example.org>",
  "Dr. J.R. Desk <desk@example.org>, Stacks, St. <stacks@example.org>",
  "desk@example.org Stacks<stacks@example.org>",
  "desk@example.org <desk@example.org> <stacks@example.org>",
])("reads %j", (text) => {
  expect(parseRecipients(text)).toEqual(BOTH);
});

test("takes the less usual addresses that exist", () => {
  const addresses = ["o'hare+ill@lib.example.ac.uk", "r&d@example.org"];
  expect(parseRecipients(addresses.join())).toEqual(addresses);
});

test.each(["abc@", "abc", "a@example", "a..b@example.org", "a@example.org.", "a@b@example.org"])(
  "names %s as invalid",
  (addresses) => {
    expect(() => parseRecipients(`${addresses}; Desk <desk@example.org>`)).toThrow(
      refusal("recipientsInvalid", { addresses }),
    );
  },
);

test("a broken address is not taken for the next one's name", () => {
  expect(() => parseRecipients("abc@, Desk <desk@example.org>")).toThrow(
    refusal("recipientsInvalid", { addresses: "abc@" }),
  );
});

test.each([",", ";", ""])("an address without its @ is not taken for a name before %j", (mark) => {
  expect(() => parseRecipients(`john.example.org${mark} Jane Doe <jane@example.org>`)).toThrow(
    refusal("recipientsInvalid", { addresses: "john.example.org" }),
  );
});

test("a name may repeat the start of its address", () => {
  expect(parseRecipients("jane.doe <jane.doe@example.org>")).toEqual(["jane.doe@example.org"]);
});

test("needs 1 to 20", () => {
  const addresses = Array.from({ length: 21 }, (_, index) => `desk${index}@example.org`);
  expect(() => parseRecipients(" ,; ")).toThrow(refusal("recipientsNone"));
  expect(parseRecipients(addresses.slice(1).join())).toHaveLength(20);
  expect(() => parseRecipients(addresses.join())).toThrow(
    refusal("recipientsTooMany", { limit: 20 }),
  );
});
