import { z } from "zod";
import type { LibraryApi } from "@/library/library-api";
import { bodyForUseCount, USE_COUNT_FIELD } from "@/library/sierra/assumptions";
import { isRecordId } from "@/library/sierra/record-reads";
import { accepted } from "@/library/sierra/replies";
import type { Call, Session } from "@/library/sierra/session";
import { FAULT, optional, textSchema } from "@/library/sierra/shapes";
import type { Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

const deletedSchema = z.object({ deleted: z.literal(true) });

/** Other fixed fields hold patrons' record numbers, and parsing drops them. */
const usesSchema = z.object({
  fixedFields: z.object({
    [USE_COUNT_FIELD]: z
      .object({
        label: optional(z.string()),
        value: textSchema.transform(Number).pipe(z.int().min(0)),
      })
      .nullish(),
  }),
});

function itemPath(id: string): Call["path"] {
  if (!isRecordId(id)) throw new ProblemError("itemNotFound");
  return `items/${id}`;
}

function existing(reply: Reply): unknown {
  const isGone =
    reply.fault?.code === FAULT.notFound || deletedSchema.safeParse(reply.json).success;
  if (isGone) throw new ProblemError("itemNotFound");
  return accepted(reply);
}

export function itemUpdateCalls(
  session: Session,
): Pick<LibraryApi, "stampInventory" | "readUseCount" | "writeUseCount"> {
  /** A write must quote the field's label, which each site words for itself. */
  let label: string | undefined;

  async function update(id: string, body: object, background = false): Promise<void> {
    existing(await session.write({ method: "PUT", path: itemPath(id), body, background }));
  }

  async function readUseCount(id: string): Promise<number> {
    const reply = await session.read({ path: itemPath(id), query: { fields: "fixedFields" } });
    const record = usesSchema.safeParse(existing(reply)).data;
    // Taking an unreadable count for zero would overwrite it.
    if (!record) throw new ProblemError("countNotConfirmed");
    const field = record.fixedFields[USE_COUNT_FIELD];
    label = field?.label ?? label;
    return field?.value ?? 0;
  }

  return {
    readUseCount,
    async writeUseCount(id, count) {
      if (label === undefined) await readUseCount(id);
      await update(id, bodyForUseCount(label, count));
    },
    // Sierra's documented timestamps have whole seconds.
    stampInventory: (id, at) => update(id, { inventoryDate: at.replace(/\.\d+/, "") }, true),
  };
}
