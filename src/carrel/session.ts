import { create } from "zustand";
import type { SignIn } from "@/connection/connect-form";
import { credentialsFor, readConnection, saveConnection } from "@/connection/connection";
import { saveCredentials, storagePrefix } from "@/connection/connection";
import type { Connection, Server } from "@/connection/connection";
import { clearSharedFiles } from "@/files/share-file";
import type { ServerProfile } from "@/library/server-profile";
import { originOf } from "@/library/sierra/address";
import { signInToSierra } from "@/library/sierra/sign-in";
import { loadPreferences } from "@/preferences/preferences";
import { problemOf, ProblemError, type Problem } from "@/problems/problem";
import { claimStorage, type ClaimObstacle } from "@/storage/claim";
import { eraseDatabase, hasDatabase } from "@/storage/database";
import { deviceStorage } from "@/storage/device-storage";
import { watchNetwork } from "@/sync/network";
import { demoLibrary, serverLibrary } from "@/carrel/libraries";
import { openCarrel, type Carrel } from "@/carrel/carrel";

export interface SignedIn {
  phase: "signedIn";
  carrel: Carrel;
  /** Null in the demo. */
  server: Server | null;
  profile: ServerProfile;
  end: () => Promise<void>;
}

export interface SignedOut {
  phase: "signedOut";
  server: Server | null;
  hasCredentials: boolean;
  /** Why, when staff did not ask for it. */
  reason: Problem | null;
}

export type Session =
  | { phase: "starting" }
  | { phase: "waiting"; obstacle: ClaimObstacle }
  | { phase: "broken"; problem: Problem }
  | SignedOut
  | SignedIn;

export const useSession = create<Session>(() => ({ phase: "starting" }));

function become(session: Session): void {
  useSession.setState(session, true);
}

async function showConnect(server: Server | null, reason: Problem | null): Promise<void> {
  const hasCredentials = server !== null && (await credentialsFor(server.baseUrl)) !== null;
  become({ phase: "signedOut", server, hasCredentials, reason });
}

/** Null when the server's credentials are not on this device. */
async function open({ signedInTo, server: known }: Connection): Promise<SignedIn | null> {
  const server = signedInTo === "server" ? known : null;
  const credentials = server && (await credentialsFor(server.baseUrl));
  if (signedInTo !== "demo" && !credentials) return null;

  const life = new AbortController();
  const library =
    server && credentials
      ? serverLibrary(server, credentials, {
          ended: life.signal,
          onSignedOut: () => void leave({ code: "signedOut", values: {} }),
        })
      : await demoLibrary();
  const carrel = await openCarrel(deviceStorage, storagePrefix(server), library);
  const profile = server?.profile ?? (await library.readProfile());
  const stopWatching = watchNetwork(() => carrel.queue.wake());
  function end(): Promise<void> {
    life.abort();
    stopWatching();
    return carrel.close();
  }
  return { phase: "signedIn", carrel, server, profile, end };
}

function breakDown(error: unknown): void {
  become({ phase: "broken", problem: problemOf(error) });
}

/** Opens what was open when the app last ran. It needs no connection. */
export async function resume(): Promise<void> {
  become({ phase: "starting" });
  try {
    const [connection] = await Promise.all([readConnection(), loadPreferences()]);
    if (await wasSigningOut(connection)) return await erase(connection);
    const session = await open(connection);
    if (!session) return await showConnect(connection.server, null);
    become(session);
    void refreshProfile();
  } catch (error) {
    breakDown(error);
  }
}

export async function startApp(): Promise<void> {
  await claimStorage((obstacle) => become({ phase: "waiting", obstacle }));
  await resume();
}

/** The server may have been upgraded, or its key given other roles. Until it answers, the stored profile holds. */
export async function refreshProfile(): Promise<void> {
  const session = useSession.getState();
  if (session.phase !== "signedIn") return;
  const profile = await session.carrel.library.readProfile().catch(() => null);
  if (!profile || useSession.getState() !== session) return;
  if (JSON.stringify(profile) === JSON.stringify(session.profile)) return;
  const server = session.server && { ...session.server, profile };
  become({ ...session, server, profile });
  if (server) await saveConnection({ signedInTo: "server", server }).catch(() => {});
}

/** The database is made first, since a connection without one is taken for a sign-out. */
async function connect(connection: Connection): Promise<void> {
  const session = await open(connection);
  if (!session) throw new ProblemError("saveFailed");
  try {
    await saveConnection(connection);
  } catch (error) {
    await session.end();
    throw error;
  }
  become(session);
}

export async function enterDemo(): Promise<void> {
  await connect({ ...(await readConnection()), signedInTo: "demo" });
}

/** What is stored for another server stays until this one has said yes. */
export async function signIn({ baseUrl, staffLogin, password, ...typed }: SignIn): Promise<void> {
  const stored = await credentialsFor(baseUrl);
  const key = typed.key || stored?.key;
  const secret = typed.secret || stored?.secret;
  if (!key || !secret) throw new ProblemError("wrongKey");

  const { profile, token } = await signInToSierra({ baseUrl, staffLogin, password, key, secret });
  await saveCredentials({ origin: originOf(baseUrl), key, secret, token });
  await connect({ signedInTo: "server", server: { baseUrl, staffLogin, profile } });
}

/** The carrel closes first, so that no failure can leave two of them open on one database. */
async function endSession(tidyUp: () => Promise<void>): Promise<void> {
  const session = useSession.getState();
  if (session.phase === "signedIn") await session.end();
  await tidyUp().catch(breakDown);
}

/** Returns to Connect, and keeps the server's set-up and everyone's lists. */
export function leave(reason: Problem | null = null): Promise<void> {
  return endSession(async () => {
    const { server: known } = await readConnection();
    // Whoever was turned out signs in again; after a switch, it is somebody else's turn.
    const server = known && !reason ? { ...known, staffLogin: "" } : known;
    await saveConnection({ signedInTo: null, server });
    await showConnect(server, reason);
  });
}

function prefixOf({ signedInTo, server }: Connection): string {
  return storagePrefix(signedInTo === "server" ? server : null);
}

/** Signing out begins by removing the database, which needs no free space, and ends with the connection. */
async function wasSigningOut(connection: Connection): Promise<boolean> {
  return (
    connection.signedInTo !== null && !(await hasDatabase(deviceStorage, prefixOf(connection)))
  );
}

/** Safe to repeat, from wherever it was cut short. */
async function erase(connection: Connection): Promise<void> {
  await eraseDatabase(deviceStorage, prefixOf(connection));
  clearSharedFiles();
  const server = connection.signedInTo === "demo" ? connection.server : null;
  if (!server) await saveCredentials(null);
  // If the disk is still full, the next start comes here again.
  await saveConnection({ signedInTo: null, server }).catch(() => {});
  await showConnect(server, null);
}

/** Deletes this person's data. On a server, its set-up and credentials go too; the demo leaves them. */
export function signOut({ server }: SignedIn): Promise<void> {
  return endSession(async () =>
    erase(
      server
        ? { signedInTo: "server", server }
        : { ...(await readConnection()), signedInTo: "demo" },
    ),
  );
}
