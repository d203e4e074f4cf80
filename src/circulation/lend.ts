import { failed, type Outcome } from "@/circulation/action";
import { isLent } from "@/circulation/check-in-guard";
import type { Identified } from "@/circulation/identify";
import { mayHaveLanded, type LibraryApi } from "@/library/library-api";
import { problemOf, ProblemError } from "@/problems/problem";

/**
 * Never throws, and never tries twice. The network may resend a request by itself, and the server
 * then refuses the second for the loan that the first made. So a refusal is checked like a lost reply.
 */
export async function lendItem(
  library: LibraryApi,
  card: string,
  { item, barcode }: Identified,
): Promise<Outcome> {
  try {
    const { dueDate } = await library.checkOut(card, item, barcode);
    return { kind: "checkedOut", dueDate };
  } catch (error) {
    const problem = problemOf(error);
    if (problem.code !== "refused" && !mayHaveLanded(problem)) return failed(error);
    const [now] = await library.readItems([item.id]).catch(() => []);
    if (!now) return failed(error);
    if (isLent(now)) {
      // A loan that it had before is somebody else's.
      const isNew = !isLent(item) || now.dueDate !== item.dueDate;
      return isNew ? { kind: "checkedOut", dueDate: now.dueDate ?? null } : failed(error);
    }
    return failed(problem.code === "outcomeUnknown" ? new ProblemError("notLent") : error);
  }
}
