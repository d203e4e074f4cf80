import pLimit from "p-limit";
import { abortable } from "@/pacing/abortable";
import { API_VERSION } from "@/library/sierra/assumptions";
import { verified, without } from "@/library/sierra/replies";
import { requestToken, type SierraToken } from "@/library/sierra/token";
import { jsonBody, send, TIMEOUT_MS, type Exchange, type Reply } from "@/library/sierra/transport";
import { ProblemError } from "@/problems/problem";

const MAX_IN_FLIGHT = 6;
/** All background work together, so that a scan always finds a free slot. */
export const BACKGROUND_IN_FLIGHT = 3;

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
  background?: boolean;
  /** Kept out of the server's words. */
  patronBarcode?: string;
}

/** `read` and `write` return only what Sierra itself said: a success, or one of its refusals. */
export interface Session {
  timeoutMs: number;
  read(call: Call): Promise<Reply>;
  write(call: Call): Promise<Reply>;
  /** Any reply to a read of a route that may be shut, whose 403 or 404 need not be Sierra's. */
  probe(call: Call): Promise<Reply>;
}

export function openSession(access: SierraAccess): Session {
  const inFlight = pLimit(MAX_IN_FLIGHT);
  const inBackground = pLimit(BACKGROUND_IN_FLIGHT);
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

  function sendWith(bearer: SierraToken, call: Call, isRead: boolean): Promise<Reply> {
    const query = Object.entries(call.query ?? {})
      .map(([name, value]) => `${name}=${encodeURIComponent(value).replaceAll("%2C", ",")}`)
      .join("&");
    async function exchange(): Promise<Reply> {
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
      return without([bearer.value, access.secret, access.key, call.patronBarcode ?? ""], reply);
    }
    return call.background ? inBackground(() => inFlight(exchange)) : inFlight(exchange);
  }

  async function authorized(call: Call, isRead: boolean): Promise<Reply> {
    const bearer = await usableToken(call);
    const reply = await sendWith(bearer, call, isRead);
    // Nothing was done behind a 401, so even a write can go again.
    return reply.status === 401 ? sendWith(await usableToken(call, bearer), call, isRead) : reply;
  }

  async function answered(call: Call, isRead: boolean): Promise<Reply> {
    const reply = await abortable(authorized(call, isRead), call.signal);
    // Sierra turned the renewed token away too, so the renewal did not work.
    if (reply.status === 401 && reply.fault) signOut();
    return verified(reply, isRead);
  }

  return {
    timeoutMs: access.timeoutMs ?? TIMEOUT_MS,
    read: (call) => answered(call, true),
    write: (call) => answered(call, false),
    probe: (call) => authorized(call, true),
  };
}
