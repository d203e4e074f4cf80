import { z } from "zod";

/** Everything that can go wrong for staff. Screens turn a code into words; nothing else does. */
const problemCodeSchema = z.enum([
  "unreachable",
  "outcomeUnknown",
  "refused",
  "signedOut",
  "notOffered",
  "cancelled",
  "fieldEmpty",
  "addressInvalid",
  "addressInsecure",
  "notLibrarySystem",
  "versionUnsupported",
  "wrongKey",
  "wrongLogin",
  "keyLacksRole",
  "barcodeEmpty",
  "barcodeTooLong",
  "itemNotFound",
  "isbn",
  "patronCard",
  "patronNotFound",
  "barcodeShared",
  "barcodeAbsent",
  "nameEmpty",
  "nameTooLong",
  "nameTaken",
  "alreadyInList",
  "listFull",
  "listGone",
  "sendEmpty",
  "sendTooLarge",
  "lentSincePaged",
  "notPaged",
  "alreadyPicked",
  "countNotConfirmed",
  "scanAgain",
  "rangeBackwards",
  "nothingExpected",
  "fileTooLarge",
  "fileTooManyRows",
  "fileIsWorkbook",
  "fileNotText",
  "fileHasNoBarcodes",
  "fileDigitsLost",
  "fileBadRow",
  "recipientsNone",
  "recipientsTooMany",
  "recipientsInvalid",
  "saveFailed",
  "readFailed",
  "newerFormat",
  "countUnknown",
  "inTransitMeanwhile",
  "onHoldShelfMeanwhile",
  "notLent",
  "importEmpty",
  "fileStrayQuote",
  "inventoryMove",
  "beingSent",
  "mayBeSent",
  "serverFault",
  "patronCardUnchecked",
  "nothingOnShelfList",
  "redirected",
  "redirectedUnseen",
  "certificateRefused",
  "unexpected",
]);

export const problemSchema = z.object({
  code: problemCodeSchema,
  /** Values for the message's placeholders, such as the server's own `words` for a refusal. */
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type Problem = z.infer<typeof problemSchema>;
export type ProblemCode = Problem["code"];

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, values: Problem["values"] = {}) {
    super(code);
    this.problem = { code, values };
  }
}

export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  return { code: "unexpected", values: { words: String(error) } };
}
