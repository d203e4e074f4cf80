import { DEMO_REVIEW_FILES, idsInFile, NAMED_RECORDS } from "@/library/demo/demo-records";
import { branchCode } from "./records";
import { link, listReply, notFound, pageOf, SierraError, type Route } from "./route";
import type { State } from "./state";

const TODAY = { id: 311, createdDate: "2026-03-02T06:00:00Z" };
const OLDER = [
  { id: 310, createdDate: "2026-03-01T06:00:00Z" },
  { id: 309, createdDate: "2026-02-28T06:00:00Z" },
];

function itemReference(state: State, id: string): string | number {
  const forms = { lettered: `i${id}`, numbers: Number(id), links: link(state, `items/${id}`) };
  return forms[state.settings.recordIds];
}

export const LIST_ROUTES: Route[] = [
  {
    pattern: /^GET reviewFiles$/,
    answer({ state: { settings } }) {
      if (settings.reviewFiles === "absent") notFound();
      const files = DEMO_REVIEW_FILES.map(({ id, name, size }) => ({
        id: Number(id),
        name,
        recordType: "i",
        count: settings.reviewFileSizes ? size : undefined,
      }));
      return [{ id: 3, name: "Cards about to expire", recordType: "p" }, ...files];
    },
  },
  {
    pattern: /^GET reviewFiles\/(\d+)\/records$/,
    parameters: ["offset", "limit"],
    answer(request) {
      const { state, query } = request;
      const mode = state.settings.reviewFiles;
      if (mode === "absent") notFound();
      if (mode === "rejectsPaging" && query.size > 0) throw new SierraError(106);
      const all = idsInFile(DEMO_REVIEW_FILES.find(({ id }) => id === request.id) ?? notFound());
      const ids = mode === "paged" ? pageOf(request, all) : all;
      return { entries: ids.map((id) => itemReference(state, id)) };
    },
  },
  {
    pattern: /^GET titlepaging\/reports$/,
    role: "Title_Pages_Read",
    answer: () => ({ entries: [OLDER[0], TODAY, OLDER[1]] }),
  },
  {
    pattern: /^GET titlepaging\/reports\/(\d+)$/,
    role: "Title_Pages_Read",
    parameters: ["locationgroup", "deleted", "offset", "limit"],
    answer(request) {
      const { state, query } = request;
      const isToday = request.id === String(TODAY.id);
      const pages = isToday ? state.collection.openPages(query.get("locationgroup") ?? "") : [];
      const entries = pageOf(request, pages).map(({ id, bibId, pickupAt }) => ({
        id: {
          recordType: "b",
          recordId: Number(bibId),
          patronId: 1500320 + id,
          createdDate: TODAY.createdDate,
        },
        pickup: branchCode(pickupAt),
        // As things stood when the report was made, whatever has been lent since.
        availableItems: NAMED_RECORDS.filter(
          (record) => record.bibId === bibId && record.status === "available",
        ).map((record) => itemReference(state, record.id)),
      }));
      return listReply(request, entries);
    },
  },
];
