import { barcodesOf } from "@/library/demo/demo-record";
import { SierraError, type LoggedRequest } from "./route";
import type { State } from "./state";

/** Not Sierra's answer: the request never got that far. */
export class FirewallError extends Error {
  readonly page: string;

  constructor(barcode: string) {
    super("Request Rejected");
    this.page = `<html><head><title>Request Rejected</title></head><body>Blocked: ${barcode}</body></html>`;
  }
}

function isWrite({ method, path }: LoggedRequest): boolean {
  return method === "PUT" || method === "DELETE" || path === "patrons/checkout";
}

function names({ path, query, body }: LoggedRequest, value: string): boolean {
  const parts = [...path.split("/").map(decodeURIComponent), ...query.values()];
  return parts.includes(value) || body.includes(JSON.stringify(value));
}

function isOverLimit({ settings, traffic }: State, request: LoggedRequest): boolean {
  const { rateLimitEvery, writeLimit } = settings;
  traffic.calls += 1;
  if (rateLimitEvery > 0 && traffic.calls % rateLimitEvery === 0) return true;
  if (!writeLimit || !isWrite(request)) return false;
  if (Date.now() >= traffic.windowEndsAt) {
    traffic.windowEndsAt = Date.now() + writeLimit.windowMs;
    traffic.writes = 0;
  }
  traffic.writes += 1;
  return traffic.writes > writeLimit.writes;
}

/** Throws what the settings for a bad day hold for this request, before it changes anything. */
export function playTroubles(state: State, request: LoggedRequest): void {
  const { settings, collection } = state;
  const blocked = settings.blockedBarcodes.find((barcode) => names(request, barcode));
  if (blocked !== undefined) throw new FirewallError(blocked);
  if (isOverLimit(state, request)) throw new SierraError(138);
  const isFaulty = isWrite(request)
    ? collection
        .byIds(settings.faultyItemIds)
        .some((record) => [record.id, ...barcodesOf(record)].some((name) => names(request, name)))
    : settings.readsFail;
  if (isFaulty) throw new SierraError(109, { description: "Invalid configuration" });
}
