import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

export interface StaticHost {
  url: string;
  close: () => void;
}

/** Serves a web build on loopback as any static host would, falling back to `index.html`. */
export async function serveBuild(folder = process.env.WEB_BUILD ?? "dist"): Promise<StaticHost> {
  const server = createServer(sirv(folder, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("The host has no port.");
  return {
    url: `http://127.0.0.1:${address.port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
