import { createSierraLibrary } from "@/library/sierra/sierra-library";
import { answerCall, API_PATH } from "../simulator/api";
import { SierraError } from "../simulator/route";
import { createState, CREDENTIALS } from "../simulator/state";

const BASE_URL = `https://sierra.invalid${API_PATH}`;
const TURNED_AWAY = { status: 429, body: { code: 138, name: "Rate exceeded for endpoint" } };

/**
 * The real Sierra client on the simulator's routes, joined by a stand-in for `fetch`. With no socket
 * and no timer between them, a seed gives the same order of events every time.
 */
export class ModelServer {
  readonly state = createState({});
  online = true;
  /** What becomes of the next write. */
  nextWrite: "answered" | "dropped" | "replyLost" = "answered";
  repliesLost = 0;
  tokensRefused = 0;

  constructor(private readonly isPhoneDead: () => boolean) {
    this.state.baseUrl = BASE_URL;
  }

  client() {
    const access = {
      ...CREDENTIALS,
      baseUrl: BASE_URL,
      token: null,
      onToken() {},
      onSignedOut() {},
      isOnline: () => this.online && !this.isPhoneDead(),
    };
    return createSierraLibrary(access, this.state.settings.version);
  }

  readonly fetch = async (url: string, init: RequestInit) => {
    const { status, body } = this.isPhoneDead() ? TURNED_AWAY : this.carry(new URL(url), init);
    return { status, text: async () => JSON.stringify(body) ?? "" };
  };

  private carry(url: URL, init: RequestInit) {
    if (init.method !== "PUT" || this.nextWrite === "answered") return this.answer(url, init);
    if (this.nextWrite === "replyLost" && this.answer(url, init).status < 300)
      this.repliesLost += 1;
    this.nextWrite = "answered";
    throw new TypeError("The connection broke.");
  }

  private answer(url: URL, { method = "GET", headers, body }: RequestInit) {
    try {
      const answer = answerCall(this.state, {
        method,
        path: url.pathname.slice(`${API_PATH}/v6/`.length),
        query: url.searchParams,
        authorization: new Headers(headers).get("Authorization") ?? undefined,
        body: typeof body === "string" ? body : "",
      });
      return { status: answer === undefined ? 204 : 200, body: answer };
    } catch (error) {
      if (!(error instanceof SierraError)) throw error;
      if (error.body.httpStatus === 401) this.tokensRefused += 1;
      return { status: error.body.httpStatus, body: error.body };
    }
  }
}
