import { z } from "zod";
import type { Branch, LibraryApi } from "@/library/library-api";
import { isAtLeast } from "@/library/server-profile";
import {
  itemReviewFileSchema,
  lacksReviewFiles,
  recordIdSchema,
} from "@/library/sierra/assumptions";
import { barcodeQuery, openCatalog } from "@/library/sierra/catalog";
import { circulationCalls } from "@/library/sierra/circulation";
import { itemUpdateCalls } from "@/library/sierra/item-updates";
import { entriesOf, readPages } from "@/library/sierra/lists";
import { readPagingList } from "@/library/sierra/paging";
import { CHECK_OUT_SINCE, readRelease, readRights, toProfile } from "@/library/sierra/profile";
import { openSession, verified, type SierraAccess } from "@/library/sierra/session";
import { listOf, optional, readable, textSchema } from "@/library/sierra/shapes";
import { ProblemError } from "@/problems/problem";

export type { SierraAccess };

const branchSchema = z
  .object({
    id: textSchema,
    name: optional(textSchema),
    locations: listOf(z.object({ code: textSchema, name: optional(textSchema) })),
  })
  .transform(({ id, name, locations }): Branch => ({
    id,
    name: name ?? id,
    locations: locations.map((place) => ({ code: place.code, name: place.name ?? place.code })),
  }));

/** An unreadable entry keeps its place, so that an import counts it among the skipped. */
const fileEntrySchema = recordIdSchema.catch("");

/** `version` is the release last seen, which `readProfile` brings up to date. */
export function createSierraLibrary(access: SierraAccess, version: string): LibraryApi {
  const session = openSession(access);
  const catalog = openCatalog(session);
  const circulation = circulationCalls(session, catalog, access.staffLogin);
  let release = version;

  return {
    ...circulation,
    ...itemUpdateCalls(session),
    findItems: catalog.findItems,
    readItems: catalog.readItems,
    listItemsAt: catalog.listItemsAt,
    readPagingList: (branchId, watch) => readPagingList(session, catalog, branchId, watch),
    async readProfile() {
      const current = access.isOnline() && (await readRelease(access.baseUrl, access.timeoutMs));
      if (!current) throw new ProblemError("unreachable");
      release = current;
      return toProfile(current, await readRights(session));
    },
    async checkOut(patronBarcode, item) {
      if (!isAtLeast(release, CHECK_OUT_SINCE)) throw new ProblemError("notOffered");
      return circulation.checkOut(patronBarcode, item);
    },
    async listBranches() {
      const call = { path: "branches", query: { fields: "name,locations" } };
      return readable(branchSchema, await readPages(session, call));
    },
    async listReviewFiles() {
      const reply = await session.probe({ path: "reviewFiles" });
      if (lacksReviewFiles(reply.status, reply.fault)) throw new ProblemError("notOffered");
      return readable(itemReviewFileSchema, entriesOf(verified(reply, true)));
    },
    async readReviewFile(id, watch) {
      const path = `reviewFiles/${encodeURIComponent(id)}/records`;
      return readable(fileEntrySchema, await readPages(session, { path }, { watch }));
    },
    reviewFileRoute: {
      kind: "queryFile",
      compose: (barcodes) => JSON.stringify({ queries: [barcodeQuery(barcodes)] }, null, 2),
    },
    sendMail: null,
  };
}
