import type { LibraryApi, Mail } from "@/library/library-api";
import { pause } from "@/pacing/abortable";
import { ProblemError } from "@/problems/problem";
import { API_PATH, callPath, respond } from "../simulator/api";
import { clientFor } from "../simulator/client";
import { textOf } from "../simulator/faults";
import type { LoggedRequest } from "../simulator/route";
import { createState, type Settings } from "../simulator/state";

export const CALM: Partial<Settings> = {
  faultyItemIds: [],
  blockedBarcodes: [],
  readsFail: false,
  msPerItem: 0,
  delayMs: 0,
  writeLimit: null,
  rateLimitEvery: 0,
};

export function isWrite({ method }: LoggedRequest): boolean {
  return method === "PUT" || method === "DELETE";
}

/**
 * The real Sierra client on the simulator's routes, joined by a stand-in for `fetch`. With no socket
 * between them, a seed gives the same order of events every time.
 */
export class ModelServer {
  readonly state = createState({});
  readonly requests: LoggedRequest[] = [];
  online = true;
  /** What becomes of the next write. */
  nextWrite: "answered" | "dropped" | "replyLost" = "answered";
  repliesLost = 0;
  tokensRefused = 0;
  /** Told of each write and mail that the server has carried out. */
  onWrite: (request: LoggedRequest) => void = () => {};
  onMail: (mail: Mail) => void = () => {};

  constructor(private readonly isPhoneDead: () => boolean = () => false) {
    this.state.baseUrl = `https://sierra.invalid${API_PATH}`;
  }

  behave(settings: Partial<Settings>): void {
    Object.assign(this.state.settings, settings);
  }

  /** Sierra sends no mail, so this one is given a way to. `hasEnded` cuts off an app that has closed. */
  client(hasEnded: () => boolean = () => false): LibraryApi {
    const isOnline = (): boolean => this.online && !this.isPhoneDead() && !hasEnded();
    return {
      ...clientFor(this.state, { isOnline }),
      sendMail: async (mail) => {
        if (!isOnline()) throw new ProblemError("unreachable");
        const fate = this.takeFate();
        if (fate !== "dropped") this.onMail(mail);
        if (fate !== "answered") throw new ProblemError("outcomeUnknown");
        await this.takeTime(this.state.settings.delayMs);
      },
    };
  }

  readonly fetch = async (url: string, { method = "GET", headers, body, signal }: RequestInit) => {
    const { pathname, searchParams } = new URL(url);
    const request = {
      method,
      path: callPath(pathname) ?? pathname,
      query: searchParams,
      authorization: new Headers(headers).get("Authorization") ?? undefined,
      body: typeof body === "string" ? body : "",
    };
    const fate = isWrite(request) ? this.takeFate() : "answered";
    if (fate === "dropped" || this.isPhoneDead()) throw new TypeError("The connection broke.");

    this.requests.push(request);
    const reply = respond(this.state, request);
    if (reply.status === 401) this.tokensRefused += 1;
    if (isWrite(request) && reply.status < 300) this.onWrite(request);
    if (fate === "replyLost") throw new TypeError("The connection broke.");
    await this.takeTime(reply.delayMs, signal ?? undefined);
    const text = textOf(reply) ?? "";
    return { status: reply.status, headers: new Headers(reply.headers), text: async () => text };
  };

  private takeFate(): ModelServer["nextWrite"] {
    const fate = this.nextWrite;
    if (fate === "replyLost") this.repliesLost += 1;
    this.nextWrite = "answered";
    return fate;
  }

  private async takeTime(ms: number, signal?: AbortSignal): Promise<void> {
    if (ms > 0) await pause(ms, signal);
  }
}
