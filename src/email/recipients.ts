import { z } from "zod";
import { ProblemError } from "@/problems/problem";

const MAX_RECIPIENTS = 20;

// zod's default pattern refuses real addresses such as `r&d@…`. The browsers' takes `name@host`.
const addressSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/\.[a-z][a-z\d-]+$/i)
  .refine((address) => !/^\.|\.[.@]/.test(address));

/**
 * A name is quoted, or is the words before the brackets. Those may hold one comma, as in
 * `Last, First <…>`, and never an `@`, which makes a word an address of its own.
 */
const NAMED_ADDRESS =
  /(?:"[^"\n]{0,200}" *|(?:^|[\s,;])([^@<>;,"\n]{0,100}(?:,[^@<>;,"\n]{0,100})?))?<([^<>]*)>/g;

/** Among a name's words, one like `john.example.org` is an address that has lost its `@`. */
const DOTTED_WORD = /[^\s,]*[^\s,.]\.[a-z]{2,}(?=[\s,]|$)/g;

function withoutName(_: string, name: string | undefined, address: string): string {
  // A mail app may show `jane.doe <jane.doe@…>`, where it knows no better name.
  const slips = name?.match(DOTTED_WORD)?.filter((word) => !address.includes(word)) ?? [];
  return ` ${[...slips, address].join(" ")} `;
}

/** Addresses as typed, or as pasted from a mail app or a spreadsheet. */
export function parseRecipients(text: string): string[] {
  const words = text
    .replace(/\p{Cf}/gu, "")
    .replace(NAMED_ADDRESS, withoutName)
    .split(/[\s,;]+/)
    .map((word) => word.replace(/^mailto:/i, ""));
  const distinct = new Map<string, string>();
  for (const word of words) {
    if (word !== "" && !distinct.has(word.toLowerCase())) distinct.set(word.toLowerCase(), word);
  }

  const addresses = [...distinct.values()];
  if (addresses.length === 0) throw new ProblemError("recipientsNone");
  if (addresses.length > MAX_RECIPIENTS) {
    throw new ProblemError("recipientsTooMany", { limit: MAX_RECIPIENTS });
  }
  const invalid = addresses.filter((address) => !addressSchema.safeParse(address).success);
  if (invalid.length > 0) {
    throw new ProblemError("recipientsInvalid", { addresses: invalid.join(", ") });
  }
  return addresses;
}
