import { isRateLimit, isRequestBlocked, refusalWords } from "@/library/sierra/assumptions";
import { FAULT } from "@/library/sierra/shapes";
import { isGatewayError, noAnswer, type Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

const MAX_WORDS = 120;
/** A page's heading is near its top, and the rest can be of any size. */
const PAGE_TOP = 8000;
/** Patrons' record and card numbers, and the addresses and links that error pages quote. */
const IDENTIFYING = /\S*(\d{6}|:\/\/|@)\S*/g;

/** A server's error text can quote whatever it was sent. */
export function without(secrets: string[], reply: Reply): Reply {
  const { fault, page } = reply;
  if (!fault && !page) return reply;
  function mask(text: string | undefined): string | undefined {
    return secrets.filter(Boolean).reduce((rest, secret) => rest?.replaceAll(secret, "…"), text);
  }
  return {
    ...reply,
    page: mask(page),
    fault: fault && {
      code: fault.code,
      name: mask(fault.name),
      description: mask(fault.description),
    },
  };
}

function headingOf(page: string): string {
  const top = page.slice(0, PAGE_TOP);
  if (!top.includes("<")) return top;
  return /<(?:title|h1)\b[^<>]*>([^<]+)/i.exec(top)?.[1] ?? "";
}

/** One short line of plain text, fit to be stored with a failed job. */
function faultWords({ status, fault, page = "" }: Reply): string {
  const plain = (fault ? refusalWords(fault) : headingOf(page))
    .slice(0, 4 * MAX_WORDS)
    .replace(/<[^>]*>?|&#?\w+;/g, " ")
    .replace(IDENTIFYING, "…")
    .replace(/\s+/g, " ")
    .trim();
  if (plain === "") return `HTTP ${status}`;
  return plain.length > MAX_WORDS ? `${plain.slice(0, MAX_WORDS - 1)}…` : plain;
}

/** `Retry-After` holds seconds or a date. */
function rateLimited({ headers }: Reply): ProblemError {
  const after = headers.get("Retry-After") ?? "";
  const retryAfterMs = /^\d+$/.test(after) ? Number(after) * 1000 : Date.parse(after) - Date.now();
  const cause = "rateLimit";
  return new ProblemError("unreachable", retryAfterMs > 0 ? { cause, retryAfterMs } : { cause });
}

/** An answer that is not the one hoped for, and says nothing about the request. */
export function outage(reply: Reply): ProblemError {
  return isRateLimit(reply) ? rateLimited(reply) : new ProblemError("unreachable");
}

/** Lets through a success or one of Sierra's refusals, and throws what any other reply means. */
export function verified(reply: Reply, isRead: boolean): Reply {
  const { status, fault, page } = reply;
  if (status >= 200 && status < 300 && page === undefined) return reply;
  if (isRateLimit(reply) || fault?.code === FAULT.apiDisabled || (status === 401 && !fault)) {
    throw outage(reply);
  }
  if (isGatewayError(status)) throw noAnswer(isRead);
  if (fault?.code === FAULT.internal || isRequestBlocked(reply)) {
    throw new ProblemError("serverFault", { words: faultWords(reply) });
  }
  if (!fault) throw noAnswer(isRead);
  return reply;
}

/** The body of a success. One of Sierra's errors throws `refused`. */
export function accepted({ fault, json }: Reply): unknown {
  if (fault) throw new ProblemError("refused", { words: refusalWords(fault) });
  return json;
}
