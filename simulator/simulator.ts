import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { stateOf } from "@/library/demo/demo-collection";
import type { DemoRecord, ItemState } from "@/library/demo/demo-record";
import { API_PATH, callPath, respond } from "./api";
import { playFault, writeReply, type Fault } from "./faults";
import type { LoggedRequest } from "./route";
import { createState, type Json, type Settings } from "./state";

export interface Simulator {
  /** What staff type on Connect. */
  address: string;
  baseUrl: string;
  settings: Settings;
  /** Every request but a browser's preflight, oldest first. */
  requests: LoggedRequest[];
  /** The requests whose method and path, such as `POST items/query`, match. */
  sent(match: RegExp): LoggedRequest[];
  /** Spoils requests that match, until `times` are spoilt or `recover` is called. */
  fail(fault: Fault, scope?: { match?: RegExp; times?: number }): void;
  recover(): void;
  expireTokens(): void;
  item(barcode: string): DemoRecord;
  changeItem(barcode: string, change: Partial<ItemState>): void;
  /** Serves a record exactly as given, however odd. */
  addItem(json: Json & { id: string | number }, barcodes: string[]): void;
  close(): Promise<void>;
}

const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "GET, POST, PUT, DELETE",
  "Access-Control-Allow-Headers": "Authorization, Content-Type",
  "Access-Control-Expose-Headers": "Retry-After",
  "Access-Control-Max-Age": "600",
};

function matches(match: RegExp, { method, path }: LoggedRequest): boolean {
  return match.test(`${method} ${path}`);
}

/** A stand-in for Sierra on loopback that serves the demo library's records. */
export async function startSimulator(
  options: Partial<Settings> & { port?: number } = {},
): Promise<Simulator> {
  const { port = 0, ...settings } = options;
  const state = createState(settings);
  const requests: LoggedRequest[] = [];
  let faults: { fault: Fault; match: RegExp; times: number }[] = [];

  async function serve(message: IncomingMessage, response: ServerResponse): Promise<void> {
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.setHeader(name, value);
    if (message.method === "OPTIONS") return writeReply(response, { status: 204 });
    const { pathname, searchParams } = new URL(message.url ?? "/", state.baseUrl);
    const path = callPath(pathname);
    const request: LoggedRequest = {
      method: message.method ?? "GET",
      path: path ?? pathname,
      query: searchParams,
      authorization: message.headers.authorization,
      body: await text(message),
    };
    requests.push(request);
    const planned = faults.find(({ match, times }) => times > 0 && matches(match, request));
    if (planned) planned.times -= 1;
    if (state.settings.delayMs > 0) await sleep(state.settings.delayMs);
    if (planned) return playFault(planned.fault, response, () => respond(state, request));
    if (path === null) return writeReply(response, { status: 404, body: "<h1>Not found</h1>" });
    const reply = respond(state, request);
    const workMs = reply.delayMs - state.settings.delayMs;
    if (workMs > 0) await sleep(workMs, undefined, { ref: false });
    writeReply(response, reply);
  }

  function item(barcode: string): DemoRecord {
    const [record] = state.collection.byBarcode(barcode);
    if (!record) throw new Error(`The simulator has no item ${barcode}.`);
    return record;
  }

  const server = createServer((message, response) => {
    serve(message, response).catch((error: unknown) => {
      const body = { code: 109, name: "Internal server error", description: String(error) };
      writeReply(response, { status: 500, body });
    });
  }).listen(port, "127.0.0.1");
  await once(server, "listening");
  const socket = server.address();
  if (socket === null || typeof socket === "string") throw new Error("The simulator has no port.");
  const address = `http://127.0.0.1:${socket.port}`;
  state.baseUrl = address + API_PATH;

  return {
    address,
    baseUrl: state.baseUrl,
    settings: state.settings,
    requests,
    item,
    sent: (match) => requests.filter((request) => matches(match, request)),
    fail(fault, { match = /^/, times = Infinity } = {}) {
      faults.push({ fault, match, times });
    },
    recover() {
      faults = [];
    },
    expireTokens: () => state.tokens.clear(),
    changeItem(barcode, change) {
      const record = item(barcode);
      state.collection.changes.set(record.id, { ...stateOf(record), ...change });
    },
    addItem(json, barcodes) {
      state.extraItems.set(String(json.id), { json, barcodes });
    },
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
