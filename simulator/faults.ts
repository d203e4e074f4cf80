import type { ServerResponse } from "node:http";

export interface CannedReply {
  status: number;
  /** A string is served as a web page, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

const CANNED = {
  gateway: { status: 502, body: "<html><h1>502 Bad Gateway</h1></html>" },
  rateLimit: { status: 429, body: { code: 138, name: "Rate exceeded for endpoint" } },
  wifiPage: { status: 200, body: "<html><h1>Welcome to the guest network</h1></html>" },
};

/** Only `loseReply` lets the server act on the request. `hang` never answers. */
export type Fault = "drop" | "hang" | "loseReply" | keyof typeof CANNED | CannedReply;

export function writeReply(response: ServerResponse, { status, body, headers }: CannedReply): void {
  const isPage = typeof body === "string";
  response.writeHead(status, {
    "Content-Type": isPage ? "text/html" : "application/json;charset=UTF-8",
    ...headers,
  });
  response.end(isPage ? body : JSON.stringify(body));
}

export function playFault(fault: Fault, response: ServerResponse, act: () => void): void {
  if (fault === "hang") return;
  if (fault === "drop") {
    response.destroy();
  } else if (fault === "loseReply") {
    act();
    // Cut off after its first byte: a browser resends a request that gets no byte at all.
    response.writeHead(200, { "Content-Type": "application/json", "Content-Length": 100 });
    response.write("{", () => response.destroy());
  } else {
    writeReply(response, typeof fault === "string" ? CANNED[fault] : fault);
  }
}
