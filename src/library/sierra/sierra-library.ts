import type { LibraryApi } from "@/library/library-api";
import { itemReviewFileSchema, lacksReviewFiles, recordIdOf } from "@/library/sierra/assumptions";
import { readBranches } from "@/library/sierra/branches";
import { catalogCalls } from "@/library/sierra/catalog";
import { circulationCalls } from "@/library/sierra/circulation";
import { itemUpdateCalls } from "@/library/sierra/item-updates";
import { entriesOf, readPages } from "@/library/sierra/lists";
import { readPagingList } from "@/library/sierra/paging";
import { readRelease, readRights, toProfile } from "@/library/sierra/profile";
import { LONG, Reading } from "@/library/sierra/reading";
import { barcodeQuery, RecordReads } from "@/library/sierra/record-reads";
import { verified } from "@/library/sierra/replies";
import { openSession, type SierraAccess } from "@/library/sierra/session";
import { readable } from "@/library/sierra/shapes";
import { problemOf, ProblemError } from "@/problems/problem";

export type { SierraAccess };

/** An unreadable entry keeps its place, so that an import counts it among the skipped. */
function fileEntries(entries: unknown[]): string[] {
  return entries.map((entry) => recordIdOf(entry) ?? "");
}

/** `version` is the release last seen, which `readProfile` brings up to date. */
export function createSierraLibrary(access: SierraAccess, version: string): LibraryApi {
  const session = openSession(access);
  const reads = new RecordReads();
  const circulation = circulationCalls(session, reads, access.staffLogin);
  let release = version;

  return {
    ...circulation,
    ...itemUpdateCalls(session),
    ...catalogCalls(session, reads),
    readPagingList: (branchId, watch) => readPagingList(session, reads, branchId, watch),
    async readProfile() {
      if (!access.isOnline()) throw new ProblemError("unreachable");
      // The address has been Sierra's, so whatever answers in its place now is an outage.
      release = await readRelease(access.baseUrl, access.timeoutMs).catch((error: unknown) => {
        throw problemOf(error).code === "unreachable" ? error : new ProblemError("unreachable");
      });
      return toProfile(release, await readRights(session));
    },
    async checkOut(patronBarcode, item, barcode) {
      if (toProfile(release, null).barriers.checkOut) throw new ProblemError("notOffered");
      return circulation.checkOut(patronBarcode, item, barcode);
    },
    listBranches: () => readBranches(new Reading(session)),
    async listReviewFiles() {
      const reply = await session.probe({ path: "reviewFiles" });
      if (lacksReviewFiles(reply)) throw new ProblemError("notOffered");
      return readable(itemReviewFileSchema, entriesOf(verified(reply, true)));
    },
    readReviewFile(id, watch) {
      const path = `reviewFiles/${encodeURIComponent(id)}/records`;
      return readPages(new Reading(session, watch, LONG), { path }, { parse: fileEntries });
    },
    reviewFileRoute: {
      kind: "queryFile",
      compose: (barcodes) => JSON.stringify({ queries: [barcodeQuery(barcodes)] }, null, 2),
    },
    sendMail: null,
  };
}
