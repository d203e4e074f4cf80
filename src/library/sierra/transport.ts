import { CACHE_HEADERS } from "@/library/sierra/cache-headers";
import { faultSchema, type SierraFault } from "@/library/sierra/shapes";

const TIMEOUT_MS = 15_000;
const RETRY_PAUSE_MS = 250;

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
  status: number;
  /** Undefined when the body is empty or is not JSON. */
  json: unknown;
  /** The body is something other than JSON, such as a Wi-Fi login page. */
  isPage: boolean;
  /** Sierra's own account of an error. */
  fault: SierraFault | undefined;
}

export function jsonBody(value: unknown): Exchange["body"] {
  return { type: "application/json", text: JSON.stringify(value) };
}

export function isGatewayError(status: number): boolean {
  return status >= 502 && status <= 504;
}

function toReply(status: number, text: string): Reply {
  try {
    const json: unknown = text === "" ? undefined : JSON.parse(text);
    const fault = status >= 400 ? faultSchema.safeParse(json).data : undefined;
    return { status, json, isPage: false, fault };
  } catch {
    return { status, json: undefined, isPage: true, fault: undefined };
  }
}

async function attempt(exchange: Exchange, signal: AbortSignal): Promise<Reply | null> {
  const { url, method, authorization, body } = exchange;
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
    return toReply(response.status, await response.text());
  } catch {
    // The platform's error can quote the request, so it goes no further.
    return null;
  }
}

/** Null when no whole reply came in time. A read gets a second try within the same time. */
export async function send(exchange: Exchange): Promise<Reply | null> {
  const controller = new AbortController();
  function abort(): void {
    controller.abort();
  }
  const timer = setTimeout(abort, exchange.timeoutMs ?? TIMEOUT_MS);
  exchange.signal?.addEventListener("abort", abort);
  try {
    const reply = await attempt(exchange, controller.signal);
    const isAnswered = reply !== null && !isGatewayError(reply.status);
    if (isAnswered || !exchange.isRead || controller.signal.aborted) return reply;
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
    return await attempt(exchange, controller.signal);
  } finally {
    clearTimeout(timer);
    exchange.signal?.removeEventListener("abort", abort);
  }
}
