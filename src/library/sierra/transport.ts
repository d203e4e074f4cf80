import { abortable, pause } from "@/pacing/abortable";
import { CACHE_HEADERS } from "@/library/sierra/cache-headers";
import { faultSchema, type SierraFault } from "@/library/sierra/shapes";
import { ProblemError, type Problem } from "@/problems/problem";

export const TIMEOUT_MS = 15_000;
const RETRY_PAUSE_MS = 250;

/**
 * Expo's fetch hands on only a message: Java's exception on Android, and on iOS the system's
 * description in the app's language. A browser tells nothing. "SSL" alone would not do, since
 * Android also says that of a connection that broke.
 */
const CERTIFICATE_ERROR =
  /[cs]ert[iy]fi[ck]a|varmen[nt]|CertPath|Chain validation|SSLPeerUnverified/i;
/**
 * iOS reports some bad certificates only as "a TLS error" or "an SSL error". That does not prove
 * that nothing was sent, so it counts for reads alone.
 */
const IOS_SECURITY_ERROR = /^(?!.*(javax?\.|ssl=)).*\b(SSL|TLS)\b/;

export interface Exchange {
  url: string;
  method: "GET" | "POST" | "PUT" | "DELETE";
  authorization?: string;
  body?: { type: string; text: string };
  /** Changes nothing, so it may be sent again. */
  isRead: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Reply {
  /** 0 for a redirect in a browser. */
  status: number;
  headers: Pick<Headers, "get">;
  /** Undefined when the body is empty or is not JSON. */
  json: unknown;
  /** A body that is something other than JSON, such as a Wi-Fi login page. */
  page: string | undefined;
  /** Sierra's own account of an error. */
  fault: SierraFault | undefined;
}

export function jsonBody(value: unknown): Exchange["body"] {
  return { type: "application/json", text: JSON.stringify(value) };
}

export function isGatewayError(status: number): boolean {
  return status >= 502 && status <= 504;
}

/** Null for a body that was cut short, which Android reports as complete. */
function toReply({ status, headers }: Response, text: string, isRead: boolean): Reply | null {
  if (text === "" && status === 200 && isRead) return null;
  try {
    const json: unknown = text === "" ? undefined : JSON.parse(text);
    const fault = status >= 400 ? faultSchema.safeParse(json).data : undefined;
    return { status, headers, json, page: undefined, fault };
  } catch {
    if (/^\s*([{[]|$)/.test(text)) return null;
    return { status, headers, json: undefined, page: text, fault: undefined };
  }
}

async function fetchReply(exchange: Exchange, signal: AbortSignal): Promise<Reply | null> {
  const { url, method, authorization, body, isRead } = exchange;
  const headers: Record<string, string> = { Accept: "application/json", ...CACHE_HEADERS };
  if (authorization) headers.Authorization = authorization;
  if (body) headers["Content-Type"] = body.type;
  try {
    const response = await fetch(url, {
      method,
      headers,
      body: body?.text,
      signal,
      // Following one could hand a token or a password to another host.
      redirect: "manual",
      credentials: "omit",
      cache: "no-store",
    });
    return toReply(response, await response.text(), isRead);
  } catch (error) {
    // The platform's error can quote the request, so it goes no further.
    const message = String(error);
    const isCertificate =
      CERTIFICATE_ERROR.test(message) || (isRead && IOS_SECURITY_ERROR.test(message));
    if (!isCertificate) return null;
    throw new ProblemError("unreachable", { cause: "certificate" });
  }
}

async function tryTwice(exchange: Exchange, signal: AbortSignal): Promise<Reply | null> {
  const reply = await fetchReply(exchange, signal);
  if (!exchange.isRead || (reply && !isGatewayError(reply.status))) return reply;
  await pause(RETRY_PAUSE_MS, signal);
  return fetchReply(exchange, signal);
}

/** What it means that nothing came back from Sierra. */
export function noAnswer(isRead: boolean, values: Problem["values"] = {}): ProblemError {
  return isRead ? new ProblemError("unreachable", values) : new ProblemError("outcomeUnknown");
}

/** Throws when no whole reply came in time. A read gets a second try within the same time. */
export async function send(exchange: Exchange): Promise<Reply> {
  const controller = new AbortController();
  function abort(): void {
    controller.abort();
  }
  const timer = setTimeout(abort, exchange.timeoutMs ?? TIMEOUT_MS);
  exchange.signal?.addEventListener("abort", abort);
  try {
    // On Android `text()` never settles after an abort that came just before it.
    const reply = await abortable(tryTwice(exchange, controller.signal), controller.signal);
    if (!reply) throw noAnswer(exchange.isRead);
    return reply;
  } catch (error) {
    if (exchange.signal?.aborted || !controller.signal.aborted) throw error;
    throw noAnswer(exchange.isRead, { cause: "timeout" });
  } finally {
    clearTimeout(timer);
    exchange.signal?.removeEventListener("abort", abort);
  }
}
