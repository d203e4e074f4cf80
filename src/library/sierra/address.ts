import { ProblemError } from "@/problems/problem";

const DEFAULT_PATH = "/iii/sierra-api";
const MAX_LENGTH = 2000;

function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

function toUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new ProblemError("addressInvalid");
  }
}

function apiPath(pathname: string): string {
  const path = pathname
    .replace(/\/+/g, "/")
    .replace(/\/(iii|sierra-api)(?=\/|$)/gi, (segment) => segment.toLowerCase())
    .replace(/(\/sierra-api)\/.*/, "$1")
    .replace(/\/(v[56]|swagger|about)(\/.*)?$/i, "")
    .replace(/\/$/, "");
  return path === "" || path === "/iii" ? DEFAULT_PATH : path;
}

/** The API's root without its version: one string for one server, however it was pasted. */
export function parseAddress(typed: string): string {
  if (typed.length > MAX_LENGTH) throw new ProblemError("addressInvalid");
  // Phone keyboards put a space after a full stop.
  const text = typed.trim().replace(/\s*([.:/])\s*/g, "$1");
  const hasScheme = /^[a-z][a-z\d+.-]*:\/\//i.test(text);
  const url = toUrl(hasScheme ? text : `https://${text}`);
  const hostname = url.hostname.toLowerCase();
  const isHost = /^([\w-]+(\.[\w-]+)*\.?|\[[\da-f:]+\])$/.test(hostname);
  const isMistypedScheme = /^https?$/.test(hostname);
  const hasLogin = url.username !== "" || url.password !== "";
  if (
    /\s/.test(text) ||
    !/^https?:$/.test(url.protocol) ||
    !isHost ||
    isMistypedScheme ||
    hasLogin
  ) {
    throw new ProblemError("addressInvalid");
  }
  if (!hasScheme && isLoopback(hostname)) return parseAddress(`http://${text}`);
  if (url.protocol === "http:" && !isLoopback(hostname)) throw new ProblemError("addressInsecure");
  return `${url.protocol}//${url.host.toLowerCase()}${apiPath(url.pathname)}`;
}

export function originOf(baseUrl: string): string {
  return new URL(baseUrl).origin;
}
