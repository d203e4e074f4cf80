import type { LibraryApi } from "@/library/library-api";
import { pause } from "@/pacing/abortable";
import { createSierraLibrary, type SierraAccess } from "@/library/sierra/sierra-library";
import { callPath, respond } from "./api";
import { textOf } from "./faults";
import { CREDENTIALS, type State } from "./state";

/** The app's own Sierra client, pointed at a simulator and holding no token yet. */
export function clientFor(
  simulator: Pick<State, "baseUrl" | "settings">,
  access: Partial<SierraAccess> = {},
): LibraryApi {
  const { baseUrl, settings } = simulator;
  return createSierraLibrary(
    {
      baseUrl,
      staffLogin: CREDENTIALS.staffLogin,
      key: CREDENTIALS.key,
      secret: settings.secret,
      token: null,
      onToken: () => undefined,
      onSignedOut: () => undefined,
      isOnline: () => true,
      ...access,
    },
    settings.version,
  );
}

/** A `fetch` that reaches the simulator's routes with no socket, so that fake timers can drive it. */
export function fetchFrom(state: State): (url: string, init: RequestInit) => Promise<Response> {
  return async (url, { method = "GET", headers, body, signal }) => {
    const { pathname, searchParams } = new URL(url);
    const reply = respond(state, {
      method,
      path: callPath(pathname) ?? pathname,
      query: searchParams,
      authorization: new Headers(headers).get("Authorization") ?? undefined,
      body: typeof body === "string" ? body : "",
    });
    if (reply.delayMs > 0) await pause(reply.delayMs, signal ?? undefined);
    return new Response(textOf(reply), { status: reply.status, headers: reply.headers });
  };
}
