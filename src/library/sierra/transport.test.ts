import { setMaxListeners } from "node:events";
import { afterEach, expect, test, vi } from "vitest";
import { NAMED } from "@/library/demo/demo-records";
import { signInToSierra } from "@/library/sierra/sign-in";
import { clientFor, fetchFrom } from "../../../simulator/client";
import { createState, CREDENTIALS } from "../../../simulator/state";

// What the platforms' own fetch does, which Node's cannot be made to.

const { barcode, id } = NAMED.plain;

afterEach(() => vi.unstubAllGlobals());

async function connected(access = {}) {
  const state = createState({});
  const fetch = vi.fn(fetchFrom(state));
  vi.stubGlobal("fetch", fetch);
  const library = clientFor(state, access);
  await library.findItems([barcode]);
  fetch.mockClear();
  return { fetch, library, signIn: () => signInToSierra({ ...state, ...CREDENTIALS }) };
}

test.each(['{"total": 1, "entr', "[", ""])("a reply cut to %j is read again", async (text) => {
  const { fetch, library } = await connected();
  fetch.mockResolvedValueOnce(new Response(text));
  expect((await library.findItems([barcode])).size).toBe(1);
  expect(fetch).toHaveBeenCalledTimes(4);
});

test("a write whose reply is cut has an unknown outcome, and is not sent again", async () => {
  const { fetch, library } = await connected();
  fetch.mockResolvedValueOnce(new Response('{"code": 13', { status: 500 }));
  await expect(library.stampInventory(id, "2027-01-05")).rejects.toThrow("outcomeUnknown");
  expect(fetch).toHaveBeenCalledOnce();
});

test.each(["unreachable", "cancelled"])(
  "bodies that never end free their slots: %s",
  async (code) => {
    const { fetch, library } = await connected({ timeoutMs: 300 });
    const controller = new AbortController();
    setMaxListeners(30, controller.signal);
    const reads = Array.from({ length: 6 }, () => {
      fetch.mockResolvedValueOnce(new Response(new ReadableStream()));
      return library.readItems([id], { signal: controller.signal }).catch((error) => error.message);
    });
    await vi.waitUntil(() => fetch.mock.calls.length === 6, { interval: 1 });
    if (code === "cancelled") controller.abort();
    expect(await Promise.all(reads)).toEqual(Array(6).fill(code));
    expect((await library.findItems([barcode])).size).toBe(1);
  },
);

test.each([
  "javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
  "javax.net.ssl.SSLHandshakeException: Chain validation failed",
  "javax.net.ssl.SSLPeerUnverifiedException: Hostname library.example.org not verified",
  "The certificate for this server is invalid.",
  "Tämän palvelimen varmenne on virheellinen.",
  "Certyfikat tego serwera jest nieprawidłowy.",
])("%s is a certificate error, behind which nothing was sent", async (message) => {
  const { fetch, library, signIn } = await connected();
  fetch.mockRejectedValue(new Error(`fetch failed: ${message}`));
  await expect(signIn()).rejects.toThrow("certificateRefused");
  await expect(library.stampInventory(id, "2027-01-05")).rejects.toMatchObject({
    problem: { code: "unreachable", values: { cause: "certificate" } },
  });
});

test.each([
  ["A TLS error caused the secure connection to fail.", "certificateRefused"],
  [
    "An SSL error has occurred and a secure connection to the server cannot be made.",
    "certificateRefused",
  ],
  ["javax.net.ssl.SSLException: Read error: Connection reset", "unreachable"],
  ["java.net.SocketTimeoutException: SSL handshake timed out", "unreachable"],
])("%s is %s on Connect, and leaves a write in doubt", async (message, code) => {
  const { fetch, library, signIn } = await connected();
  fetch.mockRejectedValue(new Error(`fetch failed: ${message}`));
  await expect(signIn()).rejects.toThrow(code);
  await expect(library.stampInventory(id, "2027-01-05")).rejects.toThrow("outcomeUnknown");
});

test("a redirect that a browser hides is still named as one", async () => {
  const { fetch, signIn } = await connected();
  fetch.mockResolvedValue({ status: 0, headers: new Headers(), text: async () => "" });
  await expect(signIn()).rejects.toThrow("redirectedUnseen");
});
