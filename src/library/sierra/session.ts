import pLimit from "p-limit";
import { API_VERSION, isRateLimit, refusalWords } from "@/library/sierra/assumptions";
import { FAULT } from "@/library/sierra/shapes";
import { requestToken, type SierraToken } from "@/library/sierra/token";
import {
  isGatewayError,
  jsonBody,
  send,
  type Exchange,
  type Reply,
} from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

const MAX_IN_FLIGHT = 6;

export interface SierraAccess {
  baseUrl: string;
  staffLogin: string;
  key: string;
  secret: string;
  token: SierraToken | null;
  onToken(token: SierraToken): void;
  onSignedOut(): void;
  isOnline(): boolean;
  timeoutMs?: number;
}

export interface Call {
  method?: Exchange["method"];
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  signal?: AbortSignal;
}

/** `read` and `write` return only what Sierra itself said: a success, or one of its own errors. */
export interface Session {
  read(call: Call): Promise<Reply>;
  write(call: Call): Promise<Reply>;
  /** Any reply to a read of a route that may be shut, whose 403 or 404 need not be Sierra's. */
  probe(call: Call): Promise<Reply>;
}

/** The body of a success. One of Sierra's errors throws `refused`. */
export function accepted({ fault, json }: Reply): unknown {
  if (fault) throw new ProblemError("refused", { words: refusalWords(fault) });
  return json;
}

export function verified(reply: Reply, isRead: boolean): Reply {
  const { status, fault, isPage } = reply;
  if (status >= 200 && status < 300 && !isPage) return reply;
  const wasTurnedAway =
    isRateLimit(status, fault) || fault?.code === FAULT.apiDisabled || (status === 401 && !fault);
  if (wasTurnedAway) throw new ProblemError("unreachable");
  // An internal error may have come halfway through a write.
  const isClear = fault && !isGatewayError(status) && (isRead || fault.code !== FAULT.internal);
  if (isClear) return reply;
  throw new ProblemError(isRead ? "unreachable" : "outcomeUnknown");
}

export function openSession(access: SierraAccess): Session {
  const inFlight = pLimit(MAX_IN_FLIGHT);
  let { token } = access;
  let renewal: Promise<SierraToken> | null = null;
  let isSignedOut = false;

  function checkReady(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new ProblemError("cancelled");
    if (isSignedOut) throw new ProblemError("signedOut");
    if (!access.isOnline()) throw new ProblemError("unreachable");
  }

  function signOut(): never {
    if (!isSignedOut) access.onSignedOut();
    isSignedOut = true;
    throw new ProblemError("signedOut");
  }

  async function renew(): Promise<SierraToken> {
    token = await requestToken(access);
    if (!token) return signOut();
    access.onToken(token);
    return token;
  }

  async function usableToken(call: Call, rejected?: SierraToken): Promise<SierraToken> {
    checkReady(call.signal);
    if (token === rejected) token = null;
    if (token && Date.parse(token.expiresAt) > Date.now()) return token;
    renewal ??= renew().finally(() => {
      renewal = null;
    });
    return renewal;
  }

  /** A server's error text can quote the credentials that it was sent. */
  function masked(reply: Reply, bearer: SierraToken): Reply {
    if (!reply.fault) return reply;
    const { code, name, description } = reply.fault;
    function mask(text: string | undefined): string | undefined {
      return text?.replaceAll(bearer.value, "…").replaceAll(access.secret, "…");
    }
    return { ...reply, fault: { code, name: mask(name), description: mask(description) } };
  }

  function sendWith(bearer: SierraToken, call: Call, isRead: boolean): Promise<Reply> {
    const query = Object.entries(call.query ?? {})
      .map(([name, value]) => `${name}=${encodeURIComponent(value).replaceAll("%2C", ",")}`)
      .join("&");
    return inFlight(async () => {
      checkReady(call.signal);
      const reply = await send({
        url: `${access.baseUrl}/${API_VERSION}/${call.path}${query && `?${query}`}`,
        method: call.method ?? "GET",
        authorization: `Bearer ${bearer.value}`,
        body: call.body === undefined ? undefined : jsonBody(call.body),
        isRead,
        timeoutMs: access.timeoutMs,
        signal: call.signal,
      });
      if (call.signal?.aborted) throw new ProblemError("cancelled");
      if (!reply) throw new ProblemError(isRead ? "unreachable" : "outcomeUnknown");
      return masked(reply, bearer);
    });
  }

  async function authorized(call: Call, isRead: boolean): Promise<Reply> {
    const bearer = await usableToken(call);
    const reply = await sendWith(bearer, call, isRead);
    // Nothing was done behind a 401, so even a write can go again.
    return reply.status === 401 ? sendWith(await usableToken(call, bearer), call, isRead) : reply;
  }

  async function answered(call: Call, isRead: boolean): Promise<Reply> {
    const reply = await authorized(call, isRead);
    // Sierra turned the renewed token away too, so the renewal did not work.
    if (reply.status === 401 && reply.fault) signOut();
    return verified(reply, isRead);
  }

  return {
    read: (call) => answered(call, true),
    write: (call) => answered(call, false),
    probe: (call) => authorized(call, true),
  };
}
