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

export function textOf({ body }: CannedReply): string | undefined {
  return typeof body === "string" ? body : JSON.stringify(body);
}

export function writeReply(response: ServerResponse, reply: CannedReply): void {
  response.writeHead(reply.status, {
    "Content-Type": typeof reply.body === "string" ? "text/html" : "application/json;charset=UTF-8",
    ...reply.headers,
  });
  response.end(textOf(reply));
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
